import type { Axes } from './GyroFrame';
import { blend, dot, minus, plus, scaled, type Vector } from './vector';

/** The magnetic field over a moment, beside how the phone was being held. */
export interface Glimpse extends Axes {
  /** Along `datum`, `left` and `up`, with the phone's own field still in. */
  field: Vector;
  /** Seconds. */
  time: number;
}

function inGyroFrame({ datum, left, up }: Axes, vector: Vector): Vector {
  return { x: dot(datum, vector), y: dot(left, vector), z: dot(up, vector) };
}

export function inPhoneAxes({ datum, left, up }: Axes, vector: Vector): Vector {
  return plus(plus(scaled(datum, vector.x), left, vector.y), up, vector.z);
}

export function glimpseOf(reading: Vector, axes: Axes, time: number): Glimpse {
  const { datum, left, up } = axes;
  return { datum, left, up, field: inGyroFrame(axes, reading), time };
}

/** Averages in the gyro frame, where the Earth's field holds still. */
export function blendGlimpses(a: Glimpse, b: Glimpse, share: number): Glimpse {
  return {
    datum: blend(a.datum, b.datum, share),
    left: blend(a.left, b.left, share),
    up: blend(a.up, b.up, share),
    field: blend(a.field, b.field, share),
    time: a.time + (b.time - a.time) * share,
  };
}

/** The field outside the phone, in the gyro frame. */
export function withoutOffset(glimpse: Glimpse, offset: Vector): Vector {
  return minus(glimpse.field, inGyroFrame(glimpse, offset));
}
