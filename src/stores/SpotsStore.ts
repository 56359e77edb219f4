import type { LatLng } from '../domain/geo';
import type { Mark } from '../domain/marks';
import { CAR_ID, type Spot } from '../domain/places';
import { sortByName } from '../domain/text';
import type { Clock } from '../services/system';
import type { MarkSet, SaveState } from './MarkSet';
import { observeStore } from './support';

/** A fix, or without its accuracy a pin placed by hand. */
export type SpotPosition = LatLng & { accuracy?: number };

/** The car, and the other places that the visitor has named. */
export class SpotsStore {
  constructor(
    private readonly clock: Clock,
    private readonly marks: MarkSet<Spot & Mark>,
  ) {
    observeStore(this);
  }

  get car(): Spot | undefined {
    return this.marks.find(CAR_ID);
  }

  /** All but the car, A–Z. */
  get named(): Spot[] {
    return sortByName(this.marks.current.filter((spot) => !spot.isCar));
  }

  get all(): Spot[] {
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
    return this.marks.find(id) ? this.marks.edit(id, { note }) : false;
  }

  saveStateOf(id: string): SaveState {
    return this.marks.saveStateOf(id);
  }

  async remove(id: string): Promise<boolean> {
    const spot = this.marks.find(id);
    return !spot || this.marks.remove(spot);
  }
}
