import type { queueRoutes } from '@rel/domain/api/queue';
import {
  acceptOffer,
  declineOffer,
  describeBoard,
  describeOffer,
  describeQueueStatus,
  describeTrail,
  listAgents,
  listOffers,
  listTurns,
  reportLocation,
  reportShown,
  setSuspension,
  setTakingLeads,
} from '../services/queue';
import {
  closeLead,
  giveNewSlot,
  offerAgain,
  releaseLead,
  startNewRound,
  withdrawLead,
} from '../workflows/staffLeadActions';
import type { Handlers } from './handlers';

export const queueHandlers: Handlers<typeof queueRoutes> = {
  'PUT /me/location': ({ ctx, caller, body }) => reportLocation(ctx, caller, body),
  'PUT /me/taking-leads': ({ ctx, caller, body }) => setTakingLeads(ctx, caller, body),
  'GET /me/queue': ({ ctx, caller }) => describeQueueStatus(ctx, caller),
  'GET /me/turns': ({ ctx, caller, query }) => listTurns(ctx, caller.agent_id, query),
  'GET /offers': ({ ctx, caller, query }) => listOffers(ctx, caller.agent_id, query),
  'GET /offers/{id}': ({ ctx, caller, params }) => describeOffer(ctx.db, caller.agent_id, params.id),
  'POST /offers/{id}/accept': ({ ctx, caller, params }) => acceptOffer(ctx, caller.agent_id, params.id),
  'POST /offers/{id}/decline': ({ ctx, caller, params, body }) =>
    declineOffer(ctx, caller.agent_id, params.id, body.reason),
  'POST /offers/{id}/shown': ({ ctx, caller, params }) => reportShown(ctx, caller.agent_id, params.id),

  'GET /ops/board': ({ ctx }) => describeBoard(ctx),
  'GET /ops/leads/{id}': ({ ctx, params }) => describeTrail(ctx, params.id),
  'POST /ops/leads/{id}/withdraw': ({ ctx, params }) => withdrawLead(ctx, params.id),
  'POST /ops/leads/{id}/offer-again': ({ ctx, params }) => offerAgain(ctx, params.id),
  'POST /ops/leads/{id}/new-round': ({ ctx, params }) => startNewRound(ctx, params.id),
  'POST /ops/leads/{id}/new-slot': ({ ctx, params, body }) => giveNewSlot(ctx, params.id, body),
  'POST /ops/leads/{id}/release': ({ ctx, params, body }) => releaseLead(ctx, params.id, body),
  'POST /ops/leads/{id}/close': ({ ctx, params, body }) => closeLead(ctx, params.id, body.reason),
  'GET /ops/agents': ({ ctx, query }) => listAgents(ctx, query),
  'POST /ops/agents/{id}/suspend': ({ ctx, params, body }) => setSuspension(ctx, params.id, body.reason),
  'POST /ops/agents/{id}/restore': ({ ctx, params }) => setSuspension(ctx, params.id, null),
};
