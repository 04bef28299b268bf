import type { visitRoutes } from '@rel/domain/api/visits';
import {
  askAboutVisit,
  confirmVisit,
  describeVisit,
  linkToSlip,
  listHoldersOfBuyer,
  renderCalendar,
  renderSlip,
  sentSlot,
} from '../services/leads';
import { addAnotherProject } from '../workflows/addAnotherProject';
import { handBackLead, reportNoShow } from '../workflows/handBackLead';
import { reopenLead } from '../workflows/reopenLead';
import type { Handlers } from './handlers';
import { ownLead } from './leads';

export const visitHandlers: Handlers<typeof visitRoutes> = {
  'POST /leads/{id}/hand-back': (call) => handBackLead(call.ctx, ownLead(call), call.body.reason),
  'POST /leads/{id}/no-show': (call) => reportNoShow(call.ctx, ownLead(call), sentSlot(call.body)),
  'POST /leads/{id}/reopen': (call) => reopenLead(call.ctx, ownLead(call), sentSlot(call.body)),
  'POST /leads/{id}/another-project': (call) => addAnotherProject(call.ctx, ownLead(call), call.body),
  'GET /leads/{id}/slip': (call) => linkToSlip(call.ctx, ownLead(call)),
  'GET /ops/leads/{id}/slip': ({ ctx, params }) => linkToSlip(ctx, params),
  'GET /slips/{id}': async ({ ctx, params, response }) =>
    void response.type('html').send(await renderSlip(ctx, params.id)),
  'POST /ops/leads/{id}/confirm-visit': ({ ctx, params }) => confirmVisit(ctx, params.id),
  'GET /ops/buyers/{id}/agents': async ({ ctx, params }) => ({
    agents: await listHoldersOfBuyer(ctx.db, params.id),
  }),
  'GET /buyer/visit': ({ ctx, caller }) => describeVisit(ctx, caller.lead_id),
  'POST /buyer/requests': ({ ctx, caller, body }) => askAboutVisit(ctx, caller.lead_id, body.request),
  'GET /calendars/{id}': async ({ ctx, params, response }) => {
    const calendar = await renderCalendar(ctx, params.id);
    response.attachment('visit.ics').send(calendar);
  },
};
