export { TOUCH_TARGET, fonts, radius, space } from './measures';
export type { ColourName } from './palettes';
export { ThemeProvider, themedStyles, useTheme } from './ThemeProvider';
export { glide } from './motion';
