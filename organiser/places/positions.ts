import { metresBetween, type LatLng } from '../../src/domain/geo';
import type { PositionHeading } from '../sheets/layout';
import type { Row } from '../sheets/Row';
import { refuse } from '../userError';
import { parseDegrees, splitPair } from '../values/coordinates';
import {
  GROUNDS_RADIUS_KM,
  groundsAround,
  isOnGrounds,
  type Grounds,
} from './grounds';

/** Stands in for a position whose problem has been reported already. */
export const NOWHERE: LatLng = { lat: 0, lng: 0 };

export type Positions = Map<Row<PositionHeading>, LatLng>;

function parsePair(value: string): LatLng {
  const [lat, lng] =
    splitPair(value) ??
    refuse(
      'is only half of a position. Give both, as in -35.1023 and 147.0041.',
    );
  return { lat: parseDegrees(lat, 'lat'), lng: parseDegrees(lng, 'lng') };
}

function typedPosition(row: Row<PositionHeading>): LatLng | undefined {
  if (!row.has('Longitude')) {
    const heading = row.has('Latitude') ? 'Latitude' : 'Coordinates';
    return row.has(heading)
      ? (row.read(heading, parsePair) ?? NOWHERE)
      : undefined;
  }
  row.need('Latitude', 'the latitude, or clear the longitude');
  const lat = row.read('Latitude', (value) => parseDegrees(value, 'lat'));
  const lng = row.read('Longitude', (value) => parseDegrees(value, 'lng'));
  if (lat === undefined || lng === undefined) {
    return NOWHERE;
  }
  // Booking systems export 0, 0 for a position that they do not have.
  return lat === 0 && lng === 0 ? undefined : { lat, lng };
}

function reportStray(
  row: Row<PositionHeading>,
  point: LatLng,
  grounds: Grounds,
): void {
  const { lat, lng } = point;
  const slips: [PositionHeading, string, LatLng][] = [
    [
      'Latitude',
      'is missing the minus sign of its latitude',
      { lat: -lat, lng },
    ],
    [
      'Longitude',
      'has a minus sign wrong in its longitude',
      { lat, lng: -lng },
    ],
    [
      'Latitude',
      'has its latitude and longitude swapped',
      { lat: lng, lng: lat },
    ],
    [
      'Latitude',
      'is swapped and is missing a minus sign',
      { lat: -lng, lng: lat },
    ],
  ];
  const [heading = 'Latitude', slip, mended] =
    slips.find(([, , it]) => isOnGrounds(it, grounds)) ?? [];
  const distance = grounds.centre
    ? `is ${Math.round(metresBetween(point, grounds.centre) / 1000)} km from the rest of the event, and the limit is ${GROUNDS_RADIUS_KM} km`
    : 'is not in the event’s time zone';
  row.stop(
    row.has(heading) ? heading : 'Coordinates',
    mended
      ? `${lat}, ${lng} ${slip}. Write ${mended.lat}, ${mended.lng}.`
      : `${lat}, ${lng} ${distance}. Check the latitude and the longitude.`,
  );
}

/** The coordinates typed in rows, checked against the plan or each other. */
export function readPositions(
  rows: Row<PositionHeading>[],
  known: Grounds,
): Positions {
  const typed = rows.flatMap((row) => {
    const point = typedPosition(row);
    return point ? { row, point } : [];
  });
  const points = typed.map(({ point }) => point).filter((it) => it !== NOWHERE);
  const grounds = known.centre
    ? known
    : groundsAround(points, known.inAustralia);
  return new Map(
    typed.map(({ row, point }) => {
      if (point === NOWHERE || isOnGrounds(point, grounds)) {
        return [row, point];
      }
      reportStray(row, point, grounds);
      return [row, NOWHERE];
    }),
  );
}
