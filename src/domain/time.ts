export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
export const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** Milliseconds from midnight to an `HH:MM` time. */
export function sinceMidnight(time: string): number {
  return Number(time.slice(0, 2)) * HOUR + Number(time.slice(3, 5)) * MINUTE;
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);
}

/** "14:15" reads "2:15 pm". */
export function timeLabel(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "Tue 21", "Tue 21 Sep" or "Tuesday 21 September". */
export function dateLabel(
  date: string,
  length: 'short' | 'medium' | 'long' = 'medium',
): string {
  const day = new Date(date);
  const weekday = WEEKDAYS[day.getUTCDay()];
  const month = MONTHS[day.getUTCMonth()];
  if (length === 'long') {
    return `${weekday} ${day.getUTCDate()} ${month}`;
  }
  const short = `${weekday.slice(0, 3)} ${day.getUTCDate()}`;
  return length === 'short' ? short : `${short} ${month.slice(0, 3)}`;
}

/** "20 min", "2 h" or "1 h 5 min". */
export function minutesLabel(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
}
