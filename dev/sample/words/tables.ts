/** A line of business, such as selling augers or roasting coffee. */
export interface Trade {
  /** The first always applies; any other, to some exhibitors. */
  categories: string[];
  /** How many exhibitors follow it. */
  count: number;
  /** What their names end in. */
  endings: string[];
  /** They all offer the first. */
  products: string[];
  remarks: string[];
}

/** Trades that name and describe themselves in the same voice. */
export interface Sector {
  /** The site that its exhibitors cluster round. */
  heart: string;
  /** How many sites side by side an exhibitor takes, one drawn at random. */
  frontages: number[];
  /** Whether its firms go by initials and coined words, and carry brands. */
  industrial: boolean;
  /** What its names start with, besides places. */
  stems: string[];
  /** First sentences; `*` stands for a list of products. */
  openings: string[];
  closings: string[];
  trades: Trade[];
}

export function list(text: string): string[] {
  return text.trim().split(/,\s+/);
}

export function sentences(text: string): string[] {
  return text.replace(/\s+/g, ' ').match(/\S[^.?]*[.?]/g) ?? [];
}

/** A row on each line, with `|` between its cells. */
export function table(text: string): string[][] {
  const lines = text.trim().split('\n');
  return lines.map((line) => line.split('|').map((cell) => cell.trim()));
}

/** A paragraph each: categories | count | endings, then products, then remarks. */
export function trades(text: string): Trade[] {
  return text.split('\n\n').map((paragraph) => {
    const [[categories, count, endings], [products], [remarks]] =
      table(paragraph);
    return {
      categories: list(categories),
      count: Number(count),
      endings: list(endings),
      products: list(products),
      remarks: sentences(remarks),
    };
  });
}
