import { isInside, padBounds } from '../geo';
import { compareActivities } from '../schedule/timing';
import { compareText, sortByName } from '../text';
import {
  placeIn,
  rejection,
  shapeErrorWords,
  type BundleProblem,
} from './problems';
import { SITE_MARGIN_METRES, pruneRecords, type PrunedRecords } from './prune';
import {
  bundleSchema,
  type EventDay,
  type GuideContent,
  type ParsedBundle,
} from './schema';
import type { SitePlan } from './sitePlan';
import { utcOffsetOn } from './zoneOffset';

export const MAX_BUNDLE_BYTES = 25_000_000;
export const MAX_BUNDLE_RECORDS = 50_000;

export interface AcceptedBundle {
  accepted: true;
  content: GuideContent;
  sitePlan: SitePlan | null;
  problems: BundleProblem[];
}

export interface RejectedBundle {
  accepted: false;
  problems: BundleProblem[];
}

export type BundleVerdict = AcceptedBundle | RejectedBundle;

const LISTS = [
  'categories',
  'exhibitors',
  'facilities',
  'activities',
  'notices',
] as const;

function refuse(message: string): RejectedBundle {
  return { accepted: false, problems: [rejection('bundle', message)] };
}

/** The verdict on a file that is too large to read. */
export const OVERSIZED_BUNDLE = refuse('is larger than the limit of 25 MB');

function countRecords(json: unknown): number {
  return LISTS.reduce((sum, name) => {
    const list = (json as Record<string, unknown> | null)?.[name];
    return sum + (Array.isArray(list) ? list.length : 0);
  }, 0);
}

function repeatedIds(bundle: ParsedBundle): BundleProblem[] {
  const problems: BundleProblem[] = [];
  LISTS.forEach((list) => {
    const firstAt = new Map<string, number>();
    bundle[list]?.forEach(({ id }, index) => {
      const first = firstAt.get(id);
      if (first === undefined) {
        firstAt.set(id, index);
      } else {
        problems.push(
          rejection(
            placeIn(bundle, [list, index, 'id']),
            `repeats the id "${id}" of ${placeIn(bundle, [list, first])}`,
          ),
        );
      }
    });
  });
  return problems;
}

/** Gives each day its offset, and checks that activities fall on those days. */
function resolveDays(bundle: ParsedBundle): {
  eventDays: EventDay[];
  problems: BundleProblem[];
} {
  const days = new Map<string, EventDay>();
  const problems: BundleProblem[] = [];
  for (const day of bundle.eventDays) {
    const { date, utcOffset } =
      typeof day === 'string'
        ? { date: day, utcOffset: utcOffsetOn(day, bundle.timeZone) }
        : day;
    if (utcOffset === null) {
      const message = `is not a known time zone: "${bundle.timeZone}"`;
      return { eventDays: [], problems: [rejection('timeZone', message)] };
    }
    if (days.has(date)) {
      problems.push(rejection('eventDays', `lists ${date} twice`));
    }
    days.set(date, { date, utcOffset });
  }
  bundle.activities.forEach(({ day }, index) => {
    if (!days.has(day)) {
      problems.push(
        rejection(
          placeIn(bundle, ['activities', index, 'day']),
          `is ${day}, which is not in eventDays`,
        ),
      );
    }
  });
  const eventDays = [...days.values()];
  eventDays.sort((a, b) => compareText(a.date, b.date));
  return { eventDays, problems };
}

/** A missing minus sign must not replace a good guide with an empty one. */
function tooLittleLeft(
  bundle: ParsedBundle,
  kept: PrunedRecords,
): BundleProblem | null {
  const [before, after] = [bundle, kept].map(
    ({ exhibitors, facilities, activities }) =>
      exhibitors.length + facilities.length + activities.length,
  );
  if (after * 2 < before) {
    return rejection(
      'bundle',
      `has ${before - after} of its ${before} located records, over half, outside mapBounds: check for a missing minus sign or swapped coordinates`,
    );
  }
  return kept.exhibitors.length === 0
    ? rejection('exhibitors', 'has no exhibitor inside mapBounds')
    : null;
}

/** Decides what a phone keeps of a parsed bundle. Never throws. */
export function validateBundle(json: unknown): BundleVerdict {
  if (countRecords(json) > MAX_BUNDLE_RECORDS) {
    return refuse('has more than the limit of 50,000 records');
  }
  const parsed = bundleSchema.safeParse(json, { error: shapeErrorWords });
  if (!parsed.success) {
    const problems = parsed.error.issues.map(({ path, message }) =>
      rejection(placeIn(json, path), message),
    );
    return { accepted: false, problems };
  }
  const { sitePlan, ...bundle } = parsed.data;
  const days = resolveDays(bundle);
  const faults = [...repeatedIds(bundle), ...days.problems];
  if (
    !isInside(
      bundle.siteCentre,
      padBounds(bundle.mapBounds, SITE_MARGIN_METRES),
    )
  ) {
    faults.push(
      rejection(
        'siteCentre',
        'is outside mapBounds: check both for a missing minus sign',
      ),
    );
  }
  if (faults.length > 0) {
    return { accepted: false, problems: faults };
  }
  const kept = pruneRecords(bundle);
  const shortfall = tooLittleLeft(bundle, kept);
  if (shortfall) {
    return { accepted: false, problems: [shortfall, ...kept.problems] };
  }
  return {
    accepted: true,
    problems: kept.problems,
    sitePlan: sitePlan ?? null,
    content: {
      ...bundle,
      eventDays: days.eventDays,
      categories: sortByName(bundle.categories).sort(
        (a, b) => a.sortOrder - b.sortOrder,
      ),
      exhibitors: sortByName(kept.exhibitors),
      facilities: sortByName(kept.facilities),
      activities: kept.activities.sort(compareActivities),
      notices: (bundle.notices ?? []).sort(
        (a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt),
      ),
    },
  };
}

/** `validateBundle` for the text of a file. */
export function readBundle(text: string): BundleVerdict {
  if (text.length > MAX_BUNDLE_BYTES) {
    return OVERSIZED_BUNDLE;
  }
  let json: unknown;
  try {
    json = JSON.parse(text.trim());
  } catch (error) {
    return refuse(`is not complete JSON: ${(error as Error).message}`);
  }
  return validateBundle(json);
}
