import type { Activity } from '../bundle/schema';
import { groupInto } from '../collections';
import { walkingMinutes } from '../distance';
import type { EventCalendar } from '../EventCalendar';
import { metresBetween } from '../geo';
import { HOUR, MINUTE, minutesLabel, timeLabel } from '../time';
import { isAllDay, spanOf } from './timing';

/** Two places this close are the same venue, and need no time between them. */
const SAME_VENUE_METRES = 40;
const COUNTDOWN_FROM = 3 * HOUR;

/** Whether a visitor has to be there at a given time. */
export function isAppointment(activity: Activity): boolean {
  return !activity.cancelled && !isAllDay(activity);
}

/**
 * Why each starred activity cannot be attended whole, by activity id.
 * `starred` is in time order.
 */
export function clashesAmong(
  starred: readonly Activity[],
  calendar: EventCalendar,
): Map<string, string> {
  const plan = starred
    .filter(isAppointment)
    .map((activity) => ({ ...activity, ...spanOf(activity, calendar) }));
  const warnings: { id: string; words: string }[] = [];
  plan.forEach((first, index) =>
    plan.slice(index + 1).forEach((second) => {
      const gap = (second.startsAt - first.endsAt) / MINUTE;
      const metres = metresBetween(first, second);
      const walk = metres > SAME_VENUE_METRES ? walkingMinutes(metres) : 0;
      const sums = `${walk} min walk, ${gap} min between`;
      if (gap < 0) {
        warnings.push(
          { id: first.id, words: `Overlaps ${second.title}` },
          { id: second.id, words: `Overlaps ${first.title}` },
        );
      } else if (walk > gap) {
        warnings.push(
          { id: first.id, words: `Too far from ${second.title}: ${sums}` },
          { id: second.id, words: `Too far from ${first.title}: ${sums}` },
        );
      }
    }),
  );
  const clashes = new Map<string, string>();
  groupInto(warnings, ({ id }) => [id]).forEach(([{ words }, ...more], id) =>
    clashes.set(id, more.length ? `${words} (and ${more.length} more)` : words),
  );
  return clashes;
}

/** The first of `starred`, which is in time order, that is yet to start. */
export function nextAmong(
  starred: readonly Activity[],
  calendar: EventCalendar,
  now: number,
): Activity | undefined {
  return starred.find(
    (it) => isAppointment(it) && spanOf(it, calendar).startsAt > now,
  );
}

/** "starts in 20 min", or "starts tomorrow at 9:00 am" when that is far off. */
export function startsLabel(
  activity: Activity,
  calendar: EventCalendar,
  now: number,
): string {
  const wait = spanOf(activity, calendar).startsAt - now;
  return wait <= COUNTDOWN_FROM
    ? `starts in ${minutesLabel(Math.ceil(wait / MINUTE))}`
    : `starts ${calendar.dayLabel(activity.day, now)} at ${timeLabel(activity.start)}`;
}
