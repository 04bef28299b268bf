import type { Buyer, Lead } from '@rel/domain/schemas/lead';
import {
  type Insertable,
  type InsertQueryBuilder,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type Updateable,
  type UpdateQueryBuilder,
} from 'kysely';
import { type Db, rowsOf, type Tables, type Trx } from '../../database';
import { PROJECT_BRIEF } from '../projects';

export type LeadRow = Selectable<Tables['leads']>;
export type LeadColumns = Updateable<Tables['leads']>;
export type NewLead = Insertable<Tables['leads']>;

/** A line of the timeline, less what it takes from the lead. */
export type LeadLine = Pick<
  Insertable<Tables['stage_changes']>,
  'action' | 'actor' | 'actor_id' | 'staff_name' | 'stage' | 'reason'
> & { showsSlot?: boolean };

const BUYER = sql<Buyer>`json_build_object(
  'id', buyers.id, 'first_name', buyers.first_name, 'masked_ref', buyers.masked_ref,
  'budget_max', leads.budget_max, 'config_wanted', leads.config_wanted, 'source', buyers.source)`;

/** Leads as the API shows them, to be narrowed or given more columns. */
export function selectLeads(db: Db): SelectQueryBuilder<Tables, 'leads' | 'buyers' | 'projects', Lead> {
  return db
    .selectFrom('leads')
    .innerJoin('buyers', 'buyers.id', 'leads.buyer_id')
    .innerJoin('projects', 'projects.id', 'leads.project_id')
    .select([
      'leads.id',
      'leads.buyer_id',
      'leads.project_id',
      'leads.agent_id',
      'leads.visit_slot_start',
      'leads.visit_slot_end',
      'leads.all_day',
      'leads.est_earning',
      'leads.stage',
      'leads.lost_reason',
      'leads.visit_pending',
      'leads.visited_at',
      'leads.visit_confirmed',
      'leads.visit_distance_m',
      'leads.code_required',
      'leads.buyer_request',
      'leads.created_at',
      BUYER.as('buyer'),
      PROJECT_BRIEF.as('project'),
    ]);
}

export function findLead(db: Db, id: string): Promise<Lead | undefined> {
  return selectLeads(db).where('leads.id', '=', id).executeTakeFirst();
}

const isoText = (column: string): unknown =>
  sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Writes a lead and its line in the timeline, in one statement. */
function recording(
  trx: Trx,
  { action, actor, actor_id, staff_name, stage, reason, showsSlot }: LeadLine,
  write: InsertQueryBuilder<Tables, 'leads', LeadRow> | UpdateQueryBuilder<Tables, 'leads', 'leads', LeadRow>,
): Promise<LeadRow> {
  const values = [action, actor, actor_id, staff_name, stage, reason].map((value) => value ?? null);
  const slot = sql`jsonb_build_object('all_day', all_day,
    'visit_slot_start', ${isoText('visit_slot_start')}, 'visit_slot_end', ${isoText('visit_slot_end')})`;
  return trx
    .with('lead', () => write)
    .with(
      'recorded',
      () => sql`(insert into stage_changes (lead_id, agent_id, action, actor, actor_id, staff_name, stage, reason, slot)
        select id, agent_id, ${sql.join(values)}, ${showsSlot ? slot : null} from lead)`,
    )
    .selectFrom('lead')
    .selectAll()
    .$castTo<LeadRow>()
    .executeTakeFirstOrThrow();
}

export function insertLead(trx: Trx, lead: NewLead, line: LeadLine): Promise<LeadRow> {
  const buyer = trx.selectFrom('buyers').where('id', '=', lead.buyer_id);
  const needs = { config_wanted: buyer.select('config_wanted'), budget_max: buyer.select('budget_max') };
  return recording(
    trx,
    line,
    trx
      .insertInto('leads')
      .values({ ...lead, ...needs })
      .returningAll(),
  );
}

export function writeTransition(trx: Trx, id: string, change: LeadColumns, line: LeadLine): Promise<LeadRow> {
  return recording(trx, line, trx.updateTable('leads').set(change).where('id', '=', id).returningAll());
}

export function listLeadsOfBuyer(db: Db, buyerId: string): Promise<Lead[]> {
  return selectLeads(db).where('leads.buyer_id', '=', buyerId).orderBy('leads.created_at', 'desc').execute();
}

export const { find: findLeadRow, update: amendLead } = rowsOf('leads');

/** A visit that no agent holds yet follows its buyer's budget. */
export async function updateOfferedBudget(
  trx: Trx,
  buyerId: string,
  budget_max: number | null,
): Promise<void> {
  await trx
    .updateTable('leads')
    .set({ budget_max })
    .where('buyer_id', '=', buyerId)
    .where('stage', '=', 'offered')
    .execute();
}

/** Those who hold one of the buyer's leads, or an offer of one. */
export async function listAgentsOfBuyer(db: Db, buyerId: string): Promise<(string | null)[]> {
  const { rows } = await sql<{ agent_id: string | null }>`
    select coalesce(agent_id, (select agent_id from offers where lead_id = leads.id and state = 'pending')) as agent_id
    from leads where buyer_id = ${buyerId}`.execute(db);
  return rows.map(({ agent_id }) => agent_id);
}
