import { type OutboxEntry, STAFF, stale } from '../../database';

/** Refreshes whatever shows this agent's leads, on their phones and in the console. */
export function leadsChanged(agentId: string | null): OutboxEntry[] {
  const staff = stale(STAFF, 'GET /ops/leads', 'GET /ops/leads/{id}', 'GET /ops/leads/{id}/timeline');
  if (!agentId) return [staff];
  return [
    staff,
    stale(
      agentId,
      'GET /leads',
      'GET /leads/open',
      'GET /leads/{id}',
      'GET /leads/{id}/timeline',
      'GET /leads/{id}/follow-ups',
    ),
  ];
}

export function timelineChanged(agentId: string): OutboxEntry[] {
  return [
    stale(STAFF, 'GET /ops/leads/{id}/timeline'),
    stale(agentId, 'GET /leads/open', 'GET /leads/{id}/timeline'),
  ];
}

export function unreadChanged(agentId: string): OutboxEntry {
  return stale(agentId, 'GET /leads', 'GET /leads/open', 'GET /leads/{id}');
}
