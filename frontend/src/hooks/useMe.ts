import type { Failure } from '@rel/domain/failure';
import type { Agent } from '@rel/domain/schemas/agent';
import type { UseQueryResult } from '@tanstack/react-query';
import { useReply } from './useApi';

export function useMe(): UseQueryResult<Agent, Failure> {
  return useReply('GET /me', {}, { offline: true });
}
