import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useLivePosition } from '../../hooks/useLivePosition';
import { useMap } from '../../hooks/useStores';
import { useTheme } from '../../theme';
import { MapFrame } from '../shared/map/MapFrame';
import { SiteMap } from '../shared/map/SiteMap';
import { TabPage } from '../shared/pages';
import { FocusBar } from './components/FocusBar';
import { LayerChips } from './components/LayerChips';
import { LocationNotice } from './components/LocationNotice';
import { MapButtons } from './components/MapButtons';
import { SelectionSheet } from './components/SelectionSheet';
import { Sheet } from './components/Sheet';
import { useLocator } from './useLocator';

const WholeMap = observer(function WholeMap({
  onTap,
}: {
  onTap(): void;
}): ReactNode {
  const map = useMap();
  return (
    <SiteMap
      interactive
      sources={map.sources}
      camera={map.camera.request}
      limits={map.content.limits}
      accessibilityLabel="Site map"
      onSettled={map.camera.settle}
      onTap={(point, zoom) => {
        onTap();
        map.tap(point, zoom);
      }}
    />
  );
});

export const MapScreen = observer(function MapScreen(): ReactNode {
  useLivePosition('ifAllowed');
  const { camera, focus, highlight } = useMap();
  const locator = useLocator();
  const sheetNeedsRoom =
    useTheme().cramped && (highlight !== null || locator.waiting);
  return (
    <TabPage title="Map">
      {!sheetNeedsRoom && (focus ? <FocusBar focus={focus} /> : <LayerChips />)}
      <MapFrame fill onMeasure={camera.measure}>
        <WholeMap onTap={locator.cancel} />
        <MapButtons onLocate={locator.start} />
        {highlight && <SelectionSheet highlight={highlight} />}
        {!highlight && locator.waiting && (
          <Sheet scroll onClose={locator.cancel}>
            <LocationNotice />
          </Sheet>
        )}
      </MapFrame>
    </TabPage>
  );
});
