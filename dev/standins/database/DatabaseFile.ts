import type { Database as Sqlite, SqlJsStatic } from 'sql.js';
import type { Database, SqlStatement } from '../../../src/services/persistence';
import type { Disk } from '../disk';
import { applyBatch, readRows } from './statements';

/** Characters of journal beyond which the whole database is saved instead. */
const MAX_JOURNAL_LENGTH = 64_000;

/** SQLite's own file is in memory, so guarding it against a crash is waste. */
const NO_DURABILITY =
  'PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE';

interface Loaded {
  sqlite: Sqlite;
  /** The batches since the image was saved, as a line of JSON each. */
  journal: string;
}

/**
 * Real SQLite, kept on a disk as an image and a short journal, so that saving
 * a star does not rewrite the guide.
 */
export class DatabaseFile implements Database {
  private loaded: Loaded | null = null;
  private lastTurn: Promise<unknown> = Promise.resolve();
  private readonly engine: SqlJsStatic;
  private readonly disk: Disk;
  private readonly imageKey: string;
  private readonly journalKey: string;

  constructor(engine: SqlJsStatic, disk: Disk, name: string) {
    this.engine = engine;
    this.disk = disk;
    this.imageKey = `database/${name}/image`;
    this.journalKey = `database/${name}/journal`;
  }

  query<Row>(sql: string, values: string[] = []): Promise<Row[]> {
    return this.inTurn(async () => {
      const { sqlite } = this.loaded ?? (await this.load());
      return readRows<Row>(sqlite, sql, values);
    });
  }

  batch(statements: SqlStatement[]): Promise<void> {
    return this.inTurn(async () => {
      const loaded = this.loaded ?? (await this.load());
      applyBatch(loaded.sqlite, statements);
      try {
        await this.save(loaded, statements);
      } catch (error) {
        // Reading the disk again undoes the batch.
        this.unload();
        throw error;
      }
    });
  }

  /** Frees SQLite's memory, which is never collected. Further use reopens it. */
  close(): Promise<void> {
    return this.inTurn(async () => this.unload());
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(work);
    this.lastTurn = turn.catch(() => {});
    return turn;
  }

  private async load(): Promise<Loaded> {
    const [image, journal = ''] = await Promise.all([
      this.disk.read<Uint8Array>(this.imageKey),
      this.disk.read<string>(this.journalKey),
    ]);
    const sqlite = new this.engine.Database(image?.slice());
    const batches = journal.split('\n').slice(0, -1);
    sqlite.run(NO_DURABILITY);
    applyBatch(
      sqlite,
      batches.flatMap((line) => JSON.parse(line)),
    );
    this.loaded = { sqlite, journal };
    return this.loaded;
  }

  private save(loaded: Loaded, statements: SqlStatement[]): Promise<void> {
    loaded.journal += `${JSON.stringify(statements)}\n`;
    if (loaded.journal.length <= MAX_JOURNAL_LENGTH) {
      return this.disk.write({ [this.journalKey]: loaded.journal });
    }
    loaded.journal = '';
    const image = loaded.sqlite.export();
    // Exporting reopens the database.
    loaded.sqlite.run(NO_DURABILITY);
    return this.disk.write({
      [this.imageKey]: image,
      [this.journalKey]: '',
    });
  }

  private unload(): void {
    this.loaded?.sqlite.close();
    this.loaded = null;
  }
}
