import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { offsetBy } from '../../src/domain/geo';
import { launchApp } from '../support/app';
import { aBundle, anExhibitor, at, BOREE_CREEK } from '../support/bundles';
import { redrawnBy } from './redraws';

const DECLINATION = 11.75;
const shortOfTarget = (metres: number) => offsetBy(BOREE_CREEK, 0, -metres);
const shows = (text: string | RegExp) => screen.queryByText(text) !== null;
const arrow = () => screen.queryByLabelText(/^Arrow at/)?.props['aria-label'];

async function openCompass(
  conditions = {},
  bundle = aBundle(),
  id = 'boree-creek-tractors',
) {
  const app = await launchApp({ conditions, bundle });
  await app.run(() => app.phone.openLink(`exhibitor/${id}`));
  await app.tap('Compass');
  await app.advance(1000);
  return app;
}

async function change(app, conditions, milliseconds = 1500) {
  await app.set(conditions);
  await app.advance(milliseconds);
}

afterEach(() => jest.restoreAllMocks());

describe('the arrow', () => {
  test('comes with the direction in words, the walk and the GPS accuracy', async () => {
    const app = await openCompass();
    expect(arrow()).toBe('Arrow at 39 degrees');
    expect(shows('Ahead and to your right')).toBe(true);
    expect(shows('About 2 min walk · GPS within 5 m')).toBe(true);

    await change(app, { heading: 129 });
    expect(arrow()).toBe('Arrow at 270 degrees');
    expect(shows('To your left')).toBe(true);
  });

  test.each([
    ['an Android phone', {}],
    ['a phone with no gyroscope', { hasGyroscope: false }],
    ['an iPhone, from the system’s heading', { rawSensors: true }],
  ])('allows for declination exactly once on %s', async (_, phone) => {
    await openCompass({ ...phone, heading: DECLINATION });
    expect(arrow()).toMatch(/ 2[78] degrees/);
    expect(shows(/Turn around|Step away/)).toBe(false);
  });

  test('holds when the top of the phone is raised', async () => {
    const app = await openCompass({ heading: 90 });
    await change(app, { pitch: 30 });
    expect(arrow()).toBe('Arrow at 309 degrees');
  });

  test('and the dial turn 2° between headings of 359° and 1°', async () => {
    const app = await openCompass({
      heading: 358,
      position: shortOfTarget(100),
    });
    const timing = jest.spyOn(Animated, 'timing');
    const targets = () => [
      ...new Map(
        timing.mock.calls.map(([value, { toValue }]) => [
          value,
          toValue as number,
        ]),
      ).values(),
    ];
    await change(app, { heading: 359 });
    const before = targets();
    await change(app, { heading: 1 });
    expect(targets().map((it, i) => Math.round(it - before[i]))).toEqual([
      -2, -2,
    ]);
  });

  test('and the dial are all that a turn redraws, until the words change', async () => {
    const app = await openCompass();
    await app.set({ gpsSignal: false });
    expect(await redrawnBy(() => app.advance(3000))).toEqual([]);
    expect(await redrawnBy(() => change(app, { heading: 10 }))).toEqual([
      'Pointing',
    ]);
    expect(await redrawnBy(() => change(app, { heading: 90 }))).toEqual([
      'DirectionLine',
      'Pointing',
    ]);
  });
});

describe('among steel', () => {
  test('the gyroscope carries the arrow past a machine', async () => {
    const app = await openCompass();
    await app.advance(10_000);
    await change(app, { disturbed: true }, 8000);
    expect(arrow()).toMatch(/ (3[5-9]|4[0-4]) degrees/);
  });

  test('a start beside one says to step away, until the visitor has', async () => {
    const app = await openCompass({ disturbed: true });
    expect(shows('Finding north…')).toBe(true);
    expect(arrow()).toBeUndefined();
    await app.advance(1500);
    expect(shows('Step away from machinery')).toBe(true);
    expect(shows(/your (left|right)|Straight ahead/)).toBe(false);

    await change(app, { disturbed: false }, 6000);
    expect(shows('Step away from machinery')).toBe(false);
    expect(arrow()).toMatch(/ (3[7-9]|4[01]) degrees/);
  });
});

describe('arrival', () => {
  test('comes at 15 m, holds until 20 m, and buzzes once', async () => {
    const app = await openCompass();
    const arrivals = [];
    for (const metres of [17, 14, 19, 21, 17, 10]) {
      await change(app, { position: shortOfTarget(metres) });
      arrivals.push(shows('You have arrived'));
    }
    expect(arrivals).toEqual([false, true, true, false, false, true]);
    await change(app, { foreground: false });
    await change(app, { foreground: true });
    expect(app.phone.seen.buzzes).toBe(1);
  });

  test('waits for an accurate fix', async () => {
    const app = await openCompass({
      position: shortOfTarget(10),
      accuracy: 90,
    });
    expect(shows('Finding your position…')).toBe(true);
    expect(shows(/GPS within 90 m/)).toBe(true);
    expect(app.phone.seen.buzzes).toBe(0);

    await change(app, { accuracy: 5 });
    expect(shows('You have arrived')).toBe(true);
  });

  test('is not announced from a fix that is 40 minutes old', async () => {
    const app = await openCompass({ position: shortOfTarget(10) });
    await change(app, { foreground: false, gpsSignal: false }, 40 * 60_000);
    await change(app, { foreground: true });
    expect(shows('You have arrived')).toBe(false);
    expect(shows('Finding your position…')).toBe(true);
    expect(arrow()).toBeUndefined();
  });
});

test('beyond 5 km it says so, and still points', async () => {
  const app = await openCompass({ position: at(0, -4990) });
  expect(shows("You're away from the site")).toBe(false);
  await change(app, { position: at(0, -5010) });
  expect(shows("You're away from the site")).toBe(true);
  expect(shows('5.1 km')).toBe(true);
  expect(arrow()).toBe('Arrow at 1 degree');
});

describe('the sensors, the GPS and the lit screen', () => {
  const ON = { gpsWatches: 1, sensorWatches: 1, awake: true };
  const OFF = { gpsWatches: 0, sensorWatches: 0, awake: false };

  test('stop when the phone is locked before the first fix', async () => {
    const app = await openCompass({ gpsSignal: false });
    expect(app.phone.seen).toMatchObject(ON);
    await app.set({ foreground: false });
    expect(app.phone.seen).toMatchObject(OFF);

    await change(app, { gpsSignal: true, heading: 180 }, 60_000);
    await change(app, { foreground: true });
    expect(app.phone.seen).toMatchObject(ON);
    expect(arrow()).toBe('Arrow at 219 degrees');
  });

  test('stop on going back to where the visitor came from', async () => {
    const app = await openCompass();
    await app.tap('Back');
    expect(shows('Send feedback about this exhibitor')).toBe(true);
    expect(app.phone.seen).toMatchObject({ sensorWatches: 0, awake: false });
  });
});

describe('the map stands in', () => {
  const mapShowsTarget = (app) =>
    app.map().accessibilityLabel === 'Map around Boree Creek Tractors';

  test.each([
    ['denied', 'Allow location to get directions'],
    ['blocked', 'Allow location to get directions'],
    ['approximate', 'Allow precise location to get directions'],
    ['servicesOff', 'Turn on location to get directions'],
  ])('while location is %s', async (locationAnswer, message) => {
    const app = await openCompass({ locationAnswer });
    expect(shows(message)).toBe(true);
    expect(mapShowsTarget(app)).toBe(true);
    expect(app.phone.seen).toMatchObject({ sensorWatches: 0, awake: false });

    await app.tap('Open settings');
    await app.set({ foreground: false, locationAccess: 'granted' });
    await change(app, { foreground: true });
    expect(arrow()).toBe('Arrow at 39 degrees');
  });

  test('on a phone with no magnetometer, right up to arrival', async () => {
    const app = await openCompass({ hasMagnetometer: false });
    await app.advance(100);
    expect(mapShowsTarget(app)).toBe(true);
    expect(shows('145 m to the north-east')).toBe(true);
    expect(app.phone.seen).toMatchObject({ sensorWatches: 0, gpsWatches: 1 });

    await change(app, { position: shortOfTarget(10) });
    expect(shows('You have arrived')).toBe(true);
  });
});

test('it leads to an exhibitor’s nearest site, keeps to it, and offers the others', async () => {
  const otherSites = [{ siteNumber: 'B 2', ...at(100, 0) }];
  const exhibitors = [anExhibitor('Twin', { ...at(0, 300), otherSites })];
  const app = await openCompass({}, aBundle({ exhibitors }), 'twin');
  expect(screen.getByRole('radio', { name: 'B 2 · 100 m' })).toBeChecked();
  expect(arrow()).toBe('Arrow at 90 degrees');

  await change(app, { position: at(0, 250) });
  expect(shows('270 m')).toBe(true);
  await app.tap('A 1 · 50 m');
  expect(arrow()).toBe('Arrow at 0 degrees');
  await app.tap('Show on map');
  expect(shows(/Site A 1/)).toBe(true);
});

test('a target that an update removes is said to be gone', async () => {
  const app = await launchApp();
  app.host.publish(
    aBundle({ version: '4', exhibitors: [anExhibitor('Other')] }),
  );
  const release = app.host.hold('bundle');
  await app.restart({ link: 'exhibitor/boree-creek-tractors' });
  await app.tap('Compass');
  await app.advance(1000);
  await app.run(release);
  await app.advance(1000);
  expect(shows('That isn’t in the guide')).toBe(true);
  expect(app.phone.seen).toMatchObject({
    gpsWatches: 0,
    sensorWatches: 0,
    awake: false,
  });
});

test('a screen reader hears where a turn ends, and not every direction on the way', async () => {
  const announce = jest
    .spyOn(AccessibilityInfo, 'announceForAccessibility')
    .mockClear();
  const app = await openCompass();
  await app.advance(1000);
  for (const heading of [90, 180, 270, 0, 129]) {
    await change(app, { heading }, 700);
  }
  await app.advance(20_000);
  await change(app, { position: shortOfTarget(10) }, 2500);
  expect(announce.mock.calls.flat()).toEqual([
    'Ahead and to your right, 145 m',
    'To your left, 145 m',
    'You have arrived',
  ]);
});
