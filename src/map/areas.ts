import type { Position } from 'geojson';
import type { SitePlan, SitePlanFeature } from '../domain/bundle/sitePlan';
import type { LatLng } from '../domain/geo';

type Geometry = SitePlanFeature['geometry'];
type Rings = Position[][];

export function polygonsOf(geometry: Geometry): Rings[] {
  if (geometry.type === 'Polygon') {
    return [geometry.coordinates];
  }
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

/** Where a line of latitude is inside a polygon. */
function stretchesAt(
  lat: number,
  rings: Rings,
): { west: number; east: number }[] {
  const crossings: number[] = [];
  rings.forEach((ring) =>
    ring.forEach(([x1, y1], index) => {
      const [x2, y2] = ring[(index + 1) % ring.length];
      if (y1 > lat !== y2 > lat) {
        crossings.push(x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1));
      }
    }),
  );
  return crossings
    .sort((a, b) => a - b)
    .flatMap((east, index) =>
      index % 2 ? { west: crossings[index - 1], east } : [],
    );
}

export interface Middle extends LatLng {
  /** The size of the area, roughly, in square degrees. */
  room: number;
}

function middlesOf(rings: Rings): Middle[] {
  const lats = (rings[0] ?? []).map((position) => position[1]);
  const south = lats.reduce((a, b) => Math.min(a, b), 90);
  const north = lats.reduce((a, b) => Math.max(a, b), -90);
  const lat = (south + north) / 2;
  return stretchesAt(lat, rings).map(({ west, east }) => ({
    lat,
    lng: (west + east) / 2,
    room: (east - west) * (north - south),
  }));
}

/**
 * The middle of the widest stretch across an area's waist. Unlike a centroid,
 * it is inside even an L-shaped car park.
 */
export function middleOf(polygons: Rings[]): Middle | undefined {
  return polygons.flatMap(middlesOf).sort((a, b) => b.room - a.room)[0];
}

/** The pavilion, or else the arena, that a point is in. */
export function venueAt(
  { lat, lng }: LatLng,
  plan: SitePlan | null,
): string | undefined {
  const holdsPoint = (rings: Rings): boolean =>
    stretchesAt(lat, rings).some(
      ({ west, east }) => west <= lng && lng <= east,
    );
  const nameOf = (kind: string): string | undefined =>
    plan?.features.find(
      ({ properties, geometry }) =>
        properties.kind === kind &&
        properties.name &&
        polygonsOf(geometry).some(holdsPoint),
    )?.properties.name ?? undefined;
  return nameOf('building') ?? nameOf('arena');
}
