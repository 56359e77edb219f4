import { computed } from 'mobx';
import type { Guide } from '../domain/Guide';
import type { Place } from '../domain/places';
import { cameraLimits } from '../map/camera';
import { BLANK_SOURCES, type MapSources } from '../map/description';
import type { CameraLimits, MapSource } from '../map/mapView';
import {
  gatherMarkers,
  pinOfSpot,
  pinsOf,
  symbolOf,
  type Marker,
  type Pin,
} from '../map/markers';
import {
  dotSource,
  pinSources,
  spotSources,
  type Highlight,
  type Labelled,
} from '../map/sources/pins';
import { namesOnPlan, planSources } from '../map/sources/plan';
import type { GuideStore } from './GuideStore';
import type { PositionStore } from './PositionStore';
import type { SpotsStore } from './SpotsStore';
import { observeStore } from './support';

export interface MapSiblings {
  guide: GuideStore;
  spots: SpotsStore;
  position: PositionStore;
}

/** Worked out on first use and kept, so each detail screen's map is free. */
function kept<T>(work: () => T): () => T {
  const value = computed(work, { keepAlive: true });
  return () => value.get();
}

/** What every map draws, before the Map tab's choices. Needs a stored guide. */
export class MapContent {
  private readonly once = {
    pins: kept(() => pinsOf(this.guide)),
    markers: kept(() => gatherMarkers(this.pins)),
    planNames: kept(() => namesOnPlan(this.stores.guide.sitePlan)),
    planSources: kept(() => planSources(this.stores.guide.sitePlan)),
    pinSources: kept(() => this.sourcesOf(this.markers, false)),
  };

  constructor(private readonly stores: MapSiblings) {
    observeStore(this);
  }

  get guide(): Guide {
    const { current } = this.stores.guide;
    if (!current) {
      throw new Error('A map was opened before a guide was stored');
    }
    return current;
  }

  get pins(): Pin[] {
    return this.once.pins();
  }

  get markers(): Marker[] {
    return this.once.markers();
  }

  get planNames(): Set<string> {
    return this.once.planNames();
  }

  get spotMarkers(): Marker[] {
    return gatherMarkers(this.stores.spots.all.map(pinOfSpot));
  }

  get limits(): CameraLimits {
    return cameraLimits(this.guide.content.mapBounds, this.stores.spots.all);
  }

  /** The site plan, every pin and the saved spots. */
  get sources(): MapSources {
    return {
      ...BLANK_SOURCES,
      ...this.once.planSources(),
      ...this.once.pinSources(),
      ...this.spotSources,
    };
  }

  get dot(): MapSource {
    const { fix, quality } = this.stores.position;
    return dotSource(fix, quality === 'stale');
  }

  highlightOf(place: Place): Highlight {
    const { lat, lng, name } = place;
    const symbol = symbolOf(place, this.guide, this.stores.spots.all);
    return { lat, lng, name, symbol };
  }

  sourcesOf(markers: readonly Marker[], picked: boolean): Labelled<'pins'> {
    return pinSources(markers, { planNames: this.planNames, picked });
  }

  private get spotSources(): Labelled<'spots'> {
    return spotSources(this.spotMarkers);
  }
}
