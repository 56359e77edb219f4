import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ExhibitorsScreen } from '../screens/Exhibitors/ExhibitorsScreen';
import { MapScreen } from '../screens/Map/MapScreen';
import { MoreScreen } from '../screens/More/MoreScreen';
import { NewsStrip } from '../screens/Notices/components/NewsStrip';
import { ScheduleScreen } from '../screens/Schedule/ScheduleScreen';
import type { TabRoutes } from '../types/routes';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

function footOfTabs(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <NewsStrip />
      <TabBar {...props} />
    </>
  );
}

export function GuideTabs(): ReactNode {
  return (
    <Navigator
      tabBar={footOfTabs}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      <Screen name="Exhibitors" component={ExhibitorsScreen} />
      <Screen name="Map" component={MapScreen} />
      <Screen name="Schedule" component={ScheduleScreen} />
      <Screen name="More" component={MoreScreen} />
    </Navigator>
  );
}
