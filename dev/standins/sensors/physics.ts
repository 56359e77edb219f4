import {
  RADIANS_PER_DEGREE,
  turnBetween,
  type LatLng,
} from '../../../src/domain/geo';
import { earthFieldAt, partsOf } from '../../../src/domain/heading/earthField';

/** East, north and up in the world; x, y and z in the phone. */
export type Vector = readonly [number, number, number];

/** How the phone is held, in degrees. It is never rolled. */
export interface Attitude {
  heading: number;
  pitch: number;
}

export const GRAVITY: Vector = [0, 0, 9.80665];
const DEGREES_PER_SECOND = 180;

export function sum(a: Vector, b: Vector): Vector {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function inPhoneAxes(
  [east, north, up]: Vector,
  attitude: Attitude,
): Vector {
  const heading = attitude.heading * RADIANS_PER_DEGREE;
  const pitch = attitude.pitch * RADIANS_PER_DEGREE;
  const ahead = east * Math.sin(heading) + north * Math.cos(heading);
  return [
    east * Math.cos(heading) - north * Math.sin(heading),
    ahead * Math.cos(pitch) + up * Math.sin(pitch),
    up * Math.cos(pitch) - ahead * Math.sin(pitch),
  ];
}

/** One step of a turn at a hand's pace, and the gyroscope's rates during it. */
export function turnTowards(
  from: Attitude,
  to: Attitude,
  seconds: number,
): { attitude: Attitude; rates: Vector } {
  const most = DEGREES_PER_SECOND * seconds;
  const [turned, raised] = [
    turnBetween(from.heading, to.heading),
    to.pitch - from.pitch,
  ].map((wanted) => Math.max(-most, Math.min(most, wanted)));
  const perSecond = RADIANS_PER_DEGREE / seconds;
  const midway = { heading: 0, pitch: from.pitch + raised / 2 };
  return {
    attitude: { heading: from.heading + turned, pitch: from.pitch + raised },
    // Headings run clockwise, which is a negative turn about the vertical.
    rates: sum(inPhoneAxes([0, 0, -turned * perSecond], midway), [
      raised * perSecond,
      0,
      0,
    ]),
  };
}

/** The Earth's field, in µT. */
export function earthField(place: LatLng, instant: number): Vector {
  const field = earthFieldAt(place, instant);
  const { horizontal, vertical } = partsOf(field);
  const angle = field.declination * RADIANS_PER_DEGREE;
  return [horizontal * Math.sin(angle), horizontal * Math.cos(angle), vertical];
}

/** What a row of machinery adds, in µT, wavering as the visitor sways. */
export function machineryField(seconds: number): Vector {
  return [
    32 + 9 * Math.sin(seconds * 1.7),
    -8 + 7 * Math.sin(seconds * 1.1),
    -22 + 6 * Math.cos(seconds * 2.3),
  ];
}
