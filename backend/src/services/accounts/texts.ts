import type { MissingIds } from '@rel/domain/api/texts';
import { DAY, later, millis } from '@rel/domain/rules/ist';
import { TEXT_KINDS, type TextKind, TEXTS, type TextValues, wordText } from '@rel/domain/rules/texts';
import { describeError } from '../../config/log';
import type { Settings } from '../../config/settings';
import type { Context } from '../../context';
import { readClock, type Trx } from '../../database';
import { type KannelReport, readReport, SmsUnconfirmed } from '../../gateways/sms';
import { deleteTextsBefore, insertText, moveText, type TextState } from '../../models/accounts/texts';
import { signLink } from './signedLinks';

const RECORDS_KEPT = 7 * DAY;
const UNSENT: TextState[] = ['queued', 'unsent'];

export interface TextRequest<Kind extends TextKind> {
  to: string;
  kind: Kind;
  values: TextValues<Kind>;
  /** For a text to the lead's buyer. */
  lead_id?: string;
  offer_id?: string;
}

/** A text that 0.1.0 queued has no `id` or `kind`. */
export interface OutgoingText {
  id?: string;
  kind?: TextKind;
  to: string;
  text: string;
  expires_at: string;
  now: string;
}

/** Words a text and starts its record, for `sendText` after the commit. Nothing if its offer has a text already. */
export async function prepareText<Kind extends TextKind>(
  trx: Trx,
  { to, kind, values, ...about }: TextRequest<Kind>,
): Promise<Required<OutgoingText> | undefined> {
  const now = await readClock(trx);
  const expires_at = later(now, TEXTS[kind].validity);
  const phone = { phone_digest: trx.ctx.vault.digest(to), phone_ending: to.slice(-4) };
  const id = await insertText(trx, to, { ...phone, ...about, kind, expires_at });
  return id ? { id, kind, to, text: wordText(kind, values, trx.ctx.publicUrl), expires_at, now } : undefined;
}

/**
 * One try. False only when the text has surely not gone, and may be tried again. It is marked as sent
 * first, so that neither a crash nor a missing answer can make it go twice.
 */
export async function sendText(
  ctx: Context,
  { id, kind, to, text, expires_at, now }: OutgoingText,
): Promise<boolean> {
  if (id && !(await moveText(ctx.db, id, UNSENT, { state: 'sent' }))) return true;
  try {
    await ctx.sms.send(to, text, {
      kind,
      validityMs: millis(expires_at) - millis(now),
      reportUrl: id && signLink(ctx, `/texts/${id}/report`, later(now, RECORDS_KEPT)),
    });
    return true;
  } catch (error) {
    const state = error instanceof SmsUnconfirmed ? 'unconfirmed' : 'unsent';
    ctx.log.warn(`text ${state}`, { kind, ...describeError(error) });
    if (id) await moveText(ctx.db, id, ['sent'], { state, reason: (error as Error).message });
    return state === 'unconfirmed';
  }
}

/** Reports can come in any order, and a delivered text stays delivered. */
export async function recordReport(ctx: Context, id: string, report: KannelReport): Promise<void> {
  const outcome = readReport(report);
  if (!outcome) return;
  await moveText(ctx.db, id, [...UNSENT, 'sent', 'unconfirmed', 'rejected', 'undelivered'], outcome);
  // When codes fail, nobody can sign in to read the console.
  if (outcome.state !== 'delivered') ctx.log.warn(`text ${outcome.state}`, { reason: outcome.reason });
}

export function missingTextIds({ SMS_ENTITY_ID, SMS_TEMPLATE_IDS }: Settings): MissingIds {
  return { entity: !SMS_ENTITY_ID, kinds: TEXT_KINDS.filter((kind) => !SMS_TEMPLATE_IDS[kind]) };
}

export async function pruneTexts(ctx: Context): Promise<void> {
  await deleteTextsBefore(ctx.db, later(await readClock(ctx.db), -RECORDS_KEPT));
}
