import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import type { GuideContent } from '../../../domain/bundle/schema';
import { useGuideStore, useMapPack } from '../../../hooks/useStores';
import { cameraLimits } from '../../../map/camera';
import { BLANK_SOURCES } from '../../../map/description';
import { selectionSources } from '../../../map/sources/pins';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { MapFrame } from './MapFrame';

function wholeSite({
  event,
  mapBounds,
  siteCentre,
}: GuideContent): Pick<MapCanvasProps, 'sources' | 'camera' | 'limits'> {
  const limits = cameraLimits(mapBounds, []);
  const name = event?.name ?? 'The site';
  return {
    limits,
    camera: {
      centre: siteCentre,
      zoom: limits.minZoom,
      serial: 0,
      animated: false,
    },
    sources: {
      ...BLANK_SOURCES,
      ...selectionSources({ ...siteCentre, name, symbol: 'spot' }),
    },
  };
}

/**
 * A labelled map from a pack that has just been downloaded, or else nothing.
 * It alone leaves Mapbox online, since the pack's style may still be arriving.
 */
export const MapPackProof = observer(function MapPackProof(): ReactNode {
  const proof = useMapPack().awaitingProof;
  const content = useGuideStore().current?.content;
  const view = useMemo(() => content && wholeSite(content), [content]);
  return (
    proof &&
    view && (
      <MapFrame>
        <MapCanvas
          {...view}
          pack={proof.file}
          interactive={false}
          accessibilityLabel="Checking the map"
          onLoaded={() => proof.settle(true)}
          onLoadFailed={() => proof.settle(false)}
        />
      </MapFrame>
    )
  );
});
