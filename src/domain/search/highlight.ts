import type { Query, Term } from './query';
import { plainText } from './words';

/** Text cut at each edge of a match: the pieces at odd places are the matches. */
export type Highlighted = string[];

/** From one place in a text's letters up to another. */
export type Stretch = [start: number, end: number];

/** A text's letters as search sees them, and where each one came from. */
export class TracedText {
  letters = '';
  private readonly wordStarts: number[] = [];
  private readonly origins: number[] = [];

  constructor(private readonly text: string) {
    let inWord = false;
    for (let origin = 0; origin < text.length; origin += 1) {
      const char = text[origin];
      const isPlain = char === ' ' || (char >= 'a' && char <= 'z');
      const plain = isPlain ? char : plainText(char);
      for (let at = 0; at < plain.length; at += 1) {
        if (plain[at] !== ' ') {
          if (!inWord) {
            this.wordStarts.push(this.origins.length);
          }
          this.letters += plain[at];
          this.origins.push(origin);
        }
        inWord = plain[at] !== ' ';
      }
    }
  }

  /** The letters may run on over a hyphen, but not over a space. */
  private wordStarting(letters: string, whole: boolean): Stretch[] {
    const { text, origins, wordStarts } = this;
    const start = wordStarts.find((at) => {
      const end = at + letters.length;
      return (
        this.letters.startsWith(letters, at) &&
        !text.slice(origins[at], origins[end - 1]).includes(' ') &&
        (!whole || end === origins.length || wordStarts.includes(end))
      );
    });
    return start === undefined ? [] : [[start, start + letters.length]];
  }

  /** The first word that the term matches, if any does. */
  findTerm({ typed, isInitial, alternatives }: Term): Stretch[] {
    return this.wordStarting(typed, isInitial)
      .concat(alternatives.flatMap((word) => this.wordStarting(word, true)))
      .slice(0, 1);
  }

  /** The query's letters in one run, at the start of a word if possible. */
  findPhrase({ letters }: Query): Stretch[] {
    const start =
      this.wordStarts.find((at) => this.letters.startsWith(letters, at)) ??
      this.letters.indexOf(letters);
    return start < 0 || letters === '' ? [] : [[start, start + letters.length]];
  }

  highlight(stretches: readonly Stretch[]): Highlighted {
    const { text, origins } = this;
    const cuts: number[] = [];
    [...stretches]
      .sort((a, b) => a[0] - b[0])
      .forEach(([start, end]) => {
        const from = edgeOf(text, origins[start], -1);
        const to = edgeOf(text, origins[end - 1] + 1, 1);
        const last = cuts.length - 1;
        if (from <= cuts[last] + 1) {
          cuts[last] = Math.max(cuts[last], to);
        } else {
          cuts.push(from, to);
        }
      });
    return [0, ...cuts].map((from, index) => text.slice(from, cuts[index]));
  }
}

/** Moves a cut so that it parts no letter from its accent, and splits no emoji. */
function edgeOf(text: string, cut: number, step: 1 | -1): number {
  let at = cut;
  while (at > 0 && /[\u0300-\u036f\udc00-\udfff]/.test(text.charAt(at))) {
    at += step;
  }
  return at;
}
