import { BLANK_SOURCES, mapLayers } from '../../src/map/description';
import { MAP_IMAGE_SCALE, MAP_IMAGES } from '../../src/map/images';
import { dotSource } from '../../src/map/sources/pins';
import { fakePhone } from './fakes/phone';
import { testScreen } from './fakes/screen';

jest.useFakeTimers();

const CENTRE = { lat: -35.1, lng: 147 };
const LAYERS = mapLayers({
  scheme: 'light',
  labelFont: ['DIN Pro Medium'],
  textScale: 1,
});
const PROPS = {
  styleUrl: 'mapbox://styles/mapbox/streets-v12',
  description: { sources: BLANK_SOURCES, layers: LAYERS },
  camera: { centre: CENTRE, zoom: 15, serial: 1, animated: true },
  limits: {
    bounds: { minLat: -35.11, minLng: 146.99, maxLat: -35.09, maxLng: 147.01 },
    minZoom: 13,
    maxZoom: 20,
  },
  interactive: true,
  accessibilityLabel: 'Site map',
};

async function showMap(props = {}) {
  const phone = fakePhone();
  phone.restart();
  const { createElement } = require('react');
  const { MapboxView } = require('../../adapters/native/mapbox/MapboxView');
  const screen = testScreen();
  const element = (changes) =>
    createElement(MapboxView, { ...PROPS, ...props, ...changes });
  const page = screen.library.render(element());
  await screen.layOutMap();
  return {
    ...screen,
    phone,
    page,
    change: (changes) => screen.run(() => page.rerender(element(changes)), 20),
    propsOf: (name) =>
      screen.nativeViews(new RegExp(`^RNMBX${name}$`))[0].props,
    moveTo: (zoom) =>
      screen.mapEvent('onCameraChanged', 'camerachanged', {
        properties: { center: [147.002, -35.101], zoom },
      }),
  };
}

const coordinatesIn = (json) => JSON.parse(json).geometry.coordinates;

test('draws the pack’s style, then every image, source and layer in order', async () => {
  const { nativeViews, propsOf } = await showMap();
  expect(propsOf('MapView').styleURL).toBe(PROPS.styleUrl);
  const { images } = propsOf('Images');
  expect(Object.keys(images)).toEqual(Object.keys(MAP_IMAGES));
  expect(images.toilet.scale).toBe(MAP_IMAGE_SCALE);
  expect(
    nativeViews(/^RNMBX.*(Source|Layer)$/).map(({ props }) => [
      props.id,
      props.sourceID,
    ]),
  ).toEqual([
    ...Object.keys(BLANK_SOURCES).map((id) => [id, undefined]),
    ...LAYERS.map(({ id, source }) => [id, source]),
  ]);
});

test('a new fix sends the dot, and nothing else', async () => {
  const toJSON = jest.fn(() => BLANK_SOURCES.pins.data);
  const sources = {
    ...BLANK_SOURCES,
    pins: { type: 'geojson', data: { toJSON } },
  };
  const { nativeViews, change, phone } = await showMap({
    description: { sources, layers: LAYERS },
  });
  const sent = () =>
    nativeViews(/^RNMBX.*(Source|Layer|Images)$/).map((view) => view.props);
  const before = sent();

  const dot = dotSource({ ...CENTRE, accuracy: 5, time: 0 }, false);
  await change({
    description: { sources: { ...sources, dot }, layers: LAYERS },
    onTap() {},
  });
  expect(sent().filter((props) => !before.includes(props))).toEqual([
    expect.objectContaining({ id: 'dot', shape: JSON.stringify(dot.data) }),
  ]);
  expect(toJSON).toHaveBeenCalledTimes(1);
  const { setHandledMapChangedEvents } = phone.modules.RNMBXMapViewModule;
  expect(setHandledMapChangedEvents).toHaveBeenCalledTimes(1);
  expect(phone.mapbox.cameraStops).toEqual([]);
});

test('opens at the requested view, within its limits', async () => {
  const camera = (await showMap()).propsOf('Camera');
  expect(camera).toMatchObject({
    defaultStop: { zoom: 15, duration: 0 },
    minZoomLevel: 13,
    maxZoomLevel: 20,
  });
  expect(coordinatesIn(camera.defaultStop.centerCoordinate)).toEqual([
    147, -35.1,
  ]);
  expect(camera.maxBounds).toMatch(/147\.01,-35\.09.*146\.99,-35\.11/);
});

test('moves once for each new request, even to the same place', async () => {
  const { change, phone } = await showMap();
  for (const [serial, animated] of [
    [2, true],
    [2, true],
    [3, false],
  ]) {
    await change({ camera: { ...PROPS.camera, serial, animated } });
  }
  const { Ease, Move } = phone.modules.RNMBXModule.CameraModes;
  expect(phone.mapbox.cameraStops).toMatchObject([
    { zoom: 15, mode: Ease },
    { zoom: 15, mode: Move, duration: 0 },
  ]);
});

test('reports where the camera rests, and taps at the zoom in view', async () => {
  const [onTap, onSettled] = [jest.fn(), jest.fn()];
  const { moveTo, mapEvent, run, page } = await showMap({ onTap, onSettled });
  const tap = () =>
    mapEvent('onPress', 'press', { geometry: { coordinates: [147, -35.1] } });
  await tap();
  await moveTo(16);
  await moveTo(17.5);
  await tap();
  await run(undefined, 200);
  await moveTo(18);
  await run(page.unmount, 200);
  expect(onTap.mock.calls).toEqual([
    [CENTRE, 15],
    [CENTRE, 17.5],
  ]);
  expect(onSettled.mock.calls).toEqual([
    [{ centre: { lat: -35.101, lng: 147.002 }, zoom: 17.5 }],
  ]);
});

test.each([
  ['a style that will not load fails', ['maploadingerror'], ['failed']],
  [
    'a missing font does not fail',
    ['didfinishloadingstyle', 'maploadingerror', 'didfinishloadingmap'],
    ['loaded'],
  ],
])('%s the map', async (_name, events, expected) => {
  const outcomes = [];
  const { mapEvent } = await showMap({
    onLoaded: () => outcomes.push('loaded'),
    onLoadFailed: () => outcomes.push('failed'),
  });
  for (const type of events) {
    await mapEvent('onMapChange', type);
  }
  expect(outcomes).toEqual(expected);
});

test.each([true, false])(
  'is north up and attributed when interactive is %s',
  async (interactive) => {
    const { propsOf, page } = await showMap({ interactive });
    expect(propsOf('MapView')).toMatchObject({
      rotateEnabled: false,
      pitchEnabled: false,
      logoEnabled: true,
      attributionEnabled: true,
      scrollEnabled: interactive,
      zoomEnabled: interactive,
      surfaceView: interactive,
    });
    expect(page.getByLabelText('Site map').props.pointerEvents).toBe(
      interactive ? 'auto' : 'none',
    );
  },
);
