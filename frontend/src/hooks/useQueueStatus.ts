import type { Failure } from '@rel/domain/failure';
import type { QueueStatus } from '@rel/domain/schemas/offer';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApi';

/** The agent's place in the queue, which `useQueueSync` keeps live. */
export function useQueueStatus(): UseQueryResult<QueueStatus, Failure> {
  return useApiQuery('GET /me/queue', {}, { offline: true });
}
