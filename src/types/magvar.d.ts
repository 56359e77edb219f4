declare module 'magvar' {
  /** The decimal years between which the World Magnetic Model holds. */
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;

  /** Angles are in degrees, and the strength `f` in nanotesla. */
  export function magneticField(
    latitude: number,
    longitude: number,
    kilometresUp: number,
    decimalYear: number,
  ): { declination: number; inclination: number; f: number };
}
