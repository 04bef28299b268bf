import type { MilestoneEntry } from '@rel/domain/api/leaderboard';
import type { Subscribers } from '../events';
import type { LeaderboardEvents } from '../services/leaderboard';
import { everyAgent, itsAgent, touches } from './refreshes';
import { comparing, log, saved } from './staffLog';

const milestoneChanges = comparing<MilestoneEntry>({
  Closings: (milestone) => milestone.closings_needed,
  Reward: (milestone) => milestone.reward,
});

const milestones = touches(['milestones'], everyAgent);

export const leaderboardSubscribers: Subscribers<LeaderboardEvents> = {
  // Only for the earner: every phone shows a rank, and would fetch it after every visit in the city.
  'points.changed': [touches(['points'], itsAgent)],
  'milestone.saved': [
    log(({ milestone, before }) =>
      saved(`milestone ${milestone.reward}`, milestoneChanges, milestone, before),
    ),
    milestones,
  ],
  'milestone.removed': [log(({ milestone }) => `Deleted the milestone ${milestone.reward}`), milestones],
};
