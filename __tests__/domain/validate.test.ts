import fc from 'fast-check';
import { describeProblem } from '../../src/domain/bundle/problems';
import { readBundle, validateBundle } from '../../src/domain/bundle/validate';
import { Guide } from '../../src/domain/Guide';
import { spanOf } from '../../src/domain/schedule/timing';
import {
  aBundle,
  aFacility,
  anActivity,
  anExhibitor,
  at,
} from '../support/bundles';
import { guideOf } from './guideOf';

const { exhibitors, facilities, activities } = aBundle();

function verdictOn(changes) {
  const verdict = validateBundle(aBundle(changes));
  return { ...verdict, words: verdict.problems.map(describeProblem) };
}

test.each([
  [4, '4.0.0'],
  ['4', '4.0.0'],
  ['4.1', '4.1.0'],
  ['v4.1.2', '4.1.2'],
])('version %j means %s', (version, meaning) => {
  expect(guideOf({ version }).content.version).toBe(meaning);
});

test('unknown keys, a byte-order mark and absent nullable fields are accepted', () => {
  const bundle = aBundle({
    event: undefined,
    facilities: [{ ...aFacility('Tap', 'water'), note: undefined, flow: 3 }],
    activities: [anActivity('Talk', { hostExhibitorId: undefined })],
  });
  expect(
    readBundle(`\uFEFF${JSON.stringify({ ...bundle, later: {} })}\r\n`),
  ).toMatchObject({ accepted: true, problems: [] });
});

test('a record is dropped only beyond 500 m outside the bounds', () => {
  // The bounds end 556 m north of the centre.
  const { content, words } = verdictOn({
    facilities: [
      aFacility('Near', 'info', at(0, 1050)),
      aFacility('Far', 'info', at(0, 1062)),
    ],
  });
  expect(content.facilities.map(({ name }) => name)).toEqual(['Near']);
  expect(words).toEqual([
    expect.stringMatching(/^facilities\[1\] \(Far\) .* outside mapBounds/),
  ]);
});

test('a link to nothing, or to something dropped, goes and its record stays', () => {
  const { content, problems } = verdictOn({
    exhibitors: [
      anExhibitor('Kept', { categoryIds: ['tractors', 'gone', 'tractors'] }),
      anExhibitor('Stray', { lat: 35.1 }),
    ],
    activities: [anActivity('Demo', { hostExhibitorId: 'stray' })],
  });
  expect(content.exhibitors).toMatchObject([
    { name: 'Kept', categoryIds: ['tractors'] },
  ]);
  expect(content.activities).toMatchObject([
    { title: 'Demo', hostExhibitorId: null },
  ]);
  expect(problems.map(({ effect }) => effect)).toEqual([
    'unlinked',
    'dropped',
    'unlinked',
  ]);
});

test.each([
  ['www.example.com.au/show', 'https://www.example.com.au/show'],
  ['HTTP://example.com', 'http://example.com'],
  ['ftp://example.com', null],
  ['headland://exhibitor/1', null],
  ['sales@example.com', null],
  ['see our stand', null],
])('the website %s is kept as %s', (website, kept) => {
  const guide = guideOf({ exhibitors: [anExhibitor('Firm', { website })] });
  expect(guide.exhibitor('firm').website).toBe(kept);
});

test('names are filed without regard to case, accents or quotes, and numbers by value', () => {
  const names = [
    '🪴 Pots',
    'Éclair',
    '"Best" Utes',
    'gate 10',
    'Gate 2',
    'acme',
    '4x4 Hire',
    'Fence',
  ];
  const guide = guideOf({ exhibitors: names.map((name) => anExhibitor(name)) });
  expect(guide.content.exhibitors.map(({ name }) => name)).toEqual([
    '4x4 Hire',
    '🪴 Pots',
    'acme',
    '"Best" Utes',
    'Éclair',
    'Fence',
    'Gate 2',
    'gate 10',
  ]);
});

const northern = (records) =>
  records.map((record) => ({ ...record, lat: -record.lat }));

test.each([
  [
    { exhibitors: [anExhibitor('Firm', { lat: '-35.1' })] },
    'exhibitors[0].lat (Firm) must be a number',
  ],
  [
    { exhibitors: [anExhibitor('Firm', { siteNumber: undefined })] },
    'exhibitors[0].siteNumber (Firm) is missing',
  ],
  [
    { exhibitors: [...exhibitors, exhibitors[0]] },
    'repeats the id "acacia-fencing" of exhibitors[0]',
  ],
  [
    { activities: [anActivity('Talk', { day: '2027-09-24' })] },
    'is 2027-09-24, which is not in eventDays',
  ],
  [
    { activities: [anActivity('Talk', { start: '9:00' })] },
    'must be a 24-hour time',
  ],
  [{ facilities: [aFacility('Bar', 'pub')] }, 'must be one of: food, drinks'],
  [{ version: 'latest' }, 'version must be a version such as'],
  [
    { timeZone: 'Australia/Henty', eventDays: ['2027-09-21'] },
    'is not a known time zone',
  ],
  [{ exhibitors: northern(exhibitors) }, 'has no exhibitor inside mapBounds'],
  [
    { facilities: northern(facilities), activities: northern(activities) },
    'missing minus sign',
  ],
  [{ siteCentre: { lat: 35.1, lng: 147 } }, 'siteCentre is outside mapBounds'],
  [{ facilities: new Array(50_001).fill(null) }, 'limit of 50,000 records'],
])('rejection %#: names the place and the cause', (changes, cause) => {
  const { accepted, words } = verdictOn(changes);
  expect(accepted).toBe(false);
  expect(words[0]).toContain(cause);
});

test.each([
  ['a login page', '<html>Sign in</html>', 'is not complete JSON'],
  [
    'half a file',
    JSON.stringify(aBundle()).slice(0, 900),
    'is not complete JSON',
  ],
  ['an oversized file', ' '.repeat(25_000_001), 'limit of 25 MB'],
])('%s is refused', (_name, text, cause) => {
  expect(readBundle(text)).toMatchObject({
    accepted: false,
    problems: [{ message: expect.stringContaining(cause) }],
  });
});

function pathsIn(value) {
  return value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [
        [key],
        ...pathsIn(value[key]).map((path) => [key, ...path]),
      ])
    : [];
}

function expectUsableOrRefused(verdict) {
  const refusals = verdict.problems.filter(
    ({ effect }) => effect === 'rejected',
  );
  expect(refusals.length === 0).toBe(verdict.accepted);
  verdict.problems.forEach(({ message }) =>
    expect(message).not.toMatch(/^Invalid|^Too /),
  );
  if (verdict.accepted) {
    const { calendar, content } = new Guide(verdict.content);
    content.activities.forEach((activity) => {
      const { startsAt, endsAt } = spanOf(activity, calendar);
      expect(endsAt).toBeGreaterThan(startsAt);
    });
  }
}

test('any value in any place gives a usable guide or a worded refusal', () => {
  const text = JSON.stringify(
    aBundle({
      exhibitors: [
        anExhibitor('Firm', {
          phone: '02 5550 1234',
          website: 'example.com',
          keywords: ['hay'],
          otherSites: [{ siteNumber: 'B 2', ...at(9, 9) }],
        }),
      ],
      facilities: facilities.slice(0, 1),
      activities: activities.slice(2, 3),
      notices: [
        {
          id: 'n',
          title: 'Gate',
          body: '',
          publishedAt: '2027-09-20T08:00:00Z',
        },
      ],
      sitePlan: {
        type: 'FeatureCollection',
        features: [
          {
            type: 'Feature',
            properties: { kind: 'label' },
            geometry: { type: 'Point', coordinates: [147, -35.1] },
          },
        ],
      },
    }),
  );
  const damage = fc.tuple(
    fc.constantFrom(...pathsIn(JSON.parse(text))),
    fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined }),
  );
  fc.assert(
    fc.property(damage, ([path, value]) => {
      const bundle = JSON.parse(text);
      path.slice(0, -1).reduce((inner, key) => inner[key], bundle)[
        path.at(-1)
      ] = value;
      expectUsableOrRefused(readBundle(JSON.stringify(bundle)));
    }),
    { seed: 3, numRuns: 2000 },
  );
});

test('any text at all is refused in words', () => {
  fc.assert(
    fc.property(fc.oneof(fc.json(), fc.string({ unit: 'binary' })), (text) => {
      const verdict = readBundle(text);
      expect(verdict.accepted).toBe(false);
      expectUsableOrRefused(verdict);
    }),
    { seed: 4, numRuns: 300 },
  );
});
