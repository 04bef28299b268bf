import type { Reply } from '@rel/domain/api/contract';
import type { Score } from '@rel/domain/api/leaderboard';
import type { Pages } from '@rel/domain/client/queries';
import { addMonths, istMonth } from '@rel/domain/rules/ist';
import { useNow, useApiList } from './useApi';

/** The board of the month that is `monthsBack` before the server's. It turns over by itself at midnight IST. */
export function useLeaderboard(monthsBack = 0): {
  month: string;
  board: Pages<Score, Reply<'GET /leaderboard'>>;
} {
  const month = addMonths(istMonth(useNow()), -monthsBack);
  return { month, board: useApiList('GET /leaderboard', { query: { month } }, { offline: true }) };
}
