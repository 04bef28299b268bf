import type { OwnClientNeeds } from '@rel/domain/api/leads';
import { conflict, invalid } from '@rel/domain/failure';
import { rangeOfType } from '@rel/domain/rules/configurations';
import { DAY, HOUR, millis } from '@rel/domain/rules/ist';
import type { Slot } from '@rel/domain/rules/queue';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { Context } from '../../context';
import { readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { amendLead, type LeadRow } from '../../models/leads/leads';
import { enforceRateLimit, lockAgent } from '../accounts';
import { updateBuyer } from '../buyers';
import { requireProjectRow } from '../projects';
import { linkSentAt } from './buyerLinks';
import { checkSlot, lockOpenLead, type OwnLead, requireUpcoming } from './guards';
import { describeOwnLead } from './reading';
import { estimateFor, transitionLead } from './transitions';

const LONGEST_VISIT_HOURS = 12;
const TEXTS_PER_DAY = 6;

export function changeOwnLead(
  ctx: Context,
  own: OwnLead,
  change: (trx: Trx, lead: LeadRow) => Promise<void>,
): Promise<AgentLead> {
  return transact(ctx, async (trx) => {
    await lockAgent(trx, own.agent_id);
    await change(trx, await lockOpenLead(trx, own));
    return describeOwnLead(trx, own);
  });
}

export function moveVisit(ctx: Context, own: OwnLead, slot: Slot): Promise<AgentLead> {
  const { visit_slot_start: start, visit_slot_end: end } = slot;
  return changeOwnLead(ctx, own, async (trx, lead) => {
    if (start === lead.visit_slot_start && end === lead.visit_slot_end) return;
    const now = await readClock(trx);
    requireUpcoming('visit_slot_start', start, now);
    await checkSlot(trx, slot);
    if (millis(end) - millis(start) > LONGEST_VISIT_HOURS * HOUR)
      throw invalid('visit_slot_end', `A visit lasts at most ${LONGEST_VISIT_HOURS} hours`);
    const tooOften = 'The buyer has had too many texts about this visit';
    enforceRateLimit(await linkSentAt(trx, lead.id, TEXTS_PER_DAY), DAY, now, tooOften);
    await transitionLead(trx, lead, 'move_visit', { by: 'agent', ...own }, { ...slot, all_day: false });
  });
}

export function fillInNeeds(ctx: Context, own: OwnLead, needs: OwnClientNeeds): Promise<AgentLead> {
  return changeOwnLead(ctx, own, async (trx, lead) => {
    if (lead.source !== 'agent_own')
      throw conflict('NOT_OWN_CLIENT', "Only an own client's needs can be changed");
    const project = await requireProjectRow(trx, lead.project_id);
    const wanted = rangeOfType(project.configurations, needs.config_wanted);
    if (!wanted) throw invalid('config_wanted', `This project has no ${needs.config_wanted}`);
    await updateBuyer(trx, lead.buyer_id, needs);
    await amendLead(trx, lead.id, { ...needs, ...estimateFor(project, wanted) });
    await emit(trx, 'lead.needs_changed', { lead });
  });
}
