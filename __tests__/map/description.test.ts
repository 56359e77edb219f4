import { existsSync } from 'node:fs';
import { validate as validateForMapbox } from '@mapbox/mapbox-gl-style-spec';
import { validateStyleMin as validateForMapLibre } from '@maplibre/maplibre-gl-style-spec';
import { metresBetween } from '../../src/domain/geo';
import { BLANK_SOURCES, mapLayers } from '../../src/map/description';
import { PIN_LOOKS } from '../../src/map/pinLooks';
import { planSources } from '../../src/map/sources/plan';
import { labelText } from '../../src/map/sources/points';
import { FACILITY_LOOKS } from '../../src/theme/facilities';
import {
  CENTRE,
  activity,
  at,
  exhibitor,
  mapOf,
  planOf,
  polygon,
  propertiesIn,
} from './fixtures';

const labelFont = ['Event Sans', 'Event Fallback'];
const layersIn = (scheme, textScale = 1) =>
  mapLayers({ scheme, labelFont, textScale });
const arena = polygon('arena', 'Main Arena', [
  [-50, -30],
  [50, -30],
  [50, 30],
  [-50, 30],
]);

test.each([
  ['light', 1],
  ['dark', 2],
])(
  'the %s description is valid for Mapbox and for MapLibre',
  (scheme, textScale) => {
    const { sources } = mapOf({
      exhibitors: [exhibitor('a', CENTRE)],
      sitePlan: planOf(arena),
    }).map;
    const style = {
      version: 8,
      glyphs: 'https://example.com/{fontstack}/{range}.pbf',
      sources,
      layers: layersIn(scheme, textScale),
    };

    expect(validateForMapbox(style)).toEqual([]);
    expect(validateForMapLibre(style)).toEqual([]);
  },
);

test('light and dark have the same layers, and every source is drawn', () => {
  const outline = (layers) => layers.map(({ id, source }) => [id, source]);
  expect(outline(layersIn('dark', 2))).toEqual(outline(layersIn('light')));
  expect(new Set(layersIn('light').map(({ source }) => source))).toEqual(
    new Set(Object.keys(BLANK_SOURCES)),
  );
});

test('text is in the pack’s font and shares no source with a pin, so a missing font hides none', () => {
  const layers = layersIn('light');
  const text = layers.filter(({ layout }) => layout?.['text-field']);
  const pictures = layers.filter(
    (layer) => !text.includes(layer) || layer.layout['icon-image'],
  );

  expect(text.length).toBeGreaterThan(0);
  for (const { source, layout } of text) {
    expect(layout['text-font']).toEqual(labelFont);
    expect(pictures.map((layer) => layer.source)).not.toContain(source);
  }
});

test('facility types differ by icon and by colour, and every pin has its images', () => {
  const looks = Object.values(FACILITY_LOOKS);
  expect(new Set(looks.map(({ icon }) => icon)).size).toBe(looks.length);
  expect(new Set(looks.map(({ colour }) => colour)).size).toBe(looks.length);

  const missing = Object.keys(PIN_LOOKS)
    .flatMap((name) => [name, `${name}Selected`])
    .filter(
      (name) => !existsSync(`${__dirname}/../../src/assets/pins/${name}.png`),
    );
  expect(missing).toEqual([]);
});

test('the ground knows whether there is a plan to replace the base map', () => {
  const hasPlan = (plan) => propertiesIn(planSources(plan).ground)[0].hasPlan;
  expect([null, planOf(), planOf(arena)].map(hasPlan)).toEqual([
    false,
    false,
    true,
  ]);
});

test('an L-shaped car park is named once, inside itself', () => {
  const corners = [
    [0, 0],
    [200, 0],
    [200, 20],
    [20, 20],
    [20, 200],
    [0, 200],
  ];
  const { planLabels } = planSources(
    planOf(polygon('parking', 'West car park', corners)),
  );

  expect(propertiesIn(planLabels)).toMatchObject([{ name: 'West car park' }]);
  const [lng, lat] = planLabels.data.features[0].geometry.coordinates;
  expect(metresBetween({ lat, lng }, at(10, 100))).toBeLessThan(0.1);
});

test('a shape drawn twice is named once, and a name used again can wait', () => {
  const block = (east) =>
    polygon('block', 'A', [
      [east, 0],
      [east + 50, 0],
      [east + 50, 30],
      [east, 30],
    ]);
  const { planLabels } = planSources(planOf(block(0), block(0), block(60)));
  expect(propertiesIn(planLabels).map(({ repeat }) => repeat)).toEqual([
    false,
    true,
  ]);
});

test('shapes with no area have no label, and do no harm', () => {
  const hollow = [[], [[]], [[[147, -35.1]]]].map((coordinates) => ({
    ...arena,
    geometry: { type: 'Polygon', coordinates },
  }));
  expect(propertiesIn(planSources(planOf(...hollow)).planLabels)).toEqual([]);
});

test('a venue is named by its pin only when the plan does not name it', () => {
  const { map } = mapOf({
    sitePlan: planOf(arena),
    activities: [
      activity('1', CENTRE),
      activity('2', at(200, 0), { locationName: 'Dog yards' }),
    ],
  });
  expect(propertiesIn(map.sources.pinsLabels).map(({ name }) => name)).toEqual([
    '',
    'Dog yards',
  ]);
});

test.each([
  ['Tine & Disc', 'Tine & Disc'],
  ['Café Tekhnē 🚜', 'Café Tekhnē'],
  [
    'Riverina Irrigation Pumps, Tanks & Troughs Co-operative',
    'Riverina Irrigation Pumps, Tanks…',
  ],
  ['x'.repeat(70), `${'x'.repeat(36)}…`],
])('%s is labelled %s', (name, label) => {
  expect(labelText(name)).toBe(label);
});
