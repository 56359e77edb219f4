import type { Exhibitor, Site } from '../../src/domain/bundle/schema';
import type { Copywriter } from './Copywriter';
import type { Dice } from './Dice';
import { upTo } from './grid';
import { plotsOf, type Ground } from './Ground';
import { FARM_SUPPLIES } from './words/farmSupplies';
import { FEATURED } from './words/featured';
import { STOCK_SUPPLIES, STUDS } from './words/livestock';
import { MACHINERY } from './words/machinery';
import { MARKET } from './words/market';
import { SERVICES } from './words/services';
import { list } from './words/tables';

const SECTORS = [
  MACHINERY,
  STUDS,
  STOCK_SUPPLIES,
  FARM_SUPPLIES,
  SERVICES,
  MARKET,
];

/** How far from its sector's heart an exhibitor may ask to be, in metres. */
const SPREAD = 260;

/** One exhibitor in this many has a second site. */
const SECOND_SITE_EVERY = 45;

/** The compass's worked example: 143.67 m from the centre, at 39.29°. */
const SURVEYED = { id: 'boree-creek-tractors', lat: -35.099, lng: 147.001 };

function featuredExhibitors(ground: Ground, writer: Copywriter): Exhibitor[] {
  return FEATURED.map(([name, places, categories, keywords, description]) => {
    const [site, ...otherSites] = list(places).map((place) =>
      ground.letNamed(place),
    );
    const listing = writer.listing(
      ground.nameFor(name),
      list(categories),
      list(keywords),
      description,
    );
    return {
      ...listing,
      ...site,
      ...(listing.id === SURVEYED.id && SURVEYED),
      ...(otherSites.length > 0 && { otherSites }),
    };
  });
}

/** Fills a ground's free sites, starting with the featured exhibitors. */
export function makeExhibitors(
  ground: Ground,
  writer: Copywriter,
  dice: Dice,
): Exhibitor[] {
  const featured = featuredExhibitors(ground, writer);
  const entries = SECTORS.flatMap((sector) => {
    const [heart] = plotsOf(sector.heart);
    return sector.trades.flatMap((trade) =>
      upTo(trade.count).map(() => {
        return { sector, trade, heart, frontage: dice.deal(sector.frontages) };
      }),
    );
  });
  // The widest choose first, while there are still runs of free sites.
  const queue = dice.shuffle(entries).sort((a, b) => b.frontage - a.frontage);
  const invented = queue.map(({ sector, trade, heart, frontage }, index) => {
    function letOutdoors(plots: number): Site {
      const x = heart.x + dice.between(-SPREAD, SPREAD);
      const y = heart.y + dice.between(-SPREAD, SPREAD) / 2;
      return ground.letNear({ x, y }, plots);
    }
    const stand = frontage === 1 && ground.letIndoors(trade.categories[0]);
    return {
      ...writer.invent(sector, trade),
      ...(stand || letOutdoors(frontage)),
      ...(index % SECOND_SITE_EVERY === 0 && { otherSites: [letOutdoors(1)] }),
    };
  });
  return [...featured, ...dice.shuffle(invented)];
}
