import type { ActivityTimes } from '../../src/domain/schedule/timing';
import { addDays, timeLabel } from '../../src/domain/time';
import type { Row } from '../sheets/Row';
import { refuse } from '../userError';
import {
  HALF_DAY,
  isDoubtful,
  leadingUpTo,
  timeOf,
  type Clock,
} from '../values/clock';
import { parseDate, readDayClue } from '../values/dates';
import { parseDays } from '../values/days';
import { parseWhen, type Slot, type When } from '../values/when';
import type { EventFacts } from './event';

type TimedRow = Row<'Day' | 'Start' | 'End'>;

const OPEN_END = /^(late|close|tb[acd]|all[ -]?day)$/i;
const DUSK = 18 * 60;

/** Refuses an end before its start, unless it is plainly the same night's. */
function checkOrder(start: Clock, end: Clock): void {
  const atMidnight = end.minutes < 60 && (end.named || end.style === '24h');
  if (end.minutes >= start.minutes || atMidnight) {
    return;
  }
  const fault = `ends before its start of ${timeLabel(timeOf(start))}`;
  const couldBePm = end.minutes + HALF_DAY >= start.minutes;
  const lateNight = start.style === '24h' && start.minutes >= DUSK;
  if (end.style === 'bare' && (couldBePm || !lateNight)) {
    refuse(`${fault}. Add am or pm to the end.`);
  }
  if (couldBePm) {
    refuse(
      `${fault}. Check its am or pm. If it does run overnight, write the end with its day, as in Wed 1am, or as midnight.`,
    );
  }
}

/** The slots with the End column's times, which must leave no doubt. */
function withEnds(start: When, end: When, days: string[]): Slot[] {
  if (
    end.slots.length !== start.slots.length ||
    end.slots.some((it) => it.end)
  ) {
    refuse(
      'does not give one end for each start. Write Start as in "11-11:30am & 2-2:30pm" and clear End.',
    );
  }
  const overnight =
    end.days && days.length === 1 && end.days[0] === addDays(days[0], 1);
  if (
    end.days &&
    days.length > 0 &&
    !overnight &&
    !days.includes(end.days[0])
  ) {
    refuse(
      'is not on the day that it starts, or the night after. Give each day its own row.',
    );
  }
  return start.slots.map((slot, index) => {
    const until = end.slots[index].start;
    const from = isDoubtful(slot.start)
      ? leadingUpTo(slot.start, until)
      : slot.start;
    if (slot.end && slot.end.minutes !== until.minutes) {
      refuse('differs from the end that Start gives. Keep one of the two.');
    }
    if (overnight && until.minutes >= from.minutes) {
      refuse('is a day or more after its start. Give each day its own row.');
    }
    if (!overnight) {
      checkOrder(from, until);
    }
    return { start: from, end: until };
  });
}

/** Day, Date and Start may each name the day, but they have to agree. */
function readDays(
  row: TimedRow,
  start: When | undefined,
  dates: string[],
): string[] {
  const [days = start?.days, ...others] = row.readAll('Day', (it) =>
    parseDays(it, dates),
  );
  if (start && !start.days) {
    row.need('Day', 'a day such as 21/9/2027, Tue or Daily in a Day column');
  }
  if (others.some((it) => String(it) !== String(days))) {
    row.stop(
      'Day',
      'names a different day from the row’s other date. Correct one of the two.',
    );
  } else if (start?.days?.some((day) => !days?.includes(day))) {
    row.stop(
      'Start',
      'holds a different day from the Day column. Correct one of the two.',
    );
  }
  return days ?? [];
}

/** Each day and time that a row stands for. None if it has a problem. */
export function readSessions(
  row: TimedRow,
  event: EventFacts,
): ActivityTimes[] {
  const { dates, calendar } = event;
  const start = row
    .need('Start', 'a time such as 2pm, or All day')
    .read('Start', (value) => {
      const when = parseWhen(value, calendar, (text) => parseDays(text, dates));
      when.slots.forEach(
        (slot) => slot.end && checkOrder(slot.start, slot.end),
      );
      return when.slots.length > 0
        ? when
        : refuse('is a day with no time. Add a time such as 2pm, or All day.');
    });
  const days = readDays(row, start, dates);
  const ended = row.read('End', (value) => {
    // The last night may end on the day after the event.
    const end =
      !OPEN_END.test(value) &&
      parseWhen(value, calendar, (text) =>
        readDayClue(text)?.year ? [parseDate(text)] : parseDays(text, dates),
      );
    return start && end ? withEnds(start, end, days) : start?.slots;
  });
  const slots = (row.has('End') ? ended : start?.slots) ?? [];
  if (slots.some((slot) => isDoubtful(slot.start))) {
    row.read('Start', () =>
      refuse('could be morning or afternoon. Add am or pm.'),
    );
    return [];
  }
  return days.flatMap((day) =>
    slots.map((slot) => ({
      day,
      start: timeOf(slot.start),
      end: timeOf(slot.end ?? slot.start),
    })),
  );
}
