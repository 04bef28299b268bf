import type { Reply } from '@rel/domain/api/contract';
import type { PageQuery } from '@rel/domain/schemas/fields';
import { type RawBuilder, sql } from 'kysely';
import { selectLeads } from './leadRows';
import { fetchPage } from './paging';
import type { Db } from './tables';
import { NEWEST_LEADS_FIRST } from './workedLeads';

const FEW_BUYERS = 1000;

export type LeadFilter = { phone_digest: string } | { words: string };

/**
 * A few buyers are looked up by id. When there are many, their leads are so common that walking back
 * from the newest fills a page sooner.
 */
async function matching(db: Db, filter: LeadFilter): Promise<RawBuilder<boolean>> {
  if ('phone_digest' in filter) return sql`leads.phone_digest = ${filter.phone_digest}`;
  const { words } = filter;
  const name = sql`lower(buyers.first_name) collate "C"`;
  const isBuyer = sql<boolean>`(${name} >= lower(${words}) and ${name} < lower(${words}) || chr(1114111)
    or buyers.masked_ref = upper(${words}))`;
  const buyers = await db.selectFrom('buyers').select('id').where(isBuyer).limit(FEW_BUYERS).execute();
  const projects = await db
    .selectFrom('projects')
    .select('id')
    .where(sql<boolean>`strpos(lower(name), lower(${words})) > 0`)
    .execute();
  const ofBuyer =
    buyers.length < FEW_BUYERS ? sql`leads.buyer_id = any(${buyers.map(({ id }) => id)})` : isBuyer;
  return sql`(${ofBuyer} or leads.project_id = any(${projects.map(({ id }) => id)}))`;
}

export async function pageAllLeads(
  db: Db,
  filter: LeadFilter | null,
  page: PageQuery,
): Promise<Reply<'GET /ops/leads'>> {
  const all = selectLeads(db).select(
    sql<string | null>`(select name from agents where id = leads.agent_id)`.as('agent_name'),
  );
  return fetchPage(filter ? all.where(await matching(db, filter)) : all, NEWEST_LEADS_FIRST, page);
}
