import type { EventCalendar } from '../../src/domain/EventCalendar';
import { UserError, refuse } from '../userError';
import { leadingUpTo, readClock, type Clock } from './clock';
import { readDayClue } from './dates';
import { withoutSerial } from './serial';

export interface Slot {
  start: Clock;
  end?: Clock;
}

/** The times in a cell, and its days if it names any. Either may be absent. */
export interface When {
  days?: string[];
  slots: Slot[];
}

const ALL_DAY: Slot = {
  start: { minutes: 0, style: 'said' },
  end: { minutes: 24 * 60 - 1, style: 'said' },
};

const LONGEST = 200;
const WITH_OFFSET =
  /^\d{4}-\d\d-\d\d[T ]\d\d:[\d:.]+(Z|(\+|(?<=:\d\d:[\d.]+)-)\d\d:\d\d)$/;
const NOT_A_TIME =
  'is not a time. Write it as 2pm, 2:30 pm, 14:30, 10-11am, 11am & 2pm or All day.';

/** "All day", or a list of times and ranges; null for anything else. */
function readSlots(text: string): Slot[] | null {
  if (/^(all[ -]?day|throughout the day)$/.test(text)) {
    return [ALL_DAY];
  }
  const slots: Slot[] = [];
  // From the right, since "1 & 3pm" and "10-11am" say am or pm only once.
  for (const item of text.split(/,? and |[,;&+/\n]/).reverse()) {
    const [from, to, ...more] = item
      .trim()
      .replace(
        /^(from|at|@) ?| ?(onwards|(-|to|till?|until) ?(late|close))$/g,
        '',
      )
      .split(/-|\b(?:to|till?|until)\b/)
      .map((end) => readClock(end.trim()));
    if (!from || to === null || more.length > 0) {
      return null;
    }
    const next = slots[0]?.start;
    const end = to && next ? leadingUpTo(to, next) : to;
    const later = end ?? next;
    slots.unshift({ start: later ? leadingUpTo(from, later) : from, end });
  }
  return slots;
}

/** Each way of cutting text into days and times, the likeliest first. */
function cutsOf(text: string): { days: string; slots: Slot[] }[] {
  return [...text.matchAll(/[,:]?\s(- )?/g)].reverse().flatMap((gap) => {
    const before = text.slice(0, gap.index);
    const after = text.slice(gap.index + gap[0].length);
    return [
      [before, after],
      [after, before],
    ].flatMap(([days, times]) => {
      const slots = readSlots(times);
      return slots ? { days, slots } : [];
    });
  });
}

/** The cell in lower case, on the event's clock, with plain dashes. */
function plainly(value: string, calendar: EventCalendar): string {
  const instant = WITH_OFFSET.test(value) && Date.parse(value);
  const wall = instant && calendar.wallTimeAt(instant);
  return (wall ? `${wall.date} ${wall.time}` : withoutSerial(value))
    .toLowerCase()
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/(?<=\d)t(?=\d)/, ' ')
    .replace(/^(\d\d?),(\d\d?)$/, '$1.$2');
}

/** Reads "2pm", "11am & 2pm daily", "Tue 10-11am" or "21/9/2027 14:30". */
export function parseWhen(
  value: string,
  calendar: EventCalendar,
  parseDays: (text: string) => string[],
): When {
  const text =
    value.length > LONGEST ? refuse(NOT_A_TIME) : plainly(value, calendar);
  const slots = /^\d+\/\d+(\/\d+)?$/.test(text) ? null : readSlots(text);
  if (slots) {
    return { slots };
  }
  const clue = !text.includes(':') && readDayClue(text);
  const cuts = clue && clue.year ? [] : cutsOf(text);
  let refusal: unknown;
  for (const cut of clue ? [...cuts, { days: text, slots: [] }] : cuts) {
    try {
      return { days: parseDays(cut.days), slots: cut.slots };
    } catch (error) {
      const meantAsDay =
        readDayClue(cut.days) || /^\d+\/\d+\S*$/.test(cut.days);
      refusal ??= meantAsDay ? error : undefined;
    }
  }
  throw refusal ?? new UserError(NOT_A_TIME);
}
