import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Type } from '../../../components/Type';
import { useFavourites, useGuide, useMap } from '../../../hooks/useStores';
import type { MapFocus } from '../../../stores/MapStore';
import { radius, space, themedStyles } from '../../../theme';

/** Stands in for the layer chips while the map shows only a few places. */
export const FocusBar = observer(function FocusBar({
  focus,
}: {
  focus: MapFocus;
}): ReactNode {
  const styles = useStyles();
  const map = useMap();
  const guide = useGuide();
  const favourites = useFavourites();
  const [name, count] =
    focus.on === 'category'
      ? [guide.category(focus.id)?.name, guide.exhibitorsIn(focus.id).length]
      : [
          'Favourites',
          favourites.exhibitors.length + favourites.activities.length,
        ];
  return (
    <View style={styles.bar}>
      <Type variant="label" colour="paper" style={styles.words}>
        {`${name} only (${count})`}
      </Type>
      <IconButton
        icon="close"
        colour="paper"
        label="Show everything"
        onPress={map.clearFocus}
      />
    </View>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.plate,
    backgroundColor: colours.gumDeep,
  },
  words: { flex: 1 },
}));
