import { type Invoice, type InvoiceRequest, overCommission, type Payee } from '@rel/domain/api/billing';
import { conflict, invalid, notFound } from '@rel/domain/failure';
import { invoiceBlocker } from '@rel/domain/rules/bookingStages';
import { addGst, panInGstin } from '@rel/domain/rules/gst';
import { addMonths, istMonth } from '@rel/domain/rules/ist';
import type { Context, TrxContext } from '../../context';
import { readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { updateBooking } from '../../models/billing/bookings';
import { insertInvoice, nextSerial, readSale } from '../../models/billing/invoices';
import { type AgentRow, findAgent } from '../accounts';
import { findPlatformSettings } from '../staff';
import { lockBooking } from './bookings';
import { presentInvoice } from './bookingViews';

const MONTHS_BEFORE_APRIL = 3;
// The PDF's fonts would draw these letters as empty boxes.
const UNPRINTABLE = /(?![\p{Script=Latin}\p{Script=Kannada}\p{Script=Devanagari}\p{Script=Common}])\p{L}/u;
const SCRIPTS = 'An invoice can show only English, Kannada and Devanagari letters';

/**
 * "R3FA9-2627-0001": four characters of the agent's id, the financial year, and a serial. The first part
 * tells agents' invoices apart, and keeps someone who joins again from repeating their old numbers.
 */
async function takeNumber(
  trx: Trx,
  agentId: string,
  now: string,
): Promise<{ financial_year: number; serial: number; number: string }> {
  const financial_year = Number(addMonths(istMonth(now), -MONTHS_BEFORE_APRIL).slice(0, 4));
  const serial = await nextSerial(trx, agentId, financial_year);
  const years = [financial_year, financial_year + 1].map((year) => String(year).slice(2)).join('');
  const number = `R${agentId.slice(0, 4).toUpperCase()}-${years}-${String(serial).padStart(4, '0')}`;
  return { financial_year, serial, number };
}

/** The agent as their profile has them today. Only an invoice adds a GST number and an address. */
export function currentPayee(ctx: TrxContext, agent: AgentRow): Payee {
  return {
    name: agent.name,
    pan: ctx.vault.open(agent.pan_sealed),
    bank_ifsc: agent.bank_ifsc,
    bank_account: ctx.vault.open(agent.bank_account_sealed),
    gst_number: null,
    address: null,
  };
}

async function readPayee(trx: Trx, agentId: string, request: InvoiceRequest): Promise<Payee> {
  const agent = await findAgent(trx, agentId);
  if (!agent?.phone) throw notFound('Agent');
  const payee = {
    ...currentPayee(trx.ctx, agent),
    gst_number: request.gst_number ?? null,
    address: request.address || null,
  };
  if (payee.gst_number && panInGstin(payee.gst_number) !== payee.pan)
    throw invalid('gst_number', 'This GST number does not contain the PAN in your profile');
  if (UNPRINTABLE.test(payee.address ?? '')) throw invalid('address', SCRIPTS);
  if (UNPRINTABLE.test(payee.name))
    throw conflict('NAME_UNPRINTABLE', `${SCRIPTS}. In Profile, write your name as it is on your PAN card`);
  return payee;
}

export function raiseInvoice(
  ctx: Context,
  agentId: string,
  bookingId: string,
  request: InvoiceRequest,
): Promise<Invoice> {
  return transact(ctx, async (trx) => {
    const booking = await lockBooking(trx, bookingId, agentId);
    const blocker = invoiceBlocker(booking);
    if (blocker) throw conflict('WRONG_STAGE', blocker);
    if (request.amount > booking.commission) throw invalid('amount', overCommission(booking.commission));
    const payee = await readPayee(trx, agentId, request);
    const platform = await findPlatformSettings(trx);
    if (!platform)
      throw conflict(
        'SETTINGS_MISSING',
        "Operations has not yet filled in the platform's billing settings, which an invoice needs. Ask them to",
      );
    const { version, ...recipient } = platform;
    const sale = await readSale(trx, bookingId);
    const { taxes, total } = addGst(request.amount, payee.gst_number, sale.state_code);
    const now = await readClock(trx);
    const invoice = await insertInvoice(trx, {
      ...(await takeNumber(trx, agentId, now)),
      booking_id: bookingId,
      agent_id: agentId,
      amount: request.amount,
      taxes: JSON.stringify(taxes),
      total,
      payee_sealed: ctx.vault.seal(JSON.stringify(payee)),
      particulars: JSON.stringify({ ...recipient, ...sale }),
      created_at: now,
    });
    // After a bounced transfer the booking is already further on, and stays there.
    const stage = booking.stage === 'agreement_signed' ? 'invoiced' : booking.stage;
    await emit(trx, 'invoice.raised', {
      booking: await updateBooking(trx, bookingId, { stage }),
      invoice,
    });
    return presentInvoice(ctx, invoice, now);
  });
}
