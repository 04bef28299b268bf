import type { Reply } from '@rel/domain/api/contract';
import type { Notice } from '@rel/domain/api/notices';
import type { Pages } from '@rel/domain/client/queries';
import { usePages } from './useApi';

export function useNotices(): Pages<Notice, Reply<'GET /me/notices'>> {
  return usePages('GET /me/notices', {}, { offline: true });
}
