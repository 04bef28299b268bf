import { DAY, later } from '@rel/domain/rules/ist';
import { TEXTS } from '@rel/domain/rules/texts';
import { readClock, type Trx } from '../database';
import type { Events, Subscribers } from '../events';
import { deleteUnsentTexts, queueSms } from '../services/accounts';
import {
  findBuyerContact,
  issueBuyerLink,
  type LeadChange,
  type LeadRow,
  linkSentAt,
} from '../services/leads';

const REMIND_AFTER = DAY / 2;

/** Each text carries a fresh link to the lead's chat. */
async function textBuyer(trx: Trx, lead: LeadRow, kind: 'visit' | 'message'): Promise<void> {
  const now = await readClock(trx);
  const { phone_sealed, project_name: project } = await findBuyerContact(trx, lead.id);
  const text = TEXTS[kind]({ project, lead, now, link: await issueBuyerLink(trx, lead.id, now) });
  await queueSms(
    trx,
    { to: trx.ctx.vault.open(phone_sealed), text },
    { lead_id: lead.id, expires_at: later(now, DAY) },
  );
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
  'message.sent': [textNewMessage],
};
