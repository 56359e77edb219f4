const BEYOND_ASCII = /[^ -~]/;

/** Lower case without accents, for sorting and matching. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  // `normalize` is a call into the platform on Hermes, so most names skip it.
  return BEYOND_ASCII.test(lower)
    ? lower.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
    : lower;
}

/** "1 item", "2 items". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** A name as it is filed: folded, and without opening quotes or brackets. */
function filedAs(name: string): string {
  return foldText(name).replace(/^["'‘“([]+/, '');
}

/** The letter that a name is listed under; "#" for digits and symbols. */
export function initialOf(name: string): string {
  const first = filedAs(name).charAt(0);
  return first >= 'a' && first <= 'z' ? first.toUpperCase() : '#';
}

/**
 * A–Z with "#" first, and "Gate 2" before "Gate 10". Keys are worked out once
 * because `localeCompare` takes seconds per thousand rows on Hermes.
 */
export function sortByName<T extends { name: string }>(
  records: readonly T[],
): T[] {
  return records
    .map((record) => ({
      record,
      key:
        initialOf(record.name) +
        filedAs(record.name).replace(/\d+/g, (run) => run.padStart(8, '0')),
    }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ record }) => record);
}

/** A piece of text that may be absent. */
export type Phrase = string | false | null | undefined;

export function joinPhrases(phrases: Phrase[], between: string): string {
  return phrases.filter(Boolean).join(between);
}

/** "Tractors · Hay and silage". */
export function dotted(...phrases: Phrase[]): string {
  return joinPhrases(phrases, ' · ');
}

/** A label for a screen reader, which pauses at each comma. */
export function spoken(...phrases: Phrase[]): string {
  return joinPhrases(phrases, ', ');
}
