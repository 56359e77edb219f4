import type { Clock } from '../../src/services/system';

export const HEADINGS = ['Fault', 'Action', 'Outcome'] as const;
type Heading = (typeof HEADINGS)[number];
export type Tally = Record<Heading, Record<string, number>>;

export function emptyTally(): Tally {
  return { Fault: {}, Action: {}, Outcome: {} };
}

export function addTo(
  counts: Tally[Heading],
  name: string,
  times: number,
): void {
  counts[name] = (counts[name] ?? 0) + times;
}

/** One day's trace. A fault is counted when it strikes, not when it is armed. */
export class Journal {
  private readonly entries: [at: number, label: string, words: string][] = [];

  constructor(
    private readonly clock: Clock,
    private readonly tally: Tally,
  ) {}

  count(heading: Heading, name: string, detail = ''): void {
    addTo(this.tally[heading], name, 1);
    this.entries.push([this.clock.now(), heading, `${name}  ${detail}`]);
  }

  note(words: string): void {
    this.entries.push([this.clock.now(), '', words]);
  }

  trace(): string[] {
    return this.entries.map(([at, label, words]) =>
      `${new Date(at).toISOString()} ${label.padEnd(7)} ${words}`.trimEnd(),
    );
  }
}
