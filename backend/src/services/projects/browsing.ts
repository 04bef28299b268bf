import type { Reply } from '@rel/domain/api/contract';
import type { BrowseQuery } from '@rel/domain/api/projects';
import { invalid, notFound } from '@rel/domain/failure';
import type { Point } from '@rel/domain/rules/geo';
import { MAX_PINS, searchProjects } from '@rel/domain/rules/projectSearch';
import { countFacets, localityMedians } from '@rel/domain/rules/projectStatistics';
import { id, type PageQuery } from '@rel/domain/schemas/fields';
import { type AgentProject, MINIMUM_ABOVE_MAXIMUM } from '@rel/domain/schemas/project';
import { z } from 'zod';
import type { Context } from '../../context';
import { type Db, decodeCursor, encodeCursor, transact } from '../../database';
import { emit } from '../../events';
import {
  deleteSavedProject,
  findBrowsingAgent,
  findWhereabouts,
  insertSavedProject,
  isOpenToAgent,
} from '../../models/projects/catalogue';
import { verifiedProjects } from './catalogue';
import { requireProjectRow, toFullProject } from './views';

export const sortKeySchema = z.object({ rank: z.number(), id });

async function findOrigin(db: Db, agentId: string, { lat, lng, sort }: BrowseQuery): Promise<Point | null> {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== undefined || lng !== undefined)
    throw invalid(lat === undefined ? 'lat' : 'lng', 'A distance needs both lat and lng');
  return sort === 'distance' ? findWhereabouts(db, agentId) : null;
}

export async function browseProjects(
  { db }: Context,
  agentId: string,
  { cursor, limit, ...query }: BrowseQuery & PageQuery,
): Promise<Reply<'GET /projects'>> {
  const { sort, price_min = 0, price_max = Infinity } = query;
  if (price_min > price_max) throw invalid('price_min', MINIMUM_ABOVE_MAXIMUM);
  const after = cursor ? decodeCursor(cursor, sortKeySchema.extend({ sort: z.literal(sort) })) : null;
  const { city, saved } = await findBrowsingAgent(db, agentId);
  const origin = await findOrigin(db, agentId, query);
  const search = { ...query, origin, savedIds: new Set(saved) };
  const { items, total, next } = searchProjects(await verifiedProjects(db, city), search, { after, limit });
  return { items, next_cursor: next && encodeCursor({ sort, ...next }), total };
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
  const { city } = await findBrowsingAgent(db, agentId);
  return countFacets(await verifiedProjects(db, city));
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
  const [project, cityProjects, { saved }] = await Promise.all([
    toFullProject(ctx.db, row),
    verifiedProjects(ctx.db, row.city),
    findBrowsingAgent(ctx.db, agentId),
  ]);
  const medianOf = localityMedians(cityProjects, row);
  return {
    ...project,
    configurations: project.configurations.map((unit) => ({
      ...unit,
      locality_median_per_sqft: medianOf(unit.type),
    })),
    saved: saved.includes(projectId),
  };
}

export async function setProjectSaved(
  ctx: Context,
  agent_id: string,
  id: string,
  saved: boolean,
): Promise<void> {
  if (saved) await requireOpenToAgent(ctx, agent_id, id);
  await transact(ctx, async (trx) => {
    await (saved ? insertSavedProject : deleteSavedProject)(trx, agent_id, id);
    await emit(trx, 'project.saved', { agent_id });
  });
}
