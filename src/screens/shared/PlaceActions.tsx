import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { Button, ButtonPair } from '../../components/Button';
import { findPlace, type PlaceRef } from '../../domain/places';
import { useStack } from '../../hooks/useStack';
import { useGuide, useSpots } from '../../hooks/useStores';
import { MiniMap } from './map/MiniMap';
import { useShowOnMap } from './map/useShowOnMap';

/** The ways to get to a place, as every detail screen offers them. */
export const PlaceActions = observer(function PlaceActions({
  kind,
  id,
}: PlaceRef): ReactNode {
  const stack = useStack();
  const showOnMap = useShowOnMap();
  const place = findPlace({ kind, id }, useGuide(), useSpots().all);
  return (
    <>
      <ButtonPair>
        <Button
          kind="main"
          icon="compass-outline"
          label="Compass"
          onPress={() => stack.navigate('Compass', { kind, id })}
        />
        <Button
          icon="map-outline"
          label="Show on map"
          onPress={() => showOnMap.place({ kind, id })}
        />
      </ButtonPair>
      {place && <MiniMap place={place} />}
    </>
  );
});
