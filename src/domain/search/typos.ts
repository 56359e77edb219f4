/** From this many letters, a typo is forgiven in a word that is half typed. */
export const UNFINISHED_TYPO_LENGTH = 5;

/** The shortest word, or whole name, in which a typo is forgiven. */
export const SHORTEST_TYPO_LENGTH = 3;

/**
 * Reads `typed` against `text` from `start`, allowing one letter that is wrong,
 * extra, missing or swapped with the next. Gives the furthest point in `text`
 * where that can end, or -1.
 */
export function endWithTypo(typed: string, text: string, start = 0): number {
  let same = 0;
  while (same < typed.length && typed[same] === text[start + same]) {
    same += 1;
  }
  const at = start + same;
  const end = start + typed.length;
  if (end < text.length && text.startsWith(typed.slice(same), at + 1)) {
    return end + 1;
  }
  const rest = typed.slice(same + 1);
  const swapped =
    typed[same] === text[at + 1] &&
    rest[0] === text[at] &&
    text.startsWith(rest.slice(1), at + 2);
  if (end <= text.length && (swapped || text.startsWith(rest, at + 1))) {
    return end;
  }
  return text.startsWith(rest, at) ? end - 1 : -1;
}
