import {
  autolinkingProblems,
  bundleProblems,
} from '../../scripts/phones/checks';

test('a phone bundle may hold nothing from dev/ or organiser/', () => {
  const files = [
    'src/domain/geo.ts',
    'node_modules/react-native/src/private/dev/menu.js',
    'dev/sample/kurrajong-v3.json',
    'organiser/guide.ts',
  ];
  expect(bundleProblems('ios', files)).toEqual([
    'The ios bundle must not contain dev/sample/kurrajong-v3.json',
    'The ios bundle must not contain organiser/guide.ts',
  ]);
});

test('only the iOS bundle may hold the heading library', () => {
  const files = ['node_modules/react-native-compass-heading/lib/index.js'];
  expect(bundleProblems('ios', files)).toEqual([]);
  expect(bundleProblems('android', files)).toHaveLength(1);
});

test('a library linked on the wrong platforms is named', () => {
  const dependencies = {
    'react-native-svg': { platforms: { ios: {}, android: {} } },
    'react-native-sensors': { platforms: { ios: null, android: {} } },
    'react-native-compass-heading': { platforms: { ios: {}, android: {} } },
  };
  expect(autolinkingProblems({ dependencies })).toEqual([
    'react-native-sensors must be linked on exactly ios and android',
    'react-native-compass-heading must be linked on exactly ios',
  ]);
});
