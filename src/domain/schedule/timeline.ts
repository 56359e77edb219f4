import type { Activity } from '../bundle/schema';
import type { EventCalendar } from '../EventCalendar';
import type { Guide } from '../Guide';
import { HOUR, addDays } from '../time';
import { isAppointment } from './plan';
import { spanOf, stateOf } from './timing';

/**
 * The day that the schedule opens on: today, or else the nearest event day.
 * After midnight it is still yesterday while only that evening's events are on.
 */
export function openingDay(guide: Guide, now: number): string {
  const today = guide.calendar.wallTimeAt(now).date;
  const underWay = [today, addDays(today, -1)].find((date) =>
    guide
      .activitiesOn(date)
      .some(
        (it) =>
          isAppointment(it) && stateOf(it, guide.calendar, now) === 'live',
      ),
  );
  const dates = guide.content.eventDays.map(({ date }) => date);
  return (
    underWay ?? dates.find((date) => date >= today) ?? dates[dates.length - 1]
  );
}

/** Something that began longer ago than this does not hold the list back. */
const STILL_WORTH_JOINING = HOUR;

/**
 * The activity at "now" in a day's timeline; undefined when the day is yet to
 * begin or is over, and is best read from the top.
 */
export function activityAtNow(
  timed: readonly Activity[],
  calendar: EventCalendar,
  now: number,
): Activity | undefined {
  const toCome = timed.filter((it) => spanOf(it, calendar).endsAt > now);
  const found =
    toCome.find(
      (it) => spanOf(it, calendar).startsAt >= now - STILL_WORTH_JOINING,
    ) ?? toCome[toCome.length - 1];
  return found && spanOf(timed[0], calendar).startsAt <= now
    ? found
    : undefined;
}
