import { compareShallow, computed } from 'mobx';
import { indexById } from '../domain/collections';
import type { LatLng } from '../domain/geo';
import { findPlace, type Place, type PlaceRef } from '../domain/places';
import { foldText } from '../domain/text';
import { ZOOMS } from '../map/camera';
import type { MapSources } from '../map/description';
import {
  gatherMarkers,
  pinnedAs,
  refOf,
  sharesSpot,
  type Marker,
  type Pin,
  type PinLayer,
} from '../map/markers';
import type { PinSymbol } from '../map/pinLooks';
import {
  highlightOf,
  selectionSources,
  starSources,
  type Highlight,
  type Labelled,
} from '../map/sources/pins';
import { markerTapped } from '../map/taps';
import type { FavouritesStore } from './FavouritesStore';
import { MapCamera } from './MapCamera';
import { MapContent, type MapSiblings } from './MapContent';
import { observeStore } from './support';

/** A few places shown alone, whichever layers are on. */
export type MapFocus = { on: 'category'; id: string } | { on: 'favourites' };

/**
 * The Map tab: its layers, focus and selection. Each source is computed apart
 * from the rest, so a star, a fix or a tap leaves the pins as they were.
 */
export class MapStore {
  readonly content: MapContent;
  readonly camera: MapCamera;
  private hidden: readonly PinSymbol[] = [];
  private wantedFocus: MapFocus | null = null;
  private chosen: PlaceRef | null = null;
  private openedAt: LatLng | null = null;

  private readonly starred = computed(
    () => {
      const { markers, isStarred } = this;
      return markers.filter(({ pins }) => pins.some(isStarred));
    },
    { equals: compareShallow },
  );

  constructor(
    private readonly stores: MapSiblings & { favourites: FavouritesStore },
  ) {
    this.content = new MapContent(stores);
    this.camera = new MapCamera(this.content);
    observeStore(this);
  }

  /** Null too once an update has removed the category. */
  get focus(): MapFocus | null {
    const focus = this.wantedFocus;
    return focus?.on === 'category' && !this.content.guide.category(focus.id)
      ? null
      : focus;
  }

  /** The guide's pins that are showing. */
  get pins(): Pin[] {
    const { focus, hidden, content } = this;
    if (focus?.on === 'category') {
      const ids = new Set(
        content.guide.exhibitorsIn(focus.id).map((it) => it.id),
      );
      return content.pins.filter(
        (it) => it.kind === 'exhibitor' && ids.has(it.id),
      );
    }
    if (focus) {
      return content.pins.filter(this.isStarred);
    }
    return hidden.length === 0
      ? content.pins
      : content.pins.filter(({ symbol }) => !hidden.includes(symbol));
  }

  /** The place on the pin card. It follows an update, or goes with it. */
  get selected(): Place | null {
    return this.chosen && this.find(this.chosen);
  }

  /** All that share the marker last tapped; empty unless there are several. */
  get listed(): Pin[] {
    const pins = this.openedAt ? this.pinsAt(this.openedAt) : [];
    return pins.length > 1 ? pins : [];
  }

  get highlight(): Highlight | null {
    if (this.selected) {
      return this.content.highlightOf(this.selected);
    }
    return this.listed.length > 0
      ? highlightOf(this.listed, this.stores.guide.sitePlan)
      : null;
  }

  get sources(): MapSources {
    return {
      ...this.content.sources,
      ...this.narrowedPinSources,
      ...this.starSources,
      ...this.selectionSources,
      dot: this.content.dot,
    };
  }

  shows(layer: PinLayer): boolean {
    return !this.hidden.includes(layer);
  }

  toggle(layer: PinLayer): void {
    this.hidden = this.shows(layer)
      ? [...this.hidden, layer]
      : this.hidden.filter((other) => other !== layer);
  }

  tap(point: LatLng, zoom: number): void {
    const markers = [...this.content.spotMarkers, ...this.markers];
    const { selected, isStarred } = this;
    const hit = markerTapped(point, zoom, { markers, selected, isStarred });
    const pins = hit ? this.pinsAt(hit) : [];
    // The selection may be all that shows of a layer that is off.
    if (!hit || pins.length > 0) {
      this.chosen = pins.length === 1 ? refOf(pins[0]) : null;
      this.openedAt = pins.length > 1 ? hit : null;
    }
  }

  deselect(): void {
    this.chosen = null;
    this.openedAt = null;
  }

  /** Selects and centres on a place, even one whose layer is off. */
  show(ref: PlaceRef): void {
    const place = this.find(ref, this.stores.position.here);
    this.clearFocus();
    if (place) {
      this.chosen = refOf(pinnedAs(place, this.content.guide));
      this.camera.jumpOver([place], ZOOMS.place);
    }
  }

  focusOn(focus: MapFocus): void {
    this.deselect();
    this.wantedFocus = focus;
    this.camera.jumpOver(this.pins, ZOOMS.place);
  }

  clearFocus(): void {
    this.deselect();
    this.wantedFocus = null;
  }

  zoomBy(step: number): void {
    const { centre, zoom } = this.camera.viewpoint;
    const { minZoom, maxZoom } = this.content.limits;
    const next = Math.min(Math.max(zoom + step, minZoom), maxZoom);
    this.camera.glideTo({ centre, zoom: next });
  }

  find(ref: PlaceRef, from: LatLng | null = null): Place | null {
    return findPlace(ref, this.content.guide, this.stores.spots.all, from);
  }

  private get isNarrowed(): boolean {
    return this.pins !== this.content.pins;
  }

  private get markers(): Marker[] {
    return this.isNarrowed ? gatherMarkers(this.pins) : this.content.markers;
  }

  private get narrowedPinSources(): Labelled<'pins'> | null {
    return this.isNarrowed
      ? this.content.sourcesOf(this.markers, this.focus !== null)
      : null;
  }

  private get starSources(): Labelled<'stars'> {
    return starSources(this.starred.get(), this.focus !== null);
  }

  private get selectionSources(): Labelled<'selection'> {
    const { highlight, listed, content } = this;
    // A venue keeps the label that the plan gives it.
    return highlight &&
      listed.length > 0 &&
      content.planNames.has(foldText(highlight.name))
      ? selectionSources({ ...highlight, name: '' })
      : selectionSources(highlight);
  }

  /** A plain function, since it is asked about every pin. */
  private get isStarred(): (pin: Pin) => boolean {
    const exhibitors = indexById(this.stores.favourites.exhibitors);
    const activities = indexById(this.stores.favourites.activities);
    return ({ kind, id }) =>
      kind === 'exhibitor'
        ? exhibitors.has(id)
        : kind === 'activity' && activities.has(id);
  }

  /** A saved spot may stand on one of the guide's markers. */
  private pinsAt(point: LatLng): Pin[] {
    return [...this.content.spotMarkers, ...this.markers]
      .filter((marker) => sharesSpot(marker, point))
      .flatMap(({ pins }) => pins);
  }
}
