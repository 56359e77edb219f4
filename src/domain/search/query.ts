import { foldText } from '../text';
import { phraseOf, wordsOf, type Phrase } from './words';

export const QUERY_LENGTH = { min: 2, max: 200 };

/** One word of a query. */
export interface Term {
  /** Matches any word that starts with it. */
  typed: string;
  /** A letter alone that more was typed after. It matches only itself. */
  isInitial: boolean;
  /** Whole words that also match: its singular, and any respellings. */
  alternatives: string[];
}

export interface Query extends Phrase {
  /** The folded text, for a query whose letters say too little without it. */
  literal: string | null;
  /** What a record must have all of, in any order. Longest first. */
  terms: Term[];
}

/** Words that a record need not have, as in "where is the nearest toilet". */
const FILLERS = wordsOf(
  'and the of for site where is are near nearest closest',
);

function isFiller(word: string, isLast: boolean): boolean {
  return FILLERS.includes(word) || (isLast && 'and'.startsWith(word));
}

function tellingWords(words: string[]): string[] {
  // A block letter alone would match every word that starts with it.
  if (/^(site )?[a-z] \d+$/.test(words.join(' '))) {
    return [words.slice(-2).join('')];
  }
  const withoutFillers = words.filter(
    (word, index) => !isFiller(word, index === words.length - 1),
  );
  const saysEnough = (list: string[]): boolean =>
    list.some((word) => word.length >= QUERY_LENGTH.min);
  return [withoutFillers, words].find(saysEnough) ?? [];
}

function termsOf(words: string[]): Term[] {
  return tellingWords(words)
    .map((typed, index, all) => ({
      typed,
      isInitial: typed.length === 1 && index < all.length - 1,
      alternatives: /..[^s]s$/.test(typed) ? [typed.slice(0, -1)] : [],
    }))
    .sort((a, b) => b.typed.length - a.typed.length);
}

/** Null when too little is typed. Text past the longest query is ignored. */
export function parseQuery(text: string): Query | null {
  const folded = foldText(text.trim().slice(0, QUERY_LENGTH.max));
  if (Array.from(folded).length < QUERY_LENGTH.min) {
    return null;
  }
  const words = wordsOf(folded);
  const { letters, breaks } = phraseOf(words);
  const mostlyPunctuation = letters.length < QUERY_LENGTH.min;
  // Part of "and" should not find every name that has an ampersand.
  const partOfAnd = letters === 'an' || letters === 'nd';
  return {
    letters,
    breaks,
    literal: mostlyPunctuation || partOfAnd ? folded : null,
    terms: termsOf(words),
  };
}
