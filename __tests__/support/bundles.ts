import type {
  Activity,
  BundleFile,
  Exhibitor,
  Facility,
} from '../../src/domain/bundle/schema';
import { offsetBy } from '../../src/domain/geo';

export const CENTRE = { lat: -35.1, lng: 147 };
export const DAYS = ['2027-09-21', '2027-09-22', '2027-09-23'];

/** A point some metres from the site's centre. */
export const at = (east: number, north: number) =>
  offsetBy(CENTRE, east, north);

/** The instant at which the event's clocks show `time`. */
export const eventTime = (time: string, day = DAYS[0]) =>
  Date.parse(`${day}T${time}+10:00`);

/** "Mulga Ag" has the id `mulga-ag`, unless it is given another. */
const idOf = (name: string) => name.toLowerCase().replace(/[^a-z0-9]+/g, '-');

export function anExhibitor(
  name: string,
  more?: Partial<Exhibitor>,
): Exhibitor {
  return {
    id: idOf(name),
    name,
    categoryIds: [],
    siteNumber: 'A 1',
    description: '',
    ...CENTRE,
    ...more,
  };
}

export function aFacility(
  name: string,
  type: Facility['type'],
  more?: Partial<Facility>,
): Facility {
  return { id: idOf(name), name, type, note: null, ...CENTRE, ...more };
}

export function anActivity(title: string, more?: Partial<Activity>): Activity {
  return {
    id: idOf(title),
    title,
    description: '',
    day: DAYS[0],
    start: '11:00',
    end: '11:30',
    locationName: 'Main Arena',
    hostExhibitorId: null,
    ...CENTRE,
    ...more,
  };
}

/** 143.67 m from the centre, at 39.29°. */
export const BOREE_CREEK = { lat: -35.099, lng: 147.001 };

const exhibitors = [
  anExhibitor('Acacia Fencing', {
    categoryIds: ['fencing'],
    siteNumber: 'F 508',
    ...at(-200, 150),
  }),
  anExhibitor('Boree Creek Tractors', {
    categoryIds: ['tractors'],
    siteNumber: 'C 212',
    description: 'New and used tractors from 25 to 400 hp.',
    ...BOREE_CREEK,
  }),
  anExhibitor('Coolabah Stockyards', {
    categoryIds: ['livestock', 'fencing'],
    siteNumber: 'H 622',
    ...at(250, -100),
  }),
  anExhibitor('Mulga Ag', {
    categoryIds: ['livestock', 'tractors'],
    siteNumber: 'M 12',
    description: 'Balers, feeders and compact tractors.',
    ...at(-150, -220),
  }),
];

const facilities = [
  aFacility('Arena toilets', 'toilet', at(0, 50)),
  aFacility('Gate toilets', 'toilet', at(300, 0)),
  aFacility('Pavilion toilets', 'toilet', at(0, -120)),
  aFacility('Refill station', 'water', at(-80, 0)),
  aFacility('Steak sandwiches', 'food', at(60, -60)),
];

const activities = [
  anActivity('Official opening', { start: '09:00', end: '09:45' }),
  anActivity('Dog trials', {
    start: '10:00',
    end: '11:30',
    locationName: 'Dog Trial Ground',
    ...at(200, 200),
  }),
  anActivity('Baler demo', {
    start: '12:00',
    end: '12:30',
    locationName: 'Site M 12',
    hostExhibitorId: 'mulga-ag',
    ...at(-150, -220),
  }),
  anActivity('Wool parade', { start: '14:15', end: '15:00' }),
  anActivity('Ute muster', { day: DAYS[1] }),
];

/** A small event at version 3. Its third day, and Irrigation, are empty. */
export function aBundle(changes?: Partial<BundleFile>): BundleFile {
  return {
    version: '3',
    publishedAt: '2027-09-20T18:00:00+10:00',
    event: { id: '2027', name: 'Test Field Days' },
    timeZone: 'Australia/Sydney',
    eventDays: DAYS.map((date) => ({ date, utcOffset: '+10:00' })),
    mapBounds: {
      minLat: -35.105,
      minLng: 146.994,
      maxLat: -35.095,
      maxLng: 147.006,
    },
    siteCentre: CENTRE,
    categories: ['Tractors', 'Livestock', 'Fencing', 'Irrigation'].map(
      (name, sortOrder) => ({ id: idOf(name), name, sortOrder }),
    ),
    exhibitors,
    facilities,
    activities,
    ...changes,
  };
}
