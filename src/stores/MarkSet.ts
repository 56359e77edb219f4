import { observable, runInAction } from 'mobx';
import { markKey, type Mark } from '../domain/marks';
import type { MarkTable } from '../storage/Storage';
import type { GuideStore } from './GuideStore';
import type { SavedThing, SaveStore } from './SaveStore';
import { observeStore, oneAtATime } from './support';

export type SaveState = 'saved' | 'saving' | 'failed';

/** Typing that the database does not have yet. Null `fields` are a removal. */
interface Edit<T> extends Mark {
  fields: Partial<T> | null;
  failed: boolean;
}

type Fields<T> = Omit<T, 'eventKey'> & Pick<Mark, 'id'>;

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

  /** Shows the marks only once they are stored. Earlier typing goes with the old. */
  put(...fields: Fields<T>[]): Promise<boolean> {
    const marks = fields.map((it) => ({ ...it, ...this.refer(it.id) }) as T);
    const earlier = marks.flatMap((it) => this.edits.get(markKey(it)) ?? []);
    return this.inTurn(() => this.store(marks, earlier));
  }

  /** Changes some fields of whichever of these marks are still there. */
  amend(...changes: (Mark & Partial<T>)[]): Promise<boolean> {
    return this.inTurn(() =>
      this.store(
        changes.flatMap((change) => {
          const mark = this.saved.get(markKey(change));
          return mark ? { ...mark, ...change } : [];
        }),
      ),
    );
  }

  remove(mark: Mark): Promise<boolean> {
    return this.inTurn(() =>
      this.erase(mark, () => this.edits.delete(markKey(mark))),
    );
  }

  /**
   * For text as it is typed: shown at once over what is stored, stored behind
   * the typing, and kept in memory if that fails. A new mark needs every field,
   * and null removes one.
   */
  edit(id: string, fields: Partial<T> | null): Promise<boolean> {
    const edit = { ...this.refer(id), fields, failed: false };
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

  private async store(marks: T[], settled: Edit<T>[] = []): Promise<boolean> {
    return (
      marks.length === 0 ||
      this.saves.attempt(this.thing, this.table.put(...marks), () => {
        marks.forEach((mark) => this.saved.set(markKey(mark), mark));
        settled.forEach(this.settle);
      })
    );
  }

  private async write(edit: Edit<T>): Promise<boolean> {
    const key = markKey(edit);
    const mark = this.latest(key);
    const stored = await (mark
      ? this.store([mark], [edit])
      : this.erase(edit, () => this.settle(edit)));
    if (!stored && this.edits.get(key) === edit) {
      runInAction(() => this.edits.set(key, { ...edit, failed: true }));
    }
    return stored;
  }

  private erase(mark: Mark, dropTyping: () => void): Promise<boolean> {
    return this.saves.attempt(this.thing, this.table.remove(mark as T), () => {
      this.saved.delete(markKey(mark));
      dropTyping();
    });
  }

  /** Drops an edit, unless more has been typed since. */
  private settle(edit: Edit<T>): void {
    if (this.edits.get(markKey(edit))?.fields === edit.fields) {
      this.edits.delete(markKey(edit));
    }
  }

  private get all(): T[] {
    const keys = new Set([...this.saved.keys(), ...this.edits.keys()]);
    return [...keys].flatMap((key) => this.latest(key) ?? []);
  }

  private latest(key: string): T | undefined {
    const edit = this.edits.get(key);
    const saved = this.saved.get(key);
    if (!edit) {
      return saved;
    }
    const { eventKey, id, fields } = edit;
    return fields ? ({ ...saved, ...fields, eventKey, id } as T) : undefined;
  }

  private refer(id: string): Mark {
    return { eventKey: this.guide.eventKey, id };
  }
}
