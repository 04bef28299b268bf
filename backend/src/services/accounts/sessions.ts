import type { Tokens } from '@rel/domain/api/accounts';
import type { Reply } from '@rel/domain/api/contract';
import { forbidden, unauthorized } from '@rel/domain/failure';
import { DAY, later, SECOND } from '@rel/domain/rules/ist';
import type { Context } from '../../context';
import { advisoryLock, publish, readClock, signal, transact, type Trx } from '../../database';
import { findAgentByPhone } from '../../models/accounts/agents';
import {
  deleteSessions,
  findSignedIn,
  hasSession,
  insertSession,
  lockSession,
  movePushToken,
  rotateSession,
  sessionsIdleSince,
} from '../../models/accounts/sessions';
import { removeFromQueue } from '../queue';
import { redeemCode } from './codes';
import { issueTokens, readRefreshToken } from './tokens';

const LOST_REPLY_GRACE = 30 * SECOND;
const IDLE_LIFE = 180 * DAY;

export async function signIn(ctx: Context, phone: string, code: string): Promise<Reply<'POST /auth/verify'>> {
  await redeemCode(ctx, phone, code);
  return transact(ctx, async (trx) => {
    const session = await insertSession(trx, phone);
    const caller = await findSignedIn(trx, session.id);
    if (!caller) throw forbidden('This account is suspended. Contact operations');
    return {
      ...issueTokens(ctx, session),
      agent_exists: caller.agent_id !== null,
      agent_id: caller.agent_id,
      staff: caller.staff,
    };
  });
}

/** Ends tokens and sockets at once: one sign-in by its id, or all of a phone's. */
export async function endSessions(
  trx: Trx,
  column: 'id' | 'phone',
  value: string,
): Promise<string | undefined> {
  const ended = await deleteSessions(trx, column, value);
  await publish(
    trx,
    ended.map(({ id }) => signal('session.ended', id)),
  );
  return ended[0]?.phone;
}

async function endDeviceSession(trx: Trx, sessionId: string): Promise<void> {
  const phone = await endSessions(trx, 'id', sessionId);
  if (!phone) return;
  // Two devices signing out together must not each see the other as still there.
  await advisoryLock(trx, 'phone', phone);
  const agent = await findAgentByPhone(trx, phone);
  if (agent && !(await hasSession(trx, phone))) await removeFromQueue(trx, agent.id);
}

export function signOut(ctx: Context, sessionId: string): Promise<void> {
  return transact(ctx, (trx) => endDeviceSession(trx, sessionId));
}

export async function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const { id, generation } = readRefreshToken(ctx, refreshToken);
  const current = await transact(ctx, async (trx) => {
    const session = await lockSession(trx, id);
    if (!session) return null;
    if (generation === session.generation) return rotateSession(trx, id);
    const replyWasLost =
      generation === session.generation - 1 &&
      (await readClock(trx)) <= later(session.rotated_at, LOST_REPLY_GRACE);
    if (replyWasLost) return session;
    await endDeviceSession(trx, id);
    return null;
  });
  if (!current) throw unauthorized();
  return issueTokens(ctx, current);
}

export async function endIdleSessions(ctx: Context): Promise<void> {
  const idle = await sessionsIdleSince(ctx.db, later(await readClock(ctx.db), -IDLE_LIFE));
  for (const { id } of idle) await signOut(ctx, id);
}

export function registerDevice(
  ctx: Context,
  sessionId: string,
  device: { token: string; platform: string },
): Promise<void> {
  return transact(ctx, async (trx) => {
    await advisoryLock(trx, 'device', device.token);
    await movePushToken(trx, sessionId, device.token, device.platform);
  });
}
