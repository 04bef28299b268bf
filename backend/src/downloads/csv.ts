import { stringify } from 'csv-stringify/sync';

export type Cell = string | number | null;

/** Excel would drop the leading zeros of these, or show them as 7.0E+11. */
const DIGITS_AT_RISK = /^(?:0\d+|\d{12,}|\d+e\d+)$/i;

const LINES = { record_delimiter: 'windows', quoted_match: /[\r\n]/ } as const;

/**
 * For a person to open: Excel reads it as UTF-8, and no text is run as a formula or turned into a number.
 * `columns` are the headings, each with what its cell holds. `continued` gives further rows of the same file.
 */
export function spreadsheetCsv<Row>(
  columns: Record<string, (row: Row) => Cell>,
  rows: Row[],
  { continued = false } = {},
): string {
  const cells = Object.values(columns);
  const lines = rows.map((row) => cells.map((cell) => cell(row)));
  return stringify(continued ? lines : [Object.keys(columns), ...lines], {
    ...LINES,
    bom: !continued,
    escape_formulas: true,
    // A formula that is only a quoted string is the one way to mark a CSV cell as text.
    cast: {
      string: (text) => (DIGITS_AT_RISK.test(text) ? { value: `="${text}"`, escape_formulas: false } : text),
    },
  });
}

/** For a program to read: RFC 4180, with every value exactly as given. */
export function plainCsv(rows: Cell[][]): string {
  return stringify(rows, LINES);
}
