import { differencesBetween, listingOf } from '../../src/domain/changes';
import { anActivity, anExhibitor, at } from '../support/bundles';

const between = (before, changes) =>
  differencesBetween(listingOf(before), listingOf({ ...before, ...changes }));

test('a new description, or a pin nudged a few metres, is no change', () => {
  expect(
    between(anExhibitor('Firm'), { description: 'New', ...at(10, 0) }),
  ).toEqual([]);
});

test('listing the same sites in another order is no change', () => {
  const [a, b] = [
    { siteNumber: 'A 1', ...at(0, 0) },
    { siteNumber: 'B 2', ...at(300, 0) },
  ];
  expect(
    between(anExhibitor('Firm', { ...a, otherSites: [b] }), {
      ...b,
      otherSites: [a],
    }),
  ).toEqual([]);
});

test('a move under the same site number says how far', () => {
  expect(between(anExhibitor('Firm'), at(120, 0))).toEqual([
    {
      kind: 'moved',
      was: 'Site A 1',
      now: 'Site A 1, 120 m from where it was',
    },
  ]);
});

test('a cancellation is the only news, and so is its reversal', () => {
  const talk = anActivity('Talk');
  expect(between(talk, { cancelled: true, start: '09:00' })).toEqual([
    { kind: 'cancelled', was: 'Tue 21 Sep · 11:00–11:30 am', now: 'Cancelled' },
  ]);
  expect(
    between({ ...talk, cancelled: true }, { cancelled: false }),
  ).toMatchObject([{ kind: 'restored' }]);
});
