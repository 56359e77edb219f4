import { MONTHS, WEEKDAYS, dateLabel } from '../../src/domain/time';
import { refuse } from '../userError';
import { withoutSerial } from './serial';

/** As much as some text says about a day. */
export interface DayClue {
  year?: number;
  month?: number;
  date?: number;
  weekday?: number;
  /** The 2 of "Day 2". */
  nth?: number;
}

const WEEKDAY =
  /\b(sun|mon|tue|wed|thu|fri|sat)(s|r|rs|(s|nes|rs|ur)?days?)?\b/;
const NTH = /\bday ?(\d\d?)\b(?! ?[-/.] ?\d\d?$)/;
const TRAILING_TIME =
  /(?<=\d)[ t]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m|z|[+-]\d\d:?\d\d)?$/;

/** Tried in turn, on numbers and month names with one space between. */
const DATE_FORMS = [
  /^(?<year>\d{4}) (?<month>\d\d?|[a-z]+) (?<date>\d\d?)$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<date>\d\d)$/,
  /^(?<date>\d\d?)( (?<month>\d\d?|[a-z]+)( (?<year>\d\d|\d{4}))?)?$/,
  /^(?<month>[a-z]+) (?<date>\d\d?)( (?<year>\d{4}))?$/,
];

function monthNumber(word: string): number {
  const named = MONTHS.findIndex(
    (month) => word.length >= 3 && month.toLowerCase().startsWith(word),
  );
  return Number(word) || named + 1;
}

function calendarClue(text: string): DayClue | null {
  const words = text.replace(/(?<=\d)(st|nd|rd|th)\b|\b(of|the)\b/g, ' ');
  const plain = (words.match(/[a-z]+|\d+|[^\s,./()-]/g) ?? []).join(' ');
  if (!plain) {
    return {};
  }
  const parts = DATE_FORMS.map((form) => form.exec(plain)).find(
    Boolean,
  )?.groups;
  // "1, 2" is a list of two days, not the first of February.
  if (!parts || /\d ?, ?\d\d?\b/.test(words)) {
    return null;
  }
  const month = parts.month ? monthNumber(parts.month) : undefined;
  const year = parts.year ? Number(parts.year.padStart(4, '20')) : undefined;
  return month === undefined || (month >= 1 && month <= 12)
    ? { year, month, date: Number(parts.date) }
    : null;
}

/** Reads one day, day first: "Tue", "21/9", "Day 1", "Tues 21st Sept 2027". */
export function readDayClue(value: string): DayClue | null {
  const text = withoutSerial(value).toLowerCase().replace(TRAILING_TIME, '');
  const weekday = WEEKDAY.exec(text)?.[1];
  const nth = NTH.exec(text)?.[1];
  const clue = calendarClue(text.replace(WEEKDAY, ' ').replace(NTH, ' '));
  if (clue && weekday) {
    clue.weekday = WEEKDAYS.findIndex((it) =>
      it.toLowerCase().startsWith(weekday),
    );
  }
  if (clue && nth) {
    clue.nth = Number(nth);
  }
  return clue && Object.keys(clue).length > 0 ? clue : null;
}

/** Whether nothing in the clue, `nth` aside, rules out an ISO date. */
export function fitsDate(clue: DayClue, iso: string): boolean {
  const day = new Date(iso);
  return [
    [clue.year, day.getUTCFullYear()],
    [clue.month, day.getUTCMonth() + 1],
    [clue.date, day.getUTCDate()],
    [clue.weekday, day.getUTCDay()],
  ].every(([given, actual]) => given === undefined || given === actual);
}

/** A whole date as 2027-09-21. Its year may be left out if one is assumed. */
export function parseDate(value: string, assumedYear?: number): string {
  const clue = readDayClue(value);
  if (!clue?.date || !clue.month) {
    return refuse('is not a date. Write the day first, as in 21/9/2027.');
  }
  const year =
    clue.year ??
    assumedYear ??
    refuse('has no year. Write it as in 21/9/2027.');
  const iso = new Date(Date.UTC(year, clue.month - 1, clue.date))
    .toISOString()
    .slice(0, 10);
  if (
    !iso.startsWith('20') ||
    !fitsDate({ ...clue, weekday: undefined }, iso)
  ) {
    refuse(
      'is not a date of this century’s calendar. Write it as in 21/9/2027.',
    );
  }
  return fitsDate(clue, iso)
    ? iso
    : refuse(
        `is a ${dateLabel(iso, 'long')}. Correct the weekday or the date.`,
      );
}
