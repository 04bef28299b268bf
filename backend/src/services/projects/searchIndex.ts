import { millis } from '@rel/domain/ist';
import { localityKey } from '@rel/domain/projects';
import type { Project } from '@rel/domain/schemas/project';
import { Mutex } from 'async-mutex';
import { type IndexedRow, readChangedProjects } from '../../models/catalogue';
import type { Db } from '../../models/tables';
import { forEachInTurn } from '../batches';
import { withFigures } from './views';
import { toWords, Vocabulary } from './vocabulary';

export type Unit = Project['configurations'][number];

export interface Locality {
  name: string;
  key: string;
}

/** What filters and sorts need of a verified project. */
export interface Entry {
  id: string;
  locality: Locality;
  score: number;
  possession: number;
  lat: number;
  lng: number;
  units: Unit[];
  words: number[];
}

export class CityIndex {
  readonly entries = new Map<string, Entry>();
  readonly localities = new Map<string, Locality>();
  readonly vocabulary = new Vocabulary();

  apply(row: IndexedRow): void {
    this.vocabulary.release(this.entries.get(row.id)?.words ?? []);
    if (!row.verified) return void this.entries.delete(row.id);
    const key = localityKey(row.locality);
    const locality = this.localities.get(key) ?? { name: row.locality, key };
    this.localities.set(key, locality);
    this.entries.set(row.id, {
      id: row.id,
      locality,
      score: row.score,
      possession: millis(row.possession),
      lat: row.lat,
      lng: row.lng,
      units: withFigures(row),
      words: this.vocabulary.add(toWords(`${row.name} | ${row.developer} | ${row.locality} | ${key}`)),
    });
  }
}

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
