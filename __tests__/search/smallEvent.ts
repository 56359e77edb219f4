import { validateBundle } from '../../src/domain/bundle/validate';
import { Guide } from '../../src/domain/Guide';
import { SearchIndex } from '../../src/domain/search/SearchIndex';
import {
  aBundle,
  aFacility,
  anActivity,
  anExhibitor,
} from '../support/bundles';

function records(prefix, list, make) {
  return list.map((given, index) => ({
    ...(typeof given === 'string' ? make(given) : { ...make(''), ...given }),
    id: `${prefix}${index}`,
  }));
}

/** A bundle of just these records, each given by its name or its own fields. */
export function smallEvent({
  exhibitors = ['Zzz'],
  activities = [],
  facilities = [],
}) {
  return aBundle({
    categories: [{ id: 'hay', name: 'Hay and balers', sortOrder: 1 }],
    exhibitors: records('e', exhibitors, anExhibitor),
    activities: records('a', activities, anActivity),
    facilities: records('f', facilities, (name) => aFacility(name, 'info')),
  });
}

export function indexOf(event) {
  return new SearchIndex(new Guide(validateBundle(smallEvent(event)).content));
}

/** A function from a query to the names of one kind that it finds. */
export function finder(event, kind = 'exhibitor') {
  const index = indexOf(event);
  return (query) => index.search(query)[kind].map((it) => it.names[0].text);
}
