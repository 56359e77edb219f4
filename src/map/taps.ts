import { metresBetween, type LatLng } from '../domain/geo';
import { ZOOMS, metresPerPoint } from './camera';
import { formOf, type Marker, type Pin } from './markers';
import { PIN_SIZE } from './pinLooks';

/** Half of a 48-point touch target. */
const REACH = 24;

/** How far from its centre a tap is surely on an icon, at its smallest. */
const SMALL_ICON_RADIUS = 9;

interface Targets {
  markers: readonly Marker[];
  /** Drawn on top of the markers, and it may not be among them. */
  selected: LatLng | null;
  isStarred(pin: Pin): boolean;
}

/**
 * Where the marker that a tap means stands: the nearest within reach. An icon
 * covers the dots beneath it, so a tap on one is never taken by a dot.
 */
export function markerTapped(
  point: LatLng,
  zoom: number,
  { markers, selected, isStarred }: Targets,
): LatLng | null {
  const scale = metresPerPoint(zoom, point.lat);
  const iconRadius = zoom < ZOOMS.icons ? SMALL_ICON_RADIUS : PIN_SIZE / 2;
  const isIcon = (target: Marker | LatLng): boolean =>
    !('pins' in target) ||
    formOf(target) !== 'dot' ||
    target.pins.some(isStarred);
  const inReach = [...markers, ...(selected ? [selected] : [])]
    .map((target) => ({ target, gap: metresBetween(point, target) / scale }))
    .filter(({ gap }) => gap <= REACH)
    .sort((a, b) => a.gap - b.gap);
  const onIcon = inReach.find(
    ({ target, gap }) => gap <= iconRadius && isIcon(target),
  );
  return (onIcon ?? inReach[0])?.target ?? null;
}
