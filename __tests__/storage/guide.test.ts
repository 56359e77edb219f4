import {
  validateBundle,
  type AcceptedBundle,
} from '../../src/domain/bundle/validate';
import type { Database } from '../../src/services/persistence';
import { GuideRepository } from '../../src/storage/GuideRepository';
import { aBundle } from '../support/bundles';
import { migratedDatabase } from './support';

function install(database: Database, year: string) {
  const bundle = aBundle({ version: year, event: { id: year, name: year } });
  const { content } = validateBundle(bundle) as AcceptedBundle;
  return new GuideRepository(database).replace(
    { content, eventKey: 0, installedAt: 0 },
    year === '2027' ? { type: 'FeatureCollection', features: [] } : null,
  );
}

const rowsOf = (database: Database) =>
  Promise.all([
    database.query('SELECT * FROM documents'),
    database.query('SELECT * FROM events'),
  ]);

test('the guide, its plan and its event are replaced in one batch', async () => {
  const database = await migratedDatabase();
  await install(database, '2027');
  const batch = jest.fn(database.batch);
  const installed = await install({ ...database, batch }, '2028');
  const repository = new GuideRepository(database);
  expect(batch).toHaveBeenCalledTimes(1);
  expect(installed.eventKey).toBe(1);
  expect(await repository.read()).toEqual(installed);
  expect(await repository.readSitePlan()).toBeNull();
});

test.each([1, 2, 3, 4, 5])(
  'a failure after statement %i changes nothing',
  async (count) => {
    const database = await migratedDatabase();
    await install(database, '2027');
    const before = await rowsOf(database);
    const failing: Database = {
      ...database,
      batch: (statements) =>
        database.batch([...statements.slice(0, count), ['DROP TABLE missing']]),
    };
    await expect(install(failing, '2028')).rejects.toThrow('no such table');
    expect(await rowsOf(database)).toEqual(before);
  },
);
