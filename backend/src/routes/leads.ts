import type { leadRoutes } from '@rel/domain/api/leads';
import {
  addNote,
  changeFollowUp,
  connectCall,
  describeOwnLead,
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
  renameClient,
  scheduleFollowUp,
  searchAllLeads,
  showChatToBuyer,
  writeToAgent,
  writeToBuyer,
} from '../services/leads';
import { advanceLead } from '../workflows/advanceLead';
import type { Handlers } from './handlers';

export function ownLead({
  caller,
  params,
}: {
  caller: { agent_id: string };
  params: { id: string };
}): OwnLead {
  return { id: params.id, agent_id: caller.agent_id };
}

export const leadHandlers: Handlers<typeof leadRoutes> = {
  'GET /leads': ({ ctx, caller, query }) => pageAgentLeads(ctx.db, caller.agent_id, query),
  'GET /leads/open': ({ ctx, caller, query }) => listOfflineLeads(ctx, caller.agent_id, query),
  'GET /leads/{id}': (call) => describeOwnLead(call.ctx.db, ownLead(call)),
  'POST /leads/{id}/stage': (call) => advanceLead(call.ctx, ownLead(call), call.body),
  'PUT /leads/{id}/slot': (call) => moveVisit(call.ctx, ownLead(call), call.body),
  'PUT /leads/{id}/needs': (call) => fillInNeeds(call.ctx, ownLead(call), call.body),
  'PUT /leads/{id}/name': (call) => renameClient(call.ctx, ownLead(call), call.body.first_name),
  'GET /leads/{id}/timeline': (call) => listTimeline(call.ctx, ownLead(call), call.query),
  'GET /leads/{id}/notes': (call) => listNotes(call.ctx, ownLead(call), call.query),
  'POST /leads/{id}/notes': (call) => addNote(call.ctx, ownLead(call), call.body),
  'GET /leads/{id}/follow-ups': (call) => listFollowUps(call.ctx, ownLead(call), call.query),
  'POST /leads/{id}/follow-ups': (call) => scheduleFollowUp(call.ctx, ownLead(call), call.body.due_at),
  'PATCH /leads/{id}/follow-ups/{follow_up_id}': (call) =>
    changeFollowUp(call.ctx, ownLead(call), call.params.follow_up_id, call.body),
  'GET /leads/{id}/messages': (call) => listMessages(call.ctx, ownLead(call), call.query),
  'POST /leads/{id}/messages': (call) => writeToBuyer(call.ctx, ownLead(call), call.body),
  'POST /leads/{id}/messages/{message_id}/read': (call) =>
    readChatThrough(call.ctx, ownLead(call), call.params.message_id),
  'POST /leads/{id}/call': (call) => grantCall(call.ctx, ownLead(call)),
  'GET /leads/{id}/calls': (call) => listCalls(call.ctx, ownLead(call), call.query),

  'GET /buyer/messages': ({ ctx, caller, query }) => showChatToBuyer(ctx, caller.lead_id, query),
  'POST /buyer/messages': ({ ctx, caller, body }) => writeToAgent(ctx, caller.lead_id, body),
  'POST /switch/calls': ({ ctx, body }) => connectCall(ctx, body),
  'POST /switch/calls/{id}/end': ({ ctx, params, body }) => endCall(ctx, params.id, body),
  'GET /ops/leads': ({ ctx, query }) => searchAllLeads(ctx, query),
  'GET /ops/leads/{id}/timeline': ({ ctx, params, query }) => listTimeline(ctx, params, query),
  'GET /ops/leads/{id}/messages': ({ ctx, params, query }) => listMessages(ctx, params, query),
};
