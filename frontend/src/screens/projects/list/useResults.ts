import type { Reply } from '@rel/domain/api/contract';
import { useDebounced } from '@rel/domain/client/forms';
import type { Pages } from '@rel/domain/client/queries';
import type { Failure } from '@rel/domain/failure';
import type { ListedProject } from '@rel/domain/schemas/project';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useApiList, useApiQuery } from '../../../hooks/useApi';
import { type Criteria, FACET_KEYS, isOn, type Order, type ResultsQuery } from '../filters/criteria';

export interface Results {
  search: string;
  setSearch(text: string): void;
  criteria: Criteria;
  updateCriteria(changes: Criteria): void;
  onlySaved: boolean;
  setOnlySaved(only: boolean): void;
  order: Order;
  setOrder(order: Order): void;
  /** A search or a filter is on. */
  filtered: boolean;
  clear(): void;
  query: ResultsQuery;
  pages: Pages<ListedProject, Reply<'GET /projects'>>;
  /** Offline, with a choice that was never loaded. */
  unreachable: boolean;
  /** Unknown while `pages` still holds the last choice's results. */
  total: number | undefined;
}

export function useFacets(): UseQueryResult<Reply<'GET /projects/facets'>, Failure> {
  return useApiQuery('GET /projects/facets', {}, { offline: true });
}

/** What the agent is looking for, and the projects that fit it. */
export function useResults(): Results {
  const [search, setSearch] = useState('');
  const [criteria, setCriteria] = useState<Criteria>({});
  const [onlySaved, setOnlySaved] = useState(false);
  const [order, setOrder] = useState<Order>({ sort: 'score' });
  const settled = useDebounced(search.trim());
  const q = (search && settled) || undefined;
  const query = { ...criteria, q, saved: onlySaved ? 'true' : undefined, sort: order.sort, ...order.from };
  // A query is stored with its reply, and neither a search nor a position is to be stored.
  const pages = useApiList('GET /projects', { query }, { offline: !q && !order.from, keepPrevious: true });
  return {
    search,
    setSearch,
    criteria,
    updateCriteria: (changes) => setCriteria((before) => ({ ...before, ...changes })),
    onlySaved,
    setOnlySaved,
    order,
    setOrder,
    filtered: Boolean(q) || FACET_KEYS.some((key) => isOn(key, criteria)),
    clear(): void {
      setSearch('');
      setCriteria({});
      setOnlySaved(false);
    },
    query,
    pages,
    unreachable: pages.isPaused && pages.isPlaceholderData,
    total: pages.isPlaceholderData ? undefined : pages.first?.total,
  };
}
