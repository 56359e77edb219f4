import { randomBytes } from 'node:crypto';
import { emit, emitter, isIos } from './bridge';

/** React Native's own modules. */
function coreModules(fake) {
  const linking = {
    getInitialURL: async () => fake.openedBy,
    openSettings: async () => fake.opened.push('app settings'),
    async openURL(address) {
      if (!/^(https|tel):/.test(address)) {
        throw new Error(`Unable to open URL: ${address}`);
      }
      fake.opened.push(address);
    },
  };
  const ios = {
    LinkingManager: { ...emitter, ...linking },
    ActionSheetManager: {
      showShareActionSheetWithOptions({ subject, message }, _fail, finish) {
        fake.shared.push({ subject, message });
        finish(false);
      },
    },
  };
  const android = {
    IntentAndroid: {
      ...linking,
      sendIntent: async (action) => fake.opened.push(action),
    },
    ShareModule: {
      share: async ({ title, message }) =>
        fake.shared.push({ subject: title, message }),
    },
  };
  return {
    ...(isIos ? ios : android),
    Vibration: { vibrate: () => (fake.buzzes += 1) },
    AppState: {
      ...emitter,
      getConstants: () => ({ initialAppState: 'active' }),
      getCurrentAppState() {},
    },
  };
}

function libraryModules(fake) {
  const stored = new Map();
  return {
    RNCAsyncStorage: {
      multiGet: ([key], done) => done(null, [[key, stored.get(key) ?? null]]),
      multiSet([[key, value]], done) {
        if (fake.diskFull) {
          return done([{ message: 'The disk is full' }]);
        }
        stored.set(key, value);
        done();
      },
    },
    RNCNetInfo: {
      ...emitter,
      ...(isIos && { configure() {} }),
      getCurrentState: async () => fake.network,
    },
    RNBootSplash: { hide: async () => (fake.splashShown = false) },
    ReactNativeKCKeepAwake: {
      activate: () => (fake.keptAwake = true),
      deactivate: () => (fake.keptAwake = false),
    },
    RNGetRandomValues: {
      getRandomBase64: (length) => randomBytes(length).toString('base64'),
    },
  };
}

export function fakeSystem() {
  const fake = {
    network: { type: 'cellular', isConnected: true },
    diskFull: false,
    splashShown: true,
    keptAwake: false,
    buzzes: 0,
    openedBy: null,
    opened: [],
    shared: [],
    connect(isConnected) {
      // Android adds its own verdict, which is "no" behind a Wi-Fi login.
      const verdict = isIos ? {} : { isInternetReachable: false };
      fake.network = { type: 'wifi', isConnected, ...verdict };
      emit('netInfo.networkStatusDidChange', fake.network);
    },
    become: (state) => emit('appStateDidChange', { app_state: state }),
  };
  const modules = { ...coreModules(fake), ...libraryModules(fake) };
  return Object.assign(fake, { modules });
}
