import { utcOffsetOn } from '../../src/domain/bundle/zoneOffset';
import { refuse } from '../userError';
import { nameKey } from './names';

const EVERYDAY_NAMES = {
  Sydney: 'nsw|newsouthwales|act|canberra|ae[sd]?t|eastern',
  Melbourne: 'vic|victoria',
  Brisbane: 'qld|queensland|aes?t|eastern',
  Adelaide: 'sa|southaustralia|ac[sd]t|central',
  Darwin: 'nt|northernterritory|acst|central',
  Perth: 'wa|westernaustralia|awst|western',
  Hobart: 'tas|tasmania',
};

function zonesCalled(value: string): string[] {
  const key = nameKey(value.replace(/(?<=.)\(.*/, '')).replace(
    /^australian?|(standard|daylight)?time$/g,
    '',
  );
  const everyday = Object.entries(EVERYDAY_NAMES)
    .filter(([, names]) => new RegExp(`^(${names})$`).test(key))
    .map(([city]) => `Australia/${city}`);
  const official = Intl.supportedValuesOf('timeZone').filter((zone) =>
    [zone, zone.replace(/.*\//, '')].map(nameKey).includes(key),
  );
  const known = [...everyday, ...official];
  return known.length === 0 && /^([a-z]+(\/[\w+-]+)+|UTC)$/i.test(value)
    ? [value]
    : known;
}

/**
 * The IANA name for a zone, a city, a state or "AEST". A name that several
 * states share is taken only if their clocks agree on every one of `days`.
 */
export function parseTimeZone(value: string, days: string[]): string {
  const zones = zonesCalled(value).filter((it) =>
    utcOffsetOn('2000-01-01', it),
  );
  if (zones.length === 0) {
    refuse(
      'is not a time zone. Write one such as Australia/Sydney, or your state.',
    );
  }
  const clocks = zones.map((zone) =>
    days.map((day) => utcOffsetOn(day, zone)).join(),
  );
  return new Set(clocks).size > 1
    ? refuse(
        `could be ${zones.join(' or ')}, whose clocks differ during the event. Write the one that you mean.`,
      )
    : zones[0];
}
