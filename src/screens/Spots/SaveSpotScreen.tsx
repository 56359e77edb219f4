import { observer } from 'mobx-react-lite';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { showToast } from '../../components/toasts';
import { Type } from '../../components/Type';
import type { LatLng } from '../../domain/geo';
import { CAR_ID } from '../../domain/places';
import { useLivePosition } from '../../hooks/useLivePosition';
import { useGuide, useServices, useSpots } from '../../hooks/useStores';
import { useWhileInFront } from '../../hooks/useWhileInFront';
import type { SpotPosition } from '../../stores/SpotsStore';
import type { ScreenProps } from '../../types/routes';
import { LocationHelp } from '../shared/LocationHelp';
import { PinPlacer } from '../shared/map/PinPlacer';
import { StackPage } from '../shared/pages';
import { DiscardGuard } from './components/DiscardGuard';
import { FixStatus } from './components/FixStatus';

const MAX_NAME_LENGTH = 60;

/** Saves where the visitor is or, without location, where they put the pin. */
export const SaveSpotScreen = observer(function SaveSpotScreen({
  route,
  navigation,
}: ScreenProps<'SaveSpot'>): ReactNode {
  const { isCar, byHand: handChosen = false } = route.params;
  const spots = useSpots();
  const services = useServices();
  const { siteCentre } = useGuide().content;
  const position = useLivePosition('ifAllowed');
  const [asked, setAsked] = useState(false);
  const byHand = handChosen || (asked && !position.allowed);
  const [id] = useState(() => (isCar ? CAR_ID : services.newId()));
  const [typed, setTyped] = useState('');
  const [saved, setSaved] = useState(false);
  const { lat, lng } = position.fix ?? siteCentre;
  const pin = useRef<LatLng>({ lat, lng });
  // A fix from before this screen opened may be from before the car stopped.
  const [earlier] = useState(position.fix);
  const fix = position.here === earlier ? null : position.here;
  const goodFix = !byHand && fix !== null && position.quality === 'good';

  const name = isCar ? 'My car' : typed.trim() || 'Saved spot';

  const save = useCallback(
    async (where: SpotPosition | null) => {
      if (where && (await spots.save(id, name, where))) {
        setSaved(true);
      }
    },
    [id, name, spots],
  );

  useEffect(() => {
    if (!handChosen) {
      position.ask().then(() => setAsked(true));
    }
  }, [handChosen, position]);
  // Once the phone is pocketed, the next fix may be far from the car.
  const [unprompted, setUnprompted] = useState(isCar);
  const untilLeft = useCallback(() => () => setUnprompted(false), []);
  useWhileInFront(asked ? untilLeft : null);
  useEffect(() => {
    if (unprompted && goodFix && !saved) {
      save(fix);
    }
  }, [unprompted, goodFix, fix, save, saved]);

  useEffect(() => {
    if (saved) {
      showToast('good', isCar ? 'Car saved' : 'Spot saved');
      navigation.popTo('Spot', { id });
    }
  }, [id, isCar, navigation, saved]);

  const label = byHand || goodFix || !fix ? 'Save here' : 'Save here anyway';
  return (
    <StackPage
      scroll
      title={isCar ? 'Save my car' : 'Save a spot'}
      footer={
        <Button
          kind="main"
          icon="map-marker-check-outline"
          label={label}
          disabled={!byHand && !fix}
          onPress={() => save(byHand ? pin.current : fix)}
        />
      }
    >
      {!isCar && (
        <Field
          label="Name"
          placeholder="Meet here at 3"
          maxLength={MAX_NAME_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      {byHand ? (
        <>
          <Type>
            Move the map until the pin is on {isCar ? 'your car' : 'the spot'}.
          </Type>
          <View style={styles.map}>
            <PinPlacer
              start={pin.current}
              onMove={(point) => (pin.current = point)}
            />
          </View>
          {!handChosen && <LocationHelp title="Location is off" />}
        </>
      ) : (
        <>
          <FixStatus fix={fix} good={goodFix} />
          <Button
            icon="map-marker-plus-outline"
            label="Place the pin by hand"
            onPress={() => navigation.setParams({ byHand: true })}
          />
        </>
      )}
      <DiscardGuard unsaved={typed.trim() !== '' && !saved} />
    </StackPage>
  );
});

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 280 } });
