import type { Line } from '../files/grid';
import type { Column, Columns } from './layout';

/** How many lines of title may stand above a header. */
const TITLE_LINES = 40;

export interface Header {
  /** Its place among the lines. */
  index: number;
  /** For each column that was found, the cells that could be its heading. */
  found: Map<string, number[]>;
}

/** "Site No.", "site_no" and "Site nos (required)" are all "siteno". */
function headingKey(text: string): string {
  return text
    .slice(0, 100)
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/\([^()]*\)|[^a-z0-9]/g, '')
    .replace(/s$/, '');
}

function positionsOf(
  heading: string,
  column: Column,
  keys: string[],
): number[] {
  const choices = [
    [heading, ...(column.also?.split(',') ?? [])],
    ...(column.orElse?.split(',') ?? []).map((loose) => [loose]),
  ];
  for (const choice of choices) {
    const wanted = choice.map(headingKey);
    const positions = keys.flatMap((key, position) =>
      wanted.includes(column.several ? key.replace(/s?\d+$/, '') : key)
        ? position
        : [],
    );
    if (positions.length > 0) {
      return positions;
    }
  }
  return [];
}

/** The first line with the most of the columns' headings in it. */
export function findHeader(lines: Line[], columns: Columns): Header {
  return lines.slice(0, TITLE_LINES).reduce<Header>(
    (best, { cells }, index) => {
      const keys = cells.map((cell) => headingKey(cell?.text ?? ''));
      const found = new Map(
        Object.entries(columns)
          .map(
            ([name, column]) =>
              [name, positionsOf(name, column, keys)] as const,
          )
          .filter(([, positions]) => positions.length > 0),
      );
      return found.size > best.found.size ? { index, found } : best;
    },
    { index: 0, found: new Map() },
  );
}

/** Turns columns into lines, numbered from 1 for column A. */
export function transpose(lines: Line[]): Line[] {
  const columns: Line[] = [];
  lines.forEach(({ number, cells }) =>
    cells.forEach((cell, at) => {
      if (cell) {
        (columns[at] ??= { number: at + 1, cells: [] }).cells[number - 1] =
          cell;
      }
    }),
  );
  return columns.filter(Boolean);
}

/** How many of the columns are named, across the top or down the side. */
export function countHeadings(lines: Line[], columns: Columns): number {
  return Math.max(
    ...[lines, transpose(lines)].map(
      (it) => findHeader(it, columns).found.size,
    ),
  );
}
