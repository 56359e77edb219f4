import type { EventDay } from '../../src/domain/bundle/schema';
import type { Bounds, LatLng } from '../../src/domain/geo';
import type { Conditions } from '../standins/conditions';

export const SETUP_PATH = '/preview/setup.json';
export const LANDMARKS_PATH = '/preview/landmarks.json';

/** What the preview's server tells the page. The app itself sees none of it. */
export interface PreviewSetup {
  hostUrl: string;
  /** Differs for each bundle file. */
  storageName: string;
  eventName: string;
  eventDays: EventDay[];
  siteCentre: LatLng;
  mapBounds: Bounds;
  /** How the phone starts, before the panel has changed anything. */
  instant: number;
  conditions: Partial<Conditions>;
}

/** Somewhere that the panel can put the visitor. */
export interface Landmark extends LatLng {
  name: string;
}
