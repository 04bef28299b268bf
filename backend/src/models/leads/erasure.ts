import type { Lead } from '@rel/domain/schemas/lead';
import { sql } from 'kysely';
import { hasId, type Rewrite, rewriteText, type Trx } from '../../database';
import { HELD } from './agentLeads';
import { selectLeads } from './leads';

export function listHeldLeads(trx: Trx, agentId: string): Promise<Lead[]> {
  return selectLeads(trx)
    .where('leads.agent_id', '=', agentId)
    .where(HELD)
    .orderBy('leads.created_at')
    .execute();
}

/** `still_theirs` is false for a lead that was released. */
export async function listLeadsEverHeld(
  trx: Trx,
  agentId: string,
): Promise<{ id: string; still_theirs: boolean }[]> {
  const { rows } = await sql<{ id: string; still_theirs: boolean }>`
    select id, agent_id is not distinct from ${agentId} as still_theirs from leads
    where id in (select lead_id from stage_changes where agent_id = ${agentId} and stage = 'locked'
      union select id from leads where agent_id = ${agentId})`.execute(trx);
  return rows;
}

export async function redactLeads(
  trx: Trx,
  agent: { id: string; phoneDigest: string },
  leadIds: string[],
  rewrite: { anywhere: Rewrite; ownChat: Rewrite },
): Promise<void> {
  const ofLeads = hasId('lead_id', leadIds);
  await rewriteText(trx, ['leads', 'lost_reason'], hasId('id', leadIds), rewrite.anywhere);
  await rewriteText(trx, ['stage_changes', 'reason'], ofLeads, rewrite.anywhere);
  await rewriteText(trx, ['notes', 'text'], ofLeads, rewrite.anywhere);
  await rewriteText(trx, ['messages', 'text'], ofLeads, rewrite.anywhere);
  await rewriteText(trx, ['messages', 'text'], sql`${ofLeads} and agent_id = ${agent.id}`, rewrite.ownChat);
  await sql`update leads set phone_digest = id::text
    where agent_id = ${agent.id} and phone_digest = ${agent.phoneDigest} and source = 'agent_own'`.execute(
    trx,
  );
}
