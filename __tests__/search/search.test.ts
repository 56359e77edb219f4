import { finder, indexOf } from './smallEvent';

describe('ranking', () => {
  test('goes from the start of a name down to near misses', () => {
    const exhibitors = [
      { name: 'Baler' },
      { name: 'Balers Direct' },
      { name: 'Avoca Baler Parts' },
      { name: 'Autobaler' },
      { name: 'Yass Ag', keywords: ['Round balers'] },
      { name: 'Wagga Ag', categoryIds: ['hay'] },
      { name: 'Temora Ag', description: 'We mend any baler.' },
      { name: 'Bailer Bros' },
    ];
    expect(finder({ exhibitors: [...exhibitors, 'Other'] })('baler')).toEqual(
      exhibitors.map((it) => it.name),
    );
  });

  test('puts the very site before one that only starts or ends like it', () => {
    const find = finder({
      exhibitors: [
        { name: 'Ends', siteNumber: 'AC 21' },
        { name: 'Starts', siteNumber: 'C 212' },
        { name: 'Very', siteNumber: 'C 21' },
        { name: 'Wrong digit', siteNumber: 'C 22' },
      ],
    });
    expect(find('c 21')).toEqual(['Very', 'Starts', 'Ends']);
    expect(find('c21')).toEqual(['Very', 'Starts']);
  });

  test('leaves near misses out when there are plenty of true matches', () => {
    const wool = Array.from({ length: 10 }, (_, at) => `Wool ${at}`);
    const find = finder({ exhibitors: [...wool, 'Wood Heaters'] });
    expect(find('wool')).toEqual(wool);
  });

  test('puts a whole name with a typo before words that turn up apart', () => {
    const others = Array.from({ length: 12 }, (_, at) => ({
      name: `Agnew Machinery ${at}`,
      keywords: ['Tillers'],
    }));
    const together = { name: 'Zed', keywords: ['Tiller machinery'] };
    const found = finder({
      exhibitors: [...others, together, 'Triller Machinery'],
    })('tiller machinery');
    expect(found.slice(0, 3)).toEqual([
      'Zed',
      'Triller Machinery',
      'Agnew Machinery 0',
    ]);
  });

  test('initials match only initials', () => {
    const other = { name: 'Zed', keywords: ['Twine', 'Hay balers'] };
    const find = finder({ exhibitors: ['T & H Balers', other] });
    expect(find('h t balers')).toEqual(['T & H Balers']);
  });

  test('two letters find nothing by chance', () => {
    const find = finder({
      exhibitors: [
        'Cow Apparel',
        'Tine & Disc',
        { name: 'Zed', description: 'Long warranty and 4G coverage' },
      ],
    });
    expect(find('wa')).toEqual([]);
    expect(find('an')).toEqual([]);
    expect(find('4g')).toEqual(['Zed']);
  });

  test.each(['', 'a', ' a ', 'é', 'e\u0301', '🚜'])(
    '%j is too short',
    (query) => {
      expect(indexOf({}).search(query)).toBeNull();
    },
  );
});

describe('forgiveness', () => {
  const find = finder({
    exhibitors: [
      "Drover's Rest",
      'O’Brien Pumps',
      'Tine & Disc',
      'Disc and Tine Sharpening',
      'Post and Rail',
      'Crème Café',
      'Sørensen Dairy',
      'R.M. Walsh Co-op',
      'AgriLoop',
      'ECS',
      'this.farm()',
      { name: 'Boree Creek Tractors', keywords: ['Kestrel', 'Post driver'] },
    ],
  });

  test.each([
    ['drover’s', "Drover's Rest"],
    ['drovers', "Drover's Rest"],
    ["o'brien", 'O’Brien Pumps'],
    ['o brien', 'O’Brien Pumps'],
    ['tine and disc', 'Tine & Disc'],
    ['tine an', 'Tine & Disc'],
    ['tine disc', 'Tine & Disc'],
    ['post&rail', 'Post and Rail'],
    ['CREME CAFE', 'Crème Café'],
    ['cafe\u0301', 'Crème Café'],
    ['sorensen', 'Sørensen Dairy'],
    ['rm walsh coop', 'R.M. Walsh Co-op'],
    ['agri loop', 'AgriLoop'],
    ['()', 'this.farm()'],
    ['  tractors   boree ', 'Boree Creek Tractors'],
    ['the boree kestrel', 'Boree Creek Tractors'],
    ['post drivers', 'Boree Creek Tractors'],
  ])('%j finds %s first', (query, name) => {
    expect(find(query)[0]).toBe(name);
  });

  test.each([
    'voree creek',
    'obree creek',
    'boree crek',
    'boree creeek',
    'boreexcreek',
    'tracter',
    'tratcors boree',
    'kestral',
    'ketsrel',
  ])('the typo in %j is forgiven', (query) => {
    expect(find(query)).toEqual(['Boree Creek Tractors']);
  });

  test('a typo in a three-letter name is forgiven, but two typos are not', () => {
    expect(find('exs')).toEqual(['ECS']);
    expect(find('kistral')).toEqual([]);
  });
});

describe('site numbers', () => {
  const findsSite = (siteNumber, query) =>
    finder({ exhibitors: [{ name: 'Zed', siteNumber }] })(query).length === 1;

  test.each([
    ['AA-BB/09', 'aa bb 09'],
    ['AA-BB/09', 'aabb9'],
    ['M12-14', 'm13'],
    ['M12-14', 'M-14'],
    ['M12-14', '13'],
    ['M12-14', 'site m13'],
    ['M12-M14', 'm 13'],
    ['M12 to 14', 'm13'],
    ['C 212–14', 'c213'],
    ['A08-11', 'a09'],
    ['A98-102', 'a100'],
    ['B1, 5 & 7-9', 'b8'],
  ])('%s is found by %j', (siteNumber, query) => {
    expect(findsSite(siteNumber, query)).toBe(true);
  });

  test.each([
    ['M12-14', 'm15'],
    ['M12-14', 'n13'],
    ['M12, 14', 'm13'],
    ['M12-N14', 'm13'],
    ['M14-12', 'm13'],
    ['H1-99999999999', 'h500'],
  ])('%s is not found by %j', (siteNumber, query) => {
    expect(findsSite(siteNumber, query)).toBe(false);
  });

  test('an exhibitor is found once, by any of its sites', () => {
    const otherSites = [{ siteNumber: 'P 40-42', lat: -35.1, lng: 147 }];
    const find = finder({
      exhibitors: [{ name: 'Zed', siteNumber: 'P 4', otherSites }],
    });
    expect(find('p41')).toEqual(['Zed']);
    expect(find('p4')).toEqual(['Zed']);
  });
});

describe('activities', () => {
  test('a host’s name finds the exhibitor and what it hosts', () => {
    const event = {
      exhibitors: ['Mulga Ag'],
      activities: [{ title: 'Baler demo', hostExhibitorId: 'e0' }, 'Parade'],
    };
    expect(finder(event)('mulga')).toEqual(['Mulga Ag']);
    expect(finder(event, 'activity')('mulga')).toEqual(['Baler demo']);
  });

  test('one that repeats is listed in time order', () => {
    const activities = [23, 21, 22].map((day) => ({
      title: 'Dog trials',
      day: `2027-09-${day}`,
    }));
    const found = indexOf({ activities }).search('dog').activity;
    expect(found.map((it) => it.listing.record.id)).toEqual(['a1', 'a2', 'a0']);
  });
});

describe('facilities', () => {
  const find = finder(
    {
      facilities: [
        { name: 'Refill station', type: 'water' },
        { name: 'North block', type: 'toilet' },
        { name: 'South block', type: 'toilet', accessible: true },
        { name: 'Bean There', type: 'drinks' },
        { name: 'Red tent', type: 'firstAid', note: 'Look for the flag.' },
      ],
    },
    'facility',
  );

  test.each([
    ['wa', ['Refill station']],
    ['loo', ['North block', 'South block', 'Red tent']],
    ['where is the nearest toilet?', ['North block', 'South block']],
    ['loos', ['North block', 'South block']],
    ['dunny', ['North block', 'South block']],
    ['wc', ['North block', 'South block']],
    ['disabled toilet', ['South block']],
    ['coffee', ['Bean There']],
    ['cofee', ['Bean There']],
    ['first aid', ['Red tent']],
    ['ambo', ['Red tent']],
  ])('%j finds %j', (query, names) => {
    expect(find(query)).toEqual(names);
  });
});

test('a search made part-way through the build still finds everything', () => {
  const exhibitors = Array.from({ length: 2000 }, (_, at) => `Farm ${at}`);
  const index = indexOf({ exhibitors });
  expect(index.buildSlice()).toBe(true);
  expect(index.search('farm').exhibitor).toHaveLength(2000);
  expect(index.buildSlice()).toBe(false);
});
