import { accuracyOf, facing, LONGEST_GAP, type Estimate } from './estimate';
import { errorAt, northAt, type Expected } from './fieldFit';
import { glimpseOf, inPhoneAxes } from './glimpse';
import { GyroFrame } from './GyroFrame';
import { NorthFinder } from './NorthFinder';
import type { MotionSample } from './samples';
import { blend, dot, ZERO } from './vector';

/** Seconds unwatched, after which the phone's own field may have changed. */
const OFFSET_LIFE = 10;

function secondsBetween(from: MotionSample | null, to: MotionSample): number {
  return from ? (to.time - from.time) / 1000 : Infinity;
}

/** Takes turning from the gyroscope, and only north from the magnetometer. */
export class GyroCompass {
  private readonly atFirst: Expected;
  private finder: NorthFinder;
  private frame: GyroFrame | null = null;
  private bias = ZERO;
  private lastRate: MotionSample | null = null;
  private lastAcceleration: MotionSample | null = null;

  constructor(expected: Expected) {
    this.atFirst = expected;
    this.finder = new NorthFinder(expected);
  }

  add(sample: MotionSample): void {
    // Some cheap phones list a gyroscope that only ever reads zero.
    if (!this.lastRate && dot(sample, sample) === 0) {
      return;
    }
    const silence = Math.abs(secondsBetween(this.lastRate, sample));
    if (silence > LONGEST_GAP) {
      this.loseTrack(silence);
    }
    if (sample.sensor === 'gyroscope') {
      this.turn(sample);
    } else if (sample.sensor === 'accelerometer') {
      this.level(sample);
    } else if (this.frame) {
      this.finder.add(glimpseOf(sample, this.frame, sample.time / 1000));
    }
  }

  /** Null until all three sensors have spoken, and while the gyro is silent. */
  estimate(): Estimate | null {
    const { frame, lastRate } = this;
    const { fit, expected, isDisputed, isDisturbed } = this.finder;
    if (!frame || !fit || !lastRate) {
      return null;
    }
    const time = lastRate.time / 1000;
    const angle = northAt(fit, time);
    const north = { x: Math.cos(angle), y: Math.sin(angle), z: 0 };
    return {
      magnetic: facing(inPhoneAxes(frame, north), frame.up),
      accuracy: isDisputed ? Infinity : accuracyOf(errorAt(fit, time)),
      nearSteel: expected.offset !== null || isDisturbed,
    };
  }

  private loseTrack(silence: number): void {
    if (this.frame) {
      this.bias = this.frame.bias;
      this.frame = null;
      this.finder = new NorthFinder(
        silence < OFFSET_LIFE ? this.finder.expected : this.atFirst,
      );
    }
  }

  private turn(rate: MotionSample): void {
    const { frame, lastRate, lastAcceleration } = this;
    if (frame && lastRate) {
      frame.turn(blend(lastRate, rate, 0.5), secondsBetween(lastRate, rate));
    } else if (
      lastAcceleration &&
      Math.abs(secondsBetween(lastAcceleration, rate)) <= LONGEST_GAP
    ) {
      this.frame = new GyroFrame(lastAcceleration, this.bias);
    }
    this.lastRate = rate;
  }

  private level(acceleration: MotionSample): void {
    const seconds = secondsBetween(this.lastAcceleration, acceleration);
    if (seconds > 0 && seconds <= LONGEST_GAP) {
      this.frame?.level(acceleration, seconds);
    }
    this.lastAcceleration = acceleration;
  }
}
