import { meansType, type Field, type Listing } from './fields';
import type { Term } from './query';
import { RANK } from './ranks';
import { sitesCoveredBy } from './siteNumbers';
import { phraseOf, wordsOf, type Phrase } from './words';

/** A name, title or site number, which a query is matched against whole. */
export interface Label extends Phrase {
  /** The entry's place in the index. */
  position: number;
  text: string;
  /** A number that a site number covers but does not spell out. */
  implied: boolean;
}

/** Shorter queries start too many words of running text to be any use there. */
const PROSE_PREFIX_LENGTH = 3;

/** One listing, prepared for matching. */
export class Entry {
  readonly names: Label[] = [];
  readonly sites: Label[] = [];
  /**
   * Every word but "and", between spaces and field after field, so that a word
   * first occurs in the best field that has it.
   */
  readonly text: string;
  private readonly fieldEnds: number[] = [];

  constructor(
    readonly position: number,
    readonly listing: Listing,
    readonly fields: readonly Field[],
  ) {
    let text = '';
    fields.forEach((field) => {
      const words = this.read(field).filter((word) => word !== 'and');
      text += ` ${words.join(' ')}`;
      this.fieldEnds.push(text.length);
    });
    this.text = `${text} `;
  }

  private label(words: string[], text: string, implied = false): Label {
    const { letters, breaks } = phraseOf(words);
    return { letters, breaks, position: this.position, text, implied };
  }

  private read({ name, values }: Field): string[] {
    if (name === 'site') {
      return values.flatMap((value) => this.readSite(value));
    }
    const text = values.join(' ');
    if (name === 'keyword') {
      // The brand "Agri-Vac" is often typed "agrivac".
      const hyphenated = text.split(' ').filter((word) => word.includes('-'));
      return wordsOf(text).concat(hyphenated.map((it) => wordsOf(it).join('')));
    }
    return name === 'name' ? this.readName(text) : wordsOf(text);
  }

  private readName(name: string): string[] {
    const words = wordsOf(name);
    this.names.push(this.label(words, name));
    if (words.indexOf('and') > 0) {
      const withoutAnd = words.filter((word) => word !== 'and');
      this.names.push(this.label(withoutAnd, name));
    }
    return words;
  }

  private readSite(siteNumber: string): string[] {
    const words = wordsOf(siteNumber);
    const written = this.label(words, siteNumber);
    this.sites.push(written);
    sitesCoveredBy(siteNumber).forEach(([block, number]) => {
      words.push(block + number, number);
      if (block + number !== written.letters) {
        this.sites.push(this.label([block + number], siteNumber, true));
      }
    });
    return words;
  }

  private fieldWith(needle: string, from: number): number {
    const at = this.text.indexOf(needle, from);
    if (at < 0) {
      return Infinity;
    }
    let field = 0;
    while (at >= this.fieldEnds[field]) {
      field += 1;
    }
    return field;
  }

  /** The place of the best field that has the term; Infinity if none has. */
  bestFieldFor(
    { typed, isInitial, alternatives }: Term,
    firstField = 0,
  ): number {
    const from = firstField === 0 ? 0 : this.fieldEnds[firstField - 1];
    let best = this.fieldWith(isInitial ? ` ${typed} ` : ` ${typed}`, from);
    for (let at = 0; at < alternatives.length && best > 0; at += 1) {
      best = Math.min(best, this.fieldWith(` ${alternatives[at]} `, from));
    }
    return best;
  }

  /** Words in any order rank as the weakest field that they need. */
  rankTerms(terms: readonly Term[]): number {
    if (terms.length === 0) {
      return RANK.none;
    }
    let weakest = 0;
    let length = 0;
    for (let at = 0; at < terms.length; at += 1) {
      weakest = Math.max(weakest, this.bestFieldFor(terms[at]));
      if (weakest === Infinity) {
        return RANK.none;
      }
      length += terms[at].typed.length;
    }
    const { name } = this.fields[weakest];
    if (name === 'name' || name === 'site') {
      const { letters } = this.names[this.names.length - 1];
      return name === 'name' && length === letters.length
        ? RANK.wholeInAnotherOrder
        : RANK.wordStartsInAnyOrder;
    }
    return this.rankOtherField(weakest, terms);
  }

  private rankOtherField(place: number, terms: readonly Term[]): number {
    const { name } = this.fields[place];
    const { kind, record } = this.listing;
    const longest = terms[0].typed;
    const tooVague =
      (name === 'description' || name === 'everyday') &&
      longest.length < PROSE_PREFIX_LENGTH &&
      (terms.length > 1 || !this.text.includes(` ${longest} `));
    if (tooVague) {
      return RANK.none;
    }
    if (
      terms.length > 1 &&
      terms.some((term) => this.bestFieldFor(term, place) !== place)
    ) {
      return RANK.scattered + place;
    }
    // "loo" means the toilets more than a note that says "look for the flag".
    const inPassing =
      kind === 'facility' &&
      name === 'description' &&
      !meansType(terms, record.type);
    return RANK.otherField + (inPassing ? this.fields.length : place);
  }
}
