import { foldText } from '../text';
import { wordsOf } from './words';

/** A wider span is a code of some other kind, such as hall 1, stand 340. */
const LONGEST_RANGE = 100;

const RANGE_MARK = /^\s*(?:[-\u2010-\u2015−]|to)/;

/** The numbers after `first`, up to `last`. "212" to "14" ends at 214. */
function restOfRange(first: string, last: string): string[] {
  const span = Number(first.slice(0, -last.length) + last) - Number(first);
  if (!(span > 0 && span <= LONGEST_RANGE)) {
    return [last];
  }
  return Array.from({ length: span }, (_, step) =>
    String(Number(first) + step + 1).padStart(first.length, '0'),
  );
}

/**
 * The block and number of each site that a site number covers: "M12-14" has m
 * 12, m 13 and m 14. A number with leading zeros is given without them too.
 */
export function sitesCoveredBy(siteNumber: string): [string, string][] {
  const parts = foldText(siteNumber).split(/(\d+)/);
  const sites: [string, string][] = [];
  let block = '';
  for (let at = 1; at < parts.length; at += 2) {
    const before = parts[at - 1];
    const marked = at > 1 && RANGE_MARK.test(before);
    const named = wordsOf(marked ? before.replace(RANGE_MARK, '') : before);
    const ownBlock = named.filter((word) => word !== 'and').join('') || block;
    const numbers =
      marked && ownBlock === block
        ? restOfRange(parts[at - 2], parts[at])
        : [parts[at]];
    numbers.forEach((number) => {
      sites.push([ownBlock, number]);
      if (number[0] === '0') {
        sites.push([ownBlock, String(Number(number))]);
      }
    });
    block = ownBlock;
  }
  return sites;
}
