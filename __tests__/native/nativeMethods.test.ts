import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { isIos } from './fakes/bridge';
import { fakePhone } from './fakes/phone';

const CORE = isIos
  ? 'react-native/React/CoreModules'
  : 'react-native/ReactAndroid/src/main/java/com/facebook/react/modules';

/** Each native module's folder, and its class there on iOS and on Android. */
const CLASSES = {
  ActionSheetManager: [CORE, 'RCTActionSheetManager'],
  AppState: [CORE, 'RCTAppState', 'AppStateModule'],
  IntentAndroid: [CORE, 'IntentModule'],
  LinkingManager: ['react-native/Libraries/LinkingIOS', 'RCTLinkingManager'],
  Networking: [
    isIos ? 'react-native/Libraries/Network' : CORE,
    'RCTNetworking',
    'NetworkingModule',
  ],
  ShareModule: [CORE],
  Vibration: [
    isIos ? 'react-native/Libraries/Vibration' : CORE,
    'RCTVibration',
    'VibrationModule',
  ],
  CompassHeading: ['react-native-compass-heading'],
  NotifeeApiModule: ['react-native-notify-kit'],
  ReactNativeKCKeepAwake: [
    '@sayem314/react-native-keep-awake',
    undefined,
    'KCKeepAwake',
  ],
  RNBootSplash: ['react-native-bootsplash', undefined, 'RNBootSplashModule'],
  RNCAsyncStorage: [
    '@react-native-async-storage',
    undefined,
    'AsyncStorageModule',
  ],
  RNCGeolocation: [
    '@react-native-community/geolocation',
    undefined,
    'RNCGeolocationModule',
  ],
  RNCNetInfo: ['@react-native-community/netinfo', undefined, 'NetInfoModule'],
  RNGetRandomValues: [
    'react-native-get-random-values',
    undefined,
    'RNGetRandomValuesModule',
  ],
  RNMBXCameraModule: ['@rnmapbox/maps'],
  RNMBXLocationModule: ['@rnmapbox/maps'],
  RNMBXLogging: ['@rnmapbox/maps'],
  RNMBXMapViewModule: ['@rnmapbox/maps', undefined, 'NativeMapViewModule'],
  RNMBXModule: ['@rnmapbox/maps'],
  RNMBXOfflineModule: ['@rnmapbox/maps'],
  RNPermissions: ['react-native-permissions', undefined, 'RNPermissionsModule'],
  RNSensorsAccelerometer: ['react-native-sensors', undefined, 'RNSensor'],
  RNSensorsGyroscope: ['react-native-sensors', undefined, 'RNSensor'],
  RNSensorsMagnetometer: ['react-native-sensors', undefined, 'RNSensor'],
  SQLite: ['react-native-sqlite-storage/platforms', undefined, 'SQLitePlugin'],
};

function sourceOf(module, extensions) {
  const [folder, ios = module, android = ios] = CLASSES[module];
  const root = join(__dirname, '../../node_modules', folder);
  const names = extensions.map((it) => `${isIos ? ios : android}.${it}`);
  return readdirSync(root, { recursive: true })
    .filter((file) => names.includes(basename(file)))
    .map((file) => readFileSync(join(root, file), 'utf8'))
    .join('\n')
    .replace(/^\s*\/\*[\s\S]*?\*\/|^\s*\/\/.*/gm, '');
}

function namesIn(source, pattern) {
  return [...source.matchAll(pattern)].map((match) => match[1]);
}

function iosMethods(module) {
  const objectiveC = sourceOf(module, ['h', 'm', 'mm']);
  const swift = sourceOf(module, ['swift']);
  const inSwift = namesIn(swift, /@objc\s+func (\w+)/g);
  return [
    ...namesIn(objectiveC, /RCT_(?:EXPORT|REMAP)\w*_METHOD\(\s*(\w+)/g),
    // A Swift method needs both its declaration and its body.
    ...namesIn(objectiveC, /RCT_EXTERN_METHOD\(\s*(\w+)/g).filter((name) =>
      inSwift.includes(name),
    ),
    ...(objectiveC.includes('SpecJSI')
      ? namesIn(objectiveC, /^- ?\([^)]+\) ?(\w+)/gm)
      : []),
    ...(/(@interface|class) .*RCTEventEmitter/.test(objectiveC + swift)
      ? ['addListener', 'removeListeners']
      : []),
  ];
}

function androidMethods(module) {
  const source = sourceOf(module, ['java', 'kt'])
    .replace(/@Throws\(.*\)/g, '')
    // Codegen's base class answers `getConstants` with this.
    .replace('getTypedExportedConstants', 'getConstants');
  return namesIn(
    source,
    /(?:@ReactMethod(?:\(.*\))?|@Override|override)\s[^(){};=]*?(\w+)\(/g,
  );
}

const methodsOf = isIos ? iosMethods : androidMethods;

// The adapters' tests can call only what the fakes define, so this covers them.
const faked = Object.entries(fakePhone().modules)
  .map(([module, members]) => [
    module,
    Object.keys(members).filter((name) => typeof members[name] === 'function'),
  ])
  .filter(([, methods]) => methods.length > 0);

test.each(faked)(
  '%s really has each method that we call',
  (module, methods) => {
    const real = methodsOf(module);
    expect(methods.filter((name) => !real.includes(name))).toEqual([]);
  },
);

test('a method that is only in a library’s typings is not found', () => {
  expect(methodsOf('RNMBXOfflineModule')).not.toContain('mergeOfflineRegions');
});
