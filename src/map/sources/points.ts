import type { Feature } from 'geojson';
import type { LatLng } from '../../domain/geo';
import type { MapSource } from '../mapView';

export function sourceOf(features: Feature[]): MapSource {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

export function pointAt(
  { lat, lng }: LatLng,
  properties: Record<string, string | number | boolean>,
): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties,
  };
}

const LONGEST_LABEL = 36;

/** A name cut to label length at a word. Map fonts have no emoji. */
export function labelText(name: string): string {
  const plain = name.replace(/[\ud800-\udfff]|\u200d|\ufe0f/g, '').trim();
  return plain.length <= LONGEST_LABEL
    ? plain
    : `${plain.slice(0, LONGEST_LABEL).replace(/[\s,&-]+\S*$/, '')}…`;
}
