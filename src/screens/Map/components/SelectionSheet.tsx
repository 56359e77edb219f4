import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useMap } from '../../../hooks/useStores';
import { hostAmong, tallyOf } from '../../../map/markers';
import type { Highlight } from '../../../map/sources/pins';
import { PinCard } from './PinCard';
import { PlaceList } from './PlaceList';
import { Sheet } from './Sheet';
import { SheetBody } from './SheetBody';

/** A pin's card, a shared marker's list, or a host's card over its activities. */
export const SelectionSheet = observer(function SelectionSheet({
  highlight,
}: {
  highlight: Highlight;
}): ReactNode {
  const { selected, listed, deselect, find } = useMap();
  if (selected) {
    return (
      <Sheet key="card" scroll below={highlight} onClose={deselect}>
        <PinCard place={selected} />
      </Sheet>
    );
  }
  const hostPin = hostAmong(listed);
  const host = hostPin && find(hostPin);
  const tally = `${tallyOf(listed)} here`;
  return (
    <Sheet key="list" below={highlight} onClose={deselect}>
      {host ? (
        <PlaceList
          pins={listed.slice(1)}
          rowsInView={2.5}
          heading={<PinCard place={host} />}
        />
      ) : (
        <PlaceList
          pins={listed}
          rowsInView={4.3}
          heading={
            <SheetBody
              title={highlight.name || tally}
              detail={highlight.name && tally}
              at={highlight}
            />
          }
        />
      )}
    </Sheet>
  );
});
