import SearchableMap from 'minisearch/SearchableMap';
import type { Entry } from './Entry';
import type { Term } from './query';
import {
  SHORTEST_TYPO_LENGTH,
  UNFINISHED_TYPO_LENGTH,
  endWithTypo,
} from './typos';

/**
 * The entries that have each word, in MiniSearch's radix tree. Its relevance
 * scoring is left out: results are ranked by where they match, not how often.
 */
export class WordIndex {
  private readonly tree = new SearchableMap<Entry[]>();
  /** The same lists. Most words recur, and a hash finds them much sooner. */
  private readonly byWord = new Map<string, Entry[]>();

  add(entry: Entry): void {
    entry.text.split(' ').forEach((word) => {
      const entries = this.byWord.get(word);
      if (entries) {
        if (entries[entries.length - 1] !== entry) {
          entries.push(entry);
        }
      } else if (word !== '') {
        const first = [entry];
        this.byWord.set(word, first);
        this.tree.set(word, first);
      }
    });
  }

  /** One list for each word that the term matches. */
  entriesWith({ typed, alternatives }: Term): Entry[][] {
    return Array.from(this.tree.atPrefix(typed).values()).concat(
      alternatives.map((word) => this.byWord.get(word) ?? []),
    );
  }

  knows({ typed, alternatives }: Term): boolean {
    return (
      this.byWord.has(typed) ||
      alternatives.some((word) => this.byWord.has(word)) ||
      !this.tree.atPrefix(typed).values().next().done
    );
  }

  /** The term, also matching the guide's words that are one typo from it. */
  respell(term: Term): Term {
    const { typed } = term;
    // A wrong digit is another site or model, not a near miss.
    if (typed.length < SHORTEST_TYPO_LENGTH || /\d/.test(typed)) {
      return term;
    }
    const words = new Set(this.tree.fuzzyGet(typed, 1).keys());
    // That counts a swap as two edits, and compares only whole words.
    const [first, second, third] = typed;
    [first + second, second + first + third, first + third + second]
      .flatMap((start) => Array.from(this.tree.atPrefix(start).keys()))
      .forEach((word) => {
        const needed = typed.length < UNFINISHED_TYPO_LENGTH ? word.length : 0;
        if (endWithTypo(typed, word) >= needed) {
          words.add(word);
        }
      });
    return { ...term, alternatives: Array.from(words) };
  }
}
