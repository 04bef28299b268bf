import type { queueRoutes } from '@rel/domain/api/queue';
import { wordDispatch } from '@rel/domain/rules/dispatchCauses';
import type { Board, LeadTrail } from '@rel/domain/schemas/offer';
import type { Response } from 'express';
import {
  type Answer,
  type BoardRows,
  declineOffer,
  describeBoard,
  describeOffer,
  describeQueueStatus,
  describeTrail,
  endTestOffer,
  listAgents,
  listOffers,
  pageTurns,
  reportLocation,
  reportShown,
  requestTestOffer,
  setTakingLeads,
  type TrailRows,
} from '../services/queue';
import { acceptOffer } from '../workflows/acceptOffer';
import { closeLead, giveNewSlot, offerAgain, releaseLead, withdrawLead } from '../workflows/staffLeadActions';
import { setSuspension } from '../workflows/suspendAgent';
import type { Handlers } from './handlers';

function answerOf({
  caller,
  params,
  response,
}: {
  caller: { agent_id: string };
  params: { id: string };
  response: Response;
}): Answer {
  return { agent_id: caller.agent_id, id: params.id, receivedAt: response.locals.receivedAt as number };
}

function wordBoard(board: BoardRows): Board {
  return { ...board, waiting: board.waiting.map(wordDispatch) };
}

function wordTrail({ dispatch, ...trail }: TrailRows): LeadTrail {
  return { ...trail, dispatch: dispatch ? wordDispatch(dispatch) : null };
}

export const queueHandlers: Handlers<typeof queueRoutes> = {
  'PUT /me/location': ({ ctx, caller, body }) => reportLocation(ctx, caller, body),
  'PUT /me/taking-leads': ({ ctx, caller, body }) => setTakingLeads(ctx, caller, body),
  'GET /me/queue': ({ ctx, caller }) => describeQueueStatus(ctx, caller),
  'GET /me/turns': ({ ctx, caller, query }) => pageTurns(ctx.db, caller.agent_id, query),
  'GET /offers': ({ ctx, caller, query }) => listOffers(ctx, caller.agent_id, query),
  'GET /offers/{id}': ({ ctx, caller, params }) => describeOffer(ctx.db, caller.agent_id, params.id),
  'POST /offers/{id}/accept': (call) => acceptOffer(call.ctx, answerOf(call)),
  'POST /offers/{id}/decline': (call) => declineOffer(call.ctx, answerOf(call), call.body.reason),
  'POST /offers/{id}/shown': ({ ctx, caller, params, body }) =>
    reportShown(ctx, caller.agent_id, params.id, body.how),
  'POST /me/test-offer': ({ ctx, caller }) => requestTestOffer(ctx, caller.agent_id),
  'DELETE /me/test-offer': ({ ctx, caller }) => endTestOffer(ctx, caller.agent_id),

  'GET /ops/board': ({ ctx }) => describeBoard(ctx).then(wordBoard),
  'GET /ops/leads/{id}': ({ ctx, params }) => describeTrail(ctx, params.id).then(wordTrail),
  'POST /ops/leads/{id}/withdraw': ({ ctx, params }) => withdrawLead(ctx, params.id).then(wordTrail),
  'POST /ops/leads/{id}/offer-again': ({ ctx, params }) => offerAgain(ctx, params.id).then(wordTrail),
  'POST /ops/leads/{id}/new-round': ({ ctx, params }) => offerAgain(ctx, params.id, true).then(wordTrail),
  'POST /ops/leads/{id}/new-slot': ({ ctx, params, body }) =>
    giveNewSlot(ctx, params.id, body).then(wordTrail),
  'POST /ops/leads/{id}/release': ({ ctx, params, body }) =>
    releaseLead(ctx, params.id, body).then(wordTrail),
  'POST /ops/leads/{id}/close': ({ ctx, params, body }) =>
    closeLead(ctx, params.id, body.reason).then(wordTrail),
  'GET /ops/agents': ({ ctx, query }) => listAgents(ctx, query),
  'POST /ops/agents/{id}/suspend': ({ ctx, params, body }) => setSuspension(ctx, params.id, body.reason),
  'POST /ops/agents/{id}/restore': ({ ctx, params }) => setSuspension(ctx, params.id, null),
};
