import { orNotFound } from '@rel/domain/failure';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { RosterAgent } from '@rel/domain/schemas/offer';
import type { Context } from '../context';
import { lockAgent } from '../models/agents';
import { publish, STAFF, stale } from '../models/outbox';
import { findRosterAgent, pageRoster, type RosterFilter, writeSuspension } from '../models/roster';
import { transact } from '../models/transaction';
import { removeFromQueue } from './queueExits';
import { endSessions } from './sessions';

const TYPED_PHONE = /^[+(\s]*\d[\d\s()-]*$/;

export function listAgents(
  ctx: Context,
  { q = '', show, ...page }: PageQuery & Pick<RosterFilter, 'show'> & { q?: string },
): Promise<Page<RosterAgent>> {
  // A leading zero is the trunk prefix, which stored numbers lack.
  const search = TYPED_PHONE.test(q) ? { digits: q.replace(/\D/g, '').replace(/^0+\B/, '') } : { name: q };
  return pageRoster(ctx.db, { show, ...search }, page);
}

/** A reason suspends, and null restores. A suspended agent keeps their leads until operations releases them. */
export function setSuspension(ctx: Context, agentId: string, reason: string | null): Promise<RosterAgent> {
  return transact(ctx.db, async (trx) => {
    const phone = (await lockAgent(trx, agentId))?.phone;
    if (phone && reason !== null) {
      await removeFromQueue(trx, agentId, 'suspended');
      await endSessions(trx, 'phone', phone);
    }
    if (phone) await writeSuspension(trx, agentId, reason);
    const agent = orNotFound(await findRosterAgent(trx, agentId), 'Agent');
    await publish(trx, [stale(STAFF, 'GET /ops/agents')]);
    return agent;
  });
}
