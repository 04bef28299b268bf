import type { DispatchState } from '@rel/domain/queue';
import type { Board, Dispatch } from '@rel/domain/schemas/offer';
import { type SelectQueryBuilder, sql } from 'kysely';
import { NOW } from './clock';
import { IS_PENDING, OFFER_RECORD } from './offers';
import type { Db, Tables } from './tables';

export const BOARD_ROWS = 100;

/** A dispatch before it is put in words. */
export type Standing = Omit<Dispatch, 'cause'> & { queue_empty: boolean };
type BoardLead = Omit<Board['waiting'][number], keyof Dispatch>;

const BOARD_LEAD = [
  'visit_slot_start',
  'visit_slot_end',
  'projects.name as project_name',
  'buyers.first_name as buyer_name',
] as const;

const SHOWN_STATE = sql<DispatchState>`case
  when dispatches.state in ('offering', 'withdrawn', 'unverified') then dispatches.state
  when not projects.verified then 'unverified'
  when visit_slot_start <= ${NOW} then 'slot_begun'
  else 'waiting' end`;

function selectStandings(db: Db): SelectQueryBuilder<Tables, 'dispatches' | 'leads' | 'projects', Standing> {
  const queueEmpty = sql<boolean>`(select true from agents where taking_leads and city = projects.city limit 1) is null`;
  return db
    .selectFrom('dispatches')
    .innerJoin('leads', 'leads.id', 'dispatches.lead_id')
    .innerJoin('projects', 'projects.id', 'leads.project_id')
    .select(['reasons', 'since', SHOWN_STATE.as('state'), queueEmpty.as('queue_empty')]);
}

export function findStanding(db: Db, leadId: string): Promise<Standing | undefined> {
  return selectStandings(db).where('lead_id', '=', leadId).executeTakeFirst();
}

export function listWaitingLeads(db: Db): Promise<(Standing & BoardLead)[]> {
  return selectStandings(db)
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
    .select([...OFFER_RECORD, ...BOARD_LEAD, 'agents.name as agent_name'])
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
