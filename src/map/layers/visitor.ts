import { mapPalettes } from '../../theme/mapPalettes';
import { ZOOMS } from '../camera';
import type { MapLayer } from '../mapView';
import { PIN_SIZE, SELECTED_PIN_SIZE } from '../pinLooks';
import {
  byZoom,
  iconLayer,
  labelLayer,
  toScale,
  under,
  type MapLook,
} from './parts';
import { ICON_SCALE, tallyLayers } from './pins';

function starLayers(look: MapLook): MapLayer[] {
  return [
    labelLayer(look, {
      id: 'stars-names',
      source: 'starsLabels',
      minzoom: ZOOMS.icons,
      layout: under(look, PIN_SIZE),
    }),
    iconLayer({
      id: 'stars-alone',
      source: 'stars',
      filter: ['get', 'alone'],
      layout: { 'icon-image': 'star', 'icon-size': ICON_SCALE },
    }),
  ];
}

const SHOULDER_STARS = iconLayer({
  id: 'stars-on-shoulders',
  source: 'stars',
  filter: ['!', ['get', 'alone']],
  layout: {
    'icon-image': 'star',
    'icon-size': byZoom(14, 0.55, 17, 0.7),
    'icon-offset': [-23, -17],
  },
});

function spotLayers(look: MapLook): MapLayer[] {
  return [
    labelLayer(look, {
      id: 'spots-names',
      source: 'spotsLabels',
      layout: under(look, PIN_SIZE),
    }),
    iconLayer({
      id: 'spots-icons',
      source: 'spots',
      layout: { 'icon-size': ICON_SCALE },
    }),
    ...tallyLayers(look, 'spots'),
  ];
}

function selectionLayers(look: MapLook): MapLayer[] {
  return [
    labelLayer(look, {
      id: 'selection-name',
      source: 'selectionLabels',
      layout: {
        ...under(look, SELECTED_PIN_SIZE, 15),
        'text-max-width': 12,
        'text-allow-overlap': true,
      },
      paint: { 'text-halo-width': 2 },
    }),
    iconLayer({ id: 'selection-icon', source: 'selection' }),
  ];
}

function locationLayers({ scheme }: MapLook): MapLayer[] {
  const { you, youStale, youRing } = mapPalettes[scheme];
  const colour = ['case', ['get', 'stale'], youStale, you];
  return [
    {
      id: 'dot-accuracy',
      type: 'circle',
      source: 'dot',
      paint: {
        'circle-radius': toScale(0, 0, ZOOMS.closest, ['get', 'spread']),
        'circle-color': colour,
        'circle-opacity': 0.15,
      },
    },
    {
      id: 'dot-glow',
      type: 'circle',
      source: 'dot',
      paint: {
        'circle-radius': 17,
        'circle-color': colour,
        'circle-opacity': 0.22,
      },
    },
    {
      id: 'dot-centre',
      type: 'circle',
      source: 'dot',
      paint: {
        'circle-radius': 7,
        'circle-color': colour,
        'circle-stroke-color': youRing,
        'circle-stroke-width': 2.5,
      },
    },
  ];
}

/** What is the visitor's own: stars, saved spots, the selection and the dot. */
export function visitorLayers(look: MapLook): MapLayer[] {
  return [
    ...starLayers(look),
    ...spotLayers(look),
    ...selectionLayers(look),
    SHOULDER_STARS,
    ...locationLayers(look),
  ];
}
