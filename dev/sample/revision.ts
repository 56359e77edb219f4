import type {
  Activity,
  Exhibitor,
  Notice,
  Site,
} from '../../src/domain/bundle/schema';
import { indexById } from '../../src/domain/collections';
import type { Listing } from './Copywriter';
import type { SampleEvent } from './event';

const WITHDRAWN = ['bulloak-boots', 'drovers-rest', 'brigalow-seed-co-op'];

const LATE_ENTRIES: Listing[] = [
  {
    id: 'afterglow-lanterns',
    name: 'Afterglow Lanterns',
    categoryIds: ['home-and-garden'],
    description:
      'Solar lanterns and path lights, punched from old roofing iron.',
    keywords: ['solar lanterns', 'path lights'],
  },
  {
    id: 'late-break-seeds',
    name: 'Late Break Seeds',
    categoryIds: ['seed-and-agronomy'],
    description:
      'Short-season wheat and barley for years when the rain is late.',
    keywords: ['seed wheat', 'barley'],
  },
];

/** Who now has whose version 3 site. */
const TAKES_SITE_OF: Record<string, string> = {
  'afterglow-lanterns': 'bulloak-boots',
  'acacia-ridge-fencing': 'drovers-rest',
  'billabong-grain-storage': 'brigalow-seed-co-op',
  'late-break-seeds': 'acacia-ridge-fencing',
};

const ACTIVITY_CHANGES: Record<string, Partial<Activity>> = {
  'reading-a-soil-test-a': { start: '12:05', end: '12:50' },
  'farm-succession-q-a-a': { start: '15:15', end: '16:00' },
  'baler-walk-around-a': { start: '15:00', end: '15:30' },
  'spray-drone-flight-a': { cancelled: true },
  'driverless-tractor-run-a': { cancelled: true },
};

const CLOSED_GATE = { id: 'gate-2-east', note: 'Closed. Use Gate 1.' };

const NOTICE: Notice = {
  id: 'gate-2-closed',
  title: 'Gate 2 is closed',
  body: 'Overnight rain has left the East Car Park too soft for cars. Please use the North or West Car Park and come in by Gate 1.',
  publishedAt: '2027-09-21T07:30:00+10:00',
  expiresAt: '2027-09-23T18:00:00+10:00',
};

/** Version 4 of the sample: the changes of the first morning. */
export function reviseEvent(event: SampleEvent): SampleEvent {
  const before = indexById(event.exhibitors);

  function newSiteOf(id: string): Site | undefined {
    const old = before.get(TAKES_SITE_OF[id]);
    return old && { siteNumber: old.siteNumber, lat: old.lat, lng: old.lng };
  }

  function revised(activity: Activity): Activity {
    const { lat, lng } = newSiteOf(activity.hostExhibitorId ?? '') ?? activity;
    return { ...activity, lat, lng, ...ACTIVITY_CHANGES[activity.id] };
  }

  return {
    ...event,
    version: '4.0.0',
    publishedAt: NOTICE.publishedAt,
    exhibitors: [...event.exhibitors, ...LATE_ENTRIES]
      .filter(({ id }) => !WITHDRAWN.includes(id))
      .map((entry) => ({ ...entry, ...newSiteOf(entry.id) }) as Exhibitor),
    facilities: event.facilities.map((facility) =>
      facility.id === CLOSED_GATE.id
        ? { ...facility, ...CLOSED_GATE }
        : facility,
    ),
    activities: event.activities
      .filter(
        ({ hostExhibitorId }) => !WITHDRAWN.includes(hostExhibitorId ?? ''),
      )
      .map(revised),
    notices: [NOTICE],
  };
}
