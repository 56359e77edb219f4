import { DEFAULT_MAP_PACK_FILE } from '../../src/domain/bundle/hostFiles';
import { aBundle } from '../support/bundles';
import { CONFIG, fakePhone } from './fakes/phone';
import { testScreen } from './fakes/screen';

jest.useFakeTimers();
// With a cold cache, the first test also compiles the whole app.
jest.setTimeout(240_000);

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const HOST_FILES = {
  'version.json': { version: aBundle().version, bundle: 'bundle.json' },
  'bundle.json': aBundle(),
  'map-pack.json': DEFAULT_MAP_PACK_FILE,
};

let phone;
let quit;

beforeEach(() => {
  phone = fakePhone();
  phone.modules.RNCSafeAreaContext = {
    getConstants: () => ({ initialWindowMetrics: METRICS }),
  };
  for (const [name, json] of Object.entries(HOST_FILES)) {
    phone.network.files.set(`${CONFIG.hostUrl}/${name}`, json);
  }
});
afterEach(() => quit());

/** Runs index.js, and shows what it registers under the native projects' name. */
async function boot(readConfig = () => CONFIG) {
  phone.restart();
  // First, because it installs new fake timers and SQLite keeps hold of one.
  const screen = testScreen();
  // Hermes has none.
  delete global.crypto;
  jest.doMock('../../phone.config.json', readConfig, { virtual: true });
  const { AppRegistry } = require('react-native');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [[name, getRoot]] = register.mock.calls;
  expect(name).toBe('Headland');

  const page = screen.library.render(require('react').createElement(getRoot()));
  quit = page.unmount;
  async function until(look) {
    for (let turn = 0; turn < 500 && !look(); turn++) {
      await screen.run(undefined, 10);
    }
    expect(Boolean(look())).toBe(true);
  }
  const find = (text) => until(() => page.queryByText(text));
  return { ...screen, page, until, find };
}

async function firstLaunch() {
  const { mapbox } = phone;
  const app = await boot();
  await app.until(() => mapbox.loading);
  expect(app.page.queryByText('Boree Creek Tractors')).toBeNull();
  await app.run(() => mapbox.storeTiles(8, 8));
  await app.run(() => mapbox.storeStyle());
  await app.layOutMap();
  await app.mapEvent('onMapChange', 'didfinishloadingmap');
  await app.find('Boree Creek Tractors');
  return app;
}

test('first launch downloads the guide and the map, then opens Exhibitors', async () => {
  const { page } = await firstLaunch();
  expect(
    page.getByRole('tab', { name: 'Exhibitors', selected: true }),
  ).toBeTruthy();
  expect(phone.network.requests).toEqual([...phone.network.files.keys()]);
  expect(phone.mapbox.history).not.toContain('load while disconnected');
  expect(phone.mapbox.connected).toBe(false);
  expect(phone.system.splashShown).toBe(false);
  expect(phone.location.prompts + phone.notifications.prompts).toBe(0);
});

test('a link opens a later launch with no signal, and its map stays offline', async () => {
  await firstLaunch();
  quit();
  phone.network.files.clear();
  phone.system.connect(false);
  phone.mapbox.history.length = 0;
  const { id, name } = aBundle().exhibitors[0];
  phone.system.openedBy = `headland://exhibitor/${id}`;

  const app = await boot();
  await app.until(() => app.page.queryByLabelText(`Map around ${name}`));
  await app.layOutMap();
  const shapes = app.nativeViews(/ShapeSource/).map(({ props }) => props.shape);
  expect(shapes.join()).toContain(name);
  expect(new Set(phone.mapbox.history)).toEqual(
    new Set(['token pk.example', 'connected false', 'telemetry false']),
  );
});

test('ids are UUIDs, from the phone’s own randomness', async () => {
  await boot(() => ({}));
  // Without this, the library takes Node for a debugger and uses Math.random.
  global.nativeCallSyncHook = () => {};
  const { createServices } = require('../../adapters/native/services');
  const { newId } = createServices(CONFIG);
  expect(newId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f-]{21}$/);
  expect(newId()).not.toBe(newId());
});

test('a build without phone.config.json says so, and contacts nobody', async () => {
  const app = await boot(() => {
    throw new Error('Cannot find module');
  });
  await app.find('This build is not set up');
  await app.find(
    /hostUrl is not set.*mapboxToken is not set.*phone\.config\.json/s,
  );
  expect(phone.system.splashShown).toBe(false);
  expect([...phone.network.requests, ...phone.mapbox.history]).toEqual([]);
});
