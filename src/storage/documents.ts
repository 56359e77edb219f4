import type { Database, SqlStatement } from '../services/persistence';

/** At three bytes a character, still well inside Android's 2 MB for a row. */
const PAGE_LENGTH = 250_000;

function isLowSurrogate(code: number): boolean {
  return code >= 0xdc00 && code <= 0xdfff;
}

/**
 * The statements that replace a JSON document. The guide is only ever read and
 * written whole, and a few long rows cross the bridge far faster than thousands
 * of short ones.
 */
export function writeDocument(name: string, value: unknown): SqlStatement[] {
  const text = JSON.stringify(value);
  const statements: SqlStatement[] = [
    ['DELETE FROM documents WHERE name = ?', [name]],
  ];
  for (let start = 0; start < text.length;) {
    const cut = start + PAGE_LENGTH;
    // Half an emoji would not survive being stored as UTF-8.
    const end = isLowSurrogate(text.charCodeAt(cut)) ? cut + 1 : cut;
    statements.push([
      'INSERT INTO documents VALUES (?, ?, ?)',
      [name, statements.length, text.slice(start, end)],
    ]);
    start = end;
  }
  return statements;
}

export async function readDocument<T>(
  database: Database,
  name: string,
): Promise<T | null> {
  const pages = await database.query<{ body: string }>(
    'SELECT body FROM documents WHERE name = ? ORDER BY page',
    [name],
  );
  return pages.length
    ? JSON.parse(pages.map(({ body }) => body).join(''))
    : null;
}
