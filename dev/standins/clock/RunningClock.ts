import type { Unsubscribe } from '../../../src/services/system';
import { Emitter } from '../watchable';
import type { PhoneClock } from './timers';

/** `setTimeout` fires at once when given more than this. */
const LONGEST_TIMEOUT = 2 ** 31 - 1;

/** A clock that runs at the real pace, from wherever it was last set. */
export class RunningClock implements PhoneClock {
  readonly jumps = new Emitter();
  private readonly skips = new Emitter<number>();
  private offset: number;

  constructor(instant: number) {
    this.offset = instant - Date.now();
  }

  now(): number {
    return Date.now() + this.offset;
  }

  after(milliseconds: number, task: () => void): Unsubscribe {
    let due = Date.now() + milliseconds;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const cancel = (): void => {
      clearTimeout(timeout);
      stopFollowing();
    };
    const fire = (): void => {
      cancel();
      task();
    };
    const arm = (skipped: number): void => {
      due -= skipped;
      clearTimeout(timeout);
      timeout = setTimeout(fire, Math.min(due - Date.now(), LONGEST_TIMEOUT));
    };
    const stopFollowing = this.skips.watch(arm);
    arm(0);
    return cancel;
  }

  /** Going forwards counts as time passing, so timers in between fire. */
  setTo(instant: number): void {
    const change = instant - this.now();
    this.offset += change;
    this.skips.emit(Math.max(0, change));
    this.jumps.emit();
  }
}
