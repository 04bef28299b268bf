import {
  type InfiniteData,
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import type { CallInput, Reply, RouteKey } from '../api/contract';
import type { Failure } from '../failure';
import { MINUTE } from '../rules/ist';
import type { Page } from '../schemas/fields';
import type { AnyInput, Api, UntypedApi } from './http';
import { useServerTime } from './serverTime';
import type { FrameListener, FrameType, ApiSocket } from './socket';

interface ReadOptions {
  enabled?: boolean;
  /** Keeps the reply on the phone, to be read offline and after a restart. */
  offline?: boolean;
  /** Shows the last input's reply while this one's loads. */
  keepPrevious?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

type ReadArguments<Key extends RouteKey> =
  object extends CallInput<Key>
    ? [input?: CallInput<Key>, options?: ReadOptions]
    : [input: CallInput<Key>, options?: ReadOptions];

type ListKey = {
  [Key in RouteKey]: [Reply<Key>] extends [never] ? never : Reply<Key> extends Page<unknown> ? Key : never;
}[RouteKey];

/** The pages loaded so far. `items` joins them, and `first` has the first page's other fields. */
export type Pages<Item, First = Page<Item>> = UseInfiniteQueryResult<InfiniteData<First>, Failure> & {
  items: Item[];
  first: First | undefined;
};

type ItemOf<Data> = Data extends Page<infer Item> ? Item : never;

interface QueryHooks {
  useApiQuery<Key extends RouteKey>(
    key: Key,
    ...rest: ReadArguments<Key>
  ): UseQueryResult<Reply<Key>, Failure>;
  useApiList<Key extends ListKey>(
    key: Key,
    ...rest: ReadArguments<Key>
  ): Pages<ItemOf<Reply<Key>>, Reply<Key>>;
  /** A write. It is never queued or retried. */
  useApiMutation<Key extends RouteKey>(key: Key): UseMutationResult<Reply<Key>, Failure, CallInput<Key>>;
  useSocketEvent<Type extends FrameType>(type: Type, listener: FrameListener<Type>): void;
  /** The server's time, for wording dates and ages. It redraws the caller every `everyMs`. */
  useNow(everyMs?: number): number;
}

/** The cache key of a `useApiQuery` query. A route's key alone matches all its queries. */
export function apiQueryKey<Key extends RouteKey>(key: Key, input?: CallInput<Key>): QueryKey {
  return [key, input ?? {}];
}

export const QUERY_DEFAULTS = {
  staleTime: 30_000,
  retry: (failures: number, error: Error): boolean => failures < 1 && (error as Failure).retryable,
};

/** A fetch in flight may have missed the change. It is not cancelled, or a slow network would never finish one; a second follows it. */
async function refresh(cache: QueryClient, queryKey: QueryKey): Promise<void> {
  const inFlight = cache.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  await Promise.all([
    cache.invalidateQueries({ queryKey }, { cancelRefetch: false }),
    ...inFlight.map(async (query) => {
      await Promise.allSettled([query.promise]);
      await cache.invalidateQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
    }),
  ]);
}

export async function refreshRoutes(cache: QueryClient, routes: string[]): Promise<void> {
  await Promise.all(routes.map((route) => refresh(cache, [route])));
}

/** Refetches what the server says has changed, and everything after a connect, since events were missed. */
export function refetchOnEvents(socket: ApiSocket, cache: QueryClient): void {
  socket.on('ready', () => void refresh(cache, []));
  socket.on('data.stale', ({ routes }) => void refreshRoutes(cache, routes));
}

function queryOptions({ offline, keepPrevious, ...options }: ReadOptions): object {
  return { ...options, meta: { offline }, ...(keepPrevious && { placeholderData: keepPreviousData }) };
}

/** The hooks through which the app and the console call the API. */
export function createQueryHooks(api: Api, socket: ApiSocket): QueryHooks {
  const call = api as UntypedApi;

  function useApiQuery<Data>(
    key: string,
    input: AnyInput = {},
    options: ReadOptions = {},
  ): UseQueryResult<Data, Failure> {
    return useQuery({
      queryKey: [key, input],
      queryFn: ({ signal }) => call<Data>(key, input, { signal }),
      ...queryOptions(options),
    });
  }

  function useApiList(key: string, input: AnyInput = {}, options: ReadOptions = {}): Pages<unknown> {
    const query = useInfiniteQuery<Page<unknown>, Failure>({
      queryKey: [key, input, 'pages'],
      queryFn: ({ pageParam, signal }) =>
        call(key, { ...input, query: { ...input.query, cursor: pageParam } }, { signal }),
      initialPageParam: null,
      getNextPageParam: (page) => page.next_cursor,
      ...queryOptions(options),
    });
    const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
    return { ...query, items, first: query.data?.pages[0] };
  }

  function useApiMutation(key: string): UseMutationResult<unknown, Failure, AnyInput> {
    const cache = useQueryClient();
    return useMutation({
      mutationFn: (input) => call(key, input),
      networkMode: 'always',
      // The socket says what a write changed. A failed one may have landed, or met a screen that was out of date.
      onSettled: (_reply, failure) => void ((failure || !socket.ready) && refresh(cache, [])),
    });
  }

  function useSocketEvent<Type extends FrameType>(type: Type, listener: FrameListener<Type>): void {
    const latest = useRef(listener);
    useEffect(() => {
      latest.current = listener;
    });
    useEffect(() => socket.on(type, (data) => latest.current(data)), [type]);
  }

  function useNow(everyMs = MINUTE): number {
    const options = { offline: true, staleTime: Infinity };
    return useServerTime(useApiQuery<Reply<'GET /auth/session'>>('GET /auth/session', {}, options), everyMs);
  }

  return { useApiQuery, useApiList, useApiMutation, useSocketEvent, useNow } as QueryHooks;
}
