import type { Log } from '../../src/services/system';

/** React Native passes this to logcat and the iOS system log. */
export const log: Log = {
  warn: (message, cause) => console.warn(message, cause ?? ''),
};
