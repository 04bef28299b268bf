import type { reportRoutes } from '@rel/domain/api/reports';
import { sumBookings } from '../services/billing';
import { readPeriod, reportAgentWork, reportFunnel, reportUntakenVisits } from '../services/staff';
import type { Handlers } from './handlers';

export const reportHandlers: Handlers<typeof reportRoutes> = {
  'GET /ops/reports/funnel': ({ ctx, caller, query }) => reportFunnel(ctx, readPeriod(query, caller.now)),
  'GET /ops/reports/untaken-visits': ({ ctx, caller, query }) =>
    reportUntakenVisits(ctx, readPeriod(query, caller.now)),
  'GET /ops/agents/{id}': async ({ ctx, caller, params, query }) => ({
    ...(await reportAgentWork(ctx, params.id, readPeriod(query, caller.now))),
    due: (await sumBookings(ctx.db, { agent_id: params.id })).due,
  }),
};
