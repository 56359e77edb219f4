import type { Feedback } from '../domain/feedback';
import type { Database } from '../services/persistence';
import { Table } from './Table';

export class OutboxTable extends Table<Feedback, 'id'> {
  constructor(database: Database) {
    super(database, 'outbox', ['id']);
  }

  /**
   * Its draft goes in the same transaction. One left behind could be reworded
   * and sent under the same id, which the host would take for a repeat.
   */
  add(item: Feedback): Promise<void> {
    return this.database.batch([
      this.putStatement(item),
      ['DELETE FROM drafts WHERE id = ?', [item.id]],
    ]);
  }
}
