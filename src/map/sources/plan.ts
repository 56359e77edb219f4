import type { Feature } from 'geojson';
import type { SitePlan, SitePlanFeature } from '../../domain/bundle/sitePlan';
import { foldText } from '../../domain/text';
import { middleOf, polygonsOf, type Middle } from '../areas';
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

/** A map library would repeat an area's name in every tile that it touches. */
function labelPointOf({ geometry }: SitePlanFeature): Middle | undefined {
  if (geometry.type === 'Point') {
    const [lng, lat] = geometry.coordinates;
    return { lat, lng, room: 0 };
  }
  return middleOf(polygonsOf(geometry));
}

/**
 * Larger areas rank first. A name that is used again, such as the letter of a
 * row of blocks, is a `repeat`; a shape that was drawn twice is named once.
 */
function labelsOn(plan: SitePlan | null): Feature[] {
  const seen = new Set<string>();
  const isNew = (key: string): boolean =>
    !seen.has(key) && Boolean(seen.add(key));
  return labelled(plan).flatMap((feature): Feature | [] => {
    const { geometry, properties } = feature;
    const name = labelText(properties.name ?? '');
    const label = {
      kind: properties.kind,
      name,
      repeat: !isNew(name),
      rank: 0,
    };
    const point = labelPointOf(feature);
    if (point) {
      return isNew(`${name} ${point.lat.toFixed(4)} ${point.lng.toFixed(4)}`)
        ? pointAt(point, { ...label, rank: -point.room })
        : [];
    }
    return polygonsOf(geometry).length > 0
      ? []
      : { ...feature, properties: label };
  });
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
