import type { Reply } from '@rel/domain/api/contract';
import type { BrowseQuery } from '@rel/domain/api/projects';
import { invalid, notFound } from '@rel/domain/failure';
import { distanceKm, type Point } from '@rel/domain/rules/geo';
import { smallPicture } from '@rel/domain/rules/projects';
import type { PageQuery } from '@rel/domain/schemas/fields';
import { type AgentProject, type ListedProject, MINIMUM_ABOVE_MAXIMUM } from '@rel/domain/schemas/project';
import { z } from 'zod';
import type { Context } from '../../context';
import { type Db, decodeCursor, encodeCursor } from '../../database';
import {
  deleteSavedProject,
  findBrowsingAgent,
  findWhereabouts,
  insertSavedProject,
  isOpenToAgent,
  listVerifiedProjects,
} from '../../models/projects/catalogue';
import type { ProjectCore } from '../../models/projects/projects';
import { type Hit, positionSchema, runSearch, type Search } from './search';
import { readCity } from './searchIndex';
import { countFacets, localityMedians } from './statistics';
import { requireProjectRow, toFullProject, toProject } from './views';

const MAX_PINS = 200;

async function originOf(db: Db, agentId: string, { lat, lng, sort }: BrowseQuery): Promise<Point | null> {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== undefined || lng !== undefined)
    throw invalid(lat === undefined ? 'lat' : 'lng', 'A distance needs both lat and lng');
  return sort === 'distance' ? findWhereabouts(db, agentId) : null;
}

function toListed(row: ProjectCore, { matching }: Hit, { savedIds, origin }: Search): ListedProject {
  // Several times quicker than a spread, which tells on a map of 200.
  return Object.assign(toProject(row), {
    cover: row.photos[0] ? smallPicture(row.photos[0]) : null,
    saved: savedIds.has(row.id),
    matching,
    distance_km: origin && Math.round(distanceKm(origin, row) * 10) / 10,
  });
}

export async function browseProjects(
  { db }: Context,
  agentId: string,
  { cursor, limit, ...query }: BrowseQuery & PageQuery,
): Promise<Reply<'GET /projects'>> {
  const { sort, price_min = 0, price_max = Infinity } = query;
  if (price_min > price_max) throw invalid('price_min', MINIMUM_ABOVE_MAXIMUM);
  const after = cursor ? decodeCursor(cursor, positionSchema.extend({ sort: z.literal(sort) })) : null;
  const { city, saved } = await findBrowsingAgent(db, agentId);
  const origin = await originOf(db, agentId, query);
  const search = { ...query, origin, savedIds: new Set(saved), after, limit: limit + 1 };
  const { hits, total } = await readCity(db, city, (index) => runSearch(index, search));

  const page = hits.slice(0, limit);
  const ids = page.map((hit) => hit.id);
  const rows = new Map((await listVerifiedProjects(db, ids)).map((row) => [row.id, row]));
  const last = hits.length > limit ? page.at(-1) : undefined;
  return {
    items: page.flatMap((hit) => {
      const row = rows.get(hit.id);
      return row ? [toListed(row, hit, search)] : [];
    }),
    next_cursor: last ? encodeCursor({ sort, rank: last.rank, id: last.id }) : null,
    total,
  };
}

export async function mapProjects(
  ctx: Context,
  agentId: string,
  query: BrowseQuery,
): Promise<Reply<'GET /projects/map'>> {
  const { items, total } = await browseProjects(ctx, agentId, { ...query, limit: MAX_PINS });
  return { items, total };
}

export async function listFacets({ db }: Context, agentId: string): Promise<Reply<'GET /projects/facets'>> {
  return readCity(db, (await findBrowsingAgent(db, agentId)).city, countFacets);
}

async function requireOpenToAgent({ db }: Context, agentId: string, projectId: string): Promise<void> {
  if (!(await isOpenToAgent(db, projectId, agentId))) throw notFound('Project');
}

export async function showProjectToAgent(
  ctx: Context,
  agentId: string,
  projectId: string,
): Promise<AgentProject> {
  await requireOpenToAgent(ctx, agentId, projectId);
  const row = await requireProjectRow(ctx.db, projectId);
  const [project, medianOf, { saved }] = await Promise.all([
    toFullProject(ctx.db, row),
    readCity(ctx.db, row.city, (index) => localityMedians(index, row)),
    findBrowsingAgent(ctx.db, agentId),
  ]);
  return {
    ...project,
    configurations: project.configurations.map((unit) => ({
      ...unit,
      locality_median_per_sqft: medianOf(unit.type),
    })),
    saved: saved.includes(projectId),
  };
}

export async function saveProject(ctx: Context, agentId: string, projectId: string): Promise<void> {
  await requireOpenToAgent(ctx, agentId, projectId);
  await insertSavedProject(ctx.db, agentId, projectId);
}

export function forgetSavedProject(ctx: Context, agentId: string, projectId: string): Promise<void> {
  return deleteSavedProject(ctx.db, agentId, projectId);
}
