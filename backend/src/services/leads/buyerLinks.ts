import { randomBytes } from 'node:crypto';
import { unauthorized } from '@rel/domain/failure';
import { hidePhones } from '@rel/domain/rules/hiddenPhones';
import { DAY, later } from '@rel/domain/rules/ist';
import { chatLink } from '@rel/domain/rules/texts';
import type { Context } from '../../context';
import type { Trx } from '../../database';
import {
  deleteBuyerLinks,
  findBuyerContact,
  findBuyerLink,
  insertBuyerLink,
} from '../../models/leads/buyerLinks';
import { deleteUnsentTexts } from '../accounts';

const LINK_LIFE = 30 * DAY;
/** 130 bits. */
const TOKEN_LENGTH = 22;

export async function openBuyerPhone(trx: Trx, leadId: string): Promise<string> {
  return trx.ctx.vault.open((await findBuyerContact(trx, leadId)).phone_sealed);
}

/** A reason as the lead's agent may read it. Staff know the buyer's number, and may have written it in any way. */
export async function reasonForAgent(trx: Trx, leadId: string, typed: string): Promise<string> {
  return hidePhones(typed, await openBuyerPhone(trx, leadId));
}

/** A new link to the lead's chat. */
export async function issueBuyerLink(trx: Trx, lead_id: string, now: string): Promise<string> {
  // Letters and digits only: operators can garble a "_", and phones leave a last "-" out of the link.
  const token = randomBytes(33).toString('base64url').replace(/[-_]/g, '').slice(0, TOKEN_LENGTH);
  await insertBuyerLink(trx, {
    token_digest: trx.ctx.vault.digest(token),
    lead_id,
    expires_at: later(now, LINK_LIFE),
  });
  return chatLink(trx.ctx.publicUrl, token);
}

export async function revokeBuyerLinks(trx: Trx, leadIds: string[]): Promise<void> {
  await deleteBuyerLinks(trx, leadIds);
  await deleteUnsentTexts(trx, leadIds);
}

export async function identifyBuyer(ctx: Context, token: string): Promise<{ lead_id: string }> {
  const link = await findBuyerLink(ctx.db, ctx.vault.digest(token));
  if (!link) throw unauthorized('This link no longer works');
  return link;
}
