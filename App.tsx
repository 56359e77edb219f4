import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
  type Metrics,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { MapViewContext } from './src/hooks/useMapView';
import { RootStoreContext } from './src/hooks/useStores';
import type { MapViewComponent } from './src/map/mapView';
import { Launch } from './src/navigation/Launch';
import type { Services } from './src/services';
import { RootStore } from './src/stores/RootStore';
import { ThemeProvider } from './src/theme';

interface Props {
  services: Services;
  MapView: MapViewComponent;
  initialMetrics?: Metrics | null;
}

export default observer(function App({
  services,
  MapView,
  initialMetrics = initialWindowMetrics,
}: Props): ReactNode {
  const [root] = useState(() => new RootStore(services));
  useEffect(() => root.start(), [root]);
  const { theme, textScale } = root.settings.values;

  function onError(error: Error): void {
    services.log.warn('A screen failed to draw', error);
    services.device.hideSplash();
  }

  return (
    <ErrorBoundary onError={onError}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialMetrics}>
          <RootStoreContext value={root}>
            <MapViewContext value={MapView}>
              <ThemeProvider choice={theme} textScale={textScale}>
                <Launch />
              </ThemeProvider>
            </MapViewContext>
          </RootStoreContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ErrorBoundary>
  );
});
