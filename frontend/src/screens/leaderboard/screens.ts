import { onDemand } from '../../components/common/onDemand';
import type { Screens } from '../../navigation/params';

export type LeaderboardParams = { Leaderboard: undefined };

export const leaderboardScreens: Screens<LeaderboardParams> = {
  Leaderboard: { title: 'Leaderboard', component: onDemand(() => import('./Leaderboard')) },
};
