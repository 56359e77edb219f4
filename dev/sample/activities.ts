import type { Activity, Exhibitor } from '../../src/domain/bundle/schema';
import { slugOf } from './Copywriter';
import { VENUES } from './grid';
import type { Ground } from './Ground';
import { PROGRAM } from './words/program';
import { list } from './words/tables';

export const EVENT_DATES = ['2027-09-21', '2027-09-22', '2027-09-23'];

type When = Pick<Activity, 'day' | 'start' | 'end'>;
type Where = Pick<Activity, 'locationName' | 'lat' | 'lng' | 'hostExhibitorId'>;

/** "13 10:00-10:30" is the first and third days. */
function readTimes(text: string): When[] {
  return list(text).flatMap((time) => {
    const [days, start, end = start] = time.split(/[ -]/);
    return [...days].map((digit) => {
      return { day: EVENT_DATES[Number(digit) - 1], start, end };
    });
  });
}

function findPlace(place: string, ground: Ground, hosts: Exhibitor[]): Where {
  const locationName = ground.nameFor(place);
  const venue = VENUES.find(({ name }) => name === place);
  if (venue) {
    return { locationName, ...ground.locate(venue), hostExhibitorId: null };
  }
  const host = hosts.find(
    ({ name, keywords }) => name === locationName || keywords?.includes(place),
  );
  if (!host) {
    throw new Error(`No venue or exhibitor matches "${place}"`);
  }
  const { name, lat, lng, id } = host;
  return { locationName: name, lat, lng, hostExhibitorId: id };
}

export function makeActivities(ground: Ground, hosts: Exhibitor[]): Activity[] {
  return PROGRAM.flatMap(([name, place, times, description]) => {
    const title = ground.nameFor(name);
    const where = findPlace(place, ground, hosts);
    return readTimes(times).map((when, index) => ({
      id: `${slugOf(title)}-${'abcdef'[index]}`,
      title,
      description,
      ...when,
      ...where,
    }));
  });
}
