import type { Point } from '@rel/domain/rules/geo';
import type { SkipReason, WaitReason } from '@rel/domain/rules/queue';
import type { Traffic } from '@rel/domain/rules/traffic';
import type { BusyTime } from '@rel/domain/rules/visits';
import { type RawBuilder, sql } from 'kysely';
import { type Db, NOW, type Trx } from '../../database';
import { IS_FIXED_VISIT } from '../leads';
import { IS_OFF_HOURS } from './offerHours';

/** Agents who hold an offer or are off hours are read, and so named in a trail, only from this many places at the front. */
const NAMED_PLACES = 20;
/** What one pass takes on for waiting leads, so that it holds the queue's lock for only some milliseconds. */
export const RECHECKS_PER_PASS = 100;
const WALKS_AGAIN_PER_PASS = 20;
/** With no lead waiting, rechecks are only cleared, and that takes the lock, so it is done in bulk. */
const RECHECKS_WORTH_CLEARING = 1000;

/** `ready` leads have not been down the queue yet. `all` adds the waiting ones. */
export type PassScope = 'ready' | 'all';

/** One consistent view of what a pass decides on. Leads are in slot order and agents in turn order. */
export interface QueueView {
  now: string;
  leads: DueLead[];
  agents: Candidate[];
  /** `any_off_hours` counts the agents that the view leaves out too. */
  cities: Record<string, { traffic: Traffic | null; any_off_hours: boolean | null }>;
  /** How many free agents of each city were asked for. Fewer means that its queue has no more. */
  depth: number;
  /** Counts the busy agents that the view leaves out too. */
  pending_offers: number;
  waiting_leads: number;
  walk_again_due: boolean;
  recheck_ids: number[];
}

export interface DueLead {
  id: string;
  city: string;
  project: Point & { id: string };
  starts_ms: number;
  ends_ms: number;
  /** False for a waiting lead that is held only against the agents in `rechecks`. */
  whole_queue: boolean;
  reasons: WaitReason[];
  walk_again_ms: number | null;
  skip_count: number;
  barred: string[];
}

export interface Candidate extends Point {
  id: string;
  city: string;
  joined_ms: number;
  busy: boolean;
  off_hours: boolean;
  /** Within the front of the queue that was asked for, rather than only a recheck from further back. */
  at_front: boolean;
  recheck: boolean;
  visits: BusyTime[] | null;
}

export interface Skip {
  lead_id: string;
  agent_id: string;
  reason: SkipReason;
  drive_minutes: number | null;
  drive_approx: boolean;
}

export type OfferDraft = Omit<Skip, 'reason'> & { traffic_minutes: number };

export interface LeadOutcome {
  lead_id: string;
  state: 'offering' | 'waiting';
  reasons: WaitReason[];
  walk_again_at: string | null;
}

const epochMs = (column: string): unknown => sql`(date_part('epoch', ${sql.ref(column)}) * 1000)::bigint`;

/** For a query on `agents`. A subquery, unlike `exists`, is never planned as a scan of all offers. */
export const HAS_OFFER = sql<boolean>`((select true from offers where agent_id = agents.id and state = 'pending') is not null)`;

/**
 * `offset 0`, here and below, forces a lookup by id. A plan made while a table is young scans it, and is
 * kept: without the hint, `recordPass` takes 1.4 ms instead of 0.8 with under 2,000 leads.
 */
const offerable = (states: RawBuilder<unknown>): RawBuilder<unknown> => sql`
  (select * from dispatches where ${states} offset 0) dispatches,
  lateral (select * from leads where id = lead_id offset 0) leads,
  lateral (select * from projects where id = project_id offset 0) projects
  where projects.verified and visit_slot_start > ${NOW}`;
const READY = sql`state = 'ready'`;
const WALK_AGAIN = sql`state = 'waiting' and walk_again_at <= ${NOW}`;
export const ANY_LEAD_WAITING = sql<boolean>`exists (select from ${offerable(sql`state = 'waiting'`)})`;

const HAS_WORK = {
  ready: sql<boolean>`exists (select from ${offerable(READY)})`,
  all: sql<boolean>`exists (select from rechecks offset ${sql.lit(RECHECKS_WORTH_CLEARING)})
    or (exists (select from rechecks) and ${ANY_LEAD_WAITING}) or exists (select from ${offerable(WALK_AGAIN)})`,
};

/** A look without the lock, so that the many wakes with nothing to do cost one statement. */
export async function hasDispatchWork(db: Db, scope: PassScope): Promise<boolean> {
  return (await db.selectNoFrom(HAS_WORK[scope].as('work')).executeTakeFirstOrThrow()).work;
}

/**
 * Reads two free agents for each lead that needs the whole queue, and `spare` more. With `spare` as a
 * parameter, PostgreSQL planned a quarter of the calls afresh, each for 2 ms under the queue's lock.
 */
export async function viewQueue(trx: Trx, spare: number, scope: PassScope = 'ready'): Promise<QueueView> {
  const all = sql.lit(scope === 'all');
  const front = sql`select id from agents where taking_leads and city = due_cities.city`;
  // Only the index agents_in_hours has this order. Stepping over 50,000 who are off hours would take 70 ms.
  const free = sql`${front} and off_hours < true and not ${IS_OFF_HOURS} and not ${HAS_OFFER} order by off_hours, queue_joined_at, id`;
  const { rows } = await sql<QueueView>`
    with again as (select lead_id from ${offerable(WALK_AGAIN)} and ${all} order by walk_again_at limit ${sql.lit(WALKS_AGAIN_PER_PASS)}),
    batch as (select * from rechecks where ${all} and (not ${ANY_LEAD_WAITING}
      or agent_id in (select agent_id from rechecks order by id limit ${sql.lit(RECHECKS_PER_PASS)}))),
    due as (
      select leads.id, projects.city, leads.created_at, reasons, skip_count,
        ${READY} or lead_id in (select lead_id from again) as whole_queue,
        json_build_object('id', projects.id, 'lat', projects.lat, 'lng', projects.lng) as project,
        ${epochMs('visit_slot_start')} as starts_ms, ${epochMs('visit_slot_end')} as ends_ms,
        ${epochMs('walk_again_at')} as walk_again_ms,
        array(select agent_id from offers where lead_id = leads.id and bars_agent
          union all select agent_id from stage_changes where lead_id = leads.id and agent_id is not null) as barred
      from ${offerable(sql`${READY} or (state = 'waiting' and ${all})`)}),
    depth as (select count(*) * 2 + ${sql.lit(spare)} as depth from due where whole_queue),
    wanted as (
      select id, true as at_front, false as recheck
      from (select distinct city from due where whole_queue) due_cities, lateral (
        (${free} limit (select depth from depth))
        union all (${front} order by queue_joined_at, id limit ${sql.lit(NAMED_PLACES)})) front
      union all select agent_id, false, true from batch where exists (select from due where not whole_queue)),
    candidates as (
      select agents.id, city, last_lat as lat, last_lng as lng, ${epochMs('queue_joined_at')} as joined_ms,
        at_front, recheck, ${HAS_OFFER} as busy, ${IS_OFF_HOURS} as off_hours,
        (select json_agg(json_build_object('project_id', project_id,
          'starts_ms', ${epochMs('visit_slot_start')}, 'ends_ms', ${epochMs('visit_slot_end')}))
          from leads where agent_id = agents.id and ${IS_FIXED_VISIT} and visit_slot_end > ${NOW}) as visits
      from (select id, bool_or(at_front) as at_front, bool_or(recheck) as recheck from wanted group by id) merged,
        lateral (select * from agents where id = merged.id and taking_leads offset 0) agents)
    select ${NOW} as now, (select depth from depth),
      (select coalesce(json_agg(due order by starts_ms, created_at, id), '[]') from due) as leads,
      (select coalesce(json_agg(candidates order by joined_ms, id), '[]') from candidates) as agents,
      (select coalesce(json_object_agg(name, json_build_object('traffic', traffic, 'any_off_hours',
        (select off_hours from agents where taking_leads and city = cities.name order by off_hours desc limit 1))), '{}')
        from cities where name in (select city from due)) as cities,
      (select count(*) from offers where state = 'pending') as pending_offers,
      (select count(*) from dispatches where state = 'waiting') as waiting_leads,
      exists (select from ${offerable(WALK_AGAIN)}) as walk_again_due,
      (select coalesce(json_agg(id), '[]') from batch) as recheck_ids`.execute(trx);
  return rows[0] as QueueView;
}

/** Returns the ids of the new offers. */
export async function recordPass(
  trx: Trx,
  pass: { outcomes: LeadOutcome[]; skips: Skip[]; offers: OfferDraft[]; recheckIds: number[] },
  offerSeconds: number,
): Promise<string[]> {
  const slot = sql`lateral (select visit_slot_start, visit_slot_end from leads where id = lead_id offset 0) slot`;
  // Counting the skips first numbers them before the offers that they led to.
  const { rows } = await sql<{ id: string }>`
    with cleared as (delete from rechecks where id = any(${pass.recheckIds}::bigint[])),
    moment as (select app_now() as now),
    skipped as (
      insert into skips (lead_id, agent_id, reason, drive_minutes, drive_approx, visit_slot_start, visit_slot_end, created_at)
      select skip.*, slot.*, now from moment, json_to_recordset(${JSON.stringify(pass.skips)}::json)
        as skip (lead_id uuid, agent_id uuid, reason text, drive_minutes int, drive_approx boolean), ${slot}
      on conflict do nothing returning lead_id),
    settled as (
      insert into dispatches (lead_id, state, reasons, walk_again_at, skip_count)
      select outcome.*, coalesce(count, 0) from json_to_recordset(${JSON.stringify(pass.outcomes)}::json)
        as outcome (lead_id uuid, state text, reasons text[], walk_again_at timestamptz)
        left join (select lead_id, count(*) from skipped group by lead_id) added using (lead_id)
      on conflict (lead_id) do update set state = excluded.state, reasons = excluded.reasons,
        walk_again_at = excluded.walk_again_at, skip_count = dispatches.skip_count + excluded.skip_count)
    insert into offers (lead_id, agent_id, drive_minutes, drive_approx, traffic_minutes, visit_slot_start, visit_slot_end, sent_at, expires_at)
    select draft.*, slot.*, now, now + ${offerSeconds}::int * interval '1 second'
    from moment, json_to_recordset(${JSON.stringify(pass.offers)}::json)
      as draft (lead_id uuid, agent_id uuid, drive_minutes int, drive_approx boolean, traffic_minutes int), ${slot}
    where (select count(*) from skipped) >= 0
    returning id`.execute(trx);
  return rows.map(({ id }) => id);
}
