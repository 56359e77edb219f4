import type { SqlJsStatic } from 'sql.js';
import { createHttpServices } from '../../../adapters/http';
import { EventCalendar } from '../../../src/domain/EventCalendar';
import type { Services } from '../../../src/services';
import { RunningClock } from '../../standins/clock/RunningClock';
import type { Conditions } from '../../standins/conditions';
import type { NotificationLists } from '../../standins/NotificationCentre';
import { SimulatedPhone } from '../../standins/SimulatedPhone';
import type { PreviewSetup } from '../setup';
import { createBrowserDisk, type BrowserDisk } from './browserDisk';
import { xhrThroughRadio } from './radio';

declare global {
  interface Window {
    /** For the browser's console and for scripts. */
    phone: BrowserPhone;
  }
}

interface Memory {
  /** The clock stands still while the page is closed, or the event would end. */
  instant: number;
  conditions: Partial<Conditions>;
  notifications?: NotificationLists;
}

/** A simulated phone that is as it was left after the page reloads. */
export class BrowserPhone extends SimulatedPhone {
  readonly setup: PreviewSetup;
  readonly calendar: EventCalendar;
  private readonly eraseDisk: BrowserDisk['erase'];
  private switchedOn = true;

  constructor(setup: PreviewSetup, sqlite: SqlJsStatic) {
    const saved = localStorage.getItem(setup.storageName);
    const memory: Memory = saved ? JSON.parse(saved) : setup;
    const disk = createBrowserDisk(setup.storageName);
    super({
      sqlite,
      disk,
      clock: new RunningClock(memory.instant),
      conditions: { ...memory.conditions, foreground: true },
    });
    this.setup = setup;
    this.calendar = new EventCalendar(setup.eventDays);
    this.eraseDisk = disk.erase;
    this.notifications.set(memory.notifications ?? {});

    this.conditions.watch(() => this.remember());
    this.notifications.watch(() => this.remember());
    window.addEventListener('pagehide', () => this.remember());
    window.addEventListener('online', () => this.set({ online: true }));
    window.addEventListener('offline', () => this.set({ online: false }));
  }

  /** Launches the app with the real HTTP clients, against the local host. */
  start(link: string | undefined): Services {
    const Xhr = xhrThroughRadio(this.conditions);
    return this.launch(createHttpServices(this.setup.hostUrl, { Xhr }), {
      link,
    });
  }

  /** Leaves the app, makes a change and comes back, so the app looks again. */
  readonly inSettings = (change: () => void): void => {
    const { foreground } = this.conditions.value;
    this.set({ foreground: false });
    change();
    this.set({ foreground });
  };

  /** Sets the clock to a date and an `HH:MM` time at the event. */
  setClock(date: string, time: string): void {
    this.inSettings(() =>
      this.clock.setTo(this.calendar.instantOf(date, time)),
    );
  }

  /** Forgets the app's storage and the panel's settings. */
  async erase(): Promise<void> {
    this.switchOff();
    localStorage.removeItem(this.setup.storageName);
    await this.eraseDisk();
  }

  /** Two tabs would overwrite each other's database, so the latest has it. */
  async takenByAnotherTab(): Promise<void> {
    const hold = (): Promise<void> => new Promise(() => {});
    await navigator.locks
      .request(this.setup.storageName, { steal: true }, hold)
      .catch(() => this.switchOff());
  }

  private switchOff(): void {
    this.switchedOn = false;
    this.kill();
  }

  private remember(): void {
    if (this.switchedOn) {
      const memory: Memory = {
        instant: this.clock.now(),
        conditions: this.conditions.value,
        notifications: this.notifications.value,
      };
      localStorage.setItem(this.setup.storageName, JSON.stringify(memory));
    }
  }
}
