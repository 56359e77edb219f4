import { screen } from '@testing-library/react-native';
import { MINUTE } from '../../src/domain/time';
import { launchApp } from '../support/app';
import { aBundle, at } from '../support/bundles';
import { textsLike } from './reading';

const edited = (records, edits) =>
  records.map((it) => ({ ...it, ...edits[it.id] }));

async function comeBackAfter(app, minutes) {
  await app.set({ foreground: false });
  await app.advance(minutes * MINUTE);
  await app.set({ foreground: true });
}

test('names each changed favourite, old and new, until it is dismissed', async () => {
  const app = await launchApp();
  await app.tap('Favourite Acacia Fencing');
  await app.tap('Schedule');
  await app.tap('Favourite Baler demo');
  await app.tap('Favourite Wool parade');
  const { exhibitors, activities } = aBundle();
  app.host.publish(
    aBundle({
      version: 4,
      exhibitors: edited(exhibitors, {
        'acacia-fencing': { siteNumber: 'J 8', ...at(9, 9) },
        'mulga-ag': { siteNumber: 'Z 1' },
      }),
      activities: edited(activities, {
        'baler-demo': { cancelled: true },
        'wool-parade': { start: '14:30' },
      }),
    }),
  );
  await comeBackAfter(app, 15);
  expect(
    screen.getByLabelText(/^Your next session .*: Wool parade$/),
  ).toBeVisible();

  await app.restart();
  await app.tap('3 favourites changed');
  [
    'Acacia Fencing, Moved to Site J 8, Was Site F 508',
    'Baler demo, Cancelled, Was Tue 21 Sep · 12:00–12:30 pm',
    'Wool parade, Now Tue 21 Sep · 2:30–3:00 pm, Was Tue 21 Sep · 2:15–3:00 pm',
  ].forEach((change) => expect(screen.getByLabelText(change)).toBeVisible());

  await app.tap('Dismiss changes');
  await app.restart();
  expect(screen.queryByText(/changed$/)).toBeNull();
});

test('an unread notice shows on every tab until it is read or expires', async () => {
  const publishedAt = '2027-09-21T07:30:00+10:00';
  const notices = [
    { id: 'gate', title: 'Gate 2 is closed', body: 'Use Gate 1.', publishedAt },
    {
      id: 'fog',
      title: 'Fog',
      body: '',
      publishedAt,
      expiresAt: '2027-09-21T11:00:00+10:00',
    },
  ];
  const app = await launchApp({ bundle: aBundle({ notices }) });
  expect(screen.getByText('2 new notices')).toBeVisible();
  await app.advance(20 * MINUTE);
  await app.tap('Schedule');
  await app.tap('Notice: Gate 2 is closed');
  expect(textsLike(/^(New|Use|Posted|Fog)/)).toEqual([
    'New',
    'Use Gate 1.',
    'Posted today, 7:30 am',
  ]);

  await app.restart();
  expect(screen.queryByText(/notice/i)).toBeNull();
  await app.tap('More');
  await app.tap(/^Notices,/);
  expect(textsLike(/^(New|Use)/)).toEqual(['Use Gate 1.']);
});

test('a failed check is told to whoever asked, and kept quiet on a return', async () => {
  const app = await launchApp();
  app.host.failures.version = 'timeout';
  const before = app.host.requests.length;
  await comeBackAfter(app, 15);
  expect(app.host.requests.slice(before)).toEqual(['version']);
  expect(screen.queryByText('Couldn’t check for updates')).toBeNull();

  await app.tap('More');
  await app.tap('Update guide, Last updated today, 10:40 am');
  expect(screen.getByText('Couldn’t check for updates')).toBeOnTheScreen();

  app.host.failures = {};
  await app.tap(/^Update guide/);
  expect(screen.getByText('The guide is up to date')).toBeOnTheScreen();
});
