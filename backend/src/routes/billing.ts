import type { billingRoutes } from '@rel/domain/api/billing';
import { PDF_VIEWER } from '../config/folders';
import {
  approveInvoice,
  attachDocument,
  cancelBooking,
  correctUnitValue,
  describeBooking,
  describeEarnings,
  describeInvoice,
  describeOpsBooking,
  findDocumentKey,
  listBookings,
  listOpsBookings,
  raiseInvoice,
  recordAgreement,
  rejectInvoice,
  renderInvoice,
  setExpectedDay,
  withdrawInvoice,
} from '../services/billing';
import type { Handlers } from './handlers';

export const billingHandlers: Handlers<typeof billingRoutes> = {
  'GET /bookings': ({ ctx, caller, query }) => listBookings(ctx, { agent_id: caller.agent_id }, query),
  'GET /bookings/{id}': ({ ctx, caller, params }) => describeBooking(ctx, caller.agent_id, params.id),
  'POST /bookings/{id}/invoices': ({ ctx, caller, params, body }) =>
    raiseInvoice(ctx, caller.agent_id, params.id, body),
  'GET /invoices/{id}': ({ ctx, caller, params }) => describeInvoice(ctx, caller.agent_id, params.id),
  'POST /invoices/{id}/withdraw': ({ ctx, caller, params }) =>
    withdrawInvoice(ctx, caller.agent_id, params.id),
  'GET /invoices/{id}/pdf': async ({ ctx, params, query, response }) => {
    if (query.view) return void response.sendFile('index.html', { root: PDF_VIEWER });
    const { number, pdf } = await renderInvoice(ctx, params.id);
    response.type('pdf').set('Content-Disposition', `inline; filename="${number}.pdf"`).send(pdf);
  },
  'GET /pdf-viewer/{name}': ({ params, response }) =>
    response.set('Cache-Control', 'no-cache').sendFile(params.name, { root: PDF_VIEWER }),
  'GET /me/earnings': ({ ctx, caller }) => describeEarnings(ctx, caller.agent_id, caller.now),
  'GET /ops/bookings': ({ ctx, query }) => listOpsBookings(ctx, query),
  'GET /ops/bookings/{id}': ({ ctx, params }) => describeOpsBooking(ctx, params.id),
  'PATCH /ops/bookings/{id}': ({ ctx, params, body }) => correctUnitValue(ctx, params.id, body),
  'POST /ops/bookings/{id}/agreement': ({ ctx, params }) => recordAgreement(ctx, params.id),
  'PUT /ops/bookings/{id}/document': ({ ctx, params, file }) => attachDocument(ctx, params.id, file.path),
  'GET /agreements/{id}': async ({ ctx, params, response }) =>
    response.sendFile(await findDocumentKey(ctx, params.id), { root: ctx.files.root }),
  'PUT /ops/bookings/{id}/expected': ({ ctx, params, body }) => setExpectedDay(ctx, params.id, body),
  'POST /ops/bookings/{id}/cancel': ({ ctx, params, body }) => cancelBooking(ctx, params.id, body.reason),
  'POST /ops/invoices/{id}/approve': ({ ctx, params }) => approveInvoice(ctx, params.id),
  'POST /ops/invoices/{id}/reject': ({ ctx, params, body }) => rejectInvoice(ctx, params.id, body.reason),
};
