import { magneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';
import { RADIANS_PER_DEGREE, type LatLng } from '../geo';

export interface EarthField {
  /** Degrees by which magnetic north lies east of true north. */
  declination: number;
  /** Degrees below the horizon. Negative in Australia, where it points up. */
  dip: number;
  /** µT. */
  strength: number;
}

const YEAR = 365.25 * 24 * 60 * 60 * 1000;

/**
 * The World Magnetic Model's field. A time outside the model's five years takes
 * the nearest within them, which costs about a tenth of a degree a year.
 */
export function earthFieldAt({ lat, lng }: LatLng, time: number): EarthField {
  const year = Math.min(
    Math.max(1970 + time / YEAR, MODEL_EPOCH),
    MODEL_VALID_UNTIL - 0.01,
  );
  const { declination, inclination, f } = magneticField(lat, lng, 0, year);
  return { declination, dip: inclination, strength: f / 1000 };
}

/** The field towards magnetic north and upwards, in µT. */
export interface FieldParts {
  horizontal: number;
  vertical: number;
}

export function partsOf({ dip, strength }: EarthField): FieldParts {
  return {
    horizontal: strength * Math.cos(dip * RADIANS_PER_DEGREE),
    vertical: -strength * Math.sin(dip * RADIANS_PER_DEGREE),
  };
}
