import type { Payout, PayoutCorrection, PayoutRun } from '@rel/domain/api/payouts';
import type { BookingRow, JoinedBooking } from '../../models/billing/bookings';
import type { InvoiceRow } from '../../models/billing/invoices';

export interface BookingEvent {
  /** As it is now. */
  booking: JoinedBooking;
}

export interface InvoiceEvent extends BookingEvent {
  invoice: InvoiceRow;
}

export interface BillingEvents
  extends
    Record<`booking.${'opened' | 'signed' | 'cancelled' | 'document_attached'}`, BookingEvent>,
    Record<`invoice.${'raised' | 'approved' | 'rejected' | 'withdrawn' | 'payee_viewed'}`, InvoiceEvent>,
    Record<`payout_run.${'started' | 'downloaded' | 'abandoned'}`, { run: PayoutRun }> {
  'booking.revalued': BookingEvent & { before: BookingRow };
  'booking.rescheduled': BookingEvent & { was: string | null; day: string; reason: string };
  'invoice.paid': InvoiceEvent & Pick<Payout, 'reason' | 'shared_transfer'>;
  'invoice.corrected': InvoiceEvent &
    Pick<PayoutCorrection, 'reason' | 'shared_transfer'> & { before: InvoiceRow };
  /** One event for the whole reply, since a thousand of `invoice.paid` would take seconds. */
  'payout_run.settled': { run: PayoutRun; paid: InvoiceEvent[]; failed: number; shared_transfer: boolean };
  'tax_report.downloaded': { year: number; quarter: number };
}
