import type { catalogueRoutes } from '@rel/domain/api/catalogue';
import { sendProjectCard } from '../services/leads';
import { describeCatalogue, saveCostRates, showCostRates } from '../services/projects';
import type { Handlers } from './handlers';

export const catalogueHandlers: Handlers<typeof catalogueRoutes> = {
  'GET /catalogue': ({ ctx, caller, query }) => describeCatalogue(ctx, caller.agent_id, query),
  'POST /leads/{id}/project-cards': ({ ctx, caller, params, body }) =>
    sendProjectCard(ctx, { id: params.id, agent_id: caller.agent_id }, body),
  'GET /ops/cost-rates': ({ ctx }) => showCostRates(ctx),
  'PUT /ops/cost-rates': ({ ctx, body }) => saveCostRates(ctx, body),
};
