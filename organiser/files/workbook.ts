import { read, SSF, type CellObject, type WorkSheet } from '@e965/xlsx';
import { refusingAs } from '../userError';
import { spellSerial } from '../values/serial';
import { checkZip } from './bytes';
import { addLine, textCell, type Cell, type Line } from './grid';

export interface Tab {
  name: string;
  hidden: boolean;
  isBlank: boolean;
  lines: () => Line[];
}

const UNREADABLE =
  'cannot be read as an Excel workbook. Open it in Excel, take off any password, and use Save As with the type "Excel Workbook (.xlsx)".';

const DAYS_FROM_1900_TO_1904 = 1462;

function numberCell(cell: CellObject, epoch: number): Cell | undefined {
  const number = Number(cell.v);
  const format = String(cell.z ?? 'General');
  const digits = String(Number(number.toPrecision(15)));
  const text = (format !== 'General' && cell.w?.trim()) || digits;
  const date =
    SSF.is_date(format) &&
    spellSerial(number < 2 ? number : number + epoch, format);
  if (date) {
    return { text, value: date, isDate: true };
  }
  // A formula that looks up a blank cell gives 0.
  return cell.f && number === 0
    ? undefined
    : {
        text,
        value: Number(text) === number && !text.includes('E') ? text : digits,
      };
}

function toCell(cell: CellObject, epoch: number): Cell | undefined {
  if (cell.t === 'n') {
    return numberCell(cell, epoch);
  }
  if (cell.t === 'z' && cell.f) {
    const fault =
      'has not been worked out. Open the file in Excel and save it.';
    return { text: `=${cell.f}`, value: `=${cell.f}`, fault };
  }
  const plain = textCell(
    cell.t === 'e' ? (cell.w ?? '#VALUE!') : String(cell.v ?? ''),
  );
  return plain && cell.l ? { ...plain, link: cell.l.Target } : plain;
}

/** A cell merged down several rows, such as a day, belongs to each of them. */
function linesIn(sheet: WorkSheet, epoch: number): Line[] {
  const rows = ((sheet['!data'] ?? []) as CellObject[][]).map((row) =>
    row.map((cell) => toCell(cell, epoch)),
  );
  sheet['!merges']?.forEach(({ s: first, e: last }) =>
    rows.slice(first.r + 1, last.r + 1).forEach((row) => {
      if (row.some(Boolean)) {
        row[first.c] = rows[first.r]?.[first.c];
      }
    }),
  );
  const lines: Line[] = [];
  rows.forEach((cells, index) => addLine(lines, { number: index + 1, cells }));
  return lines;
}

export function readWorkbook(bytes: Uint8Array): Tab[] {
  checkZip(bytes, UNREADABLE);
  const { SheetNames, Sheets, Workbook } = refusingAs(UNREADABLE, () =>
    read(bytes, {
      dense: true,
      cellNF: true,
      cellHTML: false,
      sheetStubs: true,
    }),
  );
  const epoch = Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  return SheetNames.map((name, index) => ({
    name,
    hidden: Boolean(Workbook?.Sheets?.[index]?.Hidden),
    isBlank: !Sheets[name]?.['!ref'],
    // The library leaves a damaged sheet out rather than throwing.
    lines: () => refusingAs(UNREADABLE, () => linesIn(Sheets[name], epoch)),
  }));
}
