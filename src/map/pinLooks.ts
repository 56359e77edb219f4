import { FACILITY_LOOKS, type BadgeLook } from '../theme/facilities';
import { palettes } from '../theme/palettes';

const { gumDeep, ink } = palettes.light;

export const PIN_LOOKS = {
  ...FACILITY_LOOKS,
  exhibitor: { icon: 'storefront-outline', colour: gumDeep },
  activity: { icon: 'calendar-clock', colour: '#713A82' },
  car: { icon: 'car', colour: ink },
  spot: { icon: 'flag', colour: ink },
} satisfies Record<string, BadgeLook>;

export type PinSymbol = keyof typeof PIN_LOOKS;

/** Which icons are kept when they crowd each other, far out. */
export const PRECEDENCE: readonly PinSymbol[] = [
  'car',
  'spot',
  'firstAid',
  'gate',
  'info',
  'toilet',
  'lostChildren',
  'parking',
  'shuttle',
  'food',
  'water',
  'drinks',
  'parentsRoom',
  'atm',
  'activity',
  'exhibitor',
];

/** Icons down to this rank are kept even at the cost of a lane's name. */
export const LAST_ESSENTIAL_RANK = PRECEDENCE.indexOf('toilet');

/** `crowd` is a blank disc, for a count to be written on. */
export type MapImageName =
  PinSymbol | `${PinSymbol}Selected` | 'crowd' | 'star';

/** Widths in points. */
export const PIN_SIZE = 30;
export const SELECTED_PIN_SIZE = 56;

/** Pixels to a point in every pin image. */
export const MAP_IMAGE_SCALE = 3;
