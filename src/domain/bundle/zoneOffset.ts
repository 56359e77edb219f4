import { DAY, MINUTE } from '../time';

/** Minutes that a zone's clocks are ahead of UTC at an instant. */
function minutesAhead(clock: Intl.DateTimeFormat, instant: number): number {
  // Only digits are read: Hermes on iOS guesses at `formatToParts`.
  const [month, day, year, hour, minute] = (
    clock.format(instant).match(/\d+/g) ?? []
  ).map(Number);
  return (Date.UTC(year, month - 1, day, hour % 24, minute) - instant) / MINUTE;
}

/** A zone's offset at noon on a date, such as "+10:00"; null if unknown. */
export function utcOffsetOn(date: string, timeZone: string): string | null {
  let ahead: number;
  try {
    const clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    const noon = Date.parse(date) + DAY / 2;
    ahead = minutesAhead(clock, noon - minutesAhead(clock, noon) * MINUTE);
  } catch {
    return null;
  }
  const size = new Date(Math.abs(ahead) * MINUTE).toISOString().slice(11, 16);
  return (ahead < 0 ? '-' : '+') + size;
}
