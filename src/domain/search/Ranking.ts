import { RANK } from './ranks';

/** The best rank that each entry has earned for one query. */
export class Ranking {
  private readonly ranks: Uint8Array;
  private readonly found: number[] = [];

  constructor(entryCount: number) {
    this.ranks = new Uint8Array(entryCount).fill(RANK.none);
  }

  get size(): number {
    return this.found.length;
  }

  rankOf(position: number): number {
    return this.ranks[position];
  }

  offer(position: number, rank: number): void {
    const before = this.ranks[position];
    if (rank < before) {
      this.ranks[position] = rank;
      if (before === RANK.none) {
        this.found.push(position);
      }
    }
  }

  forEachBestFirst(visit: (position: number) => void): void {
    const { ranks, found } = this;
    // Rank and position as one number sort without a comparing function.
    new Uint32Array(found.map((at) => ranks[at] * ranks.length + at))
      .sort()
      .forEach((key) => visit(key % ranks.length));
  }
}
