import type { Activity } from '../bundle/schema';
import type { EventCalendar } from '../EventCalendar';
import { compareText } from '../text';
import { MINUTE, addDays, dateLabel, timeLabel } from '../time';

export type ActivityTimes = Pick<Activity, 'day' | 'start' | 'end'>;
export type ActivityState = 'upcoming' | 'live' | 'ended' | 'cancelled';

/** Epoch milliseconds; `endsAt` is the first instant that is not part of it. */
export interface Span {
  startsAt: number;
  endsAt: number;
}

const OPEN_ENDED_LENGTH = 30 * MINUTE;

export function isAllDay({ start, end }: ActivityTimes): boolean {
  return start === '00:00' && end === '23:59';
}

/** An end equal to the start means that only a start was given. */
export function hasEnd({ start, end }: ActivityTimes): boolean {
  return start !== end;
}

export function compareActivities(a: Activity, b: Activity): number {
  return (
    compareText(a.day, b.day) ||
    compareText(a.start, b.start) ||
    compareText(a.title, b.title)
  );
}

export function spanOf(times: ActivityTimes, calendar: EventCalendar): Span {
  const startsAt = calendar.instantOf(times.day, times.start);
  if (!hasEnd(times)) {
    return { startsAt, endsAt: startsAt + OPEN_ENDED_LENGTH };
  }
  const endDay = times.end < times.start ? addDays(times.day, 1) : times.day;
  const endsAt = calendar.instantOf(endDay, times.end);
  return { startsAt, endsAt: isAllDay(times) ? endsAt + MINUTE : endsAt };
}

export function stateOf(
  activity: Activity,
  calendar: EventCalendar,
  now: number,
): ActivityState {
  if (activity.cancelled) {
    return 'cancelled';
  }
  const { startsAt, endsAt } = spanOf(activity, calendar);
  if (now < startsAt) {
    return 'upcoming';
  }
  return now < endsAt ? 'live' : 'ended';
}

/** "10:30–11:00 am", "11:15 am–12:00 pm", "2:00 pm" or "All day". */
export function hoursLabel(times: ActivityTimes): string {
  if (isAllDay(times)) {
    return 'All day';
  }
  const start = timeLabel(times.start);
  if (!hasEnd(times)) {
    return start;
  }
  const end = timeLabel(times.end);
  const sameHalf = times.start < times.end && start.slice(-2) === end.slice(-2);
  return `${sameHalf ? start.slice(0, -3) : start}–${end}`;
}

/** "Tue 21 Sep · 10:30–11:00 am". */
export function whenLabel(times: ActivityTimes): string {
  return `${dateLabel(times.day)} · ${hoursLabel(times)}`;
}
