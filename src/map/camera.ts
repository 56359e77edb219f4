import { SITE_MARGIN_METRES } from '../domain/bundle/prune';
import {
  RADIANS_PER_DEGREE,
  boundsAround,
  metresBetween,
  offsetBy,
  padBounds,
  type Bounds,
  type LatLng,
} from '../domain/geo';
import type { CameraLimits, Viewpoint } from './mapView';

/** A map's size on screen, in points. */
export interface Frame {
  width: number;
  height: number;
}

/** Where each level of detail begins. A point is about a metre at 16. */
export const ZOOMS = {
  lanes: 15.2,
  sites: 15.6,
  icons: 16.2,
  siteNumbers: 16.9,
  names: 17.7,
  closest: 20,
  /** Close enough to count sites, with the nearest lanes in view. */
  place: 17.2,
  /** A few minutes' walk across. */
  surroundings: 16.6,
};

const METRES_PER_POINT_AT_ZOOM_0 = 40_075_017 / 512;
const FRAME_MARGIN = 18;
/** Room for a name on the left, and for the buttons on the right. */
const GUTTERS = [20, 52];
const SMALLEST_FRAME = { width: 320, height: 320 };

/** How far a pin keeps from a sheet, so that its label shows too. */
const CLEARANCE = 64;

export function metresPerPoint(zoom: number, lat: number): number {
  const shrink = Math.cos(lat * RADIANS_PER_DEGREE);
  return (METRES_PER_POINT_AT_ZOOM_0 * shrink) / 2 ** zoom;
}

function cornersOf({ minLat, minLng, maxLat, maxLng }: Bounds): LatLng[] {
  return [
    { lat: minLat, lng: minLng },
    { lat: maxLat, lng: maxLng },
  ];
}

/** The closest view, up to `maxZoom`, that holds all of one or more points. */
export function viewpointOver(
  points: readonly LatLng[],
  frame: Frame,
  maxZoom: number,
): Viewpoint {
  const [low, high] = cornersOf(boundsAround(points));
  const lat = (low.lat + high.lat) / 2;
  const lng = (low.lng + high.lng) / 2;
  const room = (length: number): number =>
    Math.max(length - 2 * FRAME_MARGIN, FRAME_MARGIN);
  const needed = Math.max(
    metresBetween({ ...low, lat }, { ...high, lat }) / room(frame.width),
    metresBetween({ ...low, lng }, { ...high, lng }) / room(frame.height),
  );
  const zoom = Math.log2(metresPerPoint(0, lat) / needed);
  return { centre: { lat, lng }, zoom: Math.min(zoom, maxZoom) };
}

function median(values: number[]): number {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** All of the stands, or the thick of a site too large to be read whole. */
export function openingViewpoint(
  stands: readonly LatLng[],
  frame: Frame,
): Viewpoint {
  const whole = viewpointOver(stands, frame, ZOOMS.surroundings);
  if (whole.zoom >= ZOOMS.lanes) {
    return whole;
  }
  const lat = median(stands.map((stand) => stand.lat));
  const lng = median(stands.map((stand) => stand.lng));
  return { centre: { lat, lng }, zoom: ZOOMS.lanes };
}

/** As `viewpointOver`, keeping several points out from under the buttons. */
export function viewpointBesideButtons(
  points: readonly LatLng[],
  { width, height }: Frame,
  maxZoom: number,
): Viewpoint {
  const [left, right] = points.length > 1 ? GUTTERS : [0, 0];
  const { centre, zoom } = viewpointOver(
    points,
    { width: width - left - right, height },
    maxZoom,
  );
  const east = ((right - left) / 2) * metresPerPoint(zoom, centre.lat);
  return { centre: offsetBy(centre, east, 0), zoom };
}

/** Keeps the camera over the offline pack, and any points beyond it. */
export function cameraLimits(
  mapBounds: Bounds,
  beyond: readonly LatLng[],
): CameraLimits {
  const everything = [...cornersOf(mapBounds), ...beyond];
  return {
    bounds: padBounds(boundsAround(everything), SITE_MARGIN_METRES),
    minZoom: Math.max(
      viewpointOver(everything, SMALLEST_FRAME, ZOOMS.sites).zoom,
      0,
    ),
    maxZoom: ZOOMS.closest,
  };
}

/**
 * A view with `point` in the middle of what a sheet leaves uncovered, or null
 * when the point is clear of the sheet already.
 */
export function viewpointClearOf(
  sheetHeight: number,
  point: LatLng,
  { centre, zoom }: Viewpoint,
  frame: Frame,
): Viewpoint | null {
  const scale = metresPerPoint(zoom, centre.lat);
  const uncovered = frame.height - sheetHeight;
  const lowest = Math.max(uncovered - CLEARANCE, uncovered / 2 + 1);
  const limit = offsetBy(centre, 0, (frame.height / 2 - lowest) * scale);
  return point.lat >= limit.lat
    ? null
    : { centre: offsetBy(point, 0, (-sheetHeight / 2) * scale), zoom };
}
