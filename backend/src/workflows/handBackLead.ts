import { conflict } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import type { Slot } from '@rel/domain/rules/queue';
import type { LeadAction } from '@rel/domain/rules/stages';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { Context } from '../context';
import { readClock, transact, type Trx } from '../database';
import { lockAgent } from '../services/accounts';
import {
  changeOwnLead,
  checkAgentSlot,
  type LeadRow,
  lockOpenLead,
  type OwnLead,
  transitionLead,
} from '../services/leads';
import { lockQueue, markTakenAway, setDispatchState } from '../services/queue';

function requireLocked({ stage }: LeadRow): void {
  if (stage !== 'locked') throw conflict('WRONG_STAGE', 'This visit is marked done already');
}

async function requireMissed(trx: Trx, lead: LeadRow): Promise<void> {
  requireLocked(lead);
  if (lead.visit_slot_start > (await readClock(trx)))
    throw conflict('VISIT_NOT_DUE', 'This visit has not begun yet');
}

/** The lead keeps its slot. If that has begun, the queue leaves it for staff to give it a new one. */
function giveBack(ctx: Context, own: OwnLead, action: LeadAction, reason?: string): Promise<void> {
  return transact(ctx, async (trx) => {
    await lockQueue(trx);
    await lockAgent(trx, own.agent_id);
    const lead = await lockOpenLead(trx, own);
    if (action === 'hand_back') requireLocked(lead);
    else await requireMissed(trx, lead);
    if (lead.source !== 'platform')
      throw conflict('OWN_CLIENT', 'Your own client stays with you. Set a new time, or mark the lead lost');
    await markTakenAway(trx, lead.id, 'released');
    await transitionLead(trx, lead, action, { by: 'agent', ...own }, { reason });
    // No other agent should set out for a buyer who asked to cancel.
    if (lead.buyer_request === 'cancel') await setDispatchState(trx, [lead.id], 'withdrawn');
  });
}

export function handBackLead(ctx: Context, own: OwnLead, reason: string): Promise<void> {
  return giveBack(ctx, own, 'hand_back', hidePhones(reason));
}

/** With a new slot the agent keeps the buyer, and without one the desk takes them back. */
export function reportNoShow(ctx: Context, own: OwnLead, slot: Slot | undefined): Promise<AgentLead | null> {
  if (!slot) return giveBack(ctx, own, 'no_show_return').then(() => null);
  return changeOwnLead(ctx, own, async (trx, lead) => {
    await requireMissed(trx, lead);
    await checkAgentSlot(trx, lead, slot);
    await transitionLead(trx, lead, 'no_show_move', { by: 'agent', ...own }, slot);
  });
}
