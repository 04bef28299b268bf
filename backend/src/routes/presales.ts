import type { presalesRoutes } from '@rel/domain/api/presales';
import { addBuyer, editBuyer, qualifyBuyer, receiveEnquiry, setBuyerAside } from '../services/buyers';
import { listBuyers, showBuyer } from '../services/readiness';
import { suggestProjects } from '../services/suggestions';
import { bookVisit } from '../services/visits';
import type { Handlers } from './handlers';

export const presalesHandlers: Handlers<typeof presalesRoutes> = {
  'POST /enquiries': ({ ctx, body }) => receiveEnquiry(ctx, body),
  'GET /ops/buyers': ({ ctx, query }) => listBuyers(ctx, query),
  'POST /ops/buyers': ({ ctx, body }) => addBuyer(ctx, body),
  'GET /ops/buyers/{id}': ({ ctx, params }) => showBuyer(ctx, params.id),
  'PUT /ops/buyers/{id}': ({ ctx, params, body }) => editBuyer(ctx, params.id, body),
  'POST /ops/buyers/{id}/qualify': ({ ctx, params }) => qualifyBuyer(ctx, params.id),
  'POST /ops/buyers/{id}/set-aside': ({ ctx, params, body }) => setBuyerAside(ctx, params.id, body.reason),
  'GET /ops/buyers/{id}/suggestions': ({ ctx, params, query }) => suggestProjects(ctx, params.id, query),
  'POST /ops/leads': ({ ctx, body }) => bookVisit(ctx, body),
};
