import { groupInto, indexById } from '../../src/domain/collections';
import { quote } from '../report';
import { nameKey } from '../values/names';
import { findRenames } from './renames';
import {
  familyWithId,
  type Draft,
  type IdRules,
  type Identified,
} from './rules';

const UNPUBLISHED =
  'If nothing has been published yet, build into an empty folder.';

/** Pairs rows with the published records that they carry on. */
class Succession<T extends Identified> {
  readonly heirs = new Map<Draft<T>, T>();
  private readonly claimed = new Set<T>();

  constructor(private readonly rules: IdRules<T>) {}

  unpaired(drafts: Draft<T>[]): Draft<T>[] {
    return drafts.filter((draft) => !this.heirs.has(draft));
  }

  unclaimed(records: T[] = []): T[] {
    return records.filter((record) => !this.claimed.has(record));
  }

  /** Pairs the unchanged, then whatever has moved in only one possible way. */
  pair(drafts: Draft<T>[], records: T[] = []): void {
    const marksOf = (record: T): string => this.rules.marks(record).join();
    const unchanged = groupInto(this.unclaimed(records), (it) => [marksOf(it)]);
    if (unchanged.size === 0) {
      return;
    }
    drafts.forEach((draft) =>
      this.inherit(draft, unchanged.get(marksOf(draft.record))?.shift()),
    );
    const signs = [(a: T, b: T) => a.id === b.id, ...this.rules.moves];
    signs.forEach((sign) => {
      const [now, before] = [this.unpaired(drafts), this.unclaimed(records)];
      now.forEach((draft) => {
        const [match, rival] = before.filter((it) => sign(draft.record, it));
        if (
          match &&
          !rival &&
          now.every((it) => it === draft || !sign(it.record, match))
        ) {
          this.inherit(draft, match);
        }
      });
    });
  }

  /** Asks about rows that could each be one of several published records. */
  askWhichMoved(drafts: Draft<T>[], records: T[] = []): void {
    const choices = this.unclaimed(records)
      .slice(0, 10)
      .map((it) => `${it.id} for ${this.rules.label(it)}`);
    if (choices.length > 0) {
      this.unpaired(drafts).forEach(({ row, record }) =>
        row.stop(
          'Id',
          `${this.rules.label(record)} may be an earlier time that has moved. To keep visitors’ stars on it, give it a row of its own with that time’s id in an Id column: ${choices.join(', or ')}. If it is new, make up a new Id.`,
        ),
      );
    }
  }

  private inherit(draft: Draft<T>, record?: T): void {
    if (record) {
      this.heirs.set(draft, record);
      this.claimed.add(record);
    }
  }
}

/** Stops an Id from taking a published record's stars, or from losing its own. */
function guardTypedIds<T extends Identified>(
  singles: Draft<T>[],
  published: T[],
  rules: IdRules<T>,
  succession: Succession<T>,
): void {
  const keyOf = (record: T): string =>
    [nameKey(rules.nameOf(record)), ...rules.marks(record)].join();
  const heirs = new Map(
    [...succession.heirs].map(([draft, record]) => [record, draft.record]),
  );
  const isOrphan = (record: T): boolean => {
    const heir = heirs.get(record);
    return (
      !heir || nameKey(rules.nameOf(heir)) !== nameKey(rules.nameOf(record))
    );
  };
  const orphans = groupInto(published.filter(isOrphan), (it) => [keyOf(it)]);
  const byId = indexById(published);
  singles.forEach(({ row, record }) => {
    const earlier = orphans.size > 0 && orphans.get(keyOf(record))?.[0];
    const own = byId.get(record.id);
    if (earlier && !(own && keyOf(own) === keyOf(record))) {
      row.stop(
        'Id',
        `${rules.label(record)} was published with the id ${quote(earlier.id)}, and changing it to ${quote(record.id)} would take visitors’ stars off it. Type ${earlier.id} as its Id. ${UNPUBLISHED}`,
      );
    }
  });
}

/** The family of today's rows that a published record belongs to. */
function homeOf(
  record: Identified,
  name: string,
  families: Map<string, unknown>,
): string {
  const homes = [
    familyWithId(record.id),
    familyWithId(record.id.replace(/~[^~]*$/, '')),
    nameKey(name),
    familyWithId(stemOf(record)),
  ];
  return homes.find((home) => families.has(home)) ?? nameKey(name);
}

/** What the ids of one family start with. */
function stemOf({ id }: Identified): string {
  return id.replace(/[~_]\d{4}(-\d{4}(-\w+)?)?$/, '');
}

/** The published record that each row carries on, where there is one. */
export function inheritIds<T extends Identified>(
  families: Map<string, Draft<T>[]>,
  published: T[],
  rules: IdRules<T>,
): Map<Draft<T>, T> {
  const succession = new Succession(rules);
  const homes = groupInto(published, (it) => [
    homeOf(it, rules.nameOf(it), families),
  ]);
  families.forEach((family, key) => succession.pair(family, homes.get(key)));
  if (!rules.traits || published.length === 0) {
    return succession.heirs;
  }
  const byName = (record: T): string[] => [nameKey(rules.nameOf(record))];
  const typed = [...families.values()].filter(([{ record }]) => record.id);
  const left = groupInto(succession.unclaimed(published), byName);
  // A row of several times can be given an Id without costing them theirs.
  typed
    .filter((family) => family.length > 1)
    .forEach((family) =>
      succession.pair(
        succession.unpaired(family),
        left.get(byName(family[0].record)[0]),
      ),
    );
  const untyped = [...families.values()]
    .map((family) => succession.unpaired(family))
    .filter(([first]) => first && !first.record.id);
  const gone = groupInto(succession.unclaimed(published), byName);
  findRenames(untyped, [...gone.values()], published, {
    ...rules,
    traits: rules.traits,
  }).forEach(({ now, before, sure }) => {
    if (sure) {
      succession.pair(now, before);
      succession.askWhichMoved(now, before);
    } else {
      now[0].row.stop(
        'Id',
        `${rules.label(now[0].record)} is new and ${rules.label(before[0])} has gone. If it was renamed, put ${before.length > 1 ? stemOf(before[0]) : before[0].id} in an Id column to keep visitors’ stars on it. If it is a different one, make up a new Id.`,
      );
    }
  });
  families.forEach((family, key) =>
    succession.askWhichMoved(family, homes.get(key)),
  );
  guardTypedIds(
    typed.filter((it) => it.length === 1).flat(),
    published,
    rules,
    succession,
  );
  return succession.heirs;
}
