import type { Invoice, Payee, Payout } from '@rel/domain/api/billing';
import { conflict, invalid, orNotFound } from '@rel/domain/failure';
import { type InvoiceState, UNPAID_STATES } from '@rel/domain/rules/bookingStages';
import { rupees } from '@rel/domain/rules/money';
import type { Context } from '../../context';
import { readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { type BookingChange, readBooking, updateBooking } from '../../models/billing/bookings';
import {
  findInvoice,
  type InvoiceChange,
  type InvoiceRow,
  updateInvoice,
} from '../../models/billing/invoices';
import { nationalNumber } from '../accounts';
import { openBuyerPhone, reasonForAgent } from '../leads';
import { lockBooking } from './bookings';
import { openPayee, presentInvoice } from './bookingViews';

/** The states that each step starts from, and what it does to the booking. */
const STEPS: Record<'approved' | 'rejected' | 'paid', { from: InvoiceState[]; booking: BookingChange }> = {
  approved: { from: ['submitted'], booking: { stage: 'invoice_approved' } },
  rejected: { from: UNPAID_STATES, booking: {} },
  paid: { from: ['approved'], booking: { stage: 'paid' } },
};

function moveInvoice(
  ctx: Context,
  id: string,
  state: keyof typeof STEPS,
  details: (
    trx: Trx,
    invoice: InvoiceRow & { lead_id: string },
    now: string,
  ) => InvoiceChange | Promise<InvoiceChange>,
): Promise<Invoice> {
  const step = STEPS[state];
  return transact(ctx, async (trx) => {
    const { booking_id } = orNotFound(await findInvoice(trx, id), 'Invoice');
    const { invoices, lead_id } = await lockBooking(trx, booking_id);
    const current = orNotFound(
      invoices.find((one) => one.id === id),
      'Invoice',
    );
    if (!step.from.includes(current.state))
      throw conflict(
        'WRONG_STATE',
        `This invoice is ${current.state}, and this step needs it to be ${step.from.join(' or ')}`,
      );
    const now = await readClock(trx);
    const invoice = await updateInvoice(trx, id, {
      state,
      ...(await details(trx, { ...current, lead_id }, now)),
    });
    const booking = await updateBooking(trx, booking_id, step.booking);
    await emit(trx, `invoice.${state}`, { booking, invoice });
    return presentInvoice(ctx, invoice, now);
  });
}

export function approveInvoice(ctx: Context, id: string): Promise<Invoice> {
  return moveInvoice(ctx, id, 'approved', (_trx, _invoice, approved_at) => ({ approved_at }));
}

export function rejectInvoice(ctx: Context, id: string, reason: string): Promise<Invoice> {
  return moveInvoice(ctx, id, 'rejected', async (trx, { lead_id }) => ({
    reject_reason: await reasonForAgent(trx, lead_id, reason),
  }));
}

export function payInvoice(ctx: Context, id: string, payout: Payout): Promise<Invoice> {
  return moveInvoice(ctx, id, 'paid', async (trx, { amount, lead_id }, paid_at) => {
    if (payout.tax_withheld > amount)
      throw invalid('tax_withheld', `The tax withheld cannot be more than the amount, ${rupees(amount)}`);
    // Refused rather than masked like a reason, since a reference must stay as the bank gave it.
    const buyerPhone = await openBuyerPhone(trx, lead_id);
    if (payout.paid_ref.replace(/\D/g, '').includes(nationalNumber(buyerPhone)))
      throw invalid('paid_ref', "The agent reads this, so leave out the buyer's phone number");
    return { paid_at, ...payout };
  });
}

export function revealPayee(ctx: Context, id: string): Promise<Payee> {
  return transact(ctx, async (trx) => {
    const invoice = orNotFound(await findInvoice(trx, id), 'Invoice');
    const payee = invoice.state === 'approved' && openPayee(ctx, invoice);
    if (!payee)
      throw conflict('WRONG_STATE', 'Bank details are shown only while an invoice is approved and unpaid');
    await emit(trx, 'invoice.payee_viewed', {
      booking: await readBooking(trx, invoice.booking_id),
      invoice,
    });
    return payee;
  });
}
