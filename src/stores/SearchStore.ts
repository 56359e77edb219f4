import { reaction } from 'mobx';
import type { Exhibitor } from '../domain/bundle/schema';
import type { Guide } from '../domain/Guide';
import { SearchIndex, type SearchResults } from '../domain/search/SearchIndex';
import { foldText } from '../domain/text';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/system';
import type { GuideStore } from './GuideStore';
import type { SettingsStore } from './SettingsStore';
import { observeStore, stopAll } from './support';

const MOST_RECENT_SEARCHES = 6;

/** Long enough for a new guide's first screen to have been drawn. */
const INDEXING_DELAY = 1000;

/** Searches the current guide, and remembers what the visitor looked for. */
export class SearchStore {
  private readonly indexes = new WeakMap<Guide, SearchIndex>();
  private readonly indexing: { cancel?: Unsubscribe } = {};

  constructor(
    private readonly services: Services,
    private readonly guide: GuideStore,
    private readonly settings: SettingsStore,
  ) {
    observeStore(this);
  }

  /** Latest first. */
  get recent(): readonly string[] {
    return this.settings.values.recentSearches;
  }

  /** Indexes each version of the guide soon after it arrives. */
  start(): Unsubscribe {
    return stopAll(
      reaction(
        () => this.guide.current,
        () => this.indexAfter(INDEXING_DELAY),
        { fireImmediately: true },
      ),
      () => this.indexing.cancel?.(),
    );
  }

  /** Null until enough is typed. */
  find(text: string): SearchResults | null {
    return this.index()?.search(text) ?? null;
  }

  /** Best first; all of them, A–Z, until enough is typed. */
  findExhibitors(text: string): readonly Exhibitor[] {
    const found = this.find(text)?.exhibitor.flatMap(({ listing }) =>
      listing.kind === 'exhibitor' ? listing.record : [],
    );
    return found ?? this.guide.current?.content.exhibitors ?? [];
  }

  /** Keeps a search among the recent ones, if it finds anything. */
  remember(text: string): void {
    if (!this.find(text)?.kinds.length) {
      return;
    }
    const latest = text.trim();
    const others = this.recent.filter(
      (earlier) => foldText(earlier) !== foldText(latest),
    );
    this.settings.record({
      recentSearches: [latest, ...others].slice(0, MOST_RECENT_SEARCHES),
    });
  }

  forgetRecent(): Promise<boolean> {
    return this.settings.update({ recentSearches: [] });
  }

  private index(): SearchIndex | null {
    const guide = this.guide.current;
    if (!guide) {
      return null;
    }
    const index = this.indexes.get(guide) ?? new SearchIndex(guide);
    this.indexes.set(guide, index);
    return index;
  }

  /** One slice a turn, so that taps and scrolling are served in between. */
  private indexAfter(delay: number): void {
    this.indexing.cancel?.();
    this.indexing.cancel = this.services.clock.after(delay, () => {
      if (this.index()?.buildSlice()) {
        this.indexAfter(0);
      }
    });
  }
}
