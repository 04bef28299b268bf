import type { Project } from '@rel/domain/schemas/project';
import { Mutex } from 'async-mutex';
import { type Db, forEachYielding } from '../../database';
import { readChangedProjects } from '../../models/projects/catalogue';
import { toProject } from './views';

interface Cache {
  lock: Mutex;
  snapshot: string | null;
  byId: Map<string, { city: string; project: Project }>;
  byCity: Map<string, Project[]>;
  all: Project[];
}

const caches = new WeakMap<Db, Cache>();

async function refresh(db: Db, cache: Cache): Promise<void> {
  const { snapshot, rows } = await readChangedProjects(db, cache.snapshot);
  await forEachYielding(rows, (row) => {
    if (row.verified) cache.byId.set(row.id, { city: row.city, project: toProject(row) });
    else cache.byId.delete(row.id);
  });
  cache.snapshot = snapshot;
  if (!rows.length) return;
  // New arrays, since a request may still hold the old ones.
  cache.all = [];
  cache.byCity = new Map();
  for (const { city, project } of cache.byId.values()) {
    const projects = cache.byCity.get(city) ?? [];
    projects.push(project);
    cache.byCity.set(city, projects);
    cache.all.push(project);
  }
}

/**
 * The verified projects of one city or of all, as last committed by any process. They stay in memory and
 * only changed rows are read: reading them all takes 40 ms for 2,000 and 300 ms for 20,000.
 */
export function verifiedProjects(db: Db, city?: string): Promise<readonly Project[]> {
  const cache: Cache = caches.get(db) ?? {
    lock: new Mutex(),
    snapshot: null,
    byId: new Map(),
    byCity: new Map(),
    all: [],
  };
  caches.set(db, cache);
  return cache.lock.runExclusive(async () => {
    await refresh(db, cache);
    return city === undefined ? cache.all : (cache.byCity.get(city) ?? []);
  });
}
