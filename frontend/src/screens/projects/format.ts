import { groupDigits, rupees, rupeesRange } from '@rel/domain/rules/money';
import type { ListedProject } from '@rel/domain/schemas/project';
import type { CachedProject, CachedUnit } from '../../hooks/useProject';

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

export function typesOf(units: CachedUnit[]): string[] {
  return [...new Set(units.map(({ type }) => type))];
}

export function spanOf(project: CachedProject): Span {
  return spanOfUnits(unitsOnSale(project));
}

export function spanOfUnits(units: CachedUnit[]): Span {
  const prices = units.flatMap((unit) => [unit.price_min, unit.price_max]);
  const earnings = units.map((unit) => unit.est_earning);
  return {
    types: typesOf(units),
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
export function earningLabel({
  earning_min,
  earning_max,
}: Pick<Span, 'earning_min' | 'earning_max'>): string {
  return earning_min === earning_max ? rupees(earning_max) : unbrokenRange(earning_min, earning_max);
}

export function againstMedian(rate: number, median: number): string {
  const percent = Math.round((Math.abs(rate - median) / median) * 100);
  return percent ? `${percent}% ${rate < median ? 'below' : 'above'}` : 'In line with';
}
