import { groupInto } from '../../src/domain/collections';
import { compareText } from '../../src/domain/text';
import { quote } from '../report';
import { nameKey, slugOf } from '../values/names';
import { inheritIds } from './inheritIds';
import { familyOf, type Draft, type IdRules, type Identified } from './rules';

/** Leaves out rows that repeat another, and reports ones that contradict it. */
function withoutRepeats<T extends Identified>(
  drafts: Draft<T>[],
  rules: IdRules<T>,
): Draft<T>[] {
  const firstOfFamily = new Map<string, Draft<T>>();
  const kept = new Map<string, Draft<T>>();
  drafts.forEach((draft) => {
    const { row, record } = draft;
    const family = familyOf(record, rules);
    const key = [family, ...rules.marks(record)].join('\n');
    const first = firstOfFamily.get(family) ?? draft;
    const twin = kept.get(key);
    const [name, firstName] = [record, first.record].map(rules.nameOf);
    firstOfFamily.set(family, first);
    if (name !== firstName && nameKey(name) !== nameKey(firstName)) {
      row.stop(
        'Id',
        `${quote(record.id)} is also the Id of ${quote(firstName)} in row ${first.row.number}. Give each its own Id.`,
      );
    } else if (!twin) {
      kept.set(key, draft);
    } else if (JSON.stringify(twin.record) === JSON.stringify(record)) {
      row.note(
        'Id',
        `${quote(name)} repeats row ${twin.row.number}, so it is listed once.`,
      );
    } else {
      row.stop(
        'Id',
        `${rules.label(record)} is also in row ${twin.row.number}, with other details. Keep it in one row only, or give each its own Id.`,
      );
    }
  });
  return [...kept]
    .sort(([a], [b]) => compareText(a, b))
    .map(([, draft]) => draft);
}

/** The Id or the name, with as few marks as tell it from the rest of its family. */
function freshIds<T extends Identified>(
  family: Draft<T>[],
  rules: IdRules<T>,
  taken: Set<string>,
): (record: T) => string {
  const choicesFor = (record: T): string[] => {
    const stem = record.id || slugOf(rules.nameOf(record));
    const marks = rules.marks(record);
    const marked = marks.map(
      (_, at) =>
        stem + (record.id ? '~' : '_') + marks.slice(0, at + 1).join('-'),
    );
    return [stem, ...marked];
  };
  const wanted = groupInto(family, ({ record }) => choicesFor(record));
  return (record) => {
    const choices = choicesFor(record);
    let id = choices.find(
      (it) =>
        wanted.get(it)?.length === 1 && (it === record.id || !taken.has(it)),
    );
    for (let count = 2; !id; count++) {
      id = [`${choices.at(-1)}_${count}`].find((it) => !taken.has(it));
    }
    taken.add(id);
    return id;
  };
}

/**
 * Gives each record the id that it had in the published guide, or else a new
 * one. Neither depends on the order of the rows.
 */
export function assignIds<T extends Identified>(
  drafts: Draft<T>[],
  published: T[],
  rules: IdRules<T>,
): T[] {
  const unique = withoutRepeats(drafts, rules);
  const families = groupInto(unique, ({ record }) => [familyOf(record, rules)]);
  const inherited = inheritIds(families, published, rules);
  const taken = new Set(
    [...published, ...unique.map((it) => it.record)].map(({ id }) => id),
  );
  return [...families.values()].flatMap((family) => {
    let freshId: ((record: T) => string) | undefined;
    return family.map((draft) => ({
      ...draft.record,
      id:
        inherited.get(draft)?.id ??
        (freshId ??= freshIds(family, rules, taken))(draft.record),
    }));
  });
}
