import { Watchable } from './watchable';

interface Counts {
  locationPrompts: number;
  notificationPrompts: number;
  /** Running now. */
  gpsWatches: number;
  /** Running now. */
  sensorWatches: number;
  mapDownloads: number;
  buzzes: number;
  /** Database batches and key-values that reached the disk. */
  writes: number;
}

interface Lists {
  shares: { title: string; text: string }[];
  addresses: string[];
  settingsOpened: ('location' | 'notifications')[];
  warnings: { message: string; cause?: unknown }[];
}

export interface Usage extends Counts, Lists {
  awake: boolean;
  splashShowing: boolean;
  mapConnected: boolean;
}

/** What the app has asked of the phone. */
export class UsageRecord extends Watchable<Usage> {
  constructor() {
    super({
      locationPrompts: 0,
      notificationPrompts: 0,
      gpsWatches: 0,
      sensorWatches: 0,
      mapDownloads: 0,
      buzzes: 0,
      writes: 0,
      shares: [],
      addresses: [],
      settingsOpened: [],
      warnings: [],
      awake: false,
      splashShowing: true,
      mapConnected: true,
    });
  }

  count(name: keyof Counts, step = 1): void {
    this.set({ [name]: this.value[name] + step });
  }

  add<Name extends keyof Lists>(name: Name, item: Lists[Name][number]): void {
    this.set({ [name]: [...this.value[name], item] });
  }
}
