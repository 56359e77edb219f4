import { autorun, reaction } from 'mobx';
import type { SitePlan } from '../../src/domain/bundle/sitePlan';
import { HOUR, MINUTE } from '../../src/domain/time';
import { aBundle, anExhibitor, eventTime } from '../support/bundles';
import { idsOf, installStores, launchStores, revised } from './support';

const { exhibitors } = aBundle();

const planNamed = (name: string): SitePlan => ({
  type: 'FeatureCollection',
  features: [
    {
      type: 'Feature',
      properties: { kind: 'label', name },
      geometry: { type: 'Point', coordinates: [147, -35.1] },
    },
  ],
});

const VERSION_4 = {
  version: 4,
  exhibitors: revised(exhibitors, 'acacia-fencing', null),
  sitePlan: planNamed('New plan'),
};

describe('an update', () => {
  test('swaps the guide and its site plan in one step', async () => {
    const bundle = aBundle({ sitePlan: planNamed('Old plan') });
    const app = await launchStores({ bundle });
    await app.restart();
    const { guide } = app.root;
    const seen: unknown[] = [];
    autorun(() =>
      seen.push([guide.version, guide.sitePlan?.features[0].properties.name]),
    );
    await app.advance();
    expect(await app.updateTo(VERSION_4)).toBe('updated');
    expect(seen).toEqual([
      ['3.0.0', undefined],
      ['3.0.0', 'Old plan'],
      ['4.0.0', 'New plan'],
    ]);
  });

  test.each([2, 3])('does not download version %i over 3', async (version) => {
    const app = await launchStores();
    expect(await app.updateTo({ version })).toBe('current');
    expect(app.requestsFor('bundle')).toBe(1);
  });

  test.each([
    ['half a file', JSON.stringify(aBundle(VERSION_4)).slice(0, 900)],
    ['no exhibitors', JSON.stringify(aBundle({ version: 4, exhibitors: [] }))],
    ['an older file than promised', JSON.stringify(aBundle({ version: 2 }))],
  ])('is rejected for %s', async (_, text) => {
    const app = await launchStores();
    const { lastCheckedAt } = app.root.settings.values;
    app.host.publish(aBundle(VERSION_4), text);
    await app.advance(MINUTE);
    expect(await app.root.update.check('visitor')).toBe('rejected');
    await app.restart();
    expect(app.root.guide.current?.content.exhibitors).toHaveLength(4);
    expect(app.root.settings.values.lastCheckedAt).toBe(lastCheckedAt);
  });

  test('drops and logs a record that is far from the site', async () => {
    const app = await launchStores();
    const stray = anExhibitor('Stray Seeds', { lat: 35.1 });
    await app.updateTo({ version: 4, exhibitors: [...exhibitors, stray] });
    expect(app.root.guide.current?.content.exhibitors).toHaveLength(4);
    expect(app.phone.seen.warnings[0].message).toContain('Stray Seeds');
  });

  test('names each way of failing, and keeps the guide', async () => {
    const app = await launchStores();
    await app.set({ online: false });
    expect(await app.updateTo(VERSION_4)).toBe('offline');
    await app.set({ online: true, diskFull: true });
    expect(await app.updateTo(VERSION_4)).toBe('notSaved');
    app.host.failures.bundle = 'timeout';
    expect(await app.updateTo(VERSION_4)).toBe('unreachable');
    app.host.failures.bundle = 'tooLarge';
    expect(await app.updateTo(VERSION_4)).toBe('rejected');
    expect(app.root.guide.version).toBe('3.0.0');
    expect(app.root.update.busy).toBe(false);
  });
});

describe('field case 6: an update that is cut off', () => {
  async function launchWithStars() {
    const app = await launchStores();
    await app.root.favourites.setStarred('exhibitor', 'mulga-ag', true);
    await app.root.favourites.setStarred('activity', 'dog-trials', true);
    app.host.publish(aBundle(VERSION_4));
    async function restartOffline() {
      await app.advance();
      app.phone.set({ online: false });
      await app.restart();
      const { guide, favourites, settings } = app.root;
      expect(idsOf(favourites.exhibitors)).toEqual(['mulga-ag']);
      expect(idsOf(favourites.activities)).toEqual(['dog-trials']);
      expect(settings.values.contentVersion).toBe(guide.version);
      return [guide.version, guide.current?.content.exhibitors.length];
    }
    return { app, restartOffline };
  }

  test('while downloading leaves the old guide whole', async () => {
    const { app, restartOffline } = await launchWithStars();
    app.host.hold('bundle');
    app.root.update.check('visitor');
    expect(await restartOffline()).toEqual(['3.0.0', 4]);
  });

  test('after its first write leaves the new guide whole', async () => {
    const { app, restartOffline } = await launchWithStars();
    app.killAfterWrites(1);
    app.root.update.check('visitor');
    expect(await restartOffline()).toEqual(['4.0.0', 3]);
  });
});

test.each([
  ['3.0.0', launchStores],
  ['nothing', installStores],
])('field case 8: settings say 4.0.0, tables hold %s', async (_, prepare) => {
  const app = await prepare();
  await app.phone.launch(app.host).keyValues.set('contentVersion', '"4.0.0"');
  app.host.publish(aBundle(VERSION_4));
  await app.restart();
  expect(app.root.update.report?.outcome).toBe('updated');
  expect(app.root.guide.version).toBe('4.0.0');
});

test('a tap joins the launch’s check: one download, one answer', async () => {
  const app = await launchStores();
  app.host.publish(aBundle(VERSION_4));
  app.host.requests.length = 0;
  const release = app.host.hold('bundle');
  await app.restart();
  const { update } = app.root;
  const reports: unknown[] = [];
  reaction(
    () => update.report,
    (report) => reports.push(report),
  );
  const joined = [update.check('visitor'), update.check('return')];
  expect(update.progress).toBe(0.5);
  release();
  expect(await Promise.all(joined)).toEqual(['updated', 'updated']);
  expect(app.host.requests).toEqual(['version', 'bundle']);
  expect(reports).toEqual([{ outcome: 'updated', trigger: 'visitor' }]);
});

describe('returning to the app', () => {
  test('checks at most every 15 minutes, even if checks fail', async () => {
    const app = await launchStores();
    app.host.failures.version = 'timeout';
    const counts = [];
    for (const minutes of [14, 1, 14, 1]) {
      await app.leaveAndReturn(minutes * MINUTE);
      counts.push(app.requestsFor('version'));
    }
    expect(counts).toEqual([1, 2, 2, 3]);
    expect(app.root.update.report?.trigger).toBe('return');
  });

  test('is the only cue: an open app does not poll', async () => {
    const app = await launchStores();
    await app.advance(5 * HOUR);
    expect(app.requestsFor('version')).toBe(1);
  });

  test('offline does not use up the next check', async () => {
    const app = await launchStores();
    await app.set({ online: false });
    await app.leaveAndReturn(HOUR);
    await app.set({ online: true });
    await app.leaveAndReturn();
    expect(app.requestsFor('version')).toBe(2);
  });

  test('still checks after the clock is set back', async () => {
    const app = await launchStores();
    app.phone.clock.setTo(eventTime('10:40', '2026-09-21'));
    await app.leaveAndReturn();
    expect(app.requestsFor('version')).toBe(2);
  });
});
