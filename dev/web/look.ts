import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import bitterBold from '../../src/assets/fonts/Bitter-Bold.ttf?url';
import sansBold from '../../src/assets/fonts/SourceSans3-Bold.ttf?url';
import sansRegular from '../../src/assets/fonts/SourceSans3-Regular.ttf?url';
import { palettes, type ColourName } from '../../src/theme/palettes';

/** By PostScript name, as the phones know them. */
const FONTS = {
  'Bitter-Bold': bitterBold,
  'SourceSans3-Bold': sansBold,
  'SourceSans3-Regular': sansRegular,
  MaterialDesignIcons: icons,
};

export async function loadFonts(): Promise<void> {
  const faces = Object.entries(FONTS).map(([name, url]) =>
    new FontFace(name, `url("${url}")`).load(),
  );
  (await Promise.all(faces)).forEach((face) => document.fonts.add(face));
}

/** Offers the app's colours to the page's style sheets, as `--ink` and so on. */
export function applyPalette(): void {
  const { light, dark } = palettes;
  for (const name of Object.keys(light) as ColourName[]) {
    document.documentElement.style.setProperty(
      `--${name}`,
      `light-dark(${light[name]}, ${dark[name]})`,
    );
  }
}
