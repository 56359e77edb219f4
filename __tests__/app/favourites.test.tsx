import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/app';
import { aBundle, anExhibitor, at } from '../support/bundles';
import { textsLike } from './reading';

const NAMES = /^(Acacia Fencing|Boree Creek Tractors|Mulga Ag)$/;

async function openFavourites(app) {
  await app.tap('More');
  await app.tap(/^Favourites,/);
}

async function noteMulga(app, text) {
  await app.tap(/^Mulga Ag,/);
  await app.type('My note', text);
}

test('an empty list says how to fill it', async () => {
  await openFavourites(await launchApp());
  expect(
    screen.getByText('Tap ★ to save exhibitors and sessions'),
  ).toBeVisible();
});

test('sorts nearest first only once location is allowed, and never asks for it', async () => {
  const app = await launchApp();
  for (const name of ['Mulga Ag', 'Boree Creek Tractors', 'Acacia Fencing']) {
    await app.tap(`Favourite ${name}`);
  }
  await openFavourites(app);
  expect(textsLike(NAMES)).toEqual([
    'Acacia Fencing',
    'Boree Creek Tractors',
    'Mulga Ag',
  ]);
  expect(screen.queryByText('Nearest first')).toBeNull();

  await app.set({
    foreground: false,
    locationAccess: 'granted',
    position: at(-100, -200),
  });
  await app.set({ foreground: true });
  expect(app.phone.seen.gpsWatches).toBe(0);
  await app.tap('Nearest first');
  await app.advance(1000);
  expect(textsLike(NAMES)).toEqual([
    'Mulga Ag',
    'Acacia Fencing',
    'Boree Creek Tractors',
  ]);
  expect(screen.getByText('55 m · Livestock · Tractors')).toBeVisible();

  await app.tap('Back');
  expect(app.phone.seen).toMatchObject({ gpsWatches: 0, locationPrompts: 0 });
});

test('ticks and notes outlast a restart, and are shared as plain text', async () => {
  const app = await launchApp();
  await app.tap('Favourite Acacia Fencing');
  await noteMulga(app, 'O’Neil’s "price": <$9,000> 🚜');
  await app.tap(/^Favourite Baler demo/);
  await app.tap('Back');
  await openFavourites(app);
  await app.tap('Visited Acacia Fencing');

  await app.restart();
  await openFavourites(app);
  expect(screen.getByText('1 of 1 visited')).toBeVisible();
  await app.tap('Share my list with its notes');
  expect(app.phone.seen.shares[0].text.split('\n\n')).toEqual([
    'My list for Test Field Days',
    'EXHIBITORS',
    'Acacia Fencing\nSite F 508\nVisited',
    'Mulga Ag\nSite M 12\nNote: O’Neil’s "price": <$9,000> 🚜',
    'SESSIONS',
    'Baler demo\nTue 21 Sep · 12:00–12:30 pm\nSite M 12',
  ]);
});

test('a note that a full phone refuses says so, and is saved once there is room', async () => {
  const app = await launchApp();
  await app.set({ diskFull: true });
  await noteMulga(app, 'Quoted $9,000');
  expect(screen.getByText('Not saved. The phone may be full.')).toBeVisible();

  await app.set({ diskFull: false });
  await app.tap('Save it again');
  await app.restart();
  await app.tap(/^Mulga Ag,/);
  expect(screen.getByLabelText('My note')).toHaveDisplayValue('Quoted $9,000');
});

test('a note stays readable after its exhibitor leaves the guide', async () => {
  const app = await launchApp();
  await noteMulga(app, 'Quoted $9,000');
  app.host.publish(aBundle({ version: 4, exhibitors: [anExhibitor('Other')] }));
  await app.restart();
  await openFavourites(app);
  expect(textsLike(/Mulga|Left|Quoted/)).toEqual([
    'Mulga Ag',
    'Left the guide · Site M 12',
    'Quoted $9,000',
  ]);

  await app.tap('Delete note');
  await app.tap('Delete');
  expect(screen.queryByText('Quoted $9,000')).toBeNull();
});

test('field case 7: next year’s holder of an id inherits neither star nor note', async () => {
  const app = await launchApp();
  await noteMulga(app, 'Quoted $9,000');
  await app.tap('Favourite Mulga Ag');
  app.host.publish(
    aBundle({
      version: 4,
      event: { id: '2028', name: 'Next year' },
      exhibitors: [anExhibitor('Newcomer', { id: 'mulga-ag' })],
    }),
  );
  await app.restart();
  await app.tap(/^Newcomer,/);
  expect(screen.getByLabelText('Favourite Newcomer')).not.toBeChecked();
  expect(screen.getByLabelText('My note')).toHaveDisplayValue('');

  await app.tap('Back');
  await openFavourites(app);
  await app.tap('Show 1 note');
  expect(textsLike(/Mulga|Newcomer|Quoted|no longer/)).toEqual([
    'Mulga Ag',
    'Quoted $9,000',
  ]);
});
