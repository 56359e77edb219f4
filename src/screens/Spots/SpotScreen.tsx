import { observer } from 'mobx-react-lite';
import { useEffect, type ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Fact } from '../../components/Fact';
import { Type } from '../../components/Type';
import { accuracyLabel } from '../../domain/fix';
import { useInstantLabel } from '../../hooks/useInstantLabel';
import { useSpots } from '../../hooks/useStores';
import type { ScreenProps } from '../../types/routes';
import { NoteField } from '../shared/NoteField';
import { StackPage } from '../shared/pages';
import { PlaceActions } from '../shared/PlaceActions';

export const SpotScreen = observer(function SpotScreen({
  route,
  navigation,
}: ScreenProps<'Spot'>): ReactNode {
  const { id } = route.params;
  const spots = useSpots();
  const spot = spots.all.find((it) => it.id === id);
  const saved = useInstantLabel(spot?.savedAt ?? 0);
  const removed = !spot;
  useEffect(() => {
    if (removed) {
      navigation.goBack();
    }
  }, [navigation, removed]);
  if (!spot) {
    return null;
  }
  const { isCar, name, accuracy } = spot;
  return (
    <StackPage scroll title={isCar ? 'My car' : 'Saved spot'}>
      <Type variant="title" role="heading">
        {isCar ? `Parked ${saved}` : name}
      </Type>
      {!isCar && <Fact icon="clock-outline" words={`Saved ${saved}`} />}
      <Fact
        icon="crosshairs-gps"
        words={
          accuracy === null ? 'Pin placed by hand' : accuracyLabel(accuracy)
        }
      />
      <PlaceActions kind="spot" id={id} />
      <NoteField
        label="Note (optional)"
        placeholder={isCar ? 'Row 14, by the big gum' : 'What to look for'}
        value={spot.note}
        state={spots.saveStateOf(id)}
        onChangeText={(note) => spots.writeNote(id, note)}
      />
      {isCar && (
        <ConfirmButton
          icon="car-pickup"
          label="I’ve parked somewhere else"
          question="Replace where your car is?"
          consequence={`The place that you saved ${saved} will be forgotten, with its note.`}
          answer="Replace"
          onPress={() => navigation.navigate('SaveSpot', { isCar })}
        />
      )}
      <ConfirmButton
        kind="link"
        icon="trash-can-outline"
        label="Forget this spot"
        question="Forget this spot?"
        consequence="Its pin and note will be removed."
        answer="Forget it"
        onPress={() => spots.remove(spot)}
      />
    </StackPage>
  );
});
