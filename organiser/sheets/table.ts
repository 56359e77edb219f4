import { utils } from '@e965/xlsx';
import type { Grid, Line } from '../files/grid';
import type { Findings } from '../Findings';
import { quote } from '../report';
import { findHeader, transpose } from './header';
import type { Columns } from './layout';
import { Row, type Table } from './Row';

interface OpenTable extends Table {
  header: Line;
  body: Line[];
}

const TOTAL = /^(grand |sub-?)?totals?( (exhibitors|sites|rows))?:?( \d+)?$/i;

/** Names what is filled in under no known heading, and so is not published. */
function noteUnused(table: OpenTable, place: string, noun: string): void {
  const used = new Set([...table.positions.values()].flat());
  const unused = new Set<string>();
  table.body.forEach(({ cells }) =>
    cells.forEach((cell, at) => {
      if (cell && !used.has(at) && !/^value$/i.test(cell.text)) {
        used.add(at);
        const heading = table.header.cells[at];
        unused.add(heading ? quote(heading.text) : 'one with no name');
      }
    }),
  );
  if (unused.size > 0) {
    table.findings.note(
      place,
      `${noun}s left out of the guide: ${[...unused].join(', ')}.`,
    );
  }
}

/** Undefined, with the reasons reported, unless each column is found once. */
function openTable(
  { place, lines }: Grid,
  columns: Columns,
  findings: Findings,
  noun: 'column' | 'setting',
): OpenTable | undefined {
  const { index, found } = findHeader(lines, columns);
  const header = lines[index];
  const placeOf: Table['placeOf'] = ({ number }, at) => {
    if (at === undefined) {
      return noun === 'column' ? `${place}, row ${number}` : place;
    }
    const [row, column] =
      noun === 'column' ? [number, at] : [at + 1, number - 1];
    const heading = header.cells[at]?.text.replace(/\n/g, ' ');
    return `${place}, row ${row}, column ${utils.encode_col(column)} (${heading})`;
  };
  let sound = true;
  Object.entries(columns).forEach(([name, { required, several }]) => {
    const [first, second] = found.get(name) ?? [];
    if (first === undefined && required) {
      sound = false;
      findings.stop(
        place,
        `has no ${noun} named ${name}. Add it, or correct its name.`,
      );
    } else if (second !== undefined && !several) {
      sound = false;
      findings.stop(
        placeOf(header, second),
        `could be the ${name}, and so could the earlier ${quote(header.cells[first]?.text ?? '')}. Rename the one that visitors should not see.`,
      );
    }
  });
  const body = lines.slice(index + 1);
  return sound
    ? { positions: found, findings, placeOf, header, body }
    : undefined;
}

/** Whether a line is a record. Reports one that is not, bar a repeated header. */
function isRecord(line: Line, table: OpenTable, separator?: string): boolean {
  const { header, findings, placeOf } = table;
  const [first, ...others] = line.cells.flatMap((cell) => cell?.text ?? []);
  if (TOTAL.test(first) && others.every((text) => /^[-$\d.,]+$/.test(text))) {
    findings.note(placeOf(line), 'is a total, so it was left out.');
    return false;
  }
  // A name alone will do, if the site plan has a shape of that name.
  const [nameAt = -1] = table.positions.get('Name') ?? [];
  if (others.length === 0 && !line.cells[nameAt]) {
    findings.stop(
      placeOf(line),
      `has nothing but ${quote(first)}. Fill in the rest of the row, or delete it if it is a heading or a remark.`,
    );
    return false;
  }
  if (separator && line.cells.slice(header.cells.length).some(Boolean)) {
    findings.stop(
      placeOf(line),
      `has more values than there are headings. Put quotation marks around any text that holds ${JSON.stringify(separator)}, or save the file again from Excel.`,
    );
    return false;
  }
  return header.cells.some((cell, at) => cell?.text !== line.cells[at]?.text);
}

/** The rows under a sheet's header; undefined if the header is unusable. */
export function readRows<Heading extends string>(
  grid: Grid,
  columns: Columns<Heading>,
  findings: Findings,
): Row<Heading>[] | undefined {
  if (grid.lines.length === 0) {
    return [];
  }
  const table = openTable(grid, columns, findings, 'column');
  if (!table) {
    return undefined;
  }
  noteUnused(table, grid.place, 'column');
  return table.body
    .filter((line) => isRecord(line, table, grid.separator))
    .map((line) => new Row(table, line));
}

/** Settings down the side with values beside them, or across the top. */
export function readSettings<Heading extends string>(
  grid: Grid,
  columns: Columns<Heading>,
  findings: Findings,
): Row<Heading> | undefined {
  const sideways = transpose(grid.lines);
  const [across, down] = [grid.lines, sideways].map(
    (lines) => findHeader(lines, columns).found.size,
  );
  const table =
    across > down
      ? openTable(grid, columns, findings, 'column')
      : openTable({ ...grid, lines: sideways }, columns, findings, 'setting');
  if (!table) {
    return undefined;
  }
  const values = sideways.find(
    ({ cells }) =>
      down >= across && cells.some((cell) => /^value$/i.test(cell?.text ?? '')),
  ) ??
    table.body[0] ?? { number: table.header.number + 1, cells: [] };
  noteUnused({ ...table, body: [values] }, grid.place, 'setting');
  return new Row(table, values);
}
