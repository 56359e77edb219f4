import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Chip, ChipStrip } from '../../../components/Chip';
import { usePosition, useSettings } from '../../../hooks/useStores';
import { useShowOnMap } from '../../shared/map/useShowOnMap';

/** "Nearest first" appears once location is allowed: this screen never asks. */
export const ListTools = observer(function ListTools(): ReactNode {
  const { values, update } = useSettings();
  const { allowed } = usePosition();
  const showOnMap = useShowOnMap();
  const nearest = values.favouritesOrder === 'nearest';
  return (
    <ChipStrip role="group" label="Starred exhibitors">
      <Chip
        role="button"
        icon="map-outline"
        label="Show on map"
        onPress={showOnMap.favourites}
      />
      {allowed && (
        <Chip
          role="checkbox"
          icon={nearest ? 'check' : 'near-me'}
          label="Nearest first"
          selected={nearest}
          onPress={() =>
            update({ favouritesOrder: nearest ? 'name' : 'nearest' })
          }
        />
      )}
    </ChipStrip>
  );
});
