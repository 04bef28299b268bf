import { deferred } from '../../navigation/deferred';
import type { Screens } from '../../navigation/params';

export type LeaderboardParams = { Leaderboard: undefined };

export const leaderboardScreens: Screens<LeaderboardParams> = {
  Leaderboard: { title: 'Leaderboard', component: deferred('Leaderboard') },
};
