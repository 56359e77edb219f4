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
  type LayerParts,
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
const GROUND_OPACITY = { light: [0.8, 0.2], dark: [0.93, 0.84] };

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
      'line-width': toScale(
        14,
        1.6 + casing / 2,
        16,
        7 + casing,
        18,
        28 + casing,
        20,
        112 + casing,
      ),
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

type PlanLabel = 'landmarks' | 'lanes' | 'blocks' | 'repeatedBlocks' | 'minor';

export function planLabelLayers(look: MapLook): Record<PlanLabel, MapLayer> {
  const names = (id: string, parts: Partial<LayerParts>): MapLayer =>
    labelLayer(look, {
      id: `plan-${id}-names`,
      source: 'planLabels',
      paint: { 'text-color': tinted(look, 'text') },
      ...parts,
    });
  const atPoints = (...kinds: string[]): Expression => [
    'all',
    shaped('Point'),
    is('kind', ...kinds),
  ];
  const growing = (from: number, to: number, size: number): Expression =>
    byZoom(from, textSize(look), to, textSize(look, size));
  const besideAnyPin = {
    'symbol-sort-key': ['get', 'rank'],
    'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
    'text-radial-offset': byZoom(14, 1.5, 16, 2.1),
    'text-max-width': 7,
    'text-padding': 1,
  };
  const blocks = {
    maxzoom: ZOOMS.siteNumbers,
    layout: { 'text-size': growing(15, 17, 20), 'text-padding': 0 },
  };
  return {
    landmarks: names('landmark', {
      filter: atPoints('building', 'arena', 'parking'),
      layout: { ...besideAnyPin, 'text-size': growing(16, 18, 16) },
    }),
    lanes: names('lane', {
      filter: shaped('LineString'),
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': byZoom(14, 120, 17, 200),
        'text-letter-spacing': 0.03,
        'text-padding': 0,
        'text-size': growing(16, 19, 16),
      },
    }),
    blocks: names('block', {
      ...blocks,
      filter: [...atPoints('block'), ['!', ['get', 'repeat']]],
    }),
    repeatedBlocks: names('repeated-block', {
      ...blocks,
      minzoom: ZOOMS.lanes,
      filter: [...atPoints('block'), ['get', 'repeat']],
    }),
    minor: names('minor', {
      filter: [
        ...atPoints('label', 'other', 'water', 'lane'),
        ['any', ['!', ['get', 'repeat']], ['>=', ['zoom'], ZOOMS.icons]],
      ],
      layout: {
        ...besideAnyPin,
        'text-variable-anchor': ['center', 'top'],
        'text-padding': byZoom(15, 6, 16, 1),
      },
    }),
  };
}
