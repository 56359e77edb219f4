import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../support/app';
import { aBundle, aFacility, at } from '../support/bundles';
import { textsLike } from './reading';
import { redrawnBy } from './redraws';

const BANNER = 'Location off – distances unavailable';
const names = () => textsLike(/ toilets$/).map((it) => it.split(' ')[0]);
const distances = () => textsLike(/^\d+ m$/);
const angles = () =>
  screen
    .queryAllByLabelText(/^Arrow at/)
    .map((it) => Number(it.props['aria-label'].split(' ')[2]))
    .sort((a, b) => a - b);

async function openToilets(conditions = {}, bundle = aBundle()) {
  const app = await launchApp({ conditions, bundle });
  await app.tap('More');
  await app.tap(/^Nearby facilities/);
  await app.tap('Toilets');
  await app.advance(1000);
  return app;
}

async function change(app, conditions) {
  await app.set(conditions);
  await app.advance(1000);
}

test('lists the nearest first, with arrows that follow the heading', async () => {
  const app = await openToilets();
  expect(names()).toEqual(['Arena', 'Pavilion', 'Gate']);
  expect(distances()).toEqual(['50 m', '120 m', '300 m']);
  expect(angles()).toEqual([0, 90, 180]);

  await app.set({ gpsSignal: false });
  expect(await redrawnBy(() => change(app, { heading: 30 }))).toEqual([
    'Pointing',
  ]);
  expect(angles()).toEqual([60, 150, 330]);
});

test('a step redraws the distances and arrows, and not the rows', async () => {
  const app = await openToilets();
  expect(await redrawnBy(() => change(app, { position: at(5, 5) }))).toEqual([
    'BearingArrow',
    'Pointing',
    'Way',
  ]);
});

test.each([
  ['pressIn', 'pressOut'],
  ['scrollBeginDrag', 'scrollEndDrag'],
])('rows hold still from %s until a moment after %s', async (down, up) => {
  const app = await openToilets();
  const touch = (event: string) =>
    app.run(() => fireEvent(screen.getByText('Arena toilets'), event));
  await touch(down);
  await change(app, { position: at(290, 0) });
  await app.advance(5000);
  expect(names()).toEqual(['Arena', 'Pavilion', 'Gate']);
  expect(distances()).toEqual(['295 m', '315 m', '10 m']);

  await touch(up);
  await app.advance(1000);
  expect(names()).toEqual(['Arena', 'Pavilion', 'Gate']);
  await app.advance(1500);
  expect(names()).toEqual(['Gate', 'Arena', 'Pavilion']);
});

test('GPS jitter midway between two does not swap them', async () => {
  const app = await openToilets({ position: at(0, -34) });
  await change(app, { position: at(0, -36) });
  expect(names()).toEqual(['Arena', 'Pavilion', 'Gate']);
  await change(app, { position: at(0, -40) });
  expect(names()).toEqual(['Pavilion', 'Arena', 'Gate']);
});

test.each([
  ['location is refused', { locationAnswer: 'denied' }],
  ['there is no fix yet', { gpsSignal: false }],
])('sorts by name under a banner while %s', async (_, conditions) => {
  const app = await openToilets(conditions);
  expect(screen.getByText(BANNER)).toBeVisible();
  expect(names()).toEqual(['Arena', 'Gate', 'Pavilion']);
  expect([...distances(), ...angles()]).toEqual([]);

  await app.set({
    foreground: false,
    locationAccess: 'granted',
    gpsSignal: true,
  });
  await change(app, { foreground: true });
  expect(screen.queryByText(BANNER)).toBeNull();
  expect(names()).toEqual(['Arena', 'Pavilion', 'Gate']);
});

test('gives points of the compass on a phone with no magnetometer', async () => {
  await openToilets({ hasMagnetometer: false });
  expect(textsLike(/^(north|south|east|west)$/)).toEqual([
    'north',
    'south',
    'east',
  ]);
  expect(angles()).toEqual([]);
});

test('offers the five types, then the others that the event has', async () => {
  const facilities = [
    aFacility('Cash', 'atm'),
    aFacility('St John', 'firstAid'),
  ];
  await openToilets({}, aBundle({ facilities }));
  expect(
    screen.getAllByRole('radio').map((it) => it.props.accessibilityLabel),
  ).toEqual(['Food', 'Drinks', 'Toilets', 'Water', 'Info', 'First aid', 'ATM']);
  expect(screen.getByText('Nothing listed under Toilets')).toBeVisible();
});

test('a row opens the facility, with the sensors off, and its arrow opens Compass', async () => {
  const app = await openToilets();
  await app.tap('Gate toilets');
  expect(screen.getByLabelText('Show on map')).toBeVisible();
  expect(app.phone.seen.sensorWatches).toBe(0);

  await app.tap('Back');
  await app.tap('Compass to Gate toilets, 300 m');
  await app.advance(1000);
  expect(angles()).toEqual([90]);
  expect(app.phone.seen.sensorWatches).toBe(1);
});

test('an event with no facilities says so, and runs no sensor', async () => {
  const app = await openToilets({}, aBundle({ facilities: [] }));
  expect(screen.getByText(/This guide lists no facilities/)).toBeVisible();
  expect(app.phone.seen).toMatchObject({
    locationPrompts: 0,
    gpsWatches: 0,
    sensorWatches: 0,
  });
});
