import { screen } from '@testing-library/react-native';
import { MINUTE } from '../../src/domain/time';
import { launchApp } from '../support/app';

const MESSAGE = 'More shade at the dog trials';

async function write(app) {
  await app.tap('More');
  await app.tap(/^Feedback,/);
  await app.type('Message', MESSAGE);
}

test('feedback about an exhibitor needs one, and a contact must be usable', async () => {
  const app = await launchApp();
  await write(app);
  await app.tap('Exhibitor');
  expect(screen.getByLabelText('Submit')).toBeDisabled();
  await app.type('Which exhibitor?', 'm12');
  await app.tap(/^Choose Mulga Ag,/);
  await app.tap(/^4 of 5/);
  await app.type('E-mail or phone (optional)', '5550');
  expect(screen.getByText(/^Enter an e-mail address/)).toBeVisible();
  expect(screen.getByLabelText('Submit')).toBeDisabled();

  await app.type('E-mail or phone (optional)', '(02) 5550 1234 ');
  await app.tap('Submit');
  expect(app.host.received).toMatchObject([
    {
      topic: 'exhibitor',
      exhibitorId: 'mulga-ag',
      rating: 4,
      name: null,
      contact: '(02) 5550 1234',
    },
  ]);
  expect(screen.getByText('About Mulga Ag')).toBeVisible();
  expect(screen.queryByLabelText('Delete')).toBeNull();
});

test('half-written feedback outlasts Back and a restart, and is gone once submitted', async () => {
  const app = await launchApp();
  const openFor = async (name) => {
    await app.restart();
    await app.tap(new RegExp(`^${name},`));
    await app.tap('Send feedback about this exhibitor');
    return screen.getByLabelText('Message');
  };
  await openFor('Mulga Ag');
  await app.type('Message', MESSAGE);
  await app.tap('Back');

  expect(await openFor('Acacia Fencing')).toHaveDisplayValue('');
  expect(await openFor('Mulga Ag')).toHaveDisplayValue(MESSAGE);
  await app.tap('Submit');
  expect(await openFor('Mulga Ag')).toHaveDisplayValue('');
});

test('five failures read Failed, and Retry sends it', async () => {
  const app = await launchApp();
  app.host.failures.feedback = 'refused';
  await write(app);
  await app.tap('Submit');
  expect(
    screen.getByText('It didn’t get through. Next try today, 10:41 am.'),
  ).toBeVisible();
  await app.advance(36 * MINUTE);
  expect(screen.getByText('Failed')).toBeVisible();

  app.host.failures = {};
  await app.tap('Retry');
  expect(screen.getByText('Sent')).toBeVisible();
});

test('deleted feedback is never sent, and does not return as a draft', async () => {
  const app = await launchApp();
  await app.set({ online: false });
  await write(app);
  await app.tap('Submit');
  await app.tap('Delete');
  await app.tap('Delete it');
  await app.set({ online: true });
  expect(screen.getByText('No feedback yet')).toBeVisible();
  expect(app.host.received).toEqual([]);

  await app.tap('Write feedback');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
