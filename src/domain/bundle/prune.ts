import { dialString, webAddress } from '../contact';
import { isInside, padBounds, type LatLng } from '../geo';
import { placeIn, type BundleProblem } from './problems';
import type { Activity, Exhibitor, Facility, ParsedBundle } from './schema';

/** How far outside mapBounds a record may lie, and the offline map reaches. */
export const SITE_MARGIN_METRES = 500;

export interface PrunedRecords {
  exhibitors: Exhibitor[];
  facilities: Facility[];
  activities: Activity[];
  problems: BundleProblem[];
}

type Path = PropertyKey[];

/**
 * Leaves out records that are off the site and links that lead nowhere. Edits
 * the records in place: they are the parser's own copies.
 */
export function pruneRecords(bundle: ParsedBundle): PrunedRecords {
  const problems: BundleProblem[] = [];
  const site = padBounds(bundle.mapBounds, SITE_MARGIN_METRES);
  const categoryIds = new Set(bundle.categories.map(({ id }) => id));

  function unlink(path: Path, message: string): null {
    problems.push({
      effect: 'unlinked',
      place: placeIn(bundle, path),
      message,
    });
    return null;
  }

  function onSite(point: LatLng, path: Path): boolean {
    if (isInside(point, site)) {
      return true;
    }
    problems.push({
      effect: 'dropped',
      place: placeIn(bundle, path),
      message: `is at ${point.lat}, ${point.lng}, more than ${SITE_MARGIN_METRES} m outside mapBounds`,
    });
    return false;
  }

  function tidyExhibitor(exhibitor: Exhibitor, path: Path): void {
    const { otherSites, phone, website } = exhibitor;
    exhibitor.categoryIds = exhibitor.categoryIds.filter(
      (id, index, ids) =>
        ids.indexOf(id) === index &&
        (categoryIds.has(id) ||
          unlink([...path, 'categoryIds'], `names no category: "${id}"`)),
    );
    if (otherSites) {
      exhibitor.otherSites = otherSites.filter((other, index) =>
        onSite(other, [...path, 'otherSites', index]),
      );
    }
    if (phone && !dialString(phone)) {
      exhibitor.phone = unlink(
        [...path, 'phone'],
        `is not a number that a phone can dial: "${phone}"`,
      );
    }
    if (website) {
      exhibitor.website =
        webAddress(website) ??
        unlink(
          [...path, 'website'],
          `is not an http or https address: "${website}"`,
        );
    }
  }

  const exhibitors = bundle.exhibitors.filter((exhibitor, index) => {
    const path = ['exhibitors', index];
    const kept = onSite(exhibitor, path);
    if (kept) {
      tidyExhibitor(exhibitor, path);
    }
    return kept;
  });
  const facilities = bundle.facilities.filter((facility, index) =>
    onSite(facility, ['facilities', index]),
  );
  const hostIds = new Set(exhibitors.map(({ id }) => id));
  const activities = bundle.activities.filter((activity, index) => {
    const kept = onSite(activity, ['activities', index]);
    const host = activity.hostExhibitorId;
    if (kept && host && !hostIds.has(host)) {
      activity.hostExhibitorId = unlink(
        ['activities', index, 'hostExhibitorId'],
        `names no exhibitor that is kept: "${host}"`,
      );
    }
    return kept;
  });
  return { exhibitors, facilities, activities, problems };
}
