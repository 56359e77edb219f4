import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { SiteTag } from '../../../components/SiteTag';
import { whenLabel } from '../../../domain/schedule/timing';
import { useGuide, useMap } from '../../../hooks/useStores';
import type { Pin } from '../../../map/markers';
import { PIN_LOOKS } from '../../../map/pinLooks';
import { StarButton } from '../../shared/StarButton';
import { ActivityWhen } from './ActivityWhen';

export const PlaceRow = observer(function PlaceRow({
  pin,
}: {
  pin: Pin;
}): ReactNode {
  const map = useMap();
  const guide = useGuide();
  const place = map.find(pin);
  if (!place) {
    return null;
  }
  const { kind, id, name, detail, siteNumber = '' } = place;
  const exhibitor = kind === 'exhibitor' && guide.exhibitor(id);
  const activity = kind === 'activity' && guide.activity(id);
  return (
    <ListRow
      label={`${name}, ${activity ? whenLabel(activity) : detail}`}
      title={name}
      detail={
        exhibitor
          ? guide.categoryNames(exhibitor).join(' · ')
          : !activity && detail
      }
      leading={
        exhibitor ? (
          <SiteTag inList siteNumber={siteNumber} />
        ) : (
          <IconDisc {...PIN_LOOKS[pin.symbol]} />
        )
      }
      control={
        (kind === 'exhibitor' || kind === 'activity') && (
          <StarButton type={kind} id={id} name={name} />
        )
      }
      onPress={() => map.choose(pin)}
    >
      {activity && <ActivityWhen id={id} />}
    </ListRow>
  );
});
