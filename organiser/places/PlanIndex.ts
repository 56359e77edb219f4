import { pointOnFeature } from '@turf/point-on-feature';
import type { SitePlanFeature } from '../../src/domain/bundle/sitePlan';
import { groupInto } from '../../src/domain/collections';
import {
  boundsAround,
  isInside,
  padBounds,
  type Bounds,
  type LatLng,
} from '../../src/domain/geo';
import { cornersOf } from '../plan/shapes';
import { roundDegrees } from '../values/coordinates';
import { placeKey } from '../values/names';

/** Two things of one name that are this close together are one place. */
export const SAME_PLACE_METRES = 15;

function areaOf(box: Bounds): number {
  return (box.maxLat - box.minLat) * (box.maxLng - box.minLng);
}

/** An outline, its copy and the pin that labels it make one place. */
function distinctPlaces(
  shapes: SitePlanFeature[],
  metresApart: number,
): LatLng[] {
  const outlined = shapes
    .map((shape) => ({ shape, box: boundsAround(cornersOf(shape)) }))
    .sort((a, b) => areaOf(b.box) - areaOf(a.box));
  const places: { at: LatLng; reach: Bounds }[] = [];
  outlined.forEach(({ shape, box }) => {
    const [lng, lat] = pointOnFeature(shape.geometry).geometry.coordinates.map(
      roundDegrees,
    );
    if (!places.some(({ reach }) => isInside({ lat, lng }, reach))) {
      places.push({
        at: { lat, lng },
        reach: padBounds(box, metresApart),
      });
    }
  });
  return places.map(({ at }) => at);
}

/** The site plan's named shapes, by `placeKey`. */
export class PlanIndex {
  readonly named: Map<string, { name: string; shape: SitePlanFeature }[]>;
  private readonly found = new Map<string, LatLng[]>();

  constructor(shapes: SitePlanFeature[]) {
    this.named = groupInto(
      shapes.map((shape) => ({ name: shape.properties.name ?? '', shape })),
      ({ name }) => (name ? [placeKey(name)] : []),
    );
  }

  /** A point on each separate place of that name. */
  placesAt(key: string): LatLng[] {
    const places =
      this.found.get(key) ??
      distinctPlaces(this.shapesAt(key), SAME_PLACE_METRES);
    this.found.set(key, places);
    return places;
  }

  /** Like `placesAt`, but shapes that stand side by side each count. */
  everyPlaceAt(key: string): LatLng[] {
    return distinctPlaces(this.shapesAt(key), 0);
  }

  isBuilding(key: string): boolean {
    return this.shapesAt(key).some((it) => it.properties.kind === 'building');
  }

  private shapesAt(key: string): SitePlanFeature[] {
    return (this.named.get(key) ?? []).map(({ shape }) => shape);
  }
}
