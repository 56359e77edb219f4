import Papa from 'papaparse';
import { refuse } from '../userError';
import { decodeText } from './bytes';
import { addLine, textCell, type Grid, type Line } from './grid';

const SEPARATORS = [',', ';', '\t', '|'];

/** Booking systems write `="0412"` to keep its 0, and 12.0 for a whole number. */
const EXPORTED_FORM = /^="([^"]*)"$|^(\d+)\.0$/;

/** How much of a file is looked through for its headings. */
const OPENING_LENGTH = 20_000;

function cellsOf(fields: string[]): Line['cells'] {
  return fields.map((field) => textCell(field.replace(EXPORTED_FORM, '$1$2')));
}

function linesIn(text: string, delimiter: string): Line[] {
  const lines: Line[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    // Fast mode splits the whole file before the row limit can stop it.
    fastMode: false,
    step: ({ data, errors }) => {
      number++;
      if (errors.length > 0) {
        refuse(
          `row ${number} has a quotation mark out of place, so the rows after it cannot be told apart. Correct it, or save the file again from Excel.`,
        );
      }
      addLine(lines, { number, cells: cellsOf(data) });
    },
  });
  return lines;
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
  // What a failed export leaves. A blank sheet is saved with a line end.
  if (bytes.length === 0) {
    refuse('is empty. Save it again, or move it out of the folder.');
  }
  const text = decodeText(bytes).replace(/\r+\n|\r/g, '\n');
  const counts = SEPARATORS.map((delimiter) =>
    countHeadings(
      Papa.parse<string[]>(text.slice(0, OPENING_LENGTH), {
        delimiter,
      }).data.map((fields, index) => ({
        number: index + 1,
        cells: cellsOf(fields),
      })),
    ),
  );
  const separator = SEPARATORS[counts.indexOf(Math.max(...counts))];
  return { place, lines: linesIn(text, separator), separator };
}
