import Papa from 'papaparse';
import type { GuideContent } from '../../src/domain/bundle/schema';
import { indexById } from '../../src/domain/collections';
import { refusingAs } from '../userError';
import type { StoredFeedback } from './folder';

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\ufeff';

/**
 * Text that Excel would run as a formula, or spoil by reading as a number: a
 * phone number loses its leading zero. Each gets an apostrophe in front.
 */
const MISREAD_BY_EXCEL = /^(\s*[=+\-@＝＋－＠]|[\t\r]|0\d+$|\d{12,}$)/;

/** Control characters could drive the terminal that the CSV is printed in. */
const UNPRINTABLE = /(?![\t\r\n])\p{Cc}/gu;

/** "2027-09-21 14:05", which Excel takes as a time in any country. */
function clockIn(timeZone: string | undefined): Intl.DateTimeFormat {
  return refusingAs(
    `The bundle's timeZone, "${timeZone}", is not a known time zone.`,
    () =>
      new Intl.DateTimeFormat('sv-SE', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
      }),
  );
}

/** A guide supplies exhibitors' names and the event's time zone. */
export function feedbackCsv(
  items: readonly StoredFeedback[],
  guide?: GuideContent,
): string {
  const exhibitors = indexById(guide?.exhibitors ?? []);
  const clock = clockIn(guide?.timeZone);
  const zone = clock.resolvedOptions().timeZone;
  const columns: Record<string, (item: StoredFeedback) => unknown> = {
    [`Written (${zone})`]: (item) => clock.format(Date.parse(item.createdAt)),
    Topic: (item) => item.topic,
    Exhibitor: (item) => exhibitors.get(item.exhibitorId ?? '')?.name,
    Rating: (item) => item.rating,
    Message: (item) => item.message,
    Name: (item) => item.name,
    Contact: (item) => item.contact,
    [`Received (${zone})`]: (item) => clock.format(Date.parse(item.receivedAt)),
    'Exhibitor id': (item) => item.exhibitorId,
    Id: (item) => item.id,
  };
  const rows = items.map((item) =>
    Object.values(columns).map((cell) => cell(item)),
  );
  const csv = Papa.unparse([Object.keys(columns), ...rows], {
    escapeFormulae: MISREAD_BY_EXCEL,
  });
  return `${BYTE_ORDER_MARK}${csv.replace(UNPRINTABLE, '\ufffd')}\r\n`;
}
