import { insist } from './invariants';

/** Undefined is a record that does not exist. */
type Value = string | undefined;
/** A list means that any of its values would be right. */
export type Effect = (before: Value) => Value | Value[];

/** The visitor's records, each under a key such as `note 0/mulga-ag`. */
export type Records = Map<string, string>;

interface Entry {
  effect: Effect;
  /** One that is `open` may or may not have been stored. */
  state: 'open' | 'confirmed' | 'refused';
}

function valuesAfter(entries: Entry[]): Set<Value> {
  let values: Value[] = [undefined];
  for (const { effect, state } of entries) {
    if (state !== 'refused') {
      const kept = state === 'open' ? values : [];
      values = [...new Set([...kept, ...values.flatMap(effect)])];
    }
  }
  return new Set(values);
}

/** What the visitor did and what the app said to it, kept apart from the app. */
export class Ledger {
  private readonly entries = new Map<string, Entry[]>();

  enter(key: string, effect: Effect): Entry {
    const entry: Entry = { effect, state: 'open' };
    this.entries.set(key, [...(this.entries.get(key) ?? []), entry]);
    return entry;
  }

  /** Every record that `covers` must be as the visitor could have left it. */
  check(
    where: string,
    records: Records,
    covers: (key: string) => boolean = () => true,
  ): void {
    const keys = new Set([...this.entries.keys(), ...records.keys()]);
    for (const key of [...keys].filter(covers)) {
      const allowed = valuesAfter(this.entries.get(key) ?? []);
      if (!allowed.has(records.get(key))) {
        const [found, ...expected] = [records.get(key), ...allowed].map(
          (value) => JSON.stringify(value) ?? 'nothing',
        );
        insist(
          false,
          'kept',
          `${key} is ${found} ${where}, not ${expected.join(' or ')}`,
        );
      }
    }
  }

  /** After a kill nothing is under way, so what is stored must stay. */
  restartFrom(records: Records): void {
    this.entries.clear();
    records.forEach((value, key) => {
      this.enter(key, () => value).state = 'confirmed';
    });
  }
}
