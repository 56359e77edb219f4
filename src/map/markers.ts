import type { FacilityType } from '../domain/facilityTypes';
import { metresBetween, offsetBy, type LatLng } from '../domain/geo';
import type { Guide } from '../domain/Guide';
import {
  sitesOf,
  type PlaceKind,
  type PlaceRef,
  type Spot,
} from '../domain/places';
import { countOf } from '../domain/text';
import type { PinSymbol } from './pinLooks';

/** What a chip above the map switches on and off. */
export type PinLayer = 'exhibitor' | 'activity' | FacilityType;

/** One place at one position. An exhibitor has a pin at each of its sites. */
export interface Pin extends PlaceRef, LatLng {
  name: string;
  symbol: PinSymbol;
}

/** The pins that share a spot. It stands where the first of them does. */
export interface Marker extends LatLng {
  pins: Pin[];
}

/** Pins closer than this would overlap even at the closest zoom. */
const SHARED_SPOT_METRES = 2;

export function sharesSpot(a: LatLng, b: LatLng): boolean {
  return metresBetween(a, b) < SHARED_SPOT_METRES;
}

/** Exhibitors, facilities, then activities, which are named by their venue. */
export function pinsOf({ content }: Guide): Pin[] {
  const pins: Pin[] = [];
  content.exhibitors.forEach((exhibitor) => {
    const { id, name } = exhibitor;
    const kind = 'exhibitor';
    sitesOf(exhibitor).forEach(({ siteNumber, lat, lng }) =>
      pins.push({ kind, id, siteNumber, lat, lng, name, symbol: kind }),
    );
  });
  content.facilities.forEach(({ id, lat, lng, name, type }) =>
    pins.push({ kind: 'facility', id, lat, lng, name, symbol: type }),
  );
  content.activities.forEach(({ id, lat, lng, locationName: name }) =>
    pins.push({ kind: 'activity', id, lat, lng, name, symbol: 'activity' }),
  );
  return pins;
}

export function pinOfSpot({ id, lat, lng, name, isCar }: Spot): Pin {
  return { kind: 'spot', id, lat, lng, name, symbol: isCar ? 'car' : 'spot' };
}

export function refOf({ kind, id, siteNumber }: PlaceRef): PlaceRef {
  return siteNumber === undefined ? { kind, id } : { kind, id, siteNumber };
}

export function symbolOf(
  { kind, id }: PlaceRef,
  guide: Guide,
  spots: readonly Spot[],
): PinSymbol {
  if (kind === 'facility') {
    return guide.facility(id)?.type ?? 'info';
  }
  return kind === 'spot' && spots.some((spot) => spot.id === id && spot.isCar)
    ? 'car'
    : kind;
}

/** An activity at one of its host's sites is shown by the host's pin. */
export function pinnedAs(ref: PlaceRef, guide: Guide): PlaceRef {
  const activity = ref.kind === 'activity' ? guide.activity(ref.id) : undefined;
  const host = activity && guide.hostOf(activity);
  const site = host && sitesOf(host).find((it) => sharesSpot(it, activity));
  return site
    ? { kind: 'exhibitor', id: host.id, siteNumber: site.siteNumber }
    : ref;
}

const CELLS_PER_ROW = 2 ** 15;
const NEIGHBOURS = [0, -CELLS_PER_ROW, CELLS_PER_ROW].flatMap((row) => [
  row,
  row - 1,
  row + 1,
]);

/** Puts each pin in one marker, in linear time. No two markers share a spot. */
export function gatherMarkers(pins: readonly Pin[]): Marker[] {
  if (pins.length === 0) {
    return [];
  }
  const [origin] = pins;
  const side = SHARED_SPOT_METRES * 2;
  const corner = offsetBy(origin, side, side);
  const cellOf = ({ lat, lng }: LatLng): number =>
    Math.round((lat - origin.lat) / (corner.lat - origin.lat)) * CELLS_PER_ROW +
    Math.round((lng - origin.lng) / (corner.lng - origin.lng));

  const markers: Marker[] = [];
  const cells = new Map<number, Marker[]>();
  pins.forEach((pin) => {
    const cell = cellOf(pin);
    const isHere = (marker: Marker): boolean => sharesSpot(marker, pin);
    let shared: Marker | undefined;
    for (let step = 0; !shared && step < NEIGHBOURS.length; step++) {
      shared = cells.get(cell + NEIGHBOURS[step])?.find(isHere);
    }
    if (shared) {
      shared.pins.push(pin);
    } else {
      const marker = { lat: pin.lat, lng: pin.lng, pins: [pin] };
      markers.push(marker);
      cells.set(cell, cells.get(cell)?.concat(marker) ?? [marker]);
    }
  });
  return markers;
}

/**
 * How a marker is drawn: a lone exhibitor as a dot, several as a disc with a
 * count, and anything else as an icon.
 */
export type MarkerForm = 'dot' | 'crowd' | 'icon';

export function formOf({ pins }: Marker): MarkerForm {
  if (pins[1]?.kind === 'exhibitor') {
    return 'crowd';
  }
  return pins.length === 1 && pins[0].kind === 'exhibitor' ? 'dot' : 'icon';
}

/** The one place among several pins, when all the rest are activities at it. */
export function hostAmong(pins: readonly Pin[]): Pin | undefined {
  const places = pins.filter(({ kind }) => kind !== 'activity');
  return places.length === 1 && places[0] === pins[0] ? pins[0] : undefined;
}

const KIND_WORDS: Record<PlaceKind, [one: string, many?: string]> = {
  exhibitor: ['exhibitor'],
  facility: ['facility', 'facilities'],
  activity: ['activity', 'activities'],
  spot: ['saved spot'],
};

/** "104 exhibitors", or "3 places" for a mixture. */
export function tallyOf(pins: readonly Pin[]): string {
  const [{ kind }] = pins;
  return pins.every((pin) => pin.kind === kind)
    ? countOf(pins.length, ...KIND_WORDS[kind])
    : countOf(pins.length, 'place');
}
