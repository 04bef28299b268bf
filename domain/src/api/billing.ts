import { z } from 'zod';
import { BOOKING_STAGES, INVOICE_STATES } from '../rules/bookingStages';
import { gstin } from '../rules/gst';
import { rupees } from '../rules/money';
import {
  amount,
  day,
  id,
  ifVersion,
  instant,
  optionalText,
  pageOf,
  pageQuery,
  reasonEntry,
  versioned,
} from '../schemas/fields';
import { projectBriefSchema } from '../schemas/lead';
import type { RouteTable } from './spec';

export const invoiceSchema = z.object({
  id,
  booking_id: id,
  number: z.string(),
  amount: z.int().describe('Before tax'),
  gst_number: z.string().nullable(),
  address: z.string().nullable(),
  taxes: z.array(z.object({ name: z.enum(['CGST', 'SGST', 'IGST']), pct: z.int(), paise: z.int() })),
  total: z.int().describe('Amount plus tax, to the nearest rupee'),
  pdf_url: z.string().describe('Works for ten minutes, without a token'),
  state: z.enum(INVOICE_STATES),
  reject_reason: z.string().nullable(),
  withdrawn: z.boolean().describe('Rejected by its own agent'),
  paid_ref: z.string().nullable(),
  tax_withheld: z.int().nullable(),
  net: z.int().nullable().describe('Total less the tax withheld, once paid'),
  created_at: instant,
  approved_at: instant.nullable(),
  paid_at: instant.nullable().describe('When the payout was recorded'),
  paid_on: day.nullable().describe("The payout's value date"),
});
export type Invoice = z.output<typeof invoiceSchema>;

export const bookingSchema = z.object({
  id,
  lead_id: id,
  unit_value: z.int(),
  unit_number: z.string().nullable(),
  commission_pct: z.number().describe("The project's rate on the day of booking"),
  commission: z.int(),
  stage: z.enum(BOOKING_STAGES),
  cancel_reason: z.string().nullable(),
  booked_at: instant,
  agreement_signed_at: instant.nullable(),
  updated_at: instant,
  expected_on: day
    .nullable()
    .describe(
      "While unpaid: the day that staff set, or the project's usual days after the invoice's day, or after today if there is no invoice",
    ),
  expected_reason: z.string().nullable().describe('Why staff set another day'),
  agent: z.object({ id, name: z.string() }),
  buyer: z.object({ first_name: z.string(), masked_ref: z.string() }),
  project: projectBriefSchema,
  invoices: z.array(invoiceSchema).describe('Newest first'),
});
export type Booking = z.output<typeof bookingSchema>;

const opsBookingSchema = bookingSchema.extend({
  ...versioned,
  document_url: z.string().nullable().describe('The signed agreement; works for ten minutes'),
});
export type OpsBooking = z.output<typeof opsBookingSchema>;

export const totalsSchema = z.object({
  due: z.int().describe('Before tax: the invoiced amount, or the commission where there is no invoice'),
  paid: z.int().describe('Before tax'),
});
export type Totals = z.output<typeof totalsSchema>;

export const payeeSchema = z.object({
  name: z.string(),
  pan: z.string(),
  bank_ifsc: z.string(),
  bank_account: z.string(),
  gst_number: z.string().nullable(),
  address: z.string().nullable(),
});
export type Payee = z.output<typeof payeeSchema>;

/** A form's empty field means that the agent has no GST number. */
const optionalGstin = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(gstin.nullable());

export const invoiceRequest = z.object({
  amount,
  gst_number: optionalGstin.nullish(),
  address: optionalText(300).nullish(),
});
export type InvoiceRequest = z.output<typeof invoiceRequest>;

/** GST rule 46(a). */
export function requireSupplierAddress(
  { gst_number, address }: InvoiceRequest,
  context: z.RefinementCtx,
): void {
  if (gst_number && !address)
    context.addIssue({
      code: 'custom',
      path: ['address'],
      message: 'An invoice with a GST number needs your business address',
    });
}

export function overCommission(commission: number): string {
  return `The amount cannot be more than your commission of ${rupees(commission)}`;
}

const opsBookingQuery = pageQuery.extend({
  q: optionalText(100)
    .optional()
    .describe("Words from the buyer's, the agent's or the project's name, or from an invoice number"),
  stage: z.enum(BOOKING_STAGES).optional(),
  invoice: z
    .enum(['submitted', 'approved'])
    .optional()
    .describe('Only bookings with an invoice in this state'),
  overdue: z
    .literal('true')
    .optional()
    .describe('Only unpaid bookings past their expected day, oldest first'),
});
export type OpsBookingQuery = z.output<typeof opsBookingQuery>;

const bookingQuery = pageQuery.extend({
  status: z
    .enum(['due', 'paid'])
    .optional()
    .describe('Due is neither paid nor cancelled. The totals ignore it'),
});
export type BookingQuery = z.output<typeof bookingQuery>;

export const expectedDay = z.object({ expected_on: day, ...reasonEntry.shape });
export type ExpectedDay = z.output<typeof expectedDay>;

export const billingRoutes = {
  'GET /bookings': {
    summary: "The agent's bookings, newest first",
    access: 'agent',
    shows: ['agents', 'bookings'],
    query: bookingQuery,
    reply: pageOf(bookingSchema).extend({ totals: totalsSchema }),
  },
  'GET /bookings/{id}': {
    summary: 'A booking',
    access: 'agent',
    shows: ['agents', 'bookings'],
    reply: bookingSchema,
  },
  'POST /bookings/{id}/invoices': {
    summary: 'Raise an invoice',
    access: 'agent',
    body: invoiceRequest.superRefine(requireSupplierAddress),
    reply: invoiceSchema,
    status: 201,
  },
  'GET /invoices/{id}': {
    summary: 'An invoice, with a fresh link to its PDF',
    access: 'agent',
    shows: ['bookings'],
    reply: invoiceSchema,
  },
  'POST /invoices/{id}/withdraw': {
    summary: 'Withdraw an invoice that is not yet approved',
    access: 'agent',
    reply: invoiceSchema,
  },
  'GET /invoices/{id}/pdf': {
    summary: "An invoice's PDF, as pdf_url links to it",
    access: 'signed_link',
    query: z.object({
      view: z.literal('page').optional().describe('A web page that draws the PDF, for webviews'),
    }),
    reply: 'raw',
  },
  'GET /pdf-viewer/{name}': { summary: 'A script of the PDF page', access: 'public', reply: 'raw' },
  'GET /me/earnings': {
    summary: 'What the agent earned this month, and what they were paid this month',
    access: 'agent',
    shows: ['bookings'],
    reply: z.object({
      month: z.string(),
      commission: z
        .int()
        .describe("On this month's bookings, less cancelled ones: the invoiced amount once there is one"),
      paid: z.int().describe('The payouts with a value date in this month, before tax'),
      received: z.int().describe('What reached the bank from those payouts'),
    }),
  },
  'GET /ops/bookings': {
    summary: 'All bookings, newest first',
    access: 'staff',
    roles: ['finance'],
    shows: ['agents', 'bookings'],
    query: opsBookingQuery,
    reply: pageOf(opsBookingSchema),
  },
  'GET /ops/bookings/{id}': {
    summary: 'A booking',
    access: 'staff',
    roles: ['finance'],
    shows: ['agents', 'bookings'],
    reply: opsBookingSchema,
  },
  'PATCH /ops/bookings/{id}': {
    summary: "Correct a booking's unit value",
    access: 'staff',
    roles: ['finance'],
    body: z.object({ unit_value: amount, ...ifVersion }),
    reply: opsBookingSchema,
  },
  'POST /ops/bookings/{id}/agreement': {
    summary: 'Record the signed agreement',
    access: 'staff',
    roles: ['finance'],
    reply: opsBookingSchema,
  },
  'PUT /ops/bookings/{id}/document': {
    summary: 'Attach the signed agreement as a PDF, JPEG or PNG',
    access: 'staff',
    roles: ['finance'],
    uploadMb: 20,
    reply: opsBookingSchema,
  },
  'GET /agreements/{id}': {
    summary: "A booking's signed agreement, as document_url links to it",
    access: 'signed_link',
    reply: 'raw',
  },
  'PUT /ops/bookings/{id}/expected': {
    summary: "Set the day on which a booking's payment is expected",
    access: 'staff',
    roles: ['finance'],
    body: expectedDay,
    reply: opsBookingSchema,
  },
  'POST /ops/bookings/{id}/cancel': {
    summary: 'Cancel a booking',
    access: 'staff',
    roles: ['finance'],
    body: reasonEntry,
    reply: opsBookingSchema,
  },
  'POST /ops/invoices/{id}/approve': {
    summary: 'Approve an invoice',
    access: 'staff',
    roles: ['finance'],
    reply: invoiceSchema,
  },
  'POST /ops/invoices/{id}/reject': {
    summary: 'Reject an invoice',
    access: 'staff',
    roles: ['finance'],
    body: reasonEntry,
    reply: invoiceSchema,
  },
} satisfies RouteTable;
