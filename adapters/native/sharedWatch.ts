import type { Unsubscribe } from '../../src/services/system';

export type Watch<Value> = (listener: (value: Value) => void) => Unsubscribe;

/** Runs `watch` once for any number of listeners, and only while it has some. */
export function sharedWatch<Value>(watch: Watch<Value>): Watch<Value> {
  const entries = new Set<{ listener(value: Value): void }>();
  let stop: Unsubscribe;
  return (listener) => {
    const entry = { listener };
    entries.add(entry);
    if (entries.size === 1) {
      stop = watch((value) => [...entries].forEach((it) => it.listener(value)));
    }
    return () => {
      if (entries.delete(entry) && entries.size === 0) {
        stop();
      }
    };
  };
}
