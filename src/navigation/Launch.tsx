import { observer } from 'mobx-react-lite';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { ToastHost } from '../components/toasts';
import { useMapPack, useServices, useStartup } from '../hooks/useStores';
import { FirstLaunchScreen } from '../screens/FirstLaunch/FirstLaunchScreen';
import { UnreadableScreen } from '../screens/FirstLaunch/UnreadableScreen';
import { MapPackProof } from '../screens/shared/map/MapPackProof';
import type { StartupPhase } from '../stores/StartupStore';
import { themedStyles, useTheme } from '../theme';
import { GuideStack } from './GuideStack';
import { useOutcomeToasts } from './useOutcomeToasts';

const SCREENS: Record<StartupPhase, ComponentType | null> = {
  opening: null,
  unreadable: UnreadableScreen,
  downloading: FirstLaunchScreen,
  stalled: FirstLaunchScreen,
  ready: GuideStack,
};

/** A new map pack is proved by drawing it, out of sight behind the page. */
const HiddenProof = observer(function HiddenProof(): ReactNode {
  return (
    useMapPack().awaitingProof && (
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <MapPackProof />
      </View>
    )
  );
});

/** Shows whatever start-up has reached. The splash covers `opening`. */
export const Launch = observer(function Launch(): ReactNode {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { device } = useServices();
  const Screen = SCREENS[useStartup().phase];
  const showing = Screen !== null;
  useOutcomeToasts();
  useEffect(() => {
    if (showing) {
      device.hideSplash();
    }
  }, [device, showing]);
  return (
    <View style={styles.app}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <HiddenProof />
      {Screen && <Screen />}
      <ToastHost />
    </View>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  app: { flex: 1, overflow: 'hidden', backgroundColor: colours.ground },
}));
