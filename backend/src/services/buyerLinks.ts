import { randomBytes } from 'node:crypto';
import { unauthorized } from '@rel/domain/failure';
import { DAY, dateInWords, later, timeInWords } from '@rel/domain/ist';
import type { Context } from '../context';
import { findBuyerContact, findBuyerLink, insertBuyerLink } from '../models/buyerLinks';
import { readClock } from '../models/clock';
import type { LeadRow } from '../models/leadRows';
import type { Trx } from '../models/tables';
import { queueSms } from './deliveries';

const LINK_LIFE = 30 * DAY;

/** Texts the buyer their visit and a fresh link to its chat. */
export async function sendBuyerLink(ctx: Context, trx: Trx, lead: LeadRow): Promise<void> {
  const token = randomBytes(16).toString('base64url');
  const now = await readClock(trx);
  const { phone_sealed, project_name } = await findBuyerContact(trx, lead.id);
  await insertBuyerLink(trx, {
    token_digest: ctx.vault.digest(token),
    lead_id: lead.id,
    expires_at: later(now, LINK_LIFE),
  });
  const time = lead.source === 'platform' ? `, ${timeInWords(lead.visit_slot_start)}` : '';
  // After the #, the token reaches no server log.
  const text = `Your visit to ${project_name}: ${dateInWords(lead.visit_slot_start)}${time}. Chat with your agent: ${ctx.publicUrl}/chat#${token}`;
  await queueSms(ctx, trx, { to: ctx.vault.open(phone_sealed), text }, later(now, DAY));
}

export async function identifyBuyer(ctx: Context, token: string): Promise<{ lead_id: string }> {
  const link = await findBuyerLink(ctx.db, ctx.vault.digest(token));
  if (!link) throw unauthorized('This link no longer works');
  return link;
}
