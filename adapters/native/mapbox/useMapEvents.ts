import type { MapState } from '@rnmapbox/maps';
import type { Feature, Point } from 'geojson';
import { useEffect, useMemo, useRef } from 'react';
import type { MapViewProps, Viewpoint } from '../../../src/map/mapView';
import { latLngOf } from './coordinates';

/** Milliseconds without movement after which the camera is at rest. */
const REST_TIME = 150;

interface MapEvents {
  onPress(feature: Feature<Point, unknown>): void;
  onCameraChanged(state: MapState): void;
  onDidFinishLoadingStyle(): void;
  onDidFinishLoadingMap(): void;
  onMapLoadingError(): void;
}

/** The handlers never change: each new one would cost a native call. */
export function useMapEvents(props: MapViewProps): MapEvents {
  const latest = useRef(props);
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    latest.current = props;
  });
  useEffect(() => () => clearTimeout(resting.current), []);

  return useMemo(() => {
    let seen: Viewpoint | undefined;
    let hasStyle = false;
    return {
      onPress({ geometry }) {
        const { zoom } = seen ?? latest.current.camera;
        latest.current.onTap?.(latLngOf(geometry.coordinates), zoom);
      },
      // Mapbox's idle event waits for tiles and fonts, which may never come.
      onCameraChanged({ properties: { center, zoom } }) {
        const viewpoint = { centre: latLngOf(center), zoom };
        seen = viewpoint;
        clearTimeout(resting.current);
        resting.current = setTimeout(
          () => latest.current.onSettled?.(viewpoint),
          REST_TIME,
        );
      },
      onDidFinishLoadingStyle() {
        hasStyle = true;
      },
      onDidFinishLoadingMap: () => latest.current.onLoaded?.(),
      onMapLoadingError() {
        // After the style, an error is one tile or font: the map still works.
        if (!hasStyle) {
          latest.current.onLoadFailed?.();
        }
      },
    };
  }, []);
}
