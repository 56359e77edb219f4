import { screen } from '@testing-library/react-native';
import { launchApp } from '../support/app';
import { at } from '../support/bundles';

async function tapMyCar(conditions) {
  const app = await launchApp({ conditions });
  await app.tap('More');
  await app.tap(/^My car,/);
  await app.advance(1000);
  return app;
}

async function distanceFrom(app, position) {
  await app.set({ foreground: false, locationAccess: 'granted', position });
  await app.set({ foreground: true });
  await app.tap('Compass');
  await app.advance(1000);
  const distance = screen.getByText(/^[\d.]+ k?m$/).children.join('');
  await app.tap('Back');
  return distance;
}

test('one tap waits for a good fix, and the compass leads back outside the map', async () => {
  const app = await tapMyCar({ position: at(0, -1600), accuracy: 80 });
  expect(screen.getByText(/^Waiting for a better fix/)).toBeVisible();

  await app.set({ position: at(0, -1500), accuracy: 6 });
  await app.advance(1000);
  expect(screen.getByText('Parked today, 10:40 am')).toBeVisible();
  expect(screen.getByText('GPS within 6 m')).toBeVisible();
  expect(app.phone.seen).toMatchObject({ locationPrompts: 1, gpsWatches: 0 });
  await app.type('Note (optional)', 'row 14');

  await app.restart();
  await app.tap('More');
  await app.tap('My car, Parked today, 10:40 am');
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('row 14');
  expect(await distanceFrom(app, at(0, 0))).toBe('1.5 km');
});

test('replacing the car asks first, and does not use a fix from before the drive', async () => {
  const app = await tapMyCar({ position: at(0, 0) });
  await app.set({ position: at(300, 0), gpsSignal: false });
  await app.advance(20_000);
  await app.tap('I’ve parked somewhere else');
  await app.tap('Cancel');
  expect(app.phone.seen.gpsWatches).toBe(0);

  await app.tap('I’ve parked somewhere else');
  await app.tap('Replace');
  expect(screen.getByText('Finding your position…')).toBeVisible();
  await app.set({ gpsSignal: true });
  await app.advance(1000);
  expect(await distanceFrom(app, at(0, 0))).toBe('300 m');
  await app.tap('Back');
  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
});

test('pocketing the phone before a fix does not save wherever it comes out', async () => {
  const app = await tapMyCar({ gpsSignal: false });
  await app.set({ foreground: false });
  await app.set({ foreground: true, gpsSignal: true, position: at(400, 0) });
  await app.advance(5000);
  expect(screen.getByLabelText('Save here')).toBeEnabled();
  expect(screen.queryByText(/^Parked/)).toBeNull();
});

test('with location refused, the pin is placed by hand', async () => {
  const app = await tapMyCar({ locationAnswer: 'denied' });
  await app.run(() => app.map().onSettled({ centre: at(200, 0), zoom: 17 }));
  await app.tap('Save here');
  expect(screen.getByText('Pin placed by hand')).toBeVisible();
  expect(await distanceFrom(app, at(0, 0))).toBe('200 m');
});

test('a named spot is placed without a prompt, guarded while unsaved, and can be forgotten', async () => {
  const app = await launchApp();
  await app.tap('More');
  await app.tap(/^Saved spots,/);
  await app.tap('Place on map');
  await app.type('Name', 'Meet here at 3');
  await app.tap('Back');
  await app.tap('Stay');
  await app.tap('Save here');
  await app.tap('Back');
  expect(app.phone.seen.locationPrompts).toBe(0);

  await app.tap(/^Meet here at 3,/);
  await app.tap('Forget this spot');
  await app.tap('Forget it');
  expect(screen.getByText('No saved spots')).toBeVisible();
});
