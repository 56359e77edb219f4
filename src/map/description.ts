import type { MapLook } from './layers/parts';
import {
  dotLayer,
  farIconLayer,
  pinIconLayers,
  pinLabelLayers,
} from './layers/pins';
import { planLabelLayers, planLayers } from './layers/plan';
import { visitorLayers } from './layers/visitor';
import type { MapLayer, MapSource } from './mapView';
import {
  dotSource,
  pinSources,
  selectionSources,
  spotSources,
  starSources,
  type Labelled,
} from './sources/pins';
import { planSources, type PlanSources } from './sources/plan';

export type MapSources = PlanSources &
  Labelled<'pins' | 'stars' | 'spots' | 'selection'> & { dot: MapSource };

/** Every source that the layers name, with nothing in it but the ground. */
export const BLANK_SOURCES: MapSources = {
  ...planSources(null),
  ...pinSources([], { planNames: new Set(), picked: false }),
  ...starSources([], false),
  ...spotSources([]),
  ...selectionSources(null),
  dot: dotSource(null, false),
};

/** Bottom first. A higher layer also wins when labels compete for room. */
export function mapLayers(look: MapLook): MapLayer[] {
  const names = planLabelLayers(look);
  return [
    ...planLayers(look),
    dotLayer(look),
    names.repeatedBlocks,
    names.minor,
    ...pinLabelLayers(look),
    farIconLayer('other'),
    names.lanes,
    names.blocks,
    farIconLayer('essential'),
    names.landmarks,
    ...pinIconLayers(look),
    ...visitorLayers(look),
  ];
}
