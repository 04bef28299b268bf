import type { ClientRegistration } from '@rel/domain/api/buyers';
import type { Pages } from '@rel/domain/client/queries';
import type { Failure } from '@rel/domain/failure';
import { millis } from '@rel/domain/rules/ist';
import type { LeadTab } from '@rel/domain/rules/leadWork';
import { CODE_TRIES } from '@rel/domain/rules/visits';
import type { FollowUp, OfflineLead, TimelineEntry, AgentLead } from '@rel/domain/schemas/leadWork';
import { useMemo } from 'react';
import { useApiList, useApiQuery } from './useApi';

const PERSISTED = { offline: true };
const LARGEST_PAGE = { limit: 100 };
const PREVIEW_PAGE = { limit: 3 };

/** What any change to a lead makes out of date. */
export const LEAD_ROUTES = [
  'GET /leads',
  'GET /leads/open',
  'GET /leads/{id}',
  'GET /leads/{id}/timeline',
  'GET /leads/{id}/follow-ups',
] as const;

export interface OfflineQuery<Data> {
  data: Data | undefined;
  error: Failure | null;
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

type Fetched = OfflineQuery<unknown> & { dataUpdatedAt: number };

/** A lead that an older build cached lacks what has been added since, until it can be fetched again. */
function withDefaults(lead: AgentLead): AgentLead {
  const defaults = {
    visit_pending: lead.stage === 'locked',
    next_due_at: lead.next_follow_up_at,
    code_tries_left: CODE_TRIES,
    other_leads: [],
  };
  return { ...defaults, ...lead };
}

/** The phone's copy of every open lead, whether or not the agent has looked at it. */
export function useOpenLeads(): Pages<OfflineLead> {
  const open = useApiList('GET /leads/open', { query: LARGEST_PAGE }, PERSISTED);
  const items = useMemo(
    () => open.items.map((item) => ({ ...item, lead: withDefaults(item.lead) })),
    [open.items],
  );
  return { ...open, items };
}

function isUnreachable({ isPaused, error }: Fetched): boolean {
  return isPaused || Boolean(error?.retryable);
}

function prefersOfflineCopy(own: Fetched, copy: Fetched): boolean {
  return own.data === undefined || (isUnreachable(own) && own.dataUpdatedAt < copy.dataUpdatedAt);
}

/** The lead from the offline copy, while `own` has no data, or has older data and cannot refetch. */
function useOfflineCopy(id: string, own: Fetched): OfflineLead | undefined {
  const copy = useOpenLeads();
  return prefersOfflineCopy(own, copy) ? copy.items.find(({ lead }) => lead.id === id) : undefined;
}

function matches(q: string, ...names: string[]): boolean {
  return names.join(' ').toLowerCase().includes(q.toLowerCase());
}

/** The order of `GET /leads`: by what is due next, then the newest. */
function nextDueFirst(a: AgentLead, b: AgentLead): number {
  const due = ({ next_due_at }: AgentLead): number =>
    next_due_at ? millis(next_due_at) : Number.MAX_SAFE_INTEGER;
  return due(a) - due(b) || millis(b.created_at) - millis(a.created_at);
}

export function useLeadsIn(tab: LeadTab, q: string): Pages<AgentLead, unknown> {
  const copy = useOpenLeads();
  const own = useApiList('GET /leads', { query: { tab, q } }, { offline: !q && tab === 'closed' });
  if (tab === 'closed' || !copy.data || !(isUnreachable(own) || own.data === undefined)) return own;
  const items = copy.items
    .map(({ lead }) => lead)
    .filter(({ buyer }) => buyer.source === (tab === 'own' ? 'agent_own' : 'platform'))
    .filter(({ buyer, project }) => matches(q, buyer.first_name, buyer.masked_ref, project.name))
    .sort(nextDueFirst);
  return { ...copy, items, refetch: own.refetch };
}

export function useRegistrations(q: string): Pages<ClientRegistration> {
  const kept = useApiList('GET /registrations', { query: PREVIEW_PAGE }, PERSISTED);
  const found = useApiList('GET /registrations', { query: { ...PREVIEW_PAGE, q } }, { enabled: q !== '' });
  if (!q) return kept;
  if (found.data) return found;
  return {
    ...found,
    items: kept.items.filter(({ buyer_name, project }) => matches(q, buyer_name, project.name)),
  };
}

export function useLead(id: string): OfflineQuery<AgentLead> {
  const own = useApiQuery('GET /leads/{id}', { params: { id } }, PERSISTED);
  return { ...own, data: useOfflineCopy(id, own)?.lead ?? (own.data && withDefaults(own.data)) };
}

export function useFollowUps(id: string): OfflineQuery<FollowUp[]> {
  const own = useApiQuery('GET /leads/{id}/follow-ups', { params: { id }, query: LARGEST_PAGE }, PERSISTED);
  return { ...own, data: useOfflineCopy(id, own)?.follow_ups ?? own.data?.items };
}

export function useTimeline(
  id: string,
): OfflineQuery<TimelineEntry[]> & { showOlder?: () => void; busy: boolean } {
  const own = useApiList('GET /leads/{id}/timeline', { params: { id } }, PERSISTED);
  const copy = useOfflineCopy(id, own);
  return {
    ...own,
    data: copy?.timeline ?? (own.data && own.items),
    showOlder: own.hasNextPage && !copy ? () => void own.fetchNextPage() : undefined,
    busy: own.isFetchingNextPage,
  };
}
