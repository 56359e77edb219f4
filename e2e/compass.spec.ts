import { aBundle } from '../__tests__/support/bundles';
import { expect, test } from './support/test';

test.use({ bundle: aBundle() });

/** The angle that the browser has really drawn an element at. */
function drawnAngle(element: Element) {
  const { a, b } = new DOMMatrix(getComputedStyle(element).transform);
  return (Math.round((Math.atan2(b, a) * 180) / Math.PI) + 360) % 360;
}

test('the arrow is drawn at the angle that it states', async ({
  page,
  phone,
}) => {
  await phone.launch();
  await phone.openCompass('boree-creek-tractors');
  for (const [heading, angle] of [
    [0, 39],
    [100, 299],
    [250, 149],
  ]) {
    await phone.set({ heading });
    const arrow = page.getByRole('img', { name: `Arrow at ${angle} degrees` });
    await expect.poll(() => arrow.evaluate(drawnAngle)).toBe(angle);
  }
});
