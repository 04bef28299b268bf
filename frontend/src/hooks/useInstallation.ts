import type { Reply } from '@rel/domain/api/contract';
import { HOUR } from '@rel/domain/ist';
import { useReply } from './useApi';

export function useInstallation(): Reply<'GET /config'> | undefined {
  return useReply('GET /config', {}, { offline: true, staleTime: HOUR }).data;
}
