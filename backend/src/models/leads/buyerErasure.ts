import { sql } from 'kysely';
import { type Db, hasId, type Rewrite, rewriteText, type Trx } from '../../database';

export async function listLeadIdsOfPhone(db: Db, phoneDigest: string, buyerIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from leads where phone_digest = ${phoneDigest} union select id from leads where ${hasId('buyer_id', buyerIds)}`.execute(
    db,
  );
  return rows.map(({ id }) => id);
}

/** Everyone who ever held one of these leads. */
export async function listAgentsOfLeads(db: Db, leadIds: string[]): Promise<string[]> {
  const changes = await db
    .selectFrom('stage_changes')
    .select('agent_id')
    .distinct()
    .where(hasId('lead_id', leadIds))
    .execute();
  return changes.flatMap(({ agent_id }) => agent_id ?? []);
}

export async function setLeadsPhone(trx: Trx, leadIds: string[], phone_digest: string): Promise<void> {
  await trx.updateTable('leads').set({ phone_digest }).where(hasId('id', leadIds)).execute();
}

/** Notes and chat go whole, since they can tell who the buyer is without naming them. */
export async function eraseBuyerFromLeads(trx: Trx, leadIds: string[], rewrite: Rewrite): Promise<void> {
  await trx.deleteFrom('notes').where(hasId('lead_id', leadIds)).execute();
  await trx.deleteFrom('messages').where(hasId('lead_id', leadIds)).execute();
  await rewriteText(trx, ['leads', 'lost_reason'], hasId('id', leadIds), rewrite);
  await rewriteText(trx, ['stage_changes', 'reason'], hasId('lead_id', leadIds), rewrite);
  await sql`update leads set phone_digest = id::text where ${hasId('id', leadIds)}`.execute(trx);
}
