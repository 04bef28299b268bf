import { randomInt } from 'node:crypto';
import { invalid, unavailable } from '@rel/domain/failure';
import { HOUR, later, SECOND } from '@rel/domain/rules/ist';
import { TEXTS } from '@rel/domain/rules/texts';
import { getsCodes } from '../../config/settings';
import { sameSecret } from '../../config/vault';
import type { Context } from '../../context';
import { advisoryLock, readClock, transact, type Trx } from '../../database';
import {
  type CountedTable,
  deleteCode,
  deleteCodesBefore,
  insertCode,
  insertWrongGuess,
  listCodesSince,
  nthLastTime,
  type Source,
  updateCode,
} from '../../models/accounts/codes';
import { enforceRateLimit } from './rateLimits';
import { prepareText, sendText } from './texts';

const CODE_LIFE = TEXTS.code.validity;
const TRIES_PER_CODE = 5;
// Hourly. One address gets a quarter of a phone's allowance, so it cannot lock the owner out.
// The limit for an address over all phones is generous, because mobile networks share addresses.
const CODES = { pair: 5, phone: 20, address: 300 };
const GUESSES = { pair: 25, phone: 99 };

function sourceOf({ vault }: Context, phone: string, address: string): Source {
  return { phone_digest: vault.digest(phone), address_digest: vault.digest(address) };
}

async function enforceHourly(
  trx: Trx,
  table: CountedTable,
  limits: [Partial<Source>, number][],
): Promise<void> {
  const oldest = [];
  for (const [match, limit] of limits) oldest.push((await nthLastTime(trx, table, match, limit)) ?? '');
  const cause = table === 'sign_in_codes' ? 'Too many codes' : 'Too many wrong tries';
  enforceRateLimit(oldest.sort().at(-1), HOUR, await readClock(trx), cause);
}

export async function sendCode(
  ctx: Context,
  phone: string,
  address: string,
): Promise<{ expires_in: number }> {
  if (!getsCodes(ctx.settings, phone))
    throw invalid('phone', "Codes aren't sent to this country. Use an Indian mobile number");
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const from = sourceOf(ctx, phone, address);
  const { stored, text } = await transact(ctx, async (trx) => {
    await advisoryLock(trx, 'codes', from.phone_digest);
    await advisoryLock(trx, 'codes', from.address_digest);
    await enforceHourly(trx, 'sign_in_codes', [
      [from, CODES.pair],
      [{ phone_digest: from.phone_digest }, CODES.phone],
      [{ address_digest: from.address_digest }, CODES.address],
    ]);
    return {
      stored: await insertCode(trx, { ...from, code_digest: ctx.vault.digest(phone + code) }),
      text: await prepareText(trx, { to: phone, kind: 'code', values: { code } }),
    };
  });
  if (!text || !(await sendText(ctx, text))) {
    // An outage must not use up the phone's allowance.
    await deleteCode(ctx.db, stored.id);
    throw unavailable('SMS_UNAVAILABLE', "The code couldn't be sent. Try again in a minute");
  }
  return { expires_in: CODE_LIFE / SECOND };
}

/**
 * Uses up any of the phone's unexpired codes, or throws. Wrong tries count against `guesser`: an
 * address, or a signed-in agent's id. Call it outside a transaction, since a wrong try must be kept.
 */
export async function redeemCode(ctx: Context, phone: string, code: string, guesser: string): Promise<void> {
  const from = sourceOf(ctx, phone, guesser);
  const problem = await transact(ctx, async (trx) => {
    await advisoryLock(trx, 'codes', from.phone_digest);
    const unexpired = await listCodesSince(trx, from, later(await readClock(trx), -CODE_LIFE));
    if (!unexpired.length) return 'This code has expired. Ask for a new one';
    const open = unexpired.filter(({ tries }) => tries < TRIES_PER_CODE);
    if (!open.length) return 'Too many wrong tries. Ask for a new code';
    // A try at three codes counts as three guesses, so asking for more codes never betters the odds.
    await enforceHourly(trx, 'wrong_guesses', [
      [from, GUESSES.pair - open.length + 1],
      [{ phone_digest: from.phone_digest }, GUESSES.phone - open.length + 1],
    ]);
    const match = open.find(({ code_digest }) => sameSecret(ctx.vault.digest(phone + code), code_digest));
    await (match ? updateCode(trx, match.id, { used: true }) : insertWrongGuess(trx, from, open));
    return match ? null : 'Wrong code. Check the SMS and try again';
  });
  if (problem) throw invalid('code', problem);
}

export async function pruneCodes(ctx: Context): Promise<void> {
  await deleteCodesBefore(ctx.db, later(await readClock(ctx.db), -HOUR));
}
