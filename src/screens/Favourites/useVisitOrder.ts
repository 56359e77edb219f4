import { useRef } from 'react';
import type { Exhibitor } from '../../domain/bundle/schema';
import { metresBetween, type LatLng } from '../../domain/geo';
import { nearestSite } from '../../domain/places';
import { useDerived } from '../../hooks/useDerived';
import { useLivePosition } from '../../hooks/useLivePosition';
import { useFavourites, useSettings } from '../../hooks/useStores';

/** GPS wander must not shuffle the list while the visitor stands reading it. */
const RESORT_AFTER_METRES = 25;

/** The starred exhibitors in the chosen order, for an `observer`. */
export function useVisitOrder(): Exhibitor[] {
  const { exhibitors } = useFavourites();
  const nearest = useSettings().values.favouritesOrder === 'nearest';
  const position = useLivePosition(
    nearest && exhibitors.length > 0 ? 'ifAllowed' : 'off',
  );
  const sortedAt = useRef<LatLng>(null);
  const from = useDerived(() => {
    const { here, allowed } = position;
    const last = sortedAt.current;
    if (here && (!last || metresBetween(last, here) > RESORT_AFTER_METRES)) {
      sortedAt.current = here;
    }
    return nearest && allowed ? sortedAt.current : null;
  });
  if (!from) {
    return exhibitors;
  }
  return exhibitors
    .map((exhibitor) => ({
      exhibitor,
      metres: metresBetween(from, nearestSite(exhibitor, from)),
    }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ exhibitor }) => exhibitor);
}
