import type { Expected, FieldModel } from './fieldFit';
import { inPhoneAxes, withoutOffset, type Glimpse } from './glimpse';
import { minus, plus, ZERO, type Vector } from './vector';

/**
 * A model made afresh from a few glimpses, for `refine` to start from. With no
 * offset to go on, north is the direction that best explains how the field
 * changed as the phone turned.
 */
export function firstGuess(
  glimpses: readonly Glimpse[],
  { horizontal, vertical, offset }: Expected,
): FieldModel {
  const meanOf = (pick: (glimpse: Glimpse) => Vector): Vector =>
    glimpses.reduce(
      (sum, it) => plus(sum, pick(it), 1 / glimpses.length),
      ZERO,
    );
  const offsetGiven = (earth: Vector): Vector =>
    offset ?? meanOf((it) => inPhoneAxes(it, minus(it.field, earth)));

  const centre = offsetGiven({ x: 0, y: 0, z: vertical });
  const outside = meanOf((it) => withoutOffset(it, centre));
  const north = Math.atan2(outside.y, outside.x);
  return {
    offset: offsetGiven({
      x: horizontal * Math.cos(north),
      y: horizontal * Math.sin(north),
      z: vertical,
    }),
    vertical,
    north,
    time: glimpses[glimpses.length - 1].time,
    drift: 0,
  };
}
