import { explain } from '../../src/domain/search/explain';
import { indexOf } from './smallEvent';

const index = indexOf({
  exhibitors: [
    {
      name: 'Drover’s Cafe\u0301 & Grill',
      siteNumber: 'M12-14',
      categoryIds: ['hay'],
      keywords: ['Scones', 'Iced coffee', 'Coffee beans', 'Ezi-Brew urns'],
      description:
        'A family business that has fed three generations of visitors, with damper baked on the coals every morning before the gates open and the crowds arrive.',
    },
  ],
});

function marked(pieces) {
  return pieces.map((it, at) => (at % 2 ? `[${it}]` : it)).join('');
}

function explained(text) {
  const { exhibitor, query } = index.search(text);
  const { name, reasons } = explain(exhibitor[0], query);
  return [
    marked(name).normalize(),
    ...reasons.map((it) => `${it.field}: ${it.values.map(marked).join(', ')}`),
  ];
}

test.each([
  ['drovers', '[Drover’s] Café & Grill'],
  ['cafe', 'Drover’s [Café] & Grill'],
  ['cafe and gr', 'Drover’s [Café & Gr]ill'],
  ['rill', 'Drover’s Café & G[rill]'],
  ['grill drov', '[Drov]er’s Café & [Grill]'],
  ['drivers', '[Drover’s] Café & Grill'],
  ['droversxcafe', '[Drover’s Café] & Grill'],
])('%j is shown in the name alone', (query, name) => {
  expect(explained(query)).toEqual([name]);
});

test.each([
  ['m12', 'site: [M12]-14'],
  ['m13', 'site: [M12-14]'],
  ['13', 'site: [M12-14]'],
  ['coffee', 'keyword: Iced [coffee], [Coffee] beans'],
  ['sconse', 'keyword: [Scones]'],
  ['ezibrew', 'keyword: [Ezi-Brew] urns'],
  ['baler', 'category: Hay and [baler]s'],
  [
    'damper',
    'description: …generations of visitors, with [damper] baked on the coals every morning before…',
  ],
])('%j is given a reason', (query, reason) => {
  expect(explained(query)).toEqual(['Drover’s Café & Grill', reason]);
});

test('words found in several fields are each shown', () => {
  expect(explained('scones grill hay')).toEqual([
    'Drover’s Café & [Grill]',
    'keyword: [Scones]',
    'category: [Hay] and balers',
  ]);
});
