import type { Context } from '../../context';
import { advisoryLock, lockRow, readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import {
  type Claim,
  findHolder,
  hasLiveBooking,
  listLapsedClaims,
  readRegistration,
  type RegistrationChange,
  type RegistrationRow,
  updateRegistration,
} from '../../models/buyers/registrations';
import { type AgentRow, lockAgent } from '../accounts';

const SWEEP_BATCH = 100;

export async function changeRegistration(
  trx: Trx,
  id: string,
  outcome: 'accepted' | 'rejected' | 'expired',
  change: RegistrationChange,
): Promise<void> {
  await updateRegistration(trx, id, change);
  await emit(trx, `registration.${outcome}`, { registration: await readRegistration(trx, id) });
}

/**
 * Locks one phone at one project, and `agentId`'s row, and returns the registration that holds that
 * client. One whose time is up is expired here, so that no answer depends on the sweep.
 */
export async function lockClaim(
  trx: Trx,
  claim: Claim,
  agentId?: string,
): Promise<{ holder?: RegistrationRow; agent?: AgentRow; now: string }> {
  await advisoryLock(trx, 'claim', `${claim.phone_digest} ${claim.project_id}`);
  const agent = agentId ? await lockAgent(trx, agentId) : undefined;
  const holder = await findHolder(trx, claim);
  const now = await readClock(trx);
  if (!holder?.lapses_at || now < holder.lapses_at) return { holder, agent, now };
  // A booking that is being made must be seen first.
  const lead = holder.lead_id && (await lockRow(trx, 'leads', holder.lead_id));
  if (lead && (await hasLiveBooking(trx, lead.id)))
    await updateRegistration(trx, holder.id, { lapses_at: null });
  else await changeRegistration(trx, holder.id, 'expired', { state: 'expired', lapses_at: null });
  return { agent, now };
}

/** True if more may be waiting. */
export async function sweepLapsedRegistrations(ctx: Context): Promise<boolean> {
  const claims = await listLapsedClaims(ctx.db, SWEEP_BATCH);
  for (const claim of claims) await transact(ctx, (trx) => lockClaim(trx, claim));
  return claims.length === SWEEP_BATCH;
}
