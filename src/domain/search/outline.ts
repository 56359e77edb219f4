import type { FacilityType } from '../facilityTypes';
import type { Entry } from './Entry';
import { meansType, type ListingKind } from './fields';
import type { Query } from './query';
import type { SearchResults } from './SearchIndex';

/** One line of results. Its id names its place, so that typing reuses rows. */
export type OutlineLine = { id: string } & (
  | { line: 'nearest'; type: FacilityType }
  | { line: 'heading' | 'showAll'; kind: ListingKind; count: number }
  | { line: 'result'; entry: Entry; query: Query }
);

/** How many results a group shows at first, by the number of groups. */
const FIRST_FEW = [0, 8, 4, 3];

function typeAskedFor({ facility, query }: SearchResults): FacilityType | null {
  const types = facility.flatMap(({ listing }) =>
    listing.kind === 'facility' ? listing.record.type : [],
  );
  return [...new Set(types)].find((it) => meansType(query.terms, it)) ?? null;
}

function resultLines(
  entries: readonly Entry[],
  { query }: SearchResults,
): OutlineLine[] {
  return entries.map((entry, index) => ({
    id: `${entry.listing.kind} ${index}`,
    line: 'result',
    entry,
    query,
  }));
}

/**
 * All of the group that is opened, or else the first few of each, so that none
 * is buried under another. Someone who asks for a type of facility gets those
 * first, and the way to the nearest.
 */
export function outlineOf(
  results: SearchResults,
  opened?: ListingKind,
): OutlineLine[] {
  if (opened) {
    return resultLines(results[opened], results);
  }
  const few = FIRST_FEW[results.kinds.length];
  const group = (kind: ListingKind): OutlineLine[] => {
    const entries = results[kind];
    const heading = {
      id: kind,
      line: 'heading',
      kind,
      count: entries.length,
    } as const;
    // "Show all" takes as much room as one more result.
    return entries.length <= few + 1
      ? [heading, ...resultLines(entries, results)]
      : [
          heading,
          ...resultLines(entries.slice(0, few), results),
          { ...heading, id: `${kind} rest`, line: 'showAll' },
        ];
  };
  const type = typeAskedFor(results);
  if (!type) {
    return results.kinds.flatMap(group);
  }
  const others = results.kinds.filter((kind) => kind !== 'facility');
  return [
    { id: 'nearest', line: 'nearest', type },
    ...group('facility'),
    ...others.flatMap(group),
  ];
}
