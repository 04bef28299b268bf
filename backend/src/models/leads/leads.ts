import type { Buyer, Lead, ProjectBrief } from '@rel/domain/schemas/lead';
import {
  type Insertable,
  type InsertQueryBuilder,
  type Selectable,
  type SelectQueryBuilder,
  sql,
  type Updateable,
  type UpdateQueryBuilder,
} from 'kysely';
import { compiledOnce, type Db, type Tables, type Trx } from '../../database';

export type LeadRow = Selectable<Tables['leads']>;
export type NewLead = Insertable<Tables['leads']>;
export type StageChange = Updateable<Tables['leads']> & Pick<LeadRow, 'stage'>;

/** For a query that joins `projects`. */
export const PROJECT_BRIEF = sql<ProjectBrief>`json_build_object(
  'id', projects.id, 'name', projects.name, 'developer', projects.developer, 'locality', projects.locality,
  'lat', projects.lat, 'lng', projects.lng, 'score', projects.score, 'verified', projects.verified, 'photo', projects.photos[1])`;

const BUYER = sql<Buyer>`json_build_object(
  'id', buyers.id, 'first_name', buyers.first_name, 'masked_ref', buyers.masked_ref,
  'budget_max', buyers.budget_max, 'config_wanted', buyers.config_wanted, 'source', buyers.source)`;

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

const selectById = compiledOnce((db, { id }: { id: string }) => selectLeads(db).where('leads.id', '=', id));

export async function findLead(db: Db, id: string): Promise<Lead | undefined> {
  return (await selectById(db, { id }))[0];
}

const selectLocked = compiledOnce((db, { id, agentId }: { id: string; agentId: string | null }) =>
  db
    .selectFrom('leads')
    .selectAll()
    .where(sql<boolean>`id = ${id} and (${agentId}::uuid is null or agent_id = ${agentId})`)
    .forNoKeyUpdate(),
);

/** With `agentId`, finds the lead only if it is theirs. */
export async function lockLead(
  trx: Trx,
  id: string,
  agentId: string | null = null,
): Promise<LeadRow | undefined> {
  return (await selectLocked(trx, { id, agentId }))[0];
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
  return recordingStage(trx, trx.insertInto('leads').values(lead).returningAll());
}

export function writeStage(trx: Trx, id: string, change: StageChange): Promise<LeadRow> {
  return recordingStage(trx, trx.updateTable('leads').set(change).where('id', '=', id).returningAll());
}
