export type SqlValue = string | number | null;

/** One statement, valid on SQLite 3.9, with at most 999 variables. */
export type SqlStatement = [sql: string, values?: SqlValue[]];

/**
 * There is no transaction callback, because react-native-sqlite-storage commits
 * one at its first `await` and still reports success.
 */
export interface Database {
  /** Values are text because Android binds a query's values as text. */
  query<Row>(sql: string, values?: string[]): Promise<Row[]>;
  /** Applies every statement or, rejecting with an Error, none. */
  batch(statements: SqlStatement[]): Promise<void>;
}

/** Opens the named database file, creating it if there is none. */
export type OpenDatabase = (name: string) => Promise<Database>;

export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}
