import type { Conditions } from '../../dev/standins/conditions';
import { RADIANS_PER_DEGREE, wrap360 } from '../../src/domain/geo';
import type { SensorName } from '../../src/domain/heading/samples';
import { createPhone } from '../support/phone';

/** From the World Magnetic Model, at the test event's place and date. */
const DECLINATION = 11.75;
const STRENGTH = 58.27;

const cross = ([a, b, c]: number[], [x, y, z]: number[]) => [
  b * z - c * y,
  c * x - a * z,
  a * y - b * x,
];

function magneticHeading(field: number[], gravity: number[]) {
  const east = cross(field, gravity);
  const north = cross(gravity, east);
  const angle = Math.atan2(east[1] * Math.hypot(...gravity), north[1]);
  return wrap360(angle / RADIANS_PER_DEGREE);
}

async function watchSensors(conditions: Partial<Conditions>) {
  const { phone, host } = await createPhone({ conditions });
  const read: Record<SensorName, number[][]> = {
    accelerometer: [],
    gyroscope: [],
    magnetometer: [],
  };
  const heard = { onAbsent: jest.fn(), onSystemHeading: jest.fn() };
  const { sensors } = phone.launch(host);
  sensors.watch({
    ...heard,
    onSample: ({ sensor, x, y, z }) => read[sensor].push([x, y, z]),
  });
  await phone.clock.advance(1000);
  return { phone, sensors, ...read, ...heard };
}

test("lying flat, it reads gravity and the Earth's field 50 times a second", async () => {
  const { accelerometer, magnetometer } = await watchSensors({});
  expect(accelerometer).toHaveLength(50);
  expect(accelerometer[0][2]).toBeCloseTo(9.81);
  expect(Math.hypot(...magnetometer[0])).toBeCloseTo(STRENGTH, 1);
  // In the southern hemisphere the field points up, out of the screen.
  expect(magnetometer[0][2]).toBeGreaterThan(50);
});

test.each([
  [90, 0],
  [90, 30],
  [200, 70],
])('facing %d° and tilted %d°, the vectors agree', async (heading, pitch) => {
  const read = await watchSensors({ heading, pitch });
  expect(
    magneticHeading(read.magnetometer[0], read.accelerometer[0]),
  ).toBeCloseTo(heading - DECLINATION, 1);
});

test('the gyroscope explains each step of a turn', async () => {
  const { phone, gyroscope, magnetometer, accelerometer } = await watchSensors(
    {},
  );
  phone.set({ heading: 250, pitch: 40 });
  await phone.clock.advance(1000);

  magnetometer.slice(1).forEach((after, index) => {
    const before = magnetometer[index];
    const midway = after.map((value, axis) => (value + before[axis]) / 2);
    cross(midway, gyroscope[index + 1]).forEach((rate, axis) =>
      expect(after[axis] - before[axis]).toBeCloseTo(rate * 0.02, 1),
    );
  });
  expect(
    magneticHeading(magnetometer.at(-1)!, accelerometer.at(-1)!),
  ).toBeCloseTo(250 - DECLINATION, 1);
});

test('machinery bends the field by tens of degrees', async () => {
  const read = await watchSensors({ heading: 180, disturbed: true });
  const heading = magneticHeading(read.magnetometer[0], read.accelerometer[0]);
  expect(Math.abs(heading - (180 - DECLINATION))).toBeGreaterThan(30);
});

test('raw sensors are biased, and report the system heading on a change', async () => {
  const read = await watchSensors({ heading: 90, rawSensors: true });
  expect(read.sensors.fieldIsRaw).toBe(true);
  expect(Math.hypot(...read.magnetometer[0])).toBeGreaterThan(3 * STRENGTH);
  expect(read.onSystemHeading.mock.calls).toEqual([
    [{ magnetic: 78, accuracy: 10 }],
  ]);
});

test('a missing sensor is reported once and gives no readings', async () => {
  const read = await watchSensors({
    hasGyroscope: false,
    hasMagnetometer: false,
  });
  expect(read.onAbsent.mock.calls).toEqual([['gyroscope'], ['magnetometer']]);
  expect([...read.gyroscope, ...read.magnetometer]).toEqual([]);
});
