import { Camera, type CameraStop } from '@rnmapbox/maps';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { CameraRequest, MapViewProps } from '../../../src/map/mapView';
import { cornersOf } from './coordinates';

const GLIDE_TIME = 450;

function stopOf({ centre, zoom, animated }: CameraRequest): CameraStop {
  return {
    centerCoordinate: [centre.lng, centre.lat],
    zoomLevel: zoom,
    // iOS has no mode called `none`.
    animationMode: animated ? 'easeTo' : 'moveTo',
    animationDuration: animated ? GLIDE_TIME : 0,
  };
}

/** Moves by command, because the same props twice would move it only once. */
export function MapboxCamera({
  camera,
  limits,
}: Pick<MapViewProps, 'camera' | 'limits'>): ReactElement {
  const native = useRef<Camera>(null);
  const [opening] = useState(() => stopOf({ ...camera, animated: false }));
  const obeyed = useRef(camera.serial);

  useEffect(() => {
    if (camera.serial === obeyed.current) {
      return;
    }
    // New limits reach the native map with the next frame; a command goes at once.
    const frame = requestAnimationFrame(() => {
      obeyed.current = camera.serial;
      native.current?.setCamera(stopOf(camera));
    });
    return () => cancelAnimationFrame(frame);
  }, [camera]);

  return (
    <Camera
      ref={native}
      defaultSettings={opening}
      maxBounds={cornersOf(limits.bounds)}
      minZoomLevel={limits.minZoom}
      maxZoomLevel={limits.maxZoom}
    />
  );
}
