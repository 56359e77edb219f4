import { utcOffsetOn } from '../../src/domain/bundle/zoneOffset';
import {
  clashesAmong,
  nextAmong,
  startsLabel,
} from '../../src/domain/schedule/plan';
import { activityAtNow, openingDay } from '../../src/domain/schedule/timeline';
import { hoursLabel, spanOf, stateOf } from '../../src/domain/schedule/timing';
import { DAYS, anActivity, at, eventTime } from '../support/bundles';
import { guideOf } from './guideOf';

const { calendar } = guideOf();
const from = (start, end, more = {}) =>
  anActivity(`At ${start}`, { start, end, ...more });

test('field case 1: times and states follow the event’s clock, not the phone’s', () => {
  expect(new Date(eventTime('10:00')).getHours()).not.toBe(10);
  const activity = from('10:00', '10:30');
  expect(hoursLabel(activity)).toBe('10:00–10:30 am');
  expect(stateOf(activity, calendar, Date.parse('2027-09-21T00:15Z'))).toBe(
    'live',
  );
});

describe('as daylight saving starts', () => {
  const spring = guideOf({
    eventDays: ['2027-10-02', '2027-10-03'],
    activities: [],
  }).calendar;

  test('field case 2: 10:00 am is an hour sooner on the second day', () => {
    const starts = ['2027-10-02', '2027-10-03'].map(
      (day) => spanOf(from('10:00', '11:00', { day }), spring).startsAt,
    );
    expect(starts).toEqual([
      Date.parse('2027-10-02T00:00Z'),
      Date.parse('2027-10-02T23:00Z'),
    ]);
    expect(starts.map((start) => spring.wallTimeAt(start).time)).toEqual([
      '10:00',
      '10:00',
    ]);
  });

  test('the night before keeps the old offset until 2 am', () => {
    const dance = spanOf(from('21:00', '01:00', { day: '2027-10-02' }), spring);
    expect(dance.endsAt - dance.startsAt).toBe(4 * 3_600_000);
  });
});

test('field case 3: an activity that runs past midnight stays under its own day', () => {
  const guide = guideOf({ activities: [from('21:00', '00:30')] });
  const now = eventTime('00:10', DAYS[1]);
  const [dance] = guide.activitiesOn(DAYS[0]);
  expect(stateOf(dance, calendar, now)).toBe('live');
  expect(openingDay(guide, now)).toBe(DAYS[0]);
  expect(openingDay(guide, eventTime('00:30', DAYS[1]))).toBe(DAYS[1]);
});

test.each([
  ['Australia/Adelaide', '2027-10-03', '+10:30'],
  ['Australia/Perth', '2027-10-03', '+08:00'],
  ['Pacific/Auckland', '2027-09-25', '+12:00'],
  ['America/St_Johns', '2027-01-07', '-03:30'],
  ['UTC', '2027-01-07', '+00:00'],
  ['Australia/Henty', '2027-01-07', null],
])('%s on %s is at %s', (zone, date, offset) => {
  expect(utcOffsetOn(date, zone)).toBe(offset);
});

test.each([
  ['11:15', '12:00', '11:15 am–12:00 pm', '11:59', '12:00'],
  ['14:00', '14:00', '2:00 pm', '14:29', '14:30'],
  ['00:05', '00:45', '12:05–12:45 am', '00:44', '00:45'],
])(
  '%s to %s reads "%s", is live at %s and has ended at %s',
  (start, end, label, live, ended) => {
    const activity = from(start, end);
    expect(hoursLabel(activity)).toBe(label);
    expect(stateOf(activity, calendar, eventTime(start) - 1)).toBe('upcoming');
    expect(stateOf(activity, calendar, eventTime(start))).toBe('live');
    expect(stateOf(activity, calendar, eventTime(live))).toBe('live');
    expect(stateOf(activity, calendar, eventTime(ended))).toBe('ended');
  },
);

test('the schedule opens on the nearest day before and after the event', () => {
  expect(openingDay(guideOf(), eventTime('10:00', '2027-08-01'))).toBe(DAYS[0]);
  expect(openingDay(guideOf(), eventTime('10:00', '2027-12-01'))).toBe(DAYS[2]);
});

test('"now" passes over a long session that began hours ago', () => {
  const day = [
    from('08:00', '17:00'),
    from('09:00', '09:30'),
    from('13:30', '14:30'),
    from('15:00', '16:00'),
  ];
  expect(activityAtNow(day, calendar, eventTime('14:00'))).toBe(day[2]);
  expect(activityAtNow(day, calendar, eventTime('07:00'))).toBeUndefined();
  expect(activityAtNow(day, calendar, eventTime('18:00'))).toBeUndefined();
});

describe('a visitor’s plan', () => {
  const first = from('11:00', '11:30');

  test('back to back at one venue is no clash', () => {
    expect(
      clashesAmong([first, from('11:30', '12:00', at(20, 0))], calendar).size,
    ).toBe(0);
  });

  test('a gap must be long enough for the walk', () => {
    const far = (start) => from(start, '12:30', at(600, 0));
    expect([...clashesAmong([first, far('11:35')], calendar).values()]).toEqual(
      [
        'Too far from At 11:35: 8 min walk, 5 min between',
        'Too far from At 11:00: 8 min walk, 5 min between',
      ],
    );
    expect(clashesAmong([first, far('11:38')], calendar).size).toBe(0);
  });

  test('all-day and cancelled items are never clashing or next', () => {
    const plan = [
      from('00:00', '23:59'),
      from('10:50', '11:20', { cancelled: true }),
      first,
    ];
    expect(clashesAmong(plan, calendar).size).toBe(0);
    expect(nextAmong(plan, calendar, eventTime('10:00', '2027-09-20'))).toBe(
      first,
    );
  });

  test.each([
    [eventTime('10:40'), 'starts in 20 min'],
    [eventTime('09:55'), 'starts in 1 h 5 min'],
    [eventTime('06:00'), 'starts today at 11:00 am'],
    [eventTime('20:00', '2027-09-20'), 'starts tomorrow at 11:00 am'],
    [eventTime('20:00', '2027-09-01'), 'starts Tue 21 Sep at 11:00 am'],
  ])('at %d it %s', (now, label) => {
    expect(startsLabel(first, calendar, now)).toBe(label);
  });
});
