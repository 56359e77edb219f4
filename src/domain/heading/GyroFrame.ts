import {
  cross,
  minus,
  plus,
  rotated,
  scaled,
  unit,
  type Vector,
} from './vector';

const GRAVITY = 9.81;
/** Seconds over which the jolts of walking average out to gravity. */
const TILT_MEMORY = 5;
/** Seconds over which a gyroscope's bias can be taken as steady. */
const BIAS_MEMORY = 40;
/** Seconds by which learning starts gently, or one jolt would read as bias. */
const HEAD_START = 2;

/** Three directions that stay put in the world, given in the phone's axes. */
export interface Axes {
  /** Level, and pointing wherever it happened to start. */
  datum: Vector;
  /** Level, a quarter turn to the left of `datum`. */
  left: Vector;
  up: Vector;
}

/**
 * Follows the phone's tilt and turning from the gyroscope and accelerometer
 * alone, so that steel cannot touch it. It does not know where north is, and
 * drifts steadily about the vertical.
 */
export class GyroFrame implements Axes {
  datum: Vector;
  up: Vector;
  /** What the gyroscope reads at rest, as far as gravity reveals it. */
  bias: Vector;
  private age = 0;

  constructor(acceleration: Vector, bias: Vector) {
    this.up = unit(acceleration);
    const notUp =
      Math.abs(this.up.x) < 0.5 ? { x: 1, y: 0, z: 0 } : { x: 0, y: 1, z: 0 };
    this.datum = unit(cross(this.up, notUp));
    this.bias = bias;
  }

  get left(): Vector {
    return cross(this.up, this.datum);
  }

  turn(rate: Vector, seconds: number): void {
    this.rotate(scaled(minus(rate, this.bias), -seconds));
  }

  /**
   * Leans `up` towards gravity. The gains begin as those of an average, then of
   * a straight-line fit to every reading so far, which learns even a large bias
   * within seconds.
   */
  level(acceleration: Vector, seconds: number): void {
    this.age += seconds;
    const span = this.age + HEAD_START;
    const averaging = 1 / (this.age + seconds);
    const tiltGain = Math.max(averaging, 4 / span, 1 / TILT_MEMORY);
    const biasGain = Math.max(6 / span ** 2, 1 / TILT_MEMORY / BIAS_MEMORY);
    const lean = scaled(cross(this.up, acceleration), seconds / GRAVITY);
    this.rotate(scaled(lean, tiltGain));
    this.bias = plus(this.bias, lean, biasGain);
  }

  private rotate(turn: Vector): void {
    this.up = rotated(this.up, turn);
    this.datum = rotated(this.datum, turn);
  }
}
