import { isHeld } from '@rel/domain';
import { lockRow } from '../database';
import type { Subscriber } from '../events';
import { transitionLead, updateOfferedBudget } from '../services/leads';

export const leadSubscriber: Subscriber = {
  'buyer.edited': (trx, { buyer }) => updateOfferedBudget(trx, buyer.id, buyer.budget_max),
  'registration.expired': async (trx, { registration: { lead_id } }) => {
    const lead = lead_id && (await lockRow(trx, 'leads', lead_id));
    if (lead && isHeld(lead.stage))
      await transitionLead(
        trx,
        lead,
        'expire',
        { by: 'system' },
        { lost_reason: 'The registration expired' },
      );
  },
};
