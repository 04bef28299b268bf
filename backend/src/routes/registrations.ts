import type { registrationRoutes } from '@rel/domain/api/registrations';
import {
  acceptRegistration,
  listOwnRegistrations,
  listRegistrations,
  registerClient,
  rejectRegistration,
} from '../services/registrations';
import type { Handlers } from './handlers';

export const registrationHandlers: Handlers<typeof registrationRoutes> = {
  'GET /registrations': ({ ctx, caller, query }) => listOwnRegistrations(ctx, caller.agent_id, query),
  'POST /registrations': ({ ctx, caller, body }) => registerClient(ctx, caller.agent_id, body),
  'GET /ops/registrations': ({ ctx, query }) => listRegistrations(ctx, query),
  'POST /ops/registrations/{id}/accept': ({ ctx, params }) => acceptRegistration(ctx, params.id),
  'POST /ops/registrations/{id}/reject': ({ ctx, params }) => rejectRegistration(ctx, params.id),
};
