import { fakeLocation } from './location';
import { fakeMapbox } from './mapbox';
import { fakeNetwork } from './network';
import { fakeNotifications } from './notifications';
import { fakeSensors } from './sensors';
import { fakeSqlite } from './sqlite';
import { fakeSystem } from './system';

// The preset replaces these outright. Here, only their native sides are faked.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');
jest.unmock('react-native/Libraries/Vibration/Vibration');

export const CONFIG = {
  hostUrl: 'https://example.com/guide',
  mapboxToken: 'pk.example',
};

/**
 * The native side of a phone, under the libraries' real JavaScript. Its modules
 * have only methods that nativeMethods.test.ts finds in the libraries' source.
 */
export function fakePhone() {
  const parts = {
    location: fakeLocation(),
    mapbox: fakeMapbox(),
    network: fakeNetwork(),
    notifications: fakeNotifications(),
    sensors: fakeSensors(),
    sqlite: fakeSqlite(),
    system: fakeSystem(),
  };
  const modules = Object.assign(
    {},
    ...Object.values(parts).map((part) => part.modules),
  );

  /** Starts the JavaScript afresh. What the phone has stored stays. */
  function restart() {
    jest.resetModules();
    const { NativeModules } = require('react-native');
    for (const [name, module] of Object.entries(modules)) {
      // A copy, because some libraries write to their native module.
      NativeModules[name] = { ...module };
    }
    global.XMLHttpRequest = jest.requireActual(
      'react-native/Libraries/Network/XMLHttpRequest',
    ).default;
  }

  function launch() {
    restart();
    return require('../../../adapters/native/services').createServices(CONFIG);
  }

  return { ...parts, modules, restart, launch };
}
