import type { BundleFile, GuideContent } from '../../src/domain/bundle/schema';
import type { MapPackFile } from '../../src/domain/bundle/hostFiles';
import type { SitePlanFeature } from '../../src/domain/bundle/sitePlan';
import { sitesOf } from '../../src/domain/places';
import { readFolder, type Folder } from '../files/folder';
import type { Findings } from '../Findings';
import { assignIds } from '../ids/assignIds';
import { ACTIVITY_IDS, EXHIBITOR_IDS, FACILITY_IDS } from '../ids/rules';
import { Gazetteer } from '../places/Gazetteer';
import { extentOf, shapesOnGrounds, type Grounds } from '../places/grounds';
import { Placer } from '../places/Placer';
import { readPositions } from '../places/positions';
import { cornersOf, readPlan } from '../plan/shapes';
import {
  SHEETS,
  type Columns,
  type HeadingOf,
  type SheetName,
} from '../sheets/layout';
import type { Row } from '../sheets/Row';
import { readRows, readSettings } from '../sheets/table';
import { parseSite } from '../values/words';
import { readActivities } from './activities';
import { readEvent } from './event';
import { readExhibitors } from './exhibitors';
import { readFacilities } from './facilities';
import { readNotices } from './notices';

export interface Assembly {
  content: Omit<BundleFile, 'version' | 'publishedAt'>;
  mapPack: MapPackFile;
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

/**
 * Reads the office's folder as a guide. It goes on past every problem, so the
 * result means nothing unless `findings` ends with none.
 */
export function assemble(
  path: string,
  lastBuild: GuideContent | undefined,
  now: Date,
  findings: Findings,
): Assembly {
  const folder = readFolder(path, findings);
  const event = readEvent(
    folder.grids.Event &&
      readSettings(folder.grids.Event, SHEETS.Event.columns, findings),
  );
  const { id, name, about, timeZone, eventDays, inAustralia } = event;
  const drawing = readDrawing(folder, inAustralia, findings);
  const shapes = drawing?.shapes ?? [];
  const exhibitorRows = rowsOf(folder, 'Exhibitors', findings);
  const facilityRows = rowsOf(folder, 'Facilities', findings);
  const activityRows = rowsOf(folder, 'Activities', findings) ?? [];
  const noticeRows = rowsOf(folder, 'Notices', findings) ?? [];

  const sitedRows = [exhibitorRows ?? [], facilityRows ?? []];
  const positions = readPositions(
    [...sitedRows.flat(), ...activityRows],
    drawing?.grounds ?? { inAustralia },
  );
  const [firms, amenities] = sitedRows.map((rows) =>
    rows.map((row: Row<HeadingOf<'Exhibitors' | 'Facilities'>>) => ({
      name: row.text('Name'),
      site: row.read('Site', parseSite) ?? '',
      at: positions.get(row),
    })),
  );
  const placer = new Placer(
    positions,
    new Gazetteer(shapes, firms, amenities),
    Boolean(drawing && exhibitorRows && facilityRows),
  );

  // Another year's ids mean nothing: phones set its stars aside.
  const before = (lastBuild?.event?.id ?? id) === id ? lastBuild : undefined;
  const { drafts, categories } = readExhibitors(
    exhibitorRows ?? [],
    placer,
    inAustralia,
  );
  const exhibitors = assignIds(drafts, before?.exhibitors ?? [], EXHIBITOR_IDS);
  const facilities = assignIds(
    (facilityRows ?? []).flatMap((row) => readFacilities(row, placer)),
    before?.facilities ?? [],
    FACILITY_IDS,
  );
  const activities = assignIds(
    readActivities(activityRows, event, exhibitorRows && exhibitors, placer),
    before?.activities ?? [],
    ACTIVITY_IDS,
  );
  const points = [
    ...exhibitors.flatMap(sitesOf),
    ...facilities,
    ...activities,
    ...shapes.flatMap(cornersOf),
  ];
  return {
    mapPack: event.mapPack,
    content: {
      event: { id, name, about },
      timeZone,
      eventDays,
      ...extentOf(points),
      categories,
      exhibitors,
      facilities,
      activities,
      notices: readNotices(noticeRows, event, before?.notices ?? [], now),
      sitePlan:
        shapes.length > 0
          ? { type: 'FeatureCollection', features: shapes }
          : undefined,
    },
  };
}
