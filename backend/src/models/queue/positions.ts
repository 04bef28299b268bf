import { distanceKm, type Point } from '@rel/domain/rules/geo';
import type { OffReason } from '@rel/domain/rules/queue';
import { sql, type UpdateObject } from 'kysely';
import { type Changes, committedSince, type Db, idList, NOW, type Tables, type Trx } from '../../database';
import type { AgentRow } from '../accounts';
import { ANY_LEAD_WAITING } from './dispatches';

const NEAR_PROJECTS = 8;
const SWITCH_COLUMNS = [
  'city',
  'last_lat',
  'last_lng',
  'last_located_at',
  'located_by',
  'off_reason',
  'off_at',
] as const;

/** A position, and the sign-in that sent it. */
export type Fix = Point & { session_id: string };

/** An agent's own part in the queue, which others' moves leave alone. */
export interface Standing {
  id: string;
  city: string;
  /** In microseconds, or null while not taking leads. */
  joined: number | null;
  misses: number;
}

export type StandingChanges = Changes<Standing> & { now: string };

/** For a query on `agents`. Strictly behind the last agent, even within one millisecond or if the clock steps back. */
const BACK_OF_QUEUE = sql<string>`greatest(${NOW}, (
  select max(queue_joined_at) from agents others where others.taking_leads and others.city = agents.city) + interval '1 millisecond')`;

function columnsOf({ lat, lng, session_id }: Fix): UpdateObject<Tables, 'agents'> {
  return { last_lat: lat, last_lng: lng, last_located_at: NOW, located_by: session_id };
}

export async function joinQueue(trx: Trx, agentId: string, fix: Fix | undefined): Promise<void> {
  await trx
    .updateTable('agents')
    .set({
      taking_leads: true,
      queue_joined_at: sql`case when taking_leads then queue_joined_at else ${BACK_OF_QUEUE} end`,
      misses: 0,
      off_reason: null,
      off_at: null,
      ...(fix && columnsOf(fix)),
    })
    .where('id', '=', agentId)
    .execute();
}

export async function leaveQueue(trx: Trx, agentId: string, reason: OffReason): Promise<void> {
  await trx
    .updateTable('agents')
    .set({
      taking_leads: false,
      queue_joined_at: null,
      last_lat: null,
      last_lng: null,
      last_located_at: null,
      located_by: null,
      off_reason: reason,
      off_at: NOW,
    })
    .where('id', '=', agentId)
    .where('taking_leads', '=', true)
    .execute();
}

/** Sends agents to the back in the order given, each with a new count of misses. */
export async function sendToBack(trx: Trx, agents: { id: string; misses: number }[]): Promise<void> {
  const ids = idList(agents.map(({ id }) => id));
  const index = sql`array_position(${ids}, id)`;
  await sql`
    update agents set misses = (${agents.map(({ misses }) => misses)}::int[])[${index}],
      queue_joined_at = case when taking_leads then ${BACK_OF_QUEUE} + (${index} - 1) * interval '1 millisecond' end
    where id = any(${ids})`.execute(trx);
}

/** Undefined while the agent is not taking leads, and for a `routine` fix from another sign-in than the last. */
export function writeLocation(
  db: Db,
  agentId: string,
  fix: Fix,
  routine: boolean,
): Promise<{ at: string; taken_over: boolean; any_lead_waiting: boolean } | undefined> {
  return db
    .updateTable('agents')
    .set(columnsOf(fix))
    .where('id', '=', agentId)
    .where('taking_leads', '=', true)
    .$if(routine, (update) => update.where('located_by', '=', fix.session_id))
    .returning([
      sql<string>`last_located_at`.as('at'),
      // A subquery sees the row as it was before the update.
      sql<boolean>`located_by is distinct from (select located_by from agents where id = ${agentId})`.as(
        'taken_over',
      ),
      ANY_LEAD_WAITING.as('any_lead_waiting'),
    ])
    .executeTakeFirst();
}

export function readSwitch(
  db: Db,
  agentId: string,
): Promise<Pick<AgentRow, (typeof SWITCH_COLUMNS)[number]>> {
  return db.selectFrom('agents').select(SWITCH_COLUMNS).where('id', '=', agentId).executeTakeFirstOrThrow();
}

/** One statement, so that `now` is the time at which the queue stood so. */
export async function readStandings(db: Db, since: string | null): Promise<StandingChanges> {
  const { rows } = await sql<StandingChanges>`
    select pg_current_snapshot()::text as snapshot, ${NOW} as now, coalesce(json_agg(changed order by joined), '[]') as rows
    from (
      select id, city, misses, case when taking_leads then (extract(epoch from queue_joined_at) * 1e6)::bigint end as joined
      from agents where ${since ? committedSince(since, 'standing_txid') : sql`true`}) changed`.execute(db);
  return rows[0] as StandingChanges;
}

/** The index takes a degree of longitude for as long as one of latitude, so it gives a few to choose from. */
export async function nearestVerifiedProject(db: Db, city: string, from: Point): Promise<Point | undefined> {
  const near = await db
    .selectFrom('projects')
    .select(['lat', 'lng'])
    .where(sql<boolean>`verified`)
    .where('city', '=', city)
    .orderBy(sql`point(lng, lat) <-> point(${from.lng}, ${from.lat})`)
    .limit(sql.lit(NEAR_PROJECTS))
    .execute();
  return near.sort((a, b) => distanceKm(from, a) - distanceKm(from, b))[0];
}
