import type { FieldParts } from './earthField';
import { accuracyOf, facing, LONGEST_GAP, type Estimate } from './estimate';
import type { MotionSample } from './samples';
import { blend, dot, lengthOf, plus, unit, type Vector } from './vector';

/** Seconds: enough to calm a footfall, too short to feel like lag. */
const SMOOTHING = 0.3;

interface Smoothed {
  value: Vector;
  time: number;
}

function smooth(last: Smoothed | null, sample: MotionSample): Smoothed {
  const { time } = sample;
  const seconds = last ? Math.abs(time - last.time) / 1000 : Infinity;
  const share = 1 - Math.exp(-seconds / SMOOTHING);
  return last && seconds <= LONGEST_GAP
    ? { value: blend(last.value, sample, share), time }
    : { value: sample, time };
}

/** The tilt-compensated heading, for when there is no gyroscope. */
export class PlainCompass {
  private readonly earth: FieldParts;
  private gravity: Smoothed | null = null;
  private field: Smoothed | null = null;

  constructor(earth: FieldParts) {
    this.earth = earth;
  }

  add(sample: MotionSample): void {
    if (sample.sensor === 'accelerometer') {
      this.gravity = smooth(this.gravity, sample);
    } else if (sample.sensor === 'magnetometer') {
      this.field = smooth(this.field, sample);
    }
  }

  estimate(): Estimate | null {
    const { earth, gravity, field } = this;
    if (!gravity || !field) {
      return null;
    }
    const up = unit(gravity.value);
    const vertical = dot(field.value, up);
    const north = plus(field.value, up, -vertical);
    // Only the stray field across north turns the needle, and that part cannot
    // be seen, so it is taken to be as large as the two parts that can. The
    // vertical counts for less, since a roof shifts it and does no harm.
    const stray = Math.hypot(
      lengthOf(north) - earth.horizontal,
      (vertical - earth.vertical) / 2,
    );
    return {
      magnetic: facing(north, up),
      accuracy: accuracyOf(stray / earth.horizontal),
      nearSteel: true,
    };
  }
}
