import type { OwnClientNeeds, StageMove } from '@rel/domain/api/leads';
import { conflict, invalid } from '@rel/domain/failure';
import { DAY, HOUR, millis } from '@rel/domain/rules/ist';
import type { Slot } from '@rel/domain/rules/queue';
import { LEAD_STATUS, NEXT_STAGES } from '@rel/domain/rules/stages';
import type { AgentLead } from '@rel/domain/schemas/leadWork';
import type { Context } from '../../context';
import { publish, readClock, signal, transact, type Trx } from '../../database';
import { amendLead, writeNeeds } from '../../models/leads/agentLeads';
import type { LeadRow } from '../../models/leads/leads';
import { enforceRateLimit, lockAgent } from '../accounts';
import { openBooking } from '../billing';
import { fixEstimate } from '../buyers';
import { awardPoints } from '../leaderboard';
import { requireProjectRow } from '../projects';
import { linkSentAt, sendBuyerLink } from './buyerLinks';
import { lockOpenLead, type OwnLead, requireUpcoming } from './guards';
import { leadsChanged } from './news';
import { describeOwnLead } from './reading';
import { checkSlot } from './slots';
import { moveLead } from './transitions';

const LONGEST_VISIT_HOURS = 12;
const TEXTS_PER_DAY = 6;

function changeOpenLead(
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

export function advanceLead(ctx: Context, own: OwnLead, move: StageMove): Promise<AgentLead> {
  const { stage, unit_value, reason } = move;
  return changeOpenLead(ctx, own, async (trx, lead) => {
    if (!NEXT_STAGES[lead.stage].includes(stage)) {
      const [from, to] = [LEAD_STATUS[lead.stage].label, LEAD_STATUS[stage].label];
      throw conflict('WRONG_STAGE', `A lead at ${from} cannot move to ${to}`);
    }
    if (stage === 'lost' && !reason) throw invalid('reason', 'Say why the lead was lost');
    const moved = await moveLead(ctx, trx, lead, { stage, lost_reason: stage === 'lost' ? reason : null });
    if (stage === 'booked') {
      if (!unit_value) throw invalid('unit_value', 'Enter the value of the unit');
      await openBooking(ctx, trx, moved, unit_value);
    }
    if (stage === 'visit_done' || stage === 'booked')
      await awardPoints(trx, { agent_id: own.agent_id, lead_id: lead.id, event: stage });
  });
}

export function moveVisit(ctx: Context, own: OwnLead, slot: Slot): Promise<AgentLead> {
  const { visit_slot_start: start, visit_slot_end: end } = slot;
  return changeOpenLead(ctx, own, async (trx, lead) => {
    if (start === lead.visit_slot_start && end === lead.visit_slot_end) return;
    const now = await readClock(trx);
    requireUpcoming('visit_slot_start', start, now);
    await checkSlot(trx, slot);
    if (millis(end) - millis(start) > LONGEST_VISIT_HOURS * HOUR)
      throw invalid('visit_slot_end', `A visit lasts at most ${LONGEST_VISIT_HOURS} hours`);
    const tooOften = 'The buyer has had too many texts about this visit';
    enforceRateLimit(await linkSentAt(trx, lead.id, TEXTS_PER_DAY), DAY, now, tooOften);
    await sendBuyerLink(ctx, trx, await amendLead(trx, lead.id, { ...slot, all_day: false }));
    await publish(trx, [...leadsChanged(own.agent_id), signal('dispatch.wanted')]);
  });
}

export function fillInNeeds(ctx: Context, own: OwnLead, needs: OwnClientNeeds): Promise<AgentLead> {
  return changeOpenLead(ctx, own, async (trx, lead) => {
    if (lead.source !== 'agent_own')
      throw conflict('NOT_OWN_CLIENT', "Only an own client's needs can be changed");
    const project = await requireProjectRow(trx, lead.project_id);
    const wanted = project.configurations.find(({ type }) => type === needs.config_wanted);
    if (!wanted) throw invalid('config_wanted', `This project has no ${needs.config_wanted}`);
    await writeNeeds(trx, lead.buyer_id, needs);
    await amendLead(trx, lead.id, fixEstimate(project, wanted));
    await publish(trx, leadsChanged(own.agent_id));
  });
}
