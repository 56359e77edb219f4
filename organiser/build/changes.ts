import type { AcceptedBundle } from '../../src/domain/bundle/validate';
import { indexById } from '../../src/domain/collections';
import {
  ACTIVITY_IDS,
  EXHIBITOR_IDS,
  FACILITY_IDS,
  NOTICE_IDS,
  type IdRules,
  type Identified,
} from '../ids/rules';

export interface Changes {
  added: string[];
  changed: string[];
  removed: string[];
}

/** The office's words for the fields whose own names are not. */
const FIELD_WORDS: Record<string, string> = {
  categoryIds: 'categories',
  siteNumber: 'site',
  otherSites: 'other sites',
  lat: 'position',
  lng: 'position',
  locationName: 'location',
  hostExhibitorId: 'host',
  publishedAt: 'date',
  expiresAt: 'expiry',
  timeZone: 'time zone',
  eventDays: 'days',
  mapBounds: 'map area',
  siteCentre: 'map area',
  sitePlan: 'site plan',
};

function changedFields(before: object, now: object): string {
  const [was, is] = [before, now] as Record<string, unknown>[];
  const fields = Object.keys({ ...was, ...is })
    .filter(
      (key) =>
        JSON.stringify(was[key] ?? null) !== JSON.stringify(is[key] ?? null),
    )
    .map((key) => FIELD_WORDS[key] ?? key);
  return [...new Set(fields)].join(', ');
}

function eventFields({ content, sitePlan }: AcceptedBundle): object {
  const { event, timeZone, eventDays, mapBounds, siteCentre, categories } =
    content;
  return {
    ...event,
    timeZone,
    eventDays,
    mapBounds,
    siteCentre,
    categories,
    sitePlan,
  };
}

/** A line for each difference between two builds, their versions aside. */
export function changesBetween(
  before: AcceptedBundle,
  now: AcceptedBundle,
): Changes {
  const event = changedFields(eventFields(before), eventFields(now));
  const changes: Changes = {
    added: [],
    changed: event ? [`Event: ${event}`] : [],
    removed: [],
  };

  function compare<T extends Identified>(
    noun: string,
    was: T[],
    is: T[],
    { label }: IdRules<T>,
  ): void {
    const left = indexById(was);
    is.forEach((record) => {
      const earlier = left.get(record.id);
      const fields = earlier && changedFields(earlier, record);
      left.delete(record.id);
      if (!earlier) {
        changes.added.push(`${noun} ${label(record)}`);
      } else if (fields) {
        const formerly =
          label(earlier) === label(record) ? '' : `; was ${label(earlier)}`;
        changes.changed.push(`${noun} ${label(record)}: ${fields}${formerly}`);
      }
    });
    left.forEach((record) => changes.removed.push(`${noun} ${label(record)}`));
  }

  const [was, is] = [before.content, now.content];
  compare('Exhibitor', was.exhibitors, is.exhibitors, EXHIBITOR_IDS);
  compare('Facility', was.facilities, is.facilities, FACILITY_IDS);
  compare('Activity', was.activities, is.activities, ACTIVITY_IDS);
  compare('Notice', was.notices, is.notices, NOTICE_IDS);
  return changes;
}
