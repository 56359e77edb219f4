import type { Feature, Position } from 'geojson';
import type { SitePlan, SitePlanFeature } from '../../domain/bundle/sitePlan';
import { groupInto } from '../../domain/collections';
import type { LatLng } from '../../domain/geo';
import { foldText } from '../../domain/text';
import type { MapSource } from '../mapView';
import { labelText, pointAt, sourceOf } from './points';

export type PlanSources = Record<'ground' | 'plan' | 'planLabels', MapSource>;

const WHOLE_WORLD = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

interface LabelSpot extends LatLng {
  /** Square degrees, roughly. Larger areas are named first. */
  room: number;
}

/**
 * The middle of each stretch of a polygon that a line across its waist passes
 * through. Unlike a centroid, these are inside even an L-shaped car park.
 */
function spotsInside(rings: Position[][]): LabelSpot[] {
  const lats = (rings[0] ?? []).map((position) => position[1]);
  const south = lats.reduce((a, b) => Math.min(a, b), 90);
  const north = lats.reduce((a, b) => Math.max(a, b), -90);
  const lat = (south + north) / 2;
  const crossings: number[] = [];
  rings.forEach((ring) =>
    ring.forEach(([x1, y1], index) => {
      const [x2, y2] = ring[(index + 1) % ring.length];
      if (y1 > lat !== y2 > lat) {
        crossings.push(x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1));
      }
    }),
  );
  crossings.sort((a, b) => a - b);
  return crossings.flatMap((east, index) => {
    const west = crossings[index - 1];
    const room = (east - west) * (north - south);
    return index % 2 ? { lat, lng: (west + east) / 2, room } : [];
  });
}

/** A map library would repeat an area's name in every tile that it touches. */
function labelsOf(
  { geometry, properties }: SitePlanFeature,
  repeat: boolean,
): Feature[] {
  const label = {
    repeat,
    kind: properties.kind,
    name: labelText(properties.name ?? ''),
  };
  if (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon') {
    return [{ type: 'Feature', geometry, properties: { ...label, rank: 0 } }];
  }
  const polygons =
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons
    .flatMap(spotsInside)
    .sort((a, b) => b.room - a.room)
    .slice(0, 1)
    .map((spot) => pointAt(spot, { ...label, rank: -spot.room }));
}

/** A site is numbered by its exhibitor's pin, and a boundary needs no name. */
function labelled(plan: SitePlan | null): SitePlanFeature[] {
  return (plan?.features ?? []).filter(
    ({ properties: { kind, name } }) =>
      name && kind !== 'site' && kind !== 'boundary',
  );
}

/** Folded, for telling whether a pin would repeat one of them. */
export function namesOnPlan(plan: SitePlan | null): Set<string> {
  return new Set(
    labelled(plan).map(({ properties }) => foldText(properties.name ?? '')),
  );
}

/** A row of blocks may share one letter, which far out is written only once. */
function labelsOn(plan: SitePlan | null): Feature[] {
  const byName = groupInto(labelled(plan), ({ properties }) => [
    `${properties.kind} ${properties.name}`,
  ]);
  return [...byName.values()].flatMap((namesakes) =>
    namesakes.flatMap((feature, index) => labelsOf(feature, index > 0)),
  );
}

export function planSources(plan: SitePlan | null): PlanSources {
  const features = plan?.features ?? [];
  return {
    ground: sourceOf([
      {
        type: 'Feature',
        geometry: { type: 'Polygon', coordinates: [WHOLE_WORLD] },
        properties: { hasPlan: features.length > 0 },
      },
    ]),
    plan: sourceOf(features),
    planLabels: sourceOf(labelsOn(plan)),
  };
}
