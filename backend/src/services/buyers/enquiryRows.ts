import { MAX_AREAS } from '@rel/domain/rules/buyers';
import { toConfigurationType } from '@rel/domain/rules/configurations';
import { readBudget, readInstant, readPhone, readTiming, tidyCase } from '@rel/domain/rules/enquiryAnswers';
import {
  COLUMN_LABELS,
  type ColumnField,
  columnKey,
  type ColumnMapping,
  mapColumns,
  usualField,
} from '@rel/domain/rules/enquiryColumns';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import { DAY, later } from '@rel/domain/rules/ist';
import { firstNameOf } from '@rel/domain/rules/registrations';
import { readFlag } from '@rel/domain/rules/spellings';
import { type EnquiryImport, ORIGIN_LENGTHS } from '@rel/domain/schemas/enquiry';
import type { SheetProblem } from '@rel/domain/schemas/project';
import type { EnquiryDraft } from '../../models/buyers/enquiries';
import { readAnyTable } from '../../uploads/anyTable';
import { quote, statedText } from '../../uploads/table';
import type { City } from '../accounts';
import { findCity, tidyNeeds } from './needs';

const MAX_ROWS = 20_000;
const LONGEST_NAME = 60;
const LONGEST_AREA = 80;
const META_HEADINGS = ['created time', 'form id'];

interface ImportSettings {
  source?: string;
  city?: string;
  /** Staff's choices for this file. */
  chosen: ColumnMapping;
  remembered: { source: string; columns: ColumnMapping }[];
  cities: City[];
  now: string;
}

export interface EnquiryRow {
  phone: string;
  needs: ReturnType<typeof tidyNeeds>;
  enquiry: Omit<EnquiryDraft, 'source' | 'fingerprint'>;
  /** Equal for one row however its file was saved. */
  identity: string;
}

type Columns = EnquiryImport['columns'];

const cut = (text: string, length: number): string => [...text].slice(0, length).join('');
const spaced = (text: string): string => text.replaceAll('_', ' ');

function phoneProblem(cell: string): string {
  if (!cell) return 'The mobile number is missing';
  if (/<test lead/i.test(cell)) return "This is Meta's test lead";
  if (/^\d([.,]\d+)?e\+?\d+$/i.test(cell))
    return `A spreadsheet has rounded this number to ${quote(cell)}. Import the file as it was downloaded`;
  return `${quote(cell)} is not a mobile number`;
}

function readAreas(cell: string): string[] | null {
  const areas = spaced(cell)
    .split(/[,;/|]/)
    .map((area) => tidyCase(area.trim()))
    .filter(Boolean);
  return areas.length > MAX_AREAS || areas.some(({ length }) => length > LONGEST_AREA) ? null : areas;
}

/** A form's few answers come again in thousands of rows. */
function memoize<Value>(reader: (cell: string) => Value): (cell: string) => Value {
  const values = new Map<string, Value>();
  return (cell) => {
    if (!values.has(cell)) values.set(cell, reader(cell));
    return values.get(cell) as Value;
  };
}

const ANSWERS = {
  budget: memoize(readBudget),
  configuration: memoize((cell) => toConfigurationType(spaced(cell))),
  areas: memoize(readAreas),
};

/** What cannot be read is noted for the caller, and listed in `unread`. */
function readRow(
  { row, cells }: { row: number; cells: string[] },
  phone: string,
  columns: Columns,
  { cities, city, now }: ImportSettings,
  unread: SheetProblem[],
): EnquiryRow {
  const notes: string[] = [];
  const cellOf = (field: ColumnField): string | undefined =>
    statedText(cells[columns.findIndex((column) => column.field === field)] ?? '');
  function read<Value>(field: ColumnField, reader: (cell: string) => Value | null): Value | undefined {
    const cell = cellOf(field);
    const value = cell?.includes('\ufffd') ? null : cell ? reader(cell) : undefined;
    if (value !== null) return value;
    const column = COLUMN_LABELS[field];
    notes.push(`${column}: ${spaced(cell ?? '')}`);
    unread.push({ row, column, message: `${quote(cell ?? '')} is kept as text` });
    return undefined;
  }

  const full_name = read('name', (cell) => hidePhones(tidyCase(cell), phone));
  const typed = {
    first_name: full_name && cut(firstNameOf(full_name), LONGEST_NAME),
    budget_max: read('budget', ANSWERS.budget),
    config_wanted: read('configuration', ANSWERS.configuration),
    areas: read('areas', ANSWERS.areas),
    timing: read('timing', readTiming),
  };
  const campaign = read('campaign', (cell) => cut(cell, ORIGIN_LENGTHS.campaign)) ?? null;
  const consent =
    read('consent', (cell) => readFlag(cell, ['agreed', 'iagree', 'given'], ['refused'])) ?? null;
  for (const [index, { heading, field }] of columns.entries())
    if (field === 'note' && statedText(cells[index] ?? '')) notes.push(spaced(`${heading}: ${cells[index]}`));

  const time = cellOf('time') ?? '';
  const stated = readInstant(time);
  const identity = JSON.stringify([phone, stated ?? time, campaign, typed, consent, notes]).toLowerCase();
  // A day to come is most likely one with its month first.
  const enquired_at = read('time', () => (stated && stated < later(now, DAY) ? stated : null)) ?? null;
  const statedCity = read('city', (cell) => findCity(cities, cell)?.name ?? null);
  return {
    phone,
    needs: tidyNeeds(cities, { ...typed, city: city ?? statedCity }, phone),
    enquiry: { enquired_at, campaign, consent, asked: { full_name, notes } },
    identity,
  };
}

/** Reads an export of enquiries. It blocks: use it in a file reader only. */
export async function readEnquiries(
  path: string,
  settings: ImportSettings,
): Promise<Pick<EnquiryImport, 'source' | 'columns' | 'errors' | 'unread'> & { rows: EnquiryRow[] }> {
  const table = await readAnyTable(path, (heading) => Boolean(usualField(heading)), MAX_ROWS);
  const keys = table.headings.map(columnKey);
  const source = settings.source || (META_HEADINGS.every((key) => keys.includes(key)) ? 'meta' : 'import');
  const remembered = settings.remembered.find((mapping) => mapping.source === source)?.columns;
  const fields = mapColumns(table.headings, { ...remembered, ...settings.chosen });
  const columns = table.headings.map((heading, index) => ({ heading, field: fields[index] ?? 'ignored' }));
  const outcome = { source, columns, rows: [] as EnquiryRow[], errors: table.problems, unread: [] };

  const phoneColumn = fields.indexOf('phone');
  if (phoneColumn < 0) {
    const message = 'No column is known to hold the mobile number. Choose the one that does';
    return { ...outcome, errors: [{ row: table.headerRow, column: COLUMN_LABELS.phone, message }] };
  }
  for (const line of table.rows) {
    const cell = line.cells[phoneColumn] ?? '';
    const phone = readPhone(cell);
    if (phone) outcome.rows.push(readRow(line, phone, columns, settings, outcome.unread));
    else outcome.errors.push({ row: line.row, column: COLUMN_LABELS.phone, message: phoneProblem(cell) });
  }
  outcome.errors.sort((a, b) => a.row - b.row);
  return outcome;
}
