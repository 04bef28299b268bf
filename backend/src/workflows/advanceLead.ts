import type { StageMove } from '@rel/domain/api/leads';
import { invalid } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import { STAGE_ACTIONS } from '@rel/domain/rules/stages';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { Context } from '../context';
import { openBooking } from '../services/billing';
import { changeOwnLead, type OwnLead, transitionLead, wrongStage } from '../services/leads';

/** An agent moves their lead to a later stage. A booked lead gets its booking. */
export function advanceLead(
  ctx: Context,
  own: OwnLead,
  { stage, unit_value, reason }: StageMove,
): Promise<AgentLead> {
  return changeOwnLead(ctx, own, async (trx, lead) => {
    const action = STAGE_ACTIONS.find((one) => one === stage);
    if (!action) throw wrongStage(lead.stage, stage);
    if (action === 'lost' && !reason) throw invalid('reason', 'Say why the lead was lost');
    const lost_reason = action === 'lost' && reason ? hidePhones(reason) : null;
    await transitionLead(trx, lead, action, { by: 'agent', ...own }, { lost_reason });
    if (action !== 'booked') return;
    if (!unit_value) throw invalid('unit_value', 'Enter the value of the unit');
    await openBooking(trx, { ...lead, ...own }, unit_value);
  });
}
