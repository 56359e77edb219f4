import { expect, test } from './support/test';

test.beforeEach(({ phone }) => phone.launch());

test('A–Z jumps to a letter, which sticks while its names scroll', async ({
  page,
  phone,
}) => {
  await phone.button(/^A–Z/).click();
  await phone.button('M').click();
  await expect(phone.button(/^Ma/).first()).toBeInViewport();

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(phone.button(/^Mo/).first()).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await expect(phone.text('M').last()).toBeInViewport({ ratio: 1 });
  expect(await page.getByRole('checkbox').count()).toBeLessThanOrEqual(60);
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

test('today reopens at now after another day was selected', async ({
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
