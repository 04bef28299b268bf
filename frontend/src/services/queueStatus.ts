import type { CallInput } from '@rel/domain/api/contract';
import { refreshRoutes, apiQueryKey } from '@rel/domain/client/queries';
import type { QueuePosition, QueueStatus } from '@rel/domain/schemas/offer';
import { api } from './api';
import { queryClient } from './queryClient';

const STATUS_KEY = apiQueryKey('GET /me/queue');

export function cachedQueueStatus(): QueueStatus | undefined {
  return queryClient.getQueryData<QueueStatus>(STATUS_KEY);
}

/** Whether this is the device that sends the agent's location. */
export function isReporting(status: QueueStatus | undefined): boolean {
  return Boolean(status?.taking_leads && status.located_here);
}

export function changeQueueStatus(change: (cached: QueueStatus) => QueueStatus): void {
  queryClient.setQueryData<QueueStatus>(STATUS_KEY, (cached) => cached && change(cached));
}

export function refreshQueueStatus(): Promise<void> {
  return refreshRoutes(queryClient, ['GET /me/queue']);
}

/** Events and replies can arrive out of order, so the one with the later `server_time` wins. */
export function mergeQueuePosition(position: QueuePosition): void {
  const merge = (): void =>
    changeQueueStatus((cached) =>
      cached.server_time > position.server_time ? cached : { ...cached, ...position },
    );
  merge();
  const query = queryClient.getQueryCache().find({ queryKey: STATUS_KEY, fetchStatus: 'fetching' });
  query?.promise?.then(
    () =>
      changeQueueStatus((cached) =>
        cached.server_time < position.server_time ? { ...cached, ...position } : cached,
      ),
    () => undefined,
  );
}

export async function setTakingLeads(body: CallInput<'PUT /me/taking-leads'>['body']): Promise<void> {
  try {
    mergeQueuePosition(await api('PUT /me/taking-leads', { body }));
  } catch (error) {
    // It may have been done, with only the reply lost.
    void refreshQueueStatus();
    throw error;
  }
}
