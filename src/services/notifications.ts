import type { IncomingLinks } from './system';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  at: number;
  /** What a tap opens, such as `activity/17`. */
  path: string;
}

/** `inexact` is allowed, but Android may deliver it up to an hour late. */
export type NotificationAccess = 'granted' | 'inexact' | 'denied';

export interface Notifications {
  /** How many the platform lets an app have waiting. */
  readonly limit: number;
  readonly taps: IncomingLinks;
  /** Never prompts. */
  check(): Promise<NotificationAccess>;
  request(): Promise<NotificationAccess>;
  pending(): Promise<LocalNotification[]>;
  /** Replaces any with the same id. Rejects a time that has passed. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Opens the page of the system settings where `access` can be put right. */
  openSettings(access: NotificationAccess): Promise<void>;
}
