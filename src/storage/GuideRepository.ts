import type { MapPackFile } from '../domain/bundle/hostFiles';
import type { GuideContent } from '../domain/bundle/schema';
import type { SitePlan } from '../domain/bundle/sitePlan';
import { eventFor, type KnownEvent } from '../domain/marks';
import type { MapRegion } from '../services/mapPacks';
import type { Database } from '../services/persistence';
import { readDocument, writeDocument } from './documents';
import { Table } from './Table';

export interface InstalledGuide {
  content: GuideContent;
  /** What the visitor's marks at this event are filed under. */
  eventKey: number;
  installedAt: number;
}

export interface MapPack {
  file: MapPackFile;
  region: MapRegion;
}

/** What was downloaded: the guide, its site plan, and which map pack is held. */
export class GuideRepository {
  private readonly events: Table<KnownEvent, 'eventKey'>;

  constructor(private readonly database: Database) {
    this.events = new Table(database, 'events', ['eventKey']);
  }

  read(): Promise<InstalledGuide | null> {
    return readDocument(this.database, 'guide');
  }

  /** Kept apart from the guide, so that the first screen need not wait for it. */
  readSitePlan(): Promise<SitePlan | null> {
    return readDocument(this.database, 'sitePlan');
  }

  /**
   * Replaces the guide, its version and its site plan in one transaction.
   * `next.eventKey` is the current event's; the result has the new guide's.
   */
  async replace(
    next: InstalledGuide,
    sitePlan: SitePlan | null,
  ): Promise<InstalledGuide> {
    const known = await this.events.all();
    const event = eventFor(next.content.event?.id, next.eventKey, known);
    const installed = { ...next, eventKey: event.eventKey };
    await this.database.batch([
      ...writeDocument('guide', installed),
      ...writeDocument('sitePlan', sitePlan),
      this.events.putStatement(event),
    ]);
    return installed;
  }

  readMapPack(): Promise<MapPack | null> {
    return readDocument(this.database, 'mapPack');
  }

  writeMapPack(pack: MapPack): Promise<void> {
    return this.database.batch(writeDocument('mapPack', pack));
  }
}
