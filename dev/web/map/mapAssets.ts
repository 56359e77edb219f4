/// <reference types="vite/client" />
import { prewarm, setWorkerUrl } from 'maplibre-gl';
import workerCode from 'maplibre-gl/dist/maplibre-gl-worker.mjs?raw';
import fontUrl from '../../../src/assets/fonts/SourceSans3-Bold.ttf';
import { MAP_IMAGES } from '../../../src/map/images';

/** With no `glyphs` in its style, MapLibre draws text in a font of the page. */
export const PAGE_FONT = 'MapLabels';

export const pinImages = new Map<string, HTMLImageElement>();

async function loadImage(name: string, asset: unknown): Promise<void> {
  const image = new Image();
  image.src = String(asset);
  await image.decode();
  pinImages.set(name, image);
}

/** Fetches all that a map will need, so that one can open while offline. */
export async function loadMapAssets(): Promise<void> {
  const worker = new Blob([workerCode], { type: 'text/javascript' });
  setWorkerUrl(URL.createObjectURL(worker));
  prewarm();
  const font = new FontFace(PAGE_FONT, `url(${fontUrl})`);
  document.fonts.add(font);
  await Promise.all([
    font.load(),
    ...Object.entries(MAP_IMAGES).map((entry) => loadImage(...entry)),
  ]);
}
