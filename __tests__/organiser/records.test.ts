import { EVENT, Office, plot, saying } from './office';

const eventWith = (settings) =>
  new Office({
    'Event.csv': Object.entries({ ...Object.fromEntries(EVENT), ...settings }),
  });
const SPRING = { 'First day': '2/10/2027', 'Last day': '3/10/2027' };

describe('the event', () => {
  test('has its year as its id, and an offset for each day', () => {
    expect(
      eventWith({ ...SPRING, About: 'Gates open at 8.' }).build(),
    ).toMatchObject({
      event: {
        id: '2027',
        name: 'Boree Field Days',
        about: 'Gates open at 8.',
      },
      eventDays: [
        { date: '2027-10-02', utcOffset: '+10:00' },
        { date: '2027-10-03', utcOffset: '+11:00' },
      ],
    });
  });

  test.each([
    'Event\n\nSetting,Value,Help\nEvent name:,Show,x\ntimezone,NSW\nStart date,21 Sep 2027\nEnd date,46653',
    'Value;Setting\nShow;Name\nSydney;Time zone\n21/9/27;First day\n23/9/27;Last day',
    'Name,Time zone,First day,Last day\nShow,AEST,21/9/27,23/9/27',
  ])('can be laid out as %j', (sheet) => {
    const { event, timeZone, eventDays } = new Office({
      'Event.csv': sheet,
    }).build();
    expect([event.name, timeZone, eventDays.length]).toEqual([
      'Show',
      'Australia/Sydney',
      3,
    ]);
  });

  test.each([
    ['australia/perth', 'Australia/Perth'],
    ['Broken Hill', 'Australia/Broken_Hill'],
    ['South Australia', 'Australia/Adelaide'],
    ['Qld', 'Australia/Brisbane'],
    ['Sydney (AEST)', 'Australia/Sydney'],
    ['Australia/Canberra', 'Australia/Sydney'],
  ])('takes %s as its zone', (zone, expected) => {
    expect(eventWith({ 'Time zone': zone }).build().timeZone).toBe(expected);
  });

  test.each([
    [
      { ...SPRING, 'Time zone': 'AEST' },
      'could be Australia/Sydney or Australia/Brisbane',
    ],
    [{ 'Time zone': 'Australia/Wagga' }, 'is not a time zone'],
    [{ 'First day': '21/9' }, 'has no year'],
    [{ 'First day': '31/9/2027' }, 'is not a date'],
    [{ 'First day': 'Mon 21/9/2027' }, 'Tuesday 21 September'],
    [{ 'Last day': '20/9/2027' }, 'ends before it starts'],
    [
      { 'First day': '2/1/2027', 'Last day': '2/2/2027' },
      'over the limit of 28 days',
    ],
    [{ 'Min zoom': '18' }, 'Min zoom (18) is above Max zoom (16)'],
    [{ 'Map style': 'satellite' }, 'is not a style’s address'],
  ])('refuses %j', (settings, message) => {
    expect(eventWith(settings).problems()).toEqual(saying(message));
  });

  test('writes its map settings to map-pack.json', () => {
    const office = eventWith({
      'Map style': 'mapbox://styles/show/abc',
      'Max zoom': 17,
      'Label font': 'A, B',
    });
    office.build();
    expect(JSON.parse(office.published()['map-pack.json'])).toEqual({
      styleUrl: 'mapbox://styles/show/abc',
      minZoom: 11,
      maxZoom: 17,
      labelFont: ['A', 'B'],
    });
  });
});

describe('exhibitors', () => {
  const build = (sheet) => new Office({ 'Exhibitors.csv': sheet }).build();

  test('rows of one firm become one exhibitor', () => {
    const { exhibitors } = build(
      'Name,Site,Category,Brands,Products,Description\nMULGA AG Pty Ltd,B7,hay,Baleco,twine,Balers.\nMulga Ag,A1,Tractors,"Hektadyne, Baleco",,Balers.',
    );
    expect(exhibitors).toEqual([
      {
        id: 'mulga-ag',
        name: 'Mulga Ag',
        siteNumber: 'A1',
        ...plot(1),
        otherSites: [{ siteNumber: 'B7', ...plot(4) }],
        categoryIds: ['tractors', 'hay'],
        keywords: ['Hektadyne', 'Baleco', 'twine'],
        description: 'Balers.',
      },
    ]);
  });

  test('Ids keep namesakes apart, and may not be shared', () => {
    expect(
      build('Id,Name,Site\n1,Lions Club,A1\n2,Lions Club,A2').exhibitors,
    ).toHaveLength(2);
    expect(
      new Office({
        'Exhibitors.csv': 'Id,Name,Site\n1,Hay,A1\n1,Wool,A2',
      }).problems(),
    ).toEqual(
      saying('row 3, column A (Id): "1" is also the Id of "Hay" in row 2'),
    );
  });

  test('names that differ only in symbols or script get their own ids', () => {
    const { exhibitors } = build(
      'Name,Site\nA+ Hay,A1\nA Hay,A1\n🚜,A1\n農機,A1\n???,A1',
    );
    expect(exhibitors.map(({ id }) => id)).toEqual(
      Array(5).fill(expect.stringMatching(/^[a-z0-9-]+$/)),
    );
  });

  test('categories are merged across spellings, and may hold a comma', () => {
    const { categories } = build([
      ['Name', 'Site', 'Categories'],
      ['A', 'A1', 'Tractors, Hay & Silage'],
      ['B', 'A1', 'Seed, Grain; tractors'],
      ['C', 'A1', 'Seed, Grain'],
      ['D', 'A1', 'hay and silage'],
    ]);
    expect(categories.map(({ name }) => name)).toEqual([
      'Hay & Silage',
      'Seed, Grain',
      'Tractors',
    ]);
  });

  test.each([
    ['255501234', '0255501234'],
    ['255501234.0', '0255501234'],
    ['61491570156', '+61491570156'],
    ['Ph: (02) 5550 1234', '(02) 5550 1234'],
    ['+61 (0)2 5550.1234', '+61 2 5550 1234'],
    ['02 5550 1234 / 0491 570 156', '02 5550 1234'],
    ['="0491570156"', '0491570156'],
    ['n/a', undefined],
  ])('a phone of %s is %s', (typed, phone) => {
    expect(
      build([
        ['Name', 'Site', 'Phone'],
        ['Hay', 'A1', typed],
      ]).exhibitors[0].phone,
    ).toBe(phone);
  });

  test('a phone or website that cannot be used is left out, with a note', () => {
    const { exhibitors, notes } = build(
      'Name,Site,Phone,Website\nHay,A1,4.91570E+08,ftp://example.com',
    );
    expect([exhibitors[0].phone, exhibitors[0].website]).toEqual([
      undefined,
      undefined,
    ]);
    expect(notes).toEqual(saying('column C (Phone)', 'column D (Website)'));
  });
});

test('facilities take everyday words for their type and access', () => {
  const sheet =
    'Name,Type,Accessible,Site\na,Loos,Y,A1\nb,Coffee van,no,A1\nc,firstAid,✓,A1\nd,Car park,,A1\ne,Parents’ room,TRUE,A1\nf,Drinking water,,A1\ng,Disabled toilet,,A1';
  const { facilities } = new Office({
    'Facilities.csv': `${sheet}\nh,Food & drink,,A1`,
  }).build();
  expect(
    facilities.map((it) => `${it.name} ${it.type} ${it.accessible}`).sort(),
  ).toEqual([
    'a toilet true',
    'b drinks false',
    'c firstAid true',
    'd parking undefined',
    'e parentsRoom true',
    'f water undefined',
    'g toilet true',
    'h drinks undefined',
    'h food undefined',
  ]);
  expect(
    new Office({ 'Facilities.csv': `${sheet}\nh,Bins,maybe,A1` }).problems(),
  ).toEqual(
    saying(
      '"Bins" is not a type of facility. Use one of: Food, Drinks',
      '"maybe" is neither yes nor no',
    ),
  );
});

test('a notice expires on the event’s clock, and is dated by its last edit', () => {
  const sheet = (body) => ({
    'Notices.csv': `Title,Body,Expires\nGate 2,${body},Wed 2pm\nSurvey,Tell us,10/10/2027`,
  });
  const office = new Office(sheet('Closed'));
  const [gate, survey] = office.build().notices;
  expect([gate.expiresAt, survey.expiresAt]).toEqual([
    '2027-09-22T14:00:00+10:00',
    '2027-10-10T23:59:59+11:00',
  ]);
  const { notices, publishedAt } = office.save(sheet('Open again')).build();
  expect(notices).toEqual([
    { ...gate, body: 'Open again', publishedAt },
    survey,
  ]);
});
