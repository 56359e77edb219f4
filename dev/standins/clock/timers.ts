import type { Clock, Signal, Unsubscribe } from '../../../src/services/system';
import type { Emitter } from '../watchable';

export interface PhoneClock extends Clock {
  /** Fires after each `setTo`. */
  readonly jumps: Emitter;
  setTo(instant: number): void;
}

/** Runs `task` after `first` milliseconds, and then every `interval`. */
export function repeat(
  clock: Clock,
  interval: number,
  task: () => void,
  first = interval,
): Unsubscribe {
  let cancel = clock.after(first, function tick() {
    cancel = clock.after(interval, tick);
    task();
  });
  return () => cancel();
}

/** An app's timer: one that falls due in the background waits for its return. */
export function foregroundTimer(
  clock: Clock,
  foreground: Signal,
): Clock['after'] {
  return (milliseconds, task) => {
    let cancel = clock.after(milliseconds, function due() {
      if (foreground.current()) {
        task();
        return;
      }
      cancel = foreground.watch(() => {
        cancel();
        cancel = clock.after(0, due);
      });
    });
    return () => cancel();
  };
}
