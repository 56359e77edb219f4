import type { Feedback, FeedbackPost } from './feedback';
import { MINUTE } from './time';

const WAITS = [1, 5, 15, 15].map((minutes) => minutes * MINUTE);
const LONGEST_WAIT = Math.max(...WAITS);
export const MAX_ATTEMPTS = WAITS.length + 1;

export type Delivery = Pick<Feedback, 'status' | 'attempts' | 'nextAttemptAt'>;

export const FRESHLY_QUEUED: Delivery = {
  status: 'queued',
  attempts: 0,
  nextAttemptAt: null,
};

export function afterFailedAttempt(item: Delivery, now: number): Delivery {
  const attempts = item.attempts + 1;
  return attempts >= MAX_ATTEMPTS
    ? { status: 'failed', attempts, nextAttemptAt: null }
    : { status: 'queued', attempts, nextAttemptAt: now + WAITS[item.attempts] };
}

/** Milliseconds until a queued item is due; 0 when it is. */
export function waitLeft({ nextAttemptAt }: Delivery, now: number): number {
  const left = (nextAttemptAt ?? now) - now;
  // A longer wait than any that is ever set means that the clock went back.
  return left > 0 && left <= LONGEST_WAIT ? left : 0;
}

export function isDeletable({ status }: Delivery): boolean {
  return status === 'queued' || status === 'failed';
}

export function postOf(item: Feedback): FeedbackPost {
  const { id, topic, exhibitorId, rating, message, name, contact, createdAt } =
    item;
  return { id, topic, exhibitorId, rating, message, name, contact, createdAt };
}
