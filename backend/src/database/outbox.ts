import type { EventData, EventType } from '@rel/domain/api/contract';
import { sql, type Transaction } from 'kysely';
import { committedSince } from './expressions';
import type { Db, Tables, Trx } from './tables';

/** Every staff member's console. Besides these three, an audience is agents' ids, with spaces between. */
export const STAFF = 'staff';
export const EVERY_AGENT = 'agents';
/** Every process of the backend. */
export const SERVICE = 'service';

/** Only the process that gives one hears it, and it is not stored: the job's own timer covers a crash. */
const LOCAL_SIGNALS = ['dispatch.wanted', 'push.queued', 'sms.queued'] as const;

export type Signal = (typeof LOCAL_SIGNALS)[number] | 'clock.moved' | 'queue.moved' | 'session.ended';

export interface OutboxEntry {
  audience: string;
  type: string;
  data: unknown;
}

interface News {
  snapshot: string;
  entries: (OutboxEntry & { age_seconds: number })[];
}

/** A socket frame. */
export function frame<Type extends EventType>(
  audience: string,
  type: Type,
  data: EventData<Type>,
): OutboxEntry {
  return { audience, type, data };
}

export function signal(type: Signal, subject = ''): OutboxEntry {
  return { audience: SERVICE, type, data: subject };
}

export function isLocal({ type }: OutboxEntry): boolean {
  return LOCAL_SIGNALS.some((local) => local === type);
}

type Watcher = (entries: OutboxEntry[]) => void;

const watchers = new WeakMap<Db, Watcher[]>();
const gathering = new WeakMap<Db, OutboxEntry[]>();

/** Calls back with what this process has published through `db`, once that is committed. */
export function watchPublished(db: Db, watcher: Watcher): void {
  watchers.set(db, [...(watchers.get(db) ?? []), watcher]);
}

async function store(db: Db, entries: OutboxEntry[]): Promise<void> {
  const shared = entries.filter((entry) => !isLocal(entry));
  if (!shared.length) return;
  await sql`insert into outbox (audience, type, data) select audience, type, data
    from json_to_recordset(${JSON.stringify(shared)}::json) as entry (audience text, type text, data json)`.execute(
    db,
  );
}

function tellWatchers(db: Db, entries: OutboxEntry[]): void {
  for (const watcher of watchers.get(db) ?? []) watcher(entries);
}

/** Call with the transaction of the cause: the entries go out if and when it commits. */
export async function publish(db: Db, entries: OutboxEntry[]): Promise<void> {
  const gathered = gathering.get(db);
  if (gathered) return entries.forEach((entry) => gathered.push(entry));
  await store(db, entries);
  tellWatchers(db, entries);
}

/** Runs `work` in a transaction, which stores all that it publishes in one last statement. */
export async function commitWithOutbox<Result>(
  db: Db,
  work: (trx: Transaction<Tables>) => Promise<Result>,
): Promise<Result> {
  const entries: OutboxEntry[] = [];
  const result = await db.transaction().execute(async (trx) => {
    gathering.set(trx, entries);
    const outcome = await work(trx);
    await store(trx, entries);
    return outcome;
  });
  tellWatchers(db, entries);
  return result;
}

/** The entries committed since an earlier snapshot, each exactly once, and the snapshot to pass next time. */
export async function readOutbox(db: Db, since: string | null): Promise<News> {
  const { rows } = await sql<News>`
    select pg_current_snapshot()::text as snapshot, coalesce(json_agg(json_build_object('audience', audience,
      'type', type, 'data', data, 'age_seconds', extract(epoch from clock_timestamp() - created_at)) order by id), '[]') as entries
    from outbox where ${committedSince(since)}`.execute(db);
  return rows[0] as News;
}

export async function pruneOutbox(db: Db): Promise<void> {
  await db
    .deleteFrom('outbox')
    .where('created_at', '<', sql<string>`now() - interval '5 minutes'`)
    .execute();
}

/** Frames are kept for some minutes, and these may hold an agent's details. */
export async function deleteFrames(trx: Trx, agentId: string, leadIds: string[]): Promise<void> {
  await sql`delete from outbox where audience = ${agentId}
    or (type in ('message.new', 'notice.new') and data ->> 'lead_id' = any(${leadIds}::text[]))`.execute(trx);
}

/** The frames of these notices, and of these leads' chat and notices. */
export async function deleteFramesAbout(trx: Trx, ids: string[]): Promise<void> {
  await sql`delete from outbox where type in ('message.new', 'notice.new')
    and array[data ->> 'id', data ->> 'lead_id'] && ${ids}::text[]`.execute(trx);
}
