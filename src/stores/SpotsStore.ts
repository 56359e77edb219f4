import type { LatLng } from '../domain/geo';
import type { Mark } from '../domain/marks';
import { CAR_ID, type Spot } from '../domain/places';
import { sortByName } from '../domain/text';
import { DAY } from '../domain/time';
import type { Clock } from '../services/system';
import type { GuideStore } from './GuideStore';
import type { MarkSet, SaveState } from './MarkSet';
import { observeStore } from './support';

/** A fix, or without its accuracy a pin placed by hand. */
export type SpotPosition = LatLng & { accuracy?: number };

/** The car, and the other places that the visitor has named. */
export class SpotsStore {
  constructor(
    private readonly clock: Clock,
    private readonly marks: MarkSet<Spot & Mark>,
    private readonly guide: GuideStore,
  ) {
    observeStore(this);
  }

  /** A returning visitor may park before this year's guide replaces last year's. */
  get car(): (Spot & Mark) | undefined {
    return (
      this.marks.find(CAR_ID) ??
      this.marks.setAside.find(
        ({ isCar, savedAt }) => isCar && this.guide.installedAt - savedAt < DAY,
      )
    );
  }

  /** All but the car, A–Z. */
  get named(): (Spot & Mark)[] {
    return sortByName(this.marks.current.filter((spot) => !spot.isCar));
  }

  get all(): (Spot & Mark)[] {
    return this.car ? [this.car, ...this.named] : this.named;
  }

  /** Replaces any spot with the same id. */
  save(
    id: string,
    name: string,
    { lat, lng, accuracy }: SpotPosition,
  ): Promise<boolean> {
    return this.marks.put({
      id,
      isCar: id === CAR_ID,
      name,
      note: '',
      lat,
      lng,
      accuracy: accuracy ?? null,
      savedAt: this.clock.now(),
    });
  }

  async writeNote(id: string, note: string): Promise<boolean> {
    const spot = this.all.find((it) => it.id === id);
    const carriedOver = this.marks.find(id) ? null : spot;
    return spot ? this.marks.edit(id, { ...carriedOver, note }) : false;
  }

  saveStateOf(id: string): SaveState {
    return this.marks.saveStateOf(id);
  }

  remove(spot: Mark): Promise<boolean> {
    return this.marks.remove(spot);
  }
}
