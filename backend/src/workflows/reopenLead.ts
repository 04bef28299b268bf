import { conflict, notFound } from '@rel/domain/failure';
import type { Slot } from '@rel/domain/rules/queue';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { Context } from '../context';
import { transact } from '../database';
import { lockClaim } from '../services/buyers';
import {
  checkAgentSlot,
  describeOwnLead,
  findLeadRow,
  isBuyerGone,
  limitTextsToBuyer,
  lockOwnLead,
  type OwnLead,
  requireFreeSlot,
  requireOwnClient,
  requireRoomForLead,
  transitionLead,
  wasClosedByStaff,
} from '../services/leads';

/** A lost own client goes on from where they were: the visit, or the follow-up after it. */
export function reopenLead(ctx: Context, own: OwnLead, slot: Slot | undefined): Promise<AgentLead> {
  return transact(ctx, async (trx) => {
    const claim = await findLeadRow(trx, own.id);
    if (claim?.agent_id !== own.agent_id) throw notFound('Lead');
    requireOwnClient(claim, 'Only an own client can be reopened. Ask operations to book this buyer again');
    const { holder, now } = await lockClaim(trx, claim, own.agent_id);
    const lead = await lockOwnLead(trx, own);
    if (lead.stage !== 'lost') throw conflict('WRONG_STAGE', 'Only a lost lead can be reopened');
    if (await isBuyerGone(trx, lead.buyer_id))
      throw conflict('CONSENT_WITHDRAWN', 'This client asked not to be contacted');
    if (holder?.lead_id !== lead.id)
      throw conflict('REGISTRATION_ENDED', 'The registration has ended. Register this client again');
    if (await wasClosedByStaff(trx, lead.id))
      throw conflict('CLOSED_BY_STAFF', 'Operations closed this lead, so it cannot be reopened');
    await requireRoomForLead(trx, lead);
    if (slot) await checkAgentSlot(trx, lead, slot);
    else if (!lead.visited_at && lead.visit_slot_end > now) {
      await limitTextsToBuyer(trx, lead);
      if (!lead.all_day) await requireFreeSlot(trx, lead);
    }
    const action = lead.visited_at ? 'reopen_follow_up' : 'reopen_visit';
    await transitionLead(trx, lead, action, { by: 'agent', ...own }, { ...slot, lost_reason: null });
    return describeOwnLead(trx, own);
  });
}
