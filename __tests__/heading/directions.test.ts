import {
  compassPointOf,
  directionOf,
  hasArrived,
} from '../../src/domain/heading/directions';

it.each([
  [0, 'Straight ahead', 'north'],
  [359, 'Straight ahead', 'north'],
  [39, 'Ahead and to your right', 'north-east'],
  [180, 'Behind you', 'south'],
  [-90, 'To your left', 'west'],
])('puts %i° into words', (angle, direction, point) => {
  expect(directionOf(angle, null)).toBe(direction);
  expect(compassPointOf(angle)).toBe(point);
});

it('keeps its words while the phone sways across a boundary', () => {
  expect(directionOf(28, 'Straight ahead')).toBe('Straight ahead');
  expect(directionOf(332, 'Straight ahead')).toBe('Straight ahead');
  expect(directionOf(31, 'Straight ahead')).toBe('Ahead and to your right');
});

it('arrives within 15 m on a good fix, and holds until 20 m', () => {
  expect(hasArrived(15, 'good', false)).toBe(true);
  expect(hasArrived(15.1, 'good', false)).toBe(false);
  expect(hasArrived(5, 'poor', false)).toBe(false);
  expect(hasArrived(20, 'poor', true)).toBe(true);
  expect(hasArrived(20.1, 'good', true)).toBe(false);
});
