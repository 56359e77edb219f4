import type { EventDay } from './bundle/schema';
import { HOUR, addDays, dateLabel, sinceMidnight, timeLabel } from './time';

/** A date and an `HH:MM` time as the clocks at the event show them. */
export interface WallTime {
  date: string;
  time: string;
}

interface OffsetPeriod {
  offset: number;
  /** When the period begins, as an instant and as a wall-clock reading. */
  fromInstant: number;
  fromWall: number;
}

function offsetOf({ utcOffset }: EventDay): number {
  return (utcOffset[0] === '-' ? -1 : 1) * sinceMidnight(utcOffset.slice(1));
}

/**
 * Converts between instants and the event's wall clock by arithmetic on each
 * day's offset. The phone's own zone plays no part.
 */
export class EventCalendar {
  /** Latest first, ending in one that has always applied. */
  private readonly periods: OffsetPeriod[] = [];

  constructor(days: readonly EventDay[]) {
    days.forEach((day) => {
      const offset = offsetOf(day);
      const before = this.periods[0]?.offset;
      if (before === undefined) {
        this.periods.push({
          offset,
          fromInstant: -Infinity,
          fromWall: -Infinity,
        });
      } else if (before !== offset) {
        // Australian clocks change at 2 am standard time, in both directions.
        const fromInstant =
          Date.parse(day.date) + 2 * HOUR - Math.min(before, offset);
        const fromWall = fromInstant + Math.max(before, offset);
        this.periods.unshift({ offset, fromInstant, fromWall });
      }
    });
  }

  private offsetAt(moment: number, scale: 'fromInstant' | 'fromWall'): number {
    return this.periods.find((period) => period[scale] <= moment)?.offset ?? 0;
  }

  instantOf(date: string, time: string): number {
    const wall = Date.parse(date) + sinceMidnight(time);
    return wall - this.offsetAt(wall, 'fromWall');
  }

  wallTimeAt(instant: number): WallTime {
    const wall = instant + this.offsetAt(instant, 'fromInstant');
    const iso = new Date(wall).toISOString();
    return { date: iso.slice(0, 10), time: iso.slice(11, 16) };
  }

  /** "today", "tomorrow", "yesterday" or "Tue 21 Sep". */
  dayLabel(date: string, now: number): string {
    const today = this.wallTimeAt(now).date;
    const nearby = {
      [today]: 'today',
      [addDays(today, 1)]: 'tomorrow',
      [addDays(today, -1)]: 'yesterday',
    };
    return nearby[date] ?? dateLabel(date);
  }

  /** "today, 7:42 am". */
  instantLabel(instant: number, now: number): string {
    const { date, time } = this.wallTimeAt(instant);
    return `${this.dayLabel(date, now)}, ${timeLabel(time)}`;
  }
}
