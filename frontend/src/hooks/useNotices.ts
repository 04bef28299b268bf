import type { Reply } from '@rel/domain/api/contract';
import type { Notice } from '@rel/domain/api/accounts';
import type { Pages } from '@rel/domain/client/queries';
import { useApiList } from './useApi';

export function useNotices(): Pages<Notice, Reply<'GET /me/notices'>> {
  return useApiList('GET /me/notices', {}, { offline: true });
}
