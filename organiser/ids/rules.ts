import type {
  Activity,
  Exhibitor,
  Facility,
  Notice,
} from '../../src/domain/bundle/schema';
import { sitesOf } from '../../src/domain/places';
import { whenLabel } from '../../src/domain/schedule/timing';
import { HOUR, sinceMidnight } from '../../src/domain/time';
import { quote } from '../report';
import type { Row } from '../sheets/Row';
import { fingerprint, nameKey, placeKey } from '../values/names';

export interface Identified {
  id: string;
}

/** A record whose `id` is the one typed in its row, or else empty. */
export interface Draft<T> {
  row: Row<'Id'>;
  record: T;
}

/** What can show that a record is an earlier one under a new name. */
interface Traits {
  spots: string[];
  details: (string | null | undefined)[];
}

export interface IdRules<T> {
  nameOf: (record: T) => string;
  label: (record: T) => string;
  /** What tells records of one name apart, the steadiest first. */
  marks: (record: T) => string[];
  /** Signs that one of several of a name has moved, the surest first. */
  moves: ((now: T, before: T) => boolean)[];
  /** Given for what visitors can star, where a doubt stops the build. */
  traits?: (record: T) => Traits;
}

/** Records of one Id, or else of one name, such as a daily demonstration. */
export function familyOf<T extends Identified>(
  record: T,
  rules: IdRules<T>,
): string {
  return record.id ? familyWithId(record.id) : nameKey(rules.nameOf(record));
}

export function familyWithId(id: string): string {
  return `id ${id}`;
}

/** The last sign: only one of the name is left on each side. */
const always = (): boolean => true;

export const EXHIBITOR_IDS: IdRules<Exhibitor> = {
  nameOf: ({ name }) => name,
  label: ({ name, siteNumber }) =>
    quote(name) + (siteNumber && ` (${siteNumber})`),
  marks: () => [],
  moves: [always],
  traits: (exhibitor) => ({
    spots: sitesOf(exhibitor).map(
      ({ siteNumber, lat, lng }) => placeKey(siteNumber) || `${lat} ${lng}`,
    ),
    details: [exhibitor.description, exhibitor.phone, exhibitor.website],
  }),
};

export const ACTIVITY_IDS: IdRules<Activity> = {
  nameOf: ({ title }) => title,
  label: (activity) => `${quote(activity.title)} (${whenLabel(activity)})`,
  marks: ({ day, start, locationName, hostExhibitorId }) => [
    day.slice(5).replace('-', ''),
    start.replace(':', ''),
    fingerprint([placeKey(locationName), hostExhibitorId]),
  ],
  moves: [
    (a, b) => a.day === b.day && a.start === b.start && hostsAgree(a, b),
    (a, b) =>
      a.day === b.day &&
      hostsAgree(a, b) &&
      Math.abs(sinceMidnight(a.start) - sinceMidnight(b.start)) <= HOUR,
    (a, b) => a.day === b.day && a.locationName === b.locationName,
    (a, b) => a.day === b.day && hostsAgree(a, b),
    (a, b) => a.start === b.start && hostsAgree(a, b),
    hostsAgree,
    (a, b) => a.day === b.day && a.start === b.start,
  ],
  traits: ({ day, start, locationName, description }) => ({
    spots: [`${day} ${start} ${placeKey(locationName)}`],
    details: [description],
  }),
};

/** Two firms can each hold a "Baler demo". */
function hostsAgree(a: Activity, b: Activity): boolean {
  const [one, other] = [a.hostExhibitorId, b.hostExhibitorId];
  return !one || !other || one === other;
}

export const FACILITY_IDS: IdRules<Facility> = {
  nameOf: ({ name }) => name,
  label: ({ name }) => quote(name),
  marks: ({ type, lat, lng, note, accessible }) => [
    fingerprint([type, lat, lng]),
    fingerprint([note, accessible]),
  ],
  moves: [
    (a, b) => a.type === b.type && a.lat === b.lat && a.lng === b.lng,
    always,
  ],
};

export const NOTICE_IDS: IdRules<Notice> = {
  nameOf: ({ title }) => title,
  label: ({ title }) => quote(title),
  marks: ({ body }) => [fingerprint(body)],
  moves: [always],
};
