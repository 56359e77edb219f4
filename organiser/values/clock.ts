import { refuse } from '../userError';

export const HALF_DAY = 12 * 60;

export interface Clock {
  /** Since midnight, reading a time with no am or pm on the 24-hour clock. */
  minutes: number;
  /** `said`: "2pm", "noon". `24h`: "14:00", "02:00". `bare`: "2:00". */
  style: 'said' | '24h' | 'bare';
  /** Whether it was "noon" or "midnight", which nobody mixes up. */
  named?: boolean;
}

const CLOCK =
  /^(?<hour>\d\d?)(?:[:.h]?(?<minute>\d\d)(?::\d\d(?:\.\d+)?)?|\.(?<tenths>\d))? ?(?:(?<half>[ap])\.? ?m?\.?|(?<hours>h|hrs?|hours)|o['’]?clock)?$/;

/** Excel shows a typed 2.30 as 2.3, but 2.5 may be meant as half past. */
function minutesFromTenths(hour: number, tenths: string): number {
  return tenths === '5'
    ? refuse(`could be ${hour}:30 or ${hour}:50. Write it with a colon.`)
    : Number(tenths) * 10;
}

/** One time of day in lower case, or null if the text is not one. */
export function readClock(text: string): Clock | null {
  const named = /^(?:12(?:[:.]00)? ?)?(noon|midday|midnight)$/.exec(text)?.[1];
  if (named) {
    return {
      minutes: named === 'midnight' ? 0 : HALF_DAY,
      style: 'said',
      named: true,
    };
  }
  const parts = CLOCK.exec(text)?.groups;
  if (!parts) {
    return null;
  }
  const hour = Number(parts.hour);
  const minute = parts.tenths
    ? minutesFromTenths(hour, parts.tenths)
    : Number(parts.minute ?? 0);
  const minutes = hour * 60 + minute;
  if (
    minute > 59 ||
    minutes > 2 * HALF_DAY ||
    (parts.half === 'a' && hour > 12)
  ) {
    return null;
  }
  if (parts.half) {
    const from = parts.half === 'p' ? HALF_DAY : 0;
    return { minutes: from + (minutes % HALF_DAY), style: 'said' };
  }
  const sure = hour > 12 || parts.hour.startsWith('0') || parts.hours;
  return { minutes: minutes % (2 * HALF_DAY), style: sure ? '24h' : 'bare' };
}

/** Gives a bare time the am or pm that puts it just before a later one. */
export function leadingUpTo(clock: Clock, later: Clock): Clock {
  if (clock.style !== 'bare' || later.style !== 'said') {
    return clock;
  }
  const am = clock.minutes % HALF_DAY;
  const fitsAm = am < later.minutes && later.minutes <= am + HALF_DAY;
  return { minutes: fitsAm ? am : am + HALF_DAY, style: 'said' };
}

/** A bare 1:00 to 6:59 is far likelier to be pm than the am that it reads as. */
export function isDoubtful({ minutes, style }: Clock): boolean {
  return style === 'bare' && minutes < 7 * 60;
}

/** `HH:MM`. */
export function timeOf({ minutes }: Clock): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
