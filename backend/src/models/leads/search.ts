import type { Reply } from '@rel/domain/api/contract';
import type { StaffLeadsQuery } from '@rel/domain/api/leads';
import { addDays, istInstant } from '@rel/domain/rules/ist';
import type { PageQuery } from '@rel/domain/schemas/fields';
import { type RawBuilder, sql } from 'kysely';
import { contains, type Db, decodeKeys, fetchPage } from '../../database';
import { NEWEST_LEADS_FIRST } from './agentLeads';
import { selectLeads } from './leads';
import { IS_OVERDUE, IS_UNATTENDED } from './visits';

const FEW_LEADS = 2000;
const FEW_PROJECTS = 50;

const IN_VIEW = {
  overdue: sql<boolean>`(${IS_OVERDUE} or ${IS_UNATTENDED})`,
  requests: sql<boolean>`leads.buyer_request is not null`,
  unconfirmed: sql<boolean>`leads.visited_at is not null and not leads.visit_confirmed`,
};

type LeadFilter = Omit<StaffLeadsQuery, 'q' | keyof PageQuery> & { phone_digest?: string; words?: string };

function matching({ stage, agent_id, project_id, from, to }: LeadFilter): RawBuilder<boolean> {
  const conditions = [sql`true`];
  // Written into the statement, so that a rare stage gets a plan of its own.
  if (stage) conditions.push(sql`leads.stage = ${sql.lit(stage)}`);
  if (agent_id) conditions.push(sql`leads.agent_id = ${agent_id}`);
  if (project_id) conditions.push(sql`leads.project_id = ${project_id}`);
  if (from) conditions.push(sql`leads.visit_slot_start >= ${istInstant(from)}`);
  if (to) conditions.push(sql`leads.visit_slot_start < ${istInstant(addDays(to, 1))}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

/**
 * The ids among which this page's leads are. A few matches are looked up and sorted. Many are so common
 * that walking back from the newest lead fills a page sooner. Among 100,000 leads this takes at most
 * 6 ms. Always walking takes 400 ms for a rare name, and always looking up takes 1.9 s for a common one.
 */
function candidates(
  words: string,
  filter: LeadFilter,
  projectIds: string[],
  { cursor, limit }: PageQuery,
): RawBuilder<string> {
  const after = cursor && decodeKeys(cursor, NEWEST_LEADS_FIRST.keys.length)[1];
  const next = sql`${after ? sql`(created_at, id) < (${sql.join(after)})` : sql`true`}
    order by created_at desc, id desc limit ${limit + 1}`;
  const wanted = matching(filter);
  const named = sql`starts_with(buyer_name, lower(${words}))`;
  const fewProjects = projectIds.length < FEW_PROJECTS;
  return sql`
    with few as materialized (
      select id, created_at from leads
      where buyer_name >= lower(${words}) and buyer_name < lower(${words}) || chr(1114111) and ${wanted}
      order by buyer_name limit ${sql.lit(FEW_LEADS)})
    (select id from few where (select count(*) from few) < ${sql.lit(FEW_LEADS)} and ${next})
    union all (select id from leads where (select count(*) from few) = ${sql.lit(FEW_LEADS)} and (${named}) is true and ${wanted} and ${next})
    union all select leads.id from buyers join leads on buyer_id = buyers.id where masked_ref = upper(${words})
    union all ${
      fewProjects
        ? sql`select next.id from unnest(${projectIds}::uuid[]) as project (id),
            lateral (select id from leads where project_id = project.id and ${wanted} and ${next}) as next`
        : sql`(select id from leads where (select ${contains(sql`name`, words)} from projects where id = project_id) and ${wanted} and ${next})`
    }`;
}

export async function pageAllLeads(
  db: Db,
  filter: LeadFilter,
  page: PageQuery,
): Promise<Reply<'GET /ops/leads'>> {
  let leads = selectLeads(db)
    .select(sql<string | null>`(select name from agents where id = leads.agent_id)`.as('agent_name'))
    .where(matching(filter));
  if (filter.show !== 'all') leads = leads.where(IN_VIEW[filter.show]);
  if (filter.phone_digest) leads = leads.where('leads.phone_digest', '=', filter.phone_digest);
  // A view has few leads, which the page's candidates would leave out.
  else if (filter.words && filter.show !== 'all')
    leads = leads.where(
      contains(sql`concat_ws(' ', buyers.first_name, buyers.masked_ref, projects.name)`, filter.words),
    );
  else if (filter.words) {
    const named = db
      .selectFrom('projects')
      .select('id')
      .where(contains(sql`name`, filter.words));
    const projectIds = (await named.limit(FEW_PROJECTS).execute()).map(({ id }) => id);
    leads = leads.where(
      sql<boolean>`leads.id = any(array(${candidates(filter.words, filter, projectIds, page)}))`,
    );
  }
  return fetchPage(leads, NEWEST_LEADS_FIRST, page);
}
