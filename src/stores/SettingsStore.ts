import { observable, runInAction } from 'mobx';
import type { Services } from '../services';
import {
  DEFAULT_SETTINGS,
  readSettings,
  writeSettings,
  type Settings,
} from '../storage/settings';
import type { SaveStore } from './SaveStore';
import { observeStore } from './support';

export class SettingsStore {
  /** Each setting is observed on its own. */
  readonly values: Readonly<Settings> = observable(
    { ...DEFAULT_SETTINGS },
    {},
    { deep: false },
  );

  constructor(
    private readonly services: Services,
    private readonly saves: SaveStore,
  ) {
    observeStore(this);
  }

  async load(): Promise<void> {
    const { keyValues, log } = this.services;
    const values = await readSettings(keyValues, (error) =>
      log.warn('Could not read a setting', error),
    );
    runInAction(() => Object.assign(this.values, values));
  }

  /** A choice of the visitor's: it applies once saved, and a failure is shown. */
  update(changes: Partial<Settings>): Promise<boolean> {
    return this.saves.attempt(
      'setting',
      writeSettings(this.services.keyValues, changes),
      () => Object.assign(this.values, changes),
    );
  }

  /** The app's own bookkeeping: it applies at once, and a failure is logged. */
  record(changes: Partial<Settings>): void {
    const { keyValues, log } = this.services;
    const names = Object.keys(changes) as (keyof Settings)[];
    if (names.some((name) => changes[name] !== this.values[name])) {
      Object.assign(this.values, changes);
      writeSettings(keyValues, changes).catch((error) =>
        log.warn('Could not record a setting', error),
      );
    }
  }
}
