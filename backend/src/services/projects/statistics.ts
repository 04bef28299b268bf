import type { Reply } from '@rel/domain/api/contract';
import { localityKey } from '@rel/domain/projects';
import type { CityIndex } from './searchIndex';

type Facets = Reply<'GET /projects/facets'>;

/** A square foot of a flat, of a villa and of land are not comparable. */
const kindOf = (type: string): string => (type === 'Villa' || type === 'Plot' ? type : 'Flat');

function median(values: number[]): number {
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return Math.round(((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2);
}

/** Gives the locality's median price per sq ft for a type, or null when the project has only itself to go by. */
export function localityMedians(
  index: CityIndex,
  project: { id: string; locality: string },
): (type: string) => number | null {
  const locality = index.localities.get(localityKey(project.locality));
  const kinds = new Map<string, { prices: number[]; elsewhere: boolean }>();
  for (const entry of index.entries.values()) {
    if (entry.locality !== locality) continue;
    for (const { type, price_per_sqft } of entry.units) {
      const kind = kinds.get(kindOf(type)) ?? { prices: [], elsewhere: false };
      kind.prices.push(price_per_sqft);
      kind.elsewhere ||= entry.id !== project.id;
      kinds.set(kindOf(type), kind);
    }
  }
  const medians = new Map(
    [...kinds].map(([name, kind]) => [name, kind.elsewhere ? median(kind.prices) : null]),
  );
  return (type) => medians.get(kindOf(type)) ?? null;
}

function tally(counts: Map<string, number>, name: string): void {
  counts.set(name, (counts.get(name) ?? 0) + 1);
}

function inOrder(counts: Map<string, number>, order: (name: string) => string): Facets['localities'] {
  return [...counts]
    .map(([name, count]) => ({ name, count }))
    .sort((a, b) => order(a.name).localeCompare(order(b.name), 'en'));
}

export function countFacets({ entries }: CityIndex): Facets {
  const [localities, types] = [new Map<string, number>(), new Map<string, number>()];
  for (const { locality, units } of entries.values()) {
    tally(localities, locality.name);
    for (const unit of units) if (!unit.sold_out) tally(types, unit.type);
  }
  return {
    localities: inOrder(localities, (name) => name),
    configurations: inOrder(types, (type) => type.replace('1 RK', '0')),
    total: entries.size,
  };
}
