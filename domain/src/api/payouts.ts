import { z } from 'zod';
import { MAX_RUN_INVOICES } from '../rules/bankFile';
import { MAX_RUPEES } from '../rules/money';
import { day, id, instant, optionalText, pageOf, pageQuery, reasonEntry, text } from '../schemas/fields';
import { invoiceSchema, payeeSchema } from './billing';
import type { RouteTable } from './spec';

const SHARED_TRANSFER =
  'Confirms that one transfer paid several invoices: without it, a used reference is 409 REFERENCE_USED';
const flag = z.enum(['true', 'false']).optional();
const year = z.coerce
  .number<number>()
  .int()
  .min(2000)
  .max(2099)
  .describe('A financial year, by the year in which its April falls');

export const payoutSchema = z.object({
  paid_ref: text(100),
  tax_withheld: z
    .int('Use whole rupees')
    .min(0, 'Use zero or more')
    .max(MAX_RUPEES, 'This amount is too large'),
  paid_on: day.optional().describe('The value date; today by default'),
  reason: optionalText(500).optional().describe('For the staff log: why the tax is not the suggested one'),
  shared_transfer: z.boolean().optional().describe(SHARED_TRANSFER),
});
export type Payout = z.output<typeof payoutSchema>;

const correctionSchema = payoutSchema.partial().extend(reasonEntry.shape);
export type PayoutCorrection = z.output<typeof correctionSchema>;

const detailCheck = z.object({
  shared_with: z.int().describe('How many other agents use it'),
  names: z.array(z.string()).describe('The first few of them'),
  changed_at: instant.nullable().describe('Only if the agent changed it in the last week'),
});
const payeeChecks = z.object({ pan: detailCheck.extend({ valid: z.boolean() }), account: detailCheck });
export type PayeeChecks = z.output<typeof payeeChecks>;

const suggested_tax = z
  .int()
  .describe('From what the PAN was paid in this financial year, and its lines in open runs');

const invoiceBrief = invoiceSchema
  .pick({ booking_id: true, number: true, amount: true, total: true })
  .extend({
    invoice_id: id,
    agent_name: z.string(),
  });

const payableSchema = invoiceBrief.extend({
  commission: z.int(),
  suggested_tax,
  net: z.int(),
  checks: payeeChecks,
  failed_before: z.boolean().describe('A transfer of it has failed in a payout run'),
});
export type Payable = z.output<typeof payableSchema>;

const lineSchema = z.object({
  invoice_id: id,
  reference: z.string().describe("Goes to the bank, and comes back in the bank's reply"),
  tax_withheld: z.int(),
  net: z.int(),
});

const runSchema = z.object({
  id,
  state: z.enum(['open', 'closed', 'abandoned']).describe('Closed once every line is paid or has failed'),
  total: z.int().describe('Of the net amounts'),
  invoices: z.int(),
  created_at: instant,
  downloaded_at: instant.nullable().describe("When the bank's file was last downloaded"),
});
export type PayoutRun = z.output<typeof runSchema>;

const runLineSchema = lineSchema.extend(invoiceBrief.shape).extend({
  state: z.enum(['pending', 'paid', 'failed', 'abandoned']),
  utr: z.string().nullable(),
});
export type RunLine = z.output<typeof runLineSchema>;

const runDetailSchema = runSchema.extend({ lines: z.array(runLineSchema) });
export type RunDetail = z.output<typeof runDetailSchema>;

const resultsSchema = z.object({
  paid: z.array(lineSchema.extend({ utr: z.string(), paid_on: day })),
  failed: z.array(lineSchema),
  unchanged: z.int().describe('Rows that are recorded already, or that the bank has not finished'),
  unmatched: z
    .array(
      z.object({
        row: z.int(),
        reference: z.string(),
        code: z.enum(['UNMATCHED', 'REFERENCE_USED']),
        message: z.string(),
      }),
    )
    .describe('Rows that change nothing, and why'),
  pending: z.int().describe('Lines that still wait for a result after this file'),
});
export type RunResults = z.output<typeof resultsSchema>;

const statementTotals = z.object({ amount: z.int(), gst: z.int(), tax_withheld: z.int(), net: z.int() });
const statementSchema = z.object({
  year: z.int(),
  lines: z.array(
    statementTotals.extend({ number: z.string(), project: z.string(), paid_on: day, paid_ref: z.string() }),
  ),
  totals: statementTotals,
});
export type Statement = z.output<typeof statementSchema>;

export const payoutRoutes = {
  'GET /me/statement': {
    summary: "The agent's payouts in a financial year, with links that work for ten minutes",
    access: 'agent',
    shows: ['bookings'],
    query: z.object({ year: year.optional() }),
    reply: statementSchema.extend({ pdf_url: z.string(), csv_url: z.string() }),
  },
  'GET /statements/{agent_id}/{name}': {
    summary: 'A statement, as pdf_url and csv_url link to it',
    access: 'signed_link',
    reply: 'raw',
  },
  'GET /ops/payables': {
    summary: 'Approved invoices that are in no open run, oldest first: as many as one run takes',
    access: 'staff',
    roles: ['finance'],
    shows: ['agents', 'bookings', 'settings'],
    reply: z.object({
      items: z.array(payableSchema),
      total: z.int().describe('Of the net amounts'),
      more: z.boolean(),
    }),
  },
  'GET /ops/invoices/{id}/payable': {
    summary: 'What is payable on an approved invoice, without its bank details',
    access: 'staff',
    roles: ['finance'],
    shows: ['agents', 'bookings', 'settings'],
    query: z.object({ paid_on: day.optional().describe('The value date, which decides the financial year') }),
    reply: payableSchema.extend({ run_id: id.nullable().describe('The open run that holds it') }),
  },
  'GET /ops/invoices/{id}/payee': {
    summary: "See an approved invoice's payee and bank details",
    access: 'staff',
    roles: ['finance'],
    shows: [],
    reply: payeeSchema.extend({ suggested_tax, checks: payeeChecks }),
  },
  'POST /ops/invoices/{id}/pay': {
    summary: 'Record a payout',
    access: 'staff',
    roles: ['finance'],
    body: payoutSchema,
    reply: invoiceSchema,
  },
  'PATCH /ops/invoices/{id}/payout': {
    summary: "Correct a payout's reference, date or tax",
    access: 'staff',
    roles: ['finance'],
    body: correctionSchema,
    reply: invoiceSchema,
  },
  'GET /ops/payout-runs': {
    summary: 'Payout runs, newest first',
    access: 'staff',
    roles: ['finance'],
    shows: ['bookings'],
    query: pageQuery,
    reply: pageOf(runSchema),
  },
  'POST /ops/payout-runs': {
    summary: 'Start a payout run',
    access: 'staff',
    roles: ['finance'],
    body: z.object({
      invoice_ids: z
        .array(id)
        .min(1, 'Choose at least one invoice')
        .max(MAX_RUN_INVOICES, `Choose at most ${MAX_RUN_INVOICES} invoices`)
        .refine((ids) => new Set(ids).size === ids.length, 'An invoice is listed twice')
        .describe('Tax is worked out in this order'),
    }),
    reply: runSchema.pick({ id: true, total: true }).extend({ lines: z.array(lineSchema) }),
    status: 201,
  },
  'GET /ops/payout-runs/{id}': {
    summary: 'A payout run',
    access: 'staff',
    roles: ['finance'],
    shows: ['agents', 'bookings'],
    reply: runDetailSchema,
  },
  'GET /ops/payout-runs/{id}/file': {
    summary: "Download a payout run's CSV for the bank, with the lines that have no result yet",
    access: 'staff',
    roles: ['finance'],
    shows: [],
    reply: 'raw',
  },
  'POST /ops/payout-runs/{id}/results': {
    summary: "Record the bank's reply to a payout run, from CSV or xlsx",
    access: 'staff',
    roles: ['finance'],
    query: z.object({
      dry_run: flag.describe('Preview it, and save nothing'),
      shared_transfer: flag.describe('Confirms that one UTR may have paid several invoices'),
    }),
    uploadMb: 10,
    reply: resultsSchema,
  },
  'POST /ops/payout-runs/{id}/abandon': {
    summary: 'Abandon a payout run',
    access: 'staff',
    roles: ['finance'],
    reply: runDetailSchema,
  },
  'GET /ops/tax-withheld': {
    summary: "Download a quarter's tax withheld by PAN, as CSV",
    access: 'staff',
    roles: ['finance'],
    shows: [],
    query: z.object({
      year,
      quarter: z.coerce.number<number>().int().min(1).max(4).describe('1 is April to June'),
    }),
    reply: 'raw',
  },
} satisfies RouteTable;
