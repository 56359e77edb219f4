import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { IconDisc } from '../../../components/IconDisc';
import { ListRow } from '../../../components/ListRow';
import { spoken } from '../../../domain/text';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { useGuide, useMap } from '../../../hooks/useStores';
import type { Pin } from '../../../map/markers';
import { PIN_LOOKS } from '../../../map/pinLooks';
import { ActivityRow } from '../../shared/ActivityRow';
import { ExhibitorRow } from '../../shared/ExhibitorRow';

export const PlaceRow = observer(function PlaceRow({
  pin,
}: {
  pin: Pin;
}): ReactNode {
  const map = useMap();
  const guide = useGuide();
  const openPlace = useOpenPlace();
  const exhibitor = pin.kind === 'exhibitor' && guide.exhibitor(pin.id);
  if (exhibitor) {
    return <ExhibitorRow exhibitor={exhibitor} siteNumber={pin.siteNumber} />;
  }
  const activity = pin.kind === 'activity' && guide.activity(pin.id);
  if (activity) {
    return <ActivityRow activity={activity} omit="location" />;
  }
  const detail = map.find(pin)?.detail;
  return (
    <ListRow
      label={spoken(pin.name, detail)}
      title={pin.name}
      detail={detail}
      leading={<IconDisc {...PIN_LOOKS[pin.symbol]} />}
      onPress={() => openPlace(pin)}
    />
  );
});
