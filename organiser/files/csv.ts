import Papa from 'papaparse';
import { refuse } from '../userError';
import { decodeText } from './bytes';
import { linesOf, textCell, type Grid, type Line } from './grid';

const SEPARATORS = [',', ';', '\t', '|'];

/** Other programs write `="0412"` to stop Excel from making a number of it. */
const GUARDED_TEXT = /^="([^"]*)"$/;

function linesIn(rows: string[][]): Line[] {
  return linesOf(
    rows.map((row) =>
      row.map((field) => textCell(field.replace(GUARDED_TEXT, '$1'))),
    ),
  );
}

/**
 * Splits on the separator that gives the most headings: a title row or decimal
 * commas mislead a guess made by counting separators.
 */
export function readCsv(
  bytes: Uint8Array,
  place: string,
  countHeadings: (lines: Line[]) => number,
): Grid {
  const text = decodeText(bytes).replace(/\r+\n|\r/g, '\n');
  const counts = SEPARATORS.map((delimiter) =>
    countHeadings(
      linesIn(Papa.parse<string[]>(text, { delimiter, preview: 100 }).data),
    ),
  );
  const separator = SEPARATORS[counts.indexOf(Math.max(...counts))];
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: separator });
  if (errors.length > 0) {
    refuse(
      `row ${(errors[0].row ?? 0) + 1} has a quotation mark out of place, so the rows after it cannot be told apart. Correct it, or save the file again from Excel.`,
    );
  }
  return { place, lines: linesIn(data), separator };
}
