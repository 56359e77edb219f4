import { RADIANS_PER_DEGREE, wrap360 } from '../../../src/domain/geo';
import type { SensorName } from '../../../src/domain/heading/samples';
import { SECOND } from '../../../src/domain/time';
import type {
  MotionListener,
  MotionSensors,
} from '../../../src/services/sensors';
import type { AppProcess } from '../AppProcess';
import { repeat } from '../clock/timers';
import type { Conditions } from '../conditions';
import type { Hardware } from '../hardware';
import {
  GRAVITY,
  earthField,
  inPhoneAxes,
  machineryField,
  sum,
  turnTowards,
  type Attitude,
  type Vector,
} from './physics';

const SAMPLE_INTERVAL = 20;

/** What raw sensors add to each reading, at the sizes recorded on iPhones. */
const RAW_BIAS: Record<SensorName, Vector> = {
  accelerometer: [0, 0, 0],
  gyroscope: [0.03, -0.02, 0.01],
  magnetometer: [100, -60, -290],
};
/** Calibration leaves a trace: only a dummy gyroscope reads exactly zero. */
const CALIBRATED_BIAS: Record<SensorName, Vector> = {
  accelerometer: [0, 0, 0],
  gyroscope: [1e-5, 0, 0],
  magnetometer: [0, 0, 0],
};
const SYSTEM_ACCURACY = { clean: 10, disturbed: 45 };

/** The readings that one watcher gets, all from the same moving attitude. */
class SensorFeed {
  earth: Vector;
  private time: number;
  private attitude: Attitude;
  private lastSystemHeading: number | null = null;
  private readonly reportedAbsent = new Set<SensorName>();
  private readonly listener: MotionListener;
  private readonly raw: boolean;

  constructor(listener: MotionListener, start: Conditions, instant: number) {
    this.listener = listener;
    this.time = instant;
    this.attitude = start;
    this.earth = earthField(start.position, instant);
    this.raw = start.rawSensors;
  }

  step(now: Conditions): void {
    this.time += SAMPLE_INTERVAL;
    const turn = turnTowards(this.attitude, now, SAMPLE_INTERVAL / SECOND);
    this.attitude = turn.attitude;
    const field = now.disturbed
      ? sum(this.earth, machineryField(this.time / SECOND))
      : this.earth;
    this.report('accelerometer', true, inPhoneAxes(GRAVITY, this.attitude));
    this.report('gyroscope', now.hasGyroscope, turn.rates);
    this.report(
      'magnetometer',
      now.hasMagnetometer,
      inPhoneAxes(field, this.attitude),
    );
    if (this.raw && now.hasMagnetometer) {
      this.reportSystemHeading(field, now.disturbed);
    }
  }

  private report(sensor: SensorName, fitted: boolean, reading: Vector): void {
    if (fitted) {
      const bias = this.raw ? RAW_BIAS : CALIBRATED_BIAS;
      const [x, y, z] = sum(reading, bias[sensor]);
      this.listener.onSample({ sensor, x, y, z, time: this.time });
    } else if (!this.reportedAbsent.has(sensor)) {
      this.reportedAbsent.add(sensor);
      this.listener.onAbsent(sensor);
    }
  }

  /** The system knows the phone's own bias, but machinery misleads it. */
  private reportSystemHeading([east, north]: Vector, disturbed: boolean): void {
    const needle = Math.atan2(east, north) / RADIANS_PER_DEGREE;
    const magnetic = wrap360(Math.round(this.attitude.heading - needle));
    if (magnetic !== this.lastSystemHeading) {
      this.lastSystemHeading = magnetic;
      const accuracy = SYSTEM_ACCURACY[disturbed ? 'disturbed' : 'clean'];
      this.listener.onSystemHeading({ magnetic, accuracy });
    }
  }
}

export function createSensors(
  { conditions, clock, usage }: Hardware,
  app: AppProcess,
): MotionSensors {
  return {
    get fieldIsRaw() {
      return conditions.value.rawSensors;
    },
    watch: app.subscription((listener) => {
      const feed = new SensorFeed(listener, conditions.value, clock.now());
      const stopFollowing = conditions.watch(({ position }) => {
        if (position) {
          feed.earth = earthField(position, clock.now());
        }
      });
      const stopSampling = repeat(clock, SAMPLE_INTERVAL, () =>
        feed.step(conditions.value),
      );
      usage.count('sensorWatches');
      return () => {
        stopFollowing();
        stopSampling();
        usage.count('sensorWatches', -1);
      };
    }),
  };
}
