import { randomBytes } from 'node:crypto';
import { unauthorized } from '@rel/domain/failure';
import { DAY, formatIstDate, formatIstTime, later } from '@rel/domain/rules/ist';
import type { Context } from '../../context';
import { type Db, readClock, type Trx } from '../../database';
import {
  deleteBuyerLinks,
  findBuyerContact,
  findBuyerLink,
  findLinkExpiries,
  insertBuyerLink,
} from '../../models/leads/buyerLinks';
import type { LeadRow } from '../../models/leads/leads';
import { deleteUnsentTexts, queueSms } from '../accounts';

const LINK_LIFE = 30 * DAY;
const REMIND_AFTER = DAY / 2;

export async function openBuyerPhone(ctx: Context, db: Db, leadId: string): Promise<string> {
  return ctx.vault.open((await findBuyerContact(db, leadId)).phone_sealed);
}

async function textLink(
  ctx: Context,
  trx: Trx,
  lead: LeadRow,
  now: string,
  opening: (project: string) => string,
): Promise<void> {
  const token = randomBytes(16).toString('base64url');
  const { phone_sealed, project_name } = await findBuyerContact(trx, lead.id);
  await insertBuyerLink(trx, {
    token_digest: ctx.vault.digest(token),
    lead_id: lead.id,
    expires_at: later(now, LINK_LIFE),
  });
  // After the #, the token reaches no server log.
  const text = `${opening(project_name)}. Chat with your agent: ${ctx.publicUrl}/chat#${token}`;
  await queueSms(
    ctx,
    trx,
    { to: ctx.vault.open(phone_sealed), text },
    { lead_id: lead.id, expires_at: later(now, DAY) },
  );
}

/** Texts the buyer their visit and a fresh link to its chat, in place of any text that could arrive after it. */
export async function sendBuyerLink(ctx: Context, trx: Trx, lead: LeadRow): Promise<void> {
  const { visit_slot_start: start, visit_slot_end: end } = lead;
  const now = await readClock(trx);
  const time = lead.all_day ? '' : `, ${formatIstTime(start)}`;
  // An own client's expected day can pass before their registration is accepted.
  const when = end > now ? `: ${formatIstDate(start)}${time}` : '';
  await deleteUnsentTexts(trx, lead.id);
  await textLink(ctx, trx, lead, now, (project) => `Your visit to ${project}${when}`);
}

export async function revokeBuyerLinks(trx: Trx, leadId: string): Promise<void> {
  await deleteBuyerLinks(trx, leadId);
  await deleteUnsentTexts(trx, leadId);
}

/** When the buyer was sent their `nth` latest link to this lead. */
export async function linkSentAt(trx: Trx, leadId: string, nth: number): Promise<string | undefined> {
  const expiry = (await findLinkExpiries(trx, leadId, nth))[nth - 1];
  return expiry && later(expiry, -LINK_LIFE);
}

/** A buyer has no app to ring, and their link may have expired. */
export async function remindBuyerOfChat(ctx: Context, trx: Trx, lead: LeadRow, now: string): Promise<void> {
  const lastSent = await linkSentAt(trx, lead.id, 1);
  if (lastSent && later(lastSent, REMIND_AFTER) > now) return;
  await textLink(ctx, trx, lead, now, (project) => `You have a new message about ${project}`);
}

export async function identifyBuyer(ctx: Context, token: string): Promise<{ lead_id: string }> {
  const link = await findBuyerLink(ctx.db, ctx.vault.digest(token));
  if (!link) throw unauthorized('This link no longer works');
  return link;
}
