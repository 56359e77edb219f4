import { dateLabel } from '../../src/domain/time';
import { refuse } from '../userError';
import { fitsDate, readDayClue, type DayClue } from './dates';

const EVERY_DAY = /^(daily|(every|each) ?day|all|(all( \w+)?|both) days)$/;
const LIST_MARK =
  /[,;&+\n]|\band\b|(?<=[a-z]) ?\/ ?(?=[a-z])|(?<=[a-z]{3})(?<!and) (?=sun|mon|tue|wed|thu|fri|sat)/;
const RANGE_MARK = /-|\bto\b/;
const MONTH =
  /\b(jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)|\d(st|nd|rd|th|\/)/;

/** A lone 2 is the 2nd or Day 2, unless the rest of the cell says which. */
function readingsOf(part: string, cell: string): DayClue[] {
  const clue =
    readDayClue(part) ??
    refuse(
      'is not a day. Write it as 21/9/2027 (day first), Tue, Day 1, Tue & Thu or Daily.',
    );
  if (!/^\d\d?$/.test(part) || MONTH.test(cell)) {
    return [clue];
  }
  return /\bday/.test(cell) ? [{ nth: clue.date }] : [clue, { nth: clue.date }];
}

function oneDay(part: string, cell: string, eventDays: string[]): string {
  const readings = readingsOf(part.trim(), cell);
  const fitting = eventDays.filter((day, index) =>
    readings.some(
      (clue) => fitsDate(clue, day) && (clue.nth ?? index + 1) === index + 1,
    ),
  );
  if (fitting.length > 1) {
    const [first, second] = fitting.map((day) => dateLabel(day));
    refuse(`could be ${first} or ${second}. Write the day and month.`);
  }
  if (fitting.length === 0 && eventDays.length > 0) {
    const last = eventDays[eventDays.length - 1];
    refuse(
      `is not one of the event’s days, ${dateLabel(eventDays[0])} to ${dateLabel(last)} ${last.slice(0, 4)}. Correct it, or the dates on the Event sheet.`,
    );
  }
  return fitting[0];
}

/**
 * The event days that a cell names, in order. While the event's own dates are
 * unknown, `eventDays` is empty and only the wording is checked.
 */
export function parseDays(value: string, eventDays: string[]): string[] {
  const cell = value.toLowerCase().replace(/[\u2010-\u2015]/g, '-');
  if (EVERY_DAY.test(cell)) {
    return eventDays;
  }
  const text = cell
    .replace(/ only$/, '')
    .replace(/\bdays\b/, 'day')
    .replace(/\bweekend\b/, 'sat & sun');
  const parts = readDayClue(text) ? [text] : text.split(LIST_MARK);
  const spans = parts
    .filter((part, index) => part.trim() || index === 0)
    .map((part) => {
      const halves = part.split(
        / - |\bto\b/.test(part) ? / - |\bto\b/ : RANGE_MARK,
      );
      const ends = halves.length === 2 && !readDayClue(part) ? halves : [part];
      const [first, last = first] = ends.map((end) =>
        oneDay(end, text, eventDays),
      );
      return first > last
        ? refuse('runs backwards. Put the earlier day first.')
        : { first, last };
    });
  return eventDays.filter((day) =>
    spans.some(({ first, last }) => day >= first && day <= last),
  );
}
