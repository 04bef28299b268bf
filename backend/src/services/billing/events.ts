import type { BookingRow, JoinedBooking } from '../../models/billing/bookings';
import type { InvoiceRow } from '../../models/billing/invoices';

export interface BookingEvent {
  /** As it is now. */
  booking: JoinedBooking;
}

export interface BillingEvents
  extends
    Record<`booking.${'opened' | 'signed' | 'cancelled' | 'document_attached'}`, BookingEvent>,
    Record<
      `invoice.${'raised' | 'approved' | 'rejected' | 'paid' | 'payee_viewed'}`,
      BookingEvent & { invoice: InvoiceRow }
    > {
  'booking.revalued': BookingEvent & { before: BookingRow };
}
