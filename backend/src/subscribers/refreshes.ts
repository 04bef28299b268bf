import { ROUTES } from '@rel/domain/api/contract';
import type { Access, RefreshTopic, RouteSpec } from '@rel/domain/api/spec';
import { EVERY_AGENT, frame, type OutboxEntry, publish, STAFF, type Trx } from '../database';
import type { Listener } from '../events';
import { listAgencyAdmins } from '../services/accounts';

export type Agents = typeof EVERY_AGENT | (string | null | undefined)[];

const READS = Object.entries<RouteSpec>(ROUTES).filter(([, { shows }]) => shows);

export function staleReads(audience: string, topics: RefreshTopic[], ...roles: Access[]): OutboxEntry[] {
  const routes = READS.flatMap(([key, { access, shows }]) =>
    roles.includes(access) && shows?.some((topic) => topics.includes(topic)) ? [key] : [],
  );
  return audience && routes.length ? [frame(audience, 'data.stale', { routes })] : [];
}

/** Tells staff, these agents and their agencies' admins which reads to fetch again. */
export async function refresh(trx: Trx, topics: RefreshTopic[], agents: Agents): Promise<void> {
  const ids = agents === EVERY_AGENT ? [agents] : [...new Set(agents)].filter((id) => typeof id === 'string');
  const showsToAdmins = agents !== EVERY_AGENT && staleReads(ids.join(), topics, 'agency_admin').length;
  const admins = showsToAdmins ? new Set(await listAgencyAdmins(trx, ids)) : [];
  await publish(trx, [
    ...staleReads(STAFF, topics, 'staff', 'admin', 'signed_in'),
    ...staleReads(ids.join(' '), topics, 'agent'),
    ...staleReads([...admins].join(' '), topics, 'agency_admin'),
  ]);
}

export function touches<Event>(
  topics: RefreshTopic[],
  whose: (event: Event) => Agents = () => [],
): Listener<Event> {
  return (trx, event) => refresh(trx, topics, whose(event));
}

export const everyAgent = (): Agents => EVERY_AGENT;
export const itsAgent = ({ agent_id }: { agent_id: string }): Agents => [agent_id];
