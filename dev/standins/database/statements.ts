import type { Database as Sqlite, Statement } from 'sql.js';
import type { SqlStatement, SqlValue } from '../../../src/services/persistence';
import { checkRowSize, checkStatement } from './androidLimits';

export function readRows<Row>(
  sqlite: Sqlite,
  sql: string,
  values: SqlValue[],
): Row[] {
  checkStatement(sql, 'query');
  const rows: Row[] = [];
  let statement: Statement | undefined;
  sqlite.run('PRAGMA query_only = 1');
  try {
    // Android binds a query's values as text, and null as empty text.
    const texts = values.map((value) => String(value ?? ''));
    statement = sqlite.prepare(sql, texts);
    const columns = statement.getColumnNames();
    while (statement.step()) {
      const cells = statement.get() as SqlValue[];
      checkRowSize(cells);
      const row: Record<string, SqlValue> = {};
      columns.forEach((column, index) => (row[column] = cells[index]));
      rows.push(row as Row);
    }
  } finally {
    statement?.free();
    sqlite.run('PRAGMA query_only = 0');
  }
  return rows;
}

/** Applies every statement or none. */
export function applyBatch(sqlite: Sqlite, batch: SqlStatement[]): void {
  const prepared = new Map<string, Statement>();
  const prepare = (sql: string): Statement => {
    checkStatement(sql, 'batch');
    const statement = sqlite.prepare(sql);
    prepared.set(sql, statement);
    return statement;
  };
  sqlite.run('BEGIN');
  try {
    for (const [sql, values = []] of batch) {
      (prepared.get(sql) ?? prepare(sql)).run(values);
    }
    sqlite.run('COMMIT');
  } catch (error) {
    sqlite.run('ROLLBACK');
    // sql.js throws plain text for a value that it cannot bind.
    throw typeof error === 'string' ? new Error(error) : error;
  } finally {
    prepared.forEach((statement) => statement.free());
  }
}
