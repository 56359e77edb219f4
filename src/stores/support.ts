import { makeAutoObservable, reaction } from 'mobx';
import type { Unsubscribe } from '../services/system';

/**
 * Makes a store's fields observable by reference and binds its actions. Deep
 * observables cost 20 to 40 times as much on a long list under Hermes.
 */
export function observeStore(store: object): void {
  makeAutoObservable(store, {}, { autoBind: true, deep: false });
}

export function stopAll(...stops: Unsubscribe[]): Unsubscribe {
  return () => stops.forEach((stop) => stop());
}

/** Keeps something running for exactly as long as an observed condition holds. */
export function runWhile(
  condition: () => boolean,
  start: () => Unsubscribe,
): Unsubscribe {
  let stop: Unsubscribe | null = null;
  const follow = (wanted: boolean): void => {
    stop?.();
    stop = wanted ? start() : null;
  };
  return stopAll(reaction(condition, follow, { fireImmediately: true }), () =>
    follow(false),
  );
}

/** Makes a queue: each piece of work begins when the one before it has ended. */
export function oneAtATime(): <T>(work: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => (last = last.then(work, work));
}

/**
 * Wraps work that brings something up to date. Runs never overlap, and any
 * number of calls during a run share one more run after it.
 */
export function coalesced<T>(work: () => Promise<T>): () => Promise<T> {
  const inTurn = oneAtATime();
  let waiting: Promise<T> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return work();
    }));
}
