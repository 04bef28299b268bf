import type { Milestone } from '@rel/domain/api/leaderboard';

export interface LeaderboardEvents {
  'points.changed': { agent_id: string };
  'milestone.saved': { milestone: Milestone; before?: Milestone };
  'milestone.removed': { milestone: Milestone };
}
