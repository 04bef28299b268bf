import { apiQueryKey } from '@rel/domain/client/queries';
import { millis, MINUTE } from '@rel/domain/rules/ist';
import { cachedReply } from './cachedReply';
import { queryClient } from './queryClient';

const TRUST_CLOCK_FOR = 15 * MINUTE;

/** The server's time, for code outside React. */
export async function serverNow(): Promise<number> {
  const session = await cachedReply('GET /auth/session', TRUST_CLOCK_FOR);
  const fetchedAt = queryClient.getQueryState(apiQueryKey('GET /auth/session'))?.dataUpdatedAt;
  return Date.now() + (session && fetchedAt ? millis(session.server_time) - fetchedAt : 0);
}
