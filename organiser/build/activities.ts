import type { Activity, Exhibitor } from '../../src/domain/bundle/schema';
import { MAX_BUNDLE_RECORDS } from '../../src/domain/bundle/validate';
import { groupInto, lazy } from '../../src/domain/collections';
import { sitesOf } from '../../src/domain/places';
import type { Draft } from '../ids/rules';
import type { Placer } from '../places/Placer';
import { NOWHERE } from '../places/positions';
import type { HeadingOf } from '../sheets/layout';
import type { Row } from '../sheets/Row';
import { refuse } from '../userError';
import { nameKey, placeKey, suggester } from '../values/names';
import { parseYesNo } from '../values/words';
import type { EventFacts } from './event';
import { readSessions } from './sessions';

/** "CANCELLED - Dog trials" is still the Dog trials that people starred. */
const CANCELLED_IN_TITLE =
  /^[([*]*cancell?ed ?[-–:)\]*]+ ?(?=\w)|(?<=\S) ?[-–:([*]{1,3} ?cancell?ed[)\]*]*$/i;

/** Finds an exhibitor by its name, its Id or a site that it has to itself. */
function hostFinder(exhibitors: Exhibitor[]): (text: string) => Exhibitor {
  const byName = groupInto(exhibitors, ({ name }) => [nameKey(name)]);
  const byId = groupInto(exhibitors, ({ id }) => [id]);
  const bySite = lazy(() =>
    groupInto(exhibitors, (it) =>
      sitesOf(it).map((site) => placeKey(site.siteNumber)),
    ),
  );
  const suggest = suggester(byName);
  return (text) => {
    const [host, other] =
      byName.get(nameKey(text)) ??
      byId.get(text) ??
      bySite().get(placeKey(text)) ??
      refuse(
        `is not on the Exhibitors sheet.${suggest(nameKey(text))} Use an exhibitor’s name or Id, or leave Host empty.`,
      );
    return other
      ? refuse(
          `could be ${host.id} or ${other.id}. Write the id of the one that you mean.`,
        )
      : host;
  };
}

/** `exhibitors` is undefined if their sheet could not be read. */
export function readActivities(
  rows: Row<HeadingOf<'Activities'>>[],
  event: EventFacts,
  exhibitors: Exhibitor[] | undefined,
  placer: Placer,
): Draft<Activity>[] {
  const findHost = exhibitors && hostFinder(exhibitors);
  const drafts: Draft<Activity>[] = [];
  for (const row of rows) {
    const typedTitle = row.need('Title', 'the activity’s title').text('Title');
    const title = typedTitle.replace(CANCELLED_IN_TITLE, '');
    const host = findHost && row.read('Host', findHost);
    const what = {
      id: row.text('Id'),
      title,
      description: row.paragraphs('Description'),
    };
    const where = {
      locationName: row.text('Location') || (host?.name ?? ''),
      ...placer.activity(row, row.has('Host') ? (host ?? NOWHERE) : undefined),
      hostExhibitorId: host?.id ?? null,
    };
    const cancelled =
      row.read('Cancelled', parseYesNo) || title !== typedTitle || undefined;
    readSessions(row, event).forEach((times) =>
      drafts.push({ row, record: { ...what, ...times, ...where, cancelled } }),
    );
    if (drafts.length > MAX_BUNDLE_RECORDS) {
      row.stop('Start', 'takes the guide past the limit of 50,000 records.');
      return [];
    }
  }
  return drafts.filter(({ record }) => record.title);
}
