import type { EventData, EventType, RouteKey } from '@rel/domain/api/contract';
import { sql } from 'kysely';
import type { Db } from './tables';

/** Every staff member's console. Any other audience of an event is an agent's id. */
export const STAFF = 'staff';
/** Every process of the backend. */
export const SERVICE = 'service';

export type Signal =
  'clock.moved' | 'delivery.queued' | 'dispatch.wanted' | 'offer.made' | 'queue.moved' | 'session.ended';

export interface OutboxEntry {
  audience: string;
  type: string;
  data: unknown;
}

type AgedEntry = OutboxEntry & { age_seconds: number };

export function event<Type extends EventType>(
  audience: string,
  type: Type,
  data: EventData<Type>,
): OutboxEntry {
  return { audience, type, data };
}

/** Tells open screens to fetch these routes again. */
export function stale(audience: string, ...routes: RouteKey[]): OutboxEntry {
  return event(audience, 'data.stale', { routes });
}

export function signal(type: Signal, subject = ''): OutboxEntry {
  return { audience: SERVICE, type, data: subject };
}

/** Call with the transaction of the cause: the entries go out if and when it commits. */
export async function publish(db: Db, entries: OutboxEntry[]): Promise<void> {
  if (!entries.length) return;
  await sql`insert into outbox (audience, type, data)
    select audience, type, data
    from json_to_recordset(${JSON.stringify(entries)}::json) as entry (audience text, type text, data json)`.execute(
    db,
  );
}

/**
 * The entries committed since an earlier snapshot, and the snapshot to pass next time. Ids commit out
 * of order, so "after the last id" would lose some; a snapshot gives each exactly once.
 */
export async function readOutbox(
  db: Db,
  since: string | null,
): Promise<{ snapshot: string; entries: AgedEntry[] }> {
  const earlier = sql`${since}::text::pg_snapshot`;
  const entries = sql<AgedEntry[]>`(
    select coalesce(json_agg(json_build_object('audience', audience, 'type', type, 'data', data,
      'age_seconds', extract(epoch from clock_timestamp() - created_at)) order by id), '[]')
    from outbox
    where txid >= pg_snapshot_xmin(${earlier}) and txid < pg_snapshot_xmax(pg_current_snapshot())
      and not pg_visible_in_snapshot(txid, ${earlier}))`;
  return db
    .selectNoFrom([sql<string>`pg_current_snapshot()::text`.as('snapshot'), entries.as('entries')])
    .executeTakeFirstOrThrow();
}

export async function pruneOutbox(db: Db): Promise<void> {
  await db
    .deleteFrom('outbox')
    .where('created_at', '<', sql<string>`now() - interval '5 minutes'`)
    .execute();
}
