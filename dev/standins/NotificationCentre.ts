import type {
  LocalNotification,
  Notifications,
} from '../../src/services/notifications';
import type { Unsubscribe } from '../../src/services/system';
import type { AppProcess } from './AppProcess';
import type { Hardware } from './hardware';
import { createLinks } from './system';
import { Emitter, Watchable } from './watchable';

/** As on iOS. */
const LIMIT = 64;

export interface NotificationLists {
  pending: LocalNotification[];
  /** Delivered, and not yet tapped or dismissed. */
  shown: LocalNotification[];
}

function without(list: LocalNotification[], id: string): LocalNotification[] {
  return list.filter((notification) => notification.id !== id);
}

/** Delivers each notification at its time, whether or not the app is running. */
export class NotificationCentre extends Watchable<NotificationLists> {
  private readonly taps = new Emitter<string>();
  private readonly hardware: Hardware;
  private cancelAlarm: Unsubscribe | undefined;

  constructor(hardware: Hardware) {
    super({ pending: [], shown: [] });
    this.hardware = hardware;
    this.watch(() => this.setAlarm());
    hardware.clock.jumps.watch(() => this.deliver());
  }

  tap({ id, path }: LocalNotification): void {
    this.dismiss(id);
    this.hardware.conditions.set({ foreground: true });
    this.taps.emit(path);
  }

  dismiss(id: string): void {
    this.set({ shown: without(this.value.shown, id) });
  }

  serviceFor(app: AppProcess, launchPath: string | undefined): Notifications {
    const { conditions, usage } = this.hardware;
    return {
      limit: LIMIT,
      taps: createLinks(this.taps, app, launchPath),
      check: app.call(async () => conditions.value.notificationAccess),
      request: app.call(async () => {
        const { notificationAccess, notificationAnswer } = conditions.value;
        if (notificationAccess === 'denied') {
          usage.count('notificationPrompts');
          conditions.set({ notificationAccess: notificationAnswer });
        }
        return conditions.value.notificationAccess;
      }),
      pending: app.call(async () => [...this.value.pending]),
      schedule: app.call(async (notification) => this.schedule(notification)),
      cancel: app.call(async (id) =>
        this.set({ pending: without(this.value.pending, id) }),
      ),
      openSettings: app.call(async () =>
        usage.add('settingsOpened', 'notifications'),
      ),
    };
  }

  private schedule(notification: LocalNotification): void {
    const others = without(this.value.pending, notification.id);
    if (notification.at <= this.hardware.clock.now()) {
      throw new Error('A notification must be set for the future');
    }
    if (others.length >= LIMIT) {
      throw new Error(`At most ${LIMIT} notifications may be waiting`);
    }
    this.set({
      pending: [...others, notification].sort((a, b) => a.at - b.at),
    });
  }

  private setAlarm(): void {
    const { clock } = this.hardware;
    const [next] = this.value.pending;
    this.cancelAlarm?.();
    this.cancelAlarm =
      next && clock.after(next.at - clock.now(), () => this.deliver());
  }

  private deliver(): void {
    const { clock, conditions } = this.hardware;
    const now = clock.now();
    const allowed = conditions.value.notificationAccess !== 'denied';
    const due = this.value.pending.filter(({ at }) => allowed && at <= now);
    this.set({
      pending: this.value.pending.filter(({ at }) => at > now),
      shown: due.reduce(
        (shown, latest) => [...without(shown, latest.id), latest],
        this.value.shown,
      ),
    });
  }
}
