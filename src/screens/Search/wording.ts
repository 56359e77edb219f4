import type { Entry } from '../../domain/search/Entry';
import { explain } from '../../domain/search/explain';
import type { FieldName } from '../../domain/search/fields';
import type { Highlighted } from '../../domain/search/highlight';
import type { Query } from '../../domain/search/query';

/** These say what and where a result is, so they show whatever matched. */
const ALWAYS_SHOWN: FieldName[] = ['site', 'category', 'venue', 'type'];

const LEAD_INS: Partial<Record<FieldName, string>> = {
  site: 'Site ',
  keyword: 'Offers ',
  host: 'Hosted by ',
};

const DOT = ' · ';

function join(texts: readonly Highlighted[], between: string): Highlighted {
  return texts.reduce((whole, [first, ...rest]) => [
    ...whole.slice(0, -1),
    whole[whole.length - 1] + between + first,
    ...rest,
  ]);
}

/** A result's name, a line that places it, and a line for any other reason. */
export function wordingOf(
  entry: Entry,
  query: Query,
): { name: Highlighted; lines: Highlighted[] } {
  const { name, reasons } = explain(entry, query);
  const host = reasons.find((it) => it.field === 'host')?.values[0]?.join('');
  const summary: Highlighted[] = [];
  const further: Highlighted[] = [];
  entry.fields.forEach(({ name: field, values }) => {
    const always = ALWAYS_SHOWN.includes(field);
    const unmatched = values
      .filter((value) => always && value !== '' && value !== host)
      .slice(0, field === 'category' ? 1 : undefined)
      .map((value) => [value]);
    const shown = reasons.find((it) => it.field === field)?.values ?? unmatched;
    // The facility's type is reason enough for an everyday word.
    if (shown.length > 0 && field !== 'everyday') {
      const list = join(shown, field in LEAD_INS ? ', ' : DOT);
      const text = join([[LEAD_INS[field] ?? ''], list], '');
      (always ? summary : further).push(text);
    }
  });
  const lines = summary.length > 0 ? [join(summary, DOT)] : [];
  return { name, lines: [...lines, ...further] };
}
