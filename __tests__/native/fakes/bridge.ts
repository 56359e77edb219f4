import { Platform } from 'react-native';

/** Jest runs this folder twice, resolving files as each platform does. */
export const isIos = Platform.OS === 'ios';

/** A test of one platform's behaviour. The other's run leaves it out. */
export const iosTest = isIos ? test : () => {};
export const androidTest = isIos ? () => {} : test;

/** Sends an event to the running JavaScript, as a native module does. */
export function emit(name, body) {
  require('react-native').DeviceEventEmitter.emit(name, body);
}

/** Lets pending promises, and timers due within `milliseconds`, run. */
export async function elapse(milliseconds = 0) {
  await jest.advanceTimersByTimeAsync(milliseconds);
}

export const emitter = { addListener() {}, removeListeners() {} };
