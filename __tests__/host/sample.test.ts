import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { makeEvent } from '../../dev/sample/event';
import { SAMPLE_FILES } from '../../dev/sample/files';
import { reviseEvent } from '../../dev/sample/revision';
import { validateBundle } from '../../src/domain/bundle/validate';
import { groupInto, indexById } from '../../src/domain/collections';
import { FACILITY_TYPES } from '../../src/domain/facilityTypes';
import { metresBetween } from '../../src/domain/geo';

const v3 = makeEvent();
const v4 = reviseEvent(v3);
const shapes = groupInto(v3.sitePlan.features, (shape) => [
  shape.properties.name,
]);

function cornersOf(name: string) {
  const { geometry } = shapes.get(name)![0];
  const line =
    geometry.type === 'Polygon'
      ? geometry.coordinates[0]
      : (geometry.coordinates as number[][]);
  return line.map(([lng, lat]) => ({ lat, lng }));
}

/** The middle of the rectangle from one shape to another. */
function middleOf(first: string, last = first) {
  const corners = [first, last].flatMap((name) => cornersOf(name).slice(0, 4));
  const mean = (axis: 'lat' | 'lng') =>
    corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
  return { lat: mean('lat'), lng: mean('lng') };
}

describe.each([
  ['v3', v3],
  ['v4', v4],
] as const)('%s', (name, event) => {
  test('is what the generator makes, valid and small', () => {
    const text = readFileSync(SAMPLE_FILES[name], 'utf8');
    expect(JSON.parse(text)).toEqual(event);
    expect(validateBundle(event).problems).toEqual([]);
    expect(gzipSync(text).length).toBeLessThan(250_000);
  });

  test('has each pin on its own site', () => {
    const sites = event.exhibitors.flatMap((one) => [
      one,
      ...(one.otherSites ?? []),
    ]);
    const numbers = sites.map(({ siteNumber }) => siteNumber);
    expect(new Set(numbers).size).toBe(sites.length);
    const astray = sites.filter((site) => {
      const [row, first, last = first] = site.siteNumber.split(/[ –]/);
      return (
        row !== 'P' &&
        metresBetween(site, middleOf(`${row} ${first}`, `${row} ${last}`)) > 1
      );
    });
    expect(astray).toEqual([]);
  });

  test('has hosted activities at their hosts', () => {
    const hosts = indexById(event.exhibitors);
    const hosted = event.activities.filter((one) => one.hostExhibitorId);
    expect(hosted.length).toBeGreaterThan(30);
    for (const { hostExhibitorId, lat, lng } of hosted) {
      expect(hosts.get(hostExhibitorId!)).toMatchObject({ lat, lng });
    }
  });
});

test('the sample is a real event’s size and shape', () => {
  const { exhibitors, categories, facilities, activities } = v3;
  expect(
    [exhibitors, categories, facilities, activities].map((all) => all.length),
  ).toEqual([900, 30, 80, 149]);
  expect(new Set(facilities.map(({ type }) => type))).toEqual(
    new Set(FACILITY_TYPES),
  );
  expect(groupInto(exhibitors, (one) => one.categoryIds).size).toBe(30);
  const pavilion = middleOf('Country Living Pavilion');
  expect(
    exhibitors.filter((one) => metresBetween(one, pavilion) < 1),
  ).toHaveLength(128);
  const mention = (text: unknown) => /coffee/i.test(String(text));
  expect(exhibitors.filter((one) => mention(one.keywords))).toHaveLength(23);
  expect(exhibitors.filter((one) => mention(one.name))).toEqual([]);
});

test('the compass’s worked example runs from a lane to an exhibitor', () => {
  const start = { lat: -35.1, lng: 147 };
  const [east, west] = cornersOf('Ewe Lane');
  expect(metresBetween(east, start) + metresBetween(start, west)).toBeCloseTo(
    metresBetween(east, west),
  );
  expect(v3.exhibitors[0]).toMatchObject({
    name: 'Boree Creek Tractors',
    lat: -35.099,
    lng: 147.001,
  });
});

test('version 4 removes, adds, moves, retimes and cancels', () => {
  const [before, after] = [v3, v4].map((event) => indexById(event.exhibitors));
  const inBoth = (id: string) => [before, after].map((all) => all.has(id));
  expect(inBoth('bulloak-boots')).toEqual([true, false]);
  expect(inBoth('late-break-seeds')).toEqual([false, true]);
  expect(after.get('acacia-ridge-fencing')?.siteNumber).toBe('J 824');
  const planned = indexById(v3.activities);
  expect(
    v4.activities.filter(({ id, start }) => planned.get(id)?.start !== start),
  ).toHaveLength(3);
  expect(v4.activities.filter(({ cancelled }) => cancelled)).toHaveLength(2);
  expect([v3.notices, v4.notices?.length]).toEqual([undefined, 1]);
});

test.each([
  [0.009, 10],
  [2.5, 2823],
  [10, 11_290],
])('scale %d makes a valid event of %i records', (scale, records) => {
  const event = makeEvent({ scale, seed: 5 });
  const { exhibitors, facilities, activities } = event;
  expect(exhibitors.length + facilities.length + activities.length).toBe(
    records,
  );
  expect(new Set(exhibitors.map(({ name }) => name)).size).toBe(
    exhibitors.length,
  );
  expect(validateBundle(event).problems).toEqual([]);
});
