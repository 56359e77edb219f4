import { observable, runInAction } from 'mobx';
import type { Feedback, FeedbackForm } from '../domain/feedback';
import {
  FRESHLY_QUEUED,
  afterFailedAttempt,
  isDeletable,
  postOf,
  waitLeft,
} from '../domain/outbox';
import { compareText } from '../domain/text';
import type { Services } from '../services';
import { HostError } from '../services/host';
import type { Unsubscribe } from '../services/system';
import type { OutboxTable } from '../storage/OutboxTable';
import type { PhoneStore } from './PhoneStore';
import type { SaveStore } from './SaveStore';
import { coalesced, observeStore, runWhile } from './support';

type NewFeedback = FeedbackForm & Pick<Feedback, 'id' | 'exhibitorName'>;

function wasUnanswered(error: unknown): boolean {
  return (
    error instanceof HostError &&
    (error.failure === 'unreachable' || error.failure === 'timeout')
  );
}

/** Submitted feedback, sent one item at a time whenever the phone is online. */
export class OutboxStore {
  private readonly byId = observable.map<string, Feedback>([], { deep: false });
  private timer: { stop: Unsubscribe } | null = null;
  /** How often the phone has gone offline, or the app out of sight. */
  private interruptions = 0;

  constructor(
    private readonly services: Services,
    private readonly table: OutboxTable,
    private readonly phone: PhoneStore,
    private readonly saves: SaveStore,
  ) {
    observeStore(this);
  }

  /** Newest first. */
  get items(): Feedback[] {
    return [...this.byId.values()]
      .sort((a, b) => compareText(a.createdAt, b.createdAt))
      .reverse();
  }

  has(id: string): boolean {
    return this.byId.has(id);
  }

  /** An item that was cut off while sending goes again under the same id. */
  async load(): Promise<void> {
    const items = await this.table.all();
    runInAction(() =>
      this.byId.replace(
        items.map((item): [string, Feedback] => [
          item.id,
          item.status === 'sending' ? { ...item, status: 'queued' } : item,
        ]),
      ),
    );
  }

  start(): Unsubscribe {
    return runWhile(
      () => this.phone.canUseNetwork,
      () => {
        this.sendDue();
        return this.pause;
      },
    );
  }

  /** Adding an id that is already there changes nothing. */
  async add(feedback: NewFeedback): Promise<boolean> {
    const { id } = feedback;
    const createdAt = new Date(this.services.clock.now()).toISOString();
    const item = { ...feedback, ...FRESHLY_QUEUED, createdAt, sentAt: null };
    return (
      this.has(id) ||
      this.saves.attempt('feedback', this.table.add(item), () => {
        this.byId.set(id, item);
        this.sendDue();
      })
    );
  }

  /** Gives a failed item a fresh set of attempts. */
  async retry(id: string): Promise<void> {
    if (this.byId.get(id)?.status === 'failed') {
      await this.mark(id, FRESHLY_QUEUED);
      await this.sendDue();
    }
  }

  async remove(id: string): Promise<boolean> {
    const item = this.byId.get(id);
    if (!item || !isDeletable(item)) {
      return false;
    }
    return this.saves.attempt('change', this.table.remove(item), () =>
      this.byId.delete(id),
    );
  }

  private readonly sendDue = coalesced(async (): Promise<void> => {
    const { clock } = this.services;
    this.timer?.stop();
    while (this.phone.canUseNetwork) {
      const queued = this.items.filter(({ status }) => status === 'queued');
      const waits = queued.map((item) => waitLeft(item, clock.now()));
      const oldestDue = queued[waits.lastIndexOf(0)];
      if (!oldestDue) {
        return this.wakeAfter(waits);
      }
      await this.send(oldestDue);
    }
  });

  private pause(): void {
    this.timer?.stop();
    this.interruptions += 1;
  }

  private wakeAfter(waits: number[]): void {
    const { clock } = this.services;
    this.timer = waits.length
      ? { stop: clock.after(Math.min(...waits), this.sendDue) }
      : null;
  }

  private async send(item: Feedback): Promise<void> {
    const { feedback, clock, log } = this.services;
    const { interruptions } = this;
    await this.mark(item.id, { status: 'sending' });
    // A delete that was already on its way to the database wins.
    if (!this.has(item.id)) {
      return;
    }
    try {
      await feedback.send(postOf(item));
      const sentAt = new Date(clock.now()).toISOString();
      await this.mark(item.id, { status: 'sent', sentAt, nextAttemptAt: null });
    } catch (error) {
      log.warn('Could not send feedback', error);
      const cutOff = this.interruptions > interruptions && wasUnanswered(error);
      await this.mark(
        item.id,
        cutOff ? { status: 'queued' } : afterFailedAttempt(item, clock.now()),
      );
    }
  }

  /**
   * Delivery carries on even if its progress cannot be stored: at worst the item
   * is posted again after a restart, and the host keeps one copy.
   */
  private async mark(id: string, changes: Partial<Feedback>): Promise<void> {
    const item = this.byId.get(id);
    if (item) {
      const marked = { ...item, ...changes };
      this.byId.set(id, marked);
      await this.table
        .update(marked)
        .catch((error) =>
          this.services.log.warn('Could not mark feedback', error),
        );
    }
  }
}
