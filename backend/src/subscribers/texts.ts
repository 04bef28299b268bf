import { codeAndTime, visitTime } from '@rel/domain/rules/texts';
import { expectsVisit, visitState } from '@rel/domain/rules/visits';
import { readClock, type Trx } from '../database';
import type { Events, Subscribers } from '../events';
import { deleteUnsentTexts, deleteUnsentTextsTo, findAgent, queueText } from '../services/accounts';
import { findBuyerContact, issueBuyerLink, type LeadChange, type LeadRow } from '../services/leads';

type BuyerText =
  | 'visit'
  | 'further_visit'
  | 'undated_visit'
  | 'finding_agent'
  | 'needs_time'
  | 'cancelled'
  | 'reminder'
  | 'message';

/** Each text carries a fresh link to the buyer's page. */
async function textBuyer(trx: Trx, lead: LeadRow, kind: BuyerText): Promise<void> {
  const { phone_sealed, project_name: project } = await findBuyerContact(trx, lead.id);
  const values = {
    project,
    when: visitTime(lead),
    code: lead.visit_code,
    code_and_time: codeAndTime(lead.visit_code, lead),
    chat: await issueBuyerLink(trx, lead.id, await readClock(trx)),
  };
  await queueText(trx, { to: trx.ctx.vault.open(phone_sealed), kind, values, lead_id: lead.id });
}

/** Each text says where the agent stands now, so it replaces any that still waits. */
async function textAgent(trx: Trx, agentId: string, kind: 'switched_off' | 'suspended'): Promise<void> {
  const to = (await findAgent(trx, agentId))?.phone;
  await deleteUnsentTextsTo(trx, agentId);
  if (to) await queueText(trx, { to, kind, values: {} });
}

function newsOfVisit({ lead, before }: LeadChange, now: string): BuyerText | undefined {
  const state = visitState(lead, now);
  if (state === 'cancelled') return before && expectsVisit(before, now) ? state : undefined;
  // A booking ends a further visit. One that has begun is where the buyer booked.
  if (lead.stage === 'booked' && before?.visit_pending && before.visit_slot_start > now) return 'cancelled';
  if (state === 'done') return undefined;
  // The lead is paused, so nobody is finding them an agent.
  if (state === 'finding_agent' && lead.buyer_request === 'cancel') return undefined;
  // A buyer has just agreed their first time with the desk, and hears once an agent accepts.
  if (state !== 'planned') return before && state;
  if (lead.visit_slot_end > now) return lead.stage === 'locked' ? 'visit' : 'further_visit';
  // An own client's expected day can pass before their registration is accepted.
  return before?.stage === 'lost' ? undefined : 'undated_visit';
}

async function textVisit(trx: Trx, change: LeadChange): Promise<void> {
  const kind = newsOfVisit(change, await readClock(trx));
  if (!kind) return;
  // An earlier text could arrive after this one.
  await deleteUnsentTexts(trx, [change.lead.id]);
  await textBuyer(trx, change.lead, kind);
}

/** Every SMS that follows from an event, whatever its subject. */
export const textSubscribers: Partial<Subscribers<Events>> = {
  'lead.opened': [textVisit],
  'lead.accepted': [textVisit],
  'lead.visit_moved': [textVisit],
  'lead.phone_corrected': [textVisit],
  'lead.slot_changed': [textVisit],
  'lead.rescheduled': [textVisit],
  'lead.handed_back': [textVisit],
  'lead.released': [textVisit],
  'lead.reopened': [textVisit],
  'lead.booked': [textVisit],
  'lead.lost': [textVisit],
  'lead.closed': [textVisit],
  'lead.expired': [textVisit],
  'visit.soon': [(trx, { lead }) => textBuyer(trx, lead, 'reminder')],
  'messages.unread_by_buyer': [(trx, { lead }) => textBuyer(trx, lead, 'message')],
  'queue.left': [
    async (trx, { agent_id, reason }) => reason === 'misses' && textAgent(trx, agent_id, 'switched_off'),
  ],
  'queue.joined': [(trx, { agent_id }) => deleteUnsentTextsTo(trx, agent_id)],
  'agent.suspended': [(trx, { agent_id }) => textAgent(trx, agent_id, 'suspended')],
  'agent.restored': [(trx, { agent_id }) => deleteUnsentTextsTo(trx, agent_id)],
};
