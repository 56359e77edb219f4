import type { Activity, Exhibitor } from './bundle/schema';
import type { Guide } from './Guide';
import { linkTo } from './links';
import type { Note } from './marks';
import { siteLabel, sitesOf } from './places';
import { whenLabel } from './schedule/timing';
import { joinPhrases, type Phrase as Line } from './text';

export interface ListedExhibitor {
  exhibitor: Exhibitor;
  visited: boolean;
  note: string;
}

function joined(lines: Line[], between = '\n'): string {
  return joinPhrases(lines, between);
}

function exhibitorLines(exhibitor: Exhibitor): Line[] {
  const numbers = sitesOf(exhibitor).map((site) => site.siteNumber);
  const { name, phone, website } = exhibitor;
  return [name, siteLabel(joined(numbers, ', ')), phone, website];
}

function activityLines(activity: Activity): Line[] {
  const { title, cancelled, locationName } = activity;
  return [title, cancelled && 'Cancelled', whenLabel(activity), locationName];
}

function noteLine(note: string): Line {
  return note.trim() && `Note: ${note.trim()}`;
}

/** Leaves the visitor's note out: it is private unless they share their list. */
export function exhibitorText(exhibitor: Exhibitor, guide: Guide): string {
  return joined([
    ...exhibitorLines(exhibitor),
    guide.content.event?.name,
    linkTo({ kind: 'exhibitor', id: exhibitor.id }),
  ]);
}

export function activityText(activity: Activity, guide: Guide): string {
  return joined([
    ...activityLines(activity),
    guide.content.event?.name,
    linkTo({ kind: 'activity', id: activity.id }),
  ]);
}

export function listTitle(guide: Guide): string {
  return joined(['My list', guide.content.event?.name], ' for ');
}

export function listText(
  guide: Guide,
  exhibitors: readonly ListedExhibitor[],
  activities: readonly Activity[],
  unlistedNotes: readonly Note[],
): string {
  const section = (heading: string, entries: Line[][]): Line =>
    entries.length > 0 &&
    joined([heading, ...entries.map((lines) => joined(lines))], '\n\n');
  return joined(
    [
      listTitle(guide),
      section(
        'EXHIBITORS',
        exhibitors.map(({ exhibitor, visited, note }) => [
          ...exhibitorLines(exhibitor),
          visited && 'Visited',
          noteLine(note),
        ]),
      ),
      section('SESSIONS', activities.map(activityLines)),
      section(
        'NO LONGER LISTED',
        unlistedNotes.map(({ name, text }) => [name, noteLine(text)]),
      ),
    ],
    '\n\n',
  );
}
