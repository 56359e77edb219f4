import type { Feature } from 'geojson';
import type { SitePlan, SitePlanFeature } from '../../domain/bundle/sitePlan';
import { groupInto } from '../../domain/collections';
import { foldText } from '../../domain/text';
import { middleOf, polygonsOf } from '../areas';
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
  const polygons = polygonsOf(geometry);
  if (polygons.length === 0) {
    return [{ type: 'Feature', geometry, properties: { ...label, rank: 0 } }];
  }
  const middle = middleOf(polygons);
  // Larger areas are named first.
  return middle ? [pointAt(middle, { ...label, rank: -middle.room })] : [];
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
