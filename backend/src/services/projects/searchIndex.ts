import { Mutex } from 'async-mutex';
import { readChangedProjects } from '../../models/catalogue';
import type { Db } from '../../models/tables';
import { forEachInTurn } from '../batches';
import { CityIndex } from './cityIndex';

const SPARE_SLOTS = 100;

const isMostlyRetired = ({ ids, slots }: CityIndex): boolean => ids.length > 2 * slots.size + SPARE_SLOTS;

class SearchIndex {
  private readonly cities = new Map<string, CityIndex>();
  private readonly turn = new Mutex();
  private snapshot: string | null = null;

  city(name: string): CityIndex {
    const index = this.cities.get(name) ?? new CityIndex();
    this.cities.set(name, index);
    return index;
  }

  read<Result>(db: Db, reader: () => Result): Promise<Result> {
    return this.turn.runExclusive(async () => {
      if ([...this.cities.values()].some(isMostlyRetired)) {
        this.cities.clear();
        this.snapshot = null;
      }
      const { snapshot, rows } = await readChangedProjects(db, this.snapshot);
      await forEachInTurn(rows, (row) => this.city(row.city).apply(row));
      this.snapshot = snapshot;
      return reader();
    });
  }
}

const indexes = new WeakMap<Db, SearchIndex>();

/** Reads this process's index of a city, after it has taken in every write that any process has committed. */
export function readCity<Result>(
  db: Db,
  city: string,
  reader: (index: CityIndex) => Result,
): Promise<Result> {
  const index = indexes.get(db) ?? new SearchIndex();
  indexes.set(db, index);
  return index.read(db, () => reader(index.city(city)));
}
