import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { reaction } from 'mobx';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import type { LinkTarget } from '../domain/links';
import { useLinks } from '../hooks/useStores';
import { AboutScreen } from '../screens/About/AboutScreen';
import { ActivityScreen } from '../screens/Activity/ActivityScreen';
import { CompassScreen } from '../screens/Compass/CompassScreen';
import { ExhibitorScreen } from '../screens/Exhibitor/ExhibitorScreen';
import { FacilityScreen } from '../screens/Facility/FacilityScreen';
import { FavouritesScreen } from '../screens/Favourites/FavouritesScreen';
import { FeedbackScreen } from '../screens/Feedback/FeedbackScreen';
import { MyFeedbackScreen } from '../screens/Feedback/MyFeedbackScreen';
import { NearbyScreen } from '../screens/Nearby/NearbyScreen';
import { NoticesScreen } from '../screens/Notices/NoticesScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { NotListed } from '../screens/shared/NotListed';
import { SaveSpotScreen } from '../screens/Spots/SaveSpotScreen';
import { SpotScreen } from '../screens/Spots/SpotScreen';
import { SpotsScreen } from '../screens/Spots/SpotsScreen';
import { useTheme } from '../theme';
import { DETAIL_ROUTES, type StackRoutes } from '../types/routes';
import { GuideTabs } from './GuideTabs';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

/** Every screen of the open guide. A link goes on top, so Back leads inwards. */
export function GuideStack(): ReactNode {
  const { scheme, colours, reducedMotion } = useTheme();
  const container = useNavigationContainerRef<StackRoutes>();
  const [ready, setReady] = useState(false);
  const links = useLinks();

  useEffect(() => {
    function follow({ target }: { target: LinkTarget | null }): void {
      links.clear();
      container.dispatch(
        target
          ? StackActions.push(DETAIL_ROUTES[target.kind], { id: target.id })
          : StackActions.push('UnknownLink'),
      );
    }
    return reaction(
      () => ready && links.waiting,
      (link) => link && follow(link),
      { fireImmediately: true },
    );
  }, [container, links, ready]);

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colours.ground },
    }),
    [scheme, colours],
  );

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Navigator
        screenOptions={{
          headerShown: false,
          animation: reducedMotion ? 'none' : 'default',
        }}
      >
        <Screen name="Tabs" component={GuideTabs} />
        <Screen name="Exhibitor" component={ExhibitorScreen} />
        <Screen name="Activity" component={ActivityScreen} />
        <Screen name="Facility" component={FacilityScreen} />
        <Screen name="Compass" component={CompassScreen} />
        <Screen name="Nearby" component={NearbyScreen} />
        <Screen name="Search" component={SearchScreen} />
        <Screen name="Favourites" component={FavouritesScreen} />
        <Screen name="Feedback" component={FeedbackScreen} />
        <Screen name="MyFeedback" component={MyFeedbackScreen} />
        <Screen name="Spots" component={SpotsScreen} />
        <Screen name="Spot" component={SpotScreen} />
        <Screen name="SaveSpot" component={SaveSpotScreen} />
        <Screen name="Notices" component={NoticesScreen} />
        <Screen name="Settings" component={SettingsScreen} />
        <Screen name="About" component={AboutScreen} />
        <Screen name="UnknownLink" component={NotListed} />
      </Navigator>
    </NavigationContainer>
  );
}
