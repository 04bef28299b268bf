import type { Reply } from '@rel/domain/api/contract';
import { HOUR } from '@rel/domain/rules/ist';
import { useApiQuery } from './useApi';

export function useServerConfig(): Reply<'GET /config'> | undefined {
  return useApiQuery('GET /config', {}, { offline: true, staleTime: HOUR }).data;
}
