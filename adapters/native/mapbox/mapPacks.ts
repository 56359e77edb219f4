import {
  offlineManager,
  setAccessToken,
  setConnected,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { v5 as uuidFrom } from 'uuid';
import {
  DEFAULT_MAP_PACK_FILE,
  mapPackFileSchema,
} from '../../../src/domain/bundle/hostFiles';
import type { MapPacks, MapRegion } from '../../../src/services/mapPacks';
import { cornersOf } from './coordinates';
import { followDownload, hasAllTiles, statusOf } from './packDownload';

/** Rounded, so that a last digit of arithmetic cannot orphan a stored pack. */
function nameOf({ styleUrl, bounds, minZoom, maxZoom }: MapRegion): string {
  const { ne, sw } = cornersOf(bounds);
  const edges = [...ne, ...sw].map((degrees) => degrees.toFixed(6));
  return uuidFrom([styleUrl, ...edges, minZoom, maxZoom].join(), uuidFrom.URL);
}

/** Leaves Mapbox off the network until it is told otherwise. */
async function setUp(token: string): Promise<void> {
  if (typeof setConnected !== 'function') {
    throw new Error('@rnmapbox/maps is not patched: run npm ci and rebuild');
  }
  await setAccessToken(token);
  setConnected(false);
  // Last, because Android builds a map to do it.
  setTelemetryEnabled(false);
}

export function createMapPacks(token: string): MapPacks {
  let settingUp: Promise<void> | undefined;
  // On first use, so that a reminder arriving in a pocket does not start Mapbox.
  const ready = (): Promise<void> => (settingUp ??= setUp(token));
  return {
    async isStored(region) {
      await ready();
      const pack = await offlineManager.getPack(nameOf(region));
      return hasAllTiles(await statusOf(pack));
    },

    async download(region, onProgress) {
      // Reversed zooms or a bad style address crash iOS outright.
      mapPackFileSchema.parse({ ...DEFAULT_MAP_PACK_FILE, ...region });
      await ready();
      const name = nameOf(region);
      const { styleUrl: styleURL, minZoom, maxZoom } = region;
      const { ne, sw } = cornersOf(region.bounds);
      await followDownload(name, onProgress, async (...listeners) => {
        // Even a pack with all its tiles is resumed, as its style may be short.
        const begun = await offlineManager.getPack(name);
        if (begun) {
          await offlineManager.subscribe(name, ...listeners);
          await begun.resume();
        } else {
          await offlineManager.createPack(
            { name, styleURL, minZoom, maxZoom, bounds: [ne, sw] },
            ...listeners,
          );
        }
      });
    },

    async keepOnly(region) {
      await ready();
      for (const { name } of await offlineManager.getPacks()) {
        if (name !== nameOf(region)) {
          await offlineManager.deletePack(name);
        }
      }
    },

    async setConnected(connected) {
      await ready();
      setConnected(connected);
    },
  };
}
