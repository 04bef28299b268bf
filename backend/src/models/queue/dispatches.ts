import { type Selectable, sql } from 'kysely';
import { advisoryLock, type Db, hasId, type Tables, type Trx } from '../../database';

export type DispatchRow = Selectable<Tables['dispatches']>;

/**
 * Only its holder makes offers or acts on a lead for operations, which keeps turn order strict across
 * processes. Agents do not need it: an offer's state changes only under the lock on its agent's row.
 */
export function lockQueue(trx: Trx): Promise<void> {
  return advisoryLock(trx, 'queue');
}

export function findDispatch(db: Db, leadId: string): Promise<Pick<DispatchRow, 'state'> | undefined> {
  return db.selectFrom('dispatches').select('state').where('lead_id', '=', leadId).executeTakeFirst();
}

/** For a lead that enters the queue or has a new slot. A paused one stays paused. */
export async function openDispatch(trx: Trx, leadId: string): Promise<void> {
  await sql`insert into dispatches (lead_id) values (${leadId}) on conflict (lead_id) do update
    set skip_count = 0, state = case dispatches.state when 'waiting' then 'ready' else dispatches.state end`.execute(
    trx,
  );
}

export async function deleteDispatch(trx: Trx, leadId: string): Promise<void> {
  await trx.deleteFrom('dispatches').where('lead_id', '=', leadId).execute();
}

export async function setDispatchState(
  trx: Trx,
  leadIds: string[],
  state: DispatchRow['state'],
): Promise<void> {
  await trx.updateTable('dispatches').set({ state, reasons: [] }).where(hasId('lead_id', leadIds)).execute();
}

export function listDispatchesAt(
  db: Db,
  projectIds: string[],
): Promise<Pick<DispatchRow, 'lead_id' | 'state'>[]> {
  return db
    .selectFrom('dispatches')
    .innerJoin('leads', 'leads.id', 'lead_id')
    .select(['lead_id', 'state'])
    .where(hasId('project_id', projectIds))
    .execute();
}

/** These agents may have become able to take a waiting lead. */
export async function insertRechecks(db: Db, agentIds: string[]): Promise<void> {
  await sql`insert into rechecks (agent_id) select unnest(${agentIds}::uuid[])`.execute(db);
}

export async function hasRecheck(db: Db, agentIds: string[]): Promise<boolean> {
  return Boolean(
    await db
      .selectFrom('rechecks')
      .select('id')
      .where(hasId('agent_id', agentIds))
      .limit(1)
      .executeTakeFirst(),
  );
}

export async function pruneSkips(db: Db, before: string): Promise<void> {
  const firstKept = sql<number>`coalesce(
    (select seq from skips where created_at >= ${before} order by seq limit 1), (select last_value + 1 from turn_seq))`;
  await db.deleteFrom('skips').where('seq', '<', firstKept).execute();
}
