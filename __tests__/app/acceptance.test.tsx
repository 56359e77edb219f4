import { screen } from '@testing-library/react-native';
import { offsetBy } from '../../src/domain/geo';
import { MINUTE, SECOND } from '../../src/domain/time';
import { launchApp, type TestApp } from '../support/app';
import { BOREE_CREEK, aBundle, anExhibitor } from '../support/bundles';
import { textsLike } from './reading';

const { exhibitors, activities } = aBundle();
const EXHIBITORS = exhibitors.map(({ name }) => name);
const SESSIONS = activities.map(({ title }) => title);

const namesOnScreen = (names: string[]) =>
  textsLike(new RegExp(`^(${names.join('|')})$`));

async function openCompass(app: TestApp) {
  await app.tap('Boree Creek Tractors');
  await app.tap('Compass');
  await app.advance(2 * SECOND);
}

async function writeFeedback(app: TestApp, message: string) {
  await app.tap('More');
  await app.tap('Feedback');
  await app.type('Message', message);
}

test('1. Offline browsing', async () => {
  const app = await launchApp();
  await app.set({ online: false });
  app.host.requests.length = 0;
  await app.restart();

  await app.tap('Tractors');
  await app.tap('Boree Creek Tractors');

  expect(screen.getByText(/^New and used tractors/)).toBeVisible();
  expect(app.map()).toMatchObject({
    interactive: false,
    camera: { centre: BOREE_CREEK },
  });
  expect(app.host.requests).toEqual([]);
  expect(app.phone.seen).toMatchObject({ warnings: [], mapConnected: false });
});

test('2. Category filter', async () => {
  const app = await launchApp();
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  expect(namesOnScreen(EXHIBITORS)).toEqual(EXHIBITORS);

  await app.tap('Tractors');

  expect(namesOnScreen(EXHIBITORS)).toEqual([
    'Boree Creek Tractors',
    'Mulga Ag',
  ]);
});

test('3. Compass bearing', async () => {
  const app = await launchApp({
    conditions: { position: { lat: -35.1, lng: 147 }, heading: 0 },
  });

  await openCompass(app);

  expect(screen.getByLabelText('Arrow at 39 degrees')).toBeVisible();
  // 143.67 m, to the nearest 5.
  expect(screen.getByText('145 m')).toBeVisible();
});

test('4. Arrival', async () => {
  const app = await launchApp();
  await openCompass(app);
  expect(screen.queryByText('You have arrived')).toBeNull();

  await app.set({ position: offsetBy(BOREE_CREEK, 0, -10) });

  expect(screen.getByText('You have arrived')).toBeVisible();
});

test('5. Nearby facilities', async () => {
  const app = await launchApp({ conditions: { locationAccess: 'granted' } });

  await app.tap('More');
  await app.tap('Nearby facilities');
  await app.tap('Toilets');

  const rows = [
    ['Arena toilets', '50 m'],
    ['Pavilion toilets', '120 m'],
    ['Gate toilets', '300 m'],
  ].flat();
  expect(namesOnScreen(rows)).toEqual(rows);
});

test('6. Location denied', async () => {
  const app = await launchApp({ conditions: { locationAccess: 'blocked' } });

  await openCompass(app);

  expect(screen.getByText('Allow location to get directions')).toBeVisible();
  expect(app.map().camera.centre).toMatchObject(BOREE_CREEK);
  await app.tap('Open settings');
  expect(app.phone.seen).toMatchObject({
    settingsOpened: ['location'],
    gpsWatches: 0,
    warnings: [],
  });
});

test('7. Favourites filter', async () => {
  const app = await launchApp();
  await app.tap('Schedule');
  expect(namesOnScreen(SESSIONS)).toContain('Baler demo');

  await app.tap(/^Favourite Dog trials/);
  await app.tap(/^Favourite Wool parade/);
  await app.tap('Favourites');
  expect(namesOnScreen(SESSIONS)).toEqual(['Dog trials', 'Wool parade']);

  await app.restart();
  await app.tap('Schedule');
  await app.tap('Favourites');
  expect(namesOnScreen(SESSIONS)).toEqual(['Dog trials', 'Wool parade']);
});

test('8. Activity at an exhibitor site', async () => {
  const { lat, lng } = exhibitors.find(({ id }) => id === 'mulga-ag')!;
  const app = await launchApp();
  await app.tap('Schedule');
  await app.tap('Baler demo');

  await app.tap('Mulga Ag');
  expect(screen.getByText(/^Balers, feeders/)).toBeVisible();

  await app.tap('Back');
  await app.tap('Show on map');
  expect(app.map()).toMatchObject({
    interactive: true,
    camera: { centre: { lat, lng } },
  });
  expect(screen.getByText('Mulga Ag')).toBeOnTheScreen();
});

test('9. Feedback outbox', async () => {
  const message = 'More shade at the dog trials, please.';
  const app = await launchApp();
  await app.set({ online: false });

  await writeFeedback(app, message);
  await app.tap('Submit');
  expect(screen.getByText('Saved – will send when online')).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeVisible();
  expect(app.host.received).toEqual([]);

  await app.set({ online: true });
  await app.advance(MINUTE);
  expect(screen.getByText('Sent')).toBeVisible();
  expect(app.host.received).toMatchObject([{ topic: 'event', message }]);
});

test('10. Feedback validation', async () => {
  const app = await launchApp();

  await writeFeedback(app, 'Great');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  expect(screen.getByText(/^Write at least 10 characters/)).toBeVisible();
});

test('11. Content update', async () => {
  const app = await launchApp();
  await app.tap('Favourite Acacia Fencing');
  app.host.publish(
    aBundle({
      version: '4',
      exhibitors: [...exhibitors.slice(1), anExhibitor('Late Break Seeds')],
    }),
  );

  await app.tap('More');
  await app.tap('Update guide');

  await app.tap('Exhibitors');
  expect(screen.getByText('Late Break Seeds')).toBeVisible();
  expect(screen.queryByText('Acacia Fencing')).toBeNull();
  await app.tap('More');
  await app.tap('Favourites');
  expect(screen.getByText('1 item no longer listed')).toBeVisible();
});

test('12. Search', async () => {
  const app = await launchApp();
  await app.tap('Search');

  await app.type('Search the guide', 'wa');

  expect(namesOnScreen(['Facilities', 'Refill station'])).toEqual([
    'Facilities',
    'Refill station',
  ]);
});
