import type { Reply } from '@rel/domain/api/contract';
import type { PageQuery } from '@rel/domain/schemas/fields';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';
import { selectLeads } from './leadRows';
import { decodeCursor, fetchPage } from './paging';
import type { Db } from './tables';
import { NEWEST_LEADS_FIRST } from './workedLeads';

const FEW_BUYERS = 500;
const FEW_PROJECTS = 50;

export type LeadFilter = { phone_digest: string } | { words: string };

const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

/** The ids from which this page can take its leads of these projects. */
function nextLeadsOf(projectIds: string[], { cursor, limit }: PageQuery): RawBuilder<string> {
  const after = cursor && decodeCursor(cursor, z.array(z.string()).length(2));
  return sql`select next.id from unnest(${projectIds}::uuid[]) as project (id), lateral (
    select id from leads where project_id = project.id ${after ? sql`and (created_at, id) < (${sql.join(after)})` : sql``}
    order by created_at desc, id desc limit ${limit + 1}) as next`;
}

/**
 * The leads of a few buyers and projects are looked up. When many match, their leads are so common that
 * walking back from the newest fills a page sooner. Left to choose, the planner walks for a rare match too.
 */
async function matching(db: Db, filter: LeadFilter, page: PageQuery): Promise<RawBuilder<boolean>> {
  if ('phone_digest' in filter) return sql`leads.phone_digest = ${filter.phone_digest}`;
  const { words } = filter;
  const name = sql`lower(buyers.first_name) collate "C"`;
  const isBuyer = sql<boolean>`(${name} >= lower(${words}) and ${name} < lower(${words}) || chr(1114111)
    or buyers.masked_ref = upper(${words}))`;
  const isProject = sql<boolean>`strpos(lower(projects.name), lower(${words})) > 0`;
  const buyers = await db.selectFrom('buyers').select('id').where(isBuyer).limit(FEW_BUYERS).execute();
  const projects = await db
    .selectFrom('projects')
    .select('id')
    .where(isProject)
    .limit(FEW_PROJECTS)
    .execute();
  if (buyers.length === FEW_BUYERS || projects.length === FEW_PROJECTS)
    return sql`(${isBuyer} or ${isProject})`;
  return sql`leads.id = any(array(
    select id from leads where buyer_id = any(${idsOf(buyers)}) union all ${nextLeadsOf(idsOf(projects), page)}))`;
}

export async function pageAllLeads(
  db: Db,
  filter: LeadFilter | null,
  page: PageQuery,
): Promise<Reply<'GET /ops/leads'>> {
  const all = selectLeads(db).select(
    sql<string | null>`(select name from agents where id = leads.agent_id)`.as('agent_name'),
  );
  return fetchPage(filter ? all.where(await matching(db, filter, page)) : all, NEWEST_LEADS_FIRST, page);
}
