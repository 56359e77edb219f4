import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { mapLayers } from '../../src/map/description';
import { isIos } from './fakes/bridge';

const source = readFileSync(
  join(
    __dirname,
    '../../node_modules/@rnmapbox/maps',
    isIos
      ? 'ios/RNMBX/RNMBXStyle.swift'
      : 'android/src/main/java/com/rnmapbox/rnmbx/components/styles/RNMBXStyleFactory.kt',
  ),
  'utf8',
);

const properties = new Set(
  mapLayers({ scheme: 'light', labelFont: ['DIN Pro Medium'], textScale: 1 })
    .flatMap(({ layout, paint }) => Object.keys({ ...layout, ...paint }))
    .map((name) => name.replace(/-(.)/g, (_, letter) => letter.toUpperCase())),
);

// A property can be in the style specification and yet be dropped on the way.
test.each([...properties])('%s reaches the native layer', (name) => {
  const [received, applied] = isIos
    ? [`prop == "${name}"`, `layer.${name} = styleValue.`]
    : [`"${name}" ->`, `layer.${name}(expression)`];
  expect([received, applied].filter((it) => !source.includes(it))).toEqual([]);
});
