import type { OffReason } from '@rel/domain/rules/queue';
import { lockRows, type Trx } from '../../database';
import { emit } from '../../events';
import { insertRechecks, listDispatchesAt, lockQueue, setDispatchState } from '../../models/queue/dispatches';
import { findPendingOffers, type TimedOffer, updateOffer } from '../../models/queue/offers';
import { writeQueueExit } from '../../models/queue/positions';
import { lockAgent } from '../accounts';
import { withdrawTestOffer } from './testOffers';

/** An answer under way comes first. The caller decides what becomes of the leads. */
export async function withdrawOffers(
  trx: Trx,
  column: 'agent_id' | 'lead_id',
  ids: string[],
): Promise<TimedOffer[]> {
  const seen = await findPendingOffers(trx, column, ids);
  if (!seen.length) return [];
  await lockRows(
    trx,
    'agents',
    seen.map(({ agent_id }) => agent_id),
  );
  const offers = await findPendingOffers(trx, column, ids);
  for (const offer of offers) {
    await updateOffer(trx, offer.id, { state: 'withdrawn', ended_at: offer.now });
    await insertRechecks(trx, [offer.agent_id]);
    await emit(trx, 'offer.withdrawn', offer);
  }
  return offers;
}

export async function leaveQueue(trx: Trx, agent_id: string, reason: OffReason): Promise<void> {
  if (await writeQueueExit(trx, agent_id, reason)) await emit(trx, 'queue.left', { agent_id, reason });
}

/**
 * For an agent who is suspended, deleted or signed out everywhere. Their pending offer goes on to the
 * next agent. Until the transaction ends, they can accept nothing.
 */
export async function removeFromQueue(
  trx: Trx,
  agentId: string,
  reason: OffReason = 'signed_out',
): Promise<void> {
  await lockAgent(trx, agentId);
  for (const { lead_id } of await withdrawOffers(trx, 'agent_id', [agentId]))
    await setDispatchState(trx, [lead_id], 'ready');
  await withdrawTestOffer(trx, agentId);
  await leaveQueue(trx, agentId, reason);
}

/** Takes the queue's lock only if these projects have leads in it, so that a long import holds up no offer. */
async function lockDispatchesAt(
  trx: Trx,
  projectIds: string[],
  wanted: (state: string) => boolean,
): Promise<string[]> {
  if (!(await listDispatchesAt(trx, projectIds)).length) return [];
  await lockQueue(trx);
  return (await listDispatchesAt(trx, projectIds)).flatMap(({ lead_id, state }) =>
    wanted(state) ? [lead_id] : [],
  );
}

/** They stay paused until operations offers them again. */
export async function pauseLeadsAt(trx: Trx, projectIds: string[]): Promise<void> {
  const leadIds = await lockDispatchesAt(trx, projectIds, (state) => state !== 'withdrawn');
  await withdrawOffers(trx, 'lead_id', leadIds);
  await setDispatchState(trx, leadIds, 'unverified');
}

/** For projects that may have moved, which changes who can reach them. */
export async function wakeLeadsAt(trx: Trx, projectIds: string[]): Promise<void> {
  await setDispatchState(
    trx,
    await lockDispatchesAt(trx, projectIds, (state) => state === 'waiting'),
    'ready',
  );
}
