import type { Category } from '../../src/domain/bundle/schema';
import { groupInto } from '../../src/domain/collections';
import { compareText, sortByName } from '../../src/domain/text';
import { nameKey, slugOf } from '../values/names';

export interface Categories {
  all: Category[];
  idsIn: (cells: string[]) => string[];
}

const FIRM_GAP = /[;|\n]/;

export function splitList(text: string, gap: RegExp): string[] {
  return text.split(gap).flatMap((item) => item.trim() || []);
}

/** The commonest spelling; among equals, one that is not all in one case. */
function usualSpelling(spellings: string[]): string {
  const oneCase = (text: string): number =>
    Number(text === text.toLowerCase() || text === text.toUpperCase());
  return [...groupInto(spellings, (it) => [it])].sort(
    ([a, usesOfA], [b, usesOfB]) =>
      usesOfB.length - usesOfA.length ||
      oneCase(a) - oneCase(b) ||
      compareText(a, b),
  )[0][0];
}

/**
 * The categories named in a column. Commas separate them, except in a name
 * such as "Seed, Grain & Fodder" that some cell sets off with semicolons.
 */
export function readCategories(column: string[]): Categories {
  const setOff = new Set(
    column
      .flatMap((cell) => (FIRM_GAP.test(cell) ? splitList(cell, FIRM_GAP) : []))
      .map((name) => name.toLowerCase()),
  );
  const namesIn = (cell: string): string[] =>
    splitList(
      cell,
      FIRM_GAP.test(cell) || setOff.has(cell.toLowerCase())
        ? /,? ?[;|\n]/
        : /,/,
    );
  const spellings = groupInto(column.flatMap(namesIn), (name) => [
    nameKey(name),
  ]);
  const all = sortByName(
    [...spellings.values()].map((names) => ({ name: usualSpelling(names) })),
  ).map(({ name }, sortOrder) => ({ id: slugOf(name), name, sortOrder }));
  const ids = new Map(all.map(({ id, name }) => [nameKey(name), id]));
  return {
    all,
    idsIn: (cells) => [
      ...new Set(
        cells.flatMap(namesIn).flatMap((name) => ids.get(nameKey(name)) ?? []),
      ),
    ],
  };
}
