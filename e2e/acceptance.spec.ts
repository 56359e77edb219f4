import { BOREE_CREEK, aBundle } from '../__tests__/support/bundles';
import { offsetBy, type LatLng } from '../src/domain/geo';
import { DrawnMap } from './support/map';
import { expect, test } from './support/test';

const near = ({ lat, lng }: LatLng) => ({
  lat: expect.closeTo(lat, 5),
  lng: expect.closeTo(lng, 5),
});

test.describe('on the sample event', () => {
  test.beforeEach(({ phone }) => phone.launch());

  test('1. Offline browsing', async ({ context, page, phone, panel, host }) => {
    await panel.turn('Offline', true);
    const requests = host.requests();
    await phone.launch();
    await context.setOffline(true);

    await page.getByRole('radio', { name: 'Tractors' }).click();
    await phone.button(/^Boree Creek Tractors/).click();

    await expect(phone.text(/^New and used tractors/)).toBeVisible();
    expect(await new DrawnMap(page).camera()).toMatchObject(near(BOREE_CREEK));
    expect(host.requests()).toEqual(requests);
    expect((await phone.seen()).warnings).toEqual([]);
  });

  test('3. Compass bearing', async ({ page, phone }) => {
    await phone.set({ position: { lat: -35.1, lng: 147 }, heading: 0 });

    await phone.openCompass('boree-creek-tractors');

    await expect(page.getByLabel('Arrow at 39 degrees')).toBeVisible();
    await expect(phone.text('145 m')).toBeVisible();
  });

  test('4. Arrival', async ({ phone }) => {
    await phone.openCompass('boree-creek-tractors');
    await expect(phone.text('145 m')).toBeVisible();
    await expect(phone.text('You have arrived')).toBeHidden();

    await phone.set({ position: offsetBy(BOREE_CREEK, 0, -10) });

    await expect(phone.text('You have arrived')).toBeVisible();
  });

  test('6. Location denied', async ({ page, phone, panel }) => {
    await panel.choose('Location', 'Denied');

    await phone.openCompass('boree-creek-tractors');

    await expect(phone.text('Allow location to get directions')).toBeVisible();
    await phone.button('Open settings').click();
    await expect(
      page.getByRole('dialog', { name: 'System settings' }),
    ).toBeVisible();
  });

  test('9. Feedback outbox', async ({ phone, panel, host }) => {
    const message = 'More shade at the dog trials, please.';
    await panel.turn('Offline', true);

    await phone.writeFeedback(message);
    await phone.button('Submit').click();
    await expect(phone.text('Saved – will send when online')).toBeVisible();
    await expect(phone.text('Queued')).toBeVisible();
    expect(await host.received()).toEqual([]);

    await panel.turn('Offline', false);
    await expect(phone.text('Sent')).toBeVisible();
    expect(await host.received()).toMatchObject([{ topic: 'event', message }]);
  });

  test('10. Feedback validation', async ({ phone }) => {
    await phone.writeFeedback('Great');

    await expect(phone.text(/^Write at least 10 characters/)).toBeVisible();
    await expect(phone.button('Submit')).toBeDisabled();
  });

  test('11. Content update', async ({ page, phone, panel }) => {
    await phone.openLink('exhibitor/bulloak-boots');
    await page
      .getByRole('checkbox', { name: 'Favourite Bulloak Boots' })
      .click();
    await phone.button('Back').click();
    await expect(phone.text('Afterglow Lanterns')).toBeHidden();
    await panel.choose('Bundle on offer', 'Newer');

    await phone.openFromMore('Update guide');

    await expect(phone.text('Guide updated')).toBeVisible();
    await phone.tab('Exhibitors').click();
    await expect(phone.text('Afterglow Lanterns')).toBeVisible();
    await phone.openFromMore('Favourites');
    await expect(phone.text('1 item no longer listed')).toBeVisible();
  });

  test('12. Search', async ({ page, phone }) => {
    await phone.button('Search').click();

    await page.getByLabel('Search the guide').fill('wa');

    await phone.text('Facilities').scrollIntoViewIfNeeded();
    await expect
      .poll(async () =>
        (await phone.namesOnScreen(['Facilities', 'Water'])).slice(0, 2),
      )
      .toEqual(['Facilities', 'Water']);
  });
});

test.describe('on an event small enough to list in full', () => {
  const bundle = aBundle();
  test.use({ bundle });
  test.beforeEach(({ phone }) => phone.launch());

  test('2. Category filter', async ({ page, phone }) => {
    const names = bundle.exhibitors.map(({ name }) => name);
    const listed = () => phone.namesOnScreen(names);
    await expect(page.getByRole('radio', { name: 'All' })).toBeChecked();
    await expect.poll(listed).toEqual(names);

    await page.getByRole('radio', { name: 'Tractors' }).click();

    await expect.poll(listed).toEqual(['Boree Creek Tractors', 'Mulga Ag']);
  });

  test('5. Nearby facilities', async ({ page, phone, panel }) => {
    await panel.choose('Location', 'Granted');

    await phone.openFromMore('Nearby facilities');
    await page.getByRole('radio', { name: 'Toilets' }).click();

    await expect
      .poll(() => phone.namesOnScreen(['50 m', '300 m', '120 m']))
      .toEqual(['50 m', '120 m', '300 m']);
  });

  test('7. Favourites filter', async ({ page, phone }) => {
    const starred = ['Dog trials', 'Wool parade'];
    const listed = () =>
      phone.namesOnScreen(bundle.activities.map(({ title }) => title));
    const toggle = page.getByRole('checkbox', { name: 'Favourites' });
    await phone.tab('Schedule').click();
    await expect.poll(listed).toContain('Baler demo');

    for (const title of starred) {
      await page.getByRole('checkbox', { name: `Favourite ${title}` }).click();
    }
    await toggle.click();
    await expect.poll(listed).toEqual(starred);

    await page.reload();
    await phone.tab('Schedule').click();
    await toggle.click();
    await expect.poll(listed).toEqual(starred);
  });

  test('8. Activity at an exhibitor site', async ({ page, phone }) => {
    const pin = bundle.exhibitors.find(({ id }) => id === 'mulga-ag')!;
    await phone.tab('Schedule').click();
    await phone.text('Baler demo').click();

    await phone.button(/^Mulga Ag/).click();
    await expect(phone.text(/^Balers, feeders/)).toBeVisible();

    await phone.button('Back').click();
    await phone.button('Show on map').click();
    await expect(phone.tab('Map')).toHaveAttribute('aria-selected', 'true');
    await expect(phone.text('Mulga Ag')).toBeVisible();
    await expect
      .poll(() => new DrawnMap(page).camera())
      .toMatchObject(near(pin));
  });
});
