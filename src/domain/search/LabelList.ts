import type { Label } from './Entry';

/**
 * Finds letters anywhere inside labels, which an index of words cannot. They
 * are joined into one string, so that the engine's own `indexOf` does the scan.
 */
export class LabelList {
  private readonly labels: Label[] = [];
  private readonly ends: number[] = [];
  private readonly byLength: (Label[] | undefined)[] = [];
  private joined = '';

  add(labels: readonly Label[]): void {
    labels.forEach((label) => {
      this.joined += `${label.letters} `;
      this.labels.push(label);
      (this.byLength[label.letters.length] ??= []).push(label);
      this.ends.push(this.joined.length);
    });
  }

  containing(letters: string): readonly Label[] {
    if (letters === '') {
      return this.labels;
    }
    const { joined, ends, labels } = this;
    const found: Label[] = [];
    let index = 0;
    let at = joined.indexOf(letters);
    while (at >= 0) {
      while (ends[index] <= at) {
        index += 1;
      }
      found.push(labels[index]);
      at = joined.indexOf(letters, ends[index]);
    }
    return found;
  }

  /** Every label that may be the letters, whole, with one typo. */
  aboutAsLongAs({ length }: string): Label[] {
    return [-1, 0, 1].flatMap((extra) => this.byLength[length + extra] ?? []);
  }

  /**
   * Every label that may hold the letters with one typo. A typo leaves one half
   * of them whole, unless it swaps the two in the middle.
   */
  nearlyContaining(letters: string): Label[] {
    const middle = Math.floor(letters.length / 2);
    const head = letters.slice(0, middle);
    const tail = letters.slice(middle);
    const swapped =
      head.slice(0, -1) + tail[0] + head.slice(-1) + tail.slice(1);
    return [head, tail, swapped].flatMap((part) => this.containing(part));
  }
}
