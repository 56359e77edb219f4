import axe from 'axe-core';
import { expect, test } from './support/test';
import { measurePage } from './tour/measurePage';
import { tour } from './tour/tour';

// The `large` view, with its 70-character name, is field case 22.
tour(async (page, _view, name) => {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(async () =>
    (await window.axe.run({ resultTypes: ['violations'] })).violations.flatMap(
      ({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
    ),
  );
  expect.soft(violations, name).toEqual([]);
  // Polled, because a toast or a sheet may still be sliding in.
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(measurePage), name)
    .toEqual([]);
});

test('each feedback field, and Submit, stay in view when a keyboard takes half the screen', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.openFromMore('Feedback');

  for (const name of ['Message', 'Name', 'E-mail or phone']) {
    const field = page.getByRole('textbox', { name });
    await page.setViewportSize({ width: 390, height: 844 });
    await field.focus();
    await page.setViewportSize({ width: 390, height: 420 });

    await expect(field).toBeInViewport({ ratio: 1 });
    await expect(phone.button('Submit')).toBeInViewport({ ratio: 1 });
  }
});
