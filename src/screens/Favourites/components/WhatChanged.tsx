import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Type } from '../../../components/Type';
import type { Difference } from '../../../domain/changes';
import { spoken } from '../../../domain/text';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { useFavourites } from '../../../hooks/useStores';
import type { ChangedFavourite } from '../../../stores/FavouritesStore';
import { space, themedStyles } from '../../../theme';

const LEAD_INS: Record<Difference['kind'], string> = {
  moved: 'Moved to ',
  retimed: 'Now ',
  cancelled: '',
  restored: 'Back on: ',
};

export function ChangeRow({
  favourite,
  target,
  differences,
}: ChangedFavourite): ReactNode {
  const styles = useStyles();
  const openPlace = useOpenPlace();
  const name = 'title' in target ? target.title : target.name;
  const lines = differences.map(({ kind, was, now }) => [
    LEAD_INS[kind] + now,
    `Was ${was}`,
  ]);
  return (
    <View style={styles.wash}>
      <ListRow
        label={spoken(name, ...lines.flat())}
        title={name}
        onPress={() => openPlace({ kind: favourite.targetType, id: target.id })}
      >
        {lines.map(([now, was]) => (
          <View key={now}>
            <Type variant="label" colour="danger">
              {now}
            </Type>
            <Type variant="secondary">{was}</Type>
          </View>
        ))}
      </ListRow>
    </View>
  );
}

export const DismissChanges = observer(function DismissChanges(): ReactNode {
  const styles = useStyles();
  const { dismissChanges } = useFavourites();
  return (
    <View style={[styles.wash, styles.padded]}>
      <Button icon="check" label="Dismiss changes" onPress={dismissChanges} />
    </View>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  wash: { backgroundColor: colours.liveWash },
  padded: { padding: space.md },
}));
