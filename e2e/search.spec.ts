import { expect, test } from './support/test';

test.beforeEach(async ({ phone }) => {
  await phone.launch();
  await phone.set({ online: false });
});

test('a product is found by typing at once, and the search is offered again after a restart', async ({
  page,
  phone,
}) => {
  await phone.button('Search').click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('cofee beans');
  await phone
    .button(/Offers coffee beans/)
    .first()
    .click();
  await expect(phone.button('Compass')).toBeVisible();

  await phone.button('Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('cofee beans');

  await page.reload();
  await phone.button('Search').click();
  await phone.button('cofee beans').click();
  await expect(phone.button(/Offers coffee beans/).first()).toBeVisible();
});

test('a long group mounts few rows, and the next letter starts from the top', async ({
  page,
  phone,
}) => {
  await phone.button('Search').click();
  await page.getByRole('searchbox').fill('er');
  await phone.button(/^Show all \d{3}$/).click();
  const rows = phone.button(/, Site /);
  const first = await rows.first().getAttribute('aria-label');
  await rows.first().hover();
  await page.mouse.wheel(0, 5000);
  await expect(phone.button(first!)).not.toBeInViewport();
  await expect(phone.button('Show fewer')).toBeInViewport();
  expect(await rows.count()).toBeLessThanOrEqual(60);

  await page.getByRole('searchbox').fill('c213');
  await expect(phone.button(/^Boree Creek Tractors/)).toBeInViewport();
});

test('first aid is above the keyboard on a small phone with the largest text', async ({
  page,
  phone,
}) => {
  await phone.openFromMore('Settings');
  await page
    .getByRole('radiogroup', { name: 'Text size' })
    .getByRole('radio')
    .last()
    .click();
  await phone.button('Back').click();
  await phone.button('Search').click();
  await page.setViewportSize({ width: 320, height: 300 });

  await expect(phone.button('First aid')).toBeInViewport({ ratio: 1 });
});
