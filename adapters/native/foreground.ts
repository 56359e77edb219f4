import { AppState, type AppStateStatus } from 'react-native';
import type { Signal } from '../../src/services/system';

/** iOS is `inactive` under a permission prompt, with the app still in view. */
function isInFront(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const foreground: Signal = {
  current: () => isInFront(AppState.currentState),
  watch(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(isInFront(state)),
    );
    return () => subscription.remove();
  },
};
