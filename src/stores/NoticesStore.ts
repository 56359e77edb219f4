import { compareShallow, computed } from 'mobx';
import type { Notice } from '../domain/bundle/schema';
import type { ReadNotice } from '../domain/marks';
import type { ClockStore } from './ClockStore';
import type { GuideStore } from './GuideStore';
import type { MarkSet } from './MarkSet';
import { observeStore } from './support';

/** The organiser's notices, and which of them the visitor has read. */
export class NoticesStore {
  private readonly unexpired = computed(
    () =>
      (this.guide.current?.content.notices ?? []).filter(
        ({ expiresAt }) => !expiresAt || Date.parse(expiresAt) > this.clock.now,
      ),
    { equals: compareShallow },
  );

  constructor(
    private readonly marks: MarkSet<ReadNotice>,
    private readonly guide: GuideStore,
    private readonly clock: ClockStore,
  ) {
    observeStore(this);
  }

  /** Newest first. */
  get current(): Notice[] {
    return this.unexpired.get();
  }

  get unread(): Notice[] {
    return this.current.filter(
      ({ id, publishedAt }) => this.marks.find(id)?.publishedAt !== publishedAt,
    );
  }

  async markAllRead(): Promise<void> {
    await this.marks.put(
      ...this.unread.map(({ id, publishedAt }) => ({ id, publishedAt })),
    );
  }
}
