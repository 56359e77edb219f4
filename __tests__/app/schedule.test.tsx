import { screen } from '@testing-library/react-native';
import { MINUTE } from '../../src/domain/time';
import { launchApp } from '../support/app';
import { DAYS, aBundle, anActivity, at, eventTime } from '../support/bundles';
import { textsLike } from './reading';

async function openSchedule(activities?, now?) {
  const app = await launchApp({
    now,
    bundle: aBundle(activities && { activities }),
  });
  await app.tap('Schedule');
  return app;
}

const item = (title) => screen.getByLabelText(new RegExp(`^${title},`));

test('states follow the clock, in words', async () => {
  const app = await openSchedule([
    anActivity('Talk', { start: '10:45', end: '11:00' }),
  ]);
  expect(item('Talk')).toHaveAccessibleName('Talk, Main Arena, 10:45–11:00 am');
  await app.advance(5 * MINUTE);
  expect(item('Talk')).toHaveTextContent(/On now/);
  await app.advance(15 * MINUTE);
  expect(item('Talk')).toHaveTextContent(/Ended/);
});

test('opens on today, moves on overnight, and says when a day is empty', async () => {
  const app = await openSchedule(undefined, eventTime('09:00', DAYS[1]));
  expect(screen.getByLabelText('Wed 22')).toBeChecked();
  expect(screen.getByText('Ute muster')).toBeVisible();

  await app.set({ foreground: false });
  app.phone.clock.setTo(eventTime('08:00', DAYS[2]));
  await app.set({ foreground: true });
  expect(screen.getByLabelText('Thu 23')).toBeChecked();
  expect(screen.getByText('No sessions this day')).toBeVisible();
});

test('all-day items have their own group, and neither they nor cancelled ones are on now', async () => {
  await openSchedule([
    anActivity('Nursery', { start: '00:00', end: '23:59' }),
    anActivity('Drone', { start: '10:30', cancelled: true }),
    anActivity('Talk', { start: '10:35' }),
  ]);
  expect(textsLike(/^(On |Through|Nursery|Drone|Talk|Cancelled)/)).toEqual([
    'On all day',
    'Nursery',
    'On today',
    'Through the day',
    'Drone',
    'Cancelled',
    'Talk',
    'On now',
  ]);
});

test('starred sessions warn of overlaps and walks, and the next one counts down', async () => {
  const app = await openSchedule([
    anActivity('Soil'),
    anActivity('Wool', { start: '11:15', end: '12:00' }),
    anActivity('Dogs', { start: '12:02', end: '12:30', ...at(400, 0) }),
  ]);
  await app.tap('Favourite Soil');
  await app.tap('Favourite Dogs');
  expect(textsLike(/^(Overlaps|Too far)/)).toEqual([]);

  await app.tap('Favourite Wool');
  expect(textsLike(/^(Overlaps|Too far)/)).toEqual([
    'Overlaps Wool',
    'Overlaps Soil (and 1 more)',
    'Too far from Wool: 6 min walk, 2 min between',
  ]);
  expect(
    screen.getByLabelText('Your next session starts in 20 min: Soil'),
  ).toBeVisible();
  await app.advance(21 * MINUTE);
  expect(
    screen.getByLabelText('Your next session starts in 14 min: Wool'),
  ).toBeVisible();
});

test('an activity lists its other times, and can be shared', async () => {
  const app = await openSchedule(
    DAYS.map((day) => anActivity('Dog trials', { id: day, day })),
  );
  await app.tap(/^Dog trials,/);
  expect(textsLike(/ Sep · /)).toEqual(
    ['Tue 21', 'Wed 22', 'Thu 23'].map((day) => `${day} Sep · 11:00–11:30 am`),
  );

  await app.tap(/^Wed 22 Sep/);
  await app.tap('Share this activity');
  expect(app.phone.seen.shares[0].text).toBe(
    'Dog trials\nWed 22 Sep · 11:00–11:30 am\nMain Arena\nTest Field Days\nheadland://activity/2027-09-22',
  );
});
