import increment from 'semver/functions/inc';
import type { BundleFile } from '../../src/domain/bundle/schema';
import { versionSchema } from '../../src/domain/bundle/version';

/** A bundle with no usable version is still offered, to be rejected. */
export function versionOf(bundle: BundleFile): string {
  return versionSchema.catch('1.0.0').parse(bundle.version);
}

function nextVersion(bundle: BundleFile): string {
  return increment(versionOf(bundle), 'major') as string;
}

/**
 * The next version of any bundle: its first exhibitor has left, its second has
 * taken that site, its last activity is cancelled and there is a notice.
 */
export function newerThan(bundle: BundleFile): BundleFile {
  const version = nextVersion(bundle);
  const [first, second, ...others] = bundle.exhibitors;
  const { siteNumber, lat, lng } = first;
  const leaver = second ? first.id : null;
  return {
    ...bundle,
    version,
    exhibitors: [{ ...(second ?? first), siteNumber, lat, lng }, ...others],
    activities: bundle.activities.map((activity, index, { length }) => ({
      ...activity,
      ...(activity.hostExhibitorId === leaver && { hostExhibitorId: null }),
      ...(index === length - 1 && { cancelled: true }),
    })),
    notices: [
      ...(bundle.notices ?? []),
      {
        id: `changes-${version}`,
        title: 'Late changes to the program',
        body: 'Some sites and sessions have changed. Check your favourites before you set out.',
        publishedAt: bundle.publishedAt,
      },
    ],
  };
}

/** The next version, with the wrong sign on every record's latitude. */
export function invalidAfter(bundle: BundleFile): BundleFile {
  function misplace<T extends { lat: number }>(record: T): T {
    return { ...record, lat: -record.lat };
  }
  return {
    ...bundle,
    version: nextVersion(bundle),
    exhibitors: bundle.exhibitors.map(misplace),
    facilities: bundle.facilities.map(misplace),
    activities: bundle.activities.map(misplace),
  };
}
