import { randomInt } from 'node:crypto';
import { invalid, unavailable } from '@rel/domain/failure';
import { HOUR, later, MINUTE, SECOND } from '@rel/domain/rules/ist';
import { describeError } from '../../config/log';
import { sameSecret } from '../../config/vault';
import type { Context } from '../../context';
import { advisoryLock, readClock, transact, type Trx } from '../../database';
import {
  deleteCode,
  deleteCodesBefore,
  insertCode,
  lockNewestCode,
  nthLastCodeTime,
  recordTry,
} from '../../models/accounts/codes';
import { enforceRateLimit } from './rateLimits';

const CODE_LIFE = 5 * MINUTE;
const TRIES = 5;
// Generous for an address, because mobile networks share them.
const HOURLY_LIMITS = { phone_digest: 5, address_digest: 300 };

async function enforceLimit(trx: Trx, column: keyof typeof HOURLY_LIMITS, digest: string): Promise<void> {
  await advisoryLock(trx, 'codes', digest);
  const oldest = await nthLastCodeTime(trx, column, digest, HOURLY_LIMITS[column]);
  enforceRateLimit(oldest, HOUR, await readClock(trx), 'Too many codes');
}

export async function sendCode(
  ctx: Context,
  phone: string,
  address: string,
): Promise<{ expires_in: number }> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const [phone_digest, address_digest] = [ctx.vault.digest(phone), ctx.vault.digest(address)];
  const stored = await transact(ctx, async (trx) => {
    await enforceLimit(trx, 'phone_digest', phone_digest);
    await enforceLimit(trx, 'address_digest', address_digest);
    return insertCode(trx, { phone_digest, address_digest, code_digest: ctx.vault.digest(phone + code) });
  });
  try {
    await ctx.sms.send(
      phone,
      `${code} is your Real Estate Lead code. It lasts five minutes. Never share it.`,
    );
  } catch (error) {
    ctx.log.error('sending a code failed', describeError(error));
    // An outage must not use up the phone's five codes.
    await deleteCode(ctx.db, stored.id);
    throw unavailable('SMS_UNAVAILABLE', "The code couldn't be sent. Try again in a minute");
  }
  return { expires_in: CODE_LIFE / SECOND };
}

/** Uses up the phone's newest code, or throws. Call it outside a transaction: a wrong try must be kept. */
export async function redeemCode(ctx: Context, phone: string, code: string): Promise<void> {
  const problem = await transact(ctx, async (trx) => {
    const stored = await lockNewestCode(trx, ctx.vault.digest(phone));
    if (!stored || stored.used || (await readClock(trx)) > later(stored.created_at, CODE_LIFE))
      return 'This code has expired. Ask for a new one';
    if (stored.tries >= TRIES) return 'Too many wrong tries. Ask for a new code';
    const right = sameSecret(ctx.vault.digest(phone + code), stored.code_digest);
    await recordTry(trx, stored.id, right);
    return right ? null : 'Wrong code. Check the SMS and try again';
  });
  if (problem) throw invalid('code', problem);
}

export async function forgetOldCodes(ctx: Context): Promise<void> {
  await deleteCodesBefore(ctx.db, later(await readClock(ctx.db), -HOUR));
}
