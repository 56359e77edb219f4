import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Chip, ChipStrip } from '../../../components/Chip';
import {
  CORE_FACILITY_TYPES,
  FACILITY_LABELS,
} from '../../../domain/facilityTypes';
import { useGuide, useMap } from '../../../hooks/useStores';
import type { PinLayer } from '../../../map/markers';

const LABELS: Record<PinLayer, string> = {
  exhibitor: 'Exhibitors',
  activity: 'Activities',
  ...FACILITY_LABELS,
};

const LayerChip = observer(function LayerChip({
  layer,
}: {
  layer: PinLayer;
}): ReactNode {
  const map = useMap();
  const isOn = map.shows(layer);
  return (
    <Chip
      role="checkbox"
      label={LABELS[layer]}
      selected={isOn}
      icon={isOn ? 'check' : undefined}
      onPress={() => map.toggle(layer)}
    />
  );
});

export const LayerChips = observer(function LayerChips(): ReactNode {
  const layers: PinLayer[] = [
    'exhibitor',
    ...CORE_FACILITY_TYPES,
    'activity',
    ...useGuide().facilityTypes().slice(CORE_FACILITY_TYPES.length),
  ];
  return (
    <ChipStrip role="group" label="Map layers">
      {layers.map((layer) => (
        <LayerChip key={layer} layer={layer} />
      ))}
    </ChipStrip>
  );
});
