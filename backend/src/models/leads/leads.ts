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
      'leads.created_at',
      BUYER.as('buyer'),
      PROJECT_BRIEF.as('project'),
    ]);
}

export function findLead(db: Db, id: string): Promise<Lead | undefined> {
  return selectLeads(db).where('leads.id', '=', id).executeTakeFirst();
}

/** Writes a lead and its entry in the history of stages, in one statement. */
function recordingStage(
  trx: Trx,
  write: InsertQueryBuilder<Tables, 'leads', LeadRow> | UpdateQueryBuilder<Tables, 'leads', 'leads', LeadRow>,
): Promise<LeadRow> {
  return trx
    .with('lead', () => write)
    .with(
      'recorded',
      () => sql`(insert into stage_changes (lead_id, agent_id, stage) select id, agent_id, stage from lead)`,
    )
    .selectFrom('lead')
    .selectAll()
    .$castTo<LeadRow>()
    .executeTakeFirstOrThrow();
}

export function insertLead(trx: Trx, lead: NewLead): Promise<LeadRow> {
  const buyer = trx.selectFrom('buyers').where('id', '=', lead.buyer_id);
  const needs = { config_wanted: buyer.select('config_wanted'), budget_max: buyer.select('budget_max') };
  return recordingStage(
    trx,
    trx
      .insertInto('leads')
      .values({ ...lead, ...needs })
      .returningAll(),
  );
}

export function writeStage(trx: Trx, id: string, change: LeadColumns): Promise<LeadRow> {
  return recordingStage(trx, trx.updateTable('leads').set(change).where('id', '=', id).returningAll());
}

export function listLeadsOfBuyer(db: Db, buyerId: string): Promise<Lead[]> {
  return selectLeads(db).where('leads.buyer_id', '=', buyerId).orderBy('leads.created_at', 'desc').execute();
}

export const { update: amendLead } = rowsOf('leads');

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
