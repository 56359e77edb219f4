import { validateBundle } from '../../src/domain/bundle/validate';
import { listingOf } from '../../src/domain/changes';
import type { Database, SqlStatement } from '../../src/services/persistence';
import { writeDocument } from '../../src/storage/documents';
import { MIGRATIONS, migrate } from '../../src/storage/migrations';
import { idsOf, installStores, launchStores } from '../stores/support';
import { aBundle } from '../support/bundles';
import { migratedDatabase } from './support';

const schemaOf = (database: Database) =>
  database.query('SELECT sql FROM sqlite_master ORDER BY name');

test('migrating by steps, at once or twice gives one schema', async () => {
  const [stepped, direct] = [
    await migratedDatabase(0),
    await migratedDatabase(0),
  ];
  for (let count = 1; count <= MIGRATIONS.length; count += 1) {
    await migrate(stepped, MIGRATIONS.slice(0, count));
  }
  await migrate(direct);
  await migrate(direct);
  expect(await schemaOf(stepped)).toEqual(await schemaOf(direct));
});

test('a migration that fails leaves the schema as it was', async () => {
  const database = await migratedDatabase(1);
  const before = await schemaOf(database);
  const broken = [...MIGRATIONS, ['DROP TABLE missing']];
  await expect(migrate(database, broken)).rejects.toThrow('no such table');
  expect(await schemaOf(database)).toEqual(before);
  await expect(migrate(database)).resolves.toBeUndefined();
});

describe('field case 5: three stars and a queued feedback on schema 1', () => {
  const FEEDBACK_ID = '6f1c0b7e-52d4-4c57-9a0e-3d2b8f41a9c6';
  const CREATED = '2027-09-20T23:00:00.000Z';
  const starred = aBundle().exhibitors.slice(0, 3);

  async function installSchema1() {
    const app = await installStores({ bundle: aBundle({ version: 4 }) });
    const { openDatabase } = app.phone.launch(app.host);
    const database = await openDatabase('headland-1.db');
    const verdict = validateBundle(aBundle());
    const content = verdict.accepted && verdict.content;
    await migrate(database, MIGRATIONS.slice(0, 1));
    await database.batch([
      ...writeDocument('guide', { content, eventKey: 0, installedAt: 0 }),
      ["INSERT INTO events VALUES (0, '2027')"],
      ...starred.map((it): SqlStatement => [
        "INSERT INTO favourites VALUES (0, ?, 'exhibitor', ?, ?, 'true', ?)",
        [`exhibitor/${it.id}`, it.id, CREATED, JSON.stringify(listingOf(it))],
      ]),
      [
        `INSERT INTO outbox (id, topic, message, status, attempts, createdAt)
          VALUES (?, 'event', 'More shade, please', 'queued', 0, ?)`,
        [FEEDBACK_ID, CREATED],
      ],
    ]);
    return app;
  }

  test.each([
    ['at once', false],
    ['after a full disk refused it', true],
  ])('survive a new schema and bundle %s', async (_, diskFull) => {
    const app = await installSchema1();
    await app.set({ diskFull });
    await app.restart();
    const { startup, guide, favourites, notes } = app.root;
    expect(startup.phase).toBe(diskFull ? 'unreadable' : 'ready');
    await app.set({ diskFull: false });
    await startup.retry();
    await app.advance();
    expect(guide.version).toBe('4.0.0');
    expect(idsOf(favourites.exhibitors)).toEqual(idsOf(starred));
    expect(favourites.isVisited(starred[0].id)).toBe(true);
    expect(app.host.received).toMatchObject([
      { id: FEEDBACK_ID, message: 'More shade, please' },
    ]);
    expect(await notes.write(starred[0], 'In a new table')).toBe(true);
  });
});

test('a database from a later version is refused, untouched', async () => {
  const app = await launchStores();
  const database = await app.root.services.openDatabase('headland-1.db');
  await migrate(database, [...MIGRATIONS, ['CREATE TABLE tickets (id TEXT)']]);
  const { writes } = app.phone.seen;
  await app.restart();
  expect(app.root.startup.phase).toBe('unreadable');
  expect(String(app.phone.seen.warnings[0].cause)).toContain('later version');
  expect(app.phone.seen.writes).toBe(writes);
});
