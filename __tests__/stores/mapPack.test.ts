import { loseMapPacks } from '../../dev/standins/mapPacks';
import { padBounds } from '../../src/domain/geo';
import { HOUR, MINUTE, SECOND } from '../../src/domain/time';
import { aBundle } from '../support/bundles';
import { installStores, launchStores, type TestStores } from './support';

const site = (metres: number) => padBounds(aBundle().mapBounds, metres);
const packFor = (metres: number) => padBounds(site(metres), 500);
const heldBy = (app: TestStores) => app.root.mapPack.held?.region.bounds;

test('the pack covers the site and its margin, and is fetched once', async () => {
  const app = await launchStores();
  expect(app.phone.seen.mapConnected).toBe(false);
  await app.updateTo({ version: 4, mapBounds: site(-100) });
  await app.restart();
  expect(heldBy(app)).toEqual(packFor(0));
  expect(app.phone.seen).toMatchObject({
    mapDownloads: 1,
    mapConnected: false,
  });
});

test.each([
  ['fails to load', false],
  ['never loads', null],
])('a pack whose map %s is not ready', async (_, proofLoads) => {
  const app = await installStores();
  app.proofLoads = proofLoads;
  await app.restart();
  await app.advance(MINUTE);
  expect(app.root.startup.failure).toBe('mapFailed');
  expect(app.root.settings.values.mapPackReady).toBe(false);
  expect(app.phone.seen.mapConnected).toBe(false);
});

test('a wider site is fetched only once no map is on screen', async () => {
  const app = await launchStores();
  const { mapPack, services } = app.root;
  const old = mapPack.held!.region;
  const leaveMap = mapPack.holdMapOnScreen();
  await app.updateTo({ version: 4, mapBounds: site(300) });
  expect(app.phone.seen.mapDownloads).toBe(1);
  leaveMap();
  await app.advance();
  expect(heldBy(app)).toEqual(packFor(300));
  expect(await services.mapPacks.isStored(old)).toBe(false);
});

test('opening a map cuts off a download, and leaving it starts another', async () => {
  const app = await launchStores();
  await app.set({ mapPackTime: 10 * SECOND });
  await app.updateTo({ version: 4, mapBounds: site(300) });
  expect(app.phone.seen.mapConnected).toBe(true);
  const leaveMap = app.root.mapPack.holdMapOnScreen();
  await app.advance();
  expect(app.phone.seen.mapConnected).toBe(false);
  await app.advance(MINUTE);
  expect(heldBy(app)).toEqual(packFor(0));
  leaveMap();
  await app.advance(MINUTE);
  expect(heldBy(app)).toEqual(packFor(300));
});

test('a site that widens again during a download is fetched too', async () => {
  const app = await launchStores();
  await app.set({ mapPackTime: 10 * SECOND });
  await app.updateTo({ version: 4, mapBounds: site(300) });
  await app.updateTo({ version: 5, mapBounds: site(600) });
  await app.advance(MINUTE);
  expect(heldBy(app)).toEqual(packFor(600));
});

test('a failed replacement keeps the old pack, and waits for a cue', async () => {
  const app = await launchStores();
  await app.set({ mapPackFails: true });
  await app.updateTo({ version: 4, mapBounds: site(300) });
  await app.set({ mapPackFails: false });
  await app.advance(HOUR);
  expect(heldBy(app)).toEqual(packFor(0));
  expect(app.phone.seen.mapDownloads).toBe(2);
  await app.leaveAndReturn();
  expect(heldBy(app)).toEqual(packFor(300));
});

test('a pack that is gone does not shut the app, and is fetched again', async () => {
  const app = await launchStores();
  await loseMapPacks(app.phone);
  await app.set({ online: false });
  await app.restart();
  expect(app.root.startup.phase).toBe('ready');
  expect(app.root.settings.values.mapPackReady).toBe(false);
  await app.set({ online: true });
  expect(app.root.settings.values.mapPackReady).toBe(true);
  expect(app.phone.seen).toMatchObject({
    mapDownloads: 2,
    mapConnected: false,
  });
});
