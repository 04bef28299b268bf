import type { BuyerDetail, buyerRoutes } from '@rel/domain/api/buyers';
import { explainReadiness } from '@rel/domain/rules/readiness';
import type { Context } from '../context';
import {
  addBuyer,
  allowCalls,
  decideOnBuyer,
  importEnquiries,
  listBuyers,
  listImportSources,
  listOwnRegistrations,
  listRegistrations,
  receiveEnquiry,
  recordCall,
  registerClient,
  rejectRegistration,
  showBuyer,
  suggestProjects,
  takeNextBuyer,
} from '../services/buyers';
import { listLeadsOfBuyer } from '../services/leads';
import { acceptRegistration } from '../workflows/acceptRegistration';
import { bookVisit } from '../workflows/bookVisit';
import { correctBuyer } from '../workflows/correctBuyer';
import type { Handlers } from './handlers';

async function describeBuyer(ctx: Context, id: string): Promise<BuyerDetail> {
  return { ...(await showBuyer(ctx, id)), leads: await listLeadsOfBuyer(ctx.db, id) };
}

export const buyerHandlers: Handlers<typeof buyerRoutes> = {
  'POST /enquiries': ({ ctx, body }) => receiveEnquiry(ctx, body),
  'GET /ops/buyers': async ({ ctx, query }) => {
    const { items, next_cursor } = await listBuyers(ctx, query);
    return { items: items.map(explainReadiness), next_cursor };
  },
  'POST /ops/buyers': ({ ctx, body }) => addBuyer(ctx, body),
  'POST /ops/buyers/import': ({ ctx, file, query }) => importEnquiries(ctx, file.path, query),
  'GET /ops/enquiry-sources': async ({ ctx }) => ({ sources: await listImportSources(ctx.db) }),
  'POST /ops/buyers/next': async ({ ctx, caller }) => {
    const id = await takeNextBuyer(ctx, caller.staff.id);
    return { buyer: id ? await describeBuyer(ctx, id) : null };
  },
  'POST /ops/buyers/{id}/calls': ({ ctx, caller, params, body }) =>
    recordCall(ctx, caller.staff, params.id, body),
  'POST /ops/buyers/{id}/allow-calls': ({ ctx, params }) => allowCalls(ctx, params.id),
  'GET /ops/buyers/{id}': ({ ctx, params }) => describeBuyer(ctx, params.id),
  'PUT /ops/buyers/{id}': ({ ctx, params, body }) => correctBuyer(ctx, params.id, body),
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
