import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Seeded choices: the same seed always makes the same event. */
export class Dice {
  private readonly generator: ReturnType<typeof mersenne>;
  private readonly decks = new Map<readonly unknown[], unknown[]>();

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  between(lowest: number, highest: number): number {
    return uniformInt(this.generator, lowest, highest);
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  pick<T>(items: readonly T[]): T {
    return items[this.between(0, items.length - 1)];
  }

  shuffle<T>(items: readonly T[]): T[] {
    const left = [...items];
    return items.map(() => left.splice(this.between(0, left.length - 1), 1)[0]);
  }

  /** Like `pick`, but repeats nothing until the whole list has been used. */
  deal<T>(items: readonly T[]): T {
    if (!this.decks.get(items)?.length) {
      this.decks.set(items, this.shuffle(items));
    }
    return this.decks.get(items)?.pop() as T;
  }
}
