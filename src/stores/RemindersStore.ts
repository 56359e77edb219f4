import { reaction, runInAction } from 'mobx';
import { pathTo } from '../domain/links';
import { isAppointment } from '../domain/schedule/plan';
import { spanOf } from '../domain/schedule/timing';
import { dotted } from '../domain/text';
import { MINUTE, timeLabel } from '../domain/time';
import type { Services } from '../services';
import type {
  LocalNotification,
  NotificationAccess,
} from '../services/notifications';
import type { Unsubscribe } from '../services/system';
import type { FavouritesStore } from './FavouritesStore';
import type { GuideStore } from './GuideStore';
import type { PhoneStore } from './PhoneStore';
import type { SettingsStore } from './SettingsStore';
import { coalesced, observeStore } from './support';

function isSame(a: LocalNotification, b: LocalNotification): boolean {
  return (
    a.id === b.id && a.at === b.at && a.title === b.title && a.body === b.body
  );
}

/** Keeps the phone's pending notifications in step with the starred activities. */
export class RemindersStore {
  access: NotificationAccess = 'granted';
  /** Whether the phone turned down the last attempt to set them. */
  failed = false;

  constructor(
    private readonly services: Services,
    private readonly phone: PhoneStore,
    private readonly guide: GuideStore,
    private readonly favourites: FavouritesStore,
    private readonly settings: SettingsStore,
  ) {
    observeStore(this);
  }

  /** Null when off. The choice stands through a refusal, ready for a grant. */
  get leadMinutes(): number | null {
    return this.settings.values.reminderLeadMinutes;
  }

  start(): Unsubscribe {
    return reaction(() => [this.phone.inFront, this.planned], this.reconcile, {
      fireImmediately: true,
    });
  }

  /** Opting in is the one moment at which permission is asked for. */
  async choose(reminderLeadMinutes: number | null): Promise<void> {
    if (reminderLeadMinutes !== null && this.leadMinutes === null) {
      await this.guarded(() => this.learnAccess('request'));
    }
    await this.settings.update({ reminderLeadMinutes });
  }

  openSettings(): void {
    const { notifications, log } = this.services;
    notifications
      .openSettings(this.access)
      .catch((error) => log.warn('Could not open the settings', error));
  }

  /** Soonest first. The words give the start, since delivery can be late. */
  private get planned(): LocalNotification[] | null {
    const calendar = this.guide.current?.calendar;
    if (this.leadMinutes === null || !calendar) {
      return null;
    }
    const lead = this.leadMinutes * MINUTE;
    return this.favourites.activities.filter(isAppointment).map((activity) => {
      const path = pathTo({ kind: 'activity', id: activity.id });
      const starts = `Starts at ${timeLabel(activity.start)}`;
      return {
        id: path,
        path,
        title: activity.title,
        body: dotted(starts, activity.locationName),
        at: spanOf(activity, calendar).startsAt - lead,
      };
    });
  }

  private readonly reconcile = coalesced(() => this.guarded(this.applyPlan));

  private async applyPlan(): Promise<void> {
    const { notifications, clock } = this.services;
    await this.learnAccess('check');
    const pending = await notifications.pending();
    const isPending = (it: LocalNotification): boolean =>
      pending.some((other) => isSame(it, other));
    // One that is overdue but still pending is on its way: an inexact alarm.
    const due = (this.access === 'denied' ? [] : (this.planned ?? []))
      .filter((it) => it.at > clock.now() || isPending(it))
      .slice(0, notifications.limit);
    await Promise.all(
      pending
        .filter(({ id }) => !due.some((it) => it.id === id))
        .map(({ id }) => notifications.cancel(id)),
    );
    await Promise.all(
      due
        .filter((it) => !isPending(it))
        .map((it) => notifications.schedule(it)),
    );
  }

  private async learnAccess(how: 'check' | 'request'): Promise<void> {
    const access = await this.services.notifications[how]();
    runInAction(() => (this.access = access));
  }

  private async guarded(work: () => Promise<void>): Promise<void> {
    let failed = false;
    try {
      await work();
    } catch (error) {
      this.services.log.warn('Could not set reminders', error);
      failed = true;
    }
    runInAction(() => (this.failed = failed));
  }
}
