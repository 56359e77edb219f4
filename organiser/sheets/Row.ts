import type { Cell, Line } from '../files/grid';
import type { Findings } from '../Findings';
import { quote } from '../report';
import { UserError } from '../userError';

/** What the rows of one sheet share. */
export interface Table {
  positions: Map<string, number[]>;
  findings: Findings;
  /** Names a row, or one cell of it. */
  placeOf: (line: Line, position?: number) => string;
}

type Parser<T> = (value: string, cell: Cell) => T;

/** What people type in a cell to say that it is empty. */
const NOTHING = /^([-–—]+|n\/a|nil|none|null)$/i;

/** One record of a sheet. Whatever is wrong with it is reported at its cell. */
export class Row<Heading extends string> {
  constructor(
    private readonly table: Table,
    private readonly line: Line,
  ) {}

  get number(): number {
    return this.line.number;
  }

  has(heading: Heading): boolean {
    return this.filled(heading).length > 0;
  }

  /**
   * Parses each cell under a heading. A parser refuses with the rest of a
   * sentence that starts with the cell's value.
   */
  readAll<T>(heading: Heading, parse: Parser<T>): T[] {
    return this.filled(heading).flatMap(({ cell, position }) => {
      try {
        if (cell.fault) {
          throw new UserError(cell.fault);
        }
        return [parse(cell.value, cell)];
      } catch (error) {
        if (!(error instanceof UserError)) {
          throw error;
        }
        this.table.findings.stop(
          this.table.placeOf(this.line, position),
          `${quote(cell.value)} ${error.message}`,
        );
        return [];
      }
    });
  }

  /** Undefined if the cell is empty or was refused. */
  read<T>(heading: Heading, parse: Parser<T>): T | undefined {
    return this.readAll(heading, parse)[0];
  }

  paragraphs(heading: Heading): string {
    return this.read(heading, (_, cell) => cell.text) ?? '';
  }

  /** The cell's text on one line. */
  text(heading: Heading): string {
    return this.paragraphs(heading).replace(/\n+/g, ' ');
  }

  /** Reports an empty cell, saying what belongs in it. */
  need(heading: Heading, what: string): this {
    if (!this.has(heading)) {
      this.stop(heading, `is empty. Fill in ${what}.`);
    }
    return this;
  }

  stop(heading: Heading, message: string): void {
    this.table.findings.stop(this.placeOf(heading), message);
  }

  note(heading: Heading, message: string): void {
    this.table.findings.note(this.placeOf(heading), message);
  }

  private placeOf(heading: Heading): string {
    return this.table.placeOf(
      this.line,
      this.table.positions.get(heading)?.[0],
    );
  }

  private filled(heading: Heading): { cell: Cell; position: number }[] {
    const isName = heading === 'Name' || heading === 'Title';
    return (this.table.positions.get(heading) ?? []).flatMap((position) => {
      const cell = this.line.cells[position];
      return cell && (isName || !NOTHING.test(cell.text))
        ? { cell, position }
        : [];
    });
  }
}
