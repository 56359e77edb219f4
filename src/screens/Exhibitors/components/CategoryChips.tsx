import { observer } from 'mobx-react-lite';
import { memo, useState, type ReactNode } from 'react';
import { Chip, ChipCloud, ChipStrip } from '../../../components/Chip';
import { Dialog } from '../../../components/Dialog';
import { IconButton } from '../../../components/IconButton';
import { sortByName } from '../../../domain/text';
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
  // A fresh strip opens scrolled to the category that was picked from the sheet.
  const [picks, setPicks] = useState(0);

  function pick(id: string | null): void {
    setOpen(false);
    setPicks(picks + 1);
    onChoose(id);
  }

  return (
    <>
      <ChipStrip
        key={picks}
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
        {[ALL, ...categories].map(({ id, name }) => (
          <CategoryChip
            key={id ?? ''}
            id={id}
            name={name}
            selected={id === chosen}
            onChoose={onChoose}
          />
        ))}
      </ChipStrip>
      {open && (
        <Dialog title="Categories" onClose={() => setOpen(false)}>
          <ChipCloud label="Categories">
            {[ALL, ...sortByName(categories)].map(({ id, name }) => (
              <Chip
                key={id ?? ''}
                label={name}
                selected={id === chosen}
                onPress={() => pick(id)}
                style={styles.cell}
              />
            ))}
          </ChipCloud>
        </Dialog>
      )}
    </>
  );
});

const useStyles = themedStyles(({ colours, cramped }) => ({
  cell: { flexBasis: cramped ? '100%' : '48%', justifyContent: 'flex-start' },
  opener: {
    borderRadius: radius.plate,
    borderWidth: 1,
    borderColor: colours.straw,
    backgroundColor: colours.gum,
  },
}));
