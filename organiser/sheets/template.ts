import writeExcelFile, {
  type Cell,
  type Sheet,
} from 'write-excel-file/universal-single-thread';
import { DEFAULT_MAP_PACK_FILE as MAP } from '../../src/domain/bundle/hostFiles';
import { FACILITY_LABELS } from '../../src/domain/facilityTypes';
import {
  HELP_SHEET,
  SHEETS,
  SHEET_NAMES,
  type Columns,
  type HeadingOf,
  type SheetName,
} from './layout';

const POSITION = {
  Latitude: 'Only for a place that is not on the site plan: -35.1023',
  Longitude: '147.0041',
};
const ID =
  'Leave empty unless the build asks for one. Once published, never change it.';

/** The template's columns, in order, and what goes in each. */
const HELP: { [Name in SheetName]: Partial<Record<HeadingOf<Name>, string>> } =
  {
    Event: {
      Name: 'The name that the app shows.',
      'Time zone': 'Australia/Sydney, or your state or its capital.',
      'First day': '21/9/2027',
      'Last day': '23/9/2027',
      About:
        'Opening hours, tickets and whatever else belongs on the About screen.',
      'Map style': `Empty means ${MAP.styleUrl}.`,
      'Min zoom': `Empty means ${MAP.minZoom}.`,
      'Max zoom': `Empty means ${MAP.maxZoom}.`,
      'Label font': `Empty means ${MAP.labelFont.join(', ')}.`,
    },
    Exhibitors: {
      Name: 'For an exhibitor on several sites, repeat the name in a row for each.',
      Site: 'The name of its shape on the site plan: C 212, M12-14 or Wool Pavilion.',
      Categories: 'With semicolons between: Tractors; Hay & Silage',
      Description: 'A sentence or two.',
      Keywords:
        'Brands and products that visitors may search for, with commas between.',
      Phone: 'A number for visitors to ring.',
      Website: 'example.com',
      ...POSITION,
      Id: ID,
    },
    Facilities: {
      Name: 'North toilets',
      Type: `One of: ${Object.values(FACILITY_LABELS).join(', ')}.`,
      Note: 'A line for visitors, such as its hours.',
      Accessible: 'Yes or No.',
      Site: 'Its shape on the site plan, unless the shape has the facility’s own name.',
      ...POSITION,
    },
    Activities: {
      Title: 'Working dog trials',
      Day: '21/9/2027, Tue, Day 1, Tue & Thu or Daily.',
      Start: '2pm, 2:30 pm, 10-11am, 11am & 2pm or All day.',
      End: '3pm',
      Location: 'A shape on the site plan, a site, an exhibitor or a facility.',
      Host: 'The name of the exhibitor who runs it.',
      Description: 'A sentence or two.',
      Cancelled:
        'Yes tells everyone who starred it. Do this instead of deleting the row.',
      ...POSITION,
      Id: ID,
    },
    Notices: {
      Title: 'Gate 2 is closed',
      Body: 'What visitors should know or do.',
      Expires: '21/9/2027, or 21/9/2027 2pm.',
    },
  };

/** Kept as text, or Excel makes a date of 3-4 and drops the 0 of 0491. */
const TEXT_COLUMNS = ['Site', 'Location', 'Phone', 'Id', 'Day', 'Start', 'End'];
const WIDE_COLUMNS =
  /Name|Title|Categories|Description|Keywords|Note|Body|Location|Host|Website/;
const READY_ROWS = 2000;

function headerRow(headings: string[]): Cell[] {
  return headings.map((value) => ({
    value,
    fontWeight: 'bold',
    backgroundColor: '#B4CBB4',
  }));
}

function blankSheet(sheet: SheetName): Sheet<never> {
  const headings = Object.keys(HELP[sheet]);
  if (sheet === 'Event') {
    return {
      sheet,
      columns: [{ width: 16 }, { width: 60 }],
      data: [
        headerRow(['Setting', 'Value']),
        ...headings.map((setting): Cell[] => [
          setting,
          { align: 'left', wrap: true },
        ]),
      ],
    };
  }
  const blank = headings.map((heading) =>
    TEXT_COLUMNS.includes(heading) ? { type: String, format: '@' } : null,
  );
  return {
    sheet,
    stickyRowsCount: 1,
    columns: headings.map((it) => ({ width: WIDE_COLUMNS.test(it) ? 32 : 16 })),
    data: [
      headerRow(headings),
      ...Array.from({ length: READY_ROWS }, () => blank),
    ],
  };
}

function helpSheet(): Sheet<never> {
  const rows = SHEET_NAMES.flatMap((sheet) =>
    Object.entries(HELP[sheet]).map(([heading, help]) => [
      sheet,
      heading,
      (SHEETS[sheet].columns as Columns)[heading].required
        ? 'Needed'
        : 'Optional',
      help,
    ]),
  );
  return {
    sheet: HELP_SHEET,
    stickyRowsCount: 1,
    columns: [12, 14, 10, 100].map((width) => ({ width })),
    data: [headerRow(['Sheet', 'Column', 'Use', 'What to write']), ...rows],
  };
}

/** It has no example rows, since one left in would be published. */
export async function templateWorkbook(): Promise<Buffer> {
  const sheets = [...SHEET_NAMES.map(blankSheet), helpSheet()];
  return Buffer.from(await writeExcelFile(sheets).toArrayBuffer());
}
