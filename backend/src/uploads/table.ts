import fs from 'node:fs/promises';
import { Failure, invalid } from '@rel/domain/failure';
import { groupDigits } from '@rel/domain/rules/money';
import type { SheetProblem } from '@rel/domain/schemas/project';
import { decodeHTMLStrict } from 'entities';
import { DELIMITERS, readCsv, readCsvTop } from './csv';
import { readXlsx } from './xlsx';

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
/** With fewer known headings than this, a row is not taken for a header that lacks some. */
const FEWEST_HEADINGS = 2;
export const HEADER_SEARCH_ROWS = 50;
export const MAX_CELL_LENGTH = 1000;
export const TOO_MANY_CELLS =
  'This row has more cells than the header. Put a value that holds a comma in quotation marks';
const MAX_IGNORED_SHOWN = 30;
const LONGEST_QUOTE = 40;

/** Each field's heading, then the others that are accepted for it. */
type Headings<Field extends string> = Record<Field, readonly [string, ...string[]]>;

export interface TableRow<Field extends string> {
  /** As a spreadsheet program numbers it. */
  row: number;
  cells: Record<Field, string>;
}

interface Header<Field extends string> {
  index: number;
  /** The field in each column. */
  fields: (Field | undefined)[];
  known: number;
}

const headingKey = (heading: string): string =>
  heading.toLowerCase().replace(/\((₹|rs\.?|inr)\)|[^a-z\d]/g, '');

export function tooManyRows(maxRows: number): Failure {
  return new Failure(413, 'TOO_LARGE', `The file has more than ${groupDigits(maxRows)} rows`);
}

export function clean(cell = ''): string {
  return decodeHTMLStrict(cell)
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
}

export function quote(cell: string): string {
  return `“${cell.length > LONGEST_QUOTE ? `${[...cell].slice(0, LONGEST_QUOTE).join('')}…` : cell}”`;
}

function findHeader<Field extends string>(rows: string[][], headings: Headings<Field>): Header<Field> {
  const fieldOf = new Map(
    (Object.keys(headings) as Field[]).flatMap((field) =>
      headings[field].map((name) => [headingKey(name), field]),
    ),
  );
  let best: Header<Field> = { index: 0, fields: [], known: 0 };
  for (const [index, row] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const fields = row.map((cell) => fieldOf.get(headingKey(cell)));
    const known = new Set(fields.filter(Boolean)).size;
    if (known > best.known) best = { index, fields, known };
  }
  return best;
}

/** The rows of the tab, or under the delimiter, that shows most of the headings, and the other tabs that show some. */
export async function readRows(
  content: Buffer,
  headerOf: (rows: string[][]) => Header<string>,
  required: string[],
): Promise<{ all: string[][]; otherTabs: string[] }> {
  const signature = content.toString('hex', 0, 4);
  if (signature === OLD_OFFICE_SIGNATURE)
    throw invalid('file', 'This is an .xls file, or it has a password. Save it as .xlsx or CSV, without one');
  if (signature !== ZIP_SIGNATURE) {
    const tried = DELIMITERS.map((delimiter) => ({
      delimiter,
      ...headerOf(readCsvTop(content, delimiter, HEADER_SEARCH_ROWS)),
    }));
    const [best] = tried.sort((a, b) => b.known - a.known);
    return { all: best?.known ? readCsv(content, best.delimiter) : [], otherTabs: [] };
  }
  const [first, ...others] = (await readXlsx(content))
    .map((tab) => ({ ...tab, ...headerOf(tab.rows) }))
    .filter(({ known }) => known >= FEWEST_HEADINGS)
    .sort((a, b) => b.known - a.known);
  const twin = others.find(
    ({ known, fields }) => known === first?.known && required.every((field) => fields.includes(field)),
  );
  if (twin)
    throw invalid('file', `The tabs “${first?.name}” and “${twin.name}” both have these columns. Keep one`);
  return { all: first?.rows ?? [], otherTabs: others.map(({ name }) => name) };
}

function headerProblems<Field extends string>(
  header: Header<Field>,
  headings: Headings<Field>,
  required: Field[],
): SheetProblem[] {
  return (Object.keys(headings) as Field[]).flatMap((field) => {
    const count = header.fields.filter((found) => found === field).length;
    const [column] = headings[field];
    const message = count ? `There is more than one ${column} column` : `The ${column} column is missing`;
    return count === 1 || (!count && !required.includes(field))
      ? []
      : [{ row: header.index + 1, column, message }];
  });
}

interface Table<Field extends string> {
  rows: TableRow<Field>[];
  problems: SheetProblem[];
  /** The fields that have a column. The cells of the others are empty. */
  present: Field[];
  /** The columns, and the tabs like this one, that were not read. */
  ignored: string[];
}

/** Undefined for a cell that is empty, or holds what people type to leave it so. */
export function statedText(cell: string): string | undefined {
  return /^([-–—]*|n\/?a)$/i.test(cell) ? undefined : cell;
}

/** Reads a CSV or xlsx file under any title, with its columns in any order. It blocks: use it in a file reader only. */
export async function readTable<Field extends string>(
  path: string,
  headings: Headings<Field>,
  maxRows: number,
  optional: NoInfer<Field>[] = [],
): Promise<Table<Field>> {
  const fields = Object.keys(headings) as Field[];
  const required = fields.filter((field) => !optional.includes(field));
  const { all, otherTabs } = await readRows(
    await fs.readFile(path),
    (rows) => findHeader(rows, headings),
    required,
  );
  const header = findHeader(all, headings);
  const names = required.map((field) => headings[field][0]).join(', ');
  const columns = required.length < FEWEST_HEADINGS ? `${names} and those of the template` : names;
  if (header.known < FEWEST_HEADINGS)
    throw invalid('file', `No header row was found. Use a CSV or xlsx file with the columns ${columns}`);
  const problems = headerProblems(header, headings, required);
  const rows: TableRow<Field>[] = [];
  const titles = (all[header.index] ?? []).map(clean);
  const ignored = [
    ...otherTabs.map((name) => `the tab “${name}”`),
    ...titles
      .filter((title, index) => title && !header.fields[index])
      .slice(0, MAX_IGNORED_SHOWN)
      .map((title) => `the column ${quote(title)}`),
  ];
  const table = { rows, problems, ignored, present: fields.filter((field) => header.fields.includes(field)) };
  if (problems.length) return table;

  const positions = fields.map((field) => [field, header.fields.indexOf(field)] as const);
  for (const [at, raw] of all.entries()) {
    if (at <= header.index || !raw.some(Boolean)) continue;
    const row = at + 1;
    const texts = raw.map(clean);
    const cells = {} as Record<Field, string>;
    for (const [field, index] of positions) cells[field] = texts[index] ?? '';
    const garbled = fields.find((field) => cells[field].includes('\ufffd'));
    const long = fields.find((field) => cells[field].length > MAX_CELL_LENGTH);
    if (fields.every((field) => !cells[field]) || titles.every((title, index) => title === texts[index]))
      continue;
    if (rows.length + problems.length === maxRows) throw tooManyRows(maxRows);
    if (texts.slice(titles.length).some(Boolean)) {
      problems.push({ row, column: titles.at(-1)?.slice(0, MAX_CELL_LENGTH) ?? '', message: TOO_MANY_CELLS });
    } else if (garbled) {
      const message = 'This holds a character that cannot be read. Save the file as “CSV UTF-8” or as .xlsx';
      problems.push({ row, column: headings[garbled][0], message });
    } else if (long) {
      const message = `This is longer than ${groupDigits(MAX_CELL_LENGTH)} characters`;
      problems.push({ row, column: headings[long][0], message });
    } else rows.push({ row, cells });
  }
  if (!rows.length && !problems.length) throw invalid('file', 'There are no rows under the header');
  return table;
}
