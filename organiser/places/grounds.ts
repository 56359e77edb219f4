import type { SitePlanFeature } from '../../src/domain/bundle/sitePlan';
import {
  boundsAround,
  isInside,
  metresBetween,
  padBounds,
  type Bounds,
  type LatLng,
} from '../../src/domain/geo';
import type { Findings } from '../Findings';
import { cornersOf, placemarksLabel, type Plan } from '../plan/shapes';
import { refuse } from '../userError';
import { roundDegrees } from '../values/coordinates';

/** Beyond this, a point is a slip that would swell every phone's map download. */
export const GROUNDS_RADIUS_KM = 5;

const MAP_MARGIN_METRES = 50;

/** With its island territories. */
const AUSTRALIA: Bounds = { minLat: -55, minLng: 96, maxLat: -9, maxLng: 169 };
const EARTH: Bounds = { minLat: -85, minLng: -179, maxLat: 85, maxLng: 179 };

/** What is known of where the event is. */
export interface Grounds {
  inAustralia: boolean;
  centre?: LatLng;
}

export function isOnGrounds(
  point: LatLng,
  { inAustralia, centre }: Grounds,
): boolean {
  return (
    isInside(point, inAustralia ? AUSTRALIA : EARTH) &&
    (!centre || metresBetween(point, centre) <= GROUNDS_RADIUS_KM * 1000)
  );
}

/** Centres the grounds on the median of the points, which strays cannot drag. */
export function groundsAround(points: LatLng[], inAustralia: boolean): Grounds {
  const likely = points.filter((point) => isOnGrounds(point, { inAustralia }));
  const median = (axis: keyof LatLng): number =>
    likely.map((it) => it[axis]).sort((a, b) => a - b)[
      Math.floor((likely.length - 1) / 2)
    ];
  const middle = { lat: median('lat'), lng: median('lng') };
  const centre = likely.reduce<LatLng | undefined>(
    (best, point) =>
      best && metresBetween(best, middle) <= metresBetween(point, middle)
        ? best
        : point,
    undefined,
  );
  return { inAustralia, centre };
}

/** A plan saved from My Places can hold the office, home and last holiday too. */
export function shapesOnGrounds(
  { file, shapes }: Plan,
  inAustralia: boolean,
  findings: Findings,
): { shapes: SitePlanFeature[]; grounds: Grounds } {
  const corners = shapes.map(cornersOf);
  const grounds = groundsAround(
    corners.map(([first]) => first),
    inAustralia,
  );
  const near = corners.map((all) =>
    all.every((it) => isOnGrounds(it, grounds)),
  );
  if (!grounds.centre) {
    const { lat, lng } = corners[0][0];
    refuse(
      `starts at latitude ${lat}, longitude ${lng}, which is not ${inAustralia ? 'in Australia' : 'on the globe'}. Export it in degrees (WGS 84), with each longitude before its latitude.`,
    );
  }
  const far = shapes.filter((_, index) => !near[index]);
  if (far.length > 0) {
    findings.note(
      file,
      `left out for reaching over ${GROUNDS_RADIUS_KM} km from the grounds: ${placemarksLabel(far.map((it) => it.properties.name))}.`,
    );
  }
  return { shapes: shapes.filter((_, index) => near[index]), grounds };
}

/** Rounded outwards: wider bounds make every phone fetch its map again. */
export function mapBoundsAround(points: LatLng[]): Bounds {
  const box = padBounds(boundsAround(points), MAP_MARGIN_METRES);
  const down = (degrees: number): number => Math.floor(degrees * 1000) / 1000;
  return {
    minLat: down(box.minLat),
    minLng: down(box.minLng),
    maxLat: -down(-box.maxLat),
    maxLng: -down(-box.maxLng),
  };
}

export function middleOf(points: LatLng[]): LatLng {
  const box = boundsAround(points);
  return {
    lat: roundDegrees((box.minLat + box.maxLat) / 2),
    lng: roundDegrees((box.minLng + box.maxLng) / 2),
  };
}
