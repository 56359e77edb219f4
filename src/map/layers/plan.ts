import { mapPalettes } from '../../theme/mapPalettes';
import { palettes } from '../../theme/palettes';
import { ZOOMS } from '../camera';
import type { MapLayer } from '../mapView';
import {
  byZoom,
  is,
  labelLayer,
  shaped,
  textSize,
  toScale,
  type Expression,
  type MapLook,
} from './parts';

/** Bottom first, whatever order the organiser drew them in. */
const LAND = [
  'boundary',
  'other',
  'parking',
  'block',
  'water',
  'arena',
  'lane',
] as const;
const AREAS = [...LAND, 'site', 'building'] as const;

/** How much of the base map our ground hides: with a site plan, and without. */
const GROUND_OPACITY = { light: [0.8, 0.2], dark: [0.93, 0.78] };

function tinted(
  { scheme }: MapLook,
  part: 'fill' | 'edge' | 'text',
): Expression {
  const cases = AREAS.flatMap((kind) => [
    kind,
    mapPalettes[scheme][kind][part],
  ]);
  return ['match', ['get', 'kind'], ...cases, palettes[scheme].ink];
}

function areaLayers(
  look: MapLook,
  id: string,
  kinds: readonly string[],
  edgeWidth: number,
  opacity: Expression | number = 1,
): MapLayer[] {
  const edged = kinds.filter((kind) => kind !== 'lane' && kind !== 'boundary');
  const order = kinds.flatMap((kind, index) => [kind, index]);
  return [
    {
      id: `${id}-fill`,
      type: 'fill',
      source: 'plan',
      filter: ['all', shaped('Polygon'), is('kind', ...kinds)],
      layout: { 'fill-sort-key': ['match', ['get', 'kind'], ...order, 0] },
      paint: { 'fill-color': tinted(look, 'fill'), 'fill-opacity': opacity },
    },
    {
      id: `${id}-edge`,
      type: 'line',
      source: 'plan',
      filter: is('kind', ...edged),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': tinted(look, 'edge'),
        'line-width': byZoom(14, edgeWidth / 2, 18, edgeWidth),
        'line-opacity': opacity,
      },
    },
  ];
}

function laneLayer(id: string, colour: string, casing: number): MapLayer {
  return {
    id,
    type: 'line',
    source: 'plan',
    filter: ['all', shaped('LineString'), is('kind', 'lane')],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': colour,
      'line-width': toScale(14, 1.6 + casing / 2, 20, 110 + casing),
    },
  };
}

/** The ground and the shapes of the site plan. */
export function planLayers(look: MapLook): MapLayer[] {
  const colours = mapPalettes[look.scheme];
  const sitesFadeIn = byZoom(ZOOMS.sites, 0, ZOOMS.icons, 1);
  return [
    {
      id: 'plan-ground',
      type: 'fill',
      source: 'ground',
      paint: {
        'fill-color': colours.ground,
        'fill-antialias': false,
        'fill-opacity': [
          'case',
          ['get', 'hasPlan'],
          ...GROUND_OPACITY[look.scheme],
        ],
      },
    },
    ...areaLayers(look, 'plan-land', LAND, 1.6),
    laneLayer('plan-lane-edge', colours.lane.edge, 2),
    laneLayer('plan-lane', colours.lane.fill, 0),
    ...areaLayers(look, 'plan-site', ['site'], 1, sitesFadeIn),
    ...areaLayers(look, 'plan-building', ['building'], 2),
    {
      id: 'plan-fence',
      type: 'line',
      source: 'plan',
      filter: is('kind', 'boundary'),
      paint: {
        'line-color': colours.boundary.edge,
        'line-width': byZoom(14, 1, 18, 2),
        'line-dasharray': [4, 2],
      },
    },
  ];
}

/** Names on the plan. Where two compete for room, the later layer has it. */
export function planLabelLayers(look: MapLook): MapLayer[] {
  const source = 'planLabels';
  const paint = { 'text-color': tinted(look, 'text') };
  const atPoints = (...kinds: string[]): Expression => [
    'all',
    shaped('Point'),
    is('kind', ...kinds),
  ];
  const besideAnyPin = {
    'symbol-sort-key': ['get', 'rank'],
    'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
    'text-radial-offset': byZoom(15, 1.3, 17, 1.7),
    'text-max-width': 7,
  };
  return [
    labelLayer(look, {
      id: 'plan-minor-names',
      source,
      minzoom: ZOOMS.sites,
      filter: atPoints('other', 'water', 'lane'),
      layout: besideAnyPin,
      paint,
    }),
    labelLayer(look, {
      id: 'plan-lane-names',
      source,
      filter: shaped('LineString'),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 220,
        'text-letter-spacing': 0.04,
        'text-size': byZoom(16, textSize(look), 19, textSize(look, 16)),
      },
      paint,
    }),
    labelLayer(look, {
      id: 'plan-landmark-names',
      source,
      filter: atPoints('building', 'arena', 'parking', 'label'),
      layout: {
        ...besideAnyPin,
        'text-size': byZoom(16, textSize(look), 18, textSize(look, 16)),
      },
      paint,
    }),
    labelLayer(look, {
      id: 'plan-block-names',
      source,
      maxzoom: ZOOMS.siteNumbers,
      filter: atPoints('block'),
      layout: {
        'symbol-sort-key': ['get', 'rank'],
        'text-size': byZoom(14, textSize(look), 17, textSize(look, 22)),
      },
      paint,
    }),
  ];
}
