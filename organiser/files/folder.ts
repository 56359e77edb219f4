import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { Findings } from '../Findings';
import { countHeadings } from '../sheets/header';
import {
  HELP_SHEET,
  SHEETS,
  SHEET_NAMES,
  type SheetName,
} from '../sheets/layout';
import { wordsIn } from '../values/names';
import { readWithinLimit } from './bytes';
import { readCsv } from './csv';
import type { Grid } from './grid';
import { readWorkbook, type Tab } from './workbook';

export interface Folder {
  path: string;
  /** A sheet that was found but could not be read is there as undefined. */
  grids: Partial<Record<SheetName, Grid>>;
  planFiles: string[];
}

/** A CSV file, or one sheet of a workbook. */
interface Source {
  name: string;
  place: string;
  read: (sheet: SheetName) => Grid;
}

/** Excel's lock files, and what Windows and macOS leave in a folder. */
const LITTER = /^(~\$|\.|(thumbs\.db|desktop\.ini)$)/i;
const PLAN = /^(?!bundle|version\.|map-pack\.).*\.(kml|kmz|(geo)?json)$/i;
const OTHER_SPREADSHEET = /\.(xls|xlsb|ods|numbers)$/i;

/** The last telling word decides: "Event guide - Exhibitors 2027". */
function sheetNamedBy(name: string): SheetName | undefined {
  return wordsIn(name)
    .flatMap((word) =>
      SHEET_NAMES.filter((sheet) => SHEETS[sheet].names.includes(word)),
    )
    .at(-1);
}

/** The sheets that Exhibitors.xlsx is named for, when none is named itself. */
function tabsNamedByFile(tabs: Tab[], fileName: string): Tab[] {
  const sheet = sheetNamedBy(fileName);
  if (!sheet || tabs.some(({ name }) => sheetNamedBy(name))) {
    return [];
  }
  const counts = tabs.map((tab) =>
    countHeadings(tab.lines(), SHEETS[sheet].columns),
  );
  const headed = tabs.filter((_, index) => counts[index] > 1);
  return headed.length > 0 ? headed : tabs.slice(0, 1);
}

function workbookSources(path: string, findings: Findings): Source[] {
  const { base, name: fileName } = parse(path);
  const placeOf = (tab: Tab): string => `${base}, sheet ${tab.name}`;
  const tabs = readWorkbook(readWithinLimit(path));
  tabs
    .filter((tab) => tab.hidden)
    .forEach((tab) =>
      findings.note(placeOf(tab), 'is hidden, so it was not read.'),
    );
  const shown = tabs.filter((tab) => !tab.hidden && tab.name !== HELP_SHEET);
  const namedByFile = tabsNamedByFile(shown, fileName);
  return shown.flatMap((tab) => {
    const name = namedByFile.includes(tab) ? fileName : tab.name;
    const place = placeOf(tab);
    return sheetNamedBy(name) || !tab.isBlank
      ? { name, place, read: () => ({ place, lines: tab.lines() }) }
      : [];
  });
}

function sourcesIn(path: string, findings: Findings): Source[] {
  const { base: place, name } = parse(path);
  if (/\.xls[xm]$/i.test(place)) {
    return workbookSources(path, findings);
  }
  if (/\.(csv|tsv|txt)$/i.test(place)) {
    const read = (sheet: SheetName): Grid =>
      readCsv(readWithinLimit(path), place, (lines) =>
        countHeadings(lines, SHEETS[sheet].columns),
      );
    return [{ name, place, read }];
  }
  if (OTHER_SPREADSHEET.test(place)) {
    findings[sheetNamedBy(name) ? 'stop' : 'note'](
      place,
      'cannot be read in this format. Use Save As with the type "Excel Workbook (.xlsx)", and move this one out of the folder.',
    );
  } else {
    findings.note(
      place,
      'is not a spreadsheet or a site plan, so it was not read.',
    );
  }
  return [];
}

/** "Exhibitors" is preferred to "Exhibitors 2026"; equals are a problem. */
function chooseSource(
  sheet: SheetName,
  sources: Source[],
  findings: Findings,
): Source | undefined {
  const named = sources.filter(({ name }) => sheetNamedBy(name) === sheet);
  const exact = named.filter(
    ({ name }) => name.trim().toLowerCase() === sheet.toLowerCase(),
  );
  const [chosen, ...rivals] = exact.length > 0 ? exact : named;
  rivals.forEach(({ place }) =>
    findings.stop(
      place,
      `could be the ${sheet} sheet, and so could ${chosen.place}. Combine them, or remove the one that is out of date.`,
    ),
  );
  return chosen;
}

/** Finds each sheet and the site plan, and says what else it passed over. */
export function readFolder(folder: string, findings: Findings): Folder {
  const files = readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !entry.isDirectory() && !LITTER.test(entry.name))
    .map(({ name }) => name)
    .sort();
  const opened = files
    .filter((file) => !PLAN.test(file))
    .map((file) =>
      findings.attempt(file, () => sourcesIn(join(folder, file), findings)),
    );
  const unread = new Set(opened.flatMap((sources) => sources ?? []));
  const grids: Folder['grids'] = {};
  for (const sheet of SHEET_NAMES) {
    const source = chooseSource(sheet, [...unread], findings);
    if (source) {
      unread.delete(source);
      grids[sheet] = findings.attempt(source.place, () => source.read(sheet));
    } else if (SHEETS[sheet].required && opened.every(Boolean)) {
      findings.stop(
        folder,
        `has no sheet or file named ${sheet}. Add one, or start from the workbook that "guide template" writes.`,
      );
    }
  }
  unread.forEach(({ place }) =>
    findings.note(
      place,
      `was not read. The guide takes one sheet each of ${SHEET_NAMES.join(', ')}.`,
    ),
  );
  return {
    path: folder,
    grids,
    planFiles: files.filter((file) => PLAN.test(file)),
  };
}
