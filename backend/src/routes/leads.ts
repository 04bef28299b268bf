import type { leadRoutes } from '@rel/domain/api/leads';
import {
  addNote,
  changeFollowUp,
  connectCall,
  describeOwnLead,
  describeVisit,
  endCall,
  fillInNeeds,
  grantCall,
  listCalls,
  listFollowUps,
  listMessages,
  listNotes,
  listOfflineLeads,
  listTimeline,
  moveVisit,
  type OwnLead,
  pageAgentLeads,
  readChatThrough,
  scheduleFollowUp,
  searchAllLeads,
  writeToAgent,
  writeToBuyer,
} from '../services/leads';
import { advanceLead } from '../workflows/advanceLead';
import type { Handlers } from './handlers';

function own({ caller, params }: { caller: { agent_id: string }; params: { id: string } }): OwnLead {
  return { id: params.id, agent_id: caller.agent_id };
}

export const leadHandlers: Handlers<typeof leadRoutes> = {
  'GET /leads': ({ ctx, caller, query }) => pageAgentLeads(ctx.db, caller.agent_id, query),
  'GET /leads/open': ({ ctx, caller, query }) => listOfflineLeads(ctx, caller.agent_id, query),
  'GET /leads/{id}': (call) => describeOwnLead(call.ctx.db, own(call)),
  'POST /leads/{id}/stage': (call) => advanceLead(call.ctx, own(call), call.body),
  'PUT /leads/{id}/slot': (call) => moveVisit(call.ctx, own(call), call.body),
  'PUT /leads/{id}/needs': (call) => fillInNeeds(call.ctx, own(call), call.body),
  'GET /leads/{id}/timeline': (call) => listTimeline(call.ctx, own(call), call.query),
  'GET /leads/{id}/notes': (call) => listNotes(call.ctx, own(call), call.query),
  'POST /leads/{id}/notes': (call) => addNote(call.ctx, own(call), call.body),
  'GET /leads/{id}/follow-ups': (call) => listFollowUps(call.ctx, own(call), call.query),
  'POST /leads/{id}/follow-ups': (call) => scheduleFollowUp(call.ctx, own(call), call.body.due_at),
  'PATCH /leads/{id}/follow-ups/{follow_up_id}': (call) =>
    changeFollowUp(call.ctx, own(call), call.params.follow_up_id, call.body),
  'GET /leads/{id}/messages': (call) => listMessages(call.ctx, own(call), call.query),
  'POST /leads/{id}/messages': (call) => writeToBuyer(call.ctx, own(call), call.body),
  'POST /leads/{id}/messages/{message_id}/read': (call) =>
    readChatThrough(call.ctx, own(call), call.params.message_id),
  'POST /leads/{id}/call': (call) => grantCall(call.ctx, own(call)),
  'GET /leads/{id}/calls': (call) => listCalls(call.ctx, own(call), call.query),
  'GET /buyer/visit': ({ ctx, caller }) => describeVisit(ctx, caller.lead_id),
  'GET /buyer/messages': ({ ctx, caller, query }) => listMessages(ctx, { id: caller.lead_id }, query),
  'POST /buyer/messages': ({ ctx, caller, body }) => writeToAgent(ctx, caller.lead_id, body),
  'POST /switch/calls': ({ ctx, body }) => connectCall(ctx, body),
  'POST /switch/calls/{id}/end': ({ ctx, params, body }) => endCall(ctx, params.id, body),
  'GET /ops/leads': ({ ctx, query }) => searchAllLeads(ctx, query),
  'GET /ops/leads/{id}/timeline': ({ ctx, params, query }) => listTimeline(ctx, params, query),
  'GET /ops/leads/{id}/messages': ({ ctx, params, query }) => listMessages(ctx, params, query),
};
