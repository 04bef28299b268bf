import { conflict, orNotFound } from '@rel/domain/failure';
import type { Slot } from '@rel/domain/rules/queue';
import { isHeld } from '@rel/domain/rules/stages';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { Context } from '../context';
import { lockRow, readClock, requireVersion, transact, type Trx } from '../database';
import { emit } from '../events';
import { lockAgent } from '../services/accounts';
import {
  checkSlot,
  describeLead,
  findLeadRow,
  type LeadRow,
  reasonForAgent,
  refusalAt,
  requireFreeSlot,
  requireTransition,
  transitionLead,
} from '../services/leads';
import {
  describeTrail,
  dispatchLeads,
  findDispatch,
  liftBars,
  liftBarsForSlot,
  lockQueue,
  markTakenAway,
  type OfferRow,
  setDispatchState,
  type TrailRows,
  updateOffer,
  withdrawOffers,
} from '../services/queue';

const BY_STAFF = { by: 'staff' } as const;

/**
 * A refusal rolls the withdrawal back with everything else. The lead goes down the queue before the reply,
 * which so says whether anyone could get it.
 */
async function act(
  ctx: Context,
  leadId: string,
  pendingOffer: 'withdraw' | 'keep',
  action: (trx: Trx, lead: LeadRow, withdrawn?: OfferRow) => Promise<unknown>,
): Promise<TrailRows> {
  await transact(ctx, async (trx) => {
    await lockQueue(trx);
    const [withdrawn] = pendingOffer === 'withdraw' ? await withdrawOffers(trx, 'lead_id', [leadId]) : [];
    // With the queue locked and no offer pending, the lead cannot change hands.
    const agentId = pendingOffer === 'withdraw' && (await findLeadRow(trx, leadId))?.agent_id;
    if (agentId) await lockAgent(trx, agentId);
    await action(trx, orNotFound(await lockRow(trx, 'leads', leadId), 'Lead'), withdrawn);
  });
  await dispatchLeads(ctx);
  return describeTrail(ctx, leadId);
}

async function requireOfferable(trx: Trx, lead: LeadRow): Promise<void> {
  if (!(await describeLead(trx, lead.id)).project.verified)
    throw conflict('PROJECT_NOT_VERIFIED', 'Verify the project first');
  if (lead.visit_slot_start <= (await readClock(trx)))
    throw conflict('SLOT_BEGUN', 'Its slot has begun. Give it a new slot first');
}

export function withdrawLead(ctx: Context, leadId: string): Promise<TrailRows> {
  return act(ctx, leadId, 'withdraw', async (trx, lead) => {
    if (lead.stage !== 'offered') throw refusalAt(lead.stage);
    await setDispatchState(trx, [leadId], 'withdrawn');
    await emit(trx, 'dispatch.paused', { lead });
  });
}

/** A new round also asks again the agents who gave no answer. */
export function offerAgain(ctx: Context, leadId: string, new_round = false): Promise<TrailRows> {
  return act(ctx, leadId, 'keep', async (trx, lead) => {
    if (lead.stage !== 'offered') throw refusalAt(lead.stage);
    await requireOfferable(trx, lead);
    if ((await findDispatch(trx, leadId))?.state !== 'offering')
      await setDispatchState(trx, [leadId], 'ready');
    if (new_round) await liftBars(trx, leadId);
    await emit(trx, 'dispatch.resumed', { lead, new_round });
  });
}

/**
 * A new slot is a new question, also for the agent whose offer shows the old one. A paused lead stays paused,
 * and an agent who holds the lead keeps it.
 */
export function giveNewSlot(
  ctx: Context,
  leadId: string,
  { version, ...slot }: IfVersion<Slot>,
): Promise<TrailRows> {
  return act(ctx, leadId, 'withdraw', async (trx, lead, withdrawn) => {
    const action = isHeld(lead.stage) ? 'reschedule' : 'new_slot';
    requireTransition(lead, action, BY_STAFF);
    requireVersion(lead, version);
    await checkSlot(trx, slot);
    await requireFreeSlot(trx, { ...lead, ...slot });
    await transitionLead(trx, lead, action, BY_STAFF, slot);
    if (action === 'reschedule') return;
    await liftBarsForSlot(trx, leadId, slot);
    if (!withdrawn) return;
    await updateOffer(trx, withdrawn.id, { bars_agent: false });
    await setDispatchState(trx, [leadId], 'ready');
  });
}

export function releaseLead(
  ctx: Context,
  leadId: string,
  { version, ...slot }: IfVersion<Slot>,
): Promise<TrailRows> {
  return act(ctx, leadId, 'keep', async (trx, lead) => {
    requireTransition(lead, 'release', BY_STAFF);
    requireVersion(lead, version);
    if (lead.source !== 'platform') throw conflict('OWN_CLIENT', "An agent's own client cannot be released");
    await checkSlot(trx, slot);
    await requireOfferable(trx, { ...lead, ...slot });
    await requireFreeSlot(trx, { ...lead, ...slot, agent_id: null });
    await markTakenAway(trx, leadId, 'released');
    await liftBarsForSlot(trx, leadId, slot);
    await transitionLead(trx, lead, 'release', BY_STAFF, slot);
  });
}

export function closeLead(ctx: Context, leadId: string, reason: string): Promise<TrailRows> {
  return act(ctx, leadId, 'withdraw', async (trx, lead) => {
    await transitionLead(trx, lead, 'close', BY_STAFF, {
      lost_reason: await reasonForAgent(trx, leadId, reason),
    });
    await markTakenAway(trx, leadId, 'closed');
  });
}
