import { runInAction } from 'mobx';
import type { Log } from '../services/system';
import { observeStore } from './support';

export type SavedThing =
  'favourite' | 'note' | 'spot' | 'feedback' | 'draft' | 'setting' | 'change';

/** Every save of the visitor's goes through here, so none can fail unseen. */
export class SaveStore {
  /** A new object for each failure. */
  lastFailure: { thing: SavedThing } | null = null;

  constructor(private readonly log: Log) {
    observeStore(this);
  }

  /** Writes, and only then changes memory. Resolves to whether it was saved. */
  async attempt(
    thing: SavedThing,
    write: Promise<void>,
    apply: () => void,
  ): Promise<boolean> {
    try {
      await write;
    } catch (error) {
      this.log.warn(`Could not save a ${thing}`, error);
      runInAction(() => (this.lastFailure = { thing }));
      return false;
    }
    runInAction(apply);
    return true;
  }
}
