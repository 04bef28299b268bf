import { labelKey } from '@rel/domain/rules/configurations';
import { istDay } from '@rel/domain/rules/ist';
import { groupDigits, LAKH, rupeesShort, toBasisPoints } from '@rel/domain/rules/money';
import { LARGE_PRICE_MOVE_PCT, SHEET_HEADINGS, type SheetField } from '@rel/domain/rules/projectSheet';
import { lapseReason } from '@rel/domain/rules/regulator';
import {
  MAX_CONFIGURATIONS,
  MINIMUM_ABOVE_MAXIMUM,
  TOO_MANY_CONFIGURATIONS,
} from '@rel/domain/schemas/project';
import type { KeptProject, SheetProject } from '../../models/projects/sheets';
import type { StoredConfiguration } from '../../models/projects/tables';
import type { Locator } from './placement';
import {
  type Draft,
  type DraftUnit,
  isSameValue,
  type Report,
  rowOf,
  SHARED_FIELDS,
  UNIT_FIELDS,
} from './sheetRows';

const NEEDED_BY_NEW_PROJECT = [
  'name',
  'developer',
  'locality',
  'lat',
  'lng',
  'possession',
  'commission_pct',
  'score',
] as const;
const NEEDED_BY_NEW_UNIT = ['carpet_sqft', 'price_min', 'price_max'] as const;
/** About twice the dearest flats in the city. */
const IMPLAUSIBLE_PER_SQFT = LAKH;

/** A value that a sheet sets. A new configuration is one difference, with the field `label`. */
export interface Difference {
  field: SheetField;
  from: string | number | boolean | null;
  to: string | number | boolean;
  /** The configuration as it will be, and as its row states it. */
  unit?: { merged: StoredConfiguration; stated: DraftUnit };
  warning?: string;
}

export interface Merge {
  row: number;
  kept?: KeptProject;
  project: SheetProject;
  differences: Difference[];
  /** What the sheet states and the project does not take. */
  declined?: Difference;
  /** Why the project loses its verification, if it does. */
  lapse?: string | null;
}

export interface MergeContext {
  now: string;
  /** When today began. */
  midnight: string;
  /** The fields that the sheet has a column for. */
  present: string[];
  place: Locator;
  report: Report;
}

function priceWarning(from: number, to: number): string | undefined {
  const percent = (Math.abs(to - from) * 100) / from;
  if (percent <= LARGE_PRICE_MOVE_PCT) return undefined;
  return `The price ${to > from ? 'rises' : 'falls'} by ${groupDigits(Math.round(percent))} %`;
}

function addUnit({ project, differences, kept }: Merge, stated: DraftUnit, report: Report): void {
  const { row, label, carpet_sqft, price_min, price_max, sold_out } = stated;
  const others = kept?.configurations.map((unit) => unit.label).join(', ');
  for (const field of NEEDED_BY_NEW_UNIT)
    if (stated[field] === undefined && (!kept || label))
      report(
        row,
        field,
        kept
          ? `This is required, since ${label?.label} is new to ${kept.name}, which has ${others}`
          : 'This is required',
      );
  if (!label || !carpet_sqft || !price_min || !price_max) return;
  const merged = { ...label, carpet_sqft, price_min, price_max, sold_out: sold_out ?? false };
  if (project.configurations.push(merged) > MAX_CONFIGURATIONS) report(row, 'label', TOO_MANY_CONFIGURATIONS);
  const warning =
    price_max / carpet_sqft > IMPLAUSIBLE_PER_SQFT
      ? `This is over ${rupeesShort(IMPLAUSIBLE_PER_SQFT)} a sq ft`
      : undefined;
  differences.push({ field: 'label', from: null, to: label.label, unit: { merged, stated }, warning });
}

function changeUnit(
  { differences }: Merge,
  merged: StoredConfiguration,
  stated: DraftUnit,
  report: Report,
): void {
  for (const field of UNIT_FIELDS) {
    const [from, to] = [merged[field], stated[field] ?? merged[field]];
    if (from === to) continue;
    const warning = field.startsWith('price') ? priceWarning(Number(from), Number(to)) : undefined;
    differences.push({ field, from, to, unit: { merged, stated }, warning });
    Object.assign(merged, { [field]: to });
  }
  if (merged.price_min > merged.price_max && stated.price_min !== null && stated.price_max !== null)
    report(stated.row, stated.price_min ? 'price_min' : 'price_max', `${MINIMUM_ABOVE_MAXIMUM}. State both`);
}

function findUnit(
  units: StoredConfiguration[],
  { label, type }: { label: string; type: string },
): StoredConfiguration | undefined {
  return (
    units.find((unit) => unit.label === label) ??
    units.find((unit) => unit.type === type && labelKey(unit.label) === labelKey(label))
  );
}

function relocate({ project }: Merge, draft: Draft, { place, report }: MergeContext): void {
  const { lat, lng, locality } = draft.stated;
  if (lat === null || lng === null || (lat === undefined && lng === undefined && !locality)) return;
  const placement = place({
    lat: lat ?? project.lat,
    lng: lng ?? project.lng,
    locality: locality ?? project.locality,
  });
  if ('problem' in placement)
    return report(rowOf(draft, placement.problem.field), placement.problem.field, placement.problem.message);
  project.city = placement.city;
  if (locality) draft.stated.locality = placement.locality;
}

/** Gives nothing where an error has been reported. */
export function mergeNew(draft: Draft, context: MergeContext): Merge | undefined {
  const { row, regulator_id, stated, units } = draft;
  const { now, present, report } = context;
  const absent = [...NEEDED_BY_NEW_PROJECT, 'label' as const, ...NEEDED_BY_NEW_UNIT].filter(
    (field) => !present.includes(field),
  );
  if (absent.length) {
    const columns = absent.map((field) => SHEET_HEADINGS[field][0]).join(', ');
    return void report(
      row,
      'regulator_id',
      `No project has this number. Check it, or add what a new project needs: ${columns}`,
    );
  }
  const missing = NEEDED_BY_NEW_PROJECT.filter((field) => stated[field] === undefined);
  for (const field of units.length ? missing : [...missing, 'label' as const])
    report(row, field, 'This is required, since no project has this RERA number');
  const { commission_pct, ...fields } = stated;
  // A field is empty or null only in a sheet with errors, of which nothing is saved.
  const project = {
    rera_valid_until: null,
    completed: false,
    ...fields,
    regulator_id,
    commission_bp: toBasisPoints(commission_pct ?? 0),
    configurations: [],
    priced_at: now,
  } as unknown as SheetProject;
  const merge = { row, project, differences: [] };
  for (const unit of units) addUnit(merge, unit, report);
  if (missing.length) return undefined;
  relocate(merge, draft, context);
  return merge;
}

/** A mistyped number is caught by the name and the developer, unless one of them agrees. */
function isAnotherProject({ stated }: Draft, kept: KeptProject): boolean {
  const named = (['name', 'developer'] as const).filter((field) => stated[field]);
  return named.length > 0 && !named.some((field) => isSameValue(stated[field], kept[field]));
}

function changeShared(merge: Merge, { stated }: Draft, kept: KeptProject): void {
  for (const field of SHARED_FIELDS) {
    const from = field === 'commission_pct' ? kept.commission_bp / 100 : kept[field];
    const to = stated[field] ?? from;
    if (to === from || to === null) continue;
    if (field === 'score' && kept.has_factors) {
      merge.declined = {
        field,
        from,
        to: kept.score,
        warning: `The sheet's ${to} is not taken: the five factors give the score`,
      };
      continue;
    }
    const renamed = field === 'name' && !isSameValue(from, to);
    merge.differences.push({
      field,
      from,
      to,
      warning: renamed ? 'This is another name. Check the RERA number' : undefined,
    });
    Object.assign(
      merge.project,
      field === 'commission_pct' ? { commission_bp: toBasisPoints(Number(to)) } : { [field]: to },
    );
  }
}

/** Changes only what the sheet states. Gives nothing where the rows are another project's. */
export function mergeKept(draft: Draft, kept: KeptProject, context: MergeContext): Merge | undefined {
  const { now, report } = context;
  if (isAnotherProject(draft, kept)) {
    const message = `This is the number of ${kept.name}, by ${kept.developer}. Correct it, or rename that project on its page`;
    return void report(rowOf(draft, 'name'), 'regulator_id', message);
  }
  const project = { ...kept, configurations: kept.configurations.map((unit) => ({ ...unit })) };
  const merge: Merge = { row: draft.row, kept, project, differences: [] };
  relocate(merge, draft, context);
  changeShared(merge, draft, kept);
  for (const stated of draft.units) {
    const unit = stated.label && findUnit(project.configurations, stated.label);
    if (unit) changeUnit(merge, unit, stated, report);
    else addUnit(merge, stated, report);
  }
  const repriced = merge.differences.some(({ field }) => field === 'label' || field.startsWith('price'));
  // Once a day is enough, so that importing a sheet again changes nothing.
  const confirmed =
    draft.units.some((unit) => (unit.price_min || unit.price_max) && !unit.sold_out) &&
    kept.priced_at < context.midnight;
  if (repriced || confirmed) project.priced_at = now;
  const dated = merge.differences.find(({ field }) => field === 'rera_valid_until' || field === 'completed');
  if (dated && kept.verified) merge.lapse = lapseReason(project, istDay(now));
  if (dated && merge.lapse) dated.warning = `The project loses its verification. ${merge.lapse}`;
  return merge;
}
