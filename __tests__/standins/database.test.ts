import initSqlJs from 'sql.js';
import { DatabaseFile } from '../../dev/standins/database/DatabaseFile';
import { createMemoryDisk } from '../../dev/standins/disk';
import type { SqlStatement } from '../../src/services/persistence';
import { createPhone } from '../support/phone';

const CREATE: SqlStatement = ['CREATE TABLE t (id TEXT PRIMARY KEY, body)'];
const put = (id: string, body: string | number = ''): SqlStatement => [
  'INSERT INTO t VALUES (?, ?)',
  [id, body],
];
const IDS = 'SELECT id FROM t ORDER BY id';

async function open() {
  const { phone, host } = await createPhone();
  const reopen = () => phone.launch(host).openDatabase('test.db');
  const database = await reopen();
  await database.batch([CREATE]);
  return { phone, database, reopen };
}

describe("the limits of Android's oldest SQLite", () => {
  test.each([
    "INSERT INTO t VALUES ('a', 1) ON CONFLICT (id) DO UPDATE SET body = 2",
    "INSERT INTO t VALUES ('a', 1) on conflict do nothing",
    'DELETE FROM t RETURNING id',
    'UPDATE t SET body = TRUE',
    'UPDATE t SET body = other.id FROM t AS other',
    'ALTER TABLE t DROP COLUMN body',
    'ALTER TABLE t RENAME body TO words',
    'CREATE TABLE u (a INTEGER) STRICT',
    'CREATE TABLE u (a INTEGER, b INTEGER AS (a + 1))',
    'CREATE VIRTUAL TABLE u USING fts5(a)',
  ])('refuse to write %s', async (sql) => {
    const { database } = await open();
    await expect(database.batch([[sql]])).rejects.toThrow('SQLite 3.9 has no');
  });

  test.each([
    'SELECT row_number() OVER (ORDER BY id) FROM t',
    'SELECT count(*) FILTER (WHERE body) FROM t',
    "SELECT json_extract(body, '$.a') FROM t",
    "SELECT body ->> 'a' FROM t",
    "SELECT id FROM t WHERE (id, body) = ('a', 1)",
    'SELECT id FROM t ORDER BY body NULLS LAST',
    'SELECT iif(body, 1, 2) FROM t',
    'SELECT 1 FROM t RIGHT JOIN t AS other',
    'SELECT name FROM sqlite_schema',
  ])('refuse to read %s', async (sql) => {
    const { database } = await open();
    await expect(database.query(sql)).rejects.toThrow('SQLite 3.9 has no');
  });

  test('allow old syntax, and new words inside text', async () => {
    const { database } = await open();
    await database.batch([
      [
        "INSERT OR REPLACE INTO t (id, body) VALUES ('a', 'it''s TRUE; RETURNING?');",
      ],
      ['ALTER TABLE t ADD COLUMN extra TEXT'],
      ['CREATE TRIGGER tidy AFTER DELETE ON t BEGIN SELECT 1; SELECT 2; END'],
      ['ALTER TABLE t RENAME TO u'],
    ]);
    expect(await database.query('SELECT body FROM u')).toEqual([
      { body: "it's TRUE; RETURNING?" },
    ]);
  });

  test('allow 999 variables and no more', async () => {
    const { database } = await open();
    const select = (count: number) =>
      database.query(
        `SELECT id FROM t WHERE id IN (${Array(count).fill('?')})`,
        Array(count).fill('a'),
      );
    await expect(select(999)).resolves.toEqual([]);
    await expect(select(1000)).rejects.toThrow('too many SQL variables');
  });

  test('store a row of over 2 MB, counted in bytes, but cannot read it', async () => {
    const { database } = await open();
    await database.batch([
      put('fits', 'e'.repeat(2_000_000)),
      put('too big', 'é'.repeat(1_100_000)),
    ]);
    const read = (id: string) =>
      database.query('SELECT * FROM t WHERE id = ?', [id]);
    await expect(read('fits')).resolves.toHaveLength(1);
    await expect(read('too big')).rejects.toThrow('CursorWindow');
  });

  test("bind a query's values as text, and a write's as they are", async () => {
    const { database } = await open();
    await database.batch([put('a', 17)]);
    const sql = 'SELECT typeof(body) AS stored, typeof(?) AS bound FROM t';
    expect(await database.query(sql, [17 as never])).toEqual([
      { stored: 'integer', bound: 'text' },
    ]);
  });

  test.each([
    ['DELETE FROM t; DROP TABLE t', 'only one statement'],
    ["REPLACE INTO t VALUES ('a', 1)", 'not "REPLACE"'],
    ['-- why\nDELETE FROM t', 'not "--"'],
    ['COMMIT', 'not "COMMIT"'],
  ])('refuse %j, which the plugin would mishandle', async (sql, words) => {
    const { database } = await open();
    await expect(database.batch([[sql]])).rejects.toThrow(words);
  });
});

describe('faults', () => {
  test('a full disk refuses a whole batch, and reads carry on', async () => {
    const { phone, database, reopen } = await open();
    await database.batch([put('a')]);
    phone.set({ diskFull: true });
    await expect(database.batch([['DELETE FROM t'], put('b')])).rejects.toThrow(
      'disk is full',
    );
    expect(await database.query(IDS)).toEqual([{ id: 'a' }]);

    phone.set({ diskFull: false });
    await database.batch([put('c')]);
    expect(await (await reopen()).query(IDS)).toEqual([
      { id: 'a' },
      { id: 'c' },
    ]);
  });

  test('a database that will not open keeps its rows', async () => {
    const { phone, database, reopen } = await open();
    await database.batch([put('a')]);
    phone.set({ databaseOpens: false });
    await expect(reopen()).rejects.toThrow('unable to open');
    phone.set({ databaseOpens: true });
    expect(await (await reopen()).query(IDS)).toEqual([{ id: 'a' }]);
  });

  test('a killed app writes nothing more, and hears nothing more', async () => {
    const { phone, database, reopen } = await open();
    const settled = jest.fn();
    phone.kill();
    database.batch([put('late')]).then(settled, settled);
    expect(await (await reopen()).query(IDS)).toEqual([]);
    expect(settled).not.toHaveBeenCalled();
  });
});

test('a small write to a large database saves little, and survives', async () => {
  const sqlite = await initSqlJs();
  const disk = createMemoryDisk();
  const database = new DatabaseFile(sqlite, disk, 'test.db');
  await database.batch([CREATE, put('guide', 'x'.repeat(1_000_000))]);

  const write = jest.spyOn(disk, 'write');
  await database.batch([put('star')]);
  expect(JSON.stringify(write.mock.calls).length).toBeLessThan(200);
  expect(await new DatabaseFile(sqlite, disk, 'test.db').query(IDS)).toEqual([
    { id: 'guide' },
    { id: 'star' },
  ]);
});
