// A zone that is neither the event's nor a whole number of hours from it.
process.env.TZ = 'America/St_Johns';

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@sayem314',
  '@shopify/flash-list',
  'iconv-lite',
  'mobx',
  'uuid',
];
const transformIgnorePatterns = [`node_modules/(?!${untranspiled.join('|')})`];

const reactNative = {
  preset: '@react-native/jest-preset',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  transformIgnorePatterns,
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...reactNative,
      displayName: 'app',
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/quietConsole.ts'],
      testMatch: ['<rootDir>/__tests__/app/**/*.test.{ts,tsx}'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...reactNative,
      displayName: platform,
      haste: {
        defaultPlatform: platform,
        platforms: ['android', 'ios', 'native'],
      },
      testMatch: ['<rootDir>/__tests__/native/**/*.test.{ts,tsx}'],
    })),
    {
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/(app|native)/'],
      transformIgnorePatterns,
    },
  ],
};
