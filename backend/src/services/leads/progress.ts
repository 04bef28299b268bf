import type { OwnClientNeeds } from '@rel/domain/api/leads';
import { conflict, invalid } from '@rel/domain/failure';
import { rangeOfType } from '@rel/domain/rules/configurations';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import type { Slot } from '@rel/domain/rules/queue';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { Context } from '../../context';
import { lockRow, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { amendLead, type LeadRow } from '../../models/leads/leads';
import { lockAgent } from '../accounts';
import { updateBuyer } from '../buyers';
import { requireProjectRow } from '../projects';
import { openBuyerPhone } from './buyerLinks';
import { lockOpenLead, lockOwnLead, type OwnLead, requireOwnClient } from './guards';
import { describeOwnLead } from './reading';
import { checkAgentSlot } from './slots';
import { estimateFor, transitionLead } from './transitions';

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
    if (lead.visit_pending && start === lead.visit_slot_start && end === lead.visit_slot_end) return;
    await checkAgentSlot(trx, lead, slot);
    await transitionLead(trx, lead, 'move_visit', { by: 'agent', ...own }, slot);
  });
}

export function fillInNeeds(ctx: Context, own: OwnLead, needs: OwnClientNeeds): Promise<AgentLead> {
  return changeOwnLead(ctx, own, async (trx, lead) => {
    requireOwnClient(lead, "Only an own client's needs can be changed");
    const project = await requireProjectRow(trx, lead.project_id);
    const wanted = rangeOfType(project.configurations, needs.config_wanted);
    if (!wanted) throw invalid('config_wanted', `This project has no ${needs.config_wanted}`);
    await updateBuyer(trx, lead.buyer_id, needs);
    await amendLead(trx, lead.id, { ...needs, ...estimateFor(project, wanted) });
    await emit(trx, 'lead.client_edited', { lead });
  });
}

export function renameClient(ctx: Context, own: OwnLead, name: string): Promise<AgentLead> {
  return transact(ctx, async (trx) => {
    const client = await lockRow(trx, 'buyers', (await describeOwnLead(trx, own)).buyer_id);
    if (client?.erased_at) throw conflict('BUYER_ERASED', "This client's details have been erased");
    const lead = await lockOwnLead(trx, own);
    requireOwnClient(lead, "Only an own client's name can be changed");
    await updateBuyer(trx, lead.buyer_id, {
      first_name: hidePhones(name, await openBuyerPhone(trx, lead.id)),
    });
    await emit(trx, 'lead.client_edited', { lead });
    return describeOwnLead(trx, own);
  });
}
