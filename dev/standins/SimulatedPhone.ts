import type { SqlJsStatic } from 'sql.js';
import { v4 as randomId } from 'uuid';
import type { Services } from '../../src/services';
import { AppProcess } from './AppProcess';
import { AppStorage } from './AppStorage';
import { foregroundTimer, type PhoneClock } from './clock/timers';
import { DEFAULT_CONDITIONS, type Conditions } from './conditions';
import { createMemoryDisk, type Disk } from './disk';
import type { Hardware } from './hardware';
import { createLocation, followWalking } from './location';
import { createMapPacks } from './mapPacks';
import { NotificationCentre } from './NotificationCentre';
import { createSensors } from './sensors/sensors';
import { createDevice, createLinks, createSignal } from './system';
import { UsageRecord, type Usage } from './UsageRecord';
import { Emitter, Watchable } from './watchable';

export type HostClients = Pick<Services, 'content' | 'feedback'>;

interface PhoneParts<OwnClock> {
  sqlite: SqlJsStatic;
  clock: OwnClock;
  disk?: Disk;
  conditions?: Partial<Conditions>;
}

/** The path of the link, or of the tapped notification, that starts the app. */
export interface LaunchCause {
  link?: string;
  notification?: string;
}

/** A phone on which the app can be launched, killed and launched again. */
export class SimulatedPhone<
  OwnClock extends PhoneClock = PhoneClock,
> implements Hardware {
  readonly conditions: Watchable<Conditions>;
  readonly usage = new UsageRecord();
  readonly clock: OwnClock;
  readonly disk: Disk;
  readonly notifications: NotificationCentre;
  private readonly storage: AppStorage;
  private readonly links = new Emitter<string>();
  private app = new AppProcess();

  constructor({ sqlite, clock, disk, conditions }: PhoneParts<OwnClock>) {
    this.conditions = new Watchable({ ...DEFAULT_CONDITIONS, ...conditions });
    this.clock = clock;
    this.disk = disk ?? createMemoryDisk();
    this.notifications = new NotificationCentre(this);
    this.storage = new AppStorage(this, sqlite);
    followWalking(this);
  }

  /** What the app has asked of the phone so far. */
  get seen(): Usage {
    return this.usage.value;
  }

  set(change: Partial<Conditions>): void {
    this.conditions.set(change);
  }

  /** Hands the running app a link, such as `exhibitor/17`. */
  openLink(path: string): void {
    this.links.emit(path);
  }

  /** The services for a new run of the app. Any earlier run is killed. */
  launch(host: HostClients, cause: LaunchCause = {}): Services {
    this.kill();
    const app = new AppProcess();
    this.app = app;
    this.usage.set({ splashShowing: true, mapConnected: true });
    const foreground = createSignal(this, app, 'foreground');
    return {
      content: {
        fetchVersion: app.call((how) => host.content.fetchVersion(how)),
        fetchBundle: app.call((file, how) =>
          host.content.fetchBundle(file, how),
        ),
        fetchMapPackFile: app.call((how) => host.content.fetchMapPackFile(how)),
      },
      feedback: { send: app.call((post) => host.feedback.send(post)) },
      ...this.storage.servicesFor(app),
      mapPacks: createMapPacks(this, app),
      location: createLocation(this, app),
      sensors: createSensors(this, app),
      notifications: this.notifications.serviceFor(app, cause.notification),
      links: createLinks(this.links, app, cause.link),
      device: createDevice(this, app),
      online: createSignal(this, app, 'online'),
      foreground,
      clock: {
        now: () => this.clock.now(),
        after: app.subscription(foregroundTimer(this.clock, foreground)),
      },
      log: {
        warn: (message, reason) =>
          this.usage.add('warnings', { message, cause: reason }),
      },
      newId: () => randomId(),
    };
  }

  /** Stops the app dead, as the system does. What reached the disk stays. */
  kill(): void {
    this.app.kill();
    this.storage.closeFiles();
    this.usage.set({ awake: false });
  }
}
