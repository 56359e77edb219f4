import { CAR_ID } from '../../src/domain/places';
import type { RootStore } from '../../src/stores/RootStore';
import { aBundle, at } from '../support/bundles';
import { launchStores } from './support';

const mulga = aBundle().exhibitors[3];

async function launchFull() {
  const app = await launchStores();
  await app.set({ online: false });
  await app.root.favourites.setStarred('exhibitor', mulga.id, true);
  await app.root.spots.save(CAR_ID, 'My car', at(0, 0));
  await app.submit();
  await app.set({ diskFull: true });
  return app;
}

const shownBy = ({ favourites, spots, outbox, settings }: RootStore) => [
  favourites.exhibitors,
  favourites.activities,
  favourites.isVisited(mulga.id),
  spots.all,
  outbox.items,
  settings.values.theme,
];

test.each<[string, string, (root: RootStore) => Promise<boolean>]>([
  [
    'starring',
    'favourite',
    ({ favourites }) => favourites.setStarred('activity', 'dog-trials', true),
  ],
  [
    'unstarring',
    'favourite',
    ({ favourites }) => favourites.setStarred('exhibitor', mulga.id, false),
  ],
  ['ticking', 'favourite', (it) => it.favourites.setVisited(mulga.id, true)],
  ['parking', 'spot', ({ spots }) => spots.save(CAR_ID, 'My car', at(9, 9))],
  ['forgetting a spot', 'spot', ({ spots }) => spots.remove(spots.car!)],
  ['deleting', 'change', ({ outbox }) => outbox.remove(outbox.items[0].id)],
  ['a theme', 'setting', ({ settings }) => settings.update({ theme: 'dark' })],
])('%s on a full disk is reported each time', async (_, thing, save) => {
  const { root, failedSaves } = await launchFull();
  const before = shownBy(root);
  expect([await save(root), await save(root)]).toEqual([false, false]);
  expect(failedSaves).toEqual([thing, thing]);
  expect(shownBy(root)).toEqual(before);
});

test('refused typing stays on screen, and is stored after making room', async () => {
  const app = await launchFull();
  expect(await app.root.notes.write(mulga, 'Quoted $48k')).toBe(false);
  expect(app.failedSaves).toEqual(['note']);
  expect(app.root.notes.textFor(mulga.id)).toBe('Quoted $48k');
  expect(app.root.notes.saveStateOf(mulga.id)).toBe('failed');
  await app.set({ foreground: false });
  await app.set({ diskFull: false, foreground: true });
  expect(app.root.notes.saveStateOf(mulga.id)).toBe('saved');
  await app.restart();
  expect(app.root.notes.textFor(mulga.id)).toBe('Quoted $48k');
});

test('a failed replacement or removal keeps unsaved typing', async () => {
  const { spots } = (await launchFull()).root;
  await spots.writeNote(CAR_ID, 'Row 14');
  await spots.save(CAR_ID, 'My car', at(9, 9));
  await spots.remove(spots.car!);
  expect(spots.car).toMatchObject({ ...at(0, 0), note: 'Row 14' });
});

test('a full disk does not stop the guide from opening', async () => {
  const app = await launchFull();
  const before = shownBy(app.root);
  await app.restart();
  expect(app.root.startup.phase).toBe('ready');
  expect(shownBy(app.root)).toEqual(before);
  expect(app.failedSaves).toEqual([]);
});
