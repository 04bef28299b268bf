import type { accountRoutes } from '@rel/domain/api/accounts';
import { wordNotice } from '@rel/domain/rules/notices';
import { addressOf } from '../middleware/limits';
import {
  approveMember,
  changeProfile,
  createAgency,
  declineRequest,
  describeAgency,
  describeAgent,
  describeInstallation,
  editAgency,
  listNotices,
  markNoticesRead,
  onboardAgent,
  pageAgencies,
  pageAgencyRequests,
  refreshSession,
  registerDevice,
  removeMember,
  sendCode,
  signIn,
  signOut,
} from '../services/accounts';
import { listMemberPayouts } from '../services/billing';
import { pageMemberLeads } from '../services/leads';
import { deleteAccount } from '../workflows/deleteAccount';
import type { Handlers } from './handlers';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  'GET /config': ({ ctx }) => describeInstallation(ctx),
  'POST /auth/otp': ({ ctx, body, request }) => sendCode(ctx, body.phone, addressOf(request)),
  'POST /auth/verify': ({ ctx, body, request }) => signIn(ctx, body.phone, body.code, addressOf(request)),
  'POST /auth/refresh': ({ ctx, body }) => refreshSession(ctx, body.refresh_token),
  'GET /auth/session': ({ caller }) => ({
    agent_id: caller.agent_id,
    staff: caller.staff,
    server_time: caller.now,
  }),
  'POST /auth/sign-out': ({ ctx, caller }) => signOut(ctx, caller.session_id),
  'POST /me': ({ ctx, caller, body }) => onboardAgent(ctx, caller.phone, body),
  'GET /me': ({ ctx, caller }) => describeAgent(ctx, caller.agent_id),
  'PUT /me/push-token': ({ ctx, caller, body }) => registerDevice(ctx, caller.session_id, body),

  'PATCH /me': ({ ctx, caller, body }) => changeProfile(ctx, caller.agent_id, body),
  'DELETE /me': ({ ctx, caller, query }) => deleteAccount(ctx, caller.agent_id, query.forfeit === 'true'),

  'DELETE /ops/agents/{id}': ({ ctx, params, query }) =>
    deleteAccount(ctx, params.id, query.forfeit === 'true', 'suspended'),
  'GET /me/notices': async ({ ctx, caller, query }) => {
    const page = await listNotices(ctx, caller.agent_id, query);
    return { ...page, items: page.items.map(wordNotice) };
  },
  'POST /me/notices/{id}/read': ({ ctx, caller, params }) => markNoticesRead(ctx, caller.agent_id, params.id),

  'GET /agency': ({ ctx, caller }) => describeAgency(ctx.db, caller.agency_id),
  'GET /agency/leads': ({ ctx, caller, query }) => pageMemberLeads(ctx.db, caller.agency_id, query),
  'GET /agency/payouts': ({ ctx, caller, query }) => listMemberPayouts(ctx, caller.agency_id, query),
  'GET /ops/agency-requests': ({ ctx, query }) => pageAgencyRequests(ctx.db, query),
  'DELETE /ops/agency-requests/{agent_id}': ({ ctx, params }) => declineRequest(ctx, params.agent_id),
  'GET /ops/agencies': ({ ctx, query }) => pageAgencies(ctx.db, query),
  'POST /ops/agencies': ({ ctx, body }) => createAgency(ctx, body),
  'PATCH /ops/agencies/{id}': ({ ctx, params, body }) => editAgency(ctx, params.id, body),
  'PUT /ops/agencies/{id}/members/{agent_id}': ({ ctx, params }) =>
    approveMember(ctx, params.id, params.agent_id),
  'DELETE /ops/agencies/{id}/members/{agent_id}': ({ ctx, params }) =>
    removeMember(ctx, params.id, params.agent_id),
};
