import { foldText } from '../text';
import type { Label } from './Entry';
import type { Query } from './query';
import { RANK } from './ranks';
import { UNFINISHED_TYPO_LENGTH, endWithTypo } from './typos';

/** Fewer letters run into the next word by chance: "wa" in "W. Abbott". */
const RUN_TOGETHER_LENGTH = 4;

function rankLiteral(label: Label, literal: string): number {
  const text = foldText(label.text);
  if (text.startsWith(literal)) {
    return text === literal ? RANK.whole : RANK.start;
  }
  if (!text.includes(literal)) {
    return RANK.none;
  }
  const startsWord = text.split(/\W/).some((it) => it.startsWith(literal));
  return startsWord ? RANK.wordStart : RANK.inside;
}

function rankAt({ breaks }: Label, query: Query, start: number): number {
  const end = start + query.letters.length;
  let first = 0;
  while (breaks[first + 1] <= start) {
    first += 1;
  }
  let last = first;
  while (breaks[last] < end) {
    last += 1;
  }
  const spacedAlike = last - first === query.breaks.length - 1;
  if (breaks[first] !== start) {
    return spacedAlike ? RANK.inside : RANK.none;
  }
  if (spacedAlike) {
    return start === 0 ? RANK.start : RANK.wordStart;
  }
  const byChance =
    breaks[last] !== end &&
    query.letters.length < RUN_TOGETHER_LENGTH &&
    !/\d/.test(query.letters);
  if (byChance) {
    return start === 0 ? RANK.inside : RANK.none;
  }
  return start === 0 ? RANK.startSpacedOtherwise : RANK.wordStart;
}

/** How well the query, in the order typed, matches a name or site number. */
export function rankLabel(label: Label, query: Query): number {
  if (query.literal !== null) {
    return rankLiteral(label, query.literal);
  }
  if (label.letters === query.letters) {
    return label.implied ? RANK.insideSiteRange : RANK.whole;
  }
  let best = RANK.none;
  let at = label.implied ? -1 : label.letters.indexOf(query.letters);
  while (at >= 0 && best > RANK.wordStart) {
    best = Math.min(best, rankAt(label, query, at));
    at = label.letters.indexOf(query.letters, at + 1);
  }
  return best;
}

export interface NearMiss {
  rank: number;
  /** The stretch of the label's letters that was meant. */
  start: number;
  end: number;
}

/** The first place in a name that the query would match but for one typo. */
export function nearMissIn(label: Label, query: Query): NearMiss | null {
  const { letters, breaks } = label;
  const typed = query.letters;
  const lastStart = letters.length - typed.length + 1;
  for (let word = 0; breaks[word] <= lastStart; word += 1) {
    const start = breaks[word];
    const end = endWithTypo(typed, letters, start);
    if (end - start === letters.length) {
      return { rank: RANK.wholeButForATypo, start, end };
    }
    const convincing =
      typed.length >= UNFINISHED_TYPO_LENGTH || breaks.includes(end);
    if (end >= 0 && convincing) {
      const rank = start === 0 ? RANK.start : RANK.wordStart;
      return { rank: RANK.nearMiss + rank, start, end };
    }
  }
  return null;
}
