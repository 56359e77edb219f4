import type { Exhibitor } from '../../domain/bundle/schema';
import { initialOf } from '../../domain/text';

export interface Directory {
  /** Each letter, followed by its exhibitors. */
  rows: (string | Exhibitor)[];
  letterRows: number[];
}

/** The end of the run of names that share the initial of the one at `start`. */
function endOfRun(sorted: readonly Exhibitor[], start: number): number {
  const letter = initialOf(sorted[start].name);
  let [inside, outside] = [start, sorted.length];
  while (outside - inside > 1) {
    const middle = Math.floor((inside + outside) / 2);
    if (initialOf(sorted[middle].name) === letter) {
      inside = middle;
    } else {
      outside = middle;
    }
  }
  return outside;
}

/** Bisects rather than reading every name, because a launch waits for this. */
export function directoryOf(sorted: readonly Exhibitor[]): Directory {
  const runs: Directory['rows'][] = [];
  const letterRows: number[] = [];
  for (let start = 0; start < sorted.length;) {
    const end = endOfRun(sorted, start);
    letterRows.push(start + letterRows.length);
    runs.push([initialOf(sorted[start].name)], sorted.slice(start, end));
    start = end;
  }
  return { rows: ([] as Directory['rows']).concat(...runs), letterRows };
}
