import type { StageMove } from '@rel/domain/api/leads';
import { conflict, invalid } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import { rupees } from '@rel/domain/rules/money';
import { STAGE_ACTIONS } from '@rel/domain/rules/stages';
import { isUnusualValue } from '@rel/domain/rules/visits';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { Context } from '../context';
import type { Trx } from '../database';
import { openBooking } from '../services/billing';
import {
  changeOwnLead,
  type LeadRow,
  markVisitDone,
  type OwnLead,
  transitionLead,
  wrongStage,
} from '../services/leads';
import { requireProjectRow } from '../services/projects';

async function book(
  trx: Trx,
  lead: LeadRow & OwnLead,
  { unit_value, unit_number, confirm_value }: StageMove,
): Promise<void> {
  if (!unit_value) throw invalid('unit_value', 'Enter the value of the unit');
  const { name, configurations } = await requireProjectRow(trx, lead.project_id);
  if (!confirm_value && isUnusualValue(unit_value, configurations)) {
    const message = `${rupees(unit_value)} is far from the prices at ${name}. Check it, then confirm`;
    throw conflict('UNUSUAL_VALUE', message, [{ field: 'unit_value', message }]);
  }
  await openBooking(trx, lead, unit_value, unit_number ? hidePhones(unit_number) : null);
}

/** An agent moves their lead to a later stage. A booked lead gets its booking. */
export function advanceLead(ctx: Context, own: OwnLead, move: StageMove): Promise<AgentLead> {
  const { stage, reason } = move;
  if (stage === 'visit_done') return markVisitDone(ctx, own, move);
  return changeOwnLead(ctx, own, async (trx, lead) => {
    const action = STAGE_ACTIONS.find((one) => one === stage);
    if (!action) throw wrongStage(lead.stage, stage);
    if (action === 'lost' && !reason) throw invalid('reason', 'Say why the lead was lost');
    const lost_reason = action === 'lost' && reason ? hidePhones(reason) : null;
    await transitionLead(trx, lead, action, { by: 'agent', ...own }, { lost_reason });
    if (action === 'booked') await book(trx, { ...lead, ...own }, move);
  });
}
