import { MINUTE } from '../../src/domain/time';
import { aBundle } from '../support/bundles';
import { idsOf, installStores, launchStores } from './support';

describe('a first launch', () => {
  test('downloads the guide and the map, and records both', async () => {
    const { root, host } = await launchStores();
    expect(root.startup.phase).toBe('ready');
    expect(host.requests).toEqual(['version', 'bundle', 'mapPack']);
    expect(root.settings.values).toMatchObject({
      contentVersion: '3.0.0',
      mapPackReady: true,
      lastCheckedAt: '2027-09-21T00:40:00.000Z',
    });
  });

  test('stalls offline, and carries on by itself once connected', async () => {
    const app = await launchStores({ conditions: { online: false } });
    expect(app.root.startup.failure).toBe('offline');
    expect(app.host.requests).toEqual([]);
    await app.set({ online: true });
    expect(app.root.startup.phase).toBe('ready');
  });

  test('stays shut without the map, and Retry fetches the map alone', async () => {
    const app = await launchStores({ conditions: { mapPackFails: true } });
    expect(app.root.startup.phase).toBe('stalled');
    expect(app.root.startup.failure).toBe('mapFailed');
    await app.set({ mapPackFails: false });
    app.host.requests.length = 0;
    await Promise.all([app.root.startup.retry(), app.root.startup.retry()]);
    expect(app.root.startup.phase).toBe('ready');
    expect(app.host.requests).toEqual(['mapPack']);
  });

  test('that is finished days later opens on the latest guide', async () => {
    const app = await launchStores({ conditions: { mapPackFails: true } });
    app.host.publish(aBundle({ version: 4 }));
    await app.set({ mapPackFails: false });
    await app.restart();
    expect(app.root.startup.phase).toBe('ready');
    expect(app.root.guide.version).toBe('4.0.0');
  });

  test('that is finished later makes do with the guide that it has', async () => {
    const app = await launchStores({ conditions: { mapPackFails: true } });
    app.host.publish(aBundle({ version: 4 }), '{');
    await app.set({ mapPackFails: false });
    await app.restart();
    expect(app.root.startup.phase).toBe('ready');
    expect(app.root.guide.version).toBe('3.0.0');
  });

  test.each([1, 2, 3, 4, 5])('survives a kill at write %i', async (count) => {
    const app = await installStores();
    app.killAfterWrites(count);
    await app.restart();
    expect(app.root.startup.phase).not.toBe('ready');
    await app.restart();
    expect(app.root.startup.phase).toBe('ready');
    expect(app.root.guide.current?.content.exhibitors).toHaveLength(4);
  });
});

describe('a later launch', () => {
  test('does not wait on the network, and writes nothing', async () => {
    const app = await launchStores();
    const { writes } = app.phone.seen;
    app.host.hold('version');
    await app.restart();
    expect(app.root.startup.phase).toBe('ready');
    expect(app.root.update.busy).toBe(true);
    expect(app.phone.seen.writes).toBe(writes);
  });

  test('stops all of its work when it is stopped', async () => {
    const app = await launchStores();
    app.host.failures.feedback = 'refused';
    await app.submit();
    const stop = await app.restart();
    stop();
    app.host.requests.length = 0;
    await app.leaveAndReturn(60 * MINUTE);
    await app.advance(60 * MINUTE);
    expect(app.host.requests).toEqual([]);
  });
});

describe('a database that will not open', () => {
  async function launchUnreadable() {
    const broken = new Set<string>();
    const app = await launchStores({
      adapt: ({ openDatabase }) => ({
        openDatabase: (name) =>
          broken.has(name)
            ? Promise.reject(new Error('file is not a database'))
            : openDatabase(name),
      }),
    });
    await app.root.favourites.setStarred('exhibitor', 'mulga-ag', true);
    broken.add('headland-1.db');
    await app.restart();
    expect(app.root.startup.phase).toBe('unreadable');
    return { app, mend: () => broken.clear() };
  }

  test('is whole when a later try opens it', async () => {
    const { app, mend } = await launchUnreadable();
    mend();
    await app.root.startup.retry();
    expect(idsOf(app.root.favourites.exhibitors)).toEqual(['mulga-ag']);
  });

  test('is left as it is by starting afresh', async () => {
    const { app } = await launchUnreadable();
    const { startAfresh } = app.root.startup;
    await Promise.all([startAfresh(), startAfresh()]);
    await app.restart();
    expect(app.root.startup.phase).toBe('ready');
    expect(app.root.settings.values.databaseNumber).toBe(2);
    const old = await app.phone.launch(app.host).openDatabase('headland-1.db');
    expect(await old.query('SELECT targetId FROM favourites')).toEqual([
      { targetId: 'mulga-ag' },
    ]);
  });

  test('is not given up for a new one that does not work either', async () => {
    const { app, mend } = await launchUnreadable();
    await app.set({ databaseOpens: false });
    await app.root.startup.startAfresh();
    expect(app.root.startup.phase).toBe('unreadable');
    mend();
    await app.set({ databaseOpens: true });
    await app.restart();
    expect(idsOf(app.root.favourites.exhibitors)).toEqual(['mulga-ag']);
  });
});
