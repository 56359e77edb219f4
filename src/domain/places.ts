import type { Exhibitor, Site } from './bundle/schema';
import { FACILITY_LABELS } from './facilityTypes';
import { metresBetween, type LatLng } from './geo';
import type { Guide } from './Guide';

/** A place that the visitor saved. There is at most one car. */
export interface Spot extends LatLng {
  id: string;
  isCar: boolean;
  name: string;
  note: string;
  /** Metres; null for a spot placed by hand. */
  accuracy: number | null;
  savedAt: number;
}

export const CAR_ID = 'car';

export type PlaceKind = 'exhibitor' | 'facility' | 'activity' | 'spot';

/** Names anything that can be walked to. Routes carry these. */
export interface PlaceRef {
  kind: PlaceKind;
  id: string;
  /** One of an exhibitor's sites. Without it, the nearest is meant. */
  siteNumber?: string;
}

export interface Place extends PlaceRef, LatLng {
  name: string;
  /** A line to go under the name: the site, type, venue or note. */
  detail: string;
}

/** The main site first. */
export function sitesOf(exhibitor: Exhibitor): Site[] {
  const { siteNumber, lat, lng, otherSites } = exhibitor;
  return [{ siteNumber, lat, lng }, ...(otherSites ?? [])];
}

export function nearestSite(exhibitor: Exhibitor, from: LatLng | null): Site {
  return sitesOf(exhibitor).reduce((best, site) =>
    from && metresBetween(from, site) < metresBetween(from, best) ? site : best,
  );
}

/** "Site C 212", or nothing for an exhibitor without a site number. */
export function siteLabel(siteNumber: string): string {
  return siteNumber && `Site ${siteNumber}`;
}

/** Null when the guide, or the visitor's list of spots, no longer has it. */
export function findPlace(
  { kind, id, siteNumber }: PlaceRef,
  guide: Guide,
  spots: readonly Spot[],
  from: LatLng | null = null,
): Place | null {
  const at = ({ lat, lng }: LatLng, name: string, detail: string): Place => ({
    kind,
    id,
    lat,
    lng,
    name,
    detail,
  });
  switch (kind) {
    case 'exhibitor': {
      const exhibitor = guide.exhibitor(id);
      if (!exhibitor) {
        return null;
      }
      const site =
        sitesOf(exhibitor).find((it) => it.siteNumber === siteNumber) ??
        nearestSite(exhibitor, from);
      return {
        ...at(site, exhibitor.name, siteLabel(site.siteNumber)),
        siteNumber: site.siteNumber,
      };
    }
    case 'facility': {
      const it = guide.facility(id);
      return it ? at(it, it.name, FACILITY_LABELS[it.type]) : null;
    }
    case 'activity': {
      const it = guide.activity(id);
      return it ? at(it, it.title, it.locationName) : null;
    }
    case 'spot': {
      const it = spots.find((spot) => spot.id === id);
      return it ? at(it, it.name, it.note) : null;
    }
  }
}
