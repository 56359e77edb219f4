import { AppState, Platform, type AppStateEvent } from 'react-native';
import type { Signal } from '../../src/services/system';

/** Closing Android's quick settings is a return too, with no change of state. */
const EVENTS: AppStateEvent[] =
  Platform.OS === 'android' ? ['change', 'focus'] : ['change'];

/** iOS is `inactive` under a permission prompt, with the app still in view. */
function isInFront(): boolean {
  return AppState.currentState !== 'background';
}

export const foreground: Signal = {
  current: isInFront,
  watch(listener) {
    const subscriptions = EVENTS.map((event) =>
      AppState.addEventListener(event, () => listener(isInFront())),
    );
    return () => subscriptions.forEach((it) => it.remove());
  },
};
