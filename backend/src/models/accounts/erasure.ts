import { HELD_STAGES } from '@rel/domain/rules/stages';
import type { Lead } from '@rel/domain/schemas/lead';
import { type RawBuilder, sql } from 'kysely';
import type { Tables, Trx } from '../../database';
import { selectLeads } from '../leads';

const DELETED_NAME = 'Deleted agent';

/** Tables whose rows mean nothing without their agent. */
const OWN_TABLES = ['notices', 'saved_projects', 'skips', 'training_progress'] as const;

interface FreeText {
  table: keyof Tables;
  column: string;
  rows: RawBuilder<unknown>;
}

function ownClients(agentId: string): RawBuilder<unknown> {
  return sql`id in (select buyer_id from leads where agent_id = ${agentId} and source = 'agent_own')`;
}

/** Where people type freely, and so may have typed the agent's details. */
function freeText(agentId: string, leadIds: string[]): FreeText[] {
  const theirs = sql`agent_id = ${agentId}`;
  const ofTheirLeads = sql`lead_id = any(${leadIds}::uuid[])`;
  const ofLaterOwners = sql`${ofTheirLeads} and agent_id in (select agent_id from stage_changes where ${ofTheirLeads})`;
  return [
    { table: 'leads', column: 'lost_reason', rows: sql`id = any(${leadIds}::uuid[])` },
    { table: 'notes', column: 'text', rows: ofTheirLeads },
    { table: 'messages', column: 'text', rows: ofTheirLeads },
    { table: 'notices', column: 'body', rows: ofLaterOwners },
    { table: 'registrations', column: 'buyer_name', rows: theirs },
    { table: 'buyers', column: 'first_name', rows: ownClients(agentId) },
    { table: 'bookings', column: 'cancel_reason', rows: theirs },
    { table: 'invoices', column: 'reject_reason', rows: theirs },
    { table: 'invoices', column: 'paid_ref', rows: theirs },
  ];
}

export function listHeldLeads(trx: Trx, agentId: string): Promise<Lead[]> {
  return selectLeads(trx)
    .where('leads.agent_id', '=', agentId)
    .where(sql<boolean>`leads.stage = any(${[...HELD_STAGES]})`)
    .orderBy('leads.created_at')
    .execute();
}

export async function listLeadsEverHeld(trx: Trx, agentId: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from leads where agent_id = ${agentId}
    union select lead_id from stage_changes where agent_id = ${agentId} and stage = 'locked'`.execute(trx);
  return rows.map(({ id }) => id);
}

export async function rewriteFreeText(
  trx: Trx,
  agentId: string,
  leadIds: string[],
  rewrite: (text: string) => string,
): Promise<void> {
  for (const { table, column, rows } of freeText(agentId, leadIds)) {
    const [from, field] = [sql.table(table), sql.ref(column)];
    const found = await sql<{ text: string }>`
      select distinct ${field} as text from ${from} where ${rows} and ${field} is not null`.execute(trx);
    const changes = found.rows
      .map(({ text }) => ({ before: text, after: rewrite(text) }))
      .filter(({ before, after }) => before !== after);
    await sql`update ${from} set ${field} = after
      from json_to_recordset(${JSON.stringify(changes)}::json) as change (before text, after text)
      where ${rows} and ${field} = before`.execute(trx);
  }
}

/** Returns the keys of the files, for the caller to remove once this commits. */
export async function detachDocuments(trx: Trx, agentId: string): Promise<string[]> {
  const bookings = await trx
    .selectFrom('bookings')
    .select('document_key')
    .where('agent_id', '=', agentId)
    .execute();
  await trx.updateTable('bookings').set({ document_key: null }).where('agent_id', '=', agentId).execute();
  return bookings.flatMap(({ document_key }) => document_key ?? []);
}

/** People try the registration form with their own number. Each row gets a digest that matches no phone. */
export async function eraseAsOwnClient(
  trx: Trx,
  agentId: string,
  phoneDigest: string,
  sealedBlank: string,
): Promise<void> {
  const theirs = sql`agent_id = ${agentId} and phone_digest = ${phoneDigest}`;
  const noPhone = sql`phone_digest = id::text, phone_sealed = ${sealedBlank}`;
  await sql`
    with registered as (update registrations set ${noPhone} where ${theirs}),
    led as (update leads set phone_digest = id::text where ${theirs} and source = 'agent_own' returning buyer_id)
    update buyers set ${noPhone} where id in (select buyer_id from led)`.execute(trx);
}

export async function eraseAgent(
  trx: Trx,
  agentId: string,
  leadIds: string[],
  phoneDigest: string,
): Promise<void> {
  for (const table of OWN_TABLES) await trx.deleteFrom(table).where('agent_id', '=', agentId).execute();
  // Nobody would read what their booked buyers wrote. A released lead's link is its new agent's.
  for (const table of ['buyer_links', 'deliveries'] as const)
    await trx
      .deleteFrom(table)
      .where(sql<boolean>`lead_id in (select id from leads where agent_id = ${agentId})`)
      .execute();
  await trx.deleteFrom('sign_in_codes').where('phone_digest', '=', phoneDigest).execute();
  await sql`delete from outbox where audience = ${agentId}
    or (type in ('message.new', 'notice.new') and data ->> 'lead_id' = any(${leadIds}::text[]))`.execute(trx);
  // Drive times to a few projects would give away where the agent was.
  await trx.updateTable('offers').set({ drive_minutes: 0 }).where('agent_id', '=', agentId).execute();
  await trx.updateTable('invoices').set({ payee_sealed: null }).where('agent_id', '=', agentId).execute();
  await trx
    .updateTable('agents')
    .set({
      status: 'deleted',
      phone: null,
      name: DELETED_NAME,
      agency_id: null,
      agency_name: null,
      pan_sealed: '',
      bank_ifsc: '',
      bank_account_sealed: '',
      areas: [],
      muted_kinds: [],
      suspended_reason: null,
      last_lat: null,
      last_lng: null,
      last_located_at: null,
    })
    .where('id', '=', agentId)
    .execute();
}
