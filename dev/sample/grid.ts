import type { SitePlanKind } from '../../src/domain/bundle/sitePlan';
import { list } from './words/tables';

/** Metres from the site's centre: `x` along the lanes, `y` across them. */
export interface Point {
  x: number;
  y: number;
}

/** A rectangle, by its middle. */
export interface Box extends Point {
  width: number;
  depth: number;
}

/** Columns count from the east and rows from the north, as site numbers do. */
export interface Cell {
  column: number;
  row: number;
}

export interface Plot extends Box {
  letter: string;
  number: number;
  /** The same for plots that are side by side in one block. */
  strip: number;
}

export interface Venue extends Box {
  name: string;
  kind: SitePlanKind;
}

/** Each row of blocks has the initial of the lane on its north side. */
export const LANES = list(`
  Angus Lane, Barley Lane, Canola Lane, Dorper Lane, Ewe Lane, Fallow Lane,
  Granary Lane, Harrow Lane, Jumbuck Lane, Kelpie Lane, Lucerne Lane,
  Merino Lane, South Road`);

export const AVENUES = list(`
  East Road, First Avenue, Second Avenue, Third Avenue, Fourth Avenue,
  Kurrajong Avenue, Sixth Avenue, Seventh Avenue, Eighth Avenue, Ninth Avenue,
  West Road`);

const LANE_WIDTH = 10;
const PLOT = { width: 16, depth: 21.5 };
const PLOTS_PER_STRIP = 5;
const COLUMN_PITCH = PLOT.width * PLOTS_PER_STRIP + LANE_WIDTH;
const ROW_PITCH = PLOT.depth * 2 + LANE_WIDTH;

/** Puts the site's centre on Ewe Lane, and (-35.099, 147.001) on C 213. */
const NORTH_EAST = { x: 337, y: 4 * ROW_PITCH };

export function upTo(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** The crossroads at a cell's north-east corner. */
export function cornerOf({ column, row }: Cell): Point {
  return {
    x: NORTH_EAST.x - column * COLUMN_PITCH,
    y: NORTH_EAST.y - row * ROW_PITCH,
  };
}

export function covers(box: Box, point: Point): boolean {
  return (
    Math.abs(point.x - box.x) < box.width / 2 &&
    Math.abs(point.y - box.y) < box.depth / 2
  );
}

function cells(column: number, row: number, columns = 1, rows = 1): Box {
  return {
    ...cornerOf({ column: column + columns / 2, row: row + rows / 2 }),
    width: columns * COLUMN_PITCH - LANE_WIDTH,
    depth: rows * ROW_PITCH - LANE_WIDTH,
  };
}

function venue(name: string, kind: SitePlanKind, box: Box): Venue {
  return { name, kind, ...box };
}

export const VENUES = [
  venue('Main Arena', 'arena', cells(4, 5, 2, 2)),
  venue('Dog Trial Ground', 'arena', cells(8, 10, 2, 2)),
  venue('Stock Ring', 'arena', cells(7, 9)),
  venue('Vintage Ring', 'arena', cells(8, 1)),
  venue('Kids’ Paddock', 'arena', cells(3, 8)),
  venue('Demonstration Paddock', 'arena', cells(-2.4, -2, 2.2, 5.9)),
  venue('Country Living Pavilion', 'building', cells(3, 5, 1, 2)),
  venue('Farm Gate Pavilion', 'building', cells(4, 7)),
  venue('Innovation Pavilion', 'building', cells(5, 2)),
  venue('Rural Services Pavilion', 'building', cells(6, 4)),
  venue('Wool Pavilion', 'building', cells(8, 8)),
  venue('Agronomy Marquee', 'building', cells(1, 4)),
  venue('Kurrajong Dam', 'water', cells(1, 9, 1, 2)),
  venue('North Car Park', 'parking', cells(0, -4, 5, 3.7)),
  venue('West Car Park', 'parking', cells(5, -4, 5, 3.7)),
  venue('East Car Park', 'parking', cells(-2.4, 4.1, 2.2, 7)),
];

export const BLOCKS: (Cell & Box & { letter: string })[] = upTo(
  LANES.length - 1,
)
  .flatMap((row) =>
    upTo(AVENUES.length - 1).map((column) => ({
      column,
      row,
      letter: LANES[row][0],
      ...cells(column, row),
    })),
  )
  .filter((block) => !VENUES.some((taken) => covers(taken, block)));

/** A row has a hundred numbers: fifty on its north side, then its south. */
export const PLOTS: Plot[] = BLOCKS.flatMap(({ row, column, letter, x, y }) =>
  upTo(2).flatMap((side) => {
    const strip = row * 100 + side * 50 + column * PLOTS_PER_STRIP;
    return upTo(PLOTS_PER_STRIP).map((place) => ({
      letter,
      strip,
      number: strip + place + 1,
      x: x + ((PLOTS_PER_STRIP - 1) / 2 - place) * PLOT.width,
      y: y + (0.5 - side) * PLOT.depth,
      ...PLOT,
    }));
  }),
);
