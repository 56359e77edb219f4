import { observer } from 'mobx-react-lite';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import type { PlaceRef } from '../../domain/places';
import { useLivePosition } from '../../hooks/useLivePosition';
import {
  useGuideStore,
  useHeading,
  usePosition,
  useServices,
  useSpots,
} from '../../hooks/useStores';
import { useWhileInFront } from '../../hooks/useWhileInFront';
import { useTheme } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { LocationHelp } from '../shared/LocationHelp';
import { MiniMap } from '../shared/map/MiniMap';
import { useShowOnMap } from '../shared/map/useShowOnMap';
import { NotListed } from '../shared/NotListed';
import { StackPage } from '../shared/pages';
import { Destination } from './components/Destination';
import { Dial } from './components/Dial';
import { NoCompass } from './components/NoCompass';
import { Progress } from './components/Progress';
import { Journey } from './Journey';
import { useSpokenDirections } from './useSpokenDirections';

function useJourney({ kind, id, siteNumber }: PlaceRef): Journey {
  const guide = useGuideStore();
  const spots = useSpots();
  const position = usePosition();
  const heading = useHeading();
  const services = useServices();
  return useMemo(
    () =>
      new Journey(
        { guide, spots, position, heading, services },
        { kind, id, siteNumber },
      ),
    [guide, spots, position, heading, services, kind, id, siteNumber],
  );
}

export const CompassScreen = observer(function CompassScreen({
  route,
}: ScreenProps<'Compass'>): ReactNode {
  const journey = useJourney(route.params);
  const { place } = journey;
  useWhileInFront(place && journey.start);
  useSpokenDirections(journey);
  const { allowed, asking } = useLivePosition(place ? 'ask' : 'off');
  const { hasCompass } = useHeading();
  const { cramped } = useTheme();
  const showOnMap = useShowOnMap();
  if (!place) {
    return <NotListed />;
  }

  const canPoint = hasCompass && (allowed || asking);
  // In very large text a long name fills the screen, so the arrow goes first.
  const nameLast = cramped && canPoint;
  const destination = <Destination journey={journey} place={place} />;
  const mapButton = (
    <Button
      icon="map-outline"
      label="Show on map"
      onPress={() => showOnMap.place(place)}
    />
  );
  return (
    <StackPage title="Compass" scroll footer={!cramped && mapButton}>
      {!nameLast && destination}
      {canPoint ? (
        <>
          <Dial journey={journey} />
          <Progress journey={journey} />
        </>
      ) : (
        <>
          {allowed ? <NoCompass journey={journey} /> : <LocationHelp />}
          <View style={styles.map}>
            <MiniMap place={place} fill />
          </View>
        </>
      )}
      {nameLast && destination}
      {cramped && mapButton}
    </StackPage>
  );
});

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 220 } });
