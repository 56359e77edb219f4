import type { Page } from '@playwright/test';
import { aBundle } from '../__tests__/support/bundles';
import { expect, test } from './support/test';

test.use({ bundle: aBundle() });
test.beforeEach(({ phone }) => phone.launch());

const star = (page: Page, name: string) =>
  page.getByRole('checkbox', { name: `Favourite ${name}` });
const indicator = (page: Page, name: string) => page.getByRole('img', { name });

test('a reload keeps the storage, the switches and the clock; Reset forgets them', async ({
  page,
  phone,
  panel,
  host,
}) => {
  const statusBar = page.getByRole('region', { name: 'Status bar' });
  await star(page, 'Mulga Ag').click();
  await expect(star(page, 'Mulga Ag')).toBeChecked();
  await panel.turn('Offline', true);
  await panel.fill('Time at the event', '14:00');
  await panel.choose('Bundle on offer', 'Newer');

  await page.reload();
  await expect(star(page, 'Mulga Ag')).toBeChecked();
  await expect(indicator(page, 'Airplane mode')).toBeVisible();
  await expect(statusBar).toContainText('14:0');

  await panel.restartBy('Reset app');
  await expect(phone.text('Acacia Fencing')).toBeVisible();
  await expect(star(page, 'Mulga Ag')).not.toBeChecked();
  await expect(statusBar).toContainText('10:4');
  expect(host.switches().offer).toBe('current');
});

test('moving the clock either way shows in the schedule at once', async ({
  phone,
  panel,
}) => {
  const live = phone.button(/On now/);
  await phone.tab('Schedule').click();
  await expect(live).toContainText('Dog trials');
  await panel.fill('Time at the event', '14:20');
  await expect(live).toContainText('Wool parade');
  await panel.fill('Time at the event', '09:10');
  await expect(live).toContainText('Official opening');
});

test('a full or broken store is shown, and loses nothing', async ({
  page,
  phone,
  panel,
}) => {
  await star(page, 'Acacia Fencing').click();
  await expect(star(page, 'Acacia Fencing')).toBeChecked();
  await panel.turn('Storage full', true);
  await star(page, 'Mulga Ag').click();
  await expect(phone.text('Couldn’t save your favourite')).toBeVisible();

  await panel.turn('Database will not open', true);
  await panel.restartBy('Restart app');
  await expect(phone.text('Couldn’t open your saved guide')).toBeVisible();
  await panel.turn('Database will not open', false);
  await phone.button('Try again').click();

  await expect(star(page, 'Acacia Fencing')).toBeChecked();
  await expect(star(page, 'Mulga Ag')).not.toBeChecked();
});

test('a reminder outlives a restart, and its banner opens the activity', async ({
  page,
  phone,
  panel,
}) => {
  await phone.tab('Schedule').click();
  await star(page, 'Baler demo').click();
  await phone.openFromMore('Settings');
  await page.getByRole('radio', { name: '15 min' }).click();
  await page.waitForFunction(
    () => window.phone.notifications.value.pending.length,
  );
  await page.reload();

  await panel.fill('Time at the event', '11:46');
  await page
    .getByRole('region', { name: 'Notifications' })
    .getByRole('button', { name: 'Baler demo' })
    .click();

  await expect(page.getByRole('heading', { name: 'Baler demo' })).toBeVisible();
});

test('an address arrives as a link, and the share sheet shows its text', async ({
  page,
  phone,
}) => {
  await page.goto('/exhibitor/mulga-ag');
  await phone.button(/^Share/).click();
  await expect(page.getByRole('dialog', { name: 'Share sheet' })).toContainText(
    'M 12',
  );

  await phone.button('Back to Headland').click();
  await phone.button('Back').click();
  await expect(phone.text('Acacia Fencing')).toBeVisible();
});

test('a second tab takes the phone over', async ({ context, page, phone }) => {
  await star(page, 'Mulga Ag').click();
  await expect(star(page, 'Mulga Ag')).toBeChecked();
  const second = await context.newPage();
  await second.goto('/');
  await expect(star(second, 'Mulga Ag')).toBeChecked();
  await expect(phone.text('The preview is open in another tab')).toBeVisible();
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 860 } });

  test('a dialog stays inside the phone frame', async ({ page, phone }) => {
    await phone.button(/^A–Z/).click();
    const screen = (await page.locator('#app').boundingBox())!;
    const dialog = (await page.getByRole('dialog').first().boundingBox())!;
    expect(screen.width).toBe(390);
    expect(dialog.x).toBeGreaterThanOrEqual(screen.x);
    expect(dialog.x + dialog.width).toBeLessThanOrEqual(screen.x + 390);
  });

  test('the visitor can be turned, placed and walked', async ({
    page,
    phone,
    panel,
  }) => {
    await phone.openCompass('boree-creek-tractors');
    await panel.fill('Heading', '90');
    await panel.fill('Phone tilt', '30');
    await expect(page.getByLabel('Arrow at 309 degrees')).toBeVisible();

    await panel.press('8 km away');
    await expect(phone.text(/^You.re away from the site/)).toBeVisible();

    await panel.fill('Place or coordinates', '-35.09927, 147.001');
    await panel.press('Go');
    await panel.fill('Place or coordinates', 'boree');
    await panel.press('Face');
    await expect(phone.text('Straight ahead')).toBeVisible();
    await panel.press('Step 10 m');
    await expect(phone.text('20 m')).toBeVisible();
    await panel.turn('Walk straight on', true);
    await expect(phone.text('You have arrived')).toBeVisible();
  });

  test('locking the phone stops the GPS and the sensors', async ({
    page,
    phone,
    panel,
  }) => {
    await phone.openCompass('boree-creek-tractors');
    await expect(indicator(page, 'in use')).toHaveCount(2);
    await panel.turn('Locked', true);
    await expect(indicator(page, 'in use')).toHaveCount(0);
    await phone.button('Unlock').click();
    await expect(indicator(page, 'in use')).toHaveCount(2);
  });

  test('location can be refused at the prompt and granted later', async ({
    phone,
    panel,
  }) => {
    await panel.choose('Location', 'Deny when asked');
    await phone.openCompass('boree-creek-tractors');
    await expect(phone.text('Allow location to get directions')).toBeVisible();
    await panel.choose('Location', 'Granted');
    await expect(phone.text('145 m')).toBeVisible();
  });

  test('the compass can be removed and put back', async ({
    page,
    phone,
    panel,
  }) => {
    await phone.openCompass('boree-creek-tractors');
    await panel.turn('No compass', true);
    await expect(phone.text('This phone has no compass')).toBeVisible();
    await panel.turn('No gyroscope', true);
    await panel.turn('No compass', false);
    await expect(page.getByLabel('Arrow at 39 degrees')).toBeVisible();
  });

  test('a magnetic disturbance brings up the hint', async ({
    phone,
    panel,
  }) => {
    await panel.turn('Magnetic disturbance', true);
    await phone.openCompass('boree-creek-tractors');
    await expect(phone.text(/Step away from machinery/)).toBeVisible();
  });

  test('the arrow is right at once with an iPhone-like bias', async ({
    page,
    phone,
    panel,
  }) => {
    await panel.restartBy('iPhone-like bias');
    await phone.tab('Exhibitors').waitFor();
    await phone.openCompass('boree-creek-tractors');
    await expect(page.getByRole('switch', { name: 'iPhone' })).toBeChecked();
    await expect(page.getByLabel(/Arrow at (39|40) degrees/)).toBeVisible();
  });
});
