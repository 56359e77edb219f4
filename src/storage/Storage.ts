import type { FeedbackDraft } from '../domain/feedback';
import type { Favourite, Mark, Note, ReadNotice } from '../domain/marks';
import type { Spot } from '../domain/places';
import type { Database, SqlStatement } from '../services/persistence';
import { GuideRepository } from './GuideRepository';
import { migrate } from './migrations';
import { OutboxTable } from './OutboxTable';
import { Table } from './Table';

export type MarkTable<T extends Mark> = Table<T, keyof Mark>;

/** Every table of the app. They can be handed out before `open` is called. */
export class Storage implements Database {
  private database: Database | null = null;

  readonly guide = new GuideRepository(this);
  readonly outbox = new OutboxTable(this);
  readonly favourites = this.marks<Favourite>('favourites', 'visited', 'known');
  readonly notes = this.marks<Note>('notes');
  readonly spots = this.marks<Spot & Mark>('spots', 'isCar');
  readonly readNotices = this.marks<ReadNotice>('readNotices');
  readonly drafts = this.marks<FeedbackDraft>('drafts', 'fields');

  async open(database: Database): Promise<void> {
    await migrate(database);
    this.database = database;
  }

  async query<Row>(sql: string, values?: string[]): Promise<Row[]> {
    return this.opened().query(sql, values);
  }

  async batch(statements: SqlStatement[]): Promise<void> {
    return this.opened().batch(statements);
  }

  private opened(): Database {
    if (!this.database) {
      throw new Error('The database is not open');
    }
    return this.database;
  }

  private marks<T extends Mark>(
    name: string,
    ...jsonColumns: (keyof T & string)[]
  ): MarkTable<T> {
    return new Table<T, keyof Mark>(
      this,
      name,
      ['eventKey', 'id'],
      jsonColumns,
    );
  }
}
