import { MIGRATIONS, migrate } from '../../src/storage/migrations';
import { createPhone } from '../support/phone';

/** An empty database with that many migrations applied. */
export async function migratedDatabase(count = MIGRATIONS.length) {
  const { phone, host } = await createPhone();
  const database = await phone.launch(host).openDatabase('test.db');
  await migrate(database, MIGRATIONS.slice(0, count));
  return database;
}
