import { observable, runInAction } from 'mobx';
import { markKey, type Mark } from '../domain/marks';
import type { MarkTable } from '../storage/Storage';
import type { GuideStore } from './GuideStore';
import type { SavedThing, SaveStore } from './SaveStore';
import { observeStore, oneAtATime } from './support';

export type SaveState = 'saved' | 'saving' | 'failed';

/** Typing that the database does not have yet. A null `mark` is a removal. */
interface Edit<T> extends Mark {
  mark: T | null;
  failed: boolean;
}

type Fields<T> = Omit<T, 'eventKey'>;

/**
 * One table of the visitor's marks, mirrored in memory. Ids are the current
 * event's. Writes take turns, so that a slow one cannot undo a later one.
 */
export class MarkSet<T extends Mark> {
  private readonly saved = observable.map<string, T>([], { deep: false });
  private readonly edits = observable.map<string, Edit<T>>([], { deep: false });
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly table: MarkTable<T>,
    private readonly thing: SavedThing,
    private readonly guide: GuideStore,
    private readonly saves: SaveStore,
  ) {
    observeStore(this);
  }

  async load(): Promise<void> {
    const marks = await this.table.all();
    runInAction(() =>
      this.saved.replace(marks.map((mark) => [markKey(mark), mark])),
    );
  }

  get current(): T[] {
    return this.all.filter(({ eventKey }) => eventKey === this.guide.eventKey);
  }

  /** Those made at other events. */
  get setAside(): T[] {
    return this.all.filter(({ eventKey }) => eventKey !== this.guide.eventKey);
  }

  /** Observes that one mark alone. */
  find(id: string): T | undefined {
    return this.latest(markKey(this.refer(id)));
  }

  saveStateOf(id: string): SaveState {
    const edit = this.edits.get(markKey(this.refer(id)));
    if (!edit) {
      return 'saved';
    }
    return edit.failed ? 'failed' : 'saving';
  }

  /** Shows the marks only once they are stored. */
  put(...fields: Fields<T>[]): Promise<boolean> {
    const marks = fields.map(this.complete);
    return this.inTurn(() => this.replace(marks));
  }

  /** Changes some fields of whichever of these marks are still there. */
  amend(...changes: (Mark & Partial<T>)[]): Promise<boolean> {
    return this.inTurn(() =>
      this.replace(
        changes.flatMap((change) => {
          const mark = this.latest(markKey(change));
          return mark ? { ...mark, ...change } : [];
        }),
      ),
    );
  }

  remove(mark: T): Promise<boolean> {
    return this.inTurn(() =>
      this.saves.attempt(this.thing, this.table.remove(mark), () => {
        this.saved.delete(markKey(mark));
        this.edits.delete(markKey(mark));
      }),
    );
  }

  /**
   * For text as it is typed: shown at once, stored behind the typing, and kept
   * in memory if storing fails. Null removes the mark.
   */
  edit(id: string, fields: Fields<T> | null): Promise<boolean> {
    const mark = fields && this.complete(fields);
    const edit = { ...this.refer(id), mark, failed: false };
    this.edits.set(markKey(edit), edit);
    return this.flush();
  }

  /** Stores whatever typing is not stored yet. Resolves to whether it all was. */
  flush(): Promise<boolean> {
    return this.inTurn(async () => {
      const edits = [...this.edits.values()];
      return (await Promise.all(edits.map(this.write))).every(Boolean);
    });
  }

  private async replace(marks: T[]): Promise<boolean> {
    return (
      marks.length === 0 ||
      this.saves.attempt(this.thing, this.table.put(...marks), () =>
        marks.forEach((mark) => {
          this.saved.set(markKey(mark), mark);
          this.edits.delete(markKey(mark));
        }),
      )
    );
  }

  private async write(edit: Edit<T>): Promise<boolean> {
    const { mark } = edit;
    const key = markKey(edit);
    const stored = await this.saves.attempt(
      this.thing,
      mark ? this.table.put(mark) : this.table.remove(edit as Mark as T),
      () => (mark ? this.saved.set(key, mark) : this.saved.delete(key)),
    );
    if (this.edits.get(key) === edit) {
      runInAction(() =>
        stored
          ? this.edits.delete(key)
          : this.edits.set(key, { ...edit, failed: true }),
      );
    }
    return stored;
  }

  private get all(): T[] {
    const keys = new Set([...this.saved.keys(), ...this.edits.keys()]);
    return [...keys].flatMap((key) => this.latest(key) ?? []);
  }

  private latest(key: string): T | undefined {
    const edit = this.edits.get(key);
    return edit ? (edit.mark ?? undefined) : this.saved.get(key);
  }

  private refer(id: string): Mark {
    return { eventKey: this.guide.eventKey, id };
  }

  private complete(fields: Fields<T>): T {
    return { ...fields, eventKey: this.guide.eventKey } as T;
  }
}
