// A zone that is neither the event's nor a whole number of hours from it.
process.env.TZ = 'America/St_Johns';

const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@sayem314',
  '@shopify/flash-list',
  'mobx',
  'uuid',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/{app,native}/**/*.test.{ts,tsx}'],
      transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
    },
    {
      displayName: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/(app|native)/'],
      transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
    },
  ],
};
