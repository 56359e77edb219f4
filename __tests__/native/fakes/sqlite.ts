import initSqlJs from 'sql.js';
import { isIos } from './bridge';

const engine = initSqlJs();

function execute(database, { sql, params }) {
  // Android binds real types only for these; anything else takes text.
  const typed = isIos || /^\s*(insert|update|delete)\s/i.test(sql);
  const values = typed ? params : params.map((value) => String(value ?? ''));
  let statement;
  try {
    statement = database.prepare(sql, values);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return { type: 'success', result: isIos || rows.length ? { rows } : {} };
  } catch ({ message }) {
    return {
      type: 'error',
      result: isIos ? { code: 6, message } : { message },
    };
  } finally {
    statement?.free();
  }
}

export function fakeSqlite() {
  const files = new Map();
  const SQLite = {
    async open({ name }, success, failure) {
      const { Database } = await engine;
      if (!fake.unopenable) {
        files.set(name, files.get(name) ?? new Database());
        success('Database opened');
      } else if (!isIos) {
        failure("Can't open database.");
      }
    },
    // Both platforms run every statement, even after one has failed.
    async backgroundExecuteSqlBatch({ dbargs, executes }, success) {
      await engine;
      success(executes.map((it) => execute(files.get(dbargs.dbname), it)));
    },
  };
  const fake = { unopenable: false, modules: { SQLite } };
  return fake;
}
