import { z } from 'zod';
import { decodeText } from '../files/bytes';
import { refuse } from '../userError';
import type { Placemark } from './kml';

const feature = z.object({
  type: z.literal('Feature'),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});

const features = z.union([
  z.object({ features: z.array(feature) }).transform((it) => it.features),
  feature.transform((only) => [only]),
]);

export function readGeoJson(bytes: Uint8Array): Placemark[] {
  const text = decodeText(bytes);
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    refuse(
      `is not complete JSON (${(error as Error).message.replace(/\s+/g, ' ')}). Export it again.`,
    );
  }
  return (
    features.safeParse(json).data ??
    refuse('is not a GeoJSON FeatureCollection. Export it again as GeoJSON.')
  ).map(({ properties, geometry }) => ({
    properties: properties ?? {},
    geometry,
    folders: [],
  }));
}
