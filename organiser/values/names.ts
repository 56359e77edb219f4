import { createHash } from 'node:crypto';
import { distance } from 'fastest-levenshtein';
import { foldText } from '../../src/domain/text';
import { quote } from '../report';

const LONGEST_SLUG = 60;
const MAX_SUGGESTIONS = 100;

/** Folded words. Symbols count as letters, so "A+ Hay" is not "A Hay". */
export function wordsIn(text: string): string[] {
  return (
    foldText(text.replace(/['‘’`´™®]/g, '').normalize('NFKC'))
      .replace(/&/g, ' and ')
      .match(/[^\s\p{P}]+/gu) ?? []
  );
}

/** A name's words, less the ones that people put in or leave out at will. */
function coreOf(name: string): string {
  return (
    wordsIn(name)
      .join(' ')
      .replace(/^the | (pty )?(ltd|limited)$| p l$/g, '') || name
  );
}

/** The same for "The Drover’s Rest Pty Ltd" and "drovers rest". */
export function nameKey(name: string): string {
  return coreOf(name).replace(/(?<!\d) | (?!\d)/g, '');
}

/** The same for "Site C 012" and "c12", or "Mulga Ag stand" and "Mulga Ag". */
export function placeKey(name: string): string {
  return nameKey(
    coreOf(name).replace(
      /^(site|stand|booth|stall|lot)s? (no |number )?| (site|stand|booth|stall)$|(?<!\d)0+(?=\d)/g,
      '',
    ),
  );
}

const SITE_NUMBER =
  /^((site|stand|booth|stall|lot) )?([a-z]{1,3}( [a-z]{1,2})? ?)?\d+[a-z]?( [a-z]{0,2}\d+)?$/;

/** Whether text reads like "212", "C 12a", "Site M12-14" or "AA-BB/09". */
export function isSiteNumber(text: string): boolean {
  return SITE_NUMBER.test(wordsIn(text).join(' '));
}

export function fingerprint(value: unknown): string {
  return createHash('sha256')
    .update(JSON.stringify(value))
    .digest('hex')
    .slice(0, 8);
}

/** An id that reads like the name and is safe in a link. */
export function slugOf(name: string): string {
  const whole = coreOf(name).replace(/ /g, '-');
  const slug = (whole.slice(0, LONGEST_SLUG).match(/[a-z0-9]+/g) ?? []).join(
    '-',
  );
  return slug === whole
    ? slug
    : [slug, fingerprint(nameKey(name))].filter(Boolean).join('-');
}

/** Whether two keys are a typo apart. "Gate 2" and "Gate 3" are not. */
export function isTypoOf(a: string, b: string): boolean {
  const allowed = Math.min(2, Math.floor(Math.max(a.length, b.length) / 4));
  return (
    Math.abs(a.length - b.length) <= allowed &&
    distance(a, b) <= allowed &&
    a.replace(/\D/g, '') === b.replace(/\D/g, '')
  );
}

/**
 * Gives ` Did you mean "Mulga Ag"?` or nothing for a key that is in none of the
 * indexes. Each search reads every name, so only the first few are made.
 */
export function suggester(
  ...indexes: Map<string, { name: string }[]>[]
): (key: string) => string {
  let searches = 0;
  return (key) => {
    const near =
      searches++ < MAX_SUGGESTIONS &&
      indexes
        .flatMap((index) => [...index])
        .find(([other]) => isTypoOf(key, other));
    return near ? ` Did you mean ${quote(near[1][0].name)}?` : '';
  };
}
