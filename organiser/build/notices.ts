import type { Notice } from '../../src/domain/bundle/schema';
import { utcOffsetOn } from '../../src/domain/bundle/zoneOffset';
import { indexById } from '../../src/domain/collections';
import { assignIds } from '../ids/assignIds';
import { NOTICE_IDS } from '../ids/rules';
import type { HeadingOf } from '../sheets/layout';
import type { Row } from '../sheets/Row';
import { refuse } from '../userError';
import { isDoubtful, timeOf } from '../values/clock';
import { parseDate, readDayClue } from '../values/dates';
import { parseDays } from '../values/days';
import { parseWhen } from '../values/when';
import type { EventFacts } from './event';

/** On the event's clock. A day with no time, or midnight, is that day's end. */
function parseExpiry(value: string, event: EventFacts): string | undefined {
  const { days, slots } = parseWhen(value, event.calendar, (text) =>
    readDayClue(text)?.month
      ? [parseDate(text, Number(event.id) || 2000)]
      : parseDays(text, event.dates),
  );
  const [slot, other] = slots;
  if (
    !days ||
    days.length > 1 ||
    other ||
    slot?.end ||
    (slot && isDoubtful(slot.start))
  ) {
    refuse('is not one day and time. Write it as 21/9/2027, or 21/9/2027 2pm.');
  }
  const time =
    slot && !/midnight/i.test(value) ? `${timeOf(slot.start)}:00` : '23:59:59';
  return days[0] && `${days[0]}T${time}${utcOffsetOn(days[0], event.timeZone)}`;
}

/** A notice is dated by the build that first had it in these words. */
export function readNotices(
  rows: Row<HeadingOf<'Notices'>>[],
  event: EventFacts,
  published: Notice[],
  now: Date,
): Notice[] {
  const drafts = rows.map((row) => {
    const record = {
      id: row.text('Id'),
      title: row.need('Title', 'the notice’s title').text('Title'),
      body: row.need('Body', 'what visitors should know').paragraphs('Body'),
      publishedAt: now.toISOString(),
      expiresAt: row.read('Expires', (value) => parseExpiry(value, event)),
    };
    if (record.expiresAt && new Date(record.expiresAt) < now) {
      row.note('Expires', 'has passed, so visitors will not see this notice.');
    }
    return { row, record };
  });
  const earlier = indexById(published);
  return assignIds(drafts, published, NOTICE_IDS).map((notice) => {
    const before = earlier.get(notice.id);
    return before?.title === notice.title && before.body === notice.body
      ? { ...notice, publishedAt: before.publishedAt }
      : notice;
  });
}
