import { type Invoice, type InvoiceRequest, overCommission, type Payee } from '@rel/domain/api/billing';
import { conflict, invalid, notFound } from '@rel/domain/failure';
import { invoiceBlocker } from '@rel/domain/rules/bookingStages';
import { addGst, panInGstin } from '@rel/domain/rules/gst';
import { GST_STATES } from '@rel/domain/rules/gstStates';
import type { Particulars } from '@rel/domain/rules/invoiceSheet';
import { financialYear, formatFinancialYear } from '@rel/domain/rules/withholding';
import type { Context } from '../../context';
import { readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { updateBooking } from '../../models/billing/bookings';
import {
  findOpenSeries,
  insertInvoice,
  insertSeries,
  nextSerials,
  readSale,
} from '../../models/billing/invoices';
import { findAgent } from '../accounts';
import { findPlatformSettings } from '../staff';
import { lockBooking } from './bookings';
import { presentInvoice } from './bookingViews';
import { randomCode } from './codes';
import { currentPayee, digestPayee } from './payees';

// The PDF's fonts would draw these letters as empty boxes.
const UNPRINTABLE = /(?![\p{Script=Latin}\p{Script=Kannada}\p{Script=Devanagari}\p{Script=Common}])\p{L}/u;
const SCRIPTS = 'An invoice can show only English, Kannada and Devanagari letters';

const SERIES_LENGTH = 6;

/** "K7M2QX-2627-0001": the agent's series, the financial year, and a serial. GST allows 16 characters. */
async function takeNumber(
  trx: Trx,
  agentId: string,
  now: string,
): Promise<{ financial_year: number; serial: number; number: string }> {
  let series = await findOpenSeries(trx, agentId);
  while (!series) series = await insertSeries(trx, agentId, randomCode(SERIES_LENGTH));
  const financial_year = financialYear(now);
  const prefix = `${series}-${formatFinancialYear(financial_year).slice(2).replace('-', '')}-`;
  const { serial, in_series } = await nextSerials(trx, agentId, financial_year, prefix);
  return { financial_year, serial, number: prefix + String(in_series).padStart(4, '0') };
}

/** A booking does not say which unit was sold, so in a mixed project the buyer's wish decides. */
function isPlot(wanted: string | null, offered: { type: string }[]): boolean {
  const plots = offered.filter(({ type }) => type === 'Plot').length;
  return plots > 0 && (plots === offered.length || wanted === 'Plot');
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
    const { legal_name, address, gstin, regulator_agent_id } = platform;
    const { wanted, offered, ...sale } = await readSale(trx, bookingId);
    const particulars: Particulars = {
      legal_name,
      address,
      gstin,
      regulator_agent_id,
      ...sale,
      state_name: GST_STATES[sale.state_code],
      sold: isPlot(wanted, offered) ? 'plot' : 'home',
    };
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
      ...digestPayee(ctx, payee),
      particulars: JSON.stringify(particulars),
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
