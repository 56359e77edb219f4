import type { SitePlanFeature } from '../../src/domain/bundle/sitePlan';
import { readFolder, type Folder } from '../files/folder';
import type { Findings } from '../Findings';
import { Gazetteer, type Occupant } from '../places/Gazetteer';
import { shapesOnGrounds, type Grounds } from '../places/grounds';
import { Placer, type SitedRow } from '../places/Placer';
import { readPositions } from '../places/positions';
import { readPlan } from '../plan/shapes';
import {
  SHEETS,
  type Columns,
  type HeadingOf,
  type SheetName,
} from '../sheets/layout';
import type { Row } from '../sheets/Row';
import { readRows, readSettings } from '../sheets/table';
import { parseSite } from '../values/words';
import { readEvent, type EventFacts } from './event';

/** What the office's folder holds. A list that is unreadable is undefined. */
export interface Office {
  event: EventFacts;
  shapes: SitePlanFeature[];
  placer: Placer;
  exhibitors?: Row<HeadingOf<'Exhibitors'>>[];
  facilities?: Row<HeadingOf<'Facilities'>>[];
  activities?: Row<HeadingOf<'Activities'>>[];
  notices?: Row<HeadingOf<'Notices'>>[];
}

interface Drawing {
  shapes: SitePlanFeature[];
  grounds: Grounds;
}

/** Undefined if the folder has a site plan that cannot be used. */
function readDrawing(
  { path, planFiles: [file, ...others] }: Folder,
  inAustralia: boolean,
  findings: Findings,
): Drawing | undefined {
  others.forEach((other) =>
    findings.stop(
      other,
      `is a second site plan, beside ${file}. Keep one in the folder.`,
    ),
  );
  if (!file) {
    return { shapes: [], grounds: { inAustralia } };
  }
  return others.length > 0
    ? undefined
    : findings.attempt(file, () =>
        shapesOnGrounds(readPlan(path, file, findings), inAustralia, findings),
      );
}

/** Undefined if the sheet is needed or present, but cannot be read. */
function rowsOf<Sheet extends SheetName>(
  { grids }: Folder,
  sheet: Sheet,
  findings: Findings,
): Row<HeadingOf<Sheet>>[] | undefined {
  const { columns, required } = SHEETS[sheet];
  const grid = grids[sheet];
  const rows = grid && readRows(grid, columns as Columns, findings);
  if (grid && required && rows?.length === 0) {
    findings.stop(
      grid.place,
      `has no ${sheet.toLowerCase()} in it. Fill in at least one, under a row of headings.`,
    );
  }
  return required || sheet in grids ? rows : [];
}

export function readOffice(path: string, findings: Findings): Office {
  const folder = readFolder(path, findings);
  const settings = folder.grids.Event;
  const event = readEvent(
    settings && readSettings(settings, SHEETS.Event.columns, findings),
  );
  const drawing = readDrawing(folder, event.inAustralia, findings);
  const { shapes = [], grounds = { inAustralia: event.inAustralia } } =
    drawing ?? {};
  const exhibitors = rowsOf(folder, 'Exhibitors', findings);
  const facilities = rowsOf(folder, 'Facilities', findings);
  const activities = rowsOf(folder, 'Activities', findings);
  const notices = rowsOf(folder, 'Notices', findings);
  const positions = readPositions(
    [...(exhibitors ?? []), ...(facilities ?? []), ...(activities ?? [])],
    grounds,
  );
  const occupantsIn = (rows: SitedRow[] = []): Occupant[] =>
    rows.map((row) => ({
      name: row.text('Name'),
      site: row.read('Site', parseSite) ?? '',
      at: positions.get(row),
    }));
  const placer = new Placer(
    positions,
    new Gazetteer(shapes, occupantsIn(exhibitors), occupantsIn(facilities)),
    Boolean(drawing && exhibitors && facilities),
  );
  return { event, shapes, placer, exhibitors, facilities, activities, notices };
}
