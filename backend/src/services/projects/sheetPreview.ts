import { formatIstDate } from '@rel/domain/rules/ist';
import { groupDigits, rupeesExact, rupeesRange } from '@rel/domain/rules/money';
import { SHEET_HEADINGS, type SheetField } from '@rel/domain/rules/projectSheet';
import type { SheetDetail, SheetOutcome } from '@rel/domain/schemas/project';
import type { Difference, Merge } from './sheetMerge';

const MAX_WARNED_SHOWN = 1000;
const MAX_OTHERS_SHOWN = 200;

const heading = (field: SheetField): string => SHEET_HEADINGS[field][0];
const area = (sqft: number): string => `${groupDigits(sqft)} sq ft`;

function show(field: SheetField, value: Difference['to']): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field === 'price_min' || field === 'price_max') return rupeesExact(Number(value));
  if (field === 'possession' || field === 'rera_valid_until') return formatIstDate(value);
  return field === 'carpet_sqft' ? area(Number(value)) : String(value);
}

function describe({ field, from, to, unit, warning }: Difference): SheetDetail {
  const detail = {
    field: heading(field),
    from: from === null ? null : show(field, from),
    to: show(field, to),
    reading: null,
    warning: warning ?? null,
  };
  if (!unit) return detail;
  const { label, type, carpet_sqft, price_min, price_max, sold_out } = unit.merged;
  const { typedArea } = unit.stated;
  const areaReading = typedArea ? `“${typedArea}” is read as ${area(carpet_sqft)}` : null;
  if (field !== 'label')
    return {
      ...detail,
      field: `${label}, ${detail.field}`,
      reading: field === 'carpet_sqft' ? areaReading : null,
    };
  return {
    ...detail,
    field: label,
    to: `${area(carpet_sqft)}, ${rupeesRange(price_min, price_max)}${sold_out ? ', sold out' : ''}`,
    reading: [label !== type && `The type is ${type}`, areaReading].filter(Boolean).join('. ') || null,
  };
}

function toChange({ row, kept, project, differences, declined }: Merge): SheetOutcome['changes'][number] {
  return {
    row,
    name: kept?.name ?? project.name,
    created: !kept,
    columns: kept ? [...new Set(differences.map(({ field }) => heading(field)))] : [],
    details: [...differences, ...(declined ? [declined] : [])].map(describe),
  };
}

/** Projects with a warning come first, so that a long sheet cannot hide one. */
export function listSheetChanges(merges: Merge[]): Pick<SheetOutcome, 'changes' | 'warned'> {
  const isHarmful = ({ differences }: Merge): boolean => differences.some(({ warning }) => warning);
  const isWarned = (merge: Merge): boolean => Boolean(merge.declined) || isHarmful(merge);
  // A score that is not taken does no harm, so it follows the warnings of what is.
  const warned = merges.filter(isWarned).sort((a, b) => Number(!isHarmful(a)) - Number(!isHarmful(b)));
  const others = merges.filter((merge) => merge.differences.length && !isWarned(merge));
  const shown = [...warned.slice(0, MAX_WARNED_SHOWN), ...others.slice(0, MAX_OTHERS_SHOWN)];
  return { changes: shown.map(toChange), warned: warned.length };
}
