import { elapse, iosTest } from './fakes/bridge';
import { fakePhone } from './fakes/phone';

jest.useFakeTimers();

const REGION = {
  styleUrl: 'mapbox://styles/mapbox/streets-v12',
  bounds: { minLat: -35.11, minLng: 146.99, maxLat: -35.09, maxLng: 147.01 },
  minZoom: 11,
  maxZoom: 16,
};

let phone;
let mapbox;
let mapPacks;

beforeEach(() => {
  // On Android the library logs that it lacks a method that it does not need.
  jest.spyOn(console, 'log').mockImplementation();
  phone = fakePhone();
  mapbox = phone.mapbox;
  relaunch();
});

function relaunch() {
  jest.clearAllTimers();
  mapPacks = phone.launch().mapPacks;
}

async function start(region = REGION) {
  const download = { outcome: 'running', progress: [] };
  await mapPacks.setConnected(true);
  mapPacks
    .download(region, (fraction) => download.progress.push(fraction))
    .then(
      () => (download.outcome = 'done'),
      (error) => (download.outcome = error.message),
    );
  await elapse();
  return download;
}

async function finish() {
  mapbox.storeTiles(8, 8);
  await elapse();
  mapbox.storeStyle();
  await elapse();
}

test('Mapbox starts off the network, with telemetry off', async () => {
  await elapse();
  expect(mapbox.history).toEqual([]);
  await mapPacks.isStored(REGION);
  expect(mapbox.history).toEqual([
    'token pk.example',
    'connected false',
    'telemetry false',
  ]);
});

test('a build without the patch says so', async () => {
  delete phone.modules.RNMBXModule.setConnected;
  relaunch();
  await expect(mapPacks.setConnected(false)).rejects.toThrow(/not patched/);
});

test('a region is downloaded with progress, and found after a restart', async () => {
  expect(await mapPacks.isStored(REGION)).toBe(false);
  const download = await start();
  const { bounds, ...options } = mapbox.loading.options;
  expect(options).toMatchObject({
    styleURL: REGION.styleUrl,
    minZoom: 11,
    maxZoom: 16,
  });
  expect(
    JSON.parse(bounds).features.map((it) => it.geometry.coordinates),
  ).toEqual([
    [147.01, -35.09],
    [146.99, -35.11],
  ]);

  mapbox.storeTiles(2, 8);
  expect(await mapPacks.isStored(REGION)).toBe(false);
  await finish();
  expect(download).toEqual({ outcome: 'done', progress: [null, 0.25, 1] });
  expect(jest.getTimerCount()).toBe(0);

  relaunch();
  expect(await mapPacks.isStored(REGION)).toBe(true);
  expect(await mapPacks.isStored({ ...REGION, maxZoom: 14 })).toBe(false);
  expect(mapbox.connected).toBe(false);
});

test('progress is passed on once per cent, however often it comes', async () => {
  const { progress } = await start();
  for (let done = 0; done < 5000; done++) {
    mapbox.storeTiles(done, 5000);
  }
  expect(progress).toHaveLength(101);
});

test('0 of 0 is not complete, and what follows it is still heard', async () => {
  const download = await start();
  mapbox.storeStyle();
  mapbox.storeTiles(0, 0);
  await elapse();
  expect(download.outcome).toBe('running');
  expect(await mapPacks.isStored(REGION)).toBe(false);
  await finish();
  expect(download.outcome).toBe('done');
});

test('a completion that sends no event is found by polling', async () => {
  const download = await start();
  mapbox.storeStyle();
  mapbox.storeTiles(8, 8, { silently: true });
  await elapse(2000);
  expect(download.outcome).toBe('done');
});

test('an error rejects, and Retry works though no tile was stored', async () => {
  const first = await start();
  mapbox.fail('HTTP status code 401');
  await elapse();
  expect(first.outcome).toBe('HTTP status code 401');
  expect(await mapPacks.isStored(REGION)).toBe(false);

  const second = await start();
  await finish();
  expect(second.outcome).toBe('done');
});

test('a minute with nothing new is a stall, but a slow download is not', async () => {
  const download = await start();
  for (const bytes of [100, 200, 300]) {
    mapbox.storeTiles(1, 8, { bytes });
    await elapse(50_000);
  }
  expect(download.outcome).toBe('running');
  await elapse(10_000);
  expect(download.outcome).toMatch(/stalled/);
});

test('Retry after a stall ignores the old load being cancelled', async () => {
  await start();
  await elapse(60_000);
  const retry = await start();
  mapbox.fail('Loading was canceled');
  await finish();
  expect(retry.outcome).toBe('done');
});

test('a download resumes after the app was killed', async () => {
  await start();
  mapbox.storeTiles(6, 8);
  relaunch();
  const download = await start();
  await elapse(2000);
  await finish();
  expect(download).toEqual({ outcome: 'done', progress: [null, 0.75, 1] });
  expect(mapbox.history.filter((it) => it === 'load')).toHaveLength(2);
});

iosTest(
  'a download waits for a style that is slower than its tiles',
  async () => {
    const download = await start();
    mapbox.storeTiles(8, 8);
    for (const bytes of [100, 200]) {
      await elapse(50_000);
      mapbox.storeStyle(bytes, false);
    }
    expect(download.outcome).toBe('running');
    mapbox.fail('Failed to load glyphs');
    await elapse();
    expect(download.outcome).toBe('Failed to load glyphs');
  },
);

test.each([
  { minZoom: 17 },
  { maxZoom: undefined },
  { styleUrl: 'not a style' },
])(
  'a region with %o, which would crash iOS, is refused first',
  async (fault) => {
    const download = mapPacks.download({ ...REGION, ...fault }, () => {});
    await expect(download).rejects.toThrow();
    expect(mapbox.packs.size).toBe(0);
  },
);

test('an old pack stays until its replacement is kept instead', async () => {
  const wider = { ...REGION, bounds: { ...REGION.bounds, maxLng: 147.02 } };
  const stored = () => Promise.all([REGION, wider].map(mapPacks.isStored));
  for (const region of [REGION, wider]) {
    await start(region);
    await finish();
  }
  expect(await stored()).toEqual([true, true]);
  await mapPacks.keepOnly(wider);
  expect(await stored()).toEqual([false, true]);
});
