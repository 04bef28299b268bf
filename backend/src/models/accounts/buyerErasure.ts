import { sql } from 'kysely';
import {
  type Db,
  deleteFramesAbout,
  exists,
  hasId,
  type Rewrite,
  rewriteText,
  type Trx,
} from '../../database';

export function hasWithdrawnConsent(db: Db, leadId: string): Promise<boolean> {
  return exists(
    db,
    sql`leads join buyers on buyers.id = buyer_id where leads.id = ${leadId} and consent_withdrawn_at is not null`,
  );
}

/** A notice about a lost lead or a registration links to no lead, so it is found by its agent and its project. */
export async function eraseBuyerFromNotices(
  trx: Trx,
  { agentIds, leadIds, projectIds }: Record<'agentIds' | 'leadIds' | 'projectIds', string[]>,
  rewrite: Rewrite,
  name: string,
): Promise<void> {
  const { rows } = await sql<{ id: string }>`
    select id from notices where ${hasId('agent_id', agentIds)} and (${hasId('lead_id', leadIds)}
      or lead_id is null and exists (select from projects where ${hasId('projects.id', projectIds)}
        and strpos(coalesce(details ->> 'project', body), projects.name) > 0)
      or lead_id is null and details ->> 'project' is not null
        and details ->> 'project' not in (select name from projects))`.execute(trx);
  const ids = rows.map(({ id }) => id);
  for (const column of ['body', 'details'])
    await rewriteText(trx, ['notices', column], hasId('id', ids), rewrite);
  // An agent may have called their client by a name that is kept nowhere else.
  await sql`update notices set details = details || jsonb_build_object('buyer', ${name}::text)
    where ${hasId('id', ids)} and ${hasId('lead_id', leadIds)} and details ->> 'buyer' is not null`.execute(
    trx,
  );
  await deleteFramesAbout(trx, [...ids, ...leadIds]);
}

/** Any stored reply to staff or to these agents may name the buyer. Their keys stay, and cannot act again. */
export async function eraseRepliesNaming(
  trx: Trx,
  buyerDigest: string,
  agentDigests: string[],
): Promise<void> {
  await trx.deleteFrom('idempotency_keys').where('caller_digest', '=', buyerDigest).execute();
  await sql`update idempotency_keys set reply_sealed = null
    where reply_sealed is not null and (by_staff or caller_digest = any(${agentDigests}::text[]))`.execute(
    trx,
  );
}
