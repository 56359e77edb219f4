import { setImmediate as promisesSettled } from 'node:timers/promises';
import type { Unsubscribe } from '../../../src/services/system';
import { Emitter } from '../watchable';
import type { PhoneClock } from './timers';

interface Timer {
  due: number;
  task(): void;
}

/** A clock that stands still until a test advances it. */
export class ManualClock implements PhoneClock {
  readonly jumps = new Emitter();
  private elapsed = 0;
  private origin: number;
  /** Soonest first. */
  private timers: Timer[] = [];

  constructor(instant: number) {
    this.origin = instant;
  }

  now(): number {
    return this.origin + this.elapsed;
  }

  after(milliseconds: number, task: () => void): Unsubscribe {
    const timer = { due: this.elapsed + Math.max(0, milliseconds), task };
    this.timers.push(timer);
    this.timers.sort((a, b) => a.due - b.due);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  /** As when a phone's clock is set: no time passes, so no timer fires. */
  setTo(instant: number): void {
    this.origin = instant - this.elapsed;
    this.jumps.emit();
  }

  /** Lets time pass, firing timers in order and settling promises between. */
  async advance(milliseconds: number): Promise<void> {
    const end = this.elapsed + milliseconds;
    await promisesSettled();
    while (this.timers.length > 0 && this.timers[0].due <= end) {
      const [timer] = this.timers.splice(0, 1);
      this.elapsed = timer.due;
      timer.task();
      await promisesSettled();
    }
    this.elapsed = end;
  }
}
