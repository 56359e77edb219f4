import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button, ButtonPair } from '../../../components/Button';
import { distanceLabel } from '../../../domain/distance';
import { metresBetween } from '../../../domain/geo';
import type { Place } from '../../../domain/places';
import { useStack } from '../../../hooks/useStack';
import { usePosition } from '../../../hooks/useStores';
import { refOf } from '../../../map/markers';
import { ActivityWhen } from './ActivityWhen';
import { SheetBody } from './Sheet';

const DETAILS = {
  exhibitor: 'Exhibitor',
  facility: 'Facility',
  activity: 'Activity',
} as const;

export const PinCard = observer(function PinCard({
  place,
}: {
  place: Place;
}): ReactNode {
  const stack = useStack();
  const { here } = usePosition();
  const { kind, id, name, detail } = place;
  const distance = here && `${distanceLabel(metresBetween(here, place))} away`;
  const openDetails = (): void =>
    kind === 'spot'
      ? stack.navigate('Spots')
      : stack.navigate(DETAILS[kind], { id });
  return (
    <SheetBody
      title={name}
      detail={[detail, distance].filter(Boolean).join(' · ')}
    >
      {kind === 'activity' && <ActivityWhen id={id} />}
      <ButtonPair>
        <Button
          icon="information-outline"
          label="Details"
          onPress={openDetails}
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
