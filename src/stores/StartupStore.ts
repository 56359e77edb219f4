import { reaction, runInAction } from 'mobx';
import type { Services } from '../services';
import type { Database } from '../services/persistence';
import type { Unsubscribe } from '../services/system';
import type { GuideStore } from './GuideStore';
import type { MapPackStore } from './MapPackStore';
import type { PhoneStore } from './PhoneStore';
import type { SettingsStore } from './SettingsStore';
import { observeStore } from './support';
import type { UpdateFailure, UpdateStore } from './UpdateStore';

/** `unreadable` is a database that will not open; `stalled` awaits a Retry. */
export type StartupPhase =
  'opening' | 'unreadable' | 'downloading' | 'stalled' | 'ready';

export type StartupFailure = UpdateFailure | 'mapFailed';

interface Siblings {
  phone: PhoneStore;
  settings: SettingsStore;
  guide: GuideStore;
  update: UpdateStore;
  mapPack: MapPackStore;
  /** Migrates the database and fills every store from it. */
  loadFrom(database: Database): Promise<void>;
}

/** From a cold start to an open guide. Only a first launch waits on the network. */
export class StartupStore {
  phase: StartupPhase = 'opening';
  /** Why the first download stalled. */
  failure: StartupFailure | null = null;

  constructor(
    private readonly services: Services,
    private readonly stores: Siblings,
  ) {
    observeStore(this);
  }

  start(): Unsubscribe {
    this.open();
    return reaction(
      () => this.stores.phone.online,
      (online) => online && this.failure === 'offline' && this.retry(),
    );
  }

  /** Repeats only what is missing. */
  async retry(): Promise<void> {
    if (this.phase === 'unreadable') {
      await this.open();
    } else if (this.phase === 'stalled') {
      await this.download({ checkGuide: !this.stores.guide.current });
    }
  }

  /** Carries on in a new database file. The unreadable one is left as it is. */
  async startAfresh(): Promise<void> {
    if (this.phase === 'unreadable') {
      await this.open({ afresh: true });
    }
  }

  private async open({ afresh } = { afresh: false }): Promise<void> {
    const { guide, mapPack, update } = this.stores;
    this.phase = 'opening';
    if (!(await this.load(afresh))) {
      runInAction(() => (this.phase = 'unreadable'));
    } else if (guide.current && mapPack.held) {
      runInAction(() => (this.phase = 'ready'));
      await update.check('launch');
    } else {
      await this.download({ checkGuide: true });
    }
  }

  /** The old file is given up only once a new one works: the disk may be full. */
  private async load(afresh: boolean): Promise<boolean> {
    const { settings } = this.stores;
    await settings.load();
    const databaseNumber = settings.values.databaseNumber + (afresh ? 1 : 0);
    try {
      const name = `headland-${databaseNumber}.db`;
      await this.stores.loadFrom(await this.services.openDatabase(name));
    } catch (error) {
      this.services.log.warn('Could not open the database', error);
      return false;
    }
    return !afresh || settings.update({ databaseNumber });
  }

  private async download({
    checkGuide,
  }: {
    checkGuide: boolean;
  }): Promise<void> {
    this.phase = 'downloading';
    this.failure = null;
    const failure =
      (checkGuide && (await this.fetchGuide())) || (await this.fetchMap());
    runInAction(() => {
      this.failure = failure;
      this.phase = failure ? 'stalled' : 'ready';
    });
  }

  /** A guide from an earlier try will do, if the host has no better. */
  private async fetchGuide(): Promise<StartupFailure | null> {
    const { guide, update } = this.stores;
    const outcome = await update.check('firstLaunch');
    return guide.current ? null : (outcome as UpdateFailure);
  }

  private async fetchMap(): Promise<StartupFailure | null> {
    const { mapPack, phone } = this.stores;
    if (phone.online) {
      await mapPack.download();
    }
    if (mapPack.held) {
      return null;
    }
    return phone.online ? 'mapFailed' : 'offline';
  }
}
