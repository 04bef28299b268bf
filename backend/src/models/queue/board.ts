import type { DispatchStatus } from '@rel/domain/rules/dispatchCauses';
import type { DispatchState } from '@rel/domain/rules/queue';
import type { Board, Dispatch } from '@rel/domain/schemas/offer';
import { type SelectQueryBuilder, sql } from 'kysely';
import { type Db, NOW, type Tables } from '../../database';
import { IS_PENDING, STAFF_OFFER } from './offers';

export const BOARD_ROWS = 100;

type BoardLead = Omit<Board['waiting'][number], keyof Dispatch>;

const BOARD_LEAD = [
  'leads.visit_slot_start',
  'leads.visit_slot_end',
  'projects.name as project_name',
  'buyers.first_name as buyer_name',
] as const;

const SHOWN_STATE = sql<DispatchState>`case
  when dispatches.state in ('offering', 'withdrawn', 'unverified') then dispatches.state
  when not projects.verified then 'unverified'
  when visit_slot_start <= ${NOW} then 'slot_begun'
  else 'waiting' end`;

function selectDispatches(
  db: Db,
): SelectQueryBuilder<Tables, 'dispatches' | 'leads' | 'projects', DispatchStatus> {
  const queueEmpty = sql<boolean>`(select true from agents where taking_leads and city = projects.city limit 1) is null`;
  return db
    .selectFrom('dispatches')
    .innerJoin('leads', 'leads.id', 'dispatches.lead_id')
    .innerJoin('projects', 'projects.id', 'leads.project_id')
    .select(['reasons', 'since', SHOWN_STATE.as('state'), queueEmpty.as('queue_empty')]);
}

export function findDispatchStatus(db: Db, leadId: string): Promise<DispatchStatus | undefined> {
  return selectDispatches(db).where('lead_id', '=', leadId).executeTakeFirst();
}

export function listWaitingLeads(db: Db): Promise<(DispatchStatus & BoardLead)[]> {
  return selectDispatches(db)
    .innerJoin('buyers', 'buyers.id', 'leads.buyer_id')
    .select(['lead_id', ...BOARD_LEAD])
    .where('dispatches.state', '<>', 'offering')
    .orderBy(sql`visit_slot_start <= ${NOW}`)
    .orderBy('visit_slot_start')
    .orderBy('leads.created_at')
    .limit(BOARD_ROWS)
    .execute();
}

export function listPendingOffers(db: Db): Promise<Board['offers']> {
  return db
    .selectFrom('offers')
    .innerJoin('agents', 'agents.id', 'offers.agent_id')
    .innerJoin('leads', 'leads.id', 'offers.lead_id')
    .innerJoin('projects', 'projects.id', 'leads.project_id')
    .innerJoin('buyers', 'buyers.id', 'leads.buyer_id')
    .select([...STAFF_OFFER, ...BOARD_LEAD])
    .where(IS_PENDING)
    .orderBy('expires_at')
    .orderBy('offers.seq')
    .limit(BOARD_ROWS)
    .execute();
}

export function countBoard(db: Db): Promise<Omit<Board, 'queue' | 'offers' | 'waiting'>> {
  return db
    .selectNoFrom([
      sql<number>`(select count(*) from agents where taking_leads)`.as('queue_size'),
      sql<number>`(select count(*) from offers where ${IS_PENDING})`.as('offer_count'),
      sql<number>`(select count(*) from dispatches where state <> 'offering')`.as('waiting_count'),
      NOW.as('server_time'),
    ])
    .executeTakeFirstOrThrow();
}

export function readVitals(
  db: Db,
): Promise<{ waiting_leads: number; queued_agents: number; outbox_age: number }> {
  return db
    .selectNoFrom([
      sql<number>`(select count(*) from leads where stage = 'offered'
        and not exists (select from offers where lead_id = leads.id and state = 'pending'))`.as(
        'waiting_leads',
      ),
      sql<number>`(select count(*) from agents where taking_leads)`.as('queued_agents'),
      sql<number>`(select coalesce(extract(epoch from ${NOW} - min(created_at)), 0) from deliveries)`.as(
        'outbox_age',
      ),
    ])
    .executeTakeFirstOrThrow();
}
