import { screen } from '@testing-library/react-native';
import { MINUTE } from '../../src/domain/time';
import { launchApp } from '../support/app';
import { eventTime } from '../support/bundles';

async function optIn(options?) {
  const app = await launchApp(options);
  await app.run(() => app.phone.openLink('activity/wool-parade'));
  await app.tap('Favourite Wool parade');
  expect(app.phone.seen.notificationPrompts).toBe(0);
  await app.tap('Remind me');
  await app.tap('10 min');
  return { app, inbox: () => app.phone.notifications.value };
}

test('one opt-in covers later stars, and a tap opens the activity', async () => {
  const { app, inbox } = await optIn();
  await app.tap('30 min');
  await app.tap('Done');
  await app.tap('Back');
  await app.tap('Schedule');
  await app.tap('Favourite Baler demo');
  expect(
    inbox()
      .pending.map(({ at }) => at)
      .sort(),
  ).toEqual([eventTime('11:30'), eventTime('13:45')]);
  expect(app.phone.seen.notificationPrompts).toBe(1);

  await app.advance(50 * MINUTE);
  const [reminder] = inbox().shown;
  expect(reminder).toMatchObject({
    title: 'Baler demo',
    body: 'Starts at 12:00 pm · Site M 12',
  });
  await app.run(() => app.phone.notifications.tap(reminder));
  expect(screen.getByRole('heading', { name: 'Baler demo' })).toBeVisible();
});

test('field case 4: starring a 9 am activity at 2 pm sets no reminder', async () => {
  const { app, inbox } = await optIn({ now: eventTime('14:00') });
  await app.tap('Done');
  await app.run(() => app.phone.openLink('activity/official-opening'));
  await app.tap('Favourite Official opening');
  await app.advance(60 * MINUTE);

  expect(screen.getByLabelText('Favourite Official opening')).toBeChecked();
  expect(inbox()).toMatchObject({
    pending: [],
    shown: [{ title: 'Wool parade' }],
  });
});

test('a refusal is explained, and a later grant sets the reminders', async () => {
  const { app, inbox } = await optIn({
    conditions: { notificationAnswer: 'denied' },
  });
  expect(screen.getByText('Notifications are off for Headland')).toBeVisible();
  expect(inbox().pending).toEqual([]);

  await app.tap('Open settings');
  await app.set({ foreground: false, notificationAccess: 'granted' });
  await app.set({ foreground: true });
  expect(screen.queryByText('Notifications are off for Headland')).toBeNull();
  expect(inbox().pending).toMatchObject([{ title: 'Wool parade' }]);
});
