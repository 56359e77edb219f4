import type {
  Activity,
  Category,
  Exhibitor,
  Facility,
  GuideContent,
} from './bundle/schema';
import { groupInto, indexById, lazy } from './collections';
import { EventCalendar } from './EventCalendar';
import {
  CORE_FACILITY_TYPES,
  FACILITY_TYPES,
  type FacilityType,
} from './facilityTypes';
import { foldText } from './text';

const NONE: readonly never[] = [];

/**
 * One version of the guide, never changed once made. Each index is built on
 * first use, so a launch pays only for what the first screen shows.
 */
export class Guide {
  readonly content: GuideContent;
  readonly calendar: EventCalendar;

  constructor(content: GuideContent) {
    this.content = content;
    this.calendar = new EventCalendar(content.eventDays);
  }

  private readonly index = {
    categories: lazy(() => indexById(this.content.categories)),
    exhibitors: lazy(() => indexById(this.content.exhibitors)),
    facilities: lazy(() => indexById(this.content.facilities)),
    activities: lazy(() => indexById(this.content.activities)),
    byCategory: lazy(() =>
      groupInto(this.content.exhibitors, (it) => it.categoryIds),
    ),
    byType: lazy(() => groupInto(this.content.facilities, (it) => [it.type])),
    byDay: lazy(() => groupInto(this.content.activities, (it) => [it.day])),
    byHost: lazy(() =>
      groupInto(this.content.activities, (it) => [it.hostExhibitorId]),
    ),
    byTitle: lazy(() =>
      groupInto(this.content.activities, (it) => [foldText(it.title)]),
    ),
  };

  category(id: string): Category | undefined {
    return this.index.categories().get(id);
  }

  exhibitor(id: string): Exhibitor | undefined {
    return this.index.exhibitors().get(id);
  }

  facility(id: string): Facility | undefined {
    return this.index.facilities().get(id);
  }

  activity(id: string): Activity | undefined {
    return this.index.activities().get(id);
  }

  categoryNames(exhibitor: Exhibitor): string[] {
    return exhibitor.categoryIds.flatMap((id) => this.category(id)?.name ?? []);
  }

  hostOf({ hostExhibitorId }: Activity): Exhibitor | undefined {
    return hostExhibitorId ? this.exhibitor(hostExhibitorId) : undefined;
  }

  exhibitorsIn(categoryId: string): readonly Exhibitor[] {
    return this.index.byCategory().get(categoryId) ?? NONE;
  }

  facilitiesOf(type: FacilityType): readonly Facility[] {
    return this.index.byType().get(type) ?? NONE;
  }

  /** The core five, then whichever other types this event has. */
  facilityTypes(): FacilityType[] {
    return FACILITY_TYPES.filter(
      (type, index) =>
        index < CORE_FACILITY_TYPES.length || this.index.byType().has(type),
    );
  }

  activitiesOn(date: string): readonly Activity[] {
    return this.index.byDay().get(date) ?? NONE;
  }

  activitiesHostedBy(exhibitorId: string): readonly Activity[] {
    return this.index.byHost().get(exhibitorId) ?? NONE;
  }

  /** Its other runs: the same title from the same host, if it has one. */
  otherTimesOf(activity: Activity): Activity[] {
    return (this.index.byTitle().get(foldText(activity.title)) ?? []).filter(
      (other) =>
        other.id !== activity.id &&
        this.hostOf(other) === this.hostOf(activity),
    );
  }
}
