import { createAtom, type IAtom } from 'mobx';
import { MINUTE } from '../domain/time';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/system';

/** One clock for every screen. It ticks only while in front and observed. */
export class ClockStore {
  private readonly atom: IAtom;
  private stopTimer?: Unsubscribe;
  private stopWatching?: Unsubscribe;

  constructor(private readonly services: Services) {
    this.atom = createAtom(
      'minute',
      () => {
        this.stopWatching = services.foreground.watch(() => this.tick());
        this.awaitNextMinute();
      },
      () => {
        this.stopWatching?.();
        this.stopTimer?.();
      },
    );
  }

  /** Epoch milliseconds. Observers hear of it as each minute begins. */
  get now(): number {
    this.atom.reportObserved();
    return this.services.clock.now();
  }

  private tick(): void {
    this.awaitNextMinute();
    this.atom.reportChanged();
  }

  private awaitNextMinute(): void {
    const { clock, foreground } = this.services;
    this.stopTimer?.();
    if (foreground.current()) {
      const wait = MINUTE - (clock.now() % MINUTE);
      this.stopTimer = clock.after(wait, () => this.tick());
    }
  }
}
