import { screen } from '@testing-library/react-native';
import { installApp, launchApp } from '../support/app';
import { aBundle, anExhibitor } from '../support/bundles';

test.each([
  ['exhibitor/mulga-ag', 'Mulga Ag'],
  ['activity/wool-parade', 'Wool parade'],
  ['facility/refill-station', 'Refill station'],
  ['exhibitor/nobody', 'That isn’t in the guide'],
  ['tickets/17', 'That isn’t in the guide'],
])('%s opens "%s" offline, and Back leads into the app', async (link, name) => {
  const app = await launchApp();
  await app.set({ online: false });
  await app.restart({ link });
  expect(screen.getByRole('heading', { name })).toBeVisible();

  await app.tap('Back');
  expect(screen.getByRole('tab', { name: 'Exhibitors' })).toBeSelected();
});

test('a link that arrives before the first download waits for it', async () => {
  const app = await installApp({ conditions: { online: false } });
  await app.restart({ link: 'exhibitor/mulga-ag' });
  expect(screen.getByText('Connect once to download the guide')).toBeVisible();

  await app.set({ online: true });
  expect(screen.getByRole('heading', { name: 'Mulga Ag' })).toBeVisible();
});

test('a link to a late entry opens once the guide is updated', async () => {
  const app = await launchApp();
  app.host.publish(
    aBundle({ version: 4, exhibitors: [anExhibitor('Latecomer')] }),
  );
  await app.run(() => app.phone.openLink('exhibitor/latecomer'));
  await app.tap('Update guide');
  expect(screen.getByRole('heading', { name: 'Latecomer' })).toBeVisible();
});
