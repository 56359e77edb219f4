import fc from 'fast-check';
import { EVENT, Office, saying } from './office';

const exhibitors = (...rows) => ({
  'Exhibitors.csv': ['Name,Site,Id,Phone', ...rows].join('\n'),
});
const activities = (...rows) => ({
  'Activities.csv': ['Title,Day,Start,Location,Id,Host', ...rows].join('\n'),
});
const exhibitorIds = (office) =>
  Object.fromEntries(office.build().exhibitors.map((it) => [it.name, it.id]));
const activityIds = (office) =>
  Object.fromEntries(
    office
      .build()
      .activities.map((it) => [`${it.day.slice(8)} ${it.start}`, it.id]),
  );

function published(files) {
  const office = new Office(files);
  office.build();
  return office;
}

test('the order of the rows changes nothing, even in an empty folder', () => {
  const rows = [
    [
      'Mulga Ag,A1',
      'MULGA AG,B7',
      'Hay,A2,7',
      'Wool,Wool Pavilion',
      'Yarn,Wool Pavilion',
    ],
    [
      'Dogs,Tue,9am,A1',
      'Dogs,Tue,9am,A2',
      'Dogs,Daily,2pm,A1',
      'Demo,Wed,9am,Mulga Ag,,Mulga Ag',
    ],
    ['Toilets,Toilet,A1', 'Toilets,Toilet,A2', 'Pies,Food,Mulga Ag'],
  ];
  const filesOf = ([firms, sessions, amenities]) =>
    published({
      ...exhibitors(...firms),
      ...activities(...sessions),
      'Facilities.csv': ['Name,Type,Site', ...amenities].join('\n'),
    }).published();
  const shuffled = rows.map((list) =>
    fc.shuffledSubarray(list, { minLength: list.length }),
  );
  const expected = filesOf(rows);
  fc.assert(
    fc.property(fc.tuple(...shuffled), (lists) => {
      expect(filesOf(lists)).toEqual(expected);
    }),
    { seed: 7, numRuns: 25 },
  );
});

describe('an exhibitor', () => {
  const FIRST = exhibitors('Mulga Ag,A1', 'Tine & Disc,A2');

  test('keeps its id when sites are swapped and rows added, with or without the last build', () => {
    const next = exhibitors(
      'Acacia,A3',
      'Tine and Disc,A1',
      'Mulga Ag Pty Ltd,A2',
    );
    const expected = {
      Acacia: 'acacia',
      'Mulga Ag Pty Ltd': 'mulga-ag',
      'Tine and Disc': 'tine-and-disc',
    };
    expect(exhibitorIds(published(FIRST).save(next))).toEqual(expected);
    expect(exhibitorIds(new Office(next))).toEqual(expected);
  });

  test.each(['Mulgah Ag', 'Mulga Ag Services'])(
    'keeps it, for good, when renamed %s on the same site',
    (name) => {
      const office = published(FIRST).save(exhibitors(`${name},A1`));
      expect(exhibitorIds(office)).toEqual({ [name]: 'mulga-ag' });
      office.save(exhibitors(`${name},B7`, 'Mulga Ag,A3'));
      expect(exhibitorIds(office)).toEqual({
        [name]: 'mulga-ag',
        'Mulga Ag': 'mulga-ag_2',
      });
    },
  );

  test.each([['mulga-ag'], ['new']])(
    'is asked about when a new name has its site, and an Id of %s settles it',
    (id) => {
      const office = published(FIRST).save(exhibitors('Boree Machinery,A1'));
      expect(office.problems()).toEqual(
        saying(
          'row 2, column C (Id): "Boree Machinery" (A1) is new and "Mulga Ag" (A1) has gone. If it was renamed, put mulga-ag in an Id column',
        ),
      );
      expect(
        exhibitorIds(office.save(exhibitors(`Boree Machinery,A1,${id}`))),
      ).toEqual({ 'Boree Machinery': id });
    },
  );

  test('is plainly new if its details differ, or the site is a shared one', () => {
    const office = published(
      exhibitors(
        'Hay,A1,,02 5550 1111',
        'Wool,Wool Pavilion',
        'Yarn,Wool Pavilion',
      ),
    );
    office.save(
      exhibitors(
        'Pumps,A1,,02 5550 2222',
        'Felt,Wool Pavilion',
        'Yarn,Wool Pavilion',
      ),
    );
    expect(exhibitorIds(office)).toEqual({
      Pumps: 'pumps',
      Felt: 'felt',
      Yarn: 'yarn',
    });
  });

  test('follows its Id through any rename, and keeps it if the Id is cleared', () => {
    const office = published(exhibitors('Hay,A1,17'));
    expect(exhibitorIds(office.save(exhibitors('Fodder,A2,17')))).toEqual({
      Fodder: '17',
    });
    expect(exhibitorIds(office.save(exhibitors('Fodder,A2')))).toEqual({
      Fodder: '17',
    });
  });

  test('cannot lose its stars to renumbered or newly added Ids', () => {
    const renumbered = published(exhibitors('Hay,A1,1', 'Wool,A2,2')).save(
      exhibitors('Acacia,A3,1', 'Hay,A1,2', 'Wool,A2,3'),
    );
    expect(renumbered.problems()).toEqual(
      saying('Type 1 as its Id', 'Type 2 as its Id'),
    );
    expect(
      published(FIRST).save(exhibitors('Mulga Ag,A1,1')).problems(),
    ).toEqual(saying('Type mulga-ag as its Id'));
  });

  test('owes nothing to last year’s guide', () => {
    const nextYear = {
      'Event.csv': EVENT.map((row) =>
        row.map((it) => it.replace('2027', '2028')),
      ),
    };
    const office = published(FIRST).save({
      ...nextYear,
      ...exhibitors('Boree Machinery,A1'),
    });
    expect(exhibitorIds(office)).toEqual({
      'Boree Machinery': 'boree-machinery',
    });
  });
});

describe('an activity', () => {
  test('keeps its id when moved in day, time and place, with or without the last build', () => {
    const moved = activities('Dogs,Thu,3pm,A2');
    expect(
      activityIds(published(activities('Dogs,Tue,9am,A1')).save(moved)),
    ).toEqual({ '23 15:00': 'dogs' });
    expect(activityIds(new Office(moved))).toEqual({ '23 15:00': 'dogs' });
  });

  test('keeps it when an earlier session is added', () => {
    const office = published(activities('Dogs,Wed,2pm,A1')).save(
      activities('Dogs,Wed,9am & 2pm,A1', 'Dogs,Tue,2pm,A1'),
    );
    expect(activityIds(office)).toEqual({
      '21 14:00': 'dogs_0921',
      '22 09:00': 'dogs_0922-0900',
      '22 14:00': 'dogs',
    });
  });

  test.each(['', 'D1'])(
    'of several times (Id %j) keeps each through shifts and a dropped day',
    (id) => {
      const office = new Office(activities(`Dogs,Daily,11am & 2pm,A1,${id}`));
      const before = activityIds(office);
      office.save(
        activities(
          `Dogs,Wed,11:30am & 2:30pm,A2,${id}`,
          `Dogs,Thu,11am & 5pm,A1,${id}`,
        ),
      );
      expect(activityIds(office)).toEqual({
        '22 11:30': before['22 11:00'],
        '22 14:30': before['22 14:00'],
        '23 11:00': before['23 11:00'],
        '23 17:00': before['23 14:00'],
      });
    },
  );

  test('is asked about when it could be either of two, and an Id settles it for good', () => {
    const office = published(
      activities('Dogs,Tue,9am & 3pm,A1', 'Dogs,Wed,9am,A1'),
    );
    office.save(activities('Dogs,Tue,noon,A1', 'Dogs,Wed,9am,A1'));
    expect(office.problems()).toEqual(
      saying(
        'dogs_0921-0900 for "Dogs" (Tue 21 Sep · 9:00 am), or dogs_0921-1500 for',
      ),
    );
    office.save(
      activities('Dogs,Tue,noon,A1,dogs_0921-1500', 'Dogs,Wed,9am,A1'),
    );
    const expected = { '21 12:00': 'dogs_0921-1500', '22 09:00': 'dogs_0922' };
    expect([activityIds(office), activityIds(office)]).toEqual([
      expected,
      expected,
    ]);
  });

  test('does not pass its stars to another firm’s activity of the same title', () => {
    const office = published(activities('Baler demo,Tue,9am,,,Mulga Ag'));
    office.save(activities('Baler demo,Thu,3pm,,,Tine & Disc'));
    expect(office.problems()).toEqual(saying('If it is new, make up a new Id'));
  });

  test('keeps its ids when its title is corrected, marked cancelled, or changed with an Id', () => {
    const office = new Office(activities('Dog trails,Daily,9am,A1'));
    const before = activityIds(office);
    expect(
      activityIds(office.save(activities('Dog trials,Daily,9am,A1'))),
    ).toEqual(before);
    expect(
      activityIds(
        office.save(activities('CANCELLED - Dog trials,Daily,9am,A1')),
      ),
    ).toEqual(before);
    expect(office.build().activities[0]).toMatchObject({
      title: 'Dog trials',
      cancelled: true,
    });
    expect(office.save(activities('Kelpies,Daily,9am,A1')).problems()).toEqual(
      saying('put dog-trails in an Id column'),
    );
    expect(
      activityIds(office.save(activities('Kelpies,Daily,9am,A1,dog-trails'))),
    ).toEqual(before);
  });

  test('in two rows is listed once, unless they disagree', () => {
    const twice = new Office(
      activities('Dogs,Tue,9am,A1', 'Dogs,Tue,9:00,A1'),
    ).build();
    expect([twice.activities.length, twice.notes]).toEqual([
      1,
      saying('repeats row 2'),
    ]);
    expect(
      new Office(
        activities('Dogs,Daily,9am,A1', 'Dogs (cancelled),Wed,9am,A1'),
      ).problems(),
    ).toEqual(saying('is also in row 2, with other details'));
  });
});
