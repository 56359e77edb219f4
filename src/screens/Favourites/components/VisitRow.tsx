import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import type { Exhibitor } from '../../../domain/bundle/schema';
import { distanceLabel } from '../../../domain/distance';
import { metresBetween } from '../../../domain/geo';
import { nearestSite } from '../../../domain/places';
import { dotted } from '../../../domain/text';
import { useDerived } from '../../../hooks/useDerived';
import { useFavourites, useNotes, usePosition } from '../../../hooks/useStores';
import { ExhibitorRow } from '../../shared/ExhibitorRow';

/** An exhibitor on the visitor's list. One that is starred can be ticked off. */
export const VisitRow = observer(function VisitRow({
  exhibitor,
}: {
  exhibitor: Exhibitor;
}): ReactNode {
  const { id, name } = exhibitor;
  const favourites = useFavourites();
  const position = usePosition();
  const visited = favourites.isVisited(id);
  const siteNumber = useDerived(
    () => nearestSite(exhibitor, position.here).siteNumber,
  );
  const distance = useDerived(() => {
    const { here } = position;
    return (
      here && distanceLabel(metresBetween(here, nearestSite(exhibitor, here)))
    );
  });
  const tick = (
    <IconButton
      role="checkbox"
      aria-checked={visited}
      label={`Visited ${name}`}
      icon={visited ? 'checkbox-marked' : 'checkbox-blank-outline'}
      colour={visited ? 'good' : 'inkMuted'}
      onPress={() => favourites.setVisited(id, !visited)}
    />
  );
  return (
    <ExhibitorRow
      exhibitor={exhibitor}
      siteNumber={siteNumber}
      lead={dotted(visited && 'Visited', distance)}
      note={useNotes().textFor(id)}
      control={favourites.has('exhibitor', id) ? tick : undefined}
    />
  );
});
