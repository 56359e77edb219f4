import { observer } from 'mobx-react-lite';
import { memo, useState, type ReactNode } from 'react';
import { Chip, ChipCloud, ChipStrip } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { IconButton } from '../../../components/IconButton';
import { useGuide } from '../../../hooks/useStores';
import { radius, themedStyles } from '../../../theme';

interface Props {
  /** Null for "All". */
  chosen: string | null;
  onChoose(categoryId: string | null): void;
}

interface ChipProps extends Pick<Props, 'onChoose'> {
  id: string | null;
  name: string;
  selected: boolean;
}

const ALL = { id: null, name: 'All' };

const CategoryChip = memo(function CategoryChip({
  id,
  name,
  selected,
  onChoose,
}: ChipProps): ReactNode {
  return <Chip label={name} selected={selected} onPress={() => onChoose(id)} />;
});

/** The strip of categories, and a sheet of them all to save swiping through 30. */
export const CategoryChips = observer(function CategoryChips({
  chosen,
  onChoose,
}: Props): ReactNode {
  const styles = useStyles();
  const { categories } = useGuide().content;
  const [open, setOpen] = useState(false);
  // One that is picked from the sheet moves to the front, where it can be seen.
  const [picked, setPicked] = useState({ id: chosen, times: 0 });
  const inStrip = [
    ...categories.filter(({ id }) => id === picked.id),
    ...categories.filter(({ id }) => id !== picked.id),
  ];

  function pick(id: string | null): void {
    setOpen(false);
    setPicked({ id, times: picked.times + 1 });
    onChoose(id);
  }

  function chips(
    list: typeof categories,
    choose: Props['onChoose'],
  ): ReactNode {
    return [ALL, ...list].map(({ id, name }) => (
      <CategoryChip
        key={id ?? ''}
        id={id}
        name={name}
        selected={id === chosen}
        onChoose={choose}
      />
    ));
  }

  return (
    <>
      <ChipStrip
        key={picked.times}
        label="Category"
        pinned={
          categories.length > 3 && (
            <IconButton
              icon="chevron-down"
              label="Show all categories"
              onPress={() => setOpen(true)}
              style={styles.opener}
            />
          )
        }
      >
        {chips(inStrip, onChoose)}
      </ChipStrip>
      {open && (
        <Dialog title="Categories" onClose={() => setOpen(false)}>
          <ChipCloud label="Categories">{chips(categories, pick)}</ChipCloud>
        </Dialog>
      )}
    </>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  opener: {
    borderRadius: radius.plate,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.gum,
  },
}));
