import type { agencyRoutes } from '@rel/domain/api/agencies';
import {
  approveMember,
  createAgency,
  declineRequest,
  describeAgency,
  editAgency,
  listAgencies,
  listAgencyRequests,
  listMemberLeads,
  listMemberPayouts,
  removeMember,
} from '../services/agencies';
import type { Handlers } from './handlers';

export const agencyHandlers: Handlers<typeof agencyRoutes> = {
  'GET /agency': ({ ctx, caller }) => describeAgency(ctx.db, caller.agency_id),
  'GET /agency/leads': ({ ctx, caller, query }) => listMemberLeads(ctx, caller.agency_id, query),
  'GET /agency/payouts': ({ ctx, caller, query }) => listMemberPayouts(ctx, caller.agency_id, query),
  'GET /ops/agency-requests': ({ ctx, query }) => listAgencyRequests(ctx, query),
  'DELETE /ops/agency-requests/{agent_id}': ({ ctx, params }) => declineRequest(ctx, params.agent_id),
  'GET /ops/agencies': ({ ctx, query }) => listAgencies(ctx, query),
  'POST /ops/agencies': ({ ctx, body }) => createAgency(ctx, body),
  'PATCH /ops/agencies/{id}': ({ ctx, params, body }) => editAgency(ctx, params.id, body),
  'PUT /ops/agencies/{id}/members/{agent_id}': ({ ctx, params }) =>
    approveMember(ctx, params.id, params.agent_id),
  'DELETE /ops/agencies/{id}/members/{agent_id}': ({ ctx, params }) =>
    removeMember(ctx, params.id, params.agent_id),
};
