import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { countOf, dotted } from '../../../domain/text';
import { useInstantLabel } from '../../../hooks/useInstantLabel';
import { useStack } from '../../../hooks/useStack';
import {
  useFavourites,
  useGuideStore,
  useOutbox,
  useSpots,
  useUpdate,
} from '../../../hooks/useStores';
import { MenuTile } from './MenuTile';

export const FavouritesTile = observer(function FavouritesTile(): ReactNode {
  const stack = useStack();
  const { exhibitors, activities } = useFavourites();
  const starred = dotted(
    exhibitors.length > 0 && countOf(exhibitors.length, 'exhibitor'),
    activities.length > 0 && countOf(activities.length, 'session'),
  );
  return (
    <MenuTile
      icon="star-outline"
      title="Favourites"
      detail={starred || 'Your exhibitors, sessions and notes'}
      onPress={() => stack.navigate('Favourites')}
    />
  );
});

/** One tap saves the car; once it is saved, the same tile leads back to it. */
export const CarTile = observer(function CarTile(): ReactNode {
  const stack = useStack();
  const { car } = useSpots();
  const parked = useInstantLabel(car?.savedAt ?? 0);
  return (
    <MenuTile
      icon="car-pickup"
      title="My car"
      detail={car ? `Parked ${parked}` : 'Save where you’ve parked'}
      onPress={() =>
        car
          ? stack.navigate('Spot', { id: car.id })
          : stack.navigate('SaveSpot', { isCar: true })
      }
    />
  );
});

export const FeedbackTile = observer(function FeedbackTile(): ReactNode {
  const stack = useStack();
  const unsent = useOutbox().items.filter(({ status }) => status !== 'sent');
  const failed = unsent.filter(({ status }) => status === 'failed').length;
  const waiting = unsent.length - failed;
  const progress = dotted(
    waiting > 0 && `${waiting} waiting to send`,
    failed > 0 && `${failed} couldn’t be sent`,
  );
  return (
    <MenuTile
      icon="message-text-outline"
      title="Feedback"
      detail={progress || 'Tell the organisers what you think'}
      onPress={() => stack.navigate('Feedback')}
    />
  );
});

export const UpdateTile = observer(function UpdateTile(): ReactNode {
  const { busy, progress, check } = useUpdate();
  const updated = useInstantLabel(useGuideStore().installedAt);
  const working =
    progress === null
      ? 'Checking…'
      : `Downloading… ${Math.round(progress * 100)}%`;
  return (
    <MenuTile
      icon="cloud-download-outline"
      title="Update guide"
      detail={busy ? working : `Last updated ${updated}`}
      trailing="refresh"
      busy={busy}
      onPress={() => check('visitor')}
    />
  );
});
