import { screen } from '@testing-library/react-native';
import { installApp, launchApp } from '../support/app';
import { aBundle } from '../support/bundles';

const bar = (name) => screen.getByRole('progressbar', { name });
const exhibitorsTab = () => screen.queryByRole('tab', { name: 'Exhibitors' });

test('shows both downloads, then opens Exhibitors without asking for anything', async () => {
  const app = await installApp({ conditions: { mapPackTime: 4000 } });
  const release = app.host.hold('bundle');
  await app.restart();
  expect(app.phone.seen.splashShowing).toBe(false);
  expect(bar('Exhibitors and schedule')).toHaveAccessibilityValue({ now: 50 });
  expect(bar('Offline map')).toHaveAccessibilityValue({ text: 'Waiting' });

  await app.run(release);
  await app.advance(2000);
  expect(bar('Exhibitors and schedule')).toHaveAccessibilityValue({
    text: 'Done',
  });
  expect(bar('Offline map')).toHaveAccessibilityValue({ now: 50 });

  await app.advance(2000);
  expect(exhibitorsTab()).toBeSelected();
  expect(app.phone.seen).toMatchObject({
    locationPrompts: 0,
    notificationPrompts: 0,
    mapConnected: false,
  });
});

test('asks for a connection, and carries on by itself when there is one', async () => {
  const app = await launchApp({ conditions: { online: false } });
  await app.tap('Retry');
  expect(screen.getByText('Connect once to download the guide')).toBeVisible();

  await app.set({ online: true });
  expect(exhibitorsTab()).toBeSelected();
});

test('stays shut without the map, and Retry fetches only the map', async () => {
  const app = await launchApp({ conditions: { mapPackFails: true } });
  await app.restart();
  expect(screen.getByText('The map didn’t finish downloading')).toBeVisible();
  expect(exhibitorsTab()).toBeNull();

  await app.set({ mapPackFails: false });
  await app.tap('Retry');
  expect(exhibitorsTab()).toBeSelected();
  expect(app.host.requests.filter((it) => it === 'bundle')).toHaveLength(1);
});

test('does not take a login page for a guide', async () => {
  const app = await installApp();
  app.host.publish(aBundle(), '<html>Sign in</html>');
  await app.restart();
  expect(screen.getByText('The guide didn’t download properly')).toBeVisible();
});

test('a database that will not open is kept, and opens whole later', async () => {
  const app = await launchApp();
  await app.tap('Favourite Mulga Ag');
  await app.set({ databaseOpens: false });
  await app.restart();
  expect(screen.getByText('Couldn’t open your saved guide')).toBeVisible();
  expect(app.phone.seen.splashShowing).toBe(false);

  await app.set({ databaseOpens: true });
  await app.tap('Try again');
  expect(screen.getByLabelText('Favourite Mulga Ag')).toBeChecked();
});
