import type { SqlValue } from '../../../src/services/persistence';

const MAX_VARIABLES = 999;
/** The size of Android's CursorWindow, which must hold a whole row. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;

const QUOTED_OR_COMMENT = /'[^']*'|"[^"]*"|`[^`]*`|--.*|\/\*[\s\S]*?\*\//g;
const TRIGGER_BODY = /(\bTRIGGER\b[\s\S]*?)\bBEGIN\b[\s\S]*\bEND\b/i;

/** What sql.js accepts and the SQLite 3.9 of Android 7 does not. */
const LATER_FEATURES: Record<string, RegExp> = {
  UPSERT: /\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  'window functions': /\)\s*(OVER\b|FILTER\s*\()/i,
  JSON1: /\bjsonb?(_\w+)?\s*\(|->/i,
  FTS5: /\bUSING\s+fts5\b/i,
  'row values':
    /(\b(WHERE|AND|OR|ON|SET|NOT)|\()\s*\([^(),]+,[^()]*\)\s*([=<>!]|IN\b)/i,
  'TRUE or FALSE': /\b(TRUE|FALSE)\b/i,
  'NULLS FIRST or LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'IS DISTINCT FROM': /\bDISTINCT\s+FROM\b/i,
  'RIGHT or FULL JOIN': /\b(RIGHT|FULL)\s+(OUTER\s+)?JOIN\b/i,
  'UPDATE FROM': /^UPDATE\b((?!\bSELECT\b)[\s\S])*\bFROM\b/i,
  'DROP or RENAME COLUMN': /^ALTER\s+TABLE\s+\S+\s+(DROP|RENAME(?!\s+TO\b))\b/i,
  'generated columns': /^(CREATE|ALTER)\s+TABLE\b[\s\S]*\bAS\s*\(/i,
  'STRICT tables': /\)[\s\w,]*\bSTRICT\b/i,
  MATERIALIZED: /\bMATERIALIZED\s*\(/i,
  'sqlite_schema or pragma functions': /\b(sqlite_schema|pragma_\w+)\b/i,
  'such function':
    /\b(iif|format|concat(_ws)?|string_agg|substring|unixepoch|timediff|octet_length|unhex|sign|ceil(ing)?|floor|trunc|mod|sqrt|pow(er)?|exp|ln|log(2|10)|pi|radians|degrees|a?(sin|cos|tan)[h2]?)\s*\(/i,
};

/** Android's plugin decides how to run a statement from its first word. */
const FIRST_WORDS = {
  query: ['SELECT', 'WITH', 'PRAGMA'],
  batch: ['INSERT', 'UPDATE', 'DELETE', 'CREATE', 'DROP', 'ALTER', 'PRAGMA'],
};

const passed = { query: new Set<string>(), batch: new Set<string>() };

/** Throws if the statement would fail, or misbehave, on an old Android phone. */
export function checkStatement(sql: string, use: 'query' | 'batch'): void {
  if (passed[use].has(sql)) {
    return;
  }
  const [firstWord] = sql.trim().split(/\s/, 1);
  if (!FIRST_WORDS[use].includes(firstWord.toUpperCase())) {
    throw new Error(
      `A ${use} statement starts with ${FIRST_WORDS[use].join(', ')}, not "${firstWord}"`,
    );
  }
  const code = sql.replace(QUOTED_OR_COMMENT, ' _ ').trim();
  if (/;\s*\S/.test(code.replace(TRIGGER_BODY, '$1'))) {
    throw new Error('Android runs only one statement from each string');
  }
  for (const [feature, pattern] of Object.entries(LATER_FEATURES)) {
    const found = pattern.exec(code);
    if (found) {
      throw new Error(`SQLite 3.9 has no ${feature}: "${found[0]}"`);
    }
  }
  if (code.split('?').length - 1 > MAX_VARIABLES) {
    throw new Error(`too many SQL variables: the limit is ${MAX_VARIABLES}`);
  }
  passed[use].add(sql);
}

/** Throws if Android could not read these values back as one row. */
export function checkRowSize(values: SqlValue[]): void {
  const texts = values.filter((value) => typeof value === 'string');
  const units = texts.reduce((sum, text) => sum + text.length, 0);
  // A UTF-16 unit is at most three bytes, so most rows need no encoding.
  if (
    units * 3 > MAX_ROW_BYTES &&
    new TextEncoder().encode(texts.join('')).length > MAX_ROW_BYTES
  ) {
    throw new Error('Row too big to fit into CursorWindow: the limit is 2 MB');
  }
}
