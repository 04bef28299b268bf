export type LeaderboardTables = object;
