import type { Failure } from '@rel/domain/failure';
import type { Agent } from '@rel/domain/schemas/agent';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from './useApi';

export function useMe(): UseQueryResult<Agent, Failure> {
  return useApiQuery('GET /me', {}, { offline: true });
}
