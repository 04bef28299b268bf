import type { leaderboardRoutes } from '@rel/domain/api/leaderboard';
import { istMonth } from '@rel/domain/rules/ist';
import {
  describeMilestone,
  listMilestonesOf,
  pageMilestones,
  removeMilestone,
  saveMilestone,
  showLeaderboard,
} from '../services/leaderboard';
import type { Handlers } from './handlers';

export const leaderboardHandlers: Handlers<typeof leaderboardRoutes> = {
  'GET /leaderboard': ({ ctx, caller, query }) =>
    showLeaderboard(ctx, caller.agent_id, query.month ?? istMonth(caller.now), query),
  'GET /milestones': ({ ctx, caller, query }) => listMilestonesOf(ctx, caller.agent_id, query),
  'GET /ops/milestones': ({ ctx, query }) => pageMilestones(ctx.db, query),
  'GET /ops/milestones/{id}': ({ ctx, params, query }) => describeMilestone(ctx, params.id, query),
  'POST /ops/milestones': ({ ctx, body }) => saveMilestone(ctx, body),
  'PUT /ops/milestones/{id}': ({ ctx, params, body }) => saveMilestone(ctx, body, params.id),
  'DELETE /ops/milestones/{id}': ({ ctx, params }) => removeMilestone(ctx, params.id),
};
