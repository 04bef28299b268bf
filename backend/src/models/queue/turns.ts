import type { LeadFate, Slot } from '@rel/domain/rules/queue';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Lead } from '@rel/domain/schemas/lead';
import type { LeadTrail, Turn } from '@rel/domain/schemas/offer';
import { sql } from 'kysely';
import { type Db, fetchPage, NOW } from '../../database';
import { selectLeads } from '../leads';
import { openToAgent } from '../projects';
import { STAFF_OFFER } from './offers';

const MAX_SKIPS_SHOWN = 500;

type TurnRow = Pick<
  Turn,
  'id' | 'at' | 'outcome' | 'skip_reason' | 'missed' | 'after_hours' | 'drive_minutes' | 'drive_approx'
> &
  Slot & { seq: number; lead_id: string; agent_id: string };

const TURNS = sql<TurnRow>`(
  select id, seq, lead_id, agent_id, sent_at as at, state as outcome, null::text as skip_reason, missed, drive_minutes, drive_approx,
    visit_slot_start, visit_slot_end, after_hours, released, closed
  from offers
  union all
  select id, seq, lead_id, agent_id, created_at, 'skipped', reason, false, drive_minutes, drive_approx, visit_slot_start, visit_slot_end,
    false, false, false
  from skips)`;

const LEAD_FATE = sql<LeadFate | null>`case when outcome <> 'accepted' then null
  when released then 'released' when closed then 'closed'
  when leads.stage in ('booked', 'lost') then leads.stage else 'held' end`;

export function pageTurns(db: Db, agentId: string, page: PageQuery): Promise<Page<Turn>> {
  const turns = db
    .selectFrom(TURNS.as('turns'))
    .innerJoin('leads', 'leads.id', 'turns.lead_id')
    .innerJoin('projects', 'projects.id', 'leads.project_id')
    .select(['turns.id', 'at', 'outcome', 'skip_reason', 'missed', 'drive_minutes', 'drive_approx'])
    .select([
      'turns.visit_slot_start',
      'turns.visit_slot_end',
      'est_earning',
      'projects.name as project_name',
      'locality',
    ])
    .select(
      sql<
        string | null
      >`case when outcome = 'accepted' and leads.agent_id = turns.agent_id then leads.id end`.as('lead_id'),
    )
    .select(['after_hours', LEAD_FATE.as('lead_fate')])
    .where('turns.agent_id', '=', agentId)
    .where(openToAgent(agentId));
  return fetchPage(turns, { keys: ['turns.seq'], direction: 'desc' }, page);
}

export function listOffersOfLead(db: Db, leadId: string): Promise<LeadTrail['offers']> {
  return db
    .selectFrom('offers')
    .innerJoin('agents', 'agents.id', 'offers.agent_id')
    .select(STAFF_OFFER)
    .where('lead_id', '=', leadId)
    .orderBy('seq')
    .execute();
}

export async function listSkipsOfLead(db: Db, leadId: string): Promise<LeadTrail['skips']> {
  const newest = await db
    .selectFrom('skips')
    .innerJoin('agents', 'agents.id', 'skips.agent_id')
    .select(['skips.id', 'agent_id', 'agents.name as agent_name', 'reason', 'drive_minutes', 'drive_approx'])
    .select('skips.created_at as at')
    .where('lead_id', '=', leadId)
    .orderBy('seq', 'desc')
    .limit(MAX_SKIPS_SHOWN)
    .execute();
  return newest.reverse();
}

export function findTrailLead(
  db: Db,
  leadId: string,
): Promise<(Lead & Pick<LeadTrail, 'version' | 'agent_name' | 'server_time'>) | undefined> {
  return selectLeads(db)
    .leftJoin('agents', 'agents.id', 'leads.agent_id')
    .select(['leads.version', 'agents.name as agent_name', NOW.as('server_time')])
    .where('leads.id', '=', leadId)
    .executeTakeFirst();
}
