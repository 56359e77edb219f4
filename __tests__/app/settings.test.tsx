import { screen } from '@testing-library/react-native';
import { palettes } from '../../src/theme/palettes';
import { launchApp } from '../support/app';

test('theme and text size apply everywhere, and outlast a restart', async () => {
  const app = await launchApp();
  expect(screen.getByText('Mulga Ag')).toHaveStyle({
    fontSize: 17,
    color: palettes.light.ink,
  });
  await app.tap('More');
  await app.tap(/^Settings,/);
  await app.tap('Dark');
  await app.tap('Largest');

  await app.restart();
  expect(screen.getByText('Mulga Ag')).toHaveStyle({
    fontSize: 34,
    color: palettes.dark.ink,
  });
});

test('About gives the event, and what is stored and sent', async () => {
  const app = await launchApp();
  await app.tap('More');
  await app.tap('About, Test Field Days');
  [
    'Tue 21 Sep to Thu 23 Sep 2027',
    'All times are Sydney time',
    'Stored on this phone',
    'What is ever sent',
  ].forEach((text) => expect(screen.getByText(text)).toBeVisible());
});
