import { z } from 'zod';

export const SITE_PLAN_KINDS = [
  'block',
  'site',
  'lane',
  'building',
  'arena',
  'parking',
  'water',
  'boundary',
  'label',
  'other',
] as const;

/** Whether `value` is GeoJSON positions inside `depth` levels of lists. */
function holdsPositions(value: unknown, depth: number): boolean {
  if (!Array.isArray(value)) {
    return false;
  }
  return depth === 0
    ? value.length >= 2 && value.every(Number.isFinite)
    : value.every((inner) => holdsPositions(inner, depth - 1));
}

type Position = number[];

/** One check a shape: a schema for each number would dominate an install. */
function geometry<Type extends string, Coordinates>(
  type: Type,
  depth: number,
): z.ZodObject<{
  type: z.ZodLiteral<Type>;
  coordinates: z.ZodCustom<Coordinates, Coordinates>;
}> {
  return z.object({
    type: z.literal(type),
    coordinates: z.custom<Coordinates>(
      (value) => holdsPositions(value, depth),
      `must be the [longitude, latitude] positions of a ${type}`,
    ),
  });
}

const featureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.object({
    kind: z.enum(SITE_PLAN_KINDS),
    name: z.string().nullish(),
  }),
  geometry: z.discriminatedUnion(
    'type',
    [
      geometry<'Point', Position>('Point', 0),
      geometry<'MultiPoint', Position[]>('MultiPoint', 1),
      geometry<'LineString', Position[]>('LineString', 1),
      geometry<'MultiLineString', Position[][]>('MultiLineString', 2),
      geometry<'Polygon', Position[][]>('Polygon', 2),
      geometry<'MultiPolygon', Position[][][]>('MultiPolygon', 3),
    ],
    'must be a GeoJSON point, line or polygon',
  ),
});

export const sitePlanSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(featureSchema),
});

export type SitePlanKind = (typeof SITE_PLAN_KINDS)[number];
export type SitePlanFeature = z.output<typeof featureSchema>;
export type SitePlan = z.output<typeof sitePlanSchema>;
