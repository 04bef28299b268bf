import type { buyerRoutes } from '@rel/domain/api/buyers';
import { explainReadiness } from '@rel/domain/rules/readiness';
import {
  addBuyer,
  decideOnBuyer,
  editBuyer,
  listBuyers,
  listOwnRegistrations,
  listRegistrations,
  receiveEnquiry,
  registerClient,
  rejectRegistration,
  showBuyer,
  suggestProjects,
} from '../services/buyers';
import { listLeadsOfBuyer } from '../services/leads';
import { acceptRegistration } from '../workflows/acceptRegistration';
import { bookVisit } from '../workflows/bookVisit';
import type { Handlers } from './handlers';

export const buyerHandlers: Handlers<typeof buyerRoutes> = {
  'POST /enquiries': ({ ctx, body }) => receiveEnquiry(ctx, body),
  'GET /ops/buyers': async ({ ctx, query }) => {
    const { items, next_cursor } = await listBuyers(ctx, query);
    return { items: items.map(explainReadiness), next_cursor };
  },
  'POST /ops/buyers': ({ ctx, body }) => addBuyer(ctx, body),
  'GET /ops/buyers/{id}': async ({ ctx, params }) => {
    const { buyer, phone } = await showBuyer(ctx, params.id);
    return { ...explainReadiness(buyer), phone, leads: await listLeadsOfBuyer(ctx.db, params.id) };
  },
  'PUT /ops/buyers/{id}': ({ ctx, params, body }) => editBuyer(ctx, params.id, body),
  'POST /ops/buyers/{id}/qualify': ({ ctx, params }) => decideOnBuyer(ctx, params.id, null),
  'POST /ops/buyers/{id}/set-aside': ({ ctx, params, body }) => decideOnBuyer(ctx, params.id, body.reason),
  'GET /ops/buyers/{id}/suggestions': ({ ctx, params, query }) => suggestProjects(ctx, params.id, query),
  'POST /ops/leads': ({ ctx, body }) => bookVisit(ctx, body),

  'GET /registrations': ({ ctx, caller, query }) => listOwnRegistrations(ctx, caller.agent_id, query),
  'POST /registrations': ({ ctx, caller, body }) => registerClient(ctx, caller.agent_id, body),
  'GET /ops/registrations': ({ ctx, query }) => listRegistrations(ctx, query),
  'POST /ops/registrations/{id}/accept': ({ ctx, params }) => acceptRegistration(ctx, params.id),
  'POST /ops/registrations/{id}/reject': ({ ctx, params }) => rejectRegistration(ctx, params.id),
};
