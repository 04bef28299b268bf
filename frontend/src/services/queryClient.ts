import { QUERY_DEFAULTS } from '@rel/domain/client/queries';
import { Failure } from '@rel/domain/failure';
import { DAY } from '@rel/domain/rules/ist';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, QueryCache, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { accountStorage, eraseAccount } from './accountStorage';

/** Starts the name of every stored row that can be fetched again. */
export const CACHE_NAME = 'queries';
/** Change it when a persisted reply changes shape, so that an update drops the old ones. */
const CACHE_VERSION = '2';
const KEEP_FOR = 21 * DAY;
// Android reads at most 2 MB in one entry.
const CHARACTERS_PER_ROUTE = 250_000;
const PAGES_PER_LIST = 10;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // What the server says is gone must not come back from the cache, offline or after a restart.
    onError(error, query): void {
      if (error instanceof Failure && error.status === 404)
        query.setState({ data: undefined, dataUpdatedAt: 0 });
    },
  }),
  defaultOptions: { queries: { ...QUERY_DEFAULTS, gcTime: KEEP_FOR } },
});

function firstPages(data: unknown): unknown {
  const list = data as Partial<InfiniteData<unknown>> | null;
  return list?.pages
    ? { pages: list.pages.slice(0, PAGES_PER_LIST), pageParams: list.pageParams?.slice(0, PAGES_PER_LIST) }
    : data;
}

/** Keeps each route's newest replies, up to its share of the space. */
function serialize(client: PersistedClient): string {
  const used = new Map<unknown, number>();
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    // Persist the last good data even when its latest refetch failed.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, data: firstPages(query.state.data) },
    }))
    .filter(({ queryKey: [route], state }) => {
      const before = used.get(route) ?? 0;
      used.set(route, before + JSON.stringify(state.data).length);
      return before < CHARACTERS_PER_ROUTE;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(agentId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: accountStorage(agentId),
      key: CACHE_NAME,
      serialize,
    }),
    maxAge: KEEP_FOR,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined,
    },
  };
}

export function clearPersistedQueries(agentId: string): Promise<void> {
  return eraseAccount(agentId, CACHE_NAME);
}
