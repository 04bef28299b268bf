import type { ProjectCardDraft } from '@rel/domain/api/catalogue';
import { conflict, orNotFound } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import { HOUR, later, SECOND } from '@rel/domain/rules/ist';
import type { Message, MessageDraft } from '@rel/domain/schemas/leadWork';
import type { Context } from '../../context';
import { lockRow, readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import type { LeadRow } from '../../models/leads/leads';
import { findMessage, findSendingTime, insertMessage, markMessagesRead } from '../../models/leads/messages';
import { enforceRateLimit, findAgent } from '../accounts';
import { makeBuyerCard } from '../projects';
import { openBuyerPhone } from './buyerLinks';
import { lockOwnLead, type OwnLead, requireConsent, requireReachable } from './guards';

const MESSAGES_PER_HOUR = 200;
/** Long enough for an open chat to mark the message read, which spares the agent a notice. */
const ALERT_AFTER = 5 * SECOND;

interface Posting {
  id: string;
  sender: Message['sender'];
  /** Called only for a new message, so that a retry gets the first reply whatever has changed since. */
  compose(): Promise<{ text: string; project_card?: string }>;
}

async function post(trx: Trx, lead: LeadRow & OwnLead, { id, sender, compose }: Posting): Promise<Message> {
  const earlier = await findMessage(trx, lead.id, id);
  if (earlier?.sender === sender) return earlier;
  if (earlier) throw conflict('ID_TAKEN', 'Another message has this id');
  requireReachable(lead);
  await requireConsent(trx, lead.id);
  const [now, author, unread] = [await readClock(trx), { lead_id: lead.id, sender }, sender === 'buyer'];
  const oldestCounted = await findSendingTime(trx, author, MESSAGES_PER_HOUR);
  enforceRateLimit(oldestCounted, HOUR, now, 'Too many messages in this hour');
  const message = await insertMessage(trx, {
    ...author,
    id,
    agent_id: unread ? null : lead.agent_id,
    ...(await compose()),
    unread,
    alert_at: unread ? later(now, ALERT_AFTER) : null,
  });
  await emit(trx, 'message.sent', { lead, message });
  return message;
}

export function writeToBuyer(ctx: Context, own: OwnLead, { id, text }: MessageDraft): Promise<Message> {
  return transact(ctx, async (trx) => {
    const lead = await lockOwnLead(trx, own);
    const phone = (await findAgent(trx, own.agent_id))?.phone ?? undefined;
    return post(
      trx,
      { ...lead, ...own },
      { id, sender: 'agent', compose: async () => ({ text: hidePhones(text, phone) }) },
    );
  });
}

export function sendProjectCard(ctx: Context, own: OwnLead, draft: ProjectCardDraft): Promise<Message> {
  return transact(ctx, async (trx) => {
    const lead = await lockOwnLead(trx, own);
    return post(
      trx,
      { ...lead, ...own },
      {
        id: draft.id,
        sender: 'agent',
        async compose() {
          const card = await makeBuyerCard(trx, draft);
          return { text: `Project: ${card.name}, ${card.locality}`, project_card: JSON.stringify(card) };
        },
      },
    );
  });
}

export function writeToAgent(ctx: Context, leadId: string, { id, text }: MessageDraft): Promise<Message> {
  return transact(ctx, async (trx) => {
    const lead = await lockRow(trx, 'leads', leadId);
    if (!lead?.agent_id) throw conflict('WRONG_STAGE', 'You can chat once your visit has an agent');
    const phone = await openBuyerPhone(trx, leadId);
    return post(
      trx,
      { ...lead, agent_id: lead.agent_id },
      { id, sender: 'buyer', compose: async () => ({ text: hidePhones(text, phone) }) },
    );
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
