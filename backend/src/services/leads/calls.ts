import type { Reply } from '@rel/domain/api/contract';
import type { CallReport } from '@rel/domain/api/leads';
import { conflict, notFound, orNotFound } from '@rel/domain/failure';
import { HOUR, later, MINUTE } from '@rel/domain/rules/ist';
import { DIAL_WITHIN_MINUTES } from '@rel/domain/rules/leadWork';
import { toE164 } from '@rel/domain/rules/phone';
import type { Context } from '../../context';
import { lockRow, readClock, transact } from '../../database';
import { emit } from '../../events';
import { findBuyerContact } from '../../models/leads/buyerLinks';
import {
  claimWaitingCall,
  failOverdueCalls,
  failWaitingCall,
  insertCall,
  updateCall,
} from '../../models/leads/calls';
import { findAgentByPhone, lockAgent, nationalNumber } from '../accounts';
import { lockOwnLead, type OwnLead, requireConsent, requireReachable } from './guards';

const DIAL_WITHIN = DIAL_WITHIN_MINUTES * MINUTE;
/** Longer than the switch lets a call last. */
const REPORT_WITHIN = 3 * HOUR;

export function grantCall(ctx: Context, own: OwnLead): Promise<Reply<'POST /leads/{id}/call'>> {
  const { CALL_NUMBERS: numbers = [], CALL_SECRET } = ctx.settings;
  return transact(ctx, async (trx) => {
    await lockAgent(trx, own.agent_id);
    requireReachable(await lockOwnLead(trx, own));
    await requireConsent(trx, own.id);
    // By the lead, so that its buyer always sees the same number ring.
    const dial_target = numbers[parseInt(own.id.slice(0, 8), 16) % numbers.length];
    if (!dial_target || !CALL_SECRET)
      throw conflict('CALLS_NOT_SET_UP', 'Calling is not set up yet. Use chat to reach the buyer');
    await failWaitingCall(trx, 'agent_id', own.agent_id);
    await insertCall(trx, { lead_id: own.id, agent_id: own.agent_id, dial_target });
    await emit(trx, 'call.updated', own);
    return { dial_target };
  });
}

/** The reply holds the buyer's number, so it is for the switch alone. */
export async function connectCall(
  ctx: Context,
  dialled: { from: string; to: string },
): Promise<Reply<'POST /switch/calls'>> {
  const { db, settings } = ctx;
  const phone = toE164(dialled.from);
  const agent = phone ? await findAgentByPhone(db, phone) : undefined;
  const dial_target = settings.CALL_NUMBERS?.find(
    (number) => nationalNumber(number) === nationalNumber(dialled.to),
  );
  if (agent?.status !== 'active' || !dial_target) throw notFound('Call');
  const grantedSince = later(await readClock(db), -DIAL_WITHIN);
  const call = await transact(ctx, async (trx) => {
    const claimed = orNotFound(
      await claimWaitingCall(trx, { agent_id: agent.id, dial_target }, grantedSince),
      'Call',
    );
    await emit(trx, 'call.updated', claimed);
    return claimed;
  });
  return {
    id: call.id,
    connect_to: ctx.vault.open((await findBuyerContact(db, call.lead_id)).phone_sealed),
    caller_id: dial_target,
  };
}

/** The first report stands, so the switch may repeat it. */
export function endCall(ctx: Context, id: string, { outcome, duration_s }: CallReport): Promise<void> {
  return transact(ctx, async (trx) => {
    const call = await lockRow(trx, 'call_logs', id);
    if (!call?.reached_switch) throw notFound('Call');
    if (call.outcome) return;
    await updateCall(trx, id, { outcome, duration_s: outcome === 'answered' ? duration_s : 0 });
    await emit(trx, 'call.updated', call);
  });
}

export function giveUpOnCalls(ctx: Context): Promise<void> {
  return transact(ctx, async (trx) => {
    const now = await readClock(trx);
    const before = { dialled: later(now, -DIAL_WITHIN), reported: later(now, -REPORT_WITHIN) };
    for (const call of await failOverdueCalls(trx, before)) await emit(trx, 'call.updated', call);
  });
}
