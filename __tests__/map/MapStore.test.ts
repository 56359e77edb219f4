import { autorun, runInAction } from 'mobx';
import { metresBetween } from '../../src/domain/geo';
import { metresPerPoint } from '../../src/map/camera';
import {
  CENTRE,
  activity,
  at,
  exhibitor,
  facility,
  guideOf,
  mapOf,
  propertiesIn,
  spot,
} from './fixtures';

const yard = { siteNumber: 'Yard 2', ...at(400, 0) };
const boree = exhibitor('boree', CENTRE, {
  categoryIds: ['tractors'],
  otherSites: [yard],
});
const mulga = exhibitor('mulga', at(50, 0));
const demo = activity('demo', at(400, 0), { hostExhibitorId: 'boree' });
const parade = activity('mulga', at(0, 200), { hostExhibitorId: 'boree' });
const content = {
  exhibitors: [boree, mulga],
  facilities: [
    facility('loo', 'toilet', at(0, 50)),
    facility('pies', 'food', at(0, 100)),
  ],
  activities: [demo, parade],
};

const shown = (map) => map.pins.map(({ symbol, id }) => `${symbol} ${id}`);

test('every layer starts on, and a chip hides only its own pins', () => {
  const { map } = mapOf(content);
  expect(map.pins).toHaveLength(7);

  ['exhibitor', 'activity', 'toilet'].forEach((layer) => map.toggle(layer));
  expect(propertiesIn(map.sources.pins)).toMatchObject([{ image: 'food' }]);
  map.toggle('toilet');
  expect(shown(map)).toEqual(['toilet loo', 'food pies']);
});

describe('each change resends only its own sources', () => {
  const fix = { ...at(5, 5), accuracy: 5, time: 0 };
  test.each([
    [
      'a star',
      ({ favourites }) => (favourites.exhibitors = [mulga]),
      ['stars', 'starsLabels'],
    ],
    [
      'a fix',
      ({ position }) => Object.assign(position, { fix, here: fix }),
      ['dot'],
    ],
    [
      'a tap',
      ({ map }) => map.tap(mulga, 18),
      ['selection', 'selectionLabels'],
    ],
    ['a chip', ({ map }) => map.toggle('food'), ['pins', 'pinsLabels']],
    [
      'a spot',
      ({ spots }) => (spots.all = [spot('car', at(9, 9))]),
      ['spots', 'spotsLabels'],
    ],
  ])('%s', (_, change, resent) => {
    const stores = mapOf(content);
    const sent = [];
    const stop = autorun(() => sent.push(stores.map.sources));
    runInAction(() => change(stores));
    stop();

    const [before, after] = sent;
    expect(Object.keys(after).filter((id) => after[id] !== before[id])).toEqual(
      resent,
    );
  });
});

describe('Show on map', () => {
  test('selects the host’s pin for an activity at one of its sites', () => {
    const { map } = mapOf(content);
    map.show({ kind: 'activity', id: 'demo' });

    expect(map.selected).toMatchObject({
      kind: 'exhibitor',
      id: 'boree',
      siteNumber: 'Yard 2',
    });
    expect(map.camera.request.centre).toEqual(at(400, 0));
  });

  test('selects the activity itself when its host runs it elsewhere', () => {
    const { map } = mapOf(content);
    map.show({ kind: 'activity', id: parade.id });

    expect(map.selected).toMatchObject({
      kind: 'activity',
      name: parade.title,
    });
    expect(map.camera.request.centre).toEqual(at(0, 200));
  });

  test('picks an exhibitor’s nearest site, and keeps to it as the visitor walks', () => {
    const { map, position } = mapOf(content);
    runInAction(() => (position.here = at(350, 0)));
    map.show({ kind: 'exhibitor', id: 'boree' });
    runInAction(() => (position.here = CENTRE));

    expect(map.selected.siteNumber).toBe('Yard 2');
  });

  test('draws a target whose layer is off', () => {
    const { map } = mapOf(content);
    map.toggle('toilet');
    map.show({ kind: 'facility', id: 'loo' });

    expect(propertiesIn(map.sources.selection)).toEqual([
      { image: 'toiletSelected' },
    ]);
    expect(map.shows('toilet')).toBe(false);
  });

  test('frames every site of a category, and clearing it restores the chips', () => {
    const { map } = mapOf(content);
    map.toggle('exhibitor');
    map.focusOn({ on: 'category', id: 'tractors' });

    expect(shown(map)).toEqual(['exhibitor boree', 'exhibitor boree']);
    const { centre, zoom } = map.camera.request;
    const [left, right] = [CENTRE, yard].map(
      (site) =>
        map.camera.frame.width / 2 -
        metresBetween(site, centre) / metresPerPoint(zoom, centre.lat),
    );
    // The buttons are down the right-hand edge.
    expect([left, right].map(Math.round)).toEqual([38, 70]);
    map.clearFocus();
    expect(map.pins).toHaveLength(4);
  });

  test('tells a starred activity from an exhibitor with the same id', () => {
    const { map, favourites } = mapOf(content);
    runInAction(() => (favourites.activities = [parade]));
    map.focusOn({ on: 'favourites' });

    expect(shown(map)).toEqual(['activity mulga']);
  });
});

describe('after an update', () => {
  const update = (guide, changes) =>
    runInAction(() => (guide.current = guideOf({ ...content, ...changes })));

  test('the card follows a place that moved, and closes on one that has gone', () => {
    const { map, guide } = mapOf(content);
    map.tap(mulga, 18);

    update(guide, { exhibitors: [{ ...mulga, ...yard }] });
    expect(map.selected).toMatchObject(yard);
    update(guide, { exhibitors: [boree] });
    expect(map.highlight).toBeNull();
  });

  test('a category that has gone no longer empties the map', () => {
    const { map, guide } = mapOf(content);
    map.focusOn({ on: 'category', id: 'tractors' });
    update(guide, { categories: [] });

    expect(map.focus).toBeNull();
    expect(map.pins).toHaveLength(7);
  });
});
