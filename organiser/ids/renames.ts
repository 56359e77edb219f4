import { groupInto } from '../../src/domain/collections';
import { isTypoOf, nameKey, wordsIn } from '../values/names';
import type { Draft, IdRules } from './rules';

export interface Rename<T> {
  now: Draft<T>[];
  before: T[];
  /** False when only the office can say whether it is one. */
  sure: boolean;
}

interface Profile {
  key: string;
  words: string;
  spots: string[];
  details: string[];
}

function profileOf<T>(records: T[], rules: Required<IdRules<T>>): Profile {
  const name = rules.nameOf(records[0]);
  const traits = records.map(rules.traits);
  return {
    key: nameKey(name),
    words: `${wordsIn(name).join(' ')} `,
    spots: traits.flatMap(({ spots }) => spots),
    details: traits.flatMap(({ details }) => details.flatMap((it) => it || [])),
  };
}

/**
 * A like name in the same spot, or with the same details, is a rename. Any one
 * of those signs alone could as well be a newcomer in a row typed over.
 */
function likeness(
  now: Profile,
  before: Profile,
  isTelling: (trait: string) => boolean,
): 'sure' | 'possible' | 'none' {
  const spots = now.spots.filter((it) => before.spots.includes(it));
  const details = now.details.filter((it) => before.details.includes(it));
  const differs =
    now.details.length > 0 && before.details.length > 0 && details.length === 0;
  const likeName =
    isTypoOf(now.key, before.key) ||
    now.words.startsWith(before.words) ||
    before.words.startsWith(now.words);
  if (likeName && (details.some(isTelling) || (spots.length > 0 && !differs))) {
    return 'sure';
  }
  const hinted = differs
    ? likeName && spots.length > 0
    : likeName || spots.some(isTelling);
  return hinted || details.some(isTelling) ? 'possible' : 'none';
}

/** Which of the new names may be names that have gone from the guide. */
export function findRenames<T>(
  added: Draft<T>[][],
  gone: T[][],
  published: T[],
  rules: Required<IdRules<T>>,
): Rename<T>[] {
  if (added.length === 0 || gone.length === 0) {
    return [];
  }
  // A pavilion, or a stock description, says nothing about who has it.
  const holders = groupInto(
    published.map((record) => profileOf([record], rules)),
    ({ spots, details }) => [...spots, ...details],
  );
  const isTelling = (trait: string): boolean =>
    (holders.get(trait) ?? []).every(
      ({ key }, _, [first]) => key === first.key,
    );
  const earlier = gone.map((records) => profileOf(records, rules));
  const renames = added.flatMap((now) => {
    const profile = profileOf(
      now.map(({ record }) => record),
      rules,
    );
    const verdicts = earlier.map((it) =>
      it.key === profile.key ? 'none' : likeness(profile, it, isTelling),
    );
    const best = verdicts.includes('sure') ? 'sure' : 'possible';
    return gone
      .filter((_, index) => verdicts[index] === best)
      .map((before, _, all) => ({
        now,
        before,
        sure: best === 'sure' && all.length === 1,
      }));
  });
  const claims = groupInto(renames, ({ before, sure }) =>
    sure ? [before] : [],
  );
  return renames.flatMap((rename) => {
    const [claim, rival] = claims.get(rename.before) ?? [];
    if (rival) {
      return { ...rename, sure: false };
    }
    return !claim || claim === rename ? rename : [];
  });
}
