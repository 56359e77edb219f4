import { Buffer } from 'node:buffer';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { MARK } from '../src/assets/brand/mark';
import { palettes, type Palette } from '../src/theme/palettes';

const ROOT = join(__dirname, '..');
const ANDROID = join(ROOT, 'android/app/src/main');
const CATALOGUE = join(ROOT, 'ios/Headland/Images.xcassets');

/** The mark's width on both splash screens, in points. */
const SPLASH_MARK = 180;
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

function write(file: string, content: string | Buffer): void {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

function drawMark(pixels: number, behind = ''): ReturnType<typeof sharp> {
  const paths = MARK.paths.map(
    ({ d, fill }) => `<path d="${d}" fill="${fill}"/>`,
  );
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"` +
    ` viewBox="0 0 ${MARK.size} ${MARK.size}">${behind}${paths.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

/** Square and opaque, as both stores require: they round the corners. */
function storeIcon(pixels: number): Promise<Buffer> {
  return drawMark(pixels).flatten({ background: MARK.ground }).toBuffer();
}

/** The mark, `width` dp wide, in the middle of a square of `canvas` dp. */
function vectorDrawable(canvas: number, width: number, ink?: string): string {
  const scale = width / MARK.size;
  const inset = (canvas - width) / 2;
  const paths = MARK.paths.map(
    ({ d, fill }) =>
      `        <path android:fillColor="${ink ?? fill}" android:pathData="${d}" />`,
  );
  return `<!-- Made by npm run assets:brand. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${canvas}dp" android:height="${canvas}dp"
    android:viewportWidth="${canvas}" android:viewportHeight="${canvas}">
    <group android:scaleX="${scale}" android:scaleY="${scale}"
        android:translateX="${inset}" android:translateY="${inset}">
${paths.join('\n')}
    </group>
</vector>
`;
}

function colourResources(palette: Palette): string {
  return `<!-- Made by npm run assets:brand. -->
<resources>
    <color name="mark_ground">${MARK.ground}</color>
    <color name="page_ground">${palette.ground}</color>
    <color name="text_selection">${palette.gumDeep}</color>
</resources>
`;
}

async function makeAndroidAssets(): Promise<void> {
  const resources: Record<string, string | Buffer> = {
    // A launcher may show only a circle of 66 dp, and the splash one of 192.
    'drawable/ic_launcher_foreground.xml': vectorDrawable(108, 66),
    'drawable/splash_mark.xml': vectorDrawable(288, SPLASH_MARK),
    'drawable/ic_reminder.xml': vectorDrawable(24, 32, '#FFFFFF'),
    'values/colors.xml': colourResources(palettes.light),
    'values-night/colors.xml': colourResources(palettes.dark),
  };
  // Android 7 has no adaptive icons.
  const tile = `<rect width="100%" height="100%" rx="${MARK.cornerRadius}" fill="${MARK.ground}"/>`;
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const icon = await drawMark(48 * scale, tile).toBuffer();
    resources[`mipmap-${density}/ic_launcher.png`] = icon;
  }
  for (const [file, content] of Object.entries(resources)) {
    write(join(ANDROID, 'res', file), content);
  }
  write(join(ANDROID, 'ic_launcher-playstore.png'), await storeIcon(512));
  // Xcode refers to the fonts where they are; Android needs its own copies.
  cpSync(join(ROOT, 'src/assets/fonts'), join(ANDROID, 'assets/fonts'), {
    recursive: true,
  });
}

function writeContents(set: string, contents: object): void {
  const info = { author: 'xcode', version: 1 };
  const json = JSON.stringify({ ...contents, info }, null, 2);
  write(join(CATALOGUE, set, 'Contents.json'), `${json}\n`);
}

async function makeIosAssets(): Promise<void> {
  const idiom = 'universal';

  write(join(CATALOGUE, 'AppIcon.appiconset/icon.png'), await storeIcon(1024));
  writeContents('AppIcon.appiconset', {
    images: [
      { filename: 'icon.png', idiom, platform: 'ios', size: '1024x1024' },
    ],
  });

  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `mark-${scale}x.png`;
    const mark = await drawMark(SPLASH_MARK * scale).toBuffer();
    write(join(CATALOGUE, 'SplashMark.imageset', filename), mark);
    images.push({ filename, idiom, scale: `${scale}x` });
  }
  writeContents('SplashMark.imageset', { images });

  const [red, green, blue] = [1, 3, 5].map(
    (at) => `0x${MARK.ground.slice(at, at + 2)}`,
  );
  const components = { red, green, blue, alpha: '1.000' };
  writeContents('MarkGround.colorset', {
    colors: [{ idiom, color: { 'color-space': 'srgb', components } }],
  });
}

Promise.all([makeAndroidAssets(), makeIosAssets()]).then(() =>
  console.log('Wrote the icons, splash screens, colours and fonts.'),
);
