import { tour } from '../tour/tour';

tour(async (page, view, name) => {
  // Long enough for a map to mount and for the pin card to rise.
  await page.waitForTimeout(700);
  await page
    .locator('[data-state=busy]:visible')
    .first()
    .waitFor({ state: 'hidden' });
  await page
    .locator('#app')
    .screenshot({ path: `build/screenshots/${view}/${name}.png` });
});
