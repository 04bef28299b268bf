import { DAY, later, TEXTS } from '@rel/domain';
import { frame, publish, readClock, STAFF, type Trx } from '../database';
import { onEach, type Subscriber } from '../events';
import { deleteUnsentTexts, queueSms } from '../services/accounts';
import { findBuyerContact, issueBuyerLink, type LeadRow, linkSentAt } from '../services/leads';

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

/** What reaches the buyer, who has no app, and both ends of the chat. */
export const textSubscriber: Subscriber = {
  ...onEach(['lead.opened', 'lead.accepted', 'lead.visit_moved'], async (trx, { lead }) => {
    if (!lead.agent_id) return;
    // An earlier text could arrive after this one.
    await deleteUnsentTexts(trx, [lead.id]);
    await textBuyer(trx, lead, 'visit');
  }),
  'message.sent': async (trx, { lead, message }) => {
    await publish(
      trx,
      [lead.agent_id, STAFF].map((audience) => frame(audience, 'message.new', message)),
    );
    if (message.sender === 'buyer') return;
    const lastSent = await linkSentAt(trx, lead.id, 1);
    if (!lastSent || later(lastSent, REMIND_AFTER) <= message.created_at)
      await textBuyer(trx, lead, 'message');
  },
};
