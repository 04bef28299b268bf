import { labelKey } from '@rel/domain/rules/configurations';
import { localityKey } from '@rel/domain/rules/projects';
import { SHEET_HEADINGS, type SheetField } from '@rel/domain/rules/projectSheet';
import {
  listedTwice,
  MAX_CONFIGURATIONS,
  MINIMUM_ABOVE_MAXIMUM,
  type SheetProblem,
  TOO_MANY_CONFIGURATIONS,
} from '@rel/domain/schemas/project';
import { typedProjectFields } from '@rel/domain/schemas/typedProject';
import type { z } from 'zod';
import { quote, readTable, statedText, type TableRow } from '../../uploads/table';
import type { City } from '../accounts';
import { type Locator, projectLocator, withoutAddress } from './placement';

/** 20,000 projects of four configurations. */
const MAX_ROWS = 80_000;
const MAX_ERRORS_SHOWN = 1000;
const NO_NUMBER =
  "This row has no RERA number. Repeat it on each of a project's rows, and delete totals and notes";

/** The regulator files areas in square metres, and plots are often sold in square yards. */
const HEADINGS = {
  ...SHEET_HEADINGS,
  carpet_sqm: [
    'Carpet sq m',
    'Carpet area sq m',
    'Carpet area sq mtr',
    'Carpet area sq metres',
    'Carpet area sq meters',
  ],
  carpet_sqyd: ['Carpet sq yd', 'Carpet area sq yd', 'Carpet area sq yards'],
} as const;
type Column = keyof typeof HEADINGS;
const OPTIONAL = (Object.keys(HEADINGS) as Column[]).filter((column) => column !== 'regulator_id');

/** What any row of a project may state, and its other rows may only repeat. */
export const SHARED_FIELDS = [
  'name',
  'developer',
  'locality',
  'lat',
  'lng',
  'possession',
  'commission_pct',
  'score',
  'rera_valid_until',
  'completed',
] as const;
export const UNIT_FIELDS = ['carpet_sqft', 'price_min', 'price_max', 'sold_out'] as const;
export type SharedField = (typeof SHARED_FIELDS)[number];

/** A field is absent where its cell is empty, and null where its error has been reported. */
type Stated<Field extends SheetField> = {
  [Name in Field]?: z.output<(typeof typedProjectFields)[Name]> | null;
};

export interface DraftUnit extends Stated<'label' | (typeof UNIT_FIELDS)[number]> {
  row: number;
  /** Kept where the area was converted or rounded. */
  typedArea?: string;
}

/** What a sheet states of one project. */
export interface Draft {
  regulator_id: string;
  row: number;
  stated: Stated<SharedField>;
  /** The row that first states a field, where that is not the project's first. */
  laterRows?: Partial<Record<SharedField, number>>;
  units: DraftUnit[];
}

export type Report = (row: number, field: SheetField, message: string) => void;

export function reportTo(problems: SheetProblem[]): Report {
  return (row, field, message) => void problems.push({ row, column: SHEET_HEADINGS[field][0], message });
}

/** By row, then in the template's order of columns. */
export function firstErrors(problems: SheetProblem[]): SheetProblem[] {
  const columns: string[] = Object.values(SHEET_HEADINGS).map(([heading]) => heading);
  return problems
    .sort((a, b) => a.row - b.row || columns.indexOf(a.column) - columns.indexOf(b.column))
    .slice(0, MAX_ERRORS_SHOWN);
}

export const rowOf = (draft: Draft, field: SharedField): number => draft.laterRows?.[field] ?? draft.row;

function areaCell({ carpet_sqft, carpet_sqm, carpet_sqyd }: Record<Column, string>): string {
  const inUnit = (cell: string, unit: string): string | undefined =>
    statedText(/^[^a-z]*\d$/i.test(cell) ? `${cell} ${unit}` : cell);
  return statedText(carpet_sqft) ?? inUnit(carpet_sqm, 'sq m') ?? inUnit(carpet_sqyd, 'sq yd') ?? '';
}

function readCells<Field extends SheetField>(
  { row, cells }: TableRow<Column>,
  fields: readonly Field[],
  report: Report,
): Stated<Field> {
  const stated: Partial<Record<SheetField, unknown>> = {};
  for (const field of fields) {
    const cell = statedText(cells[field]);
    if (cell === undefined) continue;
    const { data = null, error } = typedProjectFields[field].safeParse(cell);
    if (error) report(row, field, `${quote(cell)}: ${error.issues.at(-1)?.message}`);
    stated[field] = data;
  }
  return stated as Stated<Field>;
}

function readShared(tableRow: TableRow<Column>, place: Locator, report: Report): Stated<SharedField> {
  const stated = readCells(tableRow, SHARED_FIELDS, report);
  const { lat, lng, locality } = stated;
  if (locality) stated.locality = withoutAddress(locality);
  if (typeof lat !== 'number' || typeof lng !== 'number') return stated;
  const placement = place({ lat, lng, locality: locality ?? '' });
  if (!('problem' in placement)) return locality ? { ...stated, locality: placement.locality } : stated;
  report(tableRow.row, placement.problem.field, placement.problem.message);
  return { ...stated, lat: null, lng: null };
}

function readUnit(tableRow: TableRow<Column>, report: Report): DraftUnit | undefined {
  const { row, cells } = tableRow;
  const stated = readCells(tableRow, ['label', ...UNIT_FIELDS], report);
  if (!Object.keys(stated).length) return undefined;
  const unit: DraftUnit = { row, ...stated };
  if (unit.label === undefined) report(row, 'label', 'Name the configuration that this row is for');
  if (unit.carpet_sqft && cells.carpet_sqft.replace(',', '') !== String(unit.carpet_sqft))
    unit.typedArea = cells.carpet_sqft;
  if (!unit.price_min || !unit.price_max || unit.price_min <= unit.price_max) return unit;
  report(row, 'price_min', MINIMUM_ABOVE_MAXIMUM);
  return { ...unit, price_min: null, price_max: null };
}

export const isSameValue = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'string' && typeof b === 'string' && localityKey(a) === localityKey(b));

function addShared(draft: Draft, row: number, stated: Stated<SharedField>, report: Report): void {
  for (const field of SHARED_FIELDS) {
    const [value, earlier] = [stated[field], draft.stated[field]];
    if (value === undefined || (value === null && earlier !== undefined)) continue;
    if (earlier === undefined || earlier === null) {
      Object.assign(draft.stated, { [field]: value });
      draft.laterRows = { ...draft.laterRows, [field]: row };
    } else if (!isSameValue(value, earlier))
      report(row, field, `This differs from row ${rowOf(draft, field)}, which has the same RERA number`);
  }
}

export interface ProjectSheet {
  drafts: Draft[];
  /** The first of them, in row order. */
  errors: SheetProblem[];
  error_count: number;
  present: string[];
  ignored: string[];
}

/** What a sheet states of each RERA number, and all that is wrong with it whatever is stored. */
export async function readProjectSheet(path: string, cities: City[]): Promise<ProjectSheet> {
  const { rows, problems, present, ignored } = await readTable(path, HEADINGS, MAX_ROWS, OPTIONAL);
  const [report, place] = [reportTo(problems), projectLocator(cities)];
  const drafts = new Map<string, Draft>();
  const labelsSeen = new Set<string>();
  for (const tableRow of rows) {
    const { row, cells } = tableRow;
    cells.carpet_sqft = areaCell(cells);
    const { regulator_id } = readCells(tableRow, ['regulator_id'], report);
    if (regulator_id === undefined) report(row, 'regulator_id', NO_NUMBER);
    // A total or a note, whose other cells mean nothing.
    if (regulator_id === undefined && !cells.developer && !cells.label) continue;
    const [stated, unit] = [readShared(tableRow, place, report), readUnit(tableRow, report)];
    if (!regulator_id) continue;
    const draft = drafts.get(regulator_id) ?? { regulator_id, row, stated, units: [] };
    if (draft.row < row) addShared(draft, row, stated, report);
    drafts.set(regulator_id, draft);
    if (unit?.label) {
      const key = `${regulator_id} ${labelKey(unit.label.label)}`;
      if (labelsSeen.has(key)) {
        report(row, 'label', listedTwice(unit.label.label));
        continue;
      }
      labelsSeen.add(key);
    }
    if (unit && draft.units.length > MAX_CONFIGURATIONS) report(row, 'label', TOO_MANY_CONFIGURATIONS);
    else if (unit) draft.units.push(unit);
  }
  return {
    drafts: [...drafts.values()],
    errors: firstErrors(problems),
    error_count: problems.length,
    present: present.map((column) => (column.startsWith('carpet') ? 'carpet_sqft' : column)),
    ignored,
  };
}
