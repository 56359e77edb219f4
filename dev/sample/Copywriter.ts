import type { Exhibitor } from '../../src/domain/bundle/schema';
import { foldText } from '../../src/domain/text';
import type { Dice } from './Dice';
import { upTo } from './grid';
import {
  BRAND_ENDS,
  BRAND_STARTS,
  LANDFORMS,
  TOWN_ENDS,
  TOWN_STARTS,
  WILDLIFE,
} from './words/names';
import type { Sector, Trade } from './words/tables';

/** What an exhibitor writes on the entry form. */
export type Listing = Omit<Exhibitor, 'siteNumber' | 'lat' | 'lng'>;

/** The ranges that ACMA keeps for fiction. */
const PHONE_PREFIXES = ['(02) 5550', '(02) 7010', '(03) 5550', '(08) 7010'];

export function slugOf(name: string): string {
  const words = foldText(name)
    .replace(/['’]/g, '')
    .match(/[a-z\d]+/g);
  return words?.join('-') ?? '';
}

function inWords(items: string[]): string {
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Invents businesses, no two with the same name. */
export class Copywriter {
  private readonly dice: Dice;
  private readonly usedIds = new Set<string>();
  private readonly usedStems = new Set<string>();

  constructor(dice: Dice) {
    this.dice = dice;
  }

  /** A listing with every optional field filled in. */
  listing(
    name: string,
    categories: string[],
    keywords: string[],
    description: string,
  ): Listing {
    const { dice } = this;
    const id = slugOf(name);
    this.usedIds.add(id);
    return {
      id,
      name,
      categoryIds: categories.map(slugOf),
      description,
      keywords,
      phone: `${dice.pick(PHONE_PREFIXES)} ${dice.between(1000, 9999)}`,
      website: `https://${id.split('-').slice(0, 3).join('')}.example.com`,
    };
  }

  invent(sector: Sector, trade: Trade): Listing {
    const { dice } = this;
    const ending = dice.deal(trade.endings);
    const products = this.products(trade, ending);
    const brands = upTo(sector.industrial ? dice.between(0, 3) : 0).map(() =>
      this.brand(),
    );
    const { phone, website, ...listing } = this.listing(
      this.name(sector, ending),
      trade.categories.slice(0, dice.chance(45) ? 2 : 1),
      [...products, ...brands],
      this.description(sector, trade, products.slice(0, dice.between(2, 3))),
    );
    return {
      ...listing,
      ...(dice.chance(82) && { phone }),
      ...(dice.chance(70) && { website }),
    };
  }

  /** Led by what the name promises: a "Sock Co." sells wool socks. */
  private products({ products }: Trade, ending: string): string[] {
    const { dice } = this;
    const [staple, ...others] = products;
    const hint = foldText(ending).replace(/s$/, '').slice(0, 4);
    const promised = products.find((one) => foldText(one).includes(hint));
    const extras = dice.shuffle(others).slice(0, dice.between(2, 4));
    return [...new Set([promised ?? staple, ...extras, staple])];
  }

  private brand(): string {
    return this.dice.deal(BRAND_STARTS) + this.dice.deal(BRAND_ENDS);
  }

  private initials(): string {
    const [a, b, c] = this.dice.shuffle([...'BCDEGHJLMNRTVW']);
    return this.dice.chance(40) ? `${a} & ${b}` : a + b + c;
  }

  private stem(sector: Sector): string {
    const { dice } = this;
    if (dice.chance(sector.industrial ? 22 : 38)) {
      const stem = dice.deal(sector.stems);
      if (!this.usedStems.has(stem)) {
        this.usedStems.add(stem);
        return stem;
      }
    }
    if (sector.industrial && dice.chance(34)) {
      return dice.chance(60) ? this.brand() : this.initials();
    }
    if (dice.chance(45)) {
      return dice.deal(TOWN_STARTS) + dice.deal(TOWN_ENDS);
    }
    const landform = dice.chance(60) ? ` ${dice.deal(LANDFORMS)}` : '';
    return dice.deal(WILDLIFE) + landform;
  }

  private name(sector: Sector, ending: string): string {
    const name = `${this.stem(sector)} ${ending}`;
    return this.usedIds.has(slugOf(name)) ? this.name(sector, ending) : name;
  }

  private description(sector: Sector, trade: Trade, goods: string[]): string {
    const { dice } = this;
    const opening = dice.deal(sector.openings).replace('*', inWords(goods));
    return [
      opening[0].toUpperCase() + opening.slice(1),
      ...(dice.chance(75) ? [dice.deal(trade.remarks)] : []),
      ...(dice.chance(50) ? [dice.deal(sector.closings)] : []),
    ].join(' ');
  }
}
