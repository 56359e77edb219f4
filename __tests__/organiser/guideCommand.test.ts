import { spawnSync } from 'node:child_process';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { read, utils, write } from '@e965/xlsx';
import { SAMPLE_FILES } from '../../dev/sample/files';
import { writeOfficeFolder } from '../../dev/sample/workbook';
import { checkBundleFile, loadBundleFile } from '../../organiser/bundleFile';
import { metresBetween } from '../../src/domain/geo';
import { sitesOf } from '../../src/domain/places';
import { EVENT, Office } from './office';

/** Runs the real command as from a terminal in `cwd`. */
function guide(cwd, ...args) {
  const project = join(__dirname, '../..');
  return spawnSync(
    'npm',
    ['--prefix', project, 'run', '-s', 'guide', '--', ...args],
    { cwd, encoding: 'utf8' },
  );
}

test('the template, once filled in, builds; and is never written over', () => {
  const office = new Office({ 'Event.csv': null, 'Exhibitors.csv': null });
  expect(guide(office.root, 'template', 'office').status).toBe(0);
  expect(guide(office.root, 'build', 'office', '--out', 'out')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(
      /^Problems \(5\):\n {2}Guide.xlsx, sheet Event, row 2, column B \(Name\): is empty/,
    ),
  });

  const book = read(readFileSync(join(office.folder, 'Guide.xlsx')));
  utils.sheet_add_aoa(
    book.Sheets.Event,
    EVENT.map(([, value]) => [value]),
    { origin: 'B2' },
  );
  utils.sheet_add_aoa(book.Sheets.Exhibitors, [['Mulga Ag', 'A1']], {
    origin: 'A2',
  });
  office.save({ 'Guide.xlsx': write(book, { type: 'buffer' }) });
  expect(guide(office.root, 'template', 'office')).toMatchObject({
    status: 1,
    stderr: 'office/Guide.xlsx already exists.\n',
  });
  expect(guide(office.root, 'build', 'office', '--out', 'out')).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(
      /^Built version [\d.]+, with 1 exhibitor, 0 facilities and 0 activities/,
    ),
  });
});

test.each([
  [['check', 'missing.json'], /^missing.json does not exist.\n$/],
  [['build', 'missing', '--out', 'out'], /^missing does not exist.\n$/],
  [['build', 'office', '--out', '.'], /^Everything in \. gets published.*\n$/],
])('%j is one line, with no stack trace', (args, message) => {
  expect(guide(new Office().root, ...args)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(message),
  });
});

describe('check', () => {
  const sample = () => JSON.parse(readFileSync(SAMPLE_FILES.v3, 'utf8'));
  const folderWith = (bundle) =>
    new Office({ 'bundle.json': JSON.stringify(bundle) }).folder;

  test('accepts a bundle, saying what a phone would drop', () => {
    const bundle = sample();
    bundle.facilities[0].lat *= -1;
    bundle.activities[0].hostExhibitorId = 'nobody';
    const folder = folderWith(bundle);
    const { status, stdout } = guide(folder, 'check', 'bundle.json');
    expect(status).toBe(0);
    expect(stdout).toMatch(
      /^Accepted.*Dropped.*facilities\[0\].*outside mapBounds.*Kept.*"nobody"/s,
    );
    expect(
      JSON.parse(guide(folder, 'check', 'bundle.json', '--json').stdout),
    ).toMatchObject({
      accepted: true,
      kept: {
        exhibitors: bundle.exhibitors.length,
        facilities: bundle.facilities.length - 1,
        activities: bundle.activities.length,
      },
      problems: [{ effect: 'dropped' }, { effect: 'unlinked' }],
    });
  });

  test('rejects one with exit code 1, naming the place and the cause', () => {
    const bundle = sample();
    bundle.exhibitors[1].id = bundle.exhibitors[0].id;
    expect(guide(folderWith(bundle), 'check', 'bundle.json')).toMatchObject({
      status: 1,
      stdout: expect.stringMatching(
        /^Rejected.*exhibitors\[1\]\.id.*repeats the id/s,
      ),
    });
  });

  test('rejects a file that is too large, or is not UTF-8', () => {
    const file = join(new Office().root, 'bundle.json');
    writeFileSync(file, '{"name": "Café"}', 'latin1');
    expect(checkBundleFile(file).problems[0].message).toContain('not UTF-8');
    truncateSync(file, 25_000_001);
    expect(checkBundleFile(file).problems[0].message).toContain(
      'limit of 25 MB',
    );
  });
});

test('the sample event comes back whole from its workbook and KML', async () => {
  const sample = loadBundleFile(SAMPLE_FILES.v4);
  const office = new Office({
    'Event.csv': null,
    'Exhibitors.csv': null,
    'Plan.kml': null,
  });
  await writeOfficeFolder(office.folder, sample);
  const built = office.build();

  const facts = ({ exhibitors, facilities, activities, notices }) =>
    [
      ...exhibitors.map((it) => [
        it.name,
        it.description,
        it.keywords,
        it.phone,
        it.website,
        it.categoryIds.length,
      ]),
      ...facilities.map((it) => [it.name, it.type, it.lat, it.lng, it.note]),
      ...activities.map((it) => [
        it.title,
        it.day,
        it.start,
        it.end,
        it.locationName,
        !it.cancelled,
        !it.hostExhibitorId,
      ]),
      ...notices.map((it) => [it.title, it.body, it.expiresAt]),
    ]
      .map(String)
      .sort();
  expect(facts(built)).toEqual(facts(sample.content));
  expect(built.sitePlan).toEqual(sample.sitePlan);

  const pins = new Map(
    built.exhibitors.flatMap(sitesOf).map((site) => [site.siteNumber, site]),
  );
  const gaps = sample.content.exhibitors
    .flatMap(sitesOf)
    .map((site) => metresBetween(site, pins.get(site.siteNumber)));
  expect(Math.max(...gaps)).toBeLessThan(10);
});
