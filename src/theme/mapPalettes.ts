import type { Scheme } from './palettes';

/** How one kind of area is printed: its fill, its outline and its name. */
interface Tint {
  fill: string;
  edge: string;
  text: string;
}

function tint(fill: string, edge: string, text: string): Tint {
  return { fill, edge, text };
}

const light = {
  ground: '#E9DFC6',
  halo: '#FFFBF2',
  you: '#1769E0',
  youStale: '#6F6A5E',
  youRing: '#FFFFFF',
  boundary: tint('#F6EEDA', '#9C7434', '#575040'),
  other: tint('#E3E4C0', '#ADAE7C', '#575040'),
  parking: tint('#E1DFD8', '#A9A69B', '#3F4650'),
  block: tint('#D5E2C1', '#93AB80', '#28553F'),
  water: tint('#BCDAE6', '#6FA3B8', '#174E63'),
  arena: tint('#F3D9A0', '#B98F3E', '#5A3F0C'),
  lane: tint('#FFFDF6', '#C4B287', '#4A4436'),
  site: tint('#DFEACD', '#AFC29B', '#28553F'),
  building: tint('#E8C6AE', '#A26A47', '#5E2E14'),
};

export type MapPalette = typeof light;

const dark: MapPalette = {
  ground: '#171511',
  halo: '#1B1915',
  you: '#5AA2FF',
  youStale: '#9A9383',
  youRing: '#FFFFFF',
  boundary: tint('#26221C', '#B58F52', '#C4BAA5'),
  other: tint('#332F24', '#5C543E', '#C4BAA5'),
  parking: tint('#303134', '#5A5C61', '#C9CDD4'),
  block: tint('#2A392C', '#55715A', '#B9DEC3'),
  water: tint('#1E3944', '#3F7185', '#A9D6E8'),
  arena: tint('#4B3E20', '#927535', '#F3D9A0'),
  lane: tint('#474136', '#171511', '#E4DBC7'),
  site: tint('#2F4031', '#48604C', '#B9DEC3'),
  building: tint('#4D3427', '#96674A', '#F2D2BC'),
};

export const mapPalettes: Record<Scheme, MapPalette> = { light, dark };
