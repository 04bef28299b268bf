import { memberBookingSchema, type MemberQuery } from '@rel/domain/api/accounts';
import type { Booking, BookingQuery, Invoice, OpsBooking, OpsBookingQuery } from '@rel/domain/api/billing';
import type { Reply } from '@rel/domain/api/contract';
import { notFound, orNotFound } from '@rel/domain/failure';
import { wordInvoice } from '@rel/domain/rules/invoiceSheet';
import { addMonths, istInstant, istMonth, later, MINUTE } from '@rel/domain/rules/ist';
import { sumPayouts } from '@rel/domain/rules/statement';
import type { Page } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { readClock } from '../../database';
import {
  type BookingScope,
  findBooking,
  type JoinedBooking,
  pageBookings,
  sumBookings,
} from '../../models/billing/bookings';
import { findInvoice, type InvoiceRow, listInvoices } from '../../models/billing/invoices';
import { listPaid } from '../../models/billing/payouts';
import { signLink } from '../accounts';
import { openPayee } from './payees';

export const LINK_LIFE = 10 * MINUTE;

export function presentInvoice(ctx: Context, row: InvoiceRow, now: string): Invoice {
  const {
    agent_id,
    financial_year,
    serial,
    payee_sealed,
    pan_digest,
    account_digest,
    particulars,
    ...shown
  } = row;
  const payee = openPayee(ctx, row);
  return {
    ...shown,
    gst_number: payee?.gst_number ?? null,
    address: payee?.address ?? null,
    pdf_url: signLink(ctx, `/invoices/${row.id}/pdf`, later(now, LINK_LIFE)),
    net: row.tax_withheld === null ? null : row.total - row.tax_withheld,
  };
}

async function presentBookings(ctx: Context, rows: JoinedBooking[]): Promise<OpsBooking[]> {
  const now = await readClock(ctx.db);
  const invoices = await listInvoices(
    ctx.db,
    rows.map(({ id }) => id),
  );
  return rows.map(({ agent_id, commission_bp, document_key, due_on, ...shown }) => ({
    ...shown,
    expected_on: due_on,
    expected_reason: due_on && shown.expected_reason,
    commission_pct: commission_bp / 100,
    document_url: document_key && signLink(ctx, `/agreements/${shown.id}`, later(now, LINK_LIFE)),
    invoices: invoices
      .filter(({ booking_id }) => booking_id === shown.id)
      .map((invoice) => presentInvoice(ctx, invoice, now)),
  }));
}

/** The signed agreement holds the buyer's details, so it is for staff only. */
function withoutDocument({ document_url, version, ...booking }: OpsBooking): Booking {
  return booking;
}

export async function describeOpsBooking(
  ctx: Context,
  id: string,
  scope?: BookingScope,
): Promise<OpsBooking> {
  const row = await findBooking(ctx.db, id, scope);
  const [booking] = row ? await presentBookings(ctx, [row]) : [];
  if (!booking) throw notFound('Booking');
  return booking;
}

export async function describeBooking(ctx: Context, agentId: string, id: string): Promise<Booking> {
  return withoutDocument(await describeOpsBooking(ctx, id, { agent_id: agentId }));
}

export async function listOpsBookings(
  ctx: Context,
  query: OpsBookingQuery & BookingScope,
): Promise<Page<OpsBooking>> {
  const { items, next_cursor } = await pageBookings(ctx.db, query, query);
  return { items: await presentBookings(ctx, items), next_cursor };
}

export async function listBookings(
  ctx: Context,
  scope: BookingScope,
  page: BookingQuery,
): Promise<Reply<'GET /bookings'>> {
  const { items, next_cursor } = await listOpsBookings(ctx, { ...page, ...scope });

  return { items: items.map(withoutDocument), next_cursor, totals: await sumBookings(ctx.db, scope) };
}

export async function describeInvoice(ctx: Context, agentId: string, id: string): Promise<Invoice> {
  const invoice = await findInvoice(ctx.db, id);
  if (invoice?.agent_id !== agentId) throw notFound('Invoice');
  return presentInvoice(ctx, invoice, await readClock(ctx.db));
}

export async function describeEarnings(
  ctx: Context,
  agentId: string,
  now: string,
): Promise<Reply<'GET /me/earnings'>> {
  const month = istMonth(now);
  const [from, before] = [`${month}-01`, `${addMonths(month, 1)}-01`];
  const booked = await sumBookings(
    ctx.db,
    { agent_id: agentId },
    { from: istInstant(from), before: istInstant(before) },
  );
  const { amount, net } = sumPayouts(await listPaid(ctx.db, { from, before }, agentId));
  return { month, commission: booked.due + booked.paid, paid: amount, received: net };
}

export async function listMemberPayouts(
  ctx: Context,
  agencyId: string,
  { agent_id, ...page }: MemberQuery,
): Promise<Reply<'GET /agency/payouts'>> {
  const bookings = await listBookings(ctx, { agency_id: agencyId, agent_id }, page);
  // Parsing drops every field that the schema does not list.
  return { ...bookings, items: bookings.items.map((booking) => memberBookingSchema.parse(booking)) };
}

/** Drawn from the invoice's row on every request, so no file holds a payee after their deletion. */
export async function renderInvoice(ctx: Context, id: string): Promise<{ number: string; pdf: Buffer }> {
  const invoice = orNotFound(await findInvoice(ctx.db, id), 'Invoice');
  // Loaded on first use, since pdfkit would slow every start.
  const { drawInvoice } = await import('./invoicePdf');
  return { number: invoice.number, pdf: await drawInvoice(wordInvoice(invoice, openPayee(ctx, invoice))) };
}
