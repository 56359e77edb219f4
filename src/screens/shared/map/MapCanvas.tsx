import { useMemo, type ReactNode } from 'react';
import type { MapPackFile } from '../../../domain/bundle/hostFiles';
import { useMapView } from '../../../hooks/useMapView';
import { mapLayers, type MapSources } from '../../../map/description';
import type { MapViewProps } from '../../../map/mapView';
import { useTheme } from '../../../theme';

export interface MapCanvasProps extends Omit<
  MapViewProps,
  'styleUrl' | 'description'
> {
  pack: MapPackFile;
  sources: MapSources;
}

/** Draws sources in the current theme and text size, over a pack's base map. */
export function MapCanvas({
  pack: { styleUrl, labelFont },
  sources,
  ...view
}: MapCanvasProps): ReactNode {
  const MapView = useMapView();
  const { scheme, totalScale } = useTheme();
  const layers = useMemo(
    () => mapLayers({ scheme, labelFont, textScale: totalScale }),
    [scheme, labelFont, totalScale],
  );
  const description = useMemo(() => ({ sources, layers }), [sources, layers]);
  return <MapView {...view} styleUrl={styleUrl} description={description} />;
}
