import type { Reply } from '@rel/domain/api/contract';
import { apiQueryKey } from '@rel/domain/client/queries';
import { api } from './api';
import { queryClient } from './queryClient';

type Route = 'GET /me' | 'GET /auth/session';

/**
 * For code outside React: the cached reply, fetched first if there is none, the server has said that it
 * changed, or it is older than `maxAge`. Undefined only if it is neither cached nor to be had.
 */
export async function cachedReply<Key extends Route>(
  route: Key,
  maxAge = Infinity,
): Promise<Reply<Key> | undefined> {
  const queryKey = apiQueryKey(route);
  await queryClient.prefetchQuery({
    queryKey,
    queryFn: () => api(route as Route),
    meta: { offline: true },
    // A reply from the future means that the phone's clock was set back.
    staleTime: ({ state }) => (state.dataUpdatedAt > Date.now() ? 0 : maxAge),
    networkMode: 'always',
    retry: false,
  });
  return queryClient.getQueryData<Reply<Key>>(queryKey);
}
