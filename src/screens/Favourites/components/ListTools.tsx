import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { usePosition, useSettings } from '../../../hooks/useStores';
import { space } from '../../../theme';
import { useShowOnMap } from '../../shared/map/useShowOnMap';

/** "Nearest first" appears once location is allowed: this screen never asks. */
export const ListTools = observer(function ListTools(): ReactNode {
  const { values, update } = useSettings();
  const { allowed } = usePosition();
  const showOnMap = useShowOnMap();
  const nearest = values.favouritesOrder === 'nearest';
  return (
    <View style={styles.tools}>
      <Chip
        style={styles.tool}
        role="button"
        icon="map-outline"
        label="Show on map"
        onPress={showOnMap.favourites}
      />
      {allowed && (
        <Chip
          style={styles.tool}
          role="checkbox"
          icon={nearest ? 'check' : 'near-me'}
          label="Nearest first"
          selected={nearest}
          onPress={() =>
            update({ favouritesOrder: nearest ? 'name' : 'nearest' })
          }
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.sm,
    paddingBottom: 0,
  },
  tool: { flexGrow: 1 },
});
