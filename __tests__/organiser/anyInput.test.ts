import { existsSync } from 'node:fs';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { EVENT, kml, Office, PLACEMARKS, ring, workbook } from './office';

const RUNS = { seed: 8, numRuns: 100 };

const SHEETS = {
  Event: [...EVENT, ['Max zoom', '16'], ['Label font', 'DIN']],
  Exhibitors: [
    ['Name', 'Site', 'Id', 'Categories', 'Phone', 'Website', 'Lat', 'Long'],
    ['Mulga Ag', 'A1', '', 'Hay; Tractors', '491570156', 'example.com', '', ''],
    ['Wool', 'Z9', '7', 'Wool', '', '', '-35.1', '147.002'],
  ],
  Facilities: [
    ['Name', 'Type', 'Accessible', 'Site'],
    ['Loos', 'Toilet', 'Yes', 'B7'],
  ],
  Activities: [
    ['Title', 'Day', 'Start', 'End', 'Location', 'Host', 'Id', 'Cancelled'],
    ['Dogs', 'Daily', '11am & 2pm', '', 'Main Arena', '', '', ''],
    ['Demo', '', 'Wed 9:30', '10:00', '', 'Mulga Ag', 'd', 'No'],
  ],
  Notices: [
    ['Title', 'Body', 'Expires'],
    ['Gate 2', 'Closed', '22/9/2027 2pm'],
  ],
};

const PIECES =
  'Tue|Thu|Day|Daily|Sep|21|22/9|2027|2028|9999|0|1|7|12|24|60|:00|.5|am|pm|noon|All day|46652|1e9|-35.1|147|°|S|A1|M13|every |Mulga Ag|Wool|Dogs|Toilet|constructor|__proto__|#N/A|T|Z|+10:00|-|&|,|;|/|(|"|~|_| | |\n'.split(
    '|',
  );

const cell = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 5 }),
  },
  fc.string({ unit: 'binary' }),
  fc.double({ noNaN: true, noDefaultInfinity: true }),
  fc.boolean(),
);

/** The sheets with a few of their cells typed over. */
const editedSheets = (value) =>
  fc
    .array(fc.tuple(fc.nat(), fc.nat(), value), { minLength: 1, maxLength: 3 })
    .map((edits) => {
      const sheets = JSON.parse(JSON.stringify(SHEETS));
      const rows = Object.values(sheets).flat();
      edits.forEach(([row, column, typed]) => {
        const cells = rows[row % rows.length];
        cells[column % cells.length] = typed;
      });
      return sheets;
    });

/** The bytes with a stretch of them replaced. */
const damaged = (bytes) =>
  fc
    .tuple(
      fc.noBias(fc.nat(bytes.length)),
      fc.nat(20),
      fc.oneof(
        fc.uint8Array(),
        cell.map((it) => strToU8(String(it))),
      ),
    )
    .map(([at, cut, added]) =>
      Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + cut)]),
    );

const asCsvFiles = (sheets) =>
  Object.fromEntries(
    Object.entries(sheets).map(([name, rows]) => [`${name}.csv`, rows]),
  );
const asWorkbook = (file) => ({
  'Event.csv': null,
  'Exhibitors.csv': null,
  'Guide.xlsx': file,
});

/** Any files give a guide that phones take whole, or refusals that name a file. */
async function expectResultOrRefusal(folders) {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(folders, async (files) => {
      const office = new Office(await files);
      const { built, problems } = office.run();
      outcomes.add(Boolean(built));
      expect([existsSync(office.out), problems.length === 0]).toEqual([
        Boolean(built),
        Boolean(built),
      ]);
      problems.forEach((problem) => {
        expect(problem).toMatch(
          /^\w+\.(csv|xlsx|kml|geojson)\b.*: .+\.$|has no sheet or file named/s,
        );
        expect(problem).not.toMatch(/undefined|NaN|\[object/);
      });
      if (built) {
        expect(office.build().version).toBe(built.content.version);
      }
    }),
    RUNS,
  );
  expect(outcomes).toEqual(new Set([true, false]));
}

test('anything typed in a CSV file', () =>
  expectResultOrRefusal(editedSheets(cell).map(asCsvFiles)));

test('anything typed in a workbook, in any format', () => {
  const formatted = fc.record(
    {
      value: fc.oneof(
        fc.double({ min: -1, max: 5e6, noNaN: true }),
        fc.integer({ min: 0, max: 5e6 }).map((it) => it / 100),
      ),
      format: fc.constantFrom('d/mm/yyyy', 'h:mm', 'h:mm AM/PM', '0.00', '0%'),
    },
    { noNullPrototype: true },
  );
  return expectResultOrRefusal(
    editedSheets(fc.oneof(cell, formatted)).map((it) =>
      workbook(it).then(asWorkbook),
    ),
  );
});

test('a workbook damaged outside or inside', async () => {
  const file = await workbook(SHEETS);
  const parts = unzipSync(file);
  const inside = fc
    .constantFrom(...Object.keys(parts))
    .chain((name) =>
      damaged(parts[name]).map((part) =>
        zipSync({ ...parts, [name]: new Uint8Array(part) }),
      ),
    );
  await expectResultOrRefusal(fc.oneof(damaged(file), inside).map(asWorkbook));
});

test('a damaged CSV, KML or GeoJSON file', () => {
  const features = [1, 2].map((n) => ({
    type: 'Feature',
    properties: { name: `A${n}` },
    geometry: { type: 'Polygon', coordinates: [ring(n)] },
  }));
  const files = {
    'Exhibitors.csv': SHEETS.Exhibitors.join('\n'),
    'Plan.kml': kml(...PLACEMARKS),
    'Plan.geojson': JSON.stringify({ type: 'FeatureCollection', features }),
  };
  return expectResultOrRefusal(
    fc.constantFrom(...Object.entries(files)).chain(([name, text]) =>
      damaged(strToU8(text)).map((file) => ({
        ...(name === 'Plan.geojson' && { 'Plan.kml': null }),
        [name]: file,
      })),
    ),
  );
});
