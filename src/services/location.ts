import type { Fix } from '../domain/geo';
import type { Unsubscribe } from './system';

/**
 * `denied` may be asked again, and covers "not asked yet", which Android cannot
 * tell from it. `blocked` can be changed only in the system settings.
 */
export type LocationAccess =
  'granted' | 'approximate' | 'denied' | 'blocked' | 'servicesOff';

export interface LocationListener {
  onFix(fix: Fix): void;
  /** The watch cannot deliver fixes, and must be started again to recover. */
  onLost(access: Exclude<LocationAccess, 'granted'>): void;
}

export interface LocationSource {
  /** Never prompts. */
  check(): Promise<LocationAccess>;
  request(): Promise<LocationAccess>;
  /** Never prompts. The GPS runs while anyone is watching. */
  watch(listener: LocationListener): Unsubscribe;
  /** Opens the page of the system settings where `access` can be put right. */
  openSettings(access: LocationAccess): Promise<void>;
}
