import type { MemberLead, MemberQuery } from '@rel/domain/api/accounts';
import type { LeadsQuery } from '@rel/domain/api/leads';
import type { LeadTab } from '@rel/domain/rules/leadWork';
import { CODE_TRIES } from '@rel/domain/rules/visits';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import { type SelectQueryBuilder, sql } from 'kysely';
import { contains, type Db, fetchPage, hasId, NOW, type Tables } from '../../database';
import { ofMembers } from '../accounts';
import { selectLeads } from './leads';

export const NEWEST_LEADS_FIRST = { keys: ['leads.created_at', 'leads.id'], direction: 'desc' as const };

// Written out, not bound, so that a prepared statement can use the partial index.
export const HELD = sql<boolean>`leads.stage in ('locked', 'visit_done', 'follow_up')`;
const IN_TAB = {
  active: sql<boolean>`${HELD} and leads.source = 'platform'`,
  own: sql<boolean>`${HELD} and leads.source = 'agent_own'`,
  closed: sql<boolean>`leads.stage in ('booked', 'lost')`,
} satisfies Record<LeadTab, unknown>;

const NEXT_FOLLOW_UP = sql<
  string | null
>`(select min(due_at) from follow_ups where lead_id = leads.id and done_at is null)`;
// A first visit stays due until it has an outcome.
const NEXT_DUE = sql<string | null>`least(${NEXT_FOLLOW_UP},
  case when leads.visit_pending and (leads.stage = 'locked' or visit_slot_end > ${NOW}) then visit_slot_start end)`;
const NEXT_DUE_FIRST = {
  keys: [sql`coalesce(${NEXT_DUE}, 'infinity')`, sql`-extract(epoch from leads.created_at)`, 'leads.id'],
  direction: 'asc' as const,
};

const WORK = [
  NEXT_FOLLOW_UP.as('next_follow_up_at'),
  NEXT_DUE.as('next_due_at'),
  sql<number>`${sql.lit(CODE_TRIES)} - leads.wrong_codes`.as('code_tries_left'),
  sql<AgentLead['other_leads']>`(
    select coalesce(json_agg(json_build_object('id', other.id, 'stage', other.stage,
      'project_name', (select name from projects where id = other.project_id)) order by other.created_at, other.id), '[]')
    from leads other where other.buyer_id = leads.buyer_id and other.agent_id = leads.agent_id and other.id <> leads.id)`.as(
    'other_leads',
  ),
  sql<AgentLead['booking']>`(
    select json_build_object('id', id, 'unit_value', unit_value, 'unit_number', unit_number, 'commission', commission)
    from bookings where lead_id = leads.id and stage <> 'cancelled')`.as('booking'),
  sql<AgentLead['handover']>`case when leads.source = 'platform'
    then json_build_object('areas', buyers.areas, 'timing', buyers.timing, 'note', buyers.handover_note) end`.as(
    'handover',
  ),
  sql<number>`(select count(*) from messages where lead_id = leads.id and unread)`.as('unread_messages'),
  sql<string | null>`case when leads.source = 'agent_own'
    then (select valid_until from registrations where lead_id = leads.id and state = 'accepted') end`.as(
    'registered_until',
  ),
];

function leadsOf(
  db: Db,
  agentId: string,
): SelectQueryBuilder<Tables, 'leads' | 'buyers' | 'projects', AgentLead> {
  return selectLeads(db).select(WORK).where('leads.agent_id', '=', agentId);
}

export function findAgentLead(db: Db, agentId: string, id: string): Promise<AgentLead | undefined> {
  return leadsOf(db, agentId).where('leads.id', '=', id).executeTakeFirst();
}

export function pageAgentLeads(db: Db, agentId: string, query: LeadsQuery): Promise<Page<AgentLead>> {
  const inTab = leadsOf(db, agentId).where(IN_TAB[query.tab]);
  const fullName = sql`(select buyer_name from registrations where lead_id = leads.id)`;
  const names = sql`concat_ws(' ', buyers.first_name, buyers.masked_ref, projects.name, ${fullName})`;
  const matching = query.q ? inTab.where(contains(names, query.q)) : inTab;
  return fetchPage(matching, query.tab === 'closed' ? NEWEST_LEADS_FIRST : NEXT_DUE_FIRST, query);
}

export function pageHeldLeads(db: Db, agentId: string, page: PageQuery): Promise<Page<AgentLead>> {
  return fetchPage(leadsOf(db, agentId).where(HELD), NEWEST_LEADS_FIRST, page);
}

/** With `agentId`, true only if the lead is theirs. */
export async function leadExists(db: Db, id: string, agentId?: string): Promise<boolean> {
  const lead = db.selectFrom('leads').select('id').where('id', '=', id);
  return Boolean(await (agentId ? lead.where('agent_id', '=', agentId) : lead).executeTakeFirst());
}

export async function pageMemberLeads(
  db: Db,
  agencyId: string,
  page: MemberQuery,
): Promise<Page<MemberLead>> {
  const theirs = db.selectFrom('leads').select('id').where(ofMembers(agencyId, page.agent_id));
  const { items, next_cursor } = await fetchPage(
    theirs,
    { keys: ['created_at', 'id'], direction: 'desc' },
    page,
  );
  const leads = selectLeads(db)
    .innerJoin('agents', 'agents.id', 'leads.agent_id')
    .select('agents.name as agent_name')
    .where(
      hasId(
        'leads.id',
        items.map(({ id }) => id),
      ),
    )
    .where('agents.agency_id', '=', agencyId)
    .orderBy('leads.created_at', 'desc')
    .orderBy('leads.id', 'desc');
  return { items: await leads.execute(), next_cursor };
}
