import type { CallInput } from '@rel/domain/api/contract';
import type { Point } from '@rel/domain/rules/geo';
import { formatIstMonth } from '@rel/domain/rules/ist';
import { rupeesRange, rupeesShort } from '@rel/domain/rules/money';
import { localityKey, type ProjectSort } from '@rel/domain/rules/projects';
import { formatUnitTypes } from '../format';

export interface Criteria {
  locality?: string[];
  config?: string[];
  price_min?: number;
  price_max?: number;
  score_min?: number;
  possession_by?: string;
}

export type Budget = Pick<Criteria, 'price_min' | 'price_max'>;

/** `from` is held in memory only, and only while the list is sorted by distance. */
export interface Order {
  sort: ProjectSort;
  from?: Point;
}

export type ResultsQuery = NonNullable<CallInput<'GET /projects/map'>['query']>;

export interface CriteriaProps {
  criteria: Criteria;
  onChange(changes: Criteria | ((before: Criteria) => Criteria)): void;
}

export function formatBudget({ price_min, price_max }: Budget): string | undefined {
  if (price_max === undefined) return price_min === undefined ? undefined : `From ${rupeesShort(price_min)}`;
  return price_min === undefined ? `Up to ${rupeesShort(price_max)}` : rupeesRange(price_min, price_max);
}

export function formatPossession(by: string, today: string): string {
  return by <= today ? 'Now' : `By ${formatIstMonth(by)}`;
}

interface Facet {
  name: string;
  blank: Criteria;
  /** What its chip says, if it is on. */
  summary(criteria: Criteria, today: string): string | undefined;
}

export const FACETS = {
  locality: {
    name: 'Locality',
    blank: { locality: undefined },
    summary: ({ locality: [first, ...rest] = [] }) => (rest.length ? `${first} +${rest.length}` : first),
  },
  config: {
    name: 'Configuration',
    blank: { config: undefined },
    summary: ({ config }) => config && formatUnitTypes(config),
  },
  price: { name: 'Price', blank: { price_min: undefined, price_max: undefined }, summary: formatBudget },
  score: {
    name: 'Score',
    blank: { score_min: undefined },
    summary: ({ score_min }) => (score_min ? `Score ${score_min}+` : undefined),
  },
  possession: {
    name: 'Possession',
    blank: { possession_by: undefined },
    summary: ({ possession_by }, today) =>
      possession_by &&
      formatPossession(possession_by, today).replace(/^./, (first) => `Possession ${first.toLowerCase()}`),
  },
} satisfies Record<string, Facet>;

export type FacetKey = keyof typeof FACETS;
export const FACET_KEYS = Object.keys(FACETS) as FacetKey[];

export function isOn(key: FacetKey, criteria: Criteria): boolean {
  return Object.keys(FACETS[key].blank).some((field) => criteria[field as keyof Criteria] !== undefined);
}

export function sameChoice(key: FacetKey, one: Criteria, other: Criteria): boolean {
  return (Object.keys(FACETS[key].blank) as (keyof Criteria)[]).every((field) => one[field] === other[field]);
}

/** Sorted, and absent when empty, so that the same filter always has the same query key. */
export function toFilterValue(values: string[]): string[] | undefined {
  return values.length ? [...values].sort() : undefined;
}

export function sameLocalities(chosen: string[] = [], areas: string[]): boolean {
  const keys = (names: string[]): string => [...new Set(names.map(localityKey))].sort().join();
  return chosen.length > 0 && keys(chosen) === keys(areas);
}
