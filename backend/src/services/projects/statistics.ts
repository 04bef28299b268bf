import type { Reply } from '@rel/domain/api/contract';
import type { EntryPrices } from '../buyers';
import type { CityIndex } from './cityIndex';
import type { Numbering } from './columns';
import type { Cities } from './searchIndex';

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
  const { projects, units, types } = index;
  const inLocality = index.localities.among([project.locality]);
  const kinds = new Map<string, { prices: number[]; elsewhere: boolean }>();
  index.ids.forEach((id, slot) => {
    if (!projects.current.at(slot) || !inLocality[projects.locality.at(slot)]) return;
    for (let unit = index.firstUnit(slot); unit < projects.unitsEnd.at(slot); unit++) {
      const name = kindOf(types.nameOf(units.type.at(unit)));
      const kind = kinds.get(name) ?? { prices: [], elsewhere: false };
      kind.prices.push(units.perSqft.at(unit));
      kind.elsewhere ||= id !== project.id;
      kinds.set(name, kind);
    }
  });
  const medians = new Map(
    [...kinds].map(([name, kind]) => [name, kind.elsewhere ? median(kind.prices) : null]),
  );
  return (type) => medians.get(kindOf(type)) ?? null;
}

function toFacet({ names }: Numbering, counts: number[]): Facets['localities'] {
  // The smallest home goes first.
  const order = (name: string): string => name.replace(/^1 RK$/, '0');
  return names
    .map((name, number) => ({ name, count: counts[number] ?? 0 }))
    .filter(({ count }) => count)
    .sort((a, b) => order(a.name).localeCompare(order(b.name), 'en'));
}

export function countFacets(index: CityIndex): Facets {
  const { projects, units } = index;
  const [byLocality, byType]: [number[], number[]] = [[], []];
  const tally = (counts: number[], number: number, more: number): number =>
    (counts[number] = (counts[number] ?? 0) + more);
  for (const slot of index.slots.values()) {
    tally(byLocality, projects.locality.at(slot), 1);
    for (let unit = index.firstUnit(slot); unit < projects.unitsEnd.at(slot); unit++)
      tally(byType, units.type.at(unit), units.onSale.at(unit));
  }
  return {
    localities: toFacet(index.localities, byLocality),
    configurations: toFacet(index.types, byType),
    total: index.slots.size,
  };
}

export function entryPrices(cities: Cities): EntryPrices {
  const prices: EntryPrices = {};
  for (const index of cities.values()) {
    const { projects, units, types } = index;
    for (const slot of index.slots.values())
      for (let unit = index.firstUnit(slot); unit < projects.unitsEnd.at(slot); unit++) {
        const type = types.nameOf(units.type.at(unit));
        if (units.onSale.at(unit)) prices[type] = Math.min(prices[type] ?? Infinity, units.priceMin.at(unit));
      }
  }
  return prices;
}
