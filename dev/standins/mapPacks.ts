import type { MapPacks, MapRegion } from '../../src/services/mapPacks';
import type { AppProcess } from './AppProcess';
import type { Hardware } from './hardware';

const DISK_KEY = 'mapPacks';
const STEPS = 10;
const FAILING_STEP = 5;

function nameOf({ styleUrl, bounds, minZoom, maxZoom }: MapRegion): string {
  const { minLat, minLng, maxLat, maxLng } = bounds;
  return [styleUrl, minLat, minLng, maxLat, maxLng, minZoom, maxZoom].join();
}

/** As when the system clears the map library's files. */
export function loseMapPacks({ disk }: Hardware): Promise<void> {
  return disk.write({ [DISK_KEY]: [] });
}

/** Keeps the name of each finished pack. There are no tiles. */
export function createMapPacks(
  { conditions, clock, disk, usage }: Hardware,
  app: AppProcess,
): MapPacks {
  const stored = async (): Promise<string[]> =>
    (await disk.read<string[]>(DISK_KEY)) ?? [];

  const fetchTiles = app.call(async (step: number) => {
    const wait = conditions.value.mapPackTime / STEPS;
    if (wait > 0) {
      await new Promise<void>((resolve) => clock.after(wait, resolve));
    }
    const { online, diskFull, mapPackFails } = conditions.value;
    if (!online || !usage.value.mapConnected) {
      throw new Error('The map library has no connection');
    }
    if (diskFull || (mapPackFails && step >= FAILING_STEP)) {
      throw new Error('The map pack could not be stored');
    }
  });

  return {
    isStored: app.call(async (region) =>
      (await stored()).includes(nameOf(region)),
    ),
    download: app.call(async (region, onProgress) => {
      usage.count('mapDownloads');
      for (let step = 1; step <= STEPS; step += 1) {
        await fetchTiles(step);
        onProgress(step / STEPS);
      }
      await disk.write({ [DISK_KEY]: [...(await stored()), nameOf(region)] });
    }),
    keepOnly: app.call(async (region) => {
      const kept = (await stored()).filter((name) => name === nameOf(region));
      await disk.write({ [DISK_KEY]: kept });
    }),
    setConnected: app.call(async (mapConnected) => usage.set({ mapConnected })),
  };
}
