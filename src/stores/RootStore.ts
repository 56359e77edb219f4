import { reaction } from 'mobx';
import type { Mark } from '../domain/marks';
import type { Services } from '../services';
import type { Database } from '../services/persistence';
import type { Unsubscribe } from '../services/system';
import { Storage, type MarkTable } from '../storage/Storage';
import { ClockStore } from './ClockStore';
import { DraftsStore } from './DraftsStore';
import { FavouritesStore } from './FavouritesStore';
import { GuideStore } from './GuideStore';
import { HeadingStore } from './HeadingStore';
import { LinksStore } from './LinksStore';
import { MapPackStore } from './MapPackStore';
import { MapStore } from './MapStore';
import { MarkSet } from './MarkSet';
import { NotesStore } from './NotesStore';
import { NoticesStore } from './NoticesStore';
import { OutboxStore } from './OutboxStore';
import { PhoneStore } from './PhoneStore';
import { PositionStore } from './PositionStore';
import { RemindersStore } from './RemindersStore';
import { SaveStore, type SavedThing } from './SaveStore';
import { SearchStore } from './SearchStore';
import { SettingsStore } from './SettingsStore';
import { SpotsStore } from './SpotsStore';
import { StartupStore } from './StartupStore';
import { runWhile, stopAll } from './support';
import { UpdateStore } from './UpdateStore';

/** Owns every store and hands each its siblings. Does nothing until started. */
export class RootStore {
  readonly phone: PhoneStore;
  readonly clock: ClockStore;
  readonly saves: SaveStore;
  readonly settings: SettingsStore;
  readonly guide: GuideStore;
  readonly update: UpdateStore;
  readonly mapPack: MapPackStore;
  readonly startup: StartupStore;
  readonly favourites: FavouritesStore;
  readonly notes: NotesStore;
  readonly spots: SpotsStore;
  readonly notices: NoticesStore;
  readonly outbox: OutboxStore;
  readonly drafts: DraftsStore;
  readonly reminders: RemindersStore;
  readonly links: LinksStore;
  readonly position: PositionStore;
  readonly heading: HeadingStore;
  readonly search: SearchStore;
  readonly map: MapStore;

  private readonly storage = new Storage();
  private readonly markSets: Pick<MarkSet<Mark>, 'load' | 'flush'>[] = [];

  constructor(readonly services: Services) {
    const { storage } = this;
    const phone = (this.phone = new PhoneStore(services));
    const saves = (this.saves = new SaveStore(services.log));
    const settings = (this.settings = new SettingsStore(services, saves));
    const guide = (this.guide = new GuideStore(
      services,
      storage.guide,
      settings,
    ));
    this.clock = new ClockStore(services);
    this.update = new UpdateStore(services, phone, guide, settings);
    this.mapPack = new MapPackStore(
      services,
      storage.guide,
      phone,
      guide,
      settings,
    );
    this.startup = new StartupStore(services, this);

    const stars = this.marks(storage.favourites, 'favourite');
    const notes = this.marks(storage.notes, 'note');
    const spots = this.marks(storage.spots, 'spot');
    const read = this.marks(storage.readNotices, 'change');
    const drafts = this.marks(storage.drafts, 'draft');
    this.favourites = new FavouritesStore(services.clock, stars, guide);
    this.notes = new NotesStore(notes, guide);
    this.spots = new SpotsStore(services.clock, spots, guide);
    this.notices = new NoticesStore(read, guide, this.clock);
    this.outbox = new OutboxStore(services, storage.outbox, phone, saves);
    this.drafts = new DraftsStore(services, drafts, guide, this.outbox);
    this.reminders = new RemindersStore(
      services,
      phone,
      guide,
      this.favourites,
      settings,
    );

    this.links = new LinksStore(services);
    this.position = new PositionStore(services, phone, settings);
    this.heading = new HeadingStore(services, this.position);
    this.search = new SearchStore(services, guide, settings);
    this.map = new MapStore(this);
  }

  start(): Unsubscribe {
    return stopAll(
      this.phone.start(),
      this.links.start(),
      this.startup.start(),
      runWhile(
        () => this.startup.phase === 'ready',
        () => this.startOpenGuide(),
      ),
    );
  }

  async loadFrom(database: Database): Promise<void> {
    await this.storage.open(database);
    const stores = [this.guide, this.mapPack, this.outbox, ...this.markSets];
    await Promise.all(stores.map((store) => store.load()));
  }

  private startOpenGuide(): Unsubscribe {
    return stopAll(
      this.update.start(),
      this.mapPack.start(),
      this.outbox.start(),
      this.reminders.start(),
      this.position.start(),
      this.search.start(),
      // Typing that a full disk refused gets another chance on leaving the app,
      // and on coming back from making room.
      reaction(
        () => this.phone.inFront,
        () => this.markSets.forEach((marks) => marks.flush()),
      ),
    );
  }

  private marks<T extends Mark>(
    table: MarkTable<T>,
    thing: SavedThing,
  ): MarkSet<T> {
    const marks = new MarkSet(table, thing, this.guide, this.saves);
    this.markSets.push(marks);
    return marks;
  }
}
