import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import * as mdi from '@mdi/js';
import sharp from 'sharp';
import {
  MAP_IMAGE_SCALE,
  PIN_LOOKS,
  PIN_SIZE,
  SELECTED_PIN_SIZE,
} from '../src/map/pinLooks';
import { palettes } from '../src/theme/palettes';

const FOLDER = path.join(__dirname, '../src/assets/pins');
const STAR_GOLD = '#FFC933';
const { action, gumDeep, ink, liveWash, onBadge, paper } = palettes.light;

function svg(size: number, ...shapes: string[]): string {
  const pixels = size * MAP_IMAGE_SCALE;
  const box = [-size / 2, -size / 2, size, size].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${box}">${shapes.join('')}</svg>`;
}

function disc(size: number, fill: string, ring: string): string {
  return `<circle r="${size / 2 - 1.5}" fill="${fill}" stroke="${ring}" stroke-width="2"/>`;
}

/** An icon of the app's icon font, which is drawn on a 24-unit square. */
function glyph(icon: string, size: number, style: string): string {
  const key = `mdi-${icon}`.replace(/-(.)/g, (_, next) => next.toUpperCase());
  const outline = mdi[key as keyof typeof mdi];
  return `<path d="${outline}" transform="scale(${size / 24}) translate(-12 -12)" ${style}/>`;
}

function drawings(): Record<string, string> {
  const outlined = `stroke="${ink}" stroke-width="1.3" stroke-linejoin="round"`;
  const all: Record<string, string> = {
    crowd: svg(PIN_SIZE + 6, disc(PIN_SIZE + 6, gumDeep, paper)),
    star: svg(PIN_SIZE, glyph('star', 33, `fill="${STAR_GOLD}" ${outlined}`)),
  };
  for (const [name, { icon, colour }] of Object.entries(PIN_LOOKS)) {
    all[name] = svg(
      PIN_SIZE,
      disc(PIN_SIZE, colour, paper),
      glyph(icon, 18, `fill="${onBadge}"`),
    );
    all[`${name}Selected`] = svg(
      SELECTED_PIN_SIZE,
      // The outer ring hides the count of a shared marker beneath.
      disc(SELECTED_PIN_SIZE, liveWash, action),
      disc(SELECTED_PIN_SIZE - 15, action, ink),
      glyph(icon, 24, `fill="${ink}"`),
    );
  }
  return all;
}

async function main(): Promise<void> {
  await rm(FOLDER, { recursive: true, force: true });
  await mkdir(FOLDER, { recursive: true });
  for (const [name, drawing] of Object.entries(drawings())) {
    await sharp(Buffer.from(drawing))
      .png({ palette: true })
      .toFile(path.join(FOLDER, `${name}.png`));
  }
}

main();
