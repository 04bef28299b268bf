import type { Invoice } from '../api/billing';
import { formatIstDate } from './ist';
import { rupees } from './money';
import type { Status } from '../palette';

export const BOOKING_STAGES = [
  'booked',
  'agreement_signed',
  'invoiced',
  'invoice_approved',
  'paid',
  'cancelled',
] as const;
export type BookingStage = (typeof BOOKING_STAGES)[number];

export const INVOICE_STATES = ['submitted', 'approved', 'rejected', 'paid'] as const;
export type InvoiceState = (typeof INVOICE_STATES)[number];

/** The states in which money is still owed on an invoice. */
export const UNPAID_STATES: InvoiceState[] = ['submitted', 'approved'];

/** The stages that a booking never leaves. */
export const FINAL_STAGES: BookingStage[] = ['paid', 'cancelled'];

const STAGE_STATUS: Record<BookingStage, Status> = {
  booked: { label: 'Booked', tone: 'primary' },
  agreement_signed: { label: 'Agreement signed', tone: 'warning' },
  invoiced: { label: 'Invoice raised', tone: 'primary' },
  invoice_approved: { label: 'Invoice approved', tone: 'primary' },
  paid: { label: 'Paid', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

const INVOICE_STATUS: Record<InvoiceState, Status> = {
  submitted: { label: 'Submitted', tone: 'primary' },
  approved: { label: 'Approved', tone: 'primary' },
  rejected: { label: 'Rejected', tone: 'error' },
  paid: { label: 'Paid', tone: 'success' },
};

/** A withdrawn invoice is one that its own agent rejected. */
interface Outcome {
  state: InvoiceState;
  withdrawn: boolean;
}

export function invoiceStatus({ state, withdrawn }: Outcome): Status {
  return withdrawn ? { label: 'Withdrawn', tone: 'neutral' } : INVOICE_STATUS[state];
}

interface InvoiceProgress extends Outcome {
  created_at: string;
  approved_at: string | null;
  paid_on: string | null;
}

interface Progress {
  stage: BookingStage;
  booked_at: string;
  agreement_signed_at: string | null;
  invoices: InvoiceProgress[];
}

/** The one invoice of a booking that is not rejected, if there is one. */
export function currentInvoice<One extends { state: InvoiceState }>(booking: {
  invoices: One[];
}): One | undefined {
  return booking.invoices.find(({ state }) => state !== 'rejected');
}

/** A stage never goes back, so after a rejection it is the invoices that say where the money is. */
export function bookingStatus(booking: Pick<Progress, 'stage'> & { invoices: Outcome[] }): Status {
  if (FINAL_STAGES.includes(booking.stage) || !booking.invoices.length) return STAGE_STATUS[booking.stage];
  const invoice = currentInvoice(booking);
  if (!invoice)
    return booking.invoices[0]?.withdrawn
      ? { label: 'Invoice withdrawn', tone: 'warning' }
      : { label: 'Invoice rejected', tone: 'error' };
  return STAGE_STATUS[invoice.state === 'approved' ? 'invoice_approved' : 'invoiced'];
}

/** The five steps, each with the time at which it was reached. */
export function bookingTimeline(booking: Progress): { label: string; at: string | null }[] {
  const invoice = currentInvoice(booking);
  const reached: [BookingStage, string | null | undefined][] = [
    ['booked', booking.booked_at],
    ['agreement_signed', booking.agreement_signed_at],
    ['invoiced', invoice?.created_at],
    ['invoice_approved', invoice?.approved_at],
    ['paid', invoice?.paid_on],
  ];
  return reached.map(([stage, at]) => ({ label: STAGE_STATUS[stage].label, at: at ?? null }));
}

/** Why no invoice can be raised now, or null if one can. */
export function invoiceBlocker(
  booking: Pick<Progress, 'stage'> & { invoices: { state: InvoiceState }[] },
): string | null {
  if (booking.stage === 'cancelled') return 'This booking was cancelled';
  if (booking.stage === 'booked') return 'You can raise an invoice once the agreement is signed';
  return currentInvoice(booking) ? 'This booking already has an invoice' : null;
}

/** From the amount down to what reached the bank, in lines that add up. */
export function invoiceFigures({
  amount,
  total,
  tax_withheld,
  net,
  paid_ref,
  paid_on,
}: Invoice): Record<string, string> {
  return {
    Amount: rupees(amount),
    ...(total > amount && { GST: `+ ${rupees(total - amount)}` }),
    ...(net === null
      ? total > amount && { Total: rupees(total) }
      : { 'Tax withheld': `− ${rupees(tax_withheld ?? 0)}`, 'Net paid': rupees(net) }),
    ...(paid_on && { 'Paid on': formatIstDate(paid_on) }),
    ...(paid_ref && { Reference: paid_ref }),
  };
}

/** What a booking brings its agent before tax: the invoiced amount once there is one. */
export function bookingAmount(booking: {
  commission: number;
  invoices: Pick<Invoice, 'state' | 'amount'>[];
}): number {
  return currentInvoice(booking)?.amount ?? booking.commission;
}

/** Whose step is next, or null once the booking is paid or cancelled. */
export function waitingFor(
  booking: Pick<Progress, 'stage'> & { invoices: Pick<Invoice, 'state'>[] },
): 'developer' | 'agent' | 'operations' | 'finance' | null {
  if (FINAL_STAGES.includes(booking.stage)) return null;
  if (booking.stage === 'booked') return 'developer';
  const invoice = currentInvoice(booking);
  if (!invoice) return 'agent';
  return invoice.state === 'approved' ? 'finance' : 'operations';
}
