import { sitesCoveredBy } from '../../src/domain/search/siteNumbers';
import { sortByName } from '../../src/domain/text';
import { placeKey } from '../values/names';

/** The key of each site in "M13" or "M12-14"; none for any other text. */
export function keysCoveredBy(text: string): string[] {
  const sites = /^[^\d,(]*\d+( ?([-–]|to)\D*\d+)?$/.test(text)
    ? sitesCoveredBy(text.replace(/^(site|stand|booth)s? /i, ''))
    : [];
  return [...new Set(sites.map((site) => placeKey(site.join(' '))))];
}

/** "A1, B7 & 8" is A1, B7 and B8. */
export function splitSites(text: string): string[] {
  let block = '';
  return text.split(/ ?[,;&+/] ?| and /).map((part) => {
    const site = /^\d/.test(part) ? block + part : part;
    block = site.replace(/\d.*/, '');
    return site;
  });
}

/** An exhibitor's main site is its lowest, so that sorting rows changes nothing. */
export function bySiteNumber<T>(items: T[], siteOf: (item: T) => string): T[] {
  return items.length < 2
    ? items
    : sortByName(items.map((item) => ({ item, name: siteOf(item) }))).map(
        ({ item }) => item,
      );
}
