import { orNotFound } from '@rel/domain/failure';
import { isOpen } from '@rel/domain/rules/stages';
import type { Context } from '../context';
import { lockRows, transact } from '../database';
import { emit } from '../events';
import { findBuyerRow, markConsentWithdrawn, updateRegistration } from '../services/buyers';
import {
  describeLead,
  failWaitingCall,
  listAgentsOfLeads,
  revokeBuyerLinks,
  transitionLead,
} from '../services/leads';
import { lockQueue, markTakenAway, withdrawOffers } from '../services/queue';
import { lockBuyerRecords } from './buyerRecords';

const REASON = 'The buyer withdrew their consent to be contacted';

/** Ends all contact with the phone behind a lead's link. A booking stands, since money is owed on it. */
export async function withdrawConsent(ctx: Context, leadId: string): Promise<void> {
  const { buyer_id } = await describeLead(ctx.db, leadId);
  await transact(ctx, async (trx) => {
    const { phone_digest } = orNotFound(await findBuyerRow(trx, buyer_id), 'Buyer');
    const { buyers, registrations, leadIds } = await lockBuyerRecords(trx, phone_digest);
    await markConsentWithdrawn(
      trx,
      buyers.map(({ id }) => id),
    );
    await lockQueue(trx);
    await withdrawOffers(trx, 'lead_id', leadIds);
    for (const lead of await lockRows(trx, 'leads', leadIds)) {
      await failWaitingCall(trx, 'lead_id', lead.id);
      if (!isOpen(lead.stage)) continue;
      await transitionLead(trx, lead, 'withdraw_consent', { by: 'buyer' }, { lost_reason: REASON });
      await markTakenAway(trx, lead.id, 'closed');
    }
    await revokeBuyerLinks(trx, leadIds);
    for (const { id, state } of registrations)
      if (state === 'pending') await updateRegistration(trx, id, { state: 'expired', lapses_at: null });
    const agentIds = [
      ...(await listAgentsOfLeads(trx, leadIds)),
      ...registrations.map(({ agent_id }) => agent_id),
    ];
    await emit(trx, 'buyer.consent_withdrawn', { agentIds });
  });
}
