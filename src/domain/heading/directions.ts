import type { FixQuality } from '../fix';
import { turnBetween, wrap360 } from '../geo';

/** Clockwise from straight ahead, in eighths of a turn. */
const DIRECTIONS = [
  'Straight ahead',
  'Ahead and to your right',
  'To your right',
  'Behind you, to your right',
  'Behind you',
  'Behind you, to your left',
  'To your left',
  'Ahead and to your left',
] as const;

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export type Direction = (typeof DIRECTIONS)[number];

const EIGHTH = 45;
/** Degrees by which a phone sways with each step. */
const SWAY = 7;
const ARRIVED_METRES = 15;
const LEFT_AGAIN_METRES = 20;
export const AWAY_FROM_SITE_METRES = 5000;

function eighthOf(angle: number): number {
  return Math.round(wrap360(angle) / EIGHTH) % 8;
}

/** The arrow in words. Those already `shown` stay until they are clearly wrong. */
export function directionOf(angle: number, shown: Direction | null): Direction {
  return shown &&
    Math.abs(turnBetween(DIRECTIONS.indexOf(shown) * EIGHTH, angle)) <=
      EIGHTH / 2 + SWAY
    ? shown
    : DIRECTIONS[eighthOf(angle)];
}

/** "north-east". */
export function compassPointOf(bearing: number): string {
  return COMPASS_POINTS[eighthOf(bearing)];
}

/** Arriving takes a good fix. It then holds a little further, so as not to flicker. */
export function hasArrived(
  metres: number,
  quality: FixQuality,
  hadArrived: boolean,
): boolean {
  return hadArrived
    ? metres <= LEFT_AGAIN_METRES
    : metres <= ARRIVED_METRES && quality === 'good';
}
