import { mapPalettes } from '../../theme/mapPalettes';
import { palettes } from '../../theme/palettes';
import { ZOOMS } from '../camera';
import type { MapLayer } from '../mapView';
import { LAST_ESSENTIAL_RANK, PIN_SIZE } from '../pinLooks';
import {
  byZoom,
  iconLayer,
  is,
  labelLayer,
  textSize,
  under,
  type Expression,
  type LayerParts,
  type MapLook,
} from './parts';

const DOT_SIZE = 10;

export const ICON_SCALE = byZoom(14, 0.66, 17, 1);

/** A count is part of its marker, so it neither scales nor gives way. */
function countLayer(look: MapLook, parts: LayerParts): MapLayer {
  return labelLayer(look, {
    ...parts,
    layout: {
      'text-field': ['to-string', ['get', 'count']],
      'text-size': 13,
      'text-allow-overlap': true,
      'text-ignore-placement': true,
      ...parts.layout,
    },
    paint: { 'text-halo-width': 0, ...parts.paint },
  });
}

/** A count on the shoulder of an icon that stands for several places. */
export function tallyLayers(look: MapLook, source: string): MapLayer[] {
  const { paper, ink } = palettes.light;
  const shoulder = [14, -8];
  const shared = {
    minzoom: ZOOMS.icons,
    filter: ['all', ['>', ['get', 'count'], 1], ['!', is('form', 'crowd')]],
  };
  return [
    {
      ...shared,
      id: `${source}-tally-discs`,
      type: 'circle',
      source,
      paint: {
        'circle-radius': ['step', ['get', 'count'], 8, 10, 10, 100, 13],
        'circle-color': paper,
        'circle-stroke-color': ink,
        'circle-stroke-width': 1,
        'circle-translate': shoulder,
      },
    },
    countLayer(look, {
      ...shared,
      id: `${source}-tallies`,
      source: `${source}Labels`,
      paint: { 'text-color': ink, 'text-translate': shoulder },
    }),
  ];
}

/** Every marker is at least a dot, whatever else there is no room for. */
export function dotLayer({ scheme }: MapLook): MapLayer {
  const ifExhibitor = (exhibitor: unknown, other: unknown): Expression => [
    'case',
    is('kind', 'exhibitor'),
    exhibitor,
    other,
  ];
  const ifFaint = (faint: number, plain: number): Expression =>
    ifExhibitor(['case', ['get', 'sparse'], plain, faint], plain);
  return {
    id: 'pins-dots',
    type: 'circle',
    source: 'pins',
    paint: {
      'circle-radius': byZoom(
        14,
        ifFaint(0.7, 2),
        16,
        ifFaint(2.2, 3.5),
        18,
        DOT_SIZE / 2,
      ),
      'circle-color': ifExhibitor(palettes[scheme].gumDeep, ['get', 'colour']),
      'circle-opacity': byZoom(14.5, ifFaint(0.5, 1), 16, 1),
      'circle-stroke-color': palettes.light.paper,
      'circle-stroke-width': ifExhibitor(0, 0.75),
    },
  };
}

/** Far out, an icon shows only where there is room for it. */
export function farIconLayer(tier: 'essential' | 'other'): MapLayer {
  const rank = [
    tier === 'essential' ? '<=' : '>',
    ['get', 'rank'],
    LAST_ESSENTIAL_RANK,
  ];
  return iconLayer({
    id: `pins-far-${tier}-icons`,
    source: 'pins',
    maxzoom: ZOOMS.icons,
    filter: ['all', is('form', 'icon'), ['!', is('kind', 'exhibitor')], rank],
    layout: {
      'icon-size': ICON_SCALE,
      'icon-allow-overlap': false,
      'symbol-sort-key': ['get', 'rank'],
    },
  });
}

/** Site numbers go above their pins, and names below. */
export function pinLabelLayers(look: MapLook): MapLayer[] {
  const source = 'pinsLabels';
  const above = (pinSize: number): unknown[] => [
    'literal',
    [0, -(pinSize / 2 + 1) / textSize(look)],
  ];
  const isVenue = is('kind', 'activity');

  return [
    labelLayer(look, {
      id: 'pins-dot-names',
      source,
      minzoom: ZOOMS.names,
      filter: is('form', 'dot'),
      layout: { ...under(look, DOT_SIZE), 'text-max-width': 6 },
    }),
    labelLayer(look, {
      id: 'pins-icon-names',
      source,
      minzoom: ZOOMS.names,
      filter: ['all', is('form', 'icon'), ['!', isVenue]],
      layout: under(look, PIN_SIZE),
    }),
    labelLayer(look, {
      id: 'pins-site-numbers',
      source,
      minzoom: ZOOMS.siteNumbers,
      layout: {
        'text-field': ['get', 'site'],
        'text-anchor': 'bottom',
        'text-offset': [
          'case',
          is('form', 'dot'),
          above(DOT_SIZE),
          above(PIN_SIZE + 2),
        ],
        'text-padding': 1,
      },
      paint: { 'text-color': mapPalettes[look.scheme].site.text },
    }),
    labelLayer(look, {
      id: 'pins-venue-names',
      source,
      minzoom: ZOOMS.lanes,
      filter: ['all', is('form', 'icon'), isVenue],
      layout: {
        ...under(look, PIN_SIZE),
        'symbol-sort-key': ['-', 0, ['get', 'count']],
      },
    }),
  ];
}

export function pinIconLayers(look: MapLook): MapLayer[] {
  const source = 'pins';
  const layout = {
    'icon-size': ICON_SCALE,
    'symbol-sort-key': ['-', 0, ['get', 'rank']],
  };
  return [
    labelLayer(look, {
      id: 'pins-picked-names',
      source: 'pinsLabels',
      filter: is('form', 'picked'),
      layout: under(look, PIN_SIZE),
    }),
    iconLayer({
      id: 'pins-icons',
      source,
      minzoom: ZOOMS.icons,
      filter: is('form', 'icon'),
      layout,
    }),
    iconLayer({
      id: 'pins-picked',
      source,
      filter: is('form', 'picked'),
      layout,
    }),
    iconLayer({
      id: 'pins-crowds',
      source,
      filter: is('form', 'crowd'),
      layout: { 'icon-image': 'crowd', 'icon-size': byZoom(14, 0.75, 17, 1) },
    }),
    countLayer(look, {
      id: 'pins-crowd-counts',
      source: 'pinsLabels',
      filter: is('form', 'crowd'),
      layout: { 'text-size': byZoom(14, 13, 17, 15) },
      paint: { 'text-color': palettes[look.scheme].onBadge },
    }),
    ...tallyLayers(look, source),
  ];
}
