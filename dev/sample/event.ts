import type { ParsedBundle } from '../../src/domain/bundle/schema';
import type { SitePlan } from '../../src/domain/bundle/sitePlan';
import { boundsAround } from '../../src/domain/geo';
import { EVENT_DATES, makeActivities } from './activities';
import { Copywriter, slugOf } from './Copywriter';
import { Dice } from './Dice';
import { makeExhibitors } from './exhibitors';
import { makeFacilities } from './facilities';
import { upTo } from './grid';
import { Ground, SITE_CENTRE } from './Ground';
import { BOUNDARY, drawPlan } from './plan';
import { CATEGORY_NAMES } from './words/names';

export interface SampleEvent extends ParsedBundle {
  sitePlan: SitePlan;
}

interface EventOptions {
  /** 1 is a real event's size, 10 is ten times that, 0.009 is ten records. */
  scale?: number;
  seed?: number;
}

const EVENT = {
  id: '2027',
  name: 'Kurrajong Plains Field Days',
  about:
    'Three days of machinery, livestock and country living, run by the district’s volunteers since 1964. Gates are open from 8 am to 5 pm, and parking is free. Wear a hat and closed shoes, and leave pets at home unless they are competing. In an emergency, call 000 and give the nearest site number.',
};

/** Version 3 of the invented event. With no options, it is the fixed sample. */
export function makeEvent({
  scale = 1,
  seed = 2027,
}: EventOptions = {}): SampleEvent {
  const dice = new Dice(seed);
  const writer = new Copywriter(dice);
  const grounds = upTo(Math.ceil(scale)).map((index) => new Ground(index));

  function scaled<T>(records: T[]): T[] {
    const count = Math.round((records.length * scale) / grounds.length);
    return records.slice(0, Math.max(1, count));
  }

  const facilities = grounds.flatMap(makeFacilities);
  const hosts = grounds.map((ground) => makeExhibitors(ground, writer, dice));
  const exhibitors = scaled(hosts.flat());
  const ids = new Set(exhibitors.map(({ id }) => id));
  const activities = scaled(
    grounds.flatMap((ground, index) => makeActivities(ground, hosts[index])),
  ).filter(({ hostExhibitorId: host }) => !host || ids.has(host));
  return {
    version: '3.0.0',
    publishedAt: '2027-09-17T16:30:00+10:00',
    event: EVENT,
    timeZone: 'Australia/Sydney',
    eventDays: EVENT_DATES.map((date) => ({ date, utcOffset: '+10:00' })),
    mapBounds: boundsAround(
      grounds.flatMap((ground) =>
        BOUNDARY.map((corner) => ground.locate(corner)),
      ),
    ),
    siteCentre: SITE_CENTRE,
    categories: CATEGORY_NAMES.map((name, index) => {
      return { id: slugOf(name), name, sortOrder: index + 1 };
    }),
    exhibitors,
    facilities: scaled(facilities),
    activities,
    sitePlan: {
      type: 'FeatureCollection',
      features: scaled(grounds.flatMap(drawPlan)),
    },
  };
}
