import type { RouteTable } from './spec';

export const leaderboardRoutes = {} satisfies RouteTable;
