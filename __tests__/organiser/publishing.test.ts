import fs from 'node:fs';
import { join } from 'node:path';
import { buildGuide } from '../../organiser/build/buildGuide';
import { isNewerVersion } from '../../src/domain/bundle/version';
import { EVENT, Office } from './office';

const MOVED = { 'Exhibitors.csv': 'Name,Site\nMulga Ag,A3\nWool,B7' };

afterEach(() => jest.restoreAllMocks());

test('the version comes from the build time, and version.json is put in place last', () => {
  const rename = jest.spyOn(fs, 'renameSync');
  const office = new Office();
  expect(office.build().version).toBe('20270901.20404.5');
  const names = [
    'bundle-20270901.20404.5.json',
    'map-pack.json',
    'version.json',
  ];
  expect(Object.keys(office.published())).toEqual(names);
  expect(rename.mock.calls.map(([, to]) => to)).toEqual(
    names.map((it) => join(office.out, it)),
  );
});

test('an unchanged guide keeps its version and its files', () => {
  const office = new Office({ 'Notices.csv': 'Title,Body\nGate 2,Closed' });
  office.build();
  const before = office.published();
  office.save({
    'Exhibitors.csv': 'Stand,Company\nA2,Tine & Disc\nA1,Mulga Ag',
  });
  expect(office.run().built.unchanged).toBe(true);
  expect(office.published()).toEqual(before);
});

test('a changed guide passes every version in the folder, even if the clock went back', () => {
  const office = new Office();
  const { version } = office.build();
  office.now -= 86_400_000;
  expect(isNewerVersion(office.save(MOVED).build().version, version)).toBe(
    true,
  );
  fs.writeFileSync(join(office.out, 'bundle-30000000.0.0.json'), '');
  expect(
    office.save({ 'Exhibitors.csv': 'Name,Site\nWool,B7' }).build().version,
  ).toBe('30000000.0.1');
});

test('a build says what was added, changed and removed', () => {
  const office = new Office();
  office.build();
  const { changes, event } = office
    .save({
      ...MOVED,
      'Event.csv': [['Name', 'Boree Show'], ...EVENT.slice(1)],
    })
    .build();
  expect(event.id).toBe('2027');
  expect(changes).toEqual({
    added: ['Exhibitor "Wool" (B7)'],
    changed: [
      'Event: name, map area',
      'Exhibitor "Mulga Ag" (A3): site, position; was "Mulga Ag" (A1)',
    ],
    removed: ['Exhibitor "Tine & Disc" (A2)'],
  });
});

test('a build with a problem changes nothing, and makes no folder', () => {
  const broken = { 'Exhibitors.csv': 'Name,Site\nMulga Ag,Z9' };
  const office = new Office();
  office.build();
  const before = office.published();
  expect(office.save(broken).problems()).toHaveLength(1);
  expect(office.published()).toEqual(before);
  const fresh = new Office(broken);
  expect([fresh.problems().length, fs.existsSync(fresh.out)]).toEqual([
    1,
    false,
  ]);
});

test.each([
  ['writeFileSync', 1],
  ['writeFileSync', 3],
  ['renameSync', 1],
  ['renameSync', 3],
])('nor does one whose %s number %i fails', (method, failing) => {
  const office = new Office();
  office.build();
  const before = office.published();
  office.save({ ...MOVED, 'Event.csv': [...EVENT, ['Max zoom', 17]] });
  const real = fs[method];
  let calls = 0;
  jest.spyOn(fs, method).mockImplementation((...args) => {
    if (++calls === failing) {
      throw new Error('The disk is full');
    }
    return real(...args);
  });
  expect(() => office.run()).toThrow('The disk is full');
  expect(office.published()).toEqual(before);
});

test('the spreadsheets are never put in the folder that gets published', () => {
  const { folder, root } = new Office();
  expect(() => buildGuide(folder, folder, new Date())).toThrow(
    'Choose another folder',
  );
  expect(() => buildGuide(folder, root, new Date())).toThrow(
    'Choose another folder',
  );
});
