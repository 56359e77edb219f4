export type SensorName = 'accelerometer' | 'gyroscope' | 'magnetometer';

/**
 * One reading in the phone's axes: x to the right, y to the top edge, z out of
 * the screen. Acceleration is in m/s² and reads +9.8 on z lying face up, turning
 * is in right-handed rad/s, and the magnetic field is in µT.
 */
export interface MotionSample {
  sensor: SensorName;
  x: number;
  y: number;
  z: number;
  /** Milliseconds. Only the differences between samples have meaning. */
  time: number;
}

/** The operating system's own heading, in degrees from magnetic north. */
export interface SystemHeading {
  magnetic: number;
  /** The most that it may be wrong by, in degrees. */
  accuracy: number;
}
