import fc from 'fast-check';
import { distanceLabel, walkingMinutes } from '../../src/domain/distance';
import { qualityOf } from '../../src/domain/fix';
import {
  bearingBetween,
  metresBetween,
  offsetBy,
  turnBetween,
  wrap360,
} from '../../src/domain/geo';
import { CENTRE } from '../support/bundles';

test('the reference walk is 143.67 m at 39.29°', () => {
  const target = { lat: -35.099, lng: 147.001 };
  expect(metresBetween(CENTRE, target)).toBeCloseTo(143.67, 2);
  expect(bearingBetween(CENTRE, target)).toBeCloseTo(39.29, 2);
  expect(bearingBetween(target, CENTRE)).toBeCloseTo(219.29, 2);
  expect(walkingMinutes(143.67)).toBe(2);
});

test.each([
  [2.4, '0 m'],
  [2.5, '5 m'],
  [143.67, '145 m'],
  [997.4, '995 m'],
  [997.5, '1.0 km'],
  [1049, '1.0 km'],
  [1150, '1.2 km'],
  [12_345, '12.3 km'],
])('%d metres reads %s', (metres, label) => {
  expect(distanceLabel(metres)).toBe(label);
});

test('a turn is never over half a circle, and ends facing the right way', () => {
  const angle = fc.integer({ min: -1000, max: 1000 });
  fc.assert(
    fc.property(angle, angle, (from, to) => {
      const turn = turnBetween(from, to);
      expect(Math.abs(turn)).toBeLessThanOrEqual(180);
      expect(wrap360(from + turn)).toBe(wrap360(to));
    }),
    { seed: 1 },
  );
});

test('an offset across a site agrees with the haversine distance', () => {
  const metres = fc.integer({ min: -1500, max: 1500 });
  fc.assert(
    fc.property(metres, metres, (east, north) => {
      const moved = offsetBy(CENTRE, east, north);
      expect(metresBetween(CENTRE, moved)).toBeCloseTo(
        Math.hypot(east, north),
        0,
      );
    }),
    { seed: 2 },
  );
});

test('a fix is good only while it is both recent and accurate', () => {
  const fix = { ...CENTRE, accuracy: 5, time: 0 };
  expect(qualityOf(null, 0)).toBe('none');
  expect(qualityOf(fix, 29_000)).toBe('good');
  expect(qualityOf(fix, 30_000)).toBe('stale');
  expect(qualityOf({ ...fix, accuracy: 60 }, 0)).toBe('poor');
});
