import { z } from 'zod';
import { FACILITY_TYPES } from '../facilityTypes';
import { sitePlanSchema } from './sitePlan';
import { versionSchema } from './version';

const id = z.string().min(1, 'must not be empty');
const title = z.string().trim().min(1, 'must not be empty');
const text = z.string().trim();
const date = z.iso.date('must be a date such as 2027-09-21');
const time = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a 24-hour time such as 09:30');
const instant = z.iso.datetime({
  offset: true,
  error: 'must be a date and time such as 2027-09-20T18:00:00+10:00',
});

// A record's position has no range here: a stray one is dropped, not fatal.
const position = { lat: z.number(), lng: z.number() };

function degreesWithin(limit: number): z.ZodNumber {
  const expected = `must be from -${limit} to ${limit}`;
  return z.number().min(-limit, expected).max(limit, expected);
}
const latitude = degreesWithin(90);
const longitude = degreesWithin(180);

const eventDaySchema = z.object({
  date,
  utcOffset: z
    .string()
    .regex(/^[+-](0\d|1[0-4]):[0-5]\d$/, 'must be an offset such as +10:00'),
});

const categorySchema = z.object({ id, name: title, sortOrder: z.int() });

const siteSchema = z.object({ siteNumber: text, ...position });

const exhibitorSchema = z.object({
  id,
  name: title,
  categoryIds: z.array(z.string()),
  description: text,
  ...siteSchema.shape,
  otherSites: z.array(siteSchema).nullish(),
  keywords: z.array(z.string()).nullish(),
  phone: text.nullish(),
  website: text.nullish(),
});

const facilitySchema = z.object({
  id,
  type: z.enum(FACILITY_TYPES),
  name: title,
  ...position,
  note: text.nullish(),
  accessible: z.boolean().nullish(),
});

const activitySchema = z.object({
  id,
  title,
  description: text,
  day: date,
  start: time,
  end: time,
  locationName: text,
  ...position,
  hostExhibitorId: z.string().nullish(),
  cancelled: z.boolean().nullish(),
});

const noticeSchema = z.object({
  id,
  title,
  body: text,
  publishedAt: instant,
  expiresAt: instant.nullish(),
});

/** The shape of a bundle. `validateBundle` adds the rules between records. */
export const bundleSchema = z.object({
  version: versionSchema,
  publishedAt: instant,
  event: z.object({ id, name: title, about: text.nullish() }).nullish(),
  timeZone: z
    .string()
    .regex(
      /^[A-Za-z][\w+-]*(\/[\w+-]+)*$/,
      'must be a zone such as Australia/Sydney',
    ),
  eventDays: z
    .array(
      z.union(
        [eventDaySchema, date],
        'must be a date, or an object with a date and a utcOffset',
      ),
    )
    .min(1, 'must list at least one day'),
  mapBounds: z
    .object({
      minLat: latitude,
      minLng: longitude,
      maxLat: latitude,
      maxLng: longitude,
    })
    .refine(
      (box) => box.minLat < box.maxLat && box.minLng < box.maxLng,
      'must have each minimum below its maximum',
    ),
  siteCentre: z.object({ lat: latitude, lng: longitude }),
  categories: z.array(categorySchema),
  exhibitors: z.array(exhibitorSchema),
  facilities: z.array(facilitySchema),
  activities: z.array(activitySchema),
  notices: z.array(noticeSchema).nullish(),
  sitePlan: sitePlanSchema.nullish(),
});

export type EventDay = z.output<typeof eventDaySchema>;
export type Category = z.output<typeof categorySchema>;
export type Site = z.output<typeof siteSchema>;
export type Exhibitor = z.output<typeof exhibitorSchema>;
export type Facility = z.output<typeof facilitySchema>;
export type Activity = z.output<typeof activitySchema>;
export type Notice = z.output<typeof noticeSchema>;

/** A bundle as an organiser publishes it. */
export type BundleFile = z.input<typeof bundleSchema>;
export type ParsedBundle = z.output<typeof bundleSchema>;

/**
 * What a phone keeps of a bundle, less the site plan. Every list is in display
 * order, and storage keeps that order, so a launch sorts nothing.
 */
export interface GuideContent extends Omit<
  ParsedBundle,
  'eventDays' | 'notices' | 'sitePlan'
> {
  eventDays: EventDay[];
  notices: Notice[];
}
