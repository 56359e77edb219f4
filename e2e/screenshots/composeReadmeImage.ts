import sharp from 'sharp';

const SCREENSHOT_NAMES = [
  'light/exhibitors',
  'light/pin-card',
  'light/compass',
  'dark/schedule',
  'dark/search',
];
const OUTPUT_PATH = 'docs/screens.png';
const GAP_PIXELS = 24;

/** Joins five of the tour's screenshots side by side into `OUTPUT_PATH`. */
export default async function composeReadmeImage() {
  const paths = SCREENSHOT_NAMES.map((name) => `build/screenshots/${name}.png`);
  const { width, height } = await sharp(paths[0]).metadata();
  const columnWidth = width + GAP_PIXELS;
  await sharp({
    create: {
      width: paths.length * columnWidth - GAP_PIXELS,
      height,
      channels: 4,
      background: 'transparent',
    },
  })
    .composite(
      paths.map((input, index) => ({
        input,
        left: index * columnWidth,
        top: 0,
      })),
    )
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
}
