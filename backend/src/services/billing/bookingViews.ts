import { memberBookingSchema } from '@rel/domain/api/accounts';
import type { Booking, Invoice, OpsBooking, OpsBookingQuery, Payee } from '@rel/domain/api/billing';
import type { Reply } from '@rel/domain/api/contract';
import { notFound, orNotFound } from '@rel/domain/failure';
import { wordInvoice } from '@rel/domain/rules/invoiceSheet';
import { addMonths, istInstant, istMonth, later, MINUTE } from '@rel/domain/rules/ist';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Context, TrxContext } from '../../context';
import { readClock } from '../../database';
import {
  type BookingScope,
  findBooking,
  type JoinedBooking,
  pageBookings,
  sumBookings,
} from '../../models/billing/bookings';
import { findInvoice, type InvoiceRow, listInvoices } from '../../models/billing/invoices';
import { signLink } from '../accounts';

const LINK_LIFE = 10 * MINUTE;

/** Null once the agent has deleted their account. */
export function openPayee(ctx: TrxContext, invoice: InvoiceRow): Payee | null {
  return invoice.payee_sealed ? (JSON.parse(ctx.vault.open(invoice.payee_sealed)) as Payee) : null;
}

export function presentInvoice(ctx: Context, row: InvoiceRow, now: string): Invoice {
  const { agent_id, financial_year, serial, payee_sealed, particulars, ...shown } = row;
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
  return rows.map(({ agent_id, commission_bp, document_key, ...shown }) => ({
    ...shown,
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
  page: PageQuery,
): Promise<Reply<'GET /bookings'>> {
  const { items, next_cursor } = await listOpsBookings(ctx, { ...page, ...scope });
  const { due, paid } = await sumBookings(ctx.db, scope);
  return { items: items.map(withoutDocument), next_cursor, totals: { due, paid } };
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
  const period = { from: istInstant(`${month}-01`), before: istInstant(`${addMonths(month, 1)}-01`) };
  const { commission, paid } = await sumBookings(ctx.db, { agent_id: agentId }, period);
  return { month, commission, paid };
}

export async function listMemberPayouts(
  ctx: Context,
  agencyId: string,
  page: PageQuery,
): Promise<Reply<'GET /agency/payouts'>> {
  const bookings = await listBookings(ctx, { agency_id: agencyId }, page);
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
