import axe from 'axe-core';
import { expect, test } from './support/test';
import { findAxeViolations } from './tour/findAxeViolations';
import { measurePage } from './tour/measurePage';
import { tour } from './tour/tour';

// The `large` view, with its 70-character name, is field case 22.
tour(async (page, _view, name) => {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  expect.soft(await page.evaluate(findAxeViolations), name).toEqual([]);
  // Polled, because a toast or a sheet may still be sliding in.
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(measurePage), name)
    .toEqual([]);
});

for (const name of ['Message', 'Name', 'E-mail or phone']) {
  test(`the ${name} field and Submit stay visible when the keyboard halves the viewport`, async ({
    page,
    phone,
  }) => {
    await phone.launch();
    await phone.openFromMore('Feedback');
    const field = page.getByRole('textbox', { name });

    await field.click();
    await page.setViewportSize({ width: 390, height: 420 });

    await expect(field).toBeInViewport({ ratio: 1 });
    await expect(phone.button('Submit')).toBeInViewport({ ratio: 1 });
  });
}
