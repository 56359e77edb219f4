import type { Database, SqlStatement } from '../services/persistence';

/**
 * Migration N is entry N - 1. Add to the end and never edit one that has been
 * released. The visitor's tables have no foreign keys, so no update of the
 * guide can delete from them.
 */
export const MIGRATIONS: readonly string[][] = [
  [
    `CREATE TABLE documents (
      name TEXT NOT NULL, page INTEGER NOT NULL, body TEXT NOT NULL,
      PRIMARY KEY (name, page))`,
    'CREATE TABLE events (eventKey INTEGER PRIMARY KEY, eventId TEXT)',
    `CREATE TABLE favourites (
      eventKey INTEGER NOT NULL, id TEXT NOT NULL, targetType TEXT NOT NULL,
      targetId TEXT NOT NULL, createdAt TEXT NOT NULL, visited TEXT NOT NULL,
      known TEXT NOT NULL, PRIMARY KEY (eventKey, id))`,
    `CREATE TABLE outbox (
      id TEXT PRIMARY KEY, topic TEXT NOT NULL, exhibitorId TEXT,
      exhibitorName TEXT, rating INTEGER, message TEXT NOT NULL, name TEXT,
      contact TEXT, status TEXT NOT NULL, attempts INTEGER NOT NULL,
      nextAttemptAt REAL, createdAt TEXT NOT NULL, sentAt TEXT)`,
  ],
  [
    `CREATE TABLE notes (
      eventKey INTEGER NOT NULL, id TEXT NOT NULL, name TEXT NOT NULL,
      siteNumber TEXT NOT NULL, text TEXT NOT NULL,
      PRIMARY KEY (eventKey, id))`,
    `CREATE TABLE spots (
      eventKey INTEGER NOT NULL, id TEXT NOT NULL, isCar TEXT NOT NULL,
      name TEXT NOT NULL, note TEXT NOT NULL, lat REAL NOT NULL,
      lng REAL NOT NULL, accuracy REAL, savedAt REAL NOT NULL,
      PRIMARY KEY (eventKey, id))`,
    `CREATE TABLE readNotices (
      eventKey INTEGER NOT NULL, id TEXT NOT NULL, publishedAt TEXT NOT NULL,
      PRIMARY KEY (eventKey, id))`,
    `CREATE TABLE drafts (
      eventKey INTEGER NOT NULL, id TEXT NOT NULL, fields TEXT NOT NULL,
      editedAt REAL NOT NULL, PRIMARY KEY (eventKey, id))`,
  ],
];

/** Applies every migration that the database lacks, in one transaction. */
export async function migrate(
  database: Database,
  migrations = MIGRATIONS,
): Promise<void> {
  const tables = await database.query(
    "SELECT name FROM sqlite_master WHERE name = 'migrations'",
  );
  const applied = tables.length
    ? (await database.query('SELECT number FROM migrations')).length
    : 0;
  if (applied > migrations.length) {
    throw new Error('The database was written by a later version of the app');
  }
  const statements = migrations
    .slice(applied)
    .flatMap((steps, index): SqlStatement[] => [
      ...steps.map((sql): SqlStatement => [sql]),
      ['INSERT INTO migrations VALUES (?)', [applied + index + 1]],
    ]);
  if (statements.length > 0) {
    await database.batch([
      ['CREATE TABLE IF NOT EXISTS migrations (number INTEGER PRIMARY KEY)'],
      ...statements,
    ]);
  }
}
