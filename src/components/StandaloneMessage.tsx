import type { ReactNode } from 'react';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { ThemeProvider } from '../theme';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Page } from './Page';

const UNMEASURED = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** A whole screen for when the app itself cannot run. It needs no providers. */
export function StandaloneMessage(props: EmptyStateProps): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
      <ThemeProvider>
        <Page>
          <EmptyState {...props} />
        </Page>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
