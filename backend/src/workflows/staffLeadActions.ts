import { conflict, orNotFound } from '@rel/domain/failure';
import { formatIstDate } from '@rel/domain/rules/ist';
import type { Slot } from '@rel/domain/rules/queue';
import { isHeld } from '@rel/domain/rules/stages';
import type { IfVersion } from '@rel/domain/schemas/fields';
import type { LeadTrail } from '@rel/domain/schemas/offer';
import type { Context } from '../context';
import { publish, readClock, requireVersion, transact, type Trx } from '../database';
import { notify } from '../services/accounts';
import {
  amendLead,
  checkSlot,
  describeLead,
  type LeadRow,
  lockLead,
  moveLead,
  reasonForAgent,
} from '../services/leads';
import {
  findDispatch,
  liftBars,
  lockQueue,
  markReleased,
  QUEUE_MOVED,
  readTrail,
  setDispatchState,
  updateOffer,
  withdrawOfferOfLead,
} from '../services/queue';

/** A refusal rolls the withdrawal back with everything else. */
function act(
  ctx: Context,
  leadId: string,
  pendingOffer: 'withdraw' | 'keep',
  action: (trx: Trx, lead: LeadRow, withdrawnId?: string) => Promise<void>,
): Promise<LeadTrail> {
  return transact(ctx, async (trx) => {
    await lockQueue(trx);
    const withdrawnId = pendingOffer === 'withdraw' ? await withdrawOfferOfLead(trx, leadId) : undefined;
    const lead = orNotFound(await lockLead(trx, leadId), 'Lead');
    await action(trx, lead, withdrawnId);
    await publish(trx, QUEUE_MOVED);
    return readTrail(trx, leadId);
  });
}

function requireOpen(lead: LeadRow): void {
  if (lead.stage !== 'offered' && !isHeld(lead.stage)) throw conflict('LEAD_CLOSED', 'This lead is closed');
}

function requireUnassigned(lead: LeadRow): void {
  requireOpen(lead);
  if (lead.agent_id) throw conflict('LEAD_TAKEN', 'An agent has accepted this lead');
}

async function requireOfferable(trx: Trx, lead: LeadRow): Promise<void> {
  if (!(await describeLead(trx, lead.id)).project.verified)
    throw conflict('PROJECT_NOT_VERIFIED', 'Verify the project first');
  if (lead.visit_slot_start <= (await readClock(trx)))
    throw conflict('SLOT_BEGUN', 'Its slot has begun. Give it a new slot first');
}

async function resume(trx: Trx, lead: LeadRow): Promise<void> {
  requireUnassigned(lead);
  await requireOfferable(trx, lead);
  if ((await findDispatch(trx, lead.id))?.state !== 'offering')
    await setDispatchState(trx, [lead.id], 'ready');
}

async function tellFormerOwner(ctx: Context, trx: Trx, lead: LeadRow, title: string): Promise<void> {
  if (!lead.agent_id) return;
  const { project } = await describeLead(trx, lead.id);
  const body = `The visit to ${project.name} on ${formatIstDate(lead.visit_slot_start)}.`;
  await notify(ctx, trx, { agent_id: lead.agent_id, kind: 'lead', title, body });
}

export function withdrawLead(ctx: Context, leadId: string): Promise<LeadTrail> {
  return act(ctx, leadId, 'withdraw', async (trx, lead) => {
    requireUnassigned(lead);
    await setDispatchState(trx, [leadId], 'withdrawn');
  });
}

export function offerAgain(ctx: Context, leadId: string): Promise<LeadTrail> {
  return act(ctx, leadId, 'keep', resume);
}

export function startNewRound(ctx: Context, leadId: string): Promise<LeadTrail> {
  return act(ctx, leadId, 'keep', async (trx, lead) => {
    await resume(trx, lead);
    await liftBars(trx, leadId);
  });
}

/** A paused lead stays paused. A pending offer shows the old slot, so it is withdrawn, and its agent is not barred. */
export function giveNewSlot(
  ctx: Context,
  leadId: string,
  { version, ...slot }: IfVersion<Slot>,
): Promise<LeadTrail> {
  return act(ctx, leadId, 'withdraw', async (trx, lead, withdrawnId) => {
    requireVersion(lead, version);
    requireUnassigned(lead);
    await checkSlot(trx, slot);
    await amendLead(trx, leadId, slot);
    if (!withdrawnId) return;
    await updateOffer(trx, withdrawnId, { bars_agent: false });
    await setDispatchState(trx, [leadId], 'ready');
  });
}

export function releaseLead(
  ctx: Context,
  leadId: string,
  { version, ...slot }: IfVersion<Slot>,
): Promise<LeadTrail> {
  return act(ctx, leadId, 'keep', async (trx, lead) => {
    requireVersion(lead, version);
    requireOpen(lead);
    if (!lead.agent_id) throw conflict('LEAD_UNASSIGNED', 'No agent holds this lead');
    if (lead.source !== 'platform') throw conflict('OWN_CLIENT', "An agent's own client cannot be released");
    await checkSlot(trx, slot);
    await requireOfferable(trx, { ...lead, ...slot });
    await markReleased(trx, leadId);
    await moveLead(ctx, trx, lead, { stage: 'offered', agent_id: null, ...slot });
    await tellFormerOwner(ctx, trx, lead, 'Operations returned a lead of yours to the queue');
  });
}

export function closeLead(ctx: Context, leadId: string, reason: string): Promise<LeadTrail> {
  return act(ctx, leadId, 'withdraw', async (trx, lead) => {
    requireOpen(lead);
    await moveLead(ctx, trx, lead, {
      stage: 'lost',
      lost_reason: await reasonForAgent(ctx, trx, leadId, reason),
    });
    await tellFormerOwner(ctx, trx, lead, 'Operations closed a lead of yours');
  });
}
