import { isInside, metresBetween } from '../../src/domain/geo';
import {
  ZOOMS,
  cameraLimits,
  metresPerPoint,
  viewpointClearOf,
  viewpointOver,
} from '../../src/map/camera';
import { CENTRE, MAP_BOUNDS, at, exhibitor, mapOf } from './fixtures';

const FRAME = { width: 336, height: 536 };

test('the scale is that of 512-point web Mercator tiles', () => {
  expect(metresPerPoint(16, 0)).toBeCloseTo(1.194, 3);
  expect(metresPerPoint(16, 60)).toBeCloseTo(0.597, 3);
});

test.each([
  ['wide', [at(-300, 0), at(300, 10)], 2],
  ['tall', [at(0, -750), at(10, 750)], 3],
])('a %s site fills the frame to its margin', (_, corners, scale) => {
  const { zoom } = viewpointOver(corners, FRAME, 18);
  expect(metresPerPoint(zoom, CENTRE.lat)).toBeCloseTo(scale, 2);
});

test('one point is centred at the zoom asked for', () => {
  expect(viewpointOver([CENTRE], FRAME, 17.5)).toEqual({
    centre: CENTRE,
    zoom: 17.5,
  });
});

test('the camera keeps to the offline pack, but can reach a car parked beyond it', () => {
  const car = at(3000, 0);
  const plain = cameraLimits(MAP_BOUNDS, []);
  const widened = cameraLimits(MAP_BOUNDS, [car]);

  expect(
    [at(1090, 0), at(1110, 0)].map((it) => isInside(it, plain.bounds)),
  ).toEqual([true, false]);
  expect(isInside(car, widened.bounds)).toBe(true);
  expect(widened.minZoom).toBeLessThan(plain.minZoom);
});

test('the map moves for a sheet only when the sheet would hide the pin', () => {
  const view = { centre: CENTRE, zoom: 16 };
  const scale = metresPerPoint(16, CENTRE.lat);
  const low = at(40, -200 * scale);

  expect(viewpointClearOf(160, CENTRE, view, FRAME)).toBeNull();
  const moved = viewpointClearOf(160, low, view, FRAME);
  expect(moved.centre.lat).toBeLessThan(low.lat);
  expect(metresBetween(moved.centre, low) / scale).toBeCloseTo(80, 1);
});

test.each([160, 400, 520])(
  'one move is enough under a %d-point sheet',
  (height) => {
    const low = at(0, -250);
    const moved = viewpointClearOf(
      height,
      low,
      { centre: CENTRE, zoom: 16 },
      FRAME,
    );
    expect(viewpointClearOf(height, low, moved, FRAME)).toBeNull();
  },
);

describe('the Map tab', () => {
  const exhibitors = [exhibitor('a', at(-300, 0)), exhibitor('b', at(300, 0))];

  test('opens on the whole site, refitted once when first measured', () => {
    const { camera } = mapOf({ exhibitors }).map;
    const guess = camera.request;
    camera.measure({ width: 436, height: 300 });
    const fitted = camera.request;
    camera.measure({ width: 436, height: 260 });

    expect(metresPerPoint(fitted.zoom, CENTRE.lat)).toBeCloseTo(1.5, 2);
    expect(fitted.serial).not.toBe(guess.serial);
    expect(camera.request.serial).toBe(fitted.serial);
  });

  test('opens a large site among its stands, where lanes can be read', () => {
    const wide = [...exhibitors, exhibitor('far', at(0, 1100))];
    expect(mapOf({ exhibitors: wide }).map.camera.request).toMatchObject({
      centre: CENTRE,
      zoom: ZOOMS.lanes,
    });
  });

  test('goes to the same place twice running', () => {
    const { map } = mapOf({ exhibitors });
    const [first, second] = [1, 2].map(() => {
      map.show({ kind: 'exhibitor', id: 'b' });
      return map.camera.request;
    });

    expect([first.centre, second.centre]).toEqual([at(300, 0), at(300, 0)]);
    expect(second.serial).not.toBe(first.serial);
  });

  test('zooms from where the visitor left it, up to the limit', () => {
    const { map } = mapOf({ exhibitors });
    map.camera.settle({ centre: at(50, 50), zoom: 18.5 });
    map.zoomBy(1);
    expect(map.camera.request).toMatchObject({
      centre: at(50, 50),
      zoom: 19.5,
    });
    map.zoomBy(1);
    expect(map.camera.request.zoom).toBe(20);
  });
});
