import { action, reaction } from 'mobx';
import type { Facility } from '../../domain/bundle/schema';
import { distanceLabel } from '../../domain/distance';
import type { FacilityType } from '../../domain/facilityTypes';
import { metresBetween, type LatLng } from '../../domain/geo';
import { SECOND } from '../../domain/time';
import type { Unsubscribe } from '../../services/system';
import type { RootStore } from '../../stores/RootStore';
import { observeStore, stopAll } from '../../stores/support';

type Stores = Pick<RootStore, 'guide' | 'position' | 'services'>;
type Gesture = 'press' | 'drag';

/** Long enough to lift a finger from a scroll and put it down on a row. */
const STILL_AFTER_TOUCH = 2 * SECOND;

/** Keeps `shown` while it reads in order, so that GPS jitter swaps no rows. */
function nearestFirst(
  shown: readonly Facility[],
  here: LatLng,
): readonly Facility[] {
  const measured = shown.map((facility) => ({
    facility,
    metres: metresBetween(here, facility),
  }));
  const sorted = [...measured].sort((a, b) => a.metres - b.metres);
  const readsTheSame = sorted.every(
    ({ metres }, index) =>
      distanceLabel(metres) === distanceLabel(measured[index].metres),
  );
  return readsTheSame ? shown : sorted.map((it) => it.facility);
}

/** One type's facilities, nearest first, in an order that holds under a finger. */
export class NearbyList {
  rows: readonly Facility[] = [];
  /** Otherwise there is no fix, and the rows are in the guide's order: by name. */
  byDistance = false;
  private arranged: readonly Facility[] = [];
  private gestures: readonly Gesture[] = [];
  private cancelRelease: Unsubscribe | null = null;

  constructor(
    private readonly stores: Stores,
    public type: FacilityType,
  ) {
    observeStore(this);
    this.arrange();
  }

  private get facilities(): readonly Facility[] {
    return this.stores.guide.current?.facilitiesOf(this.type) ?? [];
  }

  /** Keeps the order up to date until stopped. */
  start(): Unsubscribe {
    const { position } = this.stores;
    return stopAll(
      reaction(
        () =>
          this.gestures.length === 0 &&
          !this.cancelRelease && [this.facilities, position.here],
        (isFree) => isFree && this.arrange(),
        { fireImmediately: true },
      ),
      this.release,
    );
  }

  choose(type: FacilityType): void {
    this.type = type;
    this.release();
  }

  begin(gesture: Gesture): void {
    this.gestures = [...this.gestures, gesture];
  }

  end(gesture: Gesture): void {
    this.gestures = this.gestures.filter((it) => it !== gesture);
    this.cancelRelease?.();
    this.cancelRelease = this.stores.services.clock.after(
      STILL_AFTER_TOUCH,
      action(() => (this.cancelRelease = null)),
    );
  }

  private release(): void {
    this.cancelRelease?.();
    this.cancelRelease = null;
    this.gestures = [];
  }

  private arrange(): void {
    const { facilities } = this;
    const { here } = this.stores.position;
    const shown = facilities === this.arranged ? this.rows : facilities;
    this.rows = here ? nearestFirst(shown, here) : facilities;
    this.byDistance = here !== null;
    this.arranged = facilities;
  }
}
