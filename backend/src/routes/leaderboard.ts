import type { leaderboardRoutes } from '@rel/domain/api/leaderboard';
import type { Handlers } from './handlers';

export const leaderboardHandlers: Handlers<typeof leaderboardRoutes> = {};
