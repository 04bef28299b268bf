import { notFound, orNotFound } from '@rel/domain/failure';
import type { RosterAgent } from '@rel/domain/schemas/offer';
import type { Context } from '../context';
import { transact } from '../database';
import { emit } from '../events';
import { endSessions, lockAgent, rememberSuspendedSessions, writeStatus } from '../services/accounts';
import { findRosterAgent, removeFromQueue } from '../services/queue';

/** A reason suspends, and null restores. A suspended agent keeps their leads until operations releases them. */
export function setSuspension(ctx: Context, agent_id: string, reason: string | null): Promise<RosterAgent> {
  return transact(ctx, async (trx) => {
    const phone = (await lockAgent(trx, agent_id))?.phone;
    if (!phone) throw notFound('Agent');
    if (reason === null) {
      await writeStatus(trx, agent_id, 'active');
      await emit(trx, 'agent.restored', { agent_id });
    } else {
      await removeFromQueue(trx, agent_id, 'suspended');
      await rememberSuspendedSessions(trx, agent_id);
      await endSessions(trx, 'phone', phone);
      await writeStatus(trx, agent_id, 'suspended', reason);
      await emit(trx, 'agent.suspended', { agent_id, reason });
    }
    return orNotFound(await findRosterAgent(trx, agent_id), 'Agent');
  });
}
