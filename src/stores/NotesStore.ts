import type { Exhibitor } from '../domain/bundle/schema';
import type { Note } from '../domain/marks';
import { sortByName } from '../domain/text';
import type { GuideStore } from './GuideStore';
import type { MarkSet, SaveState } from './MarkSet';
import { observeStore } from './support';

/** Private notes on exhibitors. Only the visitor ever deletes one. */
export class NotesStore {
  constructor(
    private readonly marks: MarkSet<Note>,
    private readonly guide: GuideStore,
  ) {
    observeStore(this);
  }

  /** The exhibitors in the guide that have a note, A–Z. */
  get exhibitors(): Exhibitor[] {
    return sortByName(
      this.marks.current.flatMap(
        ({ id }) => this.guide.current?.exhibitor(id) ?? [],
      ),
    );
  }

  /** Notes whose exhibitor has left this event's guide. */
  get unlisted(): Note[] {
    return sortByName(
      this.marks.current.filter(({ id }) => !this.guide.current?.exhibitor(id)),
    );
  }

  get fromOtherEvents(): Note[] {
    return sortByName(this.marks.setAside);
  }

  textFor(exhibitorId: string): string {
    return this.marks.find(exhibitorId)?.text ?? '';
  }

  saveStateOf(exhibitorId: string): SaveState {
    return this.marks.saveStateOf(exhibitorId);
  }

  /** Deleting all of its text removes the note. */
  write({ id, name, siteNumber }: Exhibitor, text: string): Promise<boolean> {
    return this.marks.edit(id, text ? { name, siteNumber, text } : null);
  }

  remove(note: Note): Promise<boolean> {
    return this.marks.remove(note);
  }
}
