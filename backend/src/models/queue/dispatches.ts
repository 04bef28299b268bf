import type { Point } from '@rel/domain/rules/geo';
import type { SkipReason, WaitReason } from '@rel/domain/rules/queue';
import { type Selectable, sql } from 'kysely';
import { advisoryLock, compiledOnce, type Db, idList, NOW, type Tables, type Trx } from '../../database';

/** Agents who hold an offer are read, and so named in a trail, only from this many places at the front. */
const BUSY_PLACES = 20;
/** With no lead waiting, rechecks are only cleared, and that can be done in bulk. */
export const RECHECKS_WORTH_CLEARING = 1000;

export type DispatchRow = Selectable<Tables['dispatches']>;

export interface DueLead {
  id: string;
  city: string;
  project: Point & { id: string };
  starts_ms: number;
  ends_ms: number;
  whole_queue: boolean;
  reasons: WaitReason[];
  walk_again_ms: number | null;
  barred: string[];
}

export interface Candidate extends Point {
  id: string;
  city: string;
  joined_ms: number;
  busy: boolean;
  /** Within the front of the queue that was asked for, rather than only a recheck from further back. */
  at_front: boolean;
  recheck: boolean;
  visits: { project_id: string; starts_ms: number; ends_ms: number }[] | null;
}

/** One consistent view of what a pass decides on. Leads are in slot order and agents in turn order. */
export interface QueueView {
  now: string;
  leads: DueLead[];
  agents: Candidate[];
  /** How many free agents of each city were asked for. Fewer means that its queue has no more. */
  depth: number;
  /** Counts the busy agents that the view leaves out too. */
  pending_offers: number;
  recheck_ids: number[];
}

export interface Skip {
  lead_id: string;
  agent_id: string;
  reason: SkipReason;
  drive_minutes: number | null;
  drive_approx: boolean;
}

export type OfferDraft = Omit<Skip, 'reason'>;

export interface LeadOutcome {
  lead_id: string;
  state: 'offering' | 'waiting';
  reasons: WaitReason[];
  walk_again_at: string | null;
}

const epochMs = (column: string): unknown => sql`(date_part('epoch', ${sql.ref(column)}) * 1000)::bigint`;

/** For a query on `agents`. A subquery, unlike `exists`, is never planned as a scan of all offers. */
export const HAS_OFFER = sql<boolean>`((select true from offers where agent_id = agents.id and state = 'pending') is not null)`;

/** For a query on `leads`. */
export const IS_FIXED_VISIT = sql<boolean>`(leads.stage = 'locked' and not leads.all_day)`;

const WHOLE_QUEUE_DUE = sql<boolean>`(state = 'ready' or coalesce(walk_again_at <= ${NOW}, false))`;

const OFFERABLE = sql`dispatches,
  lateral (select * from leads where id = lead_id offset 0) leads,
  lateral (select * from projects where id = project_id offset 0) projects
  where state in ('ready', 'waiting') and projects.verified and visit_slot_start > ${NOW}`;

const DUE = sql`${OFFERABLE} and (${WHOLE_QUEUE_DUE} or exists (select from rechecks))`;

/**
 * Only its holder makes offers or acts on a lead for operations, which keeps turn order strict across
 * processes. Agents do not need it: an offer's state changes only under the lock on its agent's row.
 */
export function lockQueue(trx: Trx): Promise<void> {
  return advisoryLock(trx, 'queue');
}

const selectWork = compiledOnce(
  () => sql<{ work: boolean }>`
    select exists (select from ${DUE}) or exists (select from rechecks offset ${sql.lit(RECHECKS_WORTH_CLEARING)}) as work`,
);

/** A look without the lock, so that the many wakes with nothing to do cost one statement. */
export async function hasDispatchWork(db: Db): Promise<boolean> {
  return Boolean((await selectWork(db, {}))[0]?.work);
}

export const ANY_LEAD_WAITING = sql<boolean>`exists (select from ${OFFERABLE} and state = 'waiting')`;

const selectView = compiledOnce((_db, { spare }: { spare: number }) => {
  const front = sql`select id from agents where taking_leads and city = due_cities.city`;
  return sql<QueueView>`
    with due as (
      select leads.id, projects.city, leads.created_at, reasons, ${WHOLE_QUEUE_DUE} as whole_queue,
        json_build_object('id', projects.id, 'lat', projects.lat, 'lng', projects.lng) as project,
        ${epochMs('visit_slot_start')} as starts_ms, ${epochMs('visit_slot_end')} as ends_ms,
        ${epochMs('walk_again_at')} as walk_again_ms,
        array(select agent_id from offers where lead_id = leads.id and bars_agent
          union all select agent_id from stage_changes where lead_id = leads.id and agent_id is not null) as barred
      from ${DUE}),
    depth as (select count(*) * 2 + ${spare}::int as depth from due where whole_queue),
    wanted as (
      select id, true as at_front, false as recheck
      from (select distinct city from due where whole_queue) due_cities, lateral (
        (${front} and not ${HAS_OFFER} order by queue_joined_at, id limit (select depth from depth))
        union all (${front} order by queue_joined_at, id limit ${sql.lit(BUSY_PLACES)})) front
      union all select agent_id, false, true from rechecks where exists (select from due where not whole_queue)),
    candidates as (
      select agents.id, city, last_lat as lat, last_lng as lng, ${epochMs('queue_joined_at')} as joined_ms,
        at_front, recheck, ${HAS_OFFER} as busy,
        (select json_agg(json_build_object('project_id', project_id,
            'starts_ms', ${epochMs('visit_slot_start')}, 'ends_ms', ${epochMs('visit_slot_end')}))
          from leads where agent_id = agents.id and ${IS_FIXED_VISIT} and visit_slot_end > ${NOW}) as visits
      from (select id, bool_or(at_front) as at_front, bool_or(recheck) as recheck from wanted group by id) merged,
        lateral (select * from agents where id = merged.id and taking_leads offset 0) agents)
    select ${NOW} as now, (select depth from depth),
      (select coalesce(json_agg(due order by starts_ms, created_at, id), '[]') from due) as leads,
      (select coalesce(json_agg(candidates order by joined_ms, id), '[]') from candidates) as agents,
      (select count(*) from offers where state = 'pending') as pending_offers,
      (select coalesce(json_agg(id), '[]') from rechecks) as recheck_ids`;
});

/** Reads two free agents for each lead that needs the whole queue, and `spare` more. */
export async function viewQueue(trx: Trx, spare: number): Promise<QueueView> {
  return (await selectView(trx, { spare }))[0] as QueueView;
}

/** Locks the agents, and says whether each is still in the place and at the spot that the view showed. */
export async function lockUnchanged(trx: Trx, agents: Candidate[]): Promise<boolean> {
  if (!agents.length) return true;
  const { rows } = await sql<Pick<Candidate, 'id' | 'lat' | 'lng' | 'joined_ms'>>`
    select id, last_lat as lat, last_lng as lng, ${epochMs('queue_joined_at')} as joined_ms
    from agents where id = any(${idList(agents.map(({ id }) => id))}) for no key update`.execute(trx);
  const current = new Map(rows.map((row) => [row.id, row]));
  return agents.every(({ id, lat, lng, joined_ms }) => {
    const row = current.get(id);
    return row?.lat === lat && row.lng === lng && row.joined_ms === joined_ms;
  });
}

/** Returns the ids of the new offers. */
export async function recordPass(
  trx: Trx,
  pass: { outcomes: LeadOutcome[]; skips: Skip[]; offers: OfferDraft[]; recheckIds: number[] },
  offerSeconds: number,
): Promise<string[]> {
  // Counting the skips first numbers them before the offers that they led to.
  const { rows } = await sql<{ id: string }>`
    with cleared as (delete from rechecks where id = any(${pass.recheckIds}::bigint[])),
    settled as (
      insert into dispatches (lead_id, state, reasons, walk_again_at)
      select * from json_to_recordset(${JSON.stringify(pass.outcomes)}::json)
        as outcome (lead_id uuid, state text, reasons text[], walk_again_at timestamptz)
      on conflict (lead_id) do update
        set state = excluded.state, reasons = excluded.reasons, walk_again_at = excluded.walk_again_at),
    moment as materialized (select app_now() as now),
    skipped as (
      insert into skips (lead_id, agent_id, reason, drive_minutes, drive_approx, created_at)
      select skip.*, now from moment, json_to_recordset(${JSON.stringify(pass.skips)}::json)
        as skip (lead_id uuid, agent_id uuid, reason text, drive_minutes int, drive_approx boolean)
      on conflict do nothing returning 1)
    insert into offers (lead_id, agent_id, drive_minutes, drive_approx, sent_at, expires_at)
    select draft.*, now, now + ${offerSeconds}::int * interval '1 second'
    from moment, json_to_recordset(${JSON.stringify(pass.offers)}::json)
      as draft (lead_id uuid, agent_id uuid, drive_minutes int, drive_approx boolean)
    where (select count(*) from skipped) >= 0
    returning id`.execute(trx);
  return rows.map(({ id }) => id);
}

export function findDispatch(db: Db, leadId: string): Promise<Pick<DispatchRow, 'state'> | undefined> {
  return db.selectFrom('dispatches').select('state').where('lead_id', '=', leadId).executeTakeFirst();
}

export async function setDispatchState(
  trx: Trx,
  leadIds: string[],
  state: DispatchRow['state'],
): Promise<void> {
  await trx
    .updateTable('dispatches')
    .set({ state, reasons: [] })
    .where(sql<boolean>`lead_id = any(${idList(leadIds)})`)
    .execute();
}

export async function unpausedLeadsOfProject(db: Db, projectId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('dispatches')
    .innerJoin('leads', 'leads.id', 'dispatches.lead_id')
    .select('lead_id')
    .where('project_id', '=', projectId)
    .where('state', '<>', 'withdrawn')
    .execute();
  return rows.map(({ lead_id }) => lead_id);
}

export async function pruneSkips(db: Db, before: string): Promise<void> {
  const firstKept = sql<number>`coalesce(
    (select seq from skips where created_at >= ${before} order by seq limit 1), (select last_value + 1 from turn_seq))`;
  await db.deleteFrom('skips').where('seq', '<', firstKept).execute();
}
