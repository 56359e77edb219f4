import type {
  MotionSample,
  SensorName,
  SystemHeading,
} from '../domain/heading/samples';
import type { Unsubscribe } from './system';

export interface MotionListener {
  onSample(sample: MotionSample): void;
  /** Only an iPhone reports this, and only when it changes. */
  onSystemHeading(heading: SystemHeading): void;
  onAbsent(sensor: SensorName): void;
}

export interface MotionSensors {
  /** Whether the magnetometer still includes the phone's own field. */
  readonly fieldIsRaw: boolean;
  /** Call only once location is granted: iOS's system heading prompts for it. */
  watch(listener: MotionListener): Unsubscribe;
}
