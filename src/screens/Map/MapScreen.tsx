import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useLivePosition } from '../../hooks/useLivePosition';
import { useMap } from '../../hooks/useStores';
import { MapFrame } from '../shared/map/MapFrame';
import { SiteMap } from '../shared/map/SiteMap';
import { TabPage } from '../shared/pages';
import { FocusBar } from './components/FocusBar';
import { LayerChips } from './components/LayerChips';
import { LocationNotice } from './components/LocationNotice';
import { MapButtons } from './components/MapButtons';
import { PinCard } from './components/PinCard';
import { PlaceList } from './components/PlaceList';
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
  const map = useMap();
  const locator = useLocator();
  const [sheetHeight, setSheetHeight] = useState(0);
  const { camera, focus, highlight, selected, listed } = map;

  useEffect(() => {
    if (highlight && sheetHeight > 0) {
      camera.keepClear(highlight, sheetHeight);
    }
  }, [camera, highlight, sheetHeight]);

  return (
    <TabPage title="Map">
      {focus ? <FocusBar focus={focus} /> : <LayerChips />}
      <MapFrame fill onMeasure={camera.measure}>
        <WholeMap onTap={locator.cancel} />
        <MapButtons covered={sheetHeight} onLocate={locator.start} />
        {highlight ? (
          <Sheet onHeight={setSheetHeight} onClose={map.deselect}>
            {selected ? (
              <PinCard place={selected} />
            ) : (
              <PlaceList pins={listed} />
            )}
          </Sheet>
        ) : (
          locator.waiting && (
            <Sheet
              key="location"
              onHeight={setSheetHeight}
              onClose={locator.cancel}
            >
              <LocationNotice />
            </Sheet>
          )
        )}
      </MapFrame>
    </TabPage>
  );
});
