import { compareStructural, computed, reaction } from 'mobx';
import type { Site } from '../../domain/bundle/schema';
import { bearingBetween, metresBetween } from '../../domain/geo';
import {
  AWAY_FROM_SITE_METRES,
  directionOf,
  hasArrived,
  type Direction,
} from '../../domain/heading/directions';
import {
  findPlace,
  sitesOf,
  type Place,
  type PlaceRef,
} from '../../domain/places';
import type { Unsubscribe } from '../../services/system';
import type { RootStore } from '../../stores/RootStore';
import { observeStore, runWhile, stopAll } from '../../stores/support';

type Stores = Pick<
  RootStore,
  'guide' | 'spots' | 'position' | 'heading' | 'services'
>;

export type Stage = 'finding' | 'away' | 'walking' | 'arrived';

/** The walk to one place, for as long as its Compass screen is open. */
export class Journey {
  direction: Direction | null = null;
  private arrived = false;
  private siteNumber: string | null;
  private buzzed = false;

  constructor(
    private readonly stores: Stores,
    private readonly target: PlaceRef,
  ) {
    this.siteNumber = target.siteNumber ?? null;
    observeStore(this);
  }

  private readonly found = computed(
    () => {
      const { guide, spots, position } = this.stores;
      const ref = { ...this.target, siteNumber: this.siteNumber ?? undefined };
      return (
        guide.current && findPlace(ref, guide.current, spots.all, position.here)
      );
    },
    { equals: compareStructural },
  );

  /** Null once an update has removed it, or the visitor has deleted it. */
  get place(): Place | null {
    return this.found.get();
  }

  /** An exhibitor's sites; none for any other place. */
  get sites(): Site[] {
    const { kind, id } = this.target;
    const exhibitor =
      kind === 'exhibitor' && this.stores.guide.current?.exhibitor(id);
    return exhibitor ? sitesOf(exhibitor) : [];
  }

  /** Null without a recent fix. */
  get leg(): { metres: number; bearing: number; accuracy: number } | null {
    const { place } = this;
    const { here } = this.stores.position;
    return (
      place &&
      here && {
        metres: metresBetween(here, place),
        bearing: bearingBetween(here, place),
        accuracy: here.accuracy,
      }
    );
  }

  get stage(): Stage {
    const { here, quality } = this.stores.position;
    const centre = this.stores.guide.current?.content.siteCentre;
    if (this.arrived) {
      return 'arrived';
    }
    if (here && centre && metresBetween(here, centre) > AWAY_FROM_SITE_METRES) {
      return 'away';
    }
    return quality === 'good' ? 'walking' : 'finding';
  }

  chooseSite(siteNumber: string): void {
    if (siteNumber !== this.place?.siteNumber) {
      this.arrived = false;
      this.buzzed = false;
    }
    this.siteNumber = siteNumber;
  }

  /** Follows the visitor until stopped. */
  start(): Unsubscribe {
    const { position, heading } = this.stores;
    const now = { fireImmediately: true };
    return stopAll(
      reaction(() => [this.leg, position.quality], this.noteProgress, now),
      reaction(() => [this.leg, heading.degrees], this.noteDirection, now),
      heading.hold(),
      runWhile(() => position.allowed, this.stayAwake),
    );
  }

  private noteProgress(): void {
    const { leg } = this;
    const { position, services } = this.stores;
    if (position.quality === 'good') {
      // Settled once, or the arrow would swap sites midway between two.
      this.siteNumber = this.place?.siteNumber ?? null;
    }
    this.arrived =
      leg !== null && hasArrived(leg.metres, position.quality, this.arrived);
    if (this.arrived && !this.buzzed) {
      this.buzzed = true;
      services.device.buzz();
    }
  }

  private noteDirection(): void {
    const { leg } = this;
    const { degrees } = this.stores.heading;
    this.direction =
      leg && degrees !== null
        ? directionOf(leg.bearing - degrees, this.direction)
        : null;
  }

  private stayAwake(): Unsubscribe {
    const { device } = this.stores.services;
    device.keepAwake(true);
    return () => device.keepAwake(false);
  }
}
