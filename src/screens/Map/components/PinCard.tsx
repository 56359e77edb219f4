import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ButtonPair } from '../../../components/Button';
import { Type } from '../../../components/Type';
import type { Activity } from '../../../domain/bundle/schema';
import type { Place } from '../../../domain/places';
import { whenLabel } from '../../../domain/schedule/timing';
import { useActivityState } from '../../../hooks/useActivityState';
import { useOpenPlace } from '../../../hooks/useOpenPlace';
import { useStack } from '../../../hooks/useStack';
import { useGuide } from '../../../hooks/useStores';
import { refOf } from '../../../map/markers';
import { StateBadge } from '../../shared/StateBadge';
import { SheetBody } from './SheetBody';

const ActivityTime = observer(function ActivityTime({
  activity,
}: {
  activity: Activity;
}): ReactNode {
  const state = useActivityState(activity);
  return (
    <View>
      <Type variant="label">{whenLabel(activity)}</Type>
      <StateBadge state={state} />
    </View>
  );
});

export const PinCard = observer(function PinCard({
  place,
}: {
  place: Place;
}): ReactNode {
  const stack = useStack();
  const openPlace = useOpenPlace();
  const guide = useGuide();
  const activity =
    place.kind === 'activity' ? guide.activity(place.id) : undefined;
  return (
    <SheetBody title={place.name} detail={place.detail} at={place}>
      {activity && <ActivityTime activity={activity} />}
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
