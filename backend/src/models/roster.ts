import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { RosterAgent } from '@rel/domain/schemas/offer';
import { HELD_STAGES } from '@rel/domain/stages';
import { type SelectQueryBuilder, sql } from 'kysely';
import { HAS_OFFER } from './dispatches';
import { fetchPage } from './paging';
import type { Db, Tables, Trx } from './tables';

export interface RosterFilter {
  name?: string;
  digits?: string;
  show: 'all' | 'taking_leads' | 'suspended';
}

function selectRoster(db: Db): SelectQueryBuilder<Tables, 'agents', RosterAgent> {
  const openLeads = sql<number>`(select count(*) from leads where agent_id = agents.id and stage = any(${HELD_STAGES}))`;
  return db
    .selectFrom('agents')
    .select(['id', 'name', 'phone', 'city', 'status', 'suspended_reason', 'taking_leads', 'queue_joined_at'])
    .select(['last_located_at as located_at', 'misses', 'created_at'])
    .select([HAS_OFFER.as('has_offer'), openLeads.as('open_leads')])
    .where('status', '<>', 'deleted')
    .$narrowType<Pick<RosterAgent, 'phone' | 'status'>>();
}

export function findRosterAgent(db: Db, id: string): Promise<RosterAgent | undefined> {
  return selectRoster(db).where('id', '=', id).executeTakeFirst();
}

export function pageRoster(db: Db, filter: RosterFilter, page: PageQuery): Promise<Page<RosterAgent>> {
  let query = selectRoster(db);
  if (filter.name) query = query.where(sql<boolean>`strpos(lower(name), lower(${filter.name})) > 0`);
  if (filter.digits) query = query.where(sql<boolean>`strpos(phone, ${filter.digits}) > 0`);
  if (filter.show === 'taking_leads') query = query.where('taking_leads', '=', true);
  if (filter.show === 'suspended') query = query.where('status', '=', 'suspended');
  return fetchPage(query, { keys: [sql`lower(name)`, 'id'], direction: 'asc' }, page);
}

export function listFrontOfQueue(db: Db, limit: number): Promise<RosterAgent[]> {
  return selectRoster(db)
    .where(sql<boolean>`taking_leads`)
    .orderBy('city')
    .orderBy('queue_joined_at')
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** A reason suspends, and null restores. */
export async function writeSuspension(trx: Trx, id: string, reason: string | null): Promise<void> {
  await trx
    .updateTable('agents')
    .set({ status: reason === null ? 'active' : 'suspended', suspended_reason: reason })
    .where('id', '=', id)
    .execute();
}
