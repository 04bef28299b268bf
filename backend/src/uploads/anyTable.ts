import fs from 'node:fs/promises';
import { invalid } from '@rel/domain/failure';
import type { SheetProblem } from '@rel/domain/schemas/project';
import { clean, HEADER_SEARCH_ROWS, MAX_CELL_LENGTH, readRows, TOO_MANY_CELLS, tooManyRows } from './table';

const PHONE_LIKE = /(\d[ -]?){10}/;
/** One heading that is recognised outweighs any number that are not. */
const RECOGNISED_WEIGHT = 1000;

interface AnyTable {
  /** As a spreadsheet program numbers it. */
  headerRow: number;
  headings: string[];
  rows: { row: number; cells: string[] }[];
  problems: SheetProblem[];
}

/** Reads a file whose columns are not known beforehand. It blocks: use it in a file reader only. */
export async function readAnyTable(
  path: string,
  recognises: (heading: string) => boolean,
  maxRows: number,
): Promise<AnyTable> {
  function findHeader(rows: string[][]): { index: number; known: number; fields: [] } {
    const scores = rows.slice(0, HEADER_SEARCH_ROWS).map((row) => {
      const cells = row.map(clean).filter(Boolean);
      if (cells.some((cell) => PHONE_LIKE.test(cell))) return 0;
      return cells.length + RECOGNISED_WEIGHT * cells.filter(recognises).length;
    });
    const known = Math.max(0, ...scores);
    return { index: scores.indexOf(known), known, fields: [] };
  }
  const { all } = await readRows(await fs.readFile(path), findHeader, []);
  const { index, known } = findHeader(all);
  if (!known)
    throw invalid('file', 'No header row was found. Use a CSV or xlsx file whose columns have names');
  const readCells = (row: string[] = []): string[] =>
    row.map((cell) => clean(cell.slice(0, MAX_CELL_LENGTH).replace(/[\uD800-\uDBFF]$/, '')));
  const titles = readCells(all[index]);
  const headings = titles.map((title, column) => title || `Column ${column + 1}`);
  const table: AnyTable = { headerRow: index + 1, headings, rows: [], problems: [] };
  for (const [at, raw] of all.entries()) {
    const [row, cells] = [at + 1, readCells(raw)];
    if (at <= index || !cells.some(Boolean) || titles.every((title, column) => title === cells[column]))
      continue;
    if (table.rows.length + table.problems.length === maxRows) throw tooManyRows(maxRows);
    if (cells.slice(titles.length).some(Boolean))
      table.problems.push({ row, column: headings.at(-1) ?? '', message: TOO_MANY_CELLS });
    else table.rows.push({ row, cells });
  }
  if (!table.rows.length && !table.problems.length)
    throw invalid('file', 'There are no rows under the header');
  return table;
}
