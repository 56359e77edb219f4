import type { Position } from 'geojson';
import type { Bounds, LatLng } from '../../../src/domain/geo';

export function latLngOf([lng, lat]: Position): LatLng {
  return { lat, lng };
}

export function cornersOf(bounds: Bounds): { ne: Position; sw: Position } {
  return {
    ne: [bounds.maxLng, bounds.maxLat],
    sw: [bounds.minLng, bounds.minLat],
  };
}
