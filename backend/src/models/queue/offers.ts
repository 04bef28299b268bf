import type { Point } from '@rel/domain/rules/geo';
import { AGENT_SHARE_PCT } from '@rel/domain/rules/money';
import type { OfferHours } from '@rel/domain/rules/offerHours';
import type { ShownHow, Slot } from '@rel/domain/rules/queue';
import type { Traffic } from '@rel/domain/rules/traffic';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Offer } from '@rel/domain/schemas/offer';
import { type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import { clockAt, type Db, fetchPage, hasId, NOW, type Tables, type Trx } from '../../database';
import { IS_FIXED_VISIT } from '../leads';
import { openToAgent, PROJECT_BRIEF } from '../projects';

export type OfferRow = Selectable<Tables['offers']>;
type Visit = Slot & Point & { project_id: string; project_name: string };
/** `visits` are the agent's locked ones that are not over yet, earliest first, while the offer is pending. */
export type BareOffer = Omit<Offer, 'test' | 'other_visits' | 'late_risk'> & {
  visits: Visit[] | null;
  traffic: Traffic | null;
};
/** With the time against which its deadline is judged. */
export type TimedOffer = OfferRow & { now: string };
export type OverdueOffer = Pick<OfferRow, 'id' | 'lead_id' | 'agent_id' | 'expires_at'> & {
  misses: number;
  offer_hours: OfferHours | null;
  now: string;
};

const OFFER_RECORD = [
  'offers.id',
  'offers.lead_id',
  'offers.agent_id',
  'offers.sent_at',
  'offers.expires_at',
  'offers.drive_minutes',
  'offers.drive_approx',
  'offers.state',
  'offers.shown_at',
  'offers.ended_at',
  'offers.decline_reason',
  'offers.missed',
] as const;

export const STAFF_OFFER = [
  ...OFFER_RECORD,
  'offers.shown_how',
  'offers.after_hours',
  'agents.name as agent_name',
] as const;

/** Written out, since a parameter would keep a prepared statement off the partial indexes. */
export const IS_PENDING = sql<boolean>`offers.state = 'pending'`;

const EARNING_BASIS = sql<Offer['earning_basis']>`json_build_object(
  'price_min', earning_basis -> 'price_min', 'price_max', earning_basis -> 'price_max',
  'commission_pct', (earning_basis -> 'commission_bp')::float8 / 100, 'agent_share_pct', ${sql.lit(AGENT_SHARE_PCT)})`;

const isoTime = (column: string): unknown =>
  sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const VISITS = sql<Visit[] | null>`(
  select json_agg(json_build_object('project_id', project_id, 'project_name', projects.name, 'lat', lat, 'lng', lng,
    'visit_slot_start', ${isoTime('visit_slot_start')}, 'visit_slot_end', ${isoTime('visit_slot_end')}) order by visit_slot_start)
  from leads join projects on projects.id = project_id
  where ${IS_PENDING} and leads.agent_id = offers.agent_id and ${IS_FIXED_VISIT} and visit_slot_end > ${NOW})`;

function selectOffers(db: Db): SelectQueryBuilder<Tables, 'offers' | 'leads' | 'projects', BareOffer> {
  return db
    .selectFrom('offers')
    .innerJoin('leads', 'leads.id', 'offers.lead_id')

    .innerJoin('projects', 'projects.id', 'leads.project_id')
    .select(OFFER_RECORD)
    .select([
      'offers.visit_slot_start',
      'offers.visit_slot_end',
      'est_earning',
      'budget_max',
      'config_wanted',
    ])
    .select(sql<number>`coalesce(traffic_minutes, drive_minutes)`.as('traffic_minutes'))
    .select([
      VISITS.as('visits'),
      sql<Traffic | null>`(select traffic from cities where ${IS_PENDING} and name = projects.city)`.as(
        'traffic',
      ),
    ])
    .select([PROJECT_BRIEF.as('project'), EARNING_BASIS.as('earning_basis'), NOW.as('server_time')]);
}

export function findOffers(db: Db, ids: string[]): Promise<BareOffer[]> {
  return selectOffers(db).where(hasId('offers.id', ids)).execute();
}

export function pageOffers(
  db: Db,
  agentId: string,
  query: PageQuery & { state: 'pending' | 'all' },
): Promise<Page<BareOffer>> {
  const all = selectOffers(db).where('offers.agent_id', '=', agentId);
  const chosen =
    query.state === 'all'
      ? all.where(openToAgent(agentId))
      : all.where(IS_PENDING).where('expires_at', '>=', NOW);
  return fetchPage(chosen, { keys: ['offers.seq'], direction: 'desc' }, query);
}

/** `now` is the clock at `receivedAt`. */
export function findOwnOffer(
  db: Db,
  agentId: string,
  id: string,
  receivedAt: number,
): Promise<TimedOffer | undefined> {
  return db
    .selectFrom('offers')
    .selectAll()
    .select(clockAt(receivedAt).as('now'))
    .where('id', '=', id)
    .where('agent_id', '=', agentId)
    .executeTakeFirst();
}

export function findPendingOffers(
  db: Db,
  column: 'agent_id' | 'lead_id',
  ids: string[],
): Promise<TimedOffer[]> {
  return db
    .selectFrom('offers')
    .selectAll()
    .select(NOW.as('now'))
    .where(hasId(column, ids))
    .where(IS_PENDING)
    .execute();
}

export async function updateOffer(trx: Trx, id: string, change: Updateable<Tables['offers']>): Promise<void> {
  await trx.updateTable('offers').set(change).where('id', '=', id).execute();
}

/** Milliseconds until the earliest deadline, below zero once it has passed. */
export async function timeToNextDeadline(db: Db): Promise<number | null> {
  const { ms } = await db
    .selectFrom('offers')
    .select(sql<number | null>`round(date_part('epoch', min(expires_at) - ${NOW}) * 1000)`.as('ms'))
    .where(IS_PENDING)
    .executeTakeFirstOrThrow();
  return ms;
}

/** Never waits: an agent who is answering just now is left for the next sweep. */
export async function lockOverdueOffers(trx: Trx): Promise<OverdueOffer[]> {
  const { rows } = await sql<OverdueOffer>`
    select offers.id, lead_id, agent_id, expires_at, misses, offer_hours, ${NOW} as now
    from offers join agents on agents.id = agent_id
    where ${IS_PENDING} and expires_at < ${NOW}
    order by expires_at, offers.seq
    for no key update skip locked`.execute(trx);
  return rows;
}

export async function markExpired(
  trx: Trx,
  ids: string[],
  missedIds: string[],
  afterHoursIds: string[],
): Promise<void> {
  await trx
    .updateTable('offers')
    .set({
      state: 'expired',
      ended_at: NOW,
      missed: hasId('id', missedIds),
      after_hours: hasId('id', afterHoursIds),
    })
    .where(hasId('id', ids))
    .execute();
}

/** False when the offer is not this agent's. */
export async function markShown(db: Db, agentId: string, id: string, how: ShownHow): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('offers')
    .set({
      shown_at: sql`coalesce(shown_at, ${NOW})`,
      shown_how: how === 'sheet' ? how : sql`coalesce(shown_how, ${how})`,
    })
    .where('id', '=', id)
    .where('agent_id', '=', agentId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Lets in again the agents who never gave an answer. */
export async function liftBars(trx: Trx, leadId: string): Promise<void> {
  await trx
    .updateTable('offers')
    .set({ bars_agent: false })
    .where('lead_id', '=', leadId)
    .where('state', 'in', ['expired', 'withdrawn'])
    .execute();
}

/** Lets in again everyone who was asked about another slot. An agent who held the lead stays barred. */
export async function liftBarsForSlot(trx: Trx, leadId: string, slot: Slot): Promise<void> {
  await trx
    .updateTable('offers')
    .set({ bars_agent: false })
    .where('lead_id', '=', leadId)
    .where('state', '<>', 'accepted')
    .where(
      sql<boolean>`(visit_slot_start, visit_slot_end) <> (${slot.visit_slot_start}, ${slot.visit_slot_end})`,
    )
    .execute();
}

/** Records on its owner's offer, if it has one, that operations took the lead away. */
export async function markTakenAway(trx: Trx, leadId: string, how: 'released' | 'closed'): Promise<void> {
  await trx
    .updateTable('offers')
    .set(how, true)
    .where('lead_id', '=', leadId)
    .where('state', '=', 'accepted')
    .where('released', '=', false)
    .execute();
}

/** Drive times to a few projects would give away where the agent was. */
export async function eraseTurns(trx: Trx, agentId: string): Promise<void> {
  await trx.deleteFrom('skips').where('agent_id', '=', agentId).execute();
  await trx
    .updateTable('offers')
    .set({ drive_minutes: 0, traffic_minutes: 0 })
    .where('agent_id', '=', agentId)
    .execute();
}
