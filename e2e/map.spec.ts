import { readFileSync } from 'node:fs';
import { SAMPLE_FILES } from '../dev/sample/files';
import { metresBetween } from '../src/domain/geo';
import { DrawnMap } from './support/map';
import { expect, test } from './support/test';

const { exhibitors, activities } = JSON.parse(
  readFileSync(SAMPLE_FILES.v3, 'utf8'),
);
const placesAt = (point) =>
  [...exhibitors, ...activities].filter((it) => metresBetween(it, point) < 1);
const inPavilion = exhibitors.find(({ id }) => id === 'bulloak-boots');
const onItsOwn = exhibitors.find(
  (it) => !it.otherSites && placesAt(it).length === 1,
);

let map: DrawnMap;

test.beforeEach(async ({ context, page, phone }) => {
  map = new DrawnMap(page);
  await phone.launch();
  await phone.set({ online: false });
  await context.setOffline(true);
});

test('far out it is the site plan; site numbers and then names come with zoom', async ({
  phone,
}) => {
  const namesIn = (layer: string) => map.shown('name', layer);
  const zoomIn = async (times: number) => {
    for (let step = 0; step < times; step += 1) {
      const { zoom } = await map.camera();
      await phone.button('Zoom in').click();
      await expect
        .poll(async () => (await map.camera()).zoom)
        .toBeCloseTo(zoom + 1);
    }
  };
  await phone.tab('Map').click();

  await expect
    .poll(() => namesIn('plan-landmark-names'))
    .toEqual(
      expect.arrayContaining([
        'Main Arena',
        'Country Living Pavilion',
        'North Car Park',
      ]),
    );
  expect((await namesIn('plan-lane-names')).length).toBeGreaterThan(3);
  expect(await map.shown('image', 'pins-far-essential-icons')).toEqual(
    expect.arrayContaining(['firstAid', 'gate', 'toilet']),
  );
  expect(await namesIn('pins-site-numbers')).toEqual([]);

  await zoomIn(2);
  expect(await map.shown('site', 'pins-site-numbers')).toContainEqual(
    expect.stringMatching(/^[A-Z] \d+/),
  );
  expect(await namesIn('pins-dot-names')).toEqual([]);

  await phone.set({ position: onItsOwn });
  await phone.button('My location').click();
  await expect
    .poll(async () => metresBetween(await map.camera(), onItsOwn))
    .toBeLessThan(1);
  await zoomIn(2);
  expect(await namesIn('pins-dot-names')).toContain(onItsOwn.name);
  expect(await map.shown('stale', 'dot-centre')).toEqual([false]);
});

test('a pavilion is one marker whose list scrolls to its last stall', async ({
  page,
  phone,
}) => {
  const stalls = exhibitors
    .filter((it) => metresBetween(it, inPavilion) < 1)
    .map(({ name }) => name)
    .sort();
  await phone.tab('Map').click();
  const count = Math.max(...(await map.shown('count', 'pins-crowd-counts')));
  expect(count).toBeGreaterThanOrEqual(Math.max(stalls.length, 100));

  await map.tap(inPavilion);
  await expect(phone.text(new RegExp(`^${count} \\w+ here$`))).toBeVisible();
  await phone.text(stalls[0]).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(phone.text(stalls.at(-1))).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await phone.text(stalls.at(-1)).click();

  await expect(
    page.getByRole('heading', { name: stalls.at(-1) }),
  ).toBeVisible();
  expect(await map.shown('image', 'selection-icon')).toEqual([
    'exhibitorSelected',
  ]);
});

test('a pin tapped low on the map stays in view above its card, which pulls down', async ({
  page,
  phone,
}) => {
  const drag = async (x: number, y: number, down: number) => {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x, y + down, { steps: 8 });
    // A pause before letting go, or the map would coast on.
    await page.waitForTimeout(300);
    await page.mouse.up();
  };
  await page.evaluate(
    (id) => window.phone.openLink(`exhibitor/${id}`),
    onItsOwn.id,
  );
  await phone.button('Show on map').click();
  await phone.button('Close').click();
  expect(metresBetween(await map.camera(), onItsOwn)).toBeLessThan(0.1);

  const frame = await map.element.boundingBox();
  await drag(frame.x + 80, frame.y + 80, frame.height / 2 - 50);
  await map.tap(onItsOwn);
  const title = page.getByRole('heading', { name: onItsOwn.name });
  const titleTop = async () => (await title.boundingBox()).y;
  await expect
    .poll(
      async () =>
        (await titleTop()) - frame.y - (await map.positionOf(onItsOwn)).y,
    )
    .toBeGreaterThan(100);

  await drag(frame.x + frame.width / 2, (await titleTop()) - 8, 120);
  await expect(title).toBeHidden();
  expect(await map.shown('image', 'selection-icon')).toEqual([]);
});
