import type { Activity, Exhibitor } from './bundle/schema';
import { distanceLabel } from './distance';
import { metresBetween, type LatLng } from './geo';
import { siteLabel, sitesOf } from './places';
import { whenLabel, type ActivityTimes } from './schedule/timing';
import { compareText } from './text';

/** The facts about a favourite that a visitor plans around. */
export interface Listing extends LatLng {
  /** An exhibitor's site numbers, or an activity's location name. */
  where: string;
  times: ActivityTimes | null;
  cancelled: boolean;
}

export interface Difference {
  kind: 'moved' | 'retimed' | 'cancelled' | 'restored';
  was: string;
  now: string;
}

/** Less than this is a pin being tidied, not a move. */
const MOVE_METRES = 30;

export function listingOf(target: Exhibitor | Activity): Listing {
  if ('title' in target) {
    const { lat, lng, day, start, end, locationName: where } = target;
    const cancelled = Boolean(target.cancelled);
    return { lat, lng, where, times: { day, start, end }, cancelled };
  }
  const sites = sitesOf(target).sort((a, b) =>
    compareText(a.siteNumber, b.siteNumber),
  );
  const [{ lat, lng }] = sites;
  const where = sites.map((site) => site.siteNumber).join(', ');
  return { lat, lng, where, times: null, cancelled: false };
}

function whereLabel({ where, times }: Listing): string {
  return (times ? where : siteLabel(where)) || 'Not named';
}

export function differencesBetween(was: Listing, now: Listing): Difference[] {
  const [wasWhen, nowWhen] = [was, now].map(({ times }) =>
    times ? whenLabel(times) : '',
  );
  if (now.cancelled) {
    return was.cancelled
      ? []
      : [{ kind: 'cancelled', was: wasWhen, now: 'Cancelled' }];
  }
  const differences: Difference[] = [];
  if (was.cancelled) {
    differences.push({ kind: 'restored', was: 'Cancelled', now: nowWhen });
  } else if (wasWhen !== nowWhen) {
    differences.push({ kind: 'retimed', was: wasWhen, now: nowWhen });
  }
  const metres = metresBetween(was, now);
  if (was.where !== now.where || metres > MOVE_METRES) {
    const shift =
      was.where === now.where
        ? `, ${distanceLabel(metres)} from where it was`
        : '';
    differences.push({
      kind: 'moved',
      was: whereLabel(was),
      now: whereLabel(now) + shift,
    });
  }
  return differences;
}
