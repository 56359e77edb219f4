import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { utils, write } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { encode } from 'iconv-lite';
import { EVENT, Office, plot, saying, workbook } from './office';

const exhibitorsIn = (file) =>
  new Office({ 'Exhibitors.csv': file }).build().exhibitors;
const inWorkbook = (file) =>
  new Office({ 'Event.csv': null, 'Exhibitors.csv': null, 'Guide.xlsx': file });

/** For what write-excel-file cannot write: errors, hidden sheets, 1904 dates. */
function oddWorkbook(sheets, Workbook = {}) {
  const book = { ...utils.book_new(), Workbook };
  Object.entries(sheets).forEach(([name, rows]) =>
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name),
  );
  return write(book, { type: 'buffer' });
}

describe('a CSV file as people save it', () => {
  const CLEAN =
    'Name,Site,Description,Latitude,Longitude\nDrover’s Café,Z1,"Pies, tea\nand scones",-35.1005,147.0005';

  test.each([
    ['as it is', CLEAN],
    ['in Windows-1252', encode(CLEAN, 'win1252')],
    ['with a byte-order mark', `\ufeff${CLEAN}`],
    ['as Unicode text', encode(CLEAN.replace(/,(?! )/g, '\t'), 'utf16')],
    ['with Windows line ends', CLEAN.replace(/\n/g, '\r\n')],
    [
      'under a title',
      `Exhibitors\nAs at 1 May; draft, not final\n,,,\n${CLEAN}\n,,,\n\n`,
    ],
    [
      'with its header repeated and a total',
      `${CLEAN}\n${CLEAN.split('\n')[0]}\nTotal,1`,
    ],
    [
      'with semicolons and decimal commas',
      'sep=;\nName;Site;Description;Lat;Long\nDrover’s Café;Z1;"Pies, tea\nand scones";-35,1005;147,0005',
    ],
    [
      'with other headings, order and spacing',
      ' LNG ,Paid,Stand No.,lat,COMPANY,About\n147.0005,yes, Z1\u00a0,−35.1005,\u200bDrover’s  Café ,"Pies, tea \n and scones"',
    ],
  ])('%s', (_, file) => {
    expect(exhibitorsIn(file)).toEqual([
      {
        id: 'drovers-cafe',
        name: 'Drover’s Café',
        siteNumber: 'Z1',
        description: 'Pies, tea\nand scones',
        categoryIds: [],
        lat: -35.1005,
        lng: 147.0005,
      },
    ]);
  });

  test.each(['Café', 'Drover’s', 'Zoë', 'Tine – Disc'])(
    'one odd letter, as in %s, reads right in a short or a long file',
    (name) => {
      const filler = `Hay,A2,${'Hay and straw. '.repeat(20_000)}\n`;
      for (const encoding of ['win1252', 'utf8']) {
        for (const rows of ['', filler]) {
          const file = encode(
            `Name,Site,Description\n${rows}${name},A1,`,
            encoding,
          );
          expect(exhibitorsIn(file).map((it) => it.name)).toContain(name);
        }
      }
    },
  );

  test.each([
    [
      'Name,Site\nMulga Ag,A1\n"Tine,A2\nHay,A3',
      'Exhibitors.csv: row 3 has a quotation mark out of place',
    ],
    [
      'Name,Site\nMulga Ag,A1\nTine, Disc,A2',
      'Exhibitors.csv, row 3: has more values than there are headings',
    ],
    ['Name,Spot\nMulga Ag,A1', 'Exhibitors.csv: has no column named Site'],
    [
      'Name,Company,Site\nThe manager,Mulga Ag,A1',
      'row 1, column B (Company): could be the Name',
    ],
    ['Name,Site,Phone\n,A1,123456', 'row 2, column A (Name): is empty'],
    ['Site,Name\nBlock A\nA1,Hay', 'row 2: has nothing but "Block A"'],
    [
      'Name,Site\nMulga Ag,3-Apr',
      'column B (Site): "3-Apr" looks like a site number that Excel turned into a date',
    ],
    ['Name,Site\nMulga Ag,2.00E+05', 'turned into a large number'],
    [
      'Name,Site,Description\nMulga Ag,A1,#REF!',
      '"#REF!" is a spreadsheet error',
    ],
    ['Name,Site', 'has no exhibitors in it'],
    ['', 'Exhibitors.csv: is empty'],
  ])('%j is refused', (file, message) => {
    expect(new Office({ 'Exhibitors.csv': file }).problems()).toEqual(
      saying(message),
    );
  });
});

describe('a workbook', () => {
  test('reads merged cells, numbers, formulas and links as Excel shows them', () => {
    const Activities = utils.aoa_to_sheet([
      ['Program'],
      ['Day', 'Title', 'Start', 'Venue'],
      [
        { t: 'n', v: 46652, z: 'ddd' },
        'Dog trials',
        { t: 'n', v: 0.4583333333, z: 'h:mm' },
        'Main Arena',
      ],
      [null, 'Shearing', 14.3, 'Main Arena'],
    ]);
    Activities['!merges'] = ['A1:D1', 'A3:A9'].map(utils.decode_range);
    const book = utils.book_new(Activities, 'Program 2027');
    const file = write(book, { type: 'buffer' });
    const Exhibitors = [
      ['Name', 'Site', 'Phone', 'Website', 'Description', 'Lat', 'Long'],
      [
        { t: 's', f: 'X1&" Ag"', v: 'Mulga Ag' },
        { t: 'n', v: 7, z: '000' },
        491570156,
        { t: 's', v: 'Our site', l: { Target: 'https://example.com/a' } },
        { t: 'n', f: 'Z9', v: 0 },
        { t: 'n', v: -35.10051, z: '0.0' },
        147,
      ],
    ];
    const guide = inWorkbook(oddWorkbook({ Event: EVENT, Exhibitors }))
      .save({ 'More.xlsx': file })
      .build();
    expect(guide.exhibitors).toMatchObject([
      {
        name: 'Mulga Ag',
        siteNumber: '007',
        phone: '0491570156',
        website: 'https://example.com/a',
        description: '',
        lat: -35.10051,
      },
    ]);
    expect(guide.activities).toMatchObject([
      { title: 'Dog trials', day: '2027-09-22', start: '11:00' },
      { title: 'Shearing', day: '2027-09-22', start: '14:30' },
    ]);
  });

  test('counts dates from 1904 when it says to', () => {
    const day = { t: 'n', v: 46651 - 1462, z: 'd/mm/yyyy' };
    const sheets = {
      Event: [...EVENT.slice(0, 2), ['First day', day], ['Last day', day]],
      Exhibitors: [
        ['Name', 'Site'],
        ['Mulga Ag', 'A1'],
      ],
    };
    const { eventDays } = inWorkbook(
      oddWorkbook(sheets, { WBProps: { date1904: true } }),
    ).build();
    expect(eventDays).toEqual([{ date: '2027-09-21', utcOffset: '+10:00' }]);
  });

  test('has all of its problems named at once, by sheet, row and column', () => {
    const file = oddWorkbook({
      Event: [['Settings'], ...EVENT.slice(0, 3), ['Last day', '9/23/2027']],
      Exhibitors: [
        ['Our exhibitors'],
        [],
        ['Name', 'Site'],
        ['Mulga Ag', { t: 'n', v: 46480, z: 'd-mmm' }],
        [{ t: 'e', v: 0x2a }, 'A2'],
      ],
      Activities: [
        ['Title', 'Day', 'Start', 'Location', 'Host'],
        ['Demo', 'Tue', 'soon', 'A1', 'Mulgga Ag'],
      ],
    });
    expect(inWorkbook(file).problems()).toEqual(
      saying(
        'Guide.xlsx, sheet Activities, row 2, column C (Start): "soon" is not a time',
        'row 2, column E (Host): "Mulgga Ag" is not on the Exhibitors sheet. Did you mean "Mulga Ag"?',
        'sheet Event, row 5, column B (Last day): "9/23/2027" is not a date. Write the day first',
        'sheet Exhibitors, row 4, column B (Site): "2027-04-03" looks like a site number that Excel turned into a date',
        'row 5, column A (Name): "#N/A" is a spreadsheet error',
      ),
    );
  });

  test('does not take a formula that was never worked out for a blank', async () => {
    const Exhibitors = [
      ['Name', 'Site', 'Phone'],
      ['Hay', 'A1', { type: 'Formula', value: 'Z9' }],
    ];
    expect(
      inWorkbook(await workbook({ Event: EVENT, Exhibitors })).problems(),
    ).toEqual(saying('"=Z9" has not been worked out'));
  });

  test('publishes no hidden sheet, extra sheet or extra column, and says so', () => {
    const file = oddWorkbook(
      {
        Notices: [
          ['Title', 'Body'],
          ['Secret draft', 'Not yet'],
        ],
        Event: EVENT,
        Exhibitors: [
          ['Name', 'Site', 'Notes'],
          ['Mulga Ag', 'A1', 'Secret debt'],
        ],
        'Exhibitors 2026': [
          ['Name', 'Site'],
          ['Secret past', 'A1'],
        ],
      },
      { Sheets: [{ Hidden: 1 }] },
    );
    const office = inWorkbook(file).save({
      '~$Guide.xlsx': 'lock',
      '.DS_Store': '',
    });
    expect(office.build().notes).toEqual(
      saying(
        'sheet Exhibitors 2026: was not read',
        'columns left out of the guide: "Notes"',
        'sheet Notices: is hidden',
      ),
    );
    expect(JSON.stringify(office.published())).not.toContain('Secret');
  });

  test('may hold just the sheet that it is named after', async () => {
    const office = new Office({
      'Exhibitors.csv': null,
      'exhibitor list.xlsx': await workbook({
        Cover: [['Draft']],
        Sheet1: [
          ['Name', 'Site'],
          ['Hay', 'A3'],
        ],
      }),
    });
    expect(office.build().exhibitors).toMatchObject([
      { name: 'Hay', ...plot(3) },
    ]);
  });

  test.each([
    [
      { 'Guide.xlsx': 'Name,Site' },
      'Guide.xlsx: cannot be read as an Excel workbook',
    ],
    [
      { 'Activities.xls': 'old' },
      'Activities.xls: cannot be read in this format',
    ],
    [
      { 'Exhibitors.tsv': 'Name\tSite' },
      'could be the Exhibitors sheet, and so could Exhibitors.csv',
    ],
    [{ 'Event.csv': null }, 'has no sheet or file named Event'],
  ])('%j is refused', (files, message) => {
    expect(new Office(files).problems()).toEqual(saying(message));
  });
});

describe('size limits', () => {
  test('a file over 25 MB is refused', () => {
    const office = new Office();
    truncateSync(join(office.folder, 'Exhibitors.csv'), 25_000_001);
    expect(office.problems()).toEqual(saying('limit of 25 MB'));
  });

  test('so is a sheet of over 50,000 rows', () => {
    const office = new Office({
      'Exhibitors.csv': `Name,Site${'\na,1'.repeat(50_001)}`,
    });
    expect(office.problems()).toEqual(saying('limit of 50,000 rows'));
  });

  test('and a file that unzips to over 50 MB, whatever size it claims', () => {
    const honest = Buffer.from(
      zipSync({ 'doc.kml': new Uint8Array(50_000_001) }, { level: 1 }),
    );
    const lying = Buffer.from(honest);
    [22, lying.lastIndexOf('PK\x01\x02') + 24].forEach((at) =>
      lying.writeUInt32LE(100, at),
    );
    const office = new Office({
      'Plan.kml': null,
      'Plan.kmz': honest,
      'Guide.xlsx': lying,
    });
    expect(office.problems()).toEqual(
      saying('limit of 50 MB', 'limit of 50 MB'),
    );
  });
});
