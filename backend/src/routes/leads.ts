import type { leadRoutes } from '@rel/domain/api/leads';
import { notFound } from '@rel/domain/failure';
import { describeLead } from '../services/leadChanges';
import type { Handlers } from './handlers';

export const leadHandlers: Handlers<typeof leadRoutes> = {
  'GET /leads/{id}': async ({ ctx, caller, params }) => {
    const lead = await describeLead(ctx.db, params.id);
    if (lead.agent_id !== caller.agent_id) throw notFound('Lead');
    return lead;
  },
};
