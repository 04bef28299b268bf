import type { Invoice, Payee, Payout } from '@rel/domain/api/billing';
import { conflict, invalid, notFound, orNotFound } from '@rel/domain/failure';
import { type InvoiceState, UNPAID_STATES } from '@rel/domain/rules/bookingStages';
import { rupees } from '@rel/domain/rules/money';
import type { Context } from '../../context';
import { readClock, transact, type Trx } from '../../database';
import type { BookingChange } from '../../models/billing/bookings';
import {
  findInvoice,
  type InvoiceChange,
  type InvoiceRow,
  updateInvoice,
} from '../../models/billing/invoices';
import { nationalNumber } from '../accounts';
import { openBuyerPhone, reasonForAgent } from '../leads';
import { advanceBooking, holdBooking } from './bookings';
import { openPayee, presentInvoice } from './bookingViews';

interface Decision {
  invoice: InvoiceChange & { state: InvoiceState };
  booking: BookingChange;
  title: string;
  body: string;
}

function decide(
  ctx: Context,
  id: string,
  from: InvoiceState[],
  decision: (
    invoice: InvoiceRow,
    now: string,
    within: { trx: Trx; leadId: string },
  ) => Decision | Promise<Decision>,
): Promise<Invoice> {
  return transact(ctx, async (trx) => {
    const unlocked = await findInvoice(trx, id);
    const held = unlocked && (await holdBooking(trx, unlocked.booking_id));
    const current = held?.invoices.find((one) => one.id === id);
    if (!held || !current) throw notFound('Invoice');
    if (!from.includes(current.state))
      throw conflict(
        'WRONG_STATE',
        `This invoice is ${current.state}, and this step needs it to be ${from.join(' or ')}`,
      );
    const now = await readClock(trx);
    const { invoice, booking, ...news } = await decision(current, now, { trx, leadId: held.lead_id });
    const changed = await updateInvoice(trx, id, invoice);
    await advanceBooking(ctx, trx, held, booking, news);
    return presentInvoice(ctx, changed, now);
  });
}

export function approveInvoice(ctx: Context, id: string): Promise<Invoice> {
  return decide(ctx, id, ['submitted'], ({ number }, now) => ({
    invoice: { state: 'approved', approved_at: now },
    booking: { stage: 'invoice_approved' },
    title: 'Invoice approved',
    body: `invoice ${number} is approved for payout.`,
  }));
}

export function rejectInvoice(ctx: Context, id: string, typedReason: string): Promise<Invoice> {
  return decide(ctx, id, UNPAID_STATES, async ({ number }, _now, { trx, leadId }) => {
    const reason = await reasonForAgent(ctx, trx, leadId, typedReason);
    return {
      invoice: { state: 'rejected', reject_reason: reason },
      booking: {},
      title: 'Invoice rejected',
      body: `raise a new invoice in place of ${number}. ${reason}`,
    };
  });
}

export function payInvoice(ctx: Context, id: string, payout: Payout): Promise<Invoice> {
  return decide(ctx, id, ['approved'], async ({ number, amount, total }, now, { trx, leadId }) => {
    if (payout.tax_withheld > amount)
      throw invalid('tax_withheld', `The tax withheld cannot be more than the amount, ${rupees(amount)}`);
    // Refused rather than masked like a reason, since masking would hide a bank's long numbers too.
    const buyerPhone = await openBuyerPhone(ctx, trx, leadId);
    if (payout.paid_ref.replace(/\D/g, '').includes(nationalNumber(buyerPhone)))
      throw invalid('paid_ref', "The agent reads this, so leave out the buyer's phone number");
    return {
      invoice: { state: 'paid', paid_at: now, ...payout },
      booking: { stage: 'paid' },
      title: 'Invoice paid',
      body: `${rupees(total - payout.tax_withheld)} was paid on invoice ${number}, reference ${payout.paid_ref}.`,
    };
  });
}

export async function revealPayee(ctx: Context, id: string): Promise<Payee> {
  const invoice = orNotFound(await findInvoice(ctx.db, id), 'Invoice');
  const payee = invoice.state === 'approved' && openPayee(ctx, invoice);
  if (!payee)
    throw conflict('WRONG_STATE', 'Bank details are shown only while an invoice is approved and unpaid');
  return payee;
}
