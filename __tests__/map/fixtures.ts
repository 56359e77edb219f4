import { observable } from 'mobx';
import { padBounds } from '../../src/domain/geo';
import { Guide } from '../../src/domain/Guide';
import { MapStore } from '../../src/stores/MapStore';
import {
  CENTRE,
  aFacility,
  anActivity,
  anExhibitor,
  at,
} from '../support/bundles';

export { CENTRE, at };

export const MAP_BOUNDS = padBounds(
  { minLat: -35.1, maxLat: -35.1, minLng: 147, maxLng: 147 },
  600,
);

export const exhibitor = (id, point, more = {}) =>
  anExhibitor(`Exhibitor ${id}`, {
    id,
    siteNumber: `S ${id}`,
    ...point,
    ...more,
  });

export const facility = (id, type, point) =>
  aFacility(`Facility ${id}`, type, { id, ...point });

export const activity = (id, point, more = {}) =>
  anActivity(`Activity ${id}`, { id, ...point, ...more });

export const spot = (id, point) => ({
  id,
  isCar: id === 'car',
  name: `Spot ${id}`,
  note: '',
  ...point,
});

export const guideOf = (content) =>
  new Guide({
    eventDays: [{ date: '2027-09-21', utcOffset: '+10:00' }],
    mapBounds: MAP_BOUNDS,
    siteCentre: CENTRE,
    categories: [{ id: 'tractors', name: 'Tractors', sortOrder: 1 }],
    exhibitors: [],
    facilities: [],
    activities: [],
    ...content,
  });

/** A MapStore beside the few fields that it reads of its siblings. */
export function mapOf(content, spots = []) {
  const watched = (fields) => observable(fields, {}, { deep: false });
  const stores = {
    guide: watched({
      current: guideOf(content),
      sitePlan: content.sitePlan ?? null,
    }),
    favourites: watched({ exhibitors: [], activities: [] }),
    spots: watched({ all: spots }),
    position: watched({ fix: null, here: null, quality: 'none' }),
  };
  return { ...stores, map: new MapStore(stores) };
}

export const propertiesIn = (source) =>
  source.data.features.map((feature) => feature.properties);

export const polygon = (kind, name, corners) => ({
  type: 'Feature',
  properties: { kind, name },
  geometry: {
    type: 'Polygon',
    coordinates: [
      [...corners, corners[0]]
        .map(([east, north]) => at(east, north))
        .map(({ lat, lng }) => [lng, lat]),
    ],
  },
});

export const planOf = (...features) => ({
  type: 'FeatureCollection',
  features,
});
