export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { plate: 8, card: 12, tile: 14, sheet: 16 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 48;

/** The app's own text-size setting and the system's, together, stop here. */
export const MAX_TEXT_SCALE = 2;

export const fonts = {
  slab: 'Bitter-Bold',
  regular: 'SourceSans3-Regular',
  bold: 'SourceSans3-Bold',
} as const;

interface TypeStyle {
  font: string;
  size: number;
  line: number;
  /** Large type grows less, or a long word would not fit a small phone. */
  maxScale?: number;
}

export const typeStyles = {
  figure: { font: fonts.slab, size: 60, line: 68, maxScale: 1.1 },
  title: { font: fonts.slab, size: 26, line: 32, maxScale: 1.4 },
  plate: { font: fonts.slab, size: 22, line: 28, maxScale: 1.3 },
  heading: { font: fonts.slab, size: 20, line: 26, maxScale: 1.7 },
  tag: { font: fonts.slab, size: 15, line: 20 },
  body: { font: fonts.regular, size: 17, line: 23 },
  strong: { font: fonts.bold, size: 17, line: 22 },
  secondary: { font: fonts.regular, size: 15, line: 20 },
  label: { font: fonts.bold, size: 15, line: 20 },
  small: { font: fonts.bold, size: 13, line: 17 },
  tab: { font: fonts.bold, size: 13, line: 17, maxScale: 1.15 },
} satisfies Record<string, TypeStyle>;

export type TypeVariant = keyof typeof typeStyles;

export function maxScaleOf(variant: TypeVariant): number {
  return (typeStyles[variant] as TypeStyle).maxScale ?? MAX_TEXT_SCALE;
}
