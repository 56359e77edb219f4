const light = {
  ground: '#F1E7D2',
  groundTop: '#F5DFB4',
  paper: '#FFFBF2',
  ink: '#22201B',
  inkMuted: '#575040',
  straw: '#9C7434',
  hairline: '#E2D5BA',
  wheatTop: '#F6D28B',
  wheat: '#E3B76C',
  gum: '#B4CBB4',
  gumDeep: '#28553F',
  action: '#F68A3C',
  onAction: '#22201B',
  onBadge: '#FFFFFF',
  liveWash: '#FFE6CC',
  danger: '#A8231B',
  dangerWash: '#FBE0DB',
  good: '#1C6336',
  goodWash: '#DCEEDB',
  scrim: 'rgba(34, 32, 27, 0.55)',
  shadow: 'rgba(34, 32, 27, 0.25)',
};

export type Palette = typeof light;
export type ColourName = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  ground: '#211E19',
  groundTop: '#332A1E',
  paper: '#2E2A23',
  ink: '#F3ECDD',
  inkMuted: '#C4BAA5',
  straw: '#B58F52',
  hairline: '#453E32',
  wheatTop: '#59472A',
  wheat: '#463922',
  gum: '#35503F',
  gumDeep: '#A9D3B5',
  action: '#F68A3C',
  onAction: '#22201B',
  onBadge: '#FFFFFF',
  liveWash: '#4A3320',
  danger: '#FF9C92',
  dangerWash: '#4A2623',
  good: '#92D6A4',
  goodWash: '#22392A',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const palettes: Record<Scheme, Palette> = { light, dark };
