import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button, ButtonPair } from '../../../components/Button';
import type { Activity } from '../../../domain/bundle/schema';
import { distanceLabel } from '../../../domain/distance';
import { metresBetween } from '../../../domain/geo';
import type { Place } from '../../../domain/places';
import { whenLabel } from '../../../domain/schedule/timing';
import { dotted } from '../../../domain/text';
import { useActivityState } from '../../../hooks/useActivityState';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { useStack } from '../../../hooks/useStack';
import { useGuide, usePosition } from '../../../hooks/useStores';
import { refOf } from '../../../map/markers';
import { StateBadge } from '../../shared/StateBadge';
import { SheetBody } from './SheetBody';

const ActivityState = observer(function ActivityState({
  activity,
}: {
  activity: Activity;
}): ReactNode {
  return <StateBadge state={useActivityState(activity)} />;
});

export const PinCard = observer(function PinCard({
  place,
}: {
  place: Place;
}): ReactNode {
  const stack = useStack();
  const openPlace = useOpenPlace();
  const guide = useGuide();
  const { here } = usePosition();
  const activity =
    place.kind === 'activity' ? guide.activity(place.id) : undefined;
  const distance = here
    ? `${distanceLabel(metresBetween(here, place))} away`
    : '';
  return (
    <SheetBody
      title={place.name}
      detail={dotted(activity && whenLabel(activity), place.detail, distance)}
    >
      {activity && <ActivityState activity={activity} />}
      <ButtonPair>
        <Button
          icon="information-outline"
          label="Details"
          onPress={() => openPlace(place)}
        />
        <Button
          kind="main"
          icon="compass-outline"
          label="Compass"
          onPress={() => stack.navigate('Compass', refOf(place))}
        />
      </ButtonPair>
    </SheetBody>
  );
});
