import { EVENT, Office, saying } from './office';

const officeWith = (day, start, end = '', files = {}) =>
  new Office({
    'Activities.csv': [
      ['Title', 'Day', 'Start', 'End', 'Location'],
      ['Demo', day, start, end, 'Main Arena'],
    ],
    ...files,
  });
const sessions = (...row) =>
  officeWith(...row)
    .build()
    .activities.map((it) => `${it.day.slice(8)} ${it.start}-${it.end}`);
const eventOn = (first, last) => ({
  'Event.csv': [...EVENT.slice(0, 2), ['First day', first], ['Last day', last]],
});

describe('days', () => {
  test.each([
    [
      '22',
      [
        '22/9/2027',
        '22/09/27',
        '22/9',
        '22.9.2027',
        '2027-09-22',
        '2027/09/22',
        '22-Sep',
        '22-Sep-27',
        '22nd',
        '22',
        'Sept 22nd, 2027',
        'Wednesday, 22 September 2027',
        'Wed',
        'weds.',
        'WEDNESDAY',
        'Wed only',
        'Wed 22/9',
        'Day 2',
        '2',
        'Day 2 (Wed)',
        'Day 2 - Wed 22 Sep',
        '46652',
        '22/09/2027 0:00',
        '2027-09-22T00:00:00',
      ],
    ],
    [
      '21 23',
      [
        'Tue & Thu',
        'Tues, Thurs',
        'Tue/Thu',
        'Tue Thu',
        'Thu and Tue',
        'Days 1 & 3',
        '1, 3',
        '21 & 23 Sep',
        '21, 23 Sep',
        '21/9, 23/9',
        'Tue\nThu',
      ],
    ],
    [
      '21 22 23',
      [
        'Daily',
        'Every day',
        'All days',
        'All 3 days',
        'Tue-Thu',
        'Tue to Thu',
        '21–23 Sep',
        '21/9 - 23/9',
        'Days 1-3',
        'Tue, Wed, and Thu',
      ],
    ],
  ])('the ways to write %s September', (expected, cells) => {
    cells.forEach((cell) =>
      expect([
        cell,
        sessions(cell, '9am')
          .map((it) => it.slice(0, 2))
          .join(' '),
      ]).toEqual([cell, expected]),
    );
  });

  test.each([
    [
      '24/9/2027',
      'is not one of the event’s days, Tue 21 Sep to Thu 23 Sep 2027',
    ],
    ['22/9/2026', 'is not one of the event’s days'],
    ['Tuesday, 22 September', 'is not one of the event’s days'],
    ['Tue & Fri', 'is not one of the event’s days'],
    ['9/22/2027', 'day first'],
    ['Thu-Tue', 'runs backwards'],
    ['', 'is empty'],
  ])('%j is refused', (day, message) => {
    expect(officeWith(day, '9am').problems()).toEqual(saying(message));
  });

  test('a day that could be either of two is asked about', () => {
    expect(
      officeWith('2', '9am', '', eventOn('2/10/2027', '4/10/2027')).problems(),
    ).toEqual(saying('could be Sat 2 Oct or Sun 3 Oct'));
    expect(
      officeWith(
        'Sat',
        '9am',
        '',
        eventOn('2/10/2027', '10/10/2027'),
      ).problems(),
    ).toEqual(saying('could be Sat 2 Oct or Sat 9 Oct'));
  });

  test('Day and Date columns have to agree', () => {
    const sheet = (day) => ({
      'Activities.csv': `Title,Day,Date,Time,Venue\nDemo,${day},22/9,9am,A1`,
    });
    expect(new Office(sheet('Wed')).build().activities).toMatchObject([
      { day: '2027-09-22' },
    ]);
    expect(new Office(sheet('Tue')).problems()).toEqual(
      saying('names a different day'),
    );
  });
});

describe('times', () => {
  test.each([
    [
      '14:30-14:30',
      [
        '2:30pm',
        '2.30 pm',
        '2:30 P.M.',
        '230pm',
        '14:30',
        '14:30:00',
        '2:30:00 PM',
        '1430',
        '1430 hrs',
        '14.3',
        '0.6041666666',
        '0,6041666666',
        'From 2:30pm',
      ],
    ],
    ['12:00-12:00', ['noon', '12 noon', 'Midday', '12pm', '12:00', '0.5']],
    ['10:00-11:00', ['10-11am', '10am – 11am', '10 to 11 am', '10:00-11:00']],
    ['11:00-13:00', ['11-1pm']],
    ['19:00-21:00', ['7-9pm']],
    ['20:00-00:00', ['8 till midnight']],
    [
      '11:00-11:00 14:00-14:00',
      ['11am & 2pm', '11am, 2pm', '11 and 2pm', '2pm / 11am', '11am\n2pm'],
    ],
    ['13:00-13:30 15:00-15:30', ['1-1:30 & 3-3:30pm']],
    ['00:00-23:59', ['All day', 'ALL-DAY']],
  ])('the ways to write %s', (expected, cells) => {
    cells.forEach((cell) =>
      expect([
        cell,
        sessions('Tue', cell)
          .map((it) => it.slice(3))
          .join(' '),
      ]).toEqual([cell, expected]),
    );
  });

  test.each([
    ['2:00', '3pm', ['21 14:00-15:00']],
    ['9pm', '12:30am', ['21 21:00-00:30']],
    ['21:00', '00:30', ['21 21:00-00:30']],
    ['22:00', '1:00', ['21 22:00-01:00']],
    ['10am', 'Wed 2am', ['21 10:00-02:00']],
    ['10am', 'midnight', ['21 10:00-00:00']],
    ['7pm', 'late', ['21 19:00-19:00']],
    ['11am & 2pm', '11:30am & 2:30pm', ['21 11:00-11:30', '21 14:00-14:30']],
  ])('%s until %s', (start, end, expected) => {
    expect(sessions('Tue', start, end)).toEqual(expected);
  });

  test.each([
    [
      '11:00',
      '1:00',
      '(End): "1:00" ends before its start of 11:00 am. Add am or pm',
    ],
    ['2pm', '3', 'Add am or pm'],
    ['14:00', '03:00', 'Check its am or pm'],
    ['14:00', '13:00', 'Check its am or pm'],
    ['2pm', '11am', 'Check its am or pm'],
    ['11am', '12am', 'Check its am or pm'],
    ['11:00 AM', '1:00 AM', 'Check its am or pm'],
    ['11-1', '', '(Start): "11-1" ends before its start'],
    ['2:00', '3:00', '(Start): "2:00" could be morning or afternoon'],
    ['9.5', '', 'could be 9:30 or 9:50'],
    ['25:00', '', 'is not a time'],
    ['11am & 2pm', '3pm', 'does not give one end for each start'],
    ['10-11am', 'noon', 'differs from the end that Start gives'],
    ['Wed 2pm', '', 'holds a different day from the Day column'],
    ['9/21/2027 9:30', '', 'day first'],
    ['21/9/2027', '', 'is a day with no time'],
    ['9am', '23/9/2027 5pm', 'Give each day its own row'],
  ])('%j until %j is refused', (start, end, message) => {
    expect(officeWith('Tue', start, end).problems()).toEqual(saying(message));
  });

  test.each([
    '22/9/2027 14:00',
    'Wed 2pm',
    'Wed, 2 pm',
    '2pm Wed',
    'Wed 22 Sep 2027 2:00 PM',
    'Day 2 - 2pm',
    '2027-09-22T14:00:00',
    '2027-09-22T04:00:00Z',
    '2027-09-22 14:00:00+10:00',
  ])('a Start of %s holds its day', (start) => {
    expect(sessions('', start)).toEqual(['22 14:00-14:00']);
  });

  test('an Excel time just short of the minute is that minute', () => {
    expect(
      sessions(
        '',
        '46244.458333333328',
        '46244.5',
        eventOn('10/8/2026', '11/8/2026'),
      ),
    ).toEqual(['10 11:00-12:00']);
  });

  test('the last night may end on the day after the event', () => {
    expect(sessions('', '23/9/2027 21:00', '24/9/2027 1:00')).toEqual([
      '23 21:00-01:00',
    ]);
  });

  test('"Daily" at two times is six activities', () => {
    expect(sessions('Daily', '11am & 2pm')).toHaveLength(6);
    expect(sessions('', '11am & 2pm daily')).toEqual(
      sessions('Daily', '11am & 2pm'),
    );
  });
});
