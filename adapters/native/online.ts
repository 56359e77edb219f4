import NetInfo from '@react-native-community/netinfo';
import type { Signal } from '../../src/services/system';

/** With the probe off, iOS calls the internet unreachable for ever. */
const watch: Signal['watch'] = (listener) =>
  NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );

export function createOnline(): Signal {
  // Left on, the probe asks a Google address every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let online = true;
  watch((value) => (online = value));
  return { current: () => online, watch };
}
