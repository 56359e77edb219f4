import {
  DEFAULT_MAP_PACK_FILE,
  mapPackFileSchema,
  type MapPackFile,
} from '../../src/domain/bundle/hostFiles';
import type { EventDay } from '../../src/domain/bundle/schema';
import { utcOffsetOn } from '../../src/domain/bundle/zoneOffset';
import { EventCalendar } from '../../src/domain/EventCalendar';
import { DAY, addDays } from '../../src/domain/time';
import type { HeadingOf } from '../sheets/layout';
import type { Row } from '../sheets/Row';
import { refuse } from '../userError';
import { parseDate } from '../values/dates';
import { parseTimeZone } from '../values/zone';

type Settings = Row<HeadingOf<'Event'>>;

/** Long enough for any show, and short of a day and month mistaken for each other. */
const MAX_EVENT_DAYS = 28;

/** While the sheet has a problem, whatever depends on it is empty. */
export interface EventFacts {
  id: string;
  name: string;
  about?: string;
  timeZone: string;
  inAustralia: boolean;
  dates: string[];
  eventDays: EventDay[];
  calendar: EventCalendar;
  mapPack: MapPackFile;
}

function readDates(settings: Settings): string[] {
  const [first, last] = (['First day', 'Last day'] as const).map((heading) =>
    settings
      .need(heading, 'a date such as 21/9/2027')
      .read(heading, (it) => parseDate(it)),
  );
  if (!first || !last) {
    return [];
  }
  const length = (Date.parse(last) - Date.parse(first)) / DAY + 1;
  if (length < 1 || length > MAX_EVENT_DAYS) {
    const fault =
      length < 1
        ? 'ends before it starts'
        : `is over the limit of ${MAX_EVENT_DAYS} days`;
    settings.stop(
      'Last day',
      `${first} to ${last} ${fault}. Check both dates: the day comes before the month.`,
    );
    return [];
  }
  return Array.from({ length }, (_, day) => addDays(first, day));
}

function readMapPack(settings: Settings): MapPackFile {
  const { shape } = mapPackFileSchema;
  const zoom = (value: string): number =>
    shape.minZoom.safeParse(Number(value)).data ??
    refuse('is not a zoom level. Write a whole number from 0 to 22.');
  const style = (value: string): string =>
    shape.styleUrl.safeParse(value).data ??
    refuse(
      `is not a style’s address, such as ${DEFAULT_MAP_PACK_FILE.styleUrl}.`,
    );
  const { styleUrl, minZoom, maxZoom, labelFont } = DEFAULT_MAP_PACK_FILE;
  const mapPack = {
    styleUrl: settings.read('Map style', style) ?? styleUrl,
    minZoom: settings.read('Min zoom', zoom) ?? minZoom,
    maxZoom: settings.read('Max zoom', zoom) ?? maxZoom,
    labelFont:
      settings.read('Label font', (it) => shape.labelFont.parse(it)) ??
      labelFont,
  };
  if (!mapPackFileSchema.safeParse(mapPack).success) {
    settings.stop(
      settings.has('Min zoom') ? 'Min zoom' : 'Max zoom',
      `Min zoom (${mapPack.minZoom}) is above Max zoom (${mapPack.maxZoom}). Lower the one or raise the other.`,
    );
  }
  return mapPack;
}

export function readEvent(settings: Settings | undefined): EventFacts {
  const dates = settings ? readDates(settings) : [];
  const timeZone =
    settings
      ?.need('Time zone', 'a zone such as Australia/Sydney')
      .read('Time zone', (value) => parseTimeZone(value, dates)) ?? 'UTC';
  const eventDays = dates.map((date) => ({
    date,
    utcOffset: utcOffsetOn(date, timeZone) ?? '+00:00',
  }));
  return {
    id: dates[0]?.slice(0, 4) ?? '',
    name: settings?.need('Name', 'the event’s name').text('Name') ?? '',
    about: settings?.paragraphs('About') || undefined,
    timeZone,
    inAustralia: timeZone.startsWith('Australia/'),
    dates,
    eventDays,
    calendar: new EventCalendar(eventDays),
    mapPack: settings ? readMapPack(settings) : DEFAULT_MAP_PACK_FILE,
  };
}
