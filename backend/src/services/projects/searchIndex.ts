import type { Db } from '../../database';
import { type IndexedRow, readChangedProjects } from '../../models/projects/catalogue';
import { CityIndex } from './cityIndex';
import { mirror } from './mirror';

const SPARE_SLOTS = 100;

export type Cities = Map<string, CityIndex>;

function indexOf(cities: Cities, city: string): CityIndex {
  const index = cities.get(city) ?? new CityIndex();
  cities.set(city, index);
  return index;
}

export const readCities = mirror<IndexedRow, Cities>({
  readChanges: readChangedProjects,
  empty: () => new Map(),
  apply: (cities, row) => indexOf(cities, row.city).apply(row),
  needsRebuild: (cities) =>
    [...cities.values()].some(({ ids, slots }) => ids.length > 2 * slots.size + SPARE_SLOTS),
});

export function readCity<Result>(
  db: Db,
  city: string,
  reader: (index: CityIndex) => Result,
): Promise<Result> {
  return readCities(db, (cities) => reader(indexOf(cities, city)));
}
