import type { leaderboardRoutes } from '@rel/domain/api/leaderboard';
import { istMonth } from '@rel/domain/rules/ist';
import {
  addMilestone,
  changeMilestone,
  describeMilestone,
  listMilestones,
  listMilestonesOf,
  removeMilestone,
  showLeaderboard,
} from '../services/leaderboard';
import type { Handlers } from './handlers';

export const leaderboardHandlers: Handlers<typeof leaderboardRoutes> = {
  'GET /leaderboard': ({ ctx, caller, query }) =>
    showLeaderboard(ctx, caller.agent_id, query.month ?? istMonth(caller.now), query),
  'GET /milestones': ({ ctx, caller, query }) => listMilestonesOf(ctx, caller.agent_id, query),
  'GET /ops/milestones': ({ ctx, query }) => listMilestones(ctx, query),
  'GET /ops/milestones/{id}': ({ ctx, params, query }) => describeMilestone(ctx, params.id, query),
  'POST /ops/milestones': ({ ctx, body }) => addMilestone(ctx, body),
  'PUT /ops/milestones/{id}': ({ ctx, params, body }) => changeMilestone(ctx, params.id, body),
  'DELETE /ops/milestones/{id}': ({ ctx, params }) => removeMilestone(ctx, params.id),
};
