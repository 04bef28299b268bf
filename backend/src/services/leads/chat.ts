import { conflict, orNotFound, unauthorized } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import { HOUR, later, SECOND } from '@rel/domain/rules/ist';
import type { Message, MessageDraft } from '@rel/domain/schemas/leadWork';
import type { Context } from '../../context';
import { lockRow, readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import type { LeadRow } from '../../models/leads/leads';
import { findMessage, findSendingTime, insertMessage, markMessagesRead } from '../../models/leads/messages';
import { enforceRateLimit, findAgent } from '../accounts';
import { openBuyerPhone } from './buyerLinks';
import { lockOwnLead, type OwnLead, requireReachable } from './guards';

const MESSAGES_PER_HOUR = 200;
/** Long enough for an open chat to mark the message read, which spares the agent a notice. */
const ALERT_AFTER = 5 * SECOND;

interface Writer {
  sender: Message['sender'];
  phone: string | undefined;
}

async function post(
  trx: Trx,
  lead: LeadRow & OwnLead,
  { id, text, sender, phone }: MessageDraft & Writer,
): Promise<Message> {
  const earlier = await findMessage(trx, lead.id, id);
  if (earlier?.sender === sender) return earlier;
  if (earlier) throw conflict('ID_TAKEN', 'Another message has this id');
  requireReachable(lead);
  const [now, author, unread] = [await readClock(trx), { lead_id: lead.id, sender }, sender === 'buyer'];
  const oldestCounted = await findSendingTime(trx, author, MESSAGES_PER_HOUR);
  enforceRateLimit(oldestCounted, HOUR, now, 'Too many messages in this hour');
  const message = await insertMessage(trx, {
    ...author,
    id,
    agent_id: unread ? null : lead.agent_id,
    text: hidePhones(text, phone),
    unread,
    alert_at: unread ? later(now, ALERT_AFTER) : null,
  });
  await emit(trx, 'message.sent', { lead, message });
  return message;
}

export function writeToBuyer(ctx: Context, own: OwnLead, draft: MessageDraft): Promise<Message> {
  return transact(ctx, async (trx) => {
    const lead = await lockOwnLead(trx, own);
    const phone = (await findAgent(trx, own.agent_id))?.phone ?? undefined;
    return post(trx, { ...lead, ...own }, { ...draft, sender: 'agent', phone });
  });
}

export function writeToAgent(ctx: Context, leadId: string, draft: MessageDraft): Promise<Message> {
  return transact(ctx, async (trx) => {
    const lead = await lockRow(trx, 'leads', leadId);
    if (!lead?.agent_id) throw unauthorized('This link no longer works');
    const phone = await openBuyerPhone(trx, leadId);
    return post(trx, { ...lead, agent_id: lead.agent_id }, { ...draft, sender: 'buyer', phone });
  });
}

export function readChatThrough(ctx: Context, own: OwnLead, messageId: string): Promise<void> {
  return transact(ctx, async (trx) => {
    await lockOwnLead(trx, own);
    const message = orNotFound(await findMessage(trx, own.id, messageId), 'Message');
    await markMessagesRead(trx, message);
    await emit(trx, 'messages.read', own);
  });
}
