import { expect, test } from './support/test';

test.beforeEach(({ phone }) => phone.launch());

test.describe('after a jump to the letter M', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.button(/^A–Z/).click();
    await phone.button('M').click();
  });

  test('its first exhibitor is visible', async ({ phone }) => {
    await expect(phone.button(/^M & D /)).toBeInViewport({ ratio: 1 });
  });

  test('its heading stays visible while its rows scroll', async ({
    page,
    phone,
  }) => {
    await phone.button(/^M & D /).hover();

    await page.mouse.wheel(0, 1000);

    await expect(phone.button(/^M & D /)).not.toBeInViewport();
    await expect(phone.text('M').last()).toBeInViewport({ ratio: 1 });
  });

  test('at most 60 rows are mounted', async ({ page, phone }) => {
    await phone.button(/^M & D /).waitFor();

    expect(await page.getByRole('checkbox').count()).toBeLessThanOrEqual(60);
  });
});

test('a category opens at its top, however far the list was scrolled', async ({
  page,
  phone,
}) => {
  await phone.button(/^A–Z/).click();
  await phone.button('W').click();
  await expect(phone.button(/^Wa/).first()).toBeVisible();

  await page.getByRole('radio', { name: 'Fencing' }).click();

  await expect(phone.button(/^Acacia Ridge Fencing,/)).toBeInViewport();
  await expect(phone.text('W')).toBeHidden();
});

test('the schedule opens on today, at now', async ({ page, phone }) => {
  await phone.setClock('14:05', '2027-09-22');
  await phone.tab('Schedule').click();

  await expect(page.getByRole('radio', { name: 'Wed 22' })).toBeChecked();
  await expect(phone.text('On now').first()).toBeInViewport();
  await expect(phone.text('On all day')).not.toBeInViewport();
});

test('a future day opens at its first row, although today was scrolled', async ({
  page,
  phone,
}) => {
  await phone.setClock('14:05', '2027-09-22');
  await phone.tab('Schedule').click();
  await expect(phone.text('On now').first()).toBeInViewport();

  await page.getByRole('radio', { name: 'Thu 23' }).click();

  await expect(phone.text('On all day')).toBeInViewport();
});

test('today keeps its scroll position while another day is selected', async ({
  page,
  phone,
}) => {
  await phone.setClock('14:05', '2027-09-22');
  await phone.tab('Schedule').click();
  await page.getByRole('radio', { name: 'Thu 23' }).click();
  await expect(phone.text('On all day')).toBeInViewport();

  await page.getByRole('radio', { name: 'Wed 22' }).click();

  await expect(phone.text('On now').first()).toBeInViewport();
});
