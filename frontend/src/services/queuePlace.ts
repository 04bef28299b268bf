import type { CallInput } from '@rel/domain/api/contract';
import { refreshRoutes, apiQueryKey } from '@rel/domain/client/queries';
import type { QueuePosition, QueueStatus } from '@rel/domain/schemas/offer';
import { api } from './api';
import { queryCache } from './queryCache';

const STATUS_KEY = apiQueryKey('GET /me/queue');

export function changeQueueStatus(change: (held: QueueStatus) => QueueStatus): void {
  queryCache.setQueryData<QueueStatus>(STATUS_KEY, (held) => held && change(held));
}

export function refreshQueueStatus(): Promise<void> {
  return refreshRoutes(queryCache, ['GET /me/queue']);
}

/** Events and replies overtake one another, so the server's time decides between them. */
export function mergePlace(place: QueuePosition): void {
  const merge = (): void =>
    changeQueueStatus((held) => (held.server_time > place.server_time ? held : { ...held, ...place }));
  merge();
  const query = queryCache.getQueryCache().find({ queryKey: STATUS_KEY, fetchStatus: 'fetching' });
  query?.promise?.then(
    () => changeQueueStatus((held) => (held.server_time < place.server_time ? { ...held, ...place } : held)),
    () => undefined,
  );
}

export async function setTakingLeads(body: CallInput<'PUT /me/taking-leads'>['body']): Promise<void> {
  try {
    mergePlace(await api('PUT /me/taking-leads', { body }));
  } catch (error) {
    // It may have been done, with only the reply lost.
    void refreshQueueStatus();
    throw error;
  }
}
