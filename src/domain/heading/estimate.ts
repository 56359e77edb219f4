import { RADIANS_PER_DEGREE, wrap360 } from '../geo';
import { cross, dot, type Vector } from './vector';

/** What one source makes of the heading. Angles are in degrees. */
export interface Estimate {
  /** Clockwise from magnetic north. */
  magnetic: number;
  /** The most that it is likely to be wrong by: two standard errors. */
  accuracy: number;
  /** Whether steel, and not want of turning, is to blame for any doubt. */
  nearSteel: boolean;
}

/** The accuracies at which doubt begins, and at which it ends. */
export const DOUBT_ABOVE = 30;
export const TRUST_BELOW = 25;

/** From a standard error in radians. */
export function accuracyOf(error: number): number {
  return (2 * error) / RADIANS_PER_DEGREE;
}

/** Seconds. In a longer silence the phone may have been turned anywhere. */
export const LONGEST_GAP = 0.5;

/**
 * The way the visitor faces, given north and up in the phone's axes. That is
 * where the top edge points, until the phone is raised past 45°; from there to
 * upright, the back of the phone takes over.
 */
export function facing(north: Vector, up: Vector): number {
  const upright = Math.max(0, (up.y - Math.SQRT1_2) / (1 - Math.SQRT1_2));
  const ahead = { x: 0, y: 1 - upright, z: -upright };
  const angle = Math.atan2(dot(ahead, cross(north, up)), dot(ahead, north));
  return wrap360(angle / RADIANS_PER_DEGREE);
}
