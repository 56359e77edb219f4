import fc from 'fast-check';
import { runInAction } from 'mobx';
import { FACILITY_TYPES } from '../../src/domain/facilityTypes';
import { offsetBy } from '../../src/domain/geo';
import { ZOOMS, metresPerPoint } from '../../src/map/camera';
import { gatherMarkers, pinsOf, sharesSpot } from '../../src/map/markers';
import {
  CENTRE,
  activity,
  at,
  exhibitor,
  facility,
  guideOf,
  mapOf,
  planOf,
  polygon,
  propertiesIn,
  spot,
} from './fixtures';

const SEEDED = { seed: 2027, numRuns: 150 };
const points = (count, zoom) => count * metresPerPoint(zoom, CENTRE.lat);

test('100 exhibitors at one point are one marker with a count, which lists all 100', () => {
  const exhibitors = Array.from({ length: 100 }, (_, n) =>
    exhibitor(`${n}`, CENTRE),
  );
  const { map } = mapOf({ exhibitors });

  expect(propertiesIn(map.sources.pins)).toMatchObject([{ form: 'crowd' }]);
  expect(propertiesIn(map.sources.pinsLabels)).toMatchObject([{ count: 100 }]);
  map.tap(CENTRE, 15);
  expect(map.selected).toBeNull();
  expect(map.listed.map(({ id }) => id)).toEqual(
    exhibitors.map(({ id }) => id),
  );
});

test('a shared marker is named after the pavilion that it stands in', () => {
  const corners = [
    [-9, -9],
    [90, -9],
    [90, 9],
    [9, 9],
    [9, 90],
    [-9, 90],
  ];
  const stalls = [CENTRE, CENTRE, at(50, 50), at(50, 50)];
  const { map } = mapOf({
    exhibitors: stalls.map((point, n) => exhibitor(`${n}`, point)),
    sitePlan: planOf(polygon('building', 'Wool Pavilion', corners)),
  });

  map.tap(CENTRE, 18);
  expect(map.highlight.name).toBe('Wool Pavilion');
  map.tap(at(50, 50), 18);
  expect(map.highlight.name).toBe('');
});

test('a tap takes the nearest pin within a thumb, and closes the card beyond it', () => {
  const { map } = mapOf({
    exhibitors: [
      exhibitor('west', CENTRE),
      exhibitor('east', at(points(30, 18), 0)),
    ],
  });
  const tap = (east) => {
    map.tap(at(points(east, 18), 0), 18);
    return map.selected?.id;
  };

  expect([-25, -23, 14, 16, 53, 55].map(tap)).toEqual([
    undefined,
    'west',
    'west',
    'east',
    'east',
    undefined,
  ]);
});

test('an icon or a star takes a tap from the dots that it covers', () => {
  const starred = exhibitor('starred', at(200, 0));
  const { map, favourites } = mapOf({
    exhibitors: [
      exhibitor('a', at(10, 0)),
      exhibitor('b', at(210, 0)),
      starred,
    ],
    facilities: [facility('loo', 'toilet', CENTRE)],
  });
  runInAction(() => (favourites.exhibitors = [starred]));

  map.tap(at(10, 0), 15);
  expect(map.selected.id).toBe('loo');
  map.tap(at(210, 0), 15);
  expect(map.selected.id).toBe('starred');
  map.tap(at(10, 0), 18);
  expect(map.selected.id).toBe('a');
});

test('a pin whose layer is off takes no taps, unless it is the one being shown', () => {
  const { map } = mapOf({ facilities: [facility('loo', 'toilet', CENTRE)] });
  map.toggle('toilet');
  map.tap(CENTRE, 18);
  expect(map.selected).toBeNull();

  map.show({ kind: 'facility', id: 'loo' });
  map.tap(CENTRE, 18);
  expect(map.selected.id).toBe('loo');
});

describe('however places are crowded together', () => {
  const metres = fc.integer({ min: -60, max: 60 }).map((tenths) => tenths / 10);
  const somewhere = fc
    .tuple(metres, metres)
    .map(([east, north]) => at(east, north));
  const several = (make) =>
    fc
      .array(somewhere, { maxLength: 12 })
      .map((all) => all.map((point, n) => make(`${n}`, point)));
  const event = fc.record({
    exhibitors: several((id, point) =>
      exhibitor(id, point, {
        otherSites: [{ siteNumber: 'Yard', ...offsetBy(point, 3, +id) }],
      }),
    ),
    facilities: several((id, point) => facility(id, FACILITY_TYPES[id], point)),
    activities: several(activity),
  });

  test('each pin is in one marker, and no two markers share a spot', () => {
    fc.assert(
      fc.property(event, (content) => {
        const pins = pinsOf(guideOf(content));
        const markers = gatherMarkers(pins);
        const gathered = markers.flatMap((marker) => marker.pins);
        expect([gathered.length, new Set(gathered).size]).toEqual([
          pins.length,
          pins.length,
        ]);
        for (const marker of markers) {
          expect(marker.pins.every((pin) => sharesSpot(pin, marker))).toBe(
            true,
          );
          expect(
            markers.filter((other) => sharesSpot(other, marker)),
          ).toHaveLength(1);
        }
      }),
      SEEDED,
    );
  });

  test('every place can be reached by tapping near what is drawn', () => {
    const slip = fc
      .integer({ min: -10, max: 10 })
      .map((n) => points(n, ZOOMS.closest));
    const nameOf = ({ kind, id, siteNumber = '' }) =>
      `${kind} ${id} ${siteNumber}`;
    fc.assert(
      fc.property(
        event,
        several(spot),
        slip,
        slip,
        (content, spots, east, north) => {
          const { map } = mapOf(content, spots);
          const { pins, spots: flags } = map.sources;
          const reached = new Set();
          for (const { geometry } of [
            ...pins.data.features,
            ...flags.data.features,
          ]) {
            const [lng, lat] = geometry.coordinates;
            map.tap(offsetBy({ lat, lng }, east, north), ZOOMS.closest);
            const offered = map.selected ? [map.selected] : map.listed;
            offered.forEach((place) => reached.add(nameOf(place)));
          }
          expect(reached).toEqual(
            new Set([
              ...content.exhibitors.flatMap(({ id }) => [
                `exhibitor ${id} S ${id}`,
                `exhibitor ${id} Yard`,
              ]),
              ...content.facilities.map(({ id }) => `facility ${id} `),
              ...content.activities.map(({ id }) => `activity ${id} `),
              ...spots.map(({ id }) => `spot ${id} `),
            ]),
          );
        },
      ),
      SEEDED,
    );
  });
});
