import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import writeExcelFile, {
  type Cell,
} from 'write-excel-file/universal-single-thread';
import type { Activity, GuideContent } from '../../src/domain/bundle/schema';
import type { AcceptedBundle } from '../../src/domain/bundle/validate';
import { indexById } from '../../src/domain/collections';
import { FACILITY_LABELS } from '../../src/domain/facilityTypes';
import { sitesOf } from '../../src/domain/places';
import { hasEnd, isAllDay } from '../../src/domain/schedule/timing';
import { DAY, sinceMidnight } from '../../src/domain/time';
import { planAsKml } from './workbookPlan';

type Row = Record<string, Cell>;

function dateCell(date: string): Cell {
  return { value: new Date(date), format: 'd/mm/yyyy' };
}

function timeCell(time: string): Cell {
  return { value: sinceMidnight(time) / DAY, format: 'h:mm AM/PM' };
}

function hoursOf(activity: Activity): Row {
  return isAllDay(activity)
    ? { Start: 'All day' }
    : {
        Start: timeCell(activity.start),
        End: hasEnd(activity) ? timeCell(activity.end) : null,
      };
}

function table(rows: Row[]): Cell[][] {
  const headings = [...new Set(rows.flatMap(Object.keys))];
  return [headings, ...rows.map((row) => headings.map((it) => row[it]))];
}

/** Coordinates are typed only for what the plan and the exhibitors don't place. */
function sheetsOf(
  guide: GuideContent,
  placeNames: Set<unknown>,
): Record<string, Cell[][]> {
  const categories = indexById(guide.categories);
  const exhibitors = indexById(guide.exhibitors);
  const unlessPlaced = (name: string, lat: number, lng: number): Row =>
    placeNames.has(name.replace(/–\d+$/, ''))
      ? {}
      : { Latitude: lat, Longitude: lng };
  return {
    Event: [
      ['Name', guide.event?.name],
      ['Time zone', guide.timeZone],
      ['First day', dateCell(guide.eventDays[0].date)],
      ['Last day', dateCell(guide.eventDays[guide.eventDays.length - 1].date)],
      ['About', guide.event?.about],
    ],
    Exhibitors: table(
      guide.exhibitors.flatMap((it) =>
        sitesOf(it).map(({ siteNumber, lat, lng }) => ({
          Name: it.name,
          Site: siteNumber,
          Categories: it.categoryIds
            .map((id) => categories.get(id)?.name)
            .join('; '),
          Description: it.description,
          Keywords: it.keywords?.join(', '),
          Phone: it.phone,
          Website: it.website,
          ...unlessPlaced(siteNumber, lat, lng),
        })),
      ),
    ),
    Facilities: table(
      guide.facilities.map((it) => ({
        Name: it.name,
        Type: FACILITY_LABELS[it.type],
        Note: it.note,
        Accessible: it.accessible ? 'Yes' : null,
        Latitude: it.lat,
        Longitude: it.lng,
      })),
    ),
    Activities: table(
      guide.activities.map((it) => ({
        Title: it.title,
        Day: dateCell(it.day),
        ...hoursOf(it),
        Location: it.locationName,
        Host: exhibitors.get(it.hostExhibitorId ?? '')?.name,
        Description: it.description,
        Cancelled: it.cancelled ? 'Yes' : null,
        ...unlessPlaced(it.locationName, it.lat, it.lng),
      })),
    ),
    Notices: table(
      guide.notices.map((it) => ({
        Title: it.title,
        Body: it.body,
        Expires: it.expiresAt,
      })),
    ),
  };
}

/** Writes a guide as an office would keep it: a workbook and a KML plan. */
export async function writeOfficeFolder(
  folder: string,
  { content, sitePlan }: AcceptedBundle,
): Promise<void> {
  const shapes = sitePlan?.features ?? [];
  const placeNames = new Set(
    [...shapes.map((it) => it.properties), ...content.exhibitors].map(
      ({ name }) => name,
    ),
  );
  mkdirSync(folder, { recursive: true });
  const sheets = Object.entries(sheetsOf(content, placeNames));
  const workbook = await writeExcelFile(
    sheets.map(([sheet, data]) => ({ sheet, data })),
  ).toArrayBuffer();
  writeFileSync(join(folder, 'Sample guide.xlsx'), Buffer.from(workbook));
  writeFileSync(join(folder, 'Sample plan.kml'), planAsKml(shapes));
}
