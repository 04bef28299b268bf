import type { EventData, EventType, RouteKey } from '@rel/domain/api/contract';
import { sql } from 'kysely';
import { committedSince } from './changes';
import { compiledOnce } from './compiledOnce';
import type { Db, Trx } from './tables';

/** Every staff member's console. Any other audience of an event is an agent's id. */
export const STAFF = 'staff';
/** Every process of the backend. */
export const SERVICE = 'service';

export type Signal =
  | 'clock.moved'
  | 'sms.queued'
  | 'push.queued'
  | 'dispatch.wanted'
  | 'offers.changed'
  | 'queue.moved'
  | 'session.ended';

export interface OutboxEntry {
  audience: string;
  type: string;
  data: unknown;
}

interface News {
  snapshot: string;
  entries: (OutboxEntry & { age_seconds: number })[];
}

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

const insertEntries = compiledOnce(
  (_db, { json }: { json: string }) => sql`insert into outbox (audience, type, data)
    select audience, type, data from json_to_recordset(${json}::json) as entry (audience text, type text, data json)`,
);

const gathering = new WeakMap<Db, OutboxEntry[]>();

/** Call with the transaction of the cause: the entries go out if and when it commits. */
export async function publish(db: Db, entries: OutboxEntry[]): Promise<void> {
  const gathered = gathering.get(db);
  if (gathered) for (const entry of entries) gathered.push(entry);
  else if (entries.length) await insertEntries(db, { json: JSON.stringify(entries) });
}

/** Writes all that `work` publishes in one statement, at its end. */
export async function publishingOnce<Result>(trx: Trx, work: (trx: Trx) => Promise<Result>): Promise<Result> {
  const entries: OutboxEntry[] = [];
  gathering.set(trx, entries);
  const result = await work(trx);
  gathering.delete(trx);
  await publish(trx, entries);
  return result;
}

const selectNews = compiledOnce(
  (_db, { since }: { since: string | null }) => sql<News>`
    select pg_current_snapshot()::text as snapshot, coalesce(json_agg(json_build_object('audience', audience,
      'type', type, 'data', data, 'age_seconds', extract(epoch from clock_timestamp() - created_at)) order by id), '[]') as entries
    from outbox where ${committedSince(since)}`,
);

/** The entries committed since an earlier snapshot, each exactly once, and the snapshot to pass next time. */
export async function readOutbox(db: Db, since: string | null): Promise<News> {
  return (await selectNews(db, { since }))[0] as News;
}

export async function pruneOutbox(db: Db): Promise<void> {
  await db
    .deleteFrom('outbox')
    .where('created_at', '<', sql<string>`now() - interval '5 minutes'`)
    .execute();
}
