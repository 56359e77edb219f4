import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { MapViewProps } from '../../../src/map/mapView';
import { PreviewMap } from './PreviewMap';

const FILL = { position: 'absolute', inset: 0 } as const;

/** The phone's map description, drawn by MapLibre after `loadMapAssets`. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const preview = useRef<PreviewMap>(null);
  const open = useEffectEvent(
    () => container.current && new PreviewMap(container.current, props),
  );

  useEffect(() => {
    const opened = (preview.current = open());
    return () => opened?.remove();
  }, []);
  useEffect(() => preview.current?.update(props), [props]);

  return <div ref={container} data-testid="map" style={FILL} />;
}
