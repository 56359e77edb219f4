import { aBundle } from '../__tests__/support/bundles';
import { expect, test } from './support/test';

test.use({ bundle: aBundle(), hostWillFail: true });

const NO_GUIDE = 'Connect once to download the guide';
const UNREACHABLE = 'Couldn’t check for updates';

test.describe('at first launch', () => {
  test('a slow host shows the progress of both downloads', async ({
    page,
    phone,
    host,
  }) => {
    const partway = /^[1-9]\d?$/;
    const bar = (name: string) => page.getByRole('progressbar', { name });
    host.set({ content: 'slow' });
    await page.goto('/');

    await expect(bar('Exhibitors')).toHaveAttribute('aria-valuenow', partway);
    await phone.set({ mapPackTime: 3000 });
    await expect(bar('Offline map')).toHaveAttribute('aria-valuenow', partway);
    await expect(phone.text('Mulga Ag')).toBeVisible();
  });

  test('going offline cuts off the download, and coming back finishes it', async ({
    page,
    phone,
    host,
  }) => {
    host.set({ content: 'stalled' });
    await page.goto('/');
    await expect.poll(host.requests).toEqual(['GET /version.json']);

    await phone.set({ online: false });
    await expect(phone.text(NO_GUIDE)).toBeVisible();

    host.set({ content: 'ok' });
    await phone.set({ online: true });
    await expect(phone.text('Mulga Ag')).toBeVisible();
  });

  test('a Wi-Fi login page keeps the app closed until Retry works', async ({
    page,
    phone,
    panel,
    host,
  }) => {
    host.set({ content: 'loginPage' });
    await page.goto('/');
    await expect(phone.text(NO_GUIDE)).toBeVisible();

    await panel.choose('Download', 'Works');
    await phone.button('Retry').click();
    await expect(phone.text('Mulga Ag')).toBeVisible();
  });

  test.describe('when the map pack fails', () => {
    test.use({ conditions: { mapPackFails: true } });

    test('Retry repeats only the map', async ({ page, phone, panel, host }) => {
      await page.goto('/');
      await expect(
        phone.text('The map didn’t finish downloading'),
      ).toBeVisible();
      const before = host.requests().length;

      await panel.turn('Map pack fails', false);
      await phone.button('Retry').click();

      await expect(phone.text('Mulga Ag')).toBeVisible();
      expect(host.requests().slice(before)).toEqual(['GET /map-pack.json']);
    });
  });
});

test.describe('the stored guide stays in use', () => {
  const faults = [
    ['Download', 'No answer', UNREACHABLE],
    ['Download', 'Fails', UNREACHABLE],
    ['Download', 'Login page', UNREACHABLE],
    ['Download', 'Half a file', UNREACHABLE],
    ['Host', 'Unreachable', UNREACHABLE],
    ['Bundle on offer', 'Invalid', 'The update couldn’t be used'],
  ];
  for (const [control, choice, toast] of faults) {
    test(`${control}: ${choice}`, async ({ page, phone, panel }) => {
      await phone.launch();
      // The newer bundle has no Acacia Fencing.
      await panel.choose('Bundle on offer', 'Newer');
      await panel.choose(control, choice);

      await phone.openFromMore('Update guide');

      await expect(phone.text(toast)).toBeVisible({ timeout: 30_000 });
      await page.reload();
      await expect(phone.text('Acacia Fencing')).toBeVisible();
    });
  }
});

test.describe('feedback is tried again a minute later, and stored once', () => {
  for (const choice of ['Reject', 'Login page', 'Redirect', 'Lose reply']) {
    test(choice, async ({ phone, panel, host }) => {
      await phone.launch();
      await panel.choose('Feedback posts', choice);
      await phone.writeFeedback('The shuttle was on time.');
      await phone.button('Submit').click();
      await expect(phone.text(/^It didn’t get through/)).toBeVisible();

      await panel.choose('Feedback posts', 'Accept');
      await expect(phone.text('Queued')).toBeVisible();
      await panel.press('+1 min');

      await expect(phone.text('Sent')).toBeVisible();
      expect(await host.received()).toHaveLength(1);
    });
  }
});
