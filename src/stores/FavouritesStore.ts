import { compareShallow, computed } from 'mobx';
import type { Activity, Exhibitor } from '../domain/bundle/schema';
import {
  differencesBetween,
  listingOf,
  type Difference,
} from '../domain/changes';
import type { Favourite, FavouriteType } from '../domain/marks';
import { clashesAmong } from '../domain/schedule/plan';
import { compareActivities } from '../domain/schedule/timing';
import { sortByName } from '../domain/text';
import type { Clock } from '../services/system';
import type { GuideStore } from './GuideStore';
import type { MarkSet } from './MarkSet';
import { observeStore } from './support';

export interface ChangedFavourite {
  favourite: Favourite;
  target: Exhibitor | Activity;
  differences: Difference[];
}

/** The visitor's stars. One whose target has left the guide is kept, unseen. */
export class FavouritesStore {
  // Compared item by item, so a star of one type leaves the other's list alone.
  private readonly lists = {
    exhibitors: computed(
      () => sortByName(this.targets<Exhibitor>('exhibitor')),
      { equals: compareShallow },
    ),
    activities: computed(
      () => this.targets<Activity>('activity').sort(compareActivities),
      { equals: compareShallow },
    ),
  };

  constructor(
    private readonly clock: Clock,
    private readonly marks: MarkSet<Favourite>,
    private readonly guide: GuideStore,
  ) {
    observeStore(this);
  }

  /** A–Z. */
  get exhibitors(): Exhibitor[] {
    return this.lists.exhibitors.get();
  }

  /** In time order. */
  get activities(): Activity[] {
    return this.lists.activities.get();
  }

  get unlistedCount(): number {
    const listed = this.exhibitors.length + this.activities.length;
    return this.marks.current.length - listed;
  }

  /** A warning for each starred activity that clashes with another, by its id. */
  get clashes(): Map<string, string> {
    const calendar = this.guide.current?.calendar;
    return calendar ? clashesAmong(this.activities, calendar) : new Map();
  }

  /** Those that are no longer where or when the visitor last knew them to be. */
  get changed(): ChangedFavourite[] {
    return this.marks.current.flatMap((favourite) => {
      const target = this.target(favourite.targetType, favourite.targetId);
      const differences =
        target && differencesBetween(favourite.known, listingOf(target));
      return target && differences?.length
        ? { favourite, target, differences }
        : [];
    });
  }

  /** Observes that one star alone. */
  has(type: FavouriteType, id: string): boolean {
    return this.find(type, id) !== undefined;
  }

  isVisited(exhibitorId: string): boolean {
    return this.find('exhibitor', exhibitorId)?.visited ?? false;
  }

  /** Takes the wanted state, not a toggle, so a doubled tap does no harm. */
  async setStarred(
    targetType: FavouriteType,
    targetId: string,
    starred: boolean,
  ): Promise<boolean> {
    const existing = this.find(targetType, targetId);
    if (existing) {
      return starred || this.marks.remove(existing);
    }
    const target = this.target(targetType, targetId);
    if (!starred || !target) {
      return !starred;
    }
    return this.marks.put({
      id: `${targetType}/${targetId}`,
      targetType,
      targetId,
      createdAt: new Date(this.clock.now()).toISOString(),
      visited: false,
      known: listingOf(target),
    });
  }

  async setVisited(exhibitorId: string, visited: boolean): Promise<boolean> {
    const favourite = this.find('exhibitor', exhibitorId);
    if (!favourite) {
      return false;
    }
    const { eventKey, id } = favourite;
    return this.marks.amend({ eventKey, id, visited });
  }

  dismissChanges(): Promise<boolean> {
    return this.marks.amend(
      ...this.changed.map(({ favourite: { eventKey, id }, target }) => ({
        eventKey,
        id,
        known: listingOf(target),
      })),
    );
  }

  private find(type: FavouriteType, id: string): Favourite | undefined {
    return this.marks.find(`${type}/${id}`);
  }

  private target(
    type: FavouriteType,
    id: string,
  ): Exhibitor | Activity | undefined {
    return this.guide.current?.[type](id);
  }

  private targets<T extends Exhibitor | Activity>(type: FavouriteType): T[] {
    return this.marks.current
      .filter(({ targetType }) => targetType === type)
      .flatMap(({ targetId }) => (this.target(type, targetId) as T) ?? []);
  }
}
