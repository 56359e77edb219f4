import { dialString, webAddress } from '../../src/domain/contact';
import type { Cell } from '../files/grid';

/** The numbers that can be dialled in "Ph 02 5550 1234 or 491570156". */
export function phonesIn(text: string, inAustralia: boolean): string[] {
  if (/\dE\+/.test(text)) {
    return [];
  }
  return (
    text.replace(/\(0\) ?/, '').match(/[+(]?\d[\d ().\u2010-\u2015-]*\d/g) ?? []
  )
    .map((found) => {
      const phone = found.replace(/\./g, ' ');
      const digits = dialString(phone) ?? '';
      // Excel drops the 0 or + from what it takes for a number.
      if (inAustralia && /^[23478]\d{8}$/.test(digits)) {
        return phone.replace(/\d/, '0$&');
      }
      return /^61\d{9}$/.test(digits) ? `+${phone}` : phone;
    })
    .filter((phone) => /^\+?\d{6,15}$/.test(dialString(phone) ?? ''));
}

/** The address in a cell, or the one behind its link. */
export function websiteIn({ text, link = '' }: Cell): string | null {
  return webAddress(text) ?? (/^https?:/i.test(link) ? webAddress(link) : null);
}
