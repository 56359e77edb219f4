import { MAX_BUNDLE_RECORDS } from '../../src/domain/bundle/validate';
import { refuse } from '../userError';

export interface Cell {
  /** What the spreadsheet shows. */
  text: string;
  /** The same, with every digit of a number and a date as 2027-09-21. */
  value: string;
  /** Whether the spreadsheet holds it as a date or a time. */
  isDate?: boolean;
  /** Why it cannot be read, and what to do. */
  fault?: string;
  /** The address behind a hyperlink. */
  link?: string;
}

/** A row with something in it, numbered as the spreadsheet numbers it. */
export interface Line {
  number: number;
  cells: (Cell | undefined)[];
}

export interface Grid {
  /** Such as `Guide.xlsx, sheet Exhibitors`. */
  place: string;
  lines: Line[];
  /** In a CSV file, a stray separator can push values into wrong columns. */
  separator?: string;
}

const FORMULA_ERROR = /^#(N\/A|[A-Z/0]{3,7}[!?]|#{3,})$/;

/** Without stray spaces, invisible characters and Windows line ends. */
export function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?|\v/g, '\n')
    .replace(
      /[^\P{Cc}\t\n]|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/gu,
      '',
    )
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .trim();
}

/** Undefined for a blank. */
export function textCell(raw: string): Cell | undefined {
  const text = raw && tidy(raw);
  if (FORMULA_ERROR.test(text)) {
    const fault =
      'is a spreadsheet error. Mend the formula, or type the value.';
    return { text, value: text, fault };
  }
  return text ? { text, value: text } : undefined;
}

/** Adds a row unless it is blank, and refuses the first past the limit. */
export function addLine(lines: Line[], line: Line): void {
  if (line.cells.some(Boolean) && lines.push(line) > MAX_BUNDLE_RECORDS) {
    refuse('has more than the limit of 50,000 rows.');
  }
}
