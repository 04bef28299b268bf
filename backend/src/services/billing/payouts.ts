import type { Invoice } from '@rel/domain/api/billing';
import type { Payout, PayoutCorrection } from '@rel/domain/api/payouts';
import { conflict, invalid, orNotFound } from '@rel/domain/failure';
import { type InvoiceState, invoiceStatus, UNPAID_STATES } from '@rel/domain/rules/bookingStages';
import { addDays, formatIstDate, istDay } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import type { Context } from '../../context';
import { advisoryLock, readClock, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { type BookingChange, updateBooking } from '../../models/billing/bookings';
import {
  findInvoice,
  type InvoiceChange,
  type InvoiceRow,
  updateInvoice,
} from '../../models/billing/invoices';
import { listReferenceUses } from '../../models/billing/payouts';
import { nationalNumber } from '../accounts';
import { openBuyerPhone, reasonForAgent } from '../leads';
import { lockBooking, requireOutsideRun } from './bookings';
import { presentInvoice } from './bookingViews';
import type { InvoiceEvent } from './events';

/** Leaves room for an advance, and none for last year typed by mistake. */
const DAYS_BEFORE_INVOICE = 90;

type LockedInvoice = InvoiceRow & { lead_id: string };

/** Locks an invoice that is in one of these states, and in no open run. With `agentId`, only if it is theirs. */
async function lockInvoice(
  trx: Trx,
  id: string,
  states: InvoiceState[],
  agentId?: string,
): Promise<LockedInvoice> {
  const { booking_id } = orNotFound(await findInvoice(trx, id), 'Invoice');
  const { invoices, lead_id } = await lockBooking(trx, booking_id, agentId);
  const invoice = orNotFound(
    invoices.find((one) => one.id === id),
    'Invoice',
  );
  if (!states.includes(invoice.state))
    throw conflict(
      'WRONG_STATE',
      `This invoice is ${invoiceStatus(invoice).label.toLowerCase()}, and this step needs it to be ${states.join(' or ')}`,
    );
  await requireOutsideRun(trx, invoice);
  return { ...invoice, lead_id };
}

async function saveInvoice(
  trx: Trx,
  { id, booking_id }: InvoiceRow,
  change: InvoiceChange,
  ofBooking: BookingChange = {},
): Promise<InvoiceEvent> {
  return {
    invoice: await updateInvoice(trx, id, change),
    booking: await updateBooking(trx, booking_id, ofBooking),
  };
}

function changeInvoice(ctx: Context, work: (trx: Trx) => Promise<InvoiceEvent>): Promise<Invoice> {
  return transact(ctx, async (trx) => presentInvoice(ctx, (await work(trx)).invoice, await readClock(trx)));
}

export function approveInvoice(ctx: Context, id: string): Promise<Invoice> {
  return changeInvoice(ctx, async (trx) => {
    const invoice = await lockInvoice(trx, id, ['submitted']);
    const event = await saveInvoice(
      trx,
      invoice,
      { state: 'approved', approved_at: await readClock(trx) },
      { stage: 'invoice_approved' },
    );
    await emit(trx, 'invoice.approved', event);
    return event;
  });
}

export function rejectInvoice(ctx: Context, id: string, reason: string): Promise<Invoice> {
  return changeInvoice(ctx, async (trx) => {
    const invoice = await lockInvoice(trx, id, UNPAID_STATES);
    const event = await saveInvoice(trx, invoice, {
      state: 'rejected',
      reject_reason: await reasonForAgent(trx, invoice.lead_id, reason),
    });
    await emit(trx, 'invoice.rejected', event);
    return event;
  });
}

export function withdrawInvoice(ctx: Context, agentId: string, id: string): Promise<Invoice> {
  return changeInvoice(ctx, async (trx) => {
    const invoice = await lockInvoice(trx, id, ['submitted'], agentId);
    const event = await saveInvoice(trx, invoice, {
      state: 'rejected',
      withdrawn: true,
      reject_reason: 'The agent withdrew it',
    });
    await emit(trx, 'invoice.withdrawn', event);
    return event;
  });
}

/** Why this cannot be the value date of an invoice's payout, or null. */
export function valueDateProblem(
  day: string,
  invoice: Pick<InvoiceRow, 'created_at'>,
  now: string,
): string | null {
  if (day > istDay(now)) return `${formatIstDate(day)} has not come yet`;
  const tooEarly = day < addDays(istDay(invoice.created_at), -DAYS_BEFORE_INVOICE);
  return tooEarly
    ? `${formatIstDate(day)} is more than ${DAYS_BEFORE_INVOICE} days before the invoice`
    : null;
}

async function checkReference(
  trx: Trx,
  { id, lead_id }: LockedInvoice,
  reference: string,
  shared?: boolean,
): Promise<void> {
  // Refused rather than masked like a reason, since a reference must stay as the bank gave it.
  if (reference.replace(/\D/g, '').includes(nationalNumber(await openBuyerPhone(trx, lead_id))))
    throw invalid('paid_ref', "The agent reads this, so leave out the buyer's phone number");
  const other = (await listReferenceUses(trx, [reference])).find((use) => use.id !== id);
  if (!other || shared) return;
  const message = `This reference is already on invoice ${other.number}`;
  throw conflict('REFERENCE_USED', message, [{ field: 'paid_ref', message }]);
}

/** Checks the fields that are given. The caller holds the payouts' lock, so two cannot take one reference. */
async function checkPayout(
  trx: Trx,
  invoice: LockedInvoice,
  payout: Partial<Payout>,
  now: string,
): Promise<void> {
  const { tax_withheld = 0, paid_on, paid_ref } = payout;
  if (tax_withheld > invoice.amount)
    throw invalid(
      'tax_withheld',
      `The tax withheld cannot be more than the amount, ${rupees(invoice.amount)}`,
    );
  const problem = paid_on && valueDateProblem(paid_on, invoice, now);
  if (problem) throw invalid('paid_on', problem);
  if (paid_ref && paid_ref !== invoice.paid_ref)
    await checkReference(trx, invoice, paid_ref, payout.shared_transfer);
}

export function payInvoice(ctx: Context, id: string, payout: Payout): Promise<Invoice> {
  return changeInvoice(ctx, async (trx) => {
    await advisoryLock(trx, 'payouts');
    const invoice = await lockInvoice(trx, id, ['approved']);
    const now = await readClock(trx);
    await checkPayout(trx, invoice, payout, now);
    const { paid_ref, tax_withheld, paid_on = istDay(now), reason, shared_transfer } = payout;
    const event = await saveInvoice(
      trx,
      invoice,
      { state: 'paid', paid_at: now, paid_on, paid_ref, tax_withheld },
      { stage: 'paid' },
    );
    await emit(trx, 'invoice.paid', {
      ...event,
      shared_transfer,
      reason: reason && (await reasonForAgent(trx, invoice.lead_id, reason)),
    });
    return event;
  });
}

export function correctPayout(ctx: Context, id: string, correction: PayoutCorrection): Promise<Invoice> {
  return changeInvoice(ctx, async (trx) => {
    await advisoryLock(trx, 'payouts');
    const before = await lockInvoice(trx, id, ['paid']);
    const { reason, shared_transfer, ...change } = correction;
    if (Object.entries(change).every(([field, value]) => value === before[field as keyof typeof change]))
      throw invalid('body', 'Change the reference, the date or the tax');
    await checkPayout(trx, before, correction, await readClock(trx));
    const event = await saveInvoice(trx, before, change);
    await emit(trx, 'invoice.corrected', {
      ...event,
      before,
      shared_transfer,
      reason: await reasonForAgent(trx, before.lead_id, reason),
    });
    return event;
  });
}
