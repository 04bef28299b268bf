import { distanceKm, type Point } from '@rel/domain/rules/geo';
import type { OffReason } from '@rel/domain/rules/queue';
import type { QueuePosition } from '@rel/domain/schemas/offer';
import { sql, type UpdateObject } from 'kysely';
import { type Db, hasId, idList, NOW, type Tables, type Trx } from '../../database';
import type { AgentRow } from '../accounts';
import { ANY_LEAD_WAITING, HAS_OFFER } from './passes';
import { HAS_TEST_OFFER } from './testOffers';

const NEAR_PROJECTS = 8;

/** A position, and the sign-in that sent it. */
export type DeviceLocation = Point & { session_id: string };

/** For a query on `agents`. Strictly behind the last agent, even within one millisecond or if the clock steps back. */
const BACK_OF_QUEUE = sql<string>`greatest(${NOW}, (
  select max(queue_joined_at) from agents others where others.taking_leads and others.city = agents.city) + interval '1 millisecond')`;

function columnsOf({ lat, lng, session_id }: DeviceLocation): UpdateObject<Tables, 'agents'> {
  return { last_lat: lat, last_lng: lng, last_located_at: NOW, located_by: session_id };
}

export async function writeQueueEntry(
  trx: Trx,
  agentId: string,
  location: DeviceLocation | undefined,
): Promise<void> {
  await trx
    .updateTable('agents')
    .set({
      taking_leads: true,
      queue_joined_at: sql`case when taking_leads then queue_joined_at else ${BACK_OF_QUEUE} end`,
      misses: 0,
      off_reason: null,
      off_at: null,
      ...(location && columnsOf(location)),
    })
    .where('id', '=', agentId)
    .execute();
}

/** False if the agent was not in it. */
export async function writeQueueExit(trx: Trx, agentId: string, reason: OffReason): Promise<boolean> {
  const { numUpdatedRows } = await trx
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
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Sends agents whose offer has ended to the back, in the order given, each with a new count of misses. */
export async function sendToBack(trx: Trx, agents: { id: string; misses: number }[]): Promise<void> {
  const ids = idList(agents.map(({ id }) => id));
  const index = sql`array_position(${ids}, id)`;
  await sql`
    with recheck as (insert into rechecks (agent_id) select unnest(${ids}))
    update agents set misses = (${agents.map(({ misses }) => misses)}::int[])[${index}],
      queue_joined_at = case when taking_leads then ${BACK_OF_QUEUE} + (${index} - 1) * interval '1 millisecond' end
    where id = any(${ids})`.execute(trx);
}

/** Undefined while the agent is not taking leads, and for a `routine` location from another sign-in than the last. */
export function writeLocation(
  db: Db,
  agentId: string,
  location: DeviceLocation,
  routine: boolean,
): Promise<{ at: string; taken_over: boolean; any_lead_waiting: boolean; has_offer: boolean } | undefined> {
  return (
    db
      // The subquery sees the row as it was, so an agent who has not moved gets no recheck.
      .with(
        'recheck',
        () => sql`(insert into rechecks (agent_id) select id from agents
      where id = ${agentId} and taking_leads and (last_lat, last_lng) <> (${location.lat}, ${location.lng}))`,
      )
      .updateTable('agents')
      .set(columnsOf(location))
      // Their hours may have begun, and be waiting only for this.
      .set(
        'hours_check_at',
        sql`case when off_hours then least(hours_check_at, ${NOW}) else hours_check_at end`,
      )
      .where('id', '=', agentId)
      .where('taking_leads', '=', true)
      .$if(routine, (update) => update.where('located_by', '=', location.session_id))
      .returning([
        sql<string>`last_located_at`.as('at'),

        sql<boolean>`located_by is distinct from (select located_by from agents where id = ${agentId})`.as(
          'taken_over',
        ),
        ANY_LEAD_WAITING.as('any_lead_waiting'),
        sql<boolean>`${HAS_OFFER} or ${HAS_TEST_OFFER}`.as('has_offer'),
      ])
      .executeTakeFirst()
  );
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

type QueueRow = QueuePosition &
  Pick<
    AgentRow,
    'city' | 'last_lat' | 'last_lng' | 'last_located_at' | 'located_by' | 'off_reason' | 'off_at'
  >;

export async function readQueueRow(db: Db, agentId: string): Promise<QueueRow> {
  const { rows } = await sql<QueueRow>`
    select taking_leads, misses, city, last_lat, last_lng, last_located_at, located_by, off_reason, off_at,
      size, nullif(ahead, 0) as position, ${NOW} as server_time
    from agents me, lateral (
      select count(*) as size, count(*) filter (where (queue_joined_at, id) <= (me.queue_joined_at, me.id)) as ahead
      from agents where taking_leads and city = me.city) counts
    where id = ${agentId}`.execute(db);
  return rows[0] as QueueRow;
}

/** `joined` changes with each of the agent's own turns. */
export type RankedAgent = QueuePosition & { id: string; joined: string | null };

/** Ranks each city's queue once, for a broadcast. */
export async function listPositions(db: Db, agentIds: string[]): Promise<RankedAgent[]> {
  const { rows } = await sql<{ now: string; agents: RankedAgent[] }>`
    with ranked as (
      select id, city, row_number() over (partition by city order by queue_joined_at, id) as position from agents where taking_leads),
    sizes as (select city, count(*) as size from ranked group by city)
    select ${NOW} as now, coalesce(json_agg(listed order by position), '[]') as agents from (
      select id, taking_leads, misses, queue_joined_at as joined, position, coalesce(size, 0) as size
      from agents left join sizes using (city) left join ranked using (id) where ${hasId('id', agentIds)}) listed`.execute(
    db,
  );
  return rows.flatMap(({ now, agents }) => agents.map((agent) => Object.assign(agent, { server_time: now })));
}

export async function clearMisses(trx: Trx, agentId: string): Promise<void> {
  await trx.updateTable('agents').set({ misses: 0 }).where('id', '=', agentId).execute();
}
