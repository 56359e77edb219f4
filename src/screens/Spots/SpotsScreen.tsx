import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { Button, ButtonPair } from '../../components/Button';
import { Frame } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { RowList } from '../../components/RowList';
import type { Spot } from '../../domain/places';
import { spoken } from '../../domain/text';
import { useInstantLabel } from '../../hooks/useInstantLabel';
import { useStack } from '../../hooks/useStack';
import { useSpots } from '../../hooks/useStores';
import { PIN_LOOKS } from '../../map/pinLooks';
import { StackPage } from '../shared/pages';

const SpotRow = observer(function SpotRow({ spot }: { spot: Spot }): ReactNode {
  const stack = useStack();
  const saved = useInstantLabel(spot.savedAt);
  const detail = spot.note || `Saved ${saved}`;
  return (
    <ListRow
      label={spoken(spot.name, detail)}
      title={spot.name}
      detail={detail}
      leading={<IconDisc {...PIN_LOOKS[spot.isCar ? 'car' : 'spot']} />}
      onPress={() => stack.navigate('Spot', { id: spot.id })}
    />
  );
});

function drawSpot({ item }: { item: Spot }): ReactElement {
  return <SpotRow spot={item} />;
}

export const SpotsScreen = observer(function SpotsScreen(): ReactNode {
  const stack = useStack();
  const { all } = useSpots();
  return (
    <StackPage title="Saved spots">
      {all.length > 0 ? (
        <Frame>
          <RowList data={all} renderItem={drawSpot} />
        </Frame>
      ) : (
        <EmptyState
          icon="flag-outline"
          title="No saved spots"
          hint="Mark a place to meet, and the compass will lead you back to it."
        />
      )}
      <ButtonPair>
        <Button
          kind="main"
          icon="crosshairs-gps"
          label="Save this spot"
          onPress={() => stack.navigate('SaveSpot', { isCar: false })}
        />
        <Button
          icon="map-marker-plus-outline"
          label="Place on map"
          onPress={() =>
            stack.navigate('SaveSpot', { isCar: false, byHand: true })
          }
        />
      </ButtonPair>
    </StackPage>
  );
});
