import type { Reply } from '@rel/domain/api/contract';
import type { Slot } from '@rel/domain/rules/queue';
import type { SlipFacts } from '@rel/domain/rules/visitSlip';
import { sql } from 'kysely';
import { countRows, type Db, exists, NOW } from '../../database';
import { HELD } from './agentLeads';
import { type LeadRow, type NewLead, selectLeads } from './leads';

/** For a query on `leads`: a visit that takes up its agent's time. */
export const IS_FIXED_VISIT = sql<boolean>`(leads.visit_pending and not leads.all_day)`;
export const IS_OVERDUE = sql<boolean>`(leads.stage = 'locked' and leads.visit_slot_end <= ${NOW})`;
/** Its agent is suspended, so nobody will come unless staff act. */
export const IS_UNATTENDED = sql<boolean>`(leads.visit_pending
  and exists (select from agents where agents.id = leads.agent_id and agents.status = 'suspended'))`;

type OtherVisit = Slot & { id: string; project_id: string; project_name: string };

async function listVisits(db: Db, which: unknown): Promise<OtherVisit[]> {
  const { rows } = await sql<OtherVisit>`
    select id, project_id, visit_slot_start, visit_slot_end, (select name from projects where id = project_id) as project_name
    from leads where ${which} and visit_slot_end > ${NOW}`.execute(db);
  return rows;
}

/** With the visit that they are being offered, which they may yet accept. */
export async function listAgentVisits(db: Db, agentId: string): Promise<OtherVisit[]> {
  return [
    ...(await listVisits(db, sql`agent_id = ${agentId} and ${IS_FIXED_VISIT}`)),
    ...(await listVisits(
      db,
      sql`id = (select lead_id from offers where agent_id = ${agentId} and state = 'pending')`,
    )),
  ];
}

export function listBuyerVisits(db: Db, phoneDigest: string): Promise<OtherVisit[]> {
  return listVisits(db, sql`phone_digest = ${phoneDigest} and (stage = 'offered' or ${IS_FIXED_VISIT})`);
}

export type LeadOwner = Pick<NewLead, 'buyer_id' | 'phone_digest' | 'source' | 'agent_id'>;

/** Each registration makes a buyer, so an own client goes by phone. Only their agent's leads count, so nobody can block them. */
export function countOpenLeads(
  db: Db,
  { buyer_id, phone_digest, source, agent_id }: LeadOwner,
): Promise<number> {
  const theirs =
    source === 'agent_own'
      ? sql`phone_digest = ${phone_digest} and agent_id = ${agent_id}`
      : sql`buyer_id = ${buyer_id}`;
  return countRows(db, sql`leads where ${theirs} and stage not in ('booked', 'lost')`);
}

export function countLeadsSince(db: Db, buyerId: string, since: string): Promise<number> {
  return countRows(db, sql`leads where buyer_id = ${buyerId} and created_at > ${since}`);
}

/** Those who hold the same person, as a platform buyer or as their own client. */
export async function listHoldersOfBuyer(
  db: Db,
  buyerId: string,
): Promise<Reply<'GET /ops/buyers/{id}/agents'>['agents']> {
  const { rows } = await sql<{ id: string; name: string; project_names: string[] }>`
    select agents.id, agents.name, array_agg(projects.name order by leads.created_at) as project_names
    from leads join agents on agents.id = agent_id join projects on projects.id = project_id
    where phone_digest = (select phone_digest from buyers where id = ${buyerId}) and ${HELD} and agents.status = 'active'
    group by agents.id order by agents.name, agents.id`.execute(db);
  return rows;
}

/** They withdrew their consent, or were erased. */
export function isBuyerGone(db: Db, buyerId: string): Promise<boolean> {
  return exists(
    db,
    sql`buyers where id = ${buyerId} and (consent_withdrawn_at is not null or erased_at is not null)`,
  );
}

/** Whether the buyer has moved on at this project: to another lead or registration, or past their own registration's end. */
export function isClaimGone(db: Db, { id, source, phone_digest, project_id }: LeadRow): Promise<boolean> {
  const claim = sql`phone_digest = ${phone_digest} and project_id = ${project_id}`;
  const holder = sql`(select coalesce(lead_id, id) from registrations where ${claim} and lapses_at is not null)`;
  return exists(
    db,
    sql`leads where ${claim}
    and (stage not in ('booked', 'lost') or ${holder} is distinct from ${source === 'agent_own' ? id : null}::uuid)`,
  );
}

export async function findVisitFacts(
  db: Db,
  leadId: string,
): Promise<(SlipFacts & { visit_code: string }) | undefined> {
  const row = await selectLeads(db)
    .select([
      'leads.visit_code',
      'projects.regulator_id',
      sql<string | null>`(select name from agents where id = leads.agent_id)`.as('agent_name'),
      sql<string | null>`(select buyer_name from registrations where lead_id = leads.id)`.as(
        'registered_name',
      ),
    ])
    .where('leads.id', '=', leadId)
    .executeTakeFirst();
  if (!row) return undefined;
  const { visit_code, regulator_id, agent_name, registered_name, ...lead } = row;
  const settings = db
    .selectFrom('platform_settings')
    .select([
      'legal_name',
      'regulator_agent_id',
      sql<string | null>`nullif(operations_phone, '')`.as('operations_phone'),
    ]);
  const platform = (await settings.executeTakeFirst()) ?? {
    legal_name: null,
    regulator_agent_id: null,
    operations_phone: null,
  };
  return { lead, visit_code, regulator_id, agent_name, registered_name, platform };
}
