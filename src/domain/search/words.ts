import { foldText } from '../text';

/** Apostrophes vanish, and letters that have no accent to strip are respelt. */
const RESPELT: Record<string, string | undefined> = {
  "'": '',
  '’': '',
  '‘': '',
  '`': '',
  '´': '',
  ʼ: '',
  '&': ' and ',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Those, and punctuation. Other scripts and emoji count as letters. */
const SPECIAL =
  // eslint-disable-next-line no-control-regex
  /[\0-\x1f!-/:-`{-\xbf×\u2000-\u206f™−\u3000-\u3003\ufe0f\ufeffʼæœßøđłıς]/g;

/** Folded text in which a space stands for all punctuation. */
export function plainText(text: string): string {
  return foldText(text).replace(SPECIAL, (char) => RESPELT[char] ?? ' ');
}

/** "Drover’s Tine & Disc" gives drovers, tine, and, disc. */
export function wordsOf(text: string): string[] {
  return plainText(text).split(' ').filter(Boolean);
}

/** Words run together, so that it does not matter how they were separated. */
export interface Phrase {
  letters: string;
  /** Where each word starts, and then where the last one ends. */
  breaks: number[];
}

export function phraseOf(words: readonly string[]): Phrase {
  const breaks = [0];
  words.forEach((word, index) => breaks.push(breaks[index] + word.length));
  return { letters: words.join(''), breaks };
}
