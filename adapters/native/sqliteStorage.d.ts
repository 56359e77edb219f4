/** The part that is used. The community's typings leave out `sqlBatch`. */
declare module 'react-native-sqlite-storage' {
  type Values = (string | number | null)[];

  export type OnFailure = (failure: { message: string }) => void;

  export interface Connection {
    executeSql<Row>(
      sql: string,
      values: Values,
      onResult: (result: { rows: { raw(): Row[] } }) => void,
      onFailure: OnFailure,
    ): void;
    sqlBatch(
      statements: [sql: string, values?: Values][],
      onCommit: () => void,
      onFailure: OnFailure,
    ): void;
  }

  const SQLite: {
    openDatabase(
      options: { name: string; location: 'default' },
      onOpen: (connection: Connection) => void,
      onFailure: OnFailure,
    ): void;
  };
  export default SQLite;
}
