import type { BundleFile, GuideContent } from '../../src/domain/bundle/schema';
import { sitesOf } from '../../src/domain/places';
import { assignIds } from '../ids/assignIds';
import { ACTIVITY_IDS, EXHIBITOR_IDS, FACILITY_IDS } from '../ids/rules';
import { mapBoundsAround, middleOf } from '../places/grounds';
import { cornersOf } from '../plan/shapes';
import { readActivities } from './activities';
import { readExhibitors } from './exhibitors';
import { readFacilities } from './facilities';
import { readNotices } from './notices';
import type { Office } from './office';

/**
 * Turns the office's rows into a bundle. It goes on past every problem, so the
 * result means nothing if a row has reported one.
 */
export function assemble(
  office: Office,
  lastBuild: GuideContent | undefined,
  now: Date,
): Omit<BundleFile, 'version'> {
  const { event, placer, shapes } = office;
  const { id, name, about } = event;
  // Another year's ids mean nothing: phones set its stars aside.
  const before = (lastBuild?.event?.id ?? id) === id ? lastBuild : undefined;
  const { drafts, categories } = readExhibitors(
    office.exhibitors ?? [],
    placer,
    event.inAustralia,
  );
  const exhibitors = assignIds(drafts, before?.exhibitors ?? [], EXHIBITOR_IDS);
  const facilities = assignIds(
    (office.facilities ?? []).flatMap((row) => readFacilities(row, placer)),
    before?.facilities ?? [],
    FACILITY_IDS,
  );
  const hosts = office.exhibitors && exhibitors;
  const activities = assignIds(
    readActivities(office.activities ?? [], event, hosts, placer),
    before?.activities ?? [],
    ACTIVITY_IDS,
  );
  const pins = [...exhibitors.flatMap(sitesOf), ...facilities, ...activities];
  return {
    publishedAt: now.toISOString(),
    event: { id, name, about },
    timeZone: event.timeZone,
    eventDays: event.eventDays,
    mapBounds: mapBoundsAround([...pins, ...shapes.flatMap(cornersOf)]),
    siteCentre: middleOf(pins),
    categories,
    exhibitors,
    facilities,
    activities,
    notices: readNotices(
      office.notices ?? [],
      event,
      before?.notices ?? [],
      now,
    ),
    sitePlan:
      shapes.length > 0
        ? { type: 'FeatureCollection', features: shapes }
        : undefined,
  };
}
