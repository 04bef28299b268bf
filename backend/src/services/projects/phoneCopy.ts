import { hash } from 'node:crypto';
import type { Bucket, CatalogueQuery } from '@rel/domain/api/catalogue';
import type { Reply } from '@rel/domain/api/contract';
import { BUCKET_COUNT, bucketOf, DIGEST_LENGTH, EMPTY_DIGEST } from '@rel/domain/rules/catalogue';
import { bestProjects } from '@rel/domain/rules/projectSearch';
import type { Project } from '@rel/domain/schemas/project';
import type { Context } from '../../context';
import { findBrowsingAgent } from '../../models/projects/catalogue';
import { findCostRates } from '../../models/projects/costRates';
import { verifiedProjects } from './catalogue';

/** A phone gets the best 1,000 cards, and up to as many again while they stay within these characters of JSON. */
const KEPT = { atLeast: 1000, atMost: 2000, characters: 2_500_000 };
/** About 50 KB once compressed, which a weak signal carries within the client's timeout. */
const CHARACTERS_PER_REPLY = 400_000;

interface Entry {
  card: Project;
  digest: string;
  size: number;
}

interface SizedBucket extends Bucket {
  size: number;
}

/** What every phone in a city gets. */
interface Shared {
  byId: Map<string, Project>;
  best: Project[][];
  buckets: SizedBucket[];
}

// Projects and cities' arrays are replaced when they change, so neither cache goes stale.
const entries = new WeakMap<Project, Entry>();
const sharedByCity = new WeakMap<readonly Project[], Shared>();

function entryOf(project: Project): Entry {
  let entry = entries.get(project);
  if (!entry) {
    const card = { ...project, photos: project.photos.slice(0, 1) };
    const json = JSON.stringify(card);
    entry = { card, digest: hash('sha256', json, 'base64url'), size: json.length };
    entries.set(project, entry);
  }
  return entry;
}

function toBucket(index: number, projects: Project[]): SizedBucket {
  const held = projects.map(entryOf);
  const digests = held.map(({ digest }) => digest).sort();
  return {
    index,
    digest: held.length ? hash('sha256', digests.join(), 'hex').slice(0, DIGEST_LENGTH) : EMPTY_DIGEST,
    cards: held.map(({ card }) => card),
    size: held.reduce((sum, { size }) => sum + size, 0),
  };
}

function sharedOf(projects: readonly Project[]): Shared {
  let shared = sharedByCity.get(projects);
  if (!shared) {
    const best = Array.from({ length: BUCKET_COUNT }, (): Project[] => []);
    let characters = 0;
    for (const [rank, project] of bestProjects(projects, KEPT.atMost).entries()) {
      characters += entryOf(project).size;
      if (rank >= KEPT.atLeast && characters > KEPT.characters) break;
      best[bucketOf(project.id)]?.push(project);
    }
    const byId = new Map(projects.map((project) => [project.id, project]));
    shared = { byId, best, buckets: best.map((held, index) => toBucket(index, held)) };
    sharedByCity.set(projects, shared);
  }
  return shared;
}

function bucketsWith({ byId, best, buckets }: Shared, wantedIds: string[]): SizedBucket[] {
  const widened = new Map<number, Set<Project>>();
  for (const project of wantedIds.flatMap((id) => byId.get(id) ?? [])) {
    const index = bucketOf(project.id);
    widened.set(index, (widened.get(index) ?? new Set(best[index])).add(project));
  }
  return buckets.map((bucket) => {
    const projects = widened.get(bucket.index);
    return projects ? toBucket(bucket.index, [...projects]) : bucket;
  });
}

/** The buckets in which the phone's copy differs from what it should hold. */
export async function describeCatalogue(
  { db }: Context,
  agentId: string,
  { digests = EMPTY_DIGEST.repeat(BUCKET_COUNT), keep = [] }: CatalogueQuery,
): Promise<Reply<'GET /catalogue'>> {
  const { city, saved } = await findBrowsingAgent(db, agentId);
  const [projects, cost_rates] = await Promise.all([verifiedProjects(db, city), findCostRates(db, city)]);
  const shared = sharedOf(projects);
  const differing = bucketsWith(shared, [...saved, ...keep]).filter(
    ({ index, digest }) => !digests.startsWith(digest, index * DIGEST_LENGTH),
  );
  const buckets: Bucket[] = [];
  let characters = 0;
  for (const { size, ...bucket } of differing) {
    if (characters >= CHARACTERS_PER_REPLY) break;
    buckets.push(bucket);
    characters += size;
  }
  return {
    buckets,
    more: buckets.length < differing.length,
    total: projects.length,
    saved: saved.filter((id) => shared.byId.has(id)).sort(),
    cost_rates,
  };
}
