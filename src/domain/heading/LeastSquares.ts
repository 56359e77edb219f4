/** Weighted linear least squares for a handful of unknowns. */
export class LeastSquares {
  /** The upper triangle of the normal equations; each row ends in its sum. */
  private readonly rows: number[][];

  constructor(unknowns: number) {
    this.rows = Array.from({ length: unknowns }, () =>
      new Array<number>(unknowns + 1).fill(0),
    );
  }

  /**
   * Adds one equation: a coefficient for each unknown, then the value that they
   * should add up to. `weight` is one over that value's variance.
   */
  add(equation: readonly number[], weight: number): void {
    const { rows } = this;
    const size = rows.length;
    for (let i = 0; i < size; i++) {
      const factor = equation[i] * weight;
      if (factor !== 0) {
        const row = rows[i];
        for (let j = i; j <= size; j++) {
          row[j] += factor * equation[j];
        }
      }
    }
  }

  /** The unknowns, and the variance of the last of them. Call it once. */
  solve(): { values: number[]; lastVariance: number } {
    const { rows } = this;
    const size = rows.length;
    rows.forEach((pivot, i) => {
      for (let j = i + 1; j < size; j++) {
        for (let k = j; k <= size; k++) {
          rows[j][k] -= (pivot[j] / pivot[i]) * pivot[k];
        }
      }
    });
    const values = new Array<number>(size).fill(0);
    for (let i = size - 1; i >= 0; i--) {
      const row = rows[i];
      const known = values.reduce((sum, value, j) => sum + value * row[j], 0);
      values[i] = (row[size] - known) / row[i];
    }
    return { values, lastVariance: 1 / rows[size - 1][size - 1] };
  }
}
