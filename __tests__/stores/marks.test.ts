import { CAR_ID } from '../../src/domain/places';
import { aBundle, anExhibitor, at } from '../support/bundles';
import { idsOf, launchStores, revised, type TestStores } from './support';

const { exhibitors, activities } = aBundle();
const mulga = exhibitors[3];
const moved = revised(exhibitors, mulga.id, { siteNumber: 'N 4' });

async function launchWithStar() {
  const app = await launchStores();
  await app.root.favourites.setStarred('exhibitor', mulga.id, true);
  return app;
}

describe('a star', () => {
  test('is hidden while its target is not listed, then shown again', async () => {
    const app = await launchWithStar();
    const { favourites } = app.root;
    const without = revised(exhibitors, mulga.id, null);
    await app.updateTo({ version: 4, exhibitors: without });
    expect([favourites.exhibitors, favourites.unlistedCount]).toEqual([[], 1]);
    await app.updateTo({ version: 5 });
    expect(idsOf(favourites.exhibitors)).toEqual([mulga.id]);
    expect(favourites.unlistedCount).toBe(0);
  });

  test('does not spread to an activity with the same id', async () => {
    const app = await launchWithStar();
    const sharing = revised(activities, 'baler-demo', { id: mulga.id });
    await app.updateTo({ version: 4, activities: sharing });
    expect(app.root.favourites.has('activity', mulga.id)).toBe(false);
  });

  test('reports a move until that is dismissed', async () => {
    const app = await launchWithStar();
    await app.updateTo({ version: 4, exhibitors: moved });
    await app.restart();
    expect(app.root.favourites.changed[0].differences).toEqual([
      { kind: 'moved', was: 'Site M 12', now: 'Site N 4' },
    ]);
    await app.root.favourites.dismissChanges();
    await app.restart();
    expect(app.root.favourites.changed).toEqual([]);
  });
});

describe('a tap made before the last one is stored', () => {
  test('does not bring back a star', async () => {
    const app = await launchWithStar();
    app.root.favourites.setStarred('exhibitor', mulga.id, false);
    await app.root.favourites.setVisited(mulga.id, true);
    await app.restart();
    expect(app.root.favourites.exhibitors).toEqual([]);
  });

  test('does not undo a tick', async () => {
    const app = await launchWithStar();
    await app.updateTo({ version: 4, exhibitors: moved });
    app.root.favourites.setVisited(mulga.id, true);
    await app.root.favourites.dismissChanges();
    await app.restart();
    expect(app.root.favourites.isVisited(mulga.id)).toBe(true);
    expect(app.root.favourites.changed).toEqual([]);
  });

  test('neither moves the car back nor loses its note', async () => {
    const app = await launchStores();
    await app.root.spots.save(CAR_ID, 'My car', at(0, 0));
    app.root.spots.save(CAR_ID, 'My car', at(900, 900));
    await app.root.spots.writeNote(CAR_ID, 'Row 14');
    await app.restart();
    expect(app.root.spots.all).toMatchObject([
      { ...at(900, 900), note: 'Row 14' },
    ]);
  });
});

describe('a note', () => {
  test('shows at once, and fast typing is stored in one write', async () => {
    const app = await launchStores();
    const { notes } = app.root;
    const { writes } = app.phone.seen;
    ['$', '$4', '$48k 🚜'].forEach((text) => notes.write(mulga, text));
    expect(notes.textFor(mulga.id)).toBe('$48k 🚜');
    expect(notes.saveStateOf(mulga.id)).toBe('saving');
    await app.advance();
    expect(notes.saveStateOf(mulga.id)).toBe('saved');
    expect(app.phone.seen.writes).toBe(writes + 1);
    await app.restart();
    expect(app.root.notes.textFor(mulga.id)).toBe('$48k 🚜');
  });

  test('outlives its exhibitor, until the visitor deletes it', async () => {
    const app = await launchStores();
    const { notes } = app.root;
    await notes.write(mulga, 'Ask for the show price');
    const without = revised(exhibitors, mulga.id, null);
    await app.updateTo({ version: 4, exhibitors: without });
    expect(notes.unlisted).toMatchObject([{ name: 'Mulga Ag' }]);
    await notes.remove(notes.unlisted[0]);
    await app.restart();
    expect(app.root.notes.unlisted).toEqual([]);
  });
});

describe('marks belong to an event', () => {
  const firm = anExhibitor('Wattle Pumps', { id: '17' });
  const edition = (version: number, id: string | null) => ({
    version,
    event: id ? { id, name: 'Test Field Days' } : null,
    exhibitors: [{ ...firm, name: `The firm of ${id}` }],
  });
  const marksOf = ({ root }: TestStores) => [
    root.favourites.has('exhibitor', '17'),
    root.notes.textFor('17') !== '',
    root.spots.named.length > 0,
    root.notes.fromOtherEvents.length === 0,
  ];

  test('a car parked that day outlasts the change, and last year’s does not', async () => {
    const app = await launchStores({ bundle: aBundle(edition(1, '2026')) });
    await app.root.spots.save(CAR_ID, 'My car', at(90, 0));
    await app.updateTo(edition(2, '2027'));
    await app.root.spots.writeNote(CAR_ID, 'Row 14');
    await app.restart();
    expect(app.root.spots.all).toMatchObject([
      { ...at(90, 0), note: 'Row 14' },
    ]);

    app.phone.clock.setTo(Date.parse('2028-09-19'));
    await app.updateTo(edition(3, '2028'));
    expect(app.root.spots.all).toEqual([]);
  });

  test.each([
    ['field case 7: another id sets them aside', ['2027', '2028'], false],
    ['gaining an id keeps them', [null, '2027'], true],
    ['losing the id keeps them', ['2027', null], true],
    ['losing and regaining it keeps them', ['2027', null, '2027'], true],
    ['a gap does not hide a change', ['2027', null, '2028'], false],
    ['a gained id can change', [null, '2027', '2028'], false],
    ['changing back restores them', ['2027', '2028', '2029', '2027'], true],
    ['losing a later id does not', ['2027', '2028', null], false],
  ])('%s', async (_, [first, ...later], showing) => {
    const app = await launchStores({ bundle: aBundle(edition(1, first)) });
    await app.root.favourites.setStarred('exhibitor', '17', true);
    await app.root.notes.write(firm, 'Quoted $900');
    await app.root.spots.save('meet', 'Meet here', at(0, 0));
    for (const [index, id] of later.entries()) {
      expect(await app.updateTo(edition(index + 2, id))).toBe('updated');
    }
    expect(marksOf(app)).toEqual(Array(4).fill(showing));
    await app.restart();
    expect(marksOf(app)).toEqual(Array(4).fill(showing));
  });
});
