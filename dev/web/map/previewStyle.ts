import type { Feature } from 'geojson';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import {
  offsetBy,
  padBounds,
  type Bounds,
  type LatLng,
} from '../../../src/domain/geo';
import type { MapDescription, MapLayer } from '../../../src/map/mapView';
import { sourceOf } from '../../../src/map/sources/points';
import { PAGE_FONT } from './mapAssets';

const GRID_METRES = 100;

export function previewLayer(layer: MapLayer): LayerSpecification {
  return (
    layer.layout?.['text-font']
      ? { ...layer, layout: { ...layer.layout, 'text-font': [PAGE_FONT] } }
      : layer
  ) as LayerSpecification;
}

function gridOver(bounds: Bounds): Feature {
  const { minLat, minLng, maxLat, maxLng } = padBounds(bounds, 3000);
  const next = offsetBy({ lat: minLat, lng: minLng }, GRID_METRES, GRID_METRES);
  const coordinates = [];
  for (let lat = minLat; lat < maxLat; lat += next.lat - minLat) {
    coordinates.push([
      [minLng, lat],
      [maxLng, lat],
    ]);
  }
  for (let lng = minLng; lng < maxLng; lng += next.lng - minLng) {
    coordinates.push([
      [lng, minLat],
      [lng, maxLat],
    ]);
  }
  const geometry = { type: 'MultiLineString' as const, coordinates };
  return { type: 'Feature', geometry, properties: null };
}

/**
 * The description over a stand-in for Mapbox's base map: a 100 m grid on the
 * colour of its land, which shows how much of the real one would come through.
 */
export function previewStyle(
  { sources, layers }: MapDescription,
  { lat, lng }: LatLng,
): StyleSpecification {
  const around = { minLat: lat, minLng: lng, maxLat: lat, maxLng: lng };
  return {
    version: 8,
    sources: { base: sourceOf([gridOver(around)]), ...sources },
    layers: [
      {
        id: 'base-land',
        type: 'background',
        paint: { 'background-color': '#F5F1F0' },
      },
      {
        id: 'base-grid',
        type: 'line',
        source: 'base',
        paint: { 'line-color': '#D5CFC6' },
      },
      ...layers.map(previewLayer),
    ],
  };
}
