import { Platform } from 'react-native';
import {
  accelerometer,
  gyroscope,
  magnetometer,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import type { SensorName } from '../../src/domain/heading/samples';
import type { MotionListener, MotionSensors } from '../../src/services/sensors';
import type { Unsubscribe } from '../../src/services/system';
import { watchSystemHeading } from './systemHeading';

const isIos = Platform.OS === 'ios';

/** Milliseconds. Android's default of 0 needs a permission of its own. */
const INTERVAL = 20;

/** iOS measures acceleration in g, and the other way up. */
const SCALES: Record<SensorName, number> = {
  accelerometer: isIos ? -9.80665 : 1,
  gyroscope: 1,
  magnetometer: 1,
};

function watchSensor(
  sensor: SensorName,
  listener: MotionListener,
): Unsubscribe {
  const stream = { accelerometer, gyroscope, magnetometer }[sensor];
  const scale = SCALES[sensor];
  let dropsEarlySamples = !isIos;
  setUpdateIntervalForType(sensor, INTERVAL);
  const subscription = stream.subscribe({
    next({ x, y, z, timestamp: time }) {
      // On Android the library discards a sample that is even a millisecond
      // early. The sensor's rate is fixed by now, so this only eases that test.
      if (dropsEarlySamples) {
        dropsEarlySamples = false;
        setUpdateIntervalForType(sensor, INTERVAL / 2);
      }
      listener.onSample({
        sensor,
        x: x * scale,
        y: y * scale,
        z: z * scale,
        time,
      });
    },
    error: () => listener.onAbsent(sensor),
  });
  return () => subscription.unsubscribe();
}

export const sensors: MotionSensors = {
  fieldIsRaw: isIos,
  watch(listener) {
    const stops = [
      watchSensor('accelerometer', listener),
      watchSensor('gyroscope', listener),
      watchSensor('magnetometer', listener),
      watchSystemHeading((heading) => listener.onSystemHeading(heading)),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
