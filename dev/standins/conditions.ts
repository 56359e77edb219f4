import type { LatLng } from '../../src/domain/geo';
import type { LocationAccess } from '../../src/services/location';
import type { NotificationAccess } from '../../src/services/notifications';

/** Everything about the phone and its visitor that can be switched. */
export interface Conditions {
  online: boolean;
  foreground: boolean;

  locationAccess: LocationAccess;
  /** What the visitor answers when the location prompt appears. */
  locationAnswer: LocationAccess;
  position: LatLng;
  /** Metres. */
  accuracy: number;
  /** False under a roof, where a watch runs but gets no fixes. */
  gpsSignal: boolean;
  /** Moves `position` along `heading` at a walking pace. */
  walking: boolean;

  /** Degrees from true north. The visitor takes up to a second to turn. */
  heading: number;
  /** Degrees by which the top of the phone is raised. */
  pitch: number;
  hasMagnetometer: boolean;
  hasGyroscope: boolean;
  /** Steel machinery is bending the magnetic field. */
  disturbed: boolean;
  /** As on an iPhone: biased readings, and a heading from the system. */
  rawSensors: boolean;

  notificationAccess: NotificationAccess;
  /** What the visitor answers when the notification prompt appears. */
  notificationAnswer: NotificationAccess;

  mapPackFails: boolean;
  /** How long the map pack takes to download, in milliseconds. */
  mapPackTime: number;
  diskFull: boolean;
  databaseOpens: boolean;
  /** Whether another app takes web and `tel:` addresses. */
  opensAddresses: boolean;
}

/** A healthy Android phone that has not been asked for any permission yet. */
export const DEFAULT_CONDITIONS: Conditions = {
  online: true,
  foreground: true,
  locationAccess: 'denied',
  locationAnswer: 'granted',
  position: { lat: -35.1, lng: 147 },
  accuracy: 5,
  gpsSignal: true,
  walking: false,
  heading: 0,
  pitch: 0,
  hasMagnetometer: true,
  hasGyroscope: true,
  disturbed: false,
  rawSensors: false,
  notificationAccess: 'denied',
  notificationAnswer: 'granted',
  mapPackFails: false,
  mapPackTime: 0,
  diskFull: false,
  databaseOpens: true,
  opensAddresses: true,
};
