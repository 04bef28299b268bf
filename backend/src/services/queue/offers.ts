import { conflict, type Failure, notFound, orNotFound } from '@rel/domain/failure';
import type { DeclineReason, OfferState } from '@rel/domain/rules/queue';
import type { Lead } from '@rel/domain/schemas/lead';
import type { Offer } from '@rel/domain/schemas/offer';
import type { Context } from '../../context';
import { event, type OutboxEntry, publish, signal, stale, transact, type Trx } from '../../database';
import { setDispatchState } from '../../models/queue/dispatches';
import { findOwnOffer, markShown, type OfferRow, updateOffer } from '../../models/queue/offers';
import { sendToBack } from '../../models/queue/positions';
import { lockAgent } from '../accounts';
import { describeLead, lockLead, moveLead } from '../leads';
import { describeOffer } from './offerViews';

type TimedOffer = OfferRow & { now: string };

export const QUEUE_MOVED = [signal('dispatch.wanted'), signal('queue.moved')];

export function standingChanged(agentId: string): OutboxEntry {
  return stale(agentId, 'GET /me/queue', 'GET /me/turns');
}

/** An offer past its deadline has expired, whether or not the sweep has come yet. */
export function stateNow(offer: TimedOffer): OfferState {
  return offer.state === 'pending' && offer.now > offer.expires_at ? 'expired' : offer.state;
}

function refusal(state: OfferState): Failure {
  return conflict(`OFFER_${state.toUpperCase()}`, `Offer ${state}`);
}

async function lockOwnOffer(trx: Trx, agentId: string, id: string): Promise<TimedOffer> {
  await lockAgent(trx, agentId);
  return orNotFound(await findOwnOffer(trx, agentId, id), 'Offer');
}

async function recordAnswer(
  trx: Trx,
  { id, lead_id, agent_id, now }: TimedOffer,
  answer: { state: 'accepted' | 'declined'; decline_reason?: Offer['decline_reason'] },
): Promise<void> {
  await updateOffer(trx, id, { ...answer, ended_at: now });
  await sendToBack(trx, [{ id: agent_id, misses: 0 }]);
  const answered = event(agent_id, 'offer.answered', { id, lead_id, state: answer.state });
  await publish(trx, [answered, standingChanged(agent_id), ...QUEUE_MOVED]);
}

/** The caller holds the agent's lock. */
export async function passOn(trx: Trx, offer: TimedOffer, reason: Offer['decline_reason']): Promise<void> {
  await recordAnswer(trx, offer, { state: 'declined', decline_reason: reason });
  await setDispatchState(trx, [offer.lead_id], 'ready');
}

/** The caller holds the agent's lock, and decides what becomes of the lead. */
export async function withdrawOffer(trx: Trx, { id, agent_id, now }: TimedOffer): Promise<void> {
  await updateOffer(trx, id, { state: 'withdrawn', ended_at: now });
  await publish(trx, [event(agent_id, 'offer.withdrawn', { id }), standingChanged(agent_id), ...QUEUE_MOVED]);
}

export function acceptOffer(ctx: Context, agentId: string, id: string): Promise<Lead> {
  return transact(ctx, async (trx) => {
    const offer = await lockOwnOffer(trx, agentId, id);
    const state = stateNow(offer);
    if (state !== 'pending' && state !== 'accepted') throw refusal(state);
    const lead = await lockLead(trx, offer.lead_id);
    if (state === 'pending' && lead?.stage === 'offered') {
      await moveLead(ctx, trx, lead, { stage: 'locked', agent_id: agentId });
      await recordAnswer(trx, offer, { state: 'accepted' });
    } else if (lead?.agent_id !== agentId) throw conflict('LEAD_RELEASED', 'This lead is no longer yours');
    return describeLead(trx, offer.lead_id);
  });
}

export function declineOffer(
  ctx: Context,
  agentId: string,
  id: string,
  reason?: DeclineReason,
): Promise<Offer> {
  return transact(ctx, async (trx) => {
    const offer = await lockOwnOffer(trx, agentId, id);
    const state = stateNow(offer);
    if (state === 'pending') await passOn(trx, offer, reason ?? null);
    else if (state !== 'declined') throw refusal(state);
    else if (reason) {
      await updateOffer(trx, id, { decline_reason: reason });
      await publish(trx, [signal('offers.changed')]);
    }
    return describeOffer(trx, agentId, id);
  });
}

export async function reportShown(ctx: Context, agentId: string, id: string): Promise<void> {
  if (!(await markShown(ctx.db, agentId, id))) throw notFound('Offer');
  await publish(ctx.db, [signal('offers.changed')]);
}
