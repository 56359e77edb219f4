import type { Site } from '../../src/domain/bundle/schema';
import {
  RADIANS_PER_DEGREE,
  offsetBy,
  type LatLng,
} from '../../src/domain/geo';
import { PLOTS, VENUES, type Plot, type Point } from './grid';

export const SITE_CENTRE: LatLng = { lat: -35.1, lng: 147 };

const TURN = 12 * RADIANS_PER_DEGREE;
const GROUND_PITCH = { x: 1200, y: 920 };
const GROUNDS_ABREAST = 3;

/** Stands are numbered on from one pavilion to the next. */
const PAVILIONS = [
  { name: 'Innovation Pavilion', stands: 32, takes: /technology/ },
  { name: 'Country Living Pavilion', stands: 128, takes: /Cloth|Gifts|Home/ },
  { name: 'Farm Gate Pavilion', stands: 64, takes: /Food/ },
  { name: 'Rural Services Pavilion', stands: 46, takes: /Finance|Education/ },
  { name: 'Wool Pavilion', stands: 16, takes: /wool/ },
];

/** The plots of a site number such as "C 212" or "C 212–214". */
export function plotsOf(siteNumber: string): Plot[] {
  const [letter, first, last = first] = siteNumber.split(/[ –]/);
  const plots = PLOTS.filter(
    (plot) =>
      plot.letter === letter &&
      plot.number >= Number(first) &&
      plot.number <= Number(last),
  );
  if (plots.length === 0) {
    throw new Error(`The plan has no site ${siteNumber}`);
  }
  return plots;
}

/**
 * One showground, and which of its sites are let. A larger event is several
 * of them side by side.
 */
export class Ground {
  private readonly index: number;
  private readonly taken = new Set<Plot>();
  private readonly standsLet = PAVILIONS.map(() => 0);

  constructor(index: number) {
    this.index = index;
  }

  /** Tells a later ground's "Main Arena 2" from the first one's. */
  nameFor(name: string): string {
    return this.index === 0 ? name : `${name} ${this.index + 1}`;
  }

  /** Row C is "BC" on the second ground, "CC" on the third. */
  letterFor(letter: string): string {
    const prefix = (this.index + 10).toString(36).toUpperCase();
    return this.index === 0 ? letter : prefix + letter;
  }

  locate(point: Point): LatLng {
    const x = point.x + (this.index % GROUNDS_ABREAST) * GROUND_PITCH.x;
    const y =
      point.y - Math.floor(this.index / GROUNDS_ABREAST) * GROUND_PITCH.y;
    const { lat, lng } = offsetBy(
      SITE_CENTRE,
      x * Math.cos(TURN) - y * Math.sin(TURN),
      x * Math.sin(TURN) + y * Math.cos(TURN),
    );
    return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
  }

  /** Lets a site by its number, or the next stand of a pavilion by its name. */
  letNamed(place: string): Site {
    const pavilion = PAVILIONS.findIndex(({ name }) => name === place);
    return this.letStand(pavilion) ?? this.letPlots(plotsOf(place));
  }

  /** Null if no pavilion takes the category, or the one that does is full. */
  letIndoors(category: string): Site | null {
    return this.letStand(
      PAVILIONS.findIndex(({ takes }) => takes.test(category)),
    );
  }

  /** Lets the free run of `frontage` plots that is nearest to a point. */
  letNear(wish: Point, frontage: number): Site {
    let best: Plot[] = [];
    let bestDistance = Infinity;
    PLOTS.forEach((plot, at) => {
      const distance = (plot.x - wish.x) ** 2 + (plot.y - wish.y) ** 2;
      if (
        distance < bestDistance &&
        PLOTS[at + frontage - 1]?.strip === plot.strip
      ) {
        const run = PLOTS.slice(at, at + frontage);
        if (!run.some((one) => this.taken.has(one))) {
          [best, bestDistance] = [run, distance];
        }
      }
    });
    return this.letPlots(best);
  }

  private letStand(pavilion: number): Site | null {
    const hall = VENUES.find(({ name }) => name === PAVILIONS[pavilion]?.name);
    if (!hall || this.standsLet[pavilion] === PAVILIONS[pavilion].stands) {
      return null;
    }
    const stand = PAVILIONS.slice(0, pavilion).reduce(
      (sum, { stands }) => sum + stands,
      ++this.standsLet[pavilion],
    );
    const siteNumber = `${this.letterFor('P')} ${stand}`;
    return { siteNumber, ...this.locate(hall) };
  }

  private letPlots(plots: Plot[]): Site {
    if (plots.length === 0 || plots.some((plot) => this.taken.has(plot))) {
      throw new Error(`No free site at ${plots[0]?.number ?? 'all'}`);
    }
    plots.forEach((plot) => this.taken.add(plot));
    const [first, last] = [plots[0], plots[plots.length - 1]];
    const range = first === last ? '' : `–${last.number}`;
    return {
      siteNumber: `${this.letterFor(first.letter)} ${first.number}${range}`,
      ...this.locate({ x: (first.x + last.x) / 2, y: first.y }),
    };
  }
}
