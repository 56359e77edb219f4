import type {
  SitePlanFeature,
  SitePlanKind,
} from '../../src/domain/bundle/sitePlan';
import {
  AVENUES,
  BLOCKS,
  LANES,
  PLOTS,
  VENUES,
  cornerOf,
  covers,
  upTo,
  type Box,
  type Point,
  type Venue,
} from './grid';
import type { Ground } from './Ground';

export const BOUNDARY: Point[] = [
  { x: -578, y: -439 },
  { x: 440, y: -439 },
  { x: 562, y: -388 },
  { x: 562, y: 330 },
  { x: 370, y: 434 },
  { x: -578, y: 434 },
];

/** The roads in from the boundary to Gates 1 and 2. */
const DRIVES = [
  { name: 'Showground Drive', from: [5, -4.18], to: [5, 0] },
  { name: 'Paddock Drive', from: [-2.5, 4], to: [0, 4] },
];

function rectangle({ x, y, width, depth }: Box, inset = 0): Point[] {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([east, north]) => ({
    x: x + east * (width / 2 - inset),
    y: y + north * (depth / 2 - inset),
  }));
}

/** A curve within a box; `reach` is 1 all the way round for an ellipse. */
function curve(box: Box, reach: (angle: number) => number): Point[] {
  const steps = 40;
  return upTo(steps).map((step) => {
    const angle = (2 * Math.PI * step) / steps;
    return {
      x: box.x + (Math.cos(angle) * reach(angle) * box.width) / 2,
      y: box.y + (Math.sin(angle) * reach(angle) * box.depth) / 2,
    };
  });
}

function outlineOf(venue: Venue): Point[] {
  switch (venue.kind) {
    case 'arena':
      return curve(
        venue,
        (angle) => (Math.cos(angle) ** 4 + Math.sin(angle) ** 4) ** -0.25,
      );
    case 'water':
      return curve(
        venue,
        (angle) =>
          0.86 + 0.08 * Math.sin(3 * angle) + 0.06 * Math.sin(2 * angle),
      );
    default:
      return rectangle(venue, 3);
  }
}

/** The stretches of a line of crossroads that no venue is built across. */
function openStretches(crossroads: Point[]): Point[][] {
  const stretches = [[crossroads[0]]];
  crossroads.slice(1).forEach((to, index) => {
    const from = crossroads[index];
    const middle = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    if (VENUES.some((venue) => covers(venue, middle))) {
      stretches.push([to]);
    } else {
      stretches[stretches.length - 1][1] = to;
    }
  });
  return stretches.filter((stretch) => stretch.length === 2);
}

function roads(): { name: string; points: Point[] }[] {
  return [
    ...LANES.map((name, row) => ({
      name,
      crossroads: AVENUES.map((_, column) => cornerOf({ column, row })),
    })),
    ...AVENUES.map((name, column) => ({
      name,
      crossroads: LANES.map((_, row) => cornerOf({ column, row })),
    })),
    ...DRIVES.map(({ name, from, to }) => ({
      name,
      crossroads: [from, to].map(([column, row]) => cornerOf({ column, row })),
    })),
  ].flatMap(({ name, crossroads }) =>
    openStretches(crossroads).map((points) => ({ name, points })),
  );
}

/** A ground's site plan, from the bottom layer up. */
export function drawPlan(ground: Ground): SitePlanFeature[] {
  function feature(
    kind: SitePlanKind,
    points: Point[],
    name?: string,
  ): SitePlanFeature {
    const line = points
      .map((point) => ground.locate(point))
      .map(({ lat, lng }) => [lng, lat]);
    return {
      type: 'Feature',
      properties: name ? { kind, name } : { kind },
      geometry:
        kind === 'lane'
          ? { type: 'LineString', coordinates: line }
          : { type: 'Polygon', coordinates: [[...line, line[0]]] },
    };
  }

  return [
    feature('boundary', BOUNDARY),
    ...VENUES.map((venue) =>
      feature(venue.kind, outlineOf(venue), ground.nameFor(venue.name)),
    ),
    ...roads().map(({ name, points }) =>
      feature('lane', points, ground.nameFor(name)),
    ),
    ...BLOCKS.map((block) =>
      feature('block', rectangle(block), ground.letterFor(block.letter)),
    ),
    ...PLOTS.map((plot) =>
      feature(
        'site',
        rectangle(plot),
        `${ground.letterFor(plot.letter)} ${plot.number}`,
      ),
    ),
  ];
}
