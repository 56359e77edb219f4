import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { countOf } from '../../domain/text';
import { useStack } from '../../hooks/useStack';
import { useGuide, useNotices, useSpots } from '../../hooks/useStores';
import { TabPage } from '../shared/pages';
import {
  CarTile,
  FavouritesTile,
  FeedbackTile,
  UpdateTile,
} from './components/liveTiles';
import { MenuTile } from './components/MenuTile';

export const MoreScreen = observer(function MoreScreen(): ReactNode {
  const stack = useStack();
  const guide = useGuide();
  const spots = useSpots().named;
  const notices = useNotices().current;

  const lastFacility = guide.facilitiesOf('firstAid').length
    ? 'first aid'
    : 'info';
  return (
    <TabPage scroll title="More">
      <FavouritesTile />
      <MenuTile
        icon="map-marker-radius-outline"
        title="Nearby facilities"
        detail={`Food, drinks, toilets, water, ${lastFacility}`}
        onPress={() => stack.navigate('Nearby')}
      />
      <CarTile />
      <MenuTile
        icon="flag-outline"
        title="Saved spots"
        detail={
          spots.length
            ? countOf(spots.length, 'spot')
            : 'Mark a place to meet or come back to'
        }
        onPress={() => stack.navigate('Spots')}
      />
      {notices.length > 0 && (
        <MenuTile
          icon="bullhorn-outline"
          title="Notices"
          detail={`${notices.length} from the organisers`}
          onPress={() => stack.navigate('Notices')}
        />
      )}
      <FeedbackTile />
      <UpdateTile />
      <MenuTile
        icon="cog-outline"
        title="Settings"
        detail="Theme, text size, reminders"
        onPress={() => stack.navigate('Settings')}
      />
      <MenuTile
        icon="information-outline"
        title="About"
        detail={guide.content.event?.name ?? 'The event and this app'}
        onPress={() => stack.navigate('About')}
      />
    </TabPage>
  );
});
