import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/app';
import { aBundle, anExhibitor } from '../support/bundles';
import { textsLike } from './reading';

test('lists A–Z under letters, with digits first', async () => {
  const names = ['Zed', 'acme', '4x4 Hire', 'Ácacia', 'Bore'];
  await launchApp({
    bundle: aBundle({
      exhibitors: names.map((it) => anExhibitor(it)),
      activities: [],
    }),
  });
  expect(
    textsLike(new RegExp(`^([#A-Z]|${names.join('|')})$`)).join(' '),
  ).toContain('# 4x4 Hire A Ácacia acme B Bore Z Zed');
});

test('an empty category says so, and offers the way back', async () => {
  const app = await launchApp();
  await app.tap('Show all categories');
  await app.tap('Cancel');
  await app.tap('Irrigation');
  expect(screen.getByText('No exhibitors in this category')).toBeVisible();

  await app.tap('Show all exhibitors');
  expect(screen.getByText('Mulga Ag')).toBeVisible();
});

test('the detail screen has the facts, the map and the hosted activities', async () => {
  const app = await launchApp();
  await app.tap('Mulga Ag, Livestock, Tractors, M 12');
  await app.advance(1000);
  [
    'M 12',
    'Livestock · Tractors',
    'Balers, feeders and compact tractors.',
  ].forEach((text) => expect(screen.getByText(text)).toBeVisible());

  await app.tap(/^Baler demo, Tue 21 Sep · 12:00–12:30 pm/);
  expect(screen.getByText('Hosted by')).toBeVisible();
  expect(app.phone.seen).toMatchObject({ locationPrompts: 0, gpsWatches: 0 });
});

test('calls, opens the website, and shares without the private note', async () => {
  const firm = anExhibitor('Tine & Disc', {
    phone: '(02) 5550 1234',
    website: 'example.com/a?b=1',
  });
  const app = await launchApp({
    bundle: aBundle({ exhibitors: [firm], activities: [] }),
  });
  await app.tap(/^Tine & Disc,/);
  await app.type('My note', 'Will take $900');
  await app.tap('Call (02) 5550 1234');
  await app.tap(/^Website /);
  await app.tap('Share this exhibitor');

  expect(app.phone.seen.addresses).toEqual([
    'tel:0255501234',
    'https://example.com/a?b=1',
  ]);
  expect(app.phone.seen.shares[0].text.split('\n')).toEqual([
    'Tine & Disc',
    'Site A 1',
    '(02) 5550 1234',
    'https://example.com/a?b=1',
    'Test Field Days',
    'headland://exhibitor/tine-disc',
  ]);

  await app.set({ opensAddresses: false });
  await app.tap('Call (02) 5550 1234');
  expect(
    screen.getByText('This phone has no app to open that'),
  ).toBeOnTheScreen();
});

test('a star that cannot be saved stays empty, and says why', async () => {
  const app = await launchApp();
  await app.set({ diskFull: true });
  await app.tap('Favourite Mulga Ag');
  expect(screen.getByLabelText('Favourite Mulga Ag')).not.toBeChecked();
  expect(screen.getByText('Couldn’t save your favourite')).toBeOnTheScreen();
});
