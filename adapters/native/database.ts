import SQLite, {
  type Connection,
  type OnFailure,
} from 'react-native-sqlite-storage';
import { SECOND } from '../../src/domain/time';
import type { Database } from '../../src/services/persistence';

const OPEN_PATIENCE = 15 * SECOND;

/**
 * The library's own promises are not used: they reject with plain objects, and
 * the one for opening resolves at once, even if the file never opens.
 */
function promised<Result>(
  call: (resolve: (result: Result) => void, fail: OnFailure) => void,
): Promise<Result> {
  return new Promise((resolve, reject) =>
    call(resolve, ({ message }) => reject(new Error(message))),
  );
}

function connect(name: string): Promise<Connection> {
  let timer: ReturnType<typeof setTimeout>;
  return promised<Connection>((resolve, fail) => {
    // A failed open never calls back on iOS.
    const giveUp = (): void => fail({ message: `${name} did not open` });
    timer = setTimeout(giveUp, OPEN_PATIENCE);
    SQLite.openDatabase({ name, location: 'default' }, resolve, fail);
  }).finally(() => clearTimeout(timer));
}

/** Never closed: the library does not answer a call on a closed database. */
export async function openDatabase(name: string): Promise<Database> {
  const connection = await connect(name);
  return {
    query: <Row>(sql: string, values: string[] = []) =>
      promised<Row[]>((resolve, fail) =>
        connection.executeSql<Row>(
          sql,
          values,
          ({ rows }) => resolve(rows.raw()),
          fail,
        ),
      ),
    batch: (statements) =>
      promised<void>((resolve, fail) =>
        connection.sqlBatch(statements, resolve, fail),
      ),
  };
}
