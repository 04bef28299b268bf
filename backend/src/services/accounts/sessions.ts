import type { Tokens } from '@rel/domain/api/accounts';
import type { Reply } from '@rel/domain/api/contract';
import { Failure, unauthorized } from '@rel/domain/failure';
import { DAY, later } from '@rel/domain/rules/ist';
import type { Context } from '../../context';
import { advisoryLock, lockRow, publish, readClock, signal, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { findAgentByPhone } from '../../models/accounts/agents';
import {
  deleteSessions,
  findSession,
  findSignedIn,
  hasSession,
  insertSession,
  movePushToken,
  rotateSession,
  sessionsIdleSince,
} from '../../models/accounts/sessions';
import { endedBySuspension } from '../../models/accounts/suspendedSessions';
import { redeemCode } from './codes';
import { issueTokens, readRefreshToken } from './tokens';

const IDLE_LIFE = 180 * DAY;

const suspended = (status: 401 | 403): Failure =>
  new Failure(status, 'SUSPENDED', 'This account is suspended. Contact operations');

export async function signIn(
  ctx: Context,
  phone: string,
  code: string,
  address: string,
): Promise<Reply<'POST /auth/verify'>> {
  await redeemCode(ctx, phone, code, address);
  return transact(ctx, async (trx) => {
    const session = await insertSession(trx, phone);
    const caller = await findSignedIn(trx, session.id);
    if (!caller) throw suspended(403);
    return {
      ...issueTokens(ctx, session),
      agent_exists: caller.agent_id !== null,
      agent_id: caller.agent_id,
      staff: caller.staff,
    };
  });
}

/** Ends tokens and sockets at once: one sign-in by its id, or all of a phone's. */
export async function endSessions(trx: Trx, column: 'id' | 'phone', value: string): Promise<void> {
  const ended = await deleteSessions(trx, column, value);
  await publish(
    trx,
    ended.map(({ id }) => signal('session.ended', id)),
  );
}

export function signOut(ctx: Context, sessionId: string): Promise<void> {
  return transact(ctx, async (trx) => {
    const phone = (await findSession(trx, sessionId))?.phone;
    if (!phone) return;
    // Two devices signing out together must not each see the other as still there.
    await advisoryLock(trx, 'phone', phone);
    const agent = await findAgentByPhone(trx, phone);
    if (agent) await lockRow(trx, 'agents', agent.id);
    await lockRow(trx, 'sessions', sessionId);
    await endSessions(trx, 'id', sessionId);
    if (agent && !(await hasSession(trx, phone))) await emit(trx, 'agent.signed_out', { agent_id: agent.id });
  });
}

export async function refreshSession(ctx: Context, refreshToken: string): Promise<Tokens> {
  const { id, generation } = readRefreshToken(ctx, refreshToken);
  const session = await rotateSession(ctx.db, id, generation);
  if (session) return issueTokens(ctx, session);
  if (await endedBySuspension(ctx.db, id, generation)) throw suspended(401);
  // Its successor has been used, so someone holds a copy.
  await signOut(ctx, id);
  throw unauthorized();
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
