import { toBasisPoints } from '@rel/domain/rules/money';
import { localityKey } from '@rel/domain/rules/projects';
import { SHEET_HEADINGS, type SheetField } from '@rel/domain/rules/projectSheet';
import { MINIMUM_ABOVE_MAXIMUM, projectFields, type SheetProblem } from '@rel/domain/schemas/project';
import { typedProjectFields } from '@rel/domain/schemas/typedProject';
import { z } from 'zod';
import type { SheetProject } from '../../models/projects/projects';
import { readTable, type TableRow } from '../../uploads/table';
import type { City } from '../accounts';
import { projectLocator } from './placement';

/** 20,000 projects of four configurations. */
const MAX_ROWS = 80_000;
const MAX_ERRORS_SHOWN = 1000;
const LONGEST_QUOTE = 40;
const NAMES_NO_PROJECT =
  "This row has no RERA number or developer. Repeat a project's details on each of its rows, and delete totals and notes";
const rowSchema = z.object(typedProjectFields);

/** What each row of a project repeats. */
export const SHARED_FIELDS = [
  'name',
  'developer',
  'locality',
  'lat',
  'lng',
  'possession',
  'commission_pct',
  'score',
] as const;

type Values = z.output<typeof rowSchema>;

/** A project as the sheet gives it, with its first row. */
export interface Draft {
  project: SheetProject;
  first: Values;
  row: number;
}

type Report = (row: number, field: SheetField, message: string) => void;

function quoted(cell: string): string {
  if (!cell) return '';
  return `“${cell.length > LONGEST_QUOTE ? `${[...cell].slice(0, LONGEST_QUOTE).join('')}…` : cell}”: `;
}

function readRow({ row, cells }: TableRow<SheetField>, report: Report): Values | undefined {
  if (!cells.regulator_id && !cells.developer) return void report(row, 'regulator_id', NAMES_NO_PROJECT);
  const { data, error } = rowSchema.safeParse(cells);
  for (const [field, message] of new Map(
    error?.issues.map(({ path, message }) => [path[0] as SheetField, message]),
  ))
    report(row, field, quoted(cells[field]) + message);
  if (data && data.price_min > data.price_max) return void report(row, 'price_min', MINIMUM_ABOVE_MAXIMUM);
  return data;
}

const comparable = (value: string | number): string | number =>
  typeof value === 'string' ? localityKey(value) : value;

function addRow(
  drafts: Map<string, Draft>,
  row: number,
  values: Values & { city: string },
  report: Report,
): void {
  const { type, carpet_sqft, price_min, price_max, commission_pct, ...fields } = values;
  const configuration = { type, carpet_sqft, price_min, price_max, sold_out: false };
  const draft = drafts.get(values.regulator_id);
  if (!draft) {
    const project = {
      ...fields,
      commission_bp: toBasisPoints(commission_pct),
      configurations: [configuration],
    };
    return void drafts.set(values.regulator_id, { project, first: values, row });
  }
  for (const field of SHARED_FIELDS)
    if (comparable(values[field]) !== comparable(draft.first[field]))
      report(row, field, `This differs from row ${draft.row}, which has the same RERA number`);
  const listed = [...draft.project.configurations, configuration];
  const problem = projectFields.configurations.safeParse(listed).error?.issues[0];
  if (problem) return report(row, 'type', problem.message);
  draft.project.configurations = listed;
}

/** The projects of a sheet, one for each RERA number, or else what is wrong with it, in row order. */
export async function readProjectSheet(
  path: string,
  cities: City[],
): Promise<{ drafts: Draft[]; errors: SheetProblem[]; error_count: number }> {
  const { rows, problems } = await readTable(path, SHEET_HEADINGS, MAX_ROWS);
  const report: Report = (row, field, message) =>
    void problems.push({ row, column: SHEET_HEADINGS[field][0], message });
  const place = projectLocator(cities);
  const drafts = new Map<string, Draft>();
  for (const tableRow of rows) {
    const values = readRow(tableRow, report);
    if (!values) continue;
    const placement = place(values);
    if ('problem' in placement) report(tableRow.row, placement.problem.field, placement.problem.message);
    else addRow(drafts, tableRow.row, { ...values, ...placement }, report);
  }
  const errors = problems.sort((a, b) => a.row - b.row).slice(0, MAX_ERRORS_SHOWN);
  return { drafts: errors.length ? [] : [...drafts.values()], errors, error_count: problems.length };
}
