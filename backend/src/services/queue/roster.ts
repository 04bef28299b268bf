import { orNotFound } from '@rel/domain/failure';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { RosterAgent } from '@rel/domain/schemas/offer';
import type { Context } from '../../context';
import { publish, STAFF, stale, transact } from '../../database';
import {
  findRosterAgent,
  listRosterAmong,
  pageRoster,
  type RosterShow,
  writeSuspension,
} from '../../models/queue/roster';
import { endSessions, lockAgent } from '../accounts';
import { directoryOf } from '../projects';
import { removeFromQueue } from './exits';

const TYPED_PHONE = /^[+(\s]*\d[\d\s()-]*$/;

const searchAgents = directoryOf('agents', ['name', 'phone']);

export function listAgents(
  { db }: Context,
  { q, show, ...page }: PageQuery & { q?: string; show: RosterShow },
): Promise<Page<RosterAgent>> {
  if (!q) return pageRoster(db, show, page);
  // A leading zero is the trunk prefix, which stored numbers lack.
  const words = TYPED_PHONE.test(q) ? [q.replace(/\D/g, '').replace(/^0+\B/, '')] : q.split(/\s+/);
  return searchAgents(db, words, page, (ids) => listRosterAmong(db, show, ids));
}

/** A reason suspends, and null restores. A suspended agent keeps their leads until operations releases them. */
export function setSuspension(ctx: Context, agentId: string, reason: string | null): Promise<RosterAgent> {
  return transact(ctx, async (trx) => {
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
