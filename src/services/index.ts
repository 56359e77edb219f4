import type { ContentSource, FeedbackSender } from './host';
import type { LocationSource } from './location';
import type { MapPacks } from './mapPacks';
import type { Notifications } from './notifications';
import type { KeyValueStorage, OpenDatabase } from './persistence';
import type { MotionSensors } from './sensors';
import type { Clock, Device, IncomingLinks, Log, Signal } from './system';

/** Everything that touches the outside world. The entry point hands it in. */
export interface Services {
  content: ContentSource;
  feedback: FeedbackSender;
  openDatabase: OpenDatabase;
  keyValues: KeyValueStorage;
  mapPacks: MapPacks;
  location: LocationSource;
  sensors: MotionSensors;
  notifications: Notifications;
  links: IncomingLinks;
  device: Device;
  /** False only when the phone is known to have no connection. */
  online: Signal;
  foreground: Signal;
  clock: Clock;
  log: Log;
  /** A random UUID. */
  newId(): string;
}
