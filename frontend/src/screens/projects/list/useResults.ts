import type { Reply } from '@rel/domain/api/contract';
import { useDebounced } from '@rel/domain/client/forms';
import { type ProjectSearch, searchProjects } from '@rel/domain/rules/projectSearch';
import { countFacets } from '@rel/domain/rules/projectStatistics';
import type { ListedProject } from '@rel/domain/schemas/project';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import type { ListPages } from '../../../components/common/CardList';
import { useApiList, useApiQuery } from '../../../hooks/useApi';
import { type KeptProjects, useCatalogue } from '../../../hooks/useCatalogue';
import type { OfflineQuery } from '../../../hooks/useLeads';
import { useEarningsHidden } from '../../../stores/buyerMode';
import { useConnection } from '../../../stores/connection';
import {
  type Criteria,
  type CriteriaProps,
  FACET_KEYS,
  isOn,
  type Order,
  type ResultsQuery,
} from '../filters/criteria';

const BY_SCORE: Order = { sort: 'score' };
const NO_MORE_PAGES = {
  hasNextPage: false,
  isFetching: false,
  isFetchingNextPage: false,
  isFetchNextPageError: false,
  fetchNextPage: (): void => undefined,
};

interface Found {
  /** `phone` and `server` cover the whole city. `part` is the phone's share of a large one. */
  source: 'phone' | 'server' | 'part';
  /** The server has been asked, and has not answered yet. */
  waiting: boolean;
  pages: ListPages<ListedProject> & { dataUpdatedAt: number };
  total: number | undefined;
  kept: KeptProjects | undefined;
  /** The same choices, as the API takes them. */
  query: ResultsQuery;
}

export interface Results extends Found {
  search: string;
  setSearch(text: string): void;
  criteria: Criteria;
  updateCriteria: CriteriaProps['onChange'];
  onlySaved: boolean;
  setOnlySaved(only: boolean): void;
  order: Order;
  setOrder(order: Order): void;
  /** A search or a filter is on. */
  filtered: boolean;
  clear(): void;
}

export function useFacets(): OfflineQuery<Reply<'GET /projects/facets'>> {
  const { data: kept, restoring } = useCatalogue();
  const fromServer = useApiQuery('GET /projects/facets', {}, { enabled: !restoring && !kept?.whole });
  const counted = useMemo(() => kept && countFacets(kept.cards), [kept]);
  return kept?.whole
    ? { ...fromServer, data: counted, error: null }
    : { ...fromServer, data: fromServer.data ?? counted };
}

/** Searches on the phone. Where that holds only part of the city, its answer stands in until the server's comes. */
function useSearch(criteria: Criteria, q: string | undefined, saved: boolean, { sort, from }: Order): Found {
  const catalogue = useCatalogue();
  const online = useConnection((connection) => connection.online);
  const { data: kept, restoring } = catalogue;
  const local = useMemo(() => {
    const search: ProjectSearch = { ...criteria, q, saved, sort, origin: from, savedIds: kept?.savedIds };
    return kept && searchProjects(kept.cards, search).items;
  }, [kept, criteria, q, saved, sort, from]);

  const query = { ...criteria, q, saved: saved ? 'true' : undefined, sort, ...from };
  const complete = Boolean(kept && (kept.whole || (saved && kept.hasAllSaved)));
  const typing = useDebounced(complete ? undefined : q) !== q;
  const remote = useApiList('GET /projects', complete ? {} : { query }, {
    enabled: !restoring && !complete && !typing,
  });
  const remoteItems = useMemo(
    () =>
      kept ? remote.items.map((item) => ({ ...item, saved: kept.savedIds.has(item.id) })) : remote.items,
    [kept, remote.items],
  );

  const unreachable = !online || (remote.isError && !remote.isFetchNextPageError);
  if (!local || (!complete && remote.data && !unreachable)) {
    const pages = { ...remote, items: remoteItems };
    return { source: 'server', waiting: false, pages, total: remote.first?.total, kept, query };
  }
  const waiting = !complete && !unreachable;
  const pages = {
    ...NO_MORE_PAGES,
    // Finding nothing here says little while the server is still looking.
    data: waiting && !local.length ? undefined : local,
    items: local,
    dataUpdatedAt: catalogue.dataUpdatedAt,
    error: complete ? catalogue.error : remote.error,
    isPaused: false,
    refetch: () => Promise.all([catalogue.refetch(), complete || remote.refetch()]),
  };
  return {
    source: complete ? 'phone' : 'part',
    waiting,
    pages,
    total: waiting ? undefined : local.length,
    kept,
    query,
  };
}

/** What the agent is looking for, and the projects that fit it. */
export function useResults(): Results {
  const [search, setSearch] = useState('');
  const [criteria, setCriteria] = useState<Criteria>({});
  const [onlySaved, setOnlySaved] = useState(false);
  const [chosenOrder, setOrder] = useState(BY_SCORE);
  // The order itself would tell a buyer which project pays most.
  const order = useEarningsHidden() && chosenOrder.sort === 'earning' ? BY_SCORE : chosenOrder;
  const updateCriteria = useCallback<Results['updateCriteria']>(
    (changes) =>
      setCriteria((before) => ({
        ...before,
        ...(typeof changes === 'function' ? changes(before) : changes),
      })),
    [],
  );
  const q = useDeferredValue(search.trim()) || undefined;
  return {
    ...useSearch(criteria, q, onlySaved, order),
    search,
    setSearch,
    criteria,
    updateCriteria,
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
  };
}
