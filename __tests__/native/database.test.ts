import initSqlJs from 'sql.js';
import { DatabaseFile } from '../../dev/standins/database/DatabaseFile';
import { createMemoryDisk } from '../../dev/standins/disk';
import { elapse, isIos } from './fakes/bridge';
import { fakePhone } from './fakes/phone';

/** Each makes a phone, and returns a way to launch the app and open a file. */
const implementations = {
  'the phone’s database'() {
    const phone = fakePhone();
    return (name) => phone.launch().openDatabase(name);
  },
  'the preview’s database'() {
    const disk = createMemoryDisk();
    return async (name) => new DatabaseFile(await initSqlJs(), disk, name);
  },
};

const add = (id, note = null, size = null) => [
  'INSERT INTO things VALUES (?, ?, ?)',
  [id, note, size],
];

describe.each(Object.entries(implementations))('%s', (_name, newPhone) => {
  let open;
  let database;
  const ids = async () =>
    (await database.query('SELECT id FROM things ORDER BY id')).map(
      (row) => row.id,
    );

  beforeEach(async () => {
    open = newPhone();
    database = await open('one.db');
    await database.batch([
      ['CREATE TABLE things (id TEXT PRIMARY KEY, note TEXT, size REAL)'],
    ]);
  });

  test('gives back text, numbers and nulls as they went in', async () => {
    const rows = [
      {
        id: '007',
        note: 'Drover’s 🚜 \'); DROP--\n"é"',
        size: -35.123456789012,
      },
      { id: '17', note: '', size: 1_821_484_800_000 },
      { id: '17.0', note: null, size: null },
    ];
    await database.batch(rows.map((row) => add(...Object.values(row))));
    expect(await database.query('SELECT * FROM things')).toEqual(rows);
  });

  test('finds rows by a bound value, or none', async () => {
    await database.batch([add('17'), add('17.0')]);
    const find = (id) =>
      database.query('SELECT id FROM things WHERE id = ?', [id]);
    expect(await find('17')).toEqual([{ id: '17' }]);
    expect(await find('18')).toEqual([]);
  });

  test('applies nothing from a batch that fails, and carries on', async () => {
    await database.batch([add('old')]);
    const failure = await database
      .batch([['DELETE FROM things'], add('a'), add('a'), add('b')])
      .catch((error) => error);
    expect(failure).toBeInstanceOf(Error);
    expect(failure.message).toMatch(/UNIQUE/);
    await database.batch([add('new')]);
    expect(await ids()).toEqual(['new', 'old']);
  });

  test('undoes a failed change of schema, with its version', async () => {
    const migration = [
      ['ALTER TABLE things ADD COLUMN extra TEXT'],
      ['PRAGMA user_version = 2'],
    ];
    const version = () => database.query('PRAGMA user_version');
    await expect(
      database.batch([...migration, ['DROP TABLE missing']]),
    ).rejects.toThrow(/no such table/);
    expect(await version()).toEqual([{ user_version: 0 }]);
    await database.batch(migration);
    expect(await version()).toEqual([{ user_version: 2 }]);
  });

  test('rejects a bad query with an Error', async () => {
    await expect(database.query('SELECT * FROM missing')).rejects.toThrow(
      Error,
    );
    expect(await ids()).toEqual([]);
  });

  test('runs overlapping calls whole, in the order they were made', async () => {
    const results = await Promise.allSettled([
      database.batch([add('a')]),
      database.batch([add('b'), add('a')]),
      ids(),
      database.batch([add('c')]),
      ids(),
    ]);
    expect(results.map((it) => it.value ?? it.status)).toEqual([
      'fulfilled',
      'rejected',
      ['a'],
      'fulfilled',
      ['a', 'c'],
    ]);
  });

  test('takes an empty batch, and a statement with 999 values', async () => {
    const rows = Array.from({ length: 333 }, (_, n) => [`id${n}`, 'note', n]);
    const slots = rows.map(() => '(?, ?, ?)').join();
    await database.batch([]);
    await database.batch([[`INSERT INTO things VALUES ${slots}`, rows.flat()]]);
    expect(await ids()).toHaveLength(333);
  });

  test('keeps each file, apart from the others, through a restart', async () => {
    await database.batch([add('kept')]);
    database = await open('two.db');
    await expect(ids()).rejects.toThrow(/no such table/);
    database = await open('one.db');
    expect(await ids()).toEqual(['kept']);
  });
});

test('a database that will not open rejects, and can be tried again', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const phone = fakePhone();
  const { openDatabase } = phone.launch();
  phone.sqlite.unopenable = true;
  const failure = openDatabase('one.db').catch((error) => error);
  await elapse(isIos ? 15_000 : 0);
  expect(await failure).toBeInstanceOf(Error);

  phone.sqlite.unopenable = false;
  const database = await openDatabase('one.db');
  expect(await database.query('SELECT 1 AS one')).toEqual([{ one: 1 }]);
  expect(jest.getTimerCount()).toBe(0);
});
