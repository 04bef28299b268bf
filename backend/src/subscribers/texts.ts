import { DAY, later } from '@rel/domain/rules/ist';
import { visitTime } from '@rel/domain/rules/texts';
import { readClock, type Trx } from '../database';
import type { Events, Subscribers } from '../events';
import { deleteUnsentTexts, deleteUnsentTextsTo, findAgent, queueText } from '../services/accounts';
import {
  findBuyerContact,
  issueBuyerLink,
  type LeadChange,
  type LeadRow,
  linkSentAt,
} from '../services/leads';

const REMIND_AFTER = DAY / 2;

/** Each text carries a fresh link to the lead's chat. */
async function textBuyer(trx: Trx, lead: LeadRow, about: 'visit' | 'message'): Promise<void> {
  const now = await readClock(trx);
  const { phone_sealed, project_name: project } = await findBuyerContact(trx, lead.id);
  await queueText(trx, {
    to: trx.ctx.vault.open(phone_sealed),
    // An own client's expected day can pass before their registration is accepted.
    kind: about === 'visit' && lead.visit_slot_end <= now ? 'undated_visit' : about,
    values: { project, when: visitTime(lead), chat: await issueBuyerLink(trx, lead.id, now) },
    lead_id: lead.id,
  });
}

/** Each text says where the agent stands now, so it replaces any that still waits. */
async function textAgent(trx: Trx, agentId: string, kind: 'switched_off' | 'suspended'): Promise<void> {
  const to = (await findAgent(trx, agentId))?.phone;
  await deleteUnsentTextsTo(trx, agentId);
  if (to) await queueText(trx, { to, kind, values: {} });
}

async function textVisit(trx: Trx, { lead }: LeadChange): Promise<void> {
  if (!lead.agent_id) return;
  // An earlier text could arrive after this one.
  await deleteUnsentTexts(trx, [lead.id]);
  await textBuyer(trx, lead, 'visit');
}

async function textNewMessage(trx: Trx, { lead, message }: Events['message.sent']): Promise<void> {
  if (message.sender === 'buyer') return;
  const lastSent = await linkSentAt(trx, lead.id, 1);
  if (!lastSent || later(lastSent, REMIND_AFTER) <= message.created_at) await textBuyer(trx, lead, 'message');
}

/** Every SMS that follows from an event, whatever its subject. */
export const textSubscribers: Partial<Subscribers<Events>> = {
  'lead.opened': [textVisit],
  'lead.accepted': [textVisit],
  'lead.visit_moved': [textVisit],
  'lead.phone_corrected': [textVisit],
  'message.sent': [textNewMessage],
  'queue.left': [
    async (trx, { agent_id, reason }) => reason === 'misses' && textAgent(trx, agent_id, 'switched_off'),
  ],
  'queue.joined': [(trx, { agent_id }) => deleteUnsentTextsTo(trx, agent_id)],
  'agent.suspended': [(trx, { agent_id }) => textAgent(trx, agent_id, 'suspended')],
  'agent.restored': [(trx, { agent_id }) => deleteUnsentTextsTo(trx, agent_id)],
};
