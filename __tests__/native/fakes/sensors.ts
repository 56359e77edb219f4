import { emit, emitter, isIos } from './bridge';

const MODULES = {
  accelerometer: 'RNSensorsAccelerometer',
  gyroscope: 'RNSensorsGyroscope',
  magnetometer: 'RNSensorsMagnetometer',
};

export function fakeSensors() {
  const intervals = {};
  const lastSent = {};
  const absent = new Set();
  /** Each running sensor, and the interval that it was started with. */
  const running = new Map();

  const moduleOf = (sensor) => ({
    ...emitter,
    async isAvailable() {
      if (absent.has(sensor)) {
        throw new Error(`No ${sensor} found`);
      }
    },
    setUpdateInterval: (interval) => (intervals[sensor] = interval),
    startUpdates: () => running.set(sensor, intervals[sensor] ?? 0),
    stopUpdates: () => running.delete(sensor),
  });
  const modules = Object.fromEntries(
    Object.entries(MODULES).map(([sensor, name]) => [name, moduleOf(sensor)]),
  );
  if (isIos) {
    modules.CompassHeading = {
      ...emitter,
      start: (degrees) => running.set('heading', degrees),
      stop: () => running.delete('heading'),
    };
  }

  function read(sensor, [x, y, z], timestamp = 1000) {
    const early = timestamp - (lastSent[sensor] ?? 0) < intervals[sensor];
    if (running.has(sensor) && (isIos || !early)) {
      lastSent[sensor] = timestamp;
      emit(MODULES[sensor], { x, y, z, timestamp });
    }
  }

  return { absent, running, read, modules };
}
