import { formatIstMonth } from '@rel/domain/rules/ist';
import { groupDigits, rupees, rupeesRange } from '@rel/domain/rules/money';
import type { ListedProject } from '@rel/domain/schemas/project';
import type { CachedProject, CachedUnit } from '../../hooks/useProject';
import { mapsLink } from '../../services/directions';
import { serverUrl } from '../../services/origin';

export type Span = ListedProject['matching'];

export function projectCount(count: number): string {
  return `${groupDigits(count)} ${count === 1 ? 'project' : 'projects'}`;
}

export function squareFeet(area: number): string {
  return `${groupDigits(area)} sq ft`;
}

/** "2, 3 BHK, Villa": "BHK" is said once for each run of flats. */
export function formatUnitTypes(types: string[]): string {
  return types.join(', ').replace(/ BHK(?=, [\d.]+ BHK)/g, '');
}

export function isSoldOut({ configurations }: Pick<CachedProject, 'configurations'>): boolean {
  return configurations.every((unit) => unit.sold_out);
}

/** The configurations on sale, or all of them once none is. */
export function unitsOnSale(project: CachedProject): CachedUnit[] {
  return project.configurations.filter((unit) => !unit.sold_out || isSoldOut(project));
}

export function spanOf(project: CachedProject): Span {
  const units = unitsOnSale(project);
  const prices = units.flatMap((unit) => [unit.price_min, unit.price_max]);
  const earnings = units.map((unit) => unit.est_earning);
  return {
    types: units.map((unit) => unit.type),
    price_min: Math.min(...prices),
    price_max: Math.max(...prices),
    earning_min: Math.min(...earnings),
    earning_max: Math.max(...earnings),
  };
}

/** May break onto a second line only after its dash. */
function unbrokenRange(min: number, max: number): string {
  return rupeesRange(min, max).replace(/ (?!₹)/g, '\u00a0');
}

export function formatPrices({ price_min, price_max }: Pick<Span, 'price_min' | 'price_max'>): string {
  return unbrokenRange(price_min, price_max);
}

/** One figure is exact; only a range is shortened. */
export function earningLabel({ earning_min, earning_max }: Span): string {
  return earning_min === earning_max ? rupees(earning_max) : unbrokenRange(earning_min, earning_max);
}

export function againstMedian(rate: number, median: number): string {
  const percent = Math.round((Math.abs(rate - median) / median) * 100);
  return percent ? `${percent}% ${rate < median ? 'below' : 'above'}` : 'In line with';
}

/** What a buyer is sent. It must never hold the commission or an earning. */
export function buyerSummary(project: CachedProject): string {
  const units = project.configurations.map(
    (unit) =>
      `• ${unit.type}, ${squareFeet(unit.carpet_sqft)}: ${unit.sold_out ? 'sold out' : formatPrices(unit)}`,
  );
  return [
    [project.name, `${project.locality}, by ${project.developer}`],
    units,
    [
      `Possession: ${formatIstMonth(project.possession)}`,
      project.verified && `RERA number: ${project.regulator_id}`,
      `Location: ${mapsLink(project)}`,
      project.brochure && `Brochure: ${serverUrl(project.brochure)}`,
    ],
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
