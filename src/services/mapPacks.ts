import type { Bounds } from '../domain/geo';
import type { ProgressListener } from './host';

/** What an offline pack covers. `bounds` already includes the margin. */
export interface MapRegion {
  styleUrl: string;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
}

export interface MapPacks {
  /** Whether the whole region is on the phone. Uses no network. */
  isStored(region: MapRegion): Promise<boolean>;
  /**
   * Starts or resumes a download, and resolves when its tiles are complete.
   * Rejects on an error or a stall. The style may still be arriving on iOS, so
   * the pack is proved only once a map has finished loading.
   */
  download(region: MapRegion, onProgress: ProgressListener): Promise<void>;
  /** Deletes every other pack. */
  keepOnly(region: MapRegion): Promise<void>;
  /** Whether the map library may use the network at all. */
  setConnected(connected: boolean): Promise<void>;
}
