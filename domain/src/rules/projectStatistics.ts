import type { Reply } from '../api/contract';
import type { Project } from '../schemas/project';
import { keysOf } from './projectKeys';
import { localityKey } from './projects';

type Facets = Reply<'GET /projects/facets'>;
type Facet = Facets['localities'][number];

function tally(facets: Map<string, Facet>, key: string, name: string): void {
  const facet = facets.get(key);
  if (facet) facet.count++;
  else facets.set(key, { name, count: 1 });
}

function byName(facets: Map<string, Facet>): Facet[] {
  // The smallest home goes first.
  const sortName = ({ name }: Facet): string => (name === '1 RK' ? '0' : name);
  return [...facets.values()].sort((a, b) => sortName(a).localeCompare(sortName(b), 'en'));
}

/** How many projects each locality has, and how many have each configuration on sale. */
export function countFacets(projects: readonly Project[]): Facets {
  const localities = new Map<string, Facet>();
  const types = new Map<string, Facet>();
  for (const project of projects) {
    tally(localities, keysOf(project).locality, project.locality);
    project.configurations.forEach(({ type, sold_out }, index, units) => {
      if (!sold_out && units.findIndex((unit) => unit.type === type && !unit.sold_out) === index)
        tally(types, type, type);
    });
  }
  return { localities: byName(localities), configurations: byName(types), total: projects.length };
}

/** A square foot of a flat, of a villa and of land are not comparable. */
const kindOf = (type: string): string => (type === 'Villa' || type === 'Plot' ? type : 'Flat');

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round(((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2);
}

/** Gives the median price per sq ft of a type's kind in the project's locality, or null if no other project there has one. */
export function localityMedians(
  projects: readonly Project[],
  project: Pick<Project, 'id' | 'locality'>,
): (type: string) => number | null {
  const locality = localityKey(project.locality);
  const kinds = new Map<string, { prices: number[]; inOtherProject: boolean }>();
  for (const { id, configurations } of projects.filter((one) => keysOf(one).locality === locality))
    for (const { type, price_per_sqft } of configurations) {
      const kind = kinds.get(kindOf(type)) ?? { prices: [], inOtherProject: false };
      kind.prices.push(price_per_sqft);
      kind.inOtherProject ||= id !== project.id;
      kinds.set(kindOf(type), kind);
    }
  const medians = new Map(
    [...kinds].map(([name, { prices, inOtherProject }]) => [name, inOtherProject ? median(prices) : null]),
  );
  return (type) => medians.get(kindOf(type)) ?? null;
}

/** The lowest price on sale, by configuration. */
export function entryPrices(projects: readonly Project[]): Record<string, number> {
  const prices = new Map<string, number>();
  for (const { configurations } of projects)
    for (const { type, price_min, sold_out } of configurations)
      if (!sold_out && price_min < (prices.get(type) ?? Infinity)) prices.set(type, price_min);
  return Object.fromEntries(prices);
}
