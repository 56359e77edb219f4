import { mapPalettes } from '../../theme/mapPalettes';
import { palettes, type Scheme } from '../../theme/palettes';
import type { MapLayer } from '../mapView';

/** Everything that layers depend on. What they draw comes from the sources. */
export interface MapLook {
  scheme: Scheme;
  /** The one font stack that the offline pack is sure to hold. */
  labelFont: readonly string[];
  textScale: number;
}

export type Expression = unknown[];
export type LayerParts = Omit<MapLayer, 'type'>;

const LABEL_SIZE = 13;

/** Beyond this, labels crowd each other off the map. */
const LARGEST_TEXT_SCALE = 1.4;

export function textSize({ textScale }: MapLook, size = LABEL_SIZE): number {
  return size * Math.min(Math.max(textScale, 1), LARGEST_TEXT_SCALE);
}

export function is(property: string, ...values: string[]): Expression {
  return ['match', ['get', property], values, true, false];
}

export function shaped(type: 'Point' | 'LineString' | 'Polygon'): Expression {
  return ['match', ['geometry-type'], [type, `Multi${type}`], true, false];
}

/** Takes a zoom, its value, the next zoom, its value and so on. */
export function byZoom(...stops: unknown[]): Expression {
  return ['interpolate', ['linear'], ['zoom'], ...stops];
}

/** As `byZoom`, for a length that keeps its size on the ground. */
export function toScale(...stops: unknown[]): Expression {
  return ['interpolate', ['exponential', 2], ['zoom'], ...stops];
}

/** Each feature's `name`, with a halo, wherever there is room for it. */
export function labelLayer(look: MapLook, parts: LayerParts): MapLayer {
  return {
    ...parts,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [...look.labelFont],
      'text-size': textSize(look),
      'text-max-width': 8,
      'text-line-height': 1.1,
      ...parts.layout,
    },
    paint: {
      'text-color': palettes[look.scheme].ink,
      'text-halo-color': mapPalettes[look.scheme].halo,
      'text-halo-width': 1.5,
      ...parts.paint,
    },
  };
}

/** Each feature's `image`, whatever is in the way. Labels below avoid it. */
export function iconLayer(parts: LayerParts): MapLayer {
  return {
    ...parts,
    type: 'symbol',
    layout: {
      'icon-image': ['get', 'image'],
      'icon-allow-overlap': true,
      'icon-padding': 0,
      ...parts.layout,
    },
  };
}

/** Layout that hangs a label under a pin of this width. */
export function under(
  look: MapLook,
  pinSize: number,
  size = LABEL_SIZE,
): Record<string, unknown> {
  return {
    'text-size': textSize(look, size),
    'text-anchor': 'top',
    'text-offset': [0, (pinSize / 2 + 3) / textSize(look, size)],
  };
}
