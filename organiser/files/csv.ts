import Papa from 'papaparse';
import { refuse } from '../userError';
import { decodeText } from './bytes';
import { linesOf, textCell, type Grid, type Line } from './grid';

const SEPARATORS = [',', ';', '\t', '|'];

/** Booking systems write `="0412"` to keep its 0, and 12.0 for a whole number. */
const EXPORTED_FORM = /^="([^"]*)"$|^(\d+)\.0$/;

function linesIn(rows: string[][]): Line[] {
  return linesOf(
    rows.map((row) =>
      row.map((field) => textCell(field.replace(EXPORTED_FORM, '$1$2'))),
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
  const lines = linesIn(data);
  return lines.length > 0
    ? { place, lines, separator }
    : refuse('is empty. Save it again, or move it out of the folder.');
}
