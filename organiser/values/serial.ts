import { DAY, MINUTE, timeLabel } from '../../src/domain/time';

const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
const LAST_SERIAL = 2_958_465;

/**
 * Spells out Excel's count of days, to the nearest minute. A time alone keeps
 * the style of its `format`, since "2:00" says less than "02:00" or "2:00 am".
 */
export function spellSerial(serial: number, format = 'hh'): string | null {
  if (!(serial >= 0 && serial < LAST_SERIAL)) {
    return null;
  }
  const minutes = Math.round((serial * DAY) / MINUTE);
  const iso = new Date(EXCEL_EPOCH + minutes * MINUTE).toISOString();
  const [date, time] = [iso.slice(0, 10), iso.slice(11, 16)];
  if (serial >= 2) {
    return time === '00:00' && !/h/i.test(format) ? date : `${date} ${time}`;
  }
  if (/am\/pm/i.test(format)) {
    return timeLabel(time);
  }
  return /hh/i.test(format) ? time : time.replace(/^0/, '');
}

/** Spells out a date or time that lost its format; other text is unchanged. */
export function withoutSerial(text: string): string {
  return /^([4-6]\d{4}([.,]\d+)?|0[.,](25|50?|75|\d{3,}))$/.test(text)
    ? (spellSerial(Number(text.replace(',', '.')), '') ?? text)
    : text;
}
