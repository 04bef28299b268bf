import { conflict, type Failure, notFound, orNotFound } from '@rel/domain/failure';
import type { DeclineReason, OfferState, ShownHow } from '@rel/domain/rules/queue';
import type { Offer } from '@rel/domain/schemas/offer';
import type { Context } from '../../context';
import { transact, type Trx } from '../../database';
import { emit } from '../../events';
import { findDispatch, lockQueue, setDispatchState } from '../../models/queue/dispatches';
import {
  findOwnOffer,
  findPendingOffers,
  markShown,
  type TimedOffer,
  updateOffer,
} from '../../models/queue/offers';
import { clearMisses, sendToBack } from '../../models/queue/positions';
import { type AgentRow, lockAgent } from '../accounts';
import { findLead } from '../leads';
import { describeOffer } from './offerViews';
import { findTestOffer } from './testOffers';

/** An agent's answer to an offer. `receivedAt` is the `performance.now()` at which it reached this process. */
export interface Answer {
  agent_id: string;
  id: string;
  receivedAt?: number;
}

/** An offer past its deadline has expired, whether or not the sweep has come yet. */
export function stateNow(offer: TimedOffer): OfferState {
  return offer.state === 'pending' && offer.now > offer.expires_at ? 'expired' : offer.state;
}

export function offerRefusal(state: OfferState): Failure {
  return conflict(`OFFER_${state.toUpperCase()}`, `Offer ${state}`);
}

/** The caller holds the agent's lock. */
export async function recordAnswer(
  trx: Trx,
  { id, lead_id, agent_id, now }: TimedOffer,
  state: 'accepted' | 'declined',
  decline_reason: Offer['decline_reason'] = null,
): Promise<void> {
  await updateOffer(trx, id, { state, decline_reason, ended_at: now });
  await sendToBack(trx, [{ id: agent_id, misses: 0 }]);
  if (state === 'declined') await setDispatchState(trx, [lead_id], 'ready');
  await emit(trx, 'offer.answered', { id, lead_id, agent_id, state });
}

/** Takes back the miss of an offer that another process expired, and reopens it unless its lead has moved on. */
async function undoExpiry(trx: Trx, offer: TimedOffer, agent?: AgentRow): Promise<TimedOffer> {
  const { id, agent_id, lead_id } = offer;
  const dispatch = await findDispatch(trx, lead_id);
  const reopens =
    (dispatch?.state === 'ready' || dispatch?.state === 'waiting') &&
    agent?.status === 'active' &&
    (await findLead(trx, lead_id))?.visit_slot_start === offer.visit_slot_start &&
    !(await findPendingOffers(trx, 'agent_id', [agent_id])).length;
  const state = reopens ? 'pending' : 'expired';
  await updateOffer(trx, id, { state, missed: false });
  if (!offer.missed) return { ...offer, state };
  await clearMisses(trx, agent_id);
  await emit(trx, 'offer.miss_cancelled', { agent_id, switched_off: agent?.off_reason === 'misses' });
  return { ...offer, state };
}

/** Runs `work` on the offer as it stood when the answer arrived, however long that has waited since. */
export async function answerOffer<Result>(
  ctx: Context,
  { agent_id, id, receivedAt = performance.now() }: Answer,
  work: (trx: Trx, offer: TimedOffer) => Promise<Result>,
): Promise<Result> {
  const attempt = (withQueue: boolean): Promise<{ result: Result } | undefined> =>
    transact(ctx, async (trx) => {
      if (withQueue) await lockQueue(trx);
      const agent = await lockAgent(trx, agent_id);
      let offer = orNotFound(await findOwnOffer(trx, agent_id, id, receivedAt), 'Offer');
      if (offer.state === 'expired' && offer.now <= offer.expires_at) {
        if (withQueue) offer = await undoExpiry(trx, offer, agent);
        // Not thrown here, since that would roll back the undoing of the miss.
        if (offer.state === 'expired') return undefined;
      }
      return { result: await work(trx, offer) };
    });
  const done = (await attempt(false)) ?? (await attempt(true));
  if (!done) throw offerRefusal('expired');
  return done.result;
}

export function declineOffer(ctx: Context, answer: Answer, reason?: DeclineReason): Promise<Offer> {
  return answerOffer(ctx, answer, async (trx, offer) => {
    const state = stateNow(offer);
    if (state === 'pending') await recordAnswer(trx, offer, 'declined', reason);
    else if (state !== 'declined') throw offerRefusal(state);
    else if (reason) {
      await updateOffer(trx, offer.id, { decline_reason: reason });
      await emit(trx, 'offer.annotated', offer);
    }
    return describeOffer(trx, offer.agent_id, offer.id);
  });
}

export function reportShown(ctx: Context, agent_id: string, id: string, how: ShownHow): Promise<void> {
  return transact(ctx, async (trx) => {
    if (await markShown(trx, agent_id, id, how)) await emit(trx, 'offer.annotated', { agent_id });
    else if ((await findTestOffer(trx, agent_id))?.id !== id) throw notFound('Offer');
  });
}
