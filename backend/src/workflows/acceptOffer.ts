import { conflict } from '@rel/domain/failure';
import type { Lead } from '@rel/domain/schemas/lead';
import type { Context } from '../context';
import { lockRow } from '../database';
import { describeLead, transitionLead } from '../services/leads';
import { type Answer, answerOffer, offerRefusal, recordAnswer, stateNow } from '../services/queue';

/** Locks the lead to the agent. A repeat returns the lead again. */
export function acceptOffer(ctx: Context, answer: Answer): Promise<Lead> {
  const { agent_id } = answer;
  return answerOffer(ctx, answer, async (trx, offer) => {
    const state = stateNow(offer);
    if (state !== 'pending' && state !== 'accepted') throw offerRefusal(state);
    const lead = await lockRow(trx, 'leads', offer.lead_id);
    if (state === 'pending' && lead?.stage === 'offered') {
      await transitionLead(trx, lead, 'accept', { by: 'agent', agent_id }, { agent_id });
      await recordAnswer(trx, offer, 'accepted');
    } else if (lead?.agent_id !== agent_id) throw conflict('LEAD_RELEASED', 'This lead is no longer yours');
    return describeLead(trx, offer.lead_id);
  });
}
