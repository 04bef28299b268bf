import type { ClientRegistration } from '@rel/domain/api/buyers';
import type { Pages } from '@rel/domain/client/queries';
import type { Failure } from '@rel/domain/failure';
import type { LeadTab } from '@rel/domain/rules/leadWork';
import type { FollowUp, OfflineLead, TimelineEntry, AgentLead } from '@rel/domain/schemas/leadWork';
import { useApiList, useApiQuery } from './useApi';

const KEPT = { offline: true };
const LARGEST_PAGE = { limit: 100 };
const FEW = { limit: 3 };

/** What any change to a lead makes out of date. */
export const LEAD_ROUTES = [
  'GET /leads',
  'GET /leads/open',
  'GET /leads/{id}',
  'GET /leads/{id}/timeline',
  'GET /leads/{id}/follow-ups',
] as const;

export interface Held<Data> {
  data: Data | undefined;
  error: Failure | null;
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

type Fetched = Held<unknown> & { dataUpdatedAt: number };

/** The phone's copy of every open lead, whether or not the agent has looked at it. */
export function useOpenLeads(): Pages<OfflineLead> {
  return useApiList('GET /leads/open', { query: LARGEST_PAGE }, KEPT);
}

function isOutOfReach({ isPaused, error }: Fetched): boolean {
  return isPaused || Boolean(error?.retryable);
}

function prefersCopy(own: Fetched, copy: Fetched): boolean {
  return own.data === undefined || (isOutOfReach(own) && own.dataUpdatedAt < copy.dataUpdatedAt);
}

/** The lead's part of the copy, while `own` has nothing, or has something older that it cannot renew. */
function useCopyOf(id: string, own: Fetched): OfflineLead | undefined {
  const copy = useOpenLeads();
  return prefersCopy(own, copy) ? copy.items.find(({ lead }) => lead.id === id) : undefined;
}

function matches(q: string, ...names: string[]): boolean {
  return names.join(' ').toLowerCase().includes(q.toLowerCase());
}

export function useLeadsIn(tab: LeadTab, q: string): Pages<AgentLead, unknown> {
  const copy = useOpenLeads();
  const own = useApiList('GET /leads', { query: { tab, q } }, { offline: !q && tab === 'closed' });
  if (tab === 'closed' || !copy.data || !(isOutOfReach(own) || own.data === undefined)) return own;
  const items = copy.items
    .map(({ lead }) => lead)
    .filter(({ buyer }) => buyer.source === (tab === 'own' ? 'agent_own' : 'platform'))
    .filter(({ buyer, project }) => matches(q, buyer.first_name, buyer.masked_ref, project.name));
  return { ...copy, items, refetch: own.refetch };
}

export function useRegistrations(q: string): Pages<ClientRegistration> {
  const kept = useApiList('GET /registrations', { query: FEW }, KEPT);
  const found = useApiList('GET /registrations', { query: { ...FEW, q } }, { enabled: q !== '' });
  if (!q) return kept;
  if (found.data) return found;
  return {
    ...found,
    items: kept.items.filter(({ buyer_name, project }) => matches(q, buyer_name, project.name)),
  };
}

export function useLead(id: string): Held<AgentLead> {
  const own = useApiQuery('GET /leads/{id}', { params: { id } }, KEPT);
  return { ...own, data: useCopyOf(id, own)?.lead ?? own.data };
}

export function useFollowUps(id: string): Held<FollowUp[]> {
  const own = useApiQuery('GET /leads/{id}/follow-ups', { params: { id }, query: LARGEST_PAGE }, KEPT);
  return { ...own, data: useCopyOf(id, own)?.follow_ups ?? own.data?.items };
}

export function useTimeline(id: string): Held<TimelineEntry[]> & { showOlder?: () => void; busy: boolean } {
  const own = useApiList('GET /leads/{id}/timeline', { params: { id } }, KEPT);
  const copy = useCopyOf(id, own);
  return {
    ...own,
    data: copy?.timeline ?? (own.data && own.items),
    showOlder: own.hasNextPage && !copy ? () => void own.fetchNextPage() : undefined,
    busy: own.isFetchingNextPage,
  };
}
