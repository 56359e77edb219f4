import type { SqlJsStatic } from 'sql.js';
import type { Services } from '../../src/services';
import type { Database } from '../../src/services/persistence';
import type { AppProcess } from './AppProcess';
import { DatabaseFile } from './database/DatabaseFile';
import type { Disk } from './disk';
import type { Hardware } from './hardware';

/** The app's databases and key-values, on a disk that can fill up. */
export class AppStorage implements Disk {
  private readonly files = new Map<string, DatabaseFile>();
  private readonly hardware: Hardware;
  private readonly engine: SqlJsStatic;

  constructor(hardware: Hardware, engine: SqlJsStatic) {
    this.hardware = hardware;
    this.engine = engine;
  }

  read<Value>(key: string): Promise<Value | undefined> {
    return this.hardware.disk.read(key);
  }

  async write(entries: Record<string, unknown>): Promise<void> {
    if (this.hardware.conditions.value.diskFull) {
      throw new Error('database or disk is full');
    }
    await this.hardware.disk.write(entries);
    this.hardware.usage.count('writes');
  }

  servicesFor(app: AppProcess): Pick<Services, 'openDatabase' | 'keyValues'> {
    return {
      openDatabase: app.call(async (name) => {
        const file = this.open(name);
        return {
          query: app.call(file.query.bind(file)) as Database['query'],
          batch: app.call(file.batch.bind(file)),
        };
      }),
      keyValues: {
        get: app.call(
          async (key) => (await this.read<string>(`keyValues/${key}`)) ?? null,
        ),
        set: app.call((key, value) =>
          this.write({ [`keyValues/${key}`]: value }),
        ),
      },
    };
  }

  closeFiles(): void {
    this.files.forEach((file) => file.close());
  }

  private open(name: string): DatabaseFile {
    if (!this.hardware.conditions.value.databaseOpens) {
      throw new Error('unable to open database file');
    }
    const file =
      this.files.get(name) ?? new DatabaseFile(this.engine, this, name);
    this.files.set(name, file);
    return file;
  }
}
