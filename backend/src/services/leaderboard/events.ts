import type { Milestone } from '@rel/domain';

export interface LeaderboardEvents {
  'points.changed': { agent_id: string };
  'milestone.saved': { milestone: Milestone; before?: Milestone };
  'milestone.removed': { milestone: Milestone };
}
