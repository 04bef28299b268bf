import type { payoutRoutes } from '@rel/domain/api/payouts';
import {
  abandonRun,
  correctPayout,
  describePayable,
  describeRun,
  describeStatement,
  downloadRun,
  downloadTaxReport,
  listToPay,
  pageRuns,
  payInvoice,
  recordResults,
  renderStatement,
  revealPayee,
  startRun,
} from '../services/billing';
import type { Handlers } from './handlers';

export const payoutHandlers: Handlers<typeof payoutRoutes> = {
  'GET /me/statement': ({ ctx, caller, query }) =>
    describeStatement(ctx, caller.agent_id, caller.now, query.year),
  'GET /statements/{agent_id}/{name}': async ({ ctx, params, response }) => {
    const { name, content } = await renderStatement(ctx, params.agent_id, params.name);
    response.attachment(name).send(content);
  },
  'GET /ops/payables': ({ ctx }) => listToPay(ctx),
  'GET /ops/invoices/{id}/payable': ({ ctx, params, query }) =>
    describePayable(ctx, params.id, query.paid_on),
  'GET /ops/invoices/{id}/payee': ({ ctx, params }) => revealPayee(ctx, params.id),
  'POST /ops/invoices/{id}/pay': ({ ctx, params, body }) => payInvoice(ctx, params.id, body),
  'PATCH /ops/invoices/{id}/payout': ({ ctx, params, body }) => correctPayout(ctx, params.id, body),
  'GET /ops/payout-runs': ({ ctx, query }) => pageRuns(ctx.db, query),
  'POST /ops/payout-runs': ({ ctx, body }) => startRun(ctx, body.invoice_ids),
  'GET /ops/payout-runs/{id}': ({ ctx, params }) => describeRun(ctx.db, params.id),
  'GET /ops/payout-runs/{id}/file': async ({ ctx, params, response }) => {
    const { name, csv } = await downloadRun(ctx, params.id);
    response.attachment(name).send(csv);
  },
  'POST /ops/payout-runs/{id}/results': ({ ctx, params, query, file }) =>
    recordResults(ctx, params.id, file.path, {
      dry_run: query.dry_run === 'true',
      shared_transfer: query.shared_transfer === 'true',
    }),
  'POST /ops/payout-runs/{id}/abandon': ({ ctx, params }) => abandonRun(ctx, params.id),
  'GET /ops/tax-withheld': async ({ ctx, query, response }) => {
    const { name, csv } = await downloadTaxReport(ctx, query);
    response.attachment(name).send(csv);
  },
};
