export interface LatLng {
  lat: number;
  lng: number;
}

export interface Bounds {
  minLat: number;
  minLng: number;
  maxLat: number;
  maxLng: number;
}

/** A GPS reading: `accuracy` is in metres, `time` in epoch milliseconds. */
export interface Fix extends LatLng {
  accuracy: number;
  time: number;
}

const EARTH_RADIUS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS * RADIANS_PER_DEGREE;

/** The same direction, from 0 up to but not including 360. */
export function wrap360(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The short way round from one direction to another: -180 to 180. */
export function turnBetween(from: number, to: number): number {
  return wrap360(to - from + 180) - 180;
}

/** Great-circle distance, by the haversine formula. */
export function metresBetween(from: LatLng, to: LatLng): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = sinLat * sinLat + cosines * sinLng * sinLng;
  return 2 * EARTH_RADIUS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial bearing, in degrees clockwise from true north. */
export function bearingBetween(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const across = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(across) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across);
  return wrap360(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Moves a point by some metres, treating the ground as flat. */
export function offsetBy(point: LatLng, east: number, north: number): LatLng {
  const shrink = Math.cos(point.lat * RADIANS_PER_DEGREE);
  return {
    lat: point.lat + north / METRES_PER_DEGREE,
    lng: point.lng + east / (METRES_PER_DEGREE * shrink),
  };
}

export function padBounds(bounds: Bounds, metres: number): Bounds {
  const { minLat, minLng, maxLat, maxLng } = bounds;
  const low = offsetBy({ lat: minLat, lng: minLng }, -metres, -metres);
  const high = offsetBy({ lat: maxLat, lng: maxLng }, metres, metres);
  return {
    minLat: low.lat,
    minLng: low.lng,
    maxLat: high.lat,
    maxLng: high.lng,
  };
}

export function isInside(point: LatLng, bounds: Bounds): boolean {
  return (
    point.lat >= bounds.minLat &&
    point.lat <= bounds.maxLat &&
    point.lng >= bounds.minLng &&
    point.lng <= bounds.maxLng
  );
}

export function encloses(outer: Bounds, inner: Bounds): boolean {
  return (
    isInside({ lat: inner.minLat, lng: inner.minLng }, outer) &&
    isInside({ lat: inner.maxLat, lng: inner.maxLng }, outer)
  );
}

export function boundsAround(points: readonly LatLng[]): Bounds {
  const box = { minLat: 90, minLng: 180, maxLat: -90, maxLng: -180 };
  points.forEach(({ lat, lng }) => {
    box.minLat = Math.min(box.minLat, lat);
    box.minLng = Math.min(box.minLng, lng);
    box.maxLat = Math.max(box.maxLat, lat);
    box.maxLng = Math.max(box.maxLng, lng);
  });
  return box;
}
