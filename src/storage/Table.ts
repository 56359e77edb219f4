import type { Database, SqlStatement, SqlValue } from '../services/persistence';

type Column<T> = keyof T & string;

/** A table whose columns are the fields of `T`, identified by those in `Key`. */
export class Table<T extends object, Key extends Column<T>> {
  /** `jsonColumns` hold the booleans and objects, which SQLite has no type for. */
  constructor(
    protected readonly database: Database,
    private readonly name: string,
    private readonly keyColumns: Key[],
    private readonly jsonColumns: Column<T>[] = [],
  ) {}

  async all(): Promise<T[]> {
    const rows = await this.database.query<T>(`SELECT * FROM ${this.name}`);
    return rows.map((row) => {
      const record = { ...row };
      this.jsonColumns.forEach((column) => {
        record[column] = JSON.parse(row[column] as string);
      });
      return record;
    });
  }

  /** Adds or replaces all of the records, or none. */
  put(...records: T[]): Promise<void> {
    return this.database.batch(records.map((it) => this.putStatement(it)));
  }

  /** Unlike `put`, never brings back a record that has been removed. */
  update(record: T): Promise<void> {
    const columns = Object.keys(record).map((column) => `${column} = ?`);
    const sql = `UPDATE ${this.name} SET ${columns.join(', ')}`;
    return this.database.batch([
      this.where(record, sql, this.valuesOf(record)),
    ]);
  }

  remove(key: Pick<T, Key>): Promise<void> {
    return this.database.batch([this.where(key, `DELETE FROM ${this.name}`)]);
  }

  putStatement(record: T): SqlStatement {
    const columns = Object.keys(record);
    const slots = columns.map(() => '?').join(', ');
    return [
      `INSERT OR REPLACE INTO ${this.name} (${columns.join(', ')}) VALUES (${slots})`,
      this.valuesOf(record),
    ];
  }

  private where(
    key: Pick<T, Key>,
    sql: string,
    values: SqlValue[] = [],
  ): SqlStatement {
    const tests = this.keyColumns.map((column) => `${column} = ?`);
    return [
      `${sql} WHERE ${tests.join(' AND ')}`,
      [...values, ...this.keyColumns.map((column) => key[column] as SqlValue)],
    ];
  }

  private valuesOf(fields: Partial<T>): SqlValue[] {
    return Object.entries(fields).map(([column, value]) =>
      this.jsonColumns.includes(column as Column<T>)
        ? JSON.stringify(value)
        : (value as SqlValue),
    );
  }
}
