import type { Failure } from '@rel/domain/failure';
import type { Page } from '@rel/domain/schemas/fields';
import type { OfflineLead, AgentLead } from '@rel/domain/schemas/leadWork';
import { isHeld } from '@rel/domain/rules/stages';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { queryClient } from './queryClient';

type Copy = InfiniteData<Page<OfflineLead>>;

const COPY = 'GET /leads/open';
const DETAIL = 'GET /leads/{id}';

/** The lead that a query of its details, timeline, follow-ups or chat is about. */
function leadIdOf({ queryKey }: Pick<Query, 'queryKey'>): string | undefined {
  const [route, input] = queryKey as [string, { params?: { id?: string } }];
  return route.startsWith(DETAIL) ? input.params?.id : undefined;
}

function evictLead(id: string, error: Failure): void {
  // Emptied, not removed: a screen that is open would fetch a removed query again, without end.
  for (const query of queryClient.getQueryCache().findAll({ predicate: (each) => leadIdOf(each) === id }))
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'error', error });
  for (const query of queryClient.getQueryCache().findAll({ queryKey: [COPY] })) {
    const copy = query.state.data as Copy | undefined;
    if (!copy) continue;
    const pages = copy.pages.map((page) => ({
      ...page,
      items: page.items.filter(({ lead }) => lead.id !== id),
    }));
    query.setState({ data: { ...copy, pages } });
  }
}

/**
 * A lead that is on screen is not evicted until its own fetch fails, since it may just have been booked or
 * lost.
 */
function evictLeadsMissingFrom({ pages }: Copy): void {
  if (pages.at(-1)?.next_cursor) return;
  const open = pages.flatMap(({ items }) => items.map(({ lead }) => lead.id));
  const closed = queryClient
    .getQueriesData<AgentLead>({ queryKey: [DETAIL] })
    .flatMap(([, lead]) => (lead && !isHeld(lead.stage) ? lead.id : []));
  const kept = new Set([...open, ...closed]);
  queryClient.removeQueries({
    type: 'inactive',
    predicate(query) {
      const id = leadIdOf(query);
      return id !== undefined && !kept.has(id);
    },
  });
}

/**
 * Erases what the phone keeps of a lead once the server refuses it or stops listing it. Returns a function
 * that stops it.
 */
export function startLeadEviction(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    const id = leadIdOf(query);
    if (id && action.type === 'error' && action.error.status === 404) evictLead(id, action.error);
    if (action.type === 'success' && query.queryKey[0] === COPY) evictLeadsMissingFrom(query.state.data);
  });
}
