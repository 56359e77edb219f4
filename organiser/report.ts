import type { GuideContent } from '../src/domain/bundle/schema';
import { countOf } from '../src/domain/text';

/** A counted heading over indented lines; nothing when there are none. */
export function section(heading: string, lines: readonly string[]): string[] {
  return lines.length === 0
    ? []
    : ['', `${heading} (${lines.length}):`, ...lines.map((it) => `  ${it}`)];
}

/** "900 exhibitors, 80 facilities and 150 activities". */
export function contentsLabel(content: GuideContent): string {
  const exhibitors = countOf(content.exhibitors.length, 'exhibitor');
  const facilities = countOf(
    content.facilities.length,
    'facility',
    'facilities',
  );
  const activities = countOf(
    content.activities.length,
    'activity',
    'activities',
  );
  return `${exhibitors}, ${facilities} and ${activities}`;
}

/** Someone's text in quotation marks, on one line and cut to a readable length. */
export function quote(text: string): string {
  const line = text.replace(/\n/g, ' ');
  return `"${line.length > 80 ? `${line.slice(0, 79)}…` : line}"`;
}
