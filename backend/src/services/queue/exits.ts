import type { OffReason } from '@rel/domain/rules/queue';
import { publish, type Trx } from '../../database';
import { lockQueue, setDispatchState, unpausedLeadsOfProject } from '../../models/queue/dispatches';
import { findPendingOffer } from '../../models/queue/offers';
import { leaveQueue } from '../../models/queue/positions';
import { lockAgent } from '../accounts';
import { QUEUE_MOVED, withdrawOffer } from './offers';

/**
 * For an agent who is suspended, deleted or signed out everywhere. Their pending offer is withdrawn
 * and goes on to the next agent. Until the transaction ends, they can accept nothing.
 */
export async function removeFromQueue(
  trx: Trx,
  agentId: string,
  reason: OffReason = 'signed_out',
): Promise<void> {
  await lockAgent(trx, agentId);
  const offer = await findPendingOffer(trx, 'agent_id', agentId);
  if (offer) {
    await withdrawOffer(trx, offer);
    await setDispatchState(trx, [offer.lead_id], 'ready');
  }
  await leaveQueue(trx, agentId, reason);
  await publish(trx, QUEUE_MOVED);
}

/** Returns the offer's id. The caller holds the queue's lock, so no new offer follows. An answer under way comes first. */
export async function withdrawOfferOfLead(trx: Trx, leadId: string): Promise<string | undefined> {
  const seen = await findPendingOffer(trx, 'lead_id', leadId);
  if (!seen) return undefined;
  await lockAgent(trx, seen.agent_id);
  const offer = await findPendingOffer(trx, 'lead_id', leadId);
  if (offer) await withdrawOffer(trx, offer);
  return offer?.id;
}

/** For a project whose verification is taken back. Its leads stay paused until operations offers them again. */
export async function pauseLeadsOfProject(trx: Trx, projectId: string): Promise<void> {
  // A long import should not hold up every offer for projects that have no lead.
  if (!(await unpausedLeadsOfProject(trx, projectId)).length) return;
  await lockQueue(trx);
  const leadIds = await unpausedLeadsOfProject(trx, projectId);
  for (const leadId of leadIds) await withdrawOfferOfLead(trx, leadId);
  await setDispatchState(trx, leadIds, 'unverified');
  await publish(trx, QUEUE_MOVED);
}
