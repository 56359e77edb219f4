import fc from 'fast-check';
import { explain } from '../../src/domain/search/explain';
import { sitesCoveredBy } from '../../src/domain/search/siteNumbers';
import { indexOf } from './smallEvent';

const RUNS = { seed: 5, numRuns: 500 };
const KINDS = {
  exhibitor: 'exhibitors',
  activity: 'activities',
  facility: 'facilities',
};

const fold = (text) =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
const lettersOf = (text) =>
  fold(text)
    .replace(/&/g, 'and')
    .replace(/[\p{P}\s]/gu, '');

// Few characters, so that texts often overlap.
const unit = fc.constantFrom(..."abndsAÉé12  -/.&'’(🚜", 'and ', 'the ');
const text = fc
  .string({ unit, minLength: 1, maxLength: 9 })
  .map((it) => it.trim())
  .filter(Boolean);
const events = fc.record({
  exhibitors: fc.array(
    fc.record({
      name: text,
      siteNumber: text,
      description: text,
      keywords: fc.array(text, { maxLength: 2 }),
    }),
    { minLength: 1 },
  ),
  activities: fc.array(fc.record({ title: text })),
  facilities: fc.array(fc.record({ name: text })),
});

function labelsOf({ name, title, siteNumber }) {
  return [name, title, siteNumber].filter(Boolean);
}

/** An event, and a piece of one of its names or site numbers. */
const searches = events.chain((event) => {
  const labels = Object.values(event).flat().flatMap(labelsOf);
  const query = fc
    .tuple(
      fc.constantFrom(...labels),
      fc.nat(3),
      fc.integer({ min: 2, max: 6 }),
    )
    .map(([label, from, length]) =>
      [...label].slice(from, from + length).join(''),
    );
  return fc.tuple(fc.constant(event), query);
});

test('every name, title or site number that holds the query is found, prefixes first', () => {
  fc.assert(
    fc.property(searches, ([event, query]) => {
      const wanted = fold(query.trim());
      fc.pre([...wanted].length >= 2);
      const results = indexOf(event).search(query.toUpperCase());
      const has = (check) => (record) => labelsOf(record).map(fold).some(check);
      const holds = has((label) => label.includes(wanted));
      const starts = has((label) => label.startsWith(wanted));
      const startsOnceForgiven = has((label) =>
        [
          label,
          label.replace(/['’]/g, '').replace(/&|(?<!🚜)\band\b(?!🚜)/gu, ''),
        ].some((it) => lettersOf(it).startsWith(lettersOf(query))),
      );
      const isAtSite = ({ siteNumber = '' }) =>
        sitesCoveredBy(siteNumber).some(
          (site) => site.join('') === lettersOf(query),
        );
      Object.entries(KINDS).forEach(([kind, list]) => {
        const found = results[kind].map((entry) => entry.listing.record);
        expect(new Set(found).size).toBe(found.length);
        expect(found.filter(holds)).toHaveLength(
          event[list].filter(holds).length,
        );
        const leaders = found.slice(0, found.findLastIndex(starts) + 1);
        expect(
          leaders.filter((it) => startsOnceForgiven(it) || isAtSite(it)),
        ).toEqual(leaders);
      });
    }),
    RUNS,
  );
});

test('a name with any one typo is found', () => {
  const word = fc.stringMatching(/^[a-e]{2,6}$/);
  const names = fc.array(word, { minLength: 2, maxLength: 4 });
  const letter = fc.constantFrom(...'abz');
  fc.assert(
    fc.property(
      names,
      fc.nat(),
      letter,
      fc.nat(3),
      (words, place, other, kind) => {
        const name = words.join(' ');
        const at = place % name.length;
        const [here, next = ''] = name.slice(at);
        const typo = [next, other + here + next, other + next, next + here][
          kind
        ];
        const query = name.slice(0, at) + typo + name.slice(at + 2);
        expect(
          indexOf({ exhibitors: [name] }).search(query).exhibitor,
        ).toHaveLength(1);
      },
    ),
    RUNS,
  );
});

test('any text is safe to type, and each result shows what matched', () => {
  const queries = fc.oneof(
    text,
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '__proto__',
      'constructor',
      '(.*',
      '\\\\',
      '\ud83d\ud83d',
      'a '.repeat(50_000),
    ),
  );
  fc.assert(
    fc.property(
      fc.oneof(searches, fc.tuple(events, queries)),
      ([event, query]) => {
        const results = indexOf(event).search(query);
        Object.keys(KINDS)
          .flatMap((kind) => results?.[kind] ?? [])
          .forEach((entry) => {
            const { name, reasons } = explain(entry, results.query);
            const shown = [name, ...reasons.flatMap((it) => it.values)];
            expect(name.join('')).toBe(labelsOf(entry.listing.record)[0]);
            expect(shown.some((pieces) => pieces.length > 1)).toBe(true);
            expect(shown.flat().every((it) => it.isWellFormed())).toBe(true);
          });
      },
    ),
    RUNS,
  );
});
