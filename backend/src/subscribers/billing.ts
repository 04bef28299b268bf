import { rupees } from '@rel/domain/rules/money';
import type { NoticeDetails, NoticeName } from '@rel/domain/rules/notices';
import type { Listener, Subscribers } from '../events';
import type { BillingEvents, BookingEvent, BookingRow, InvoiceRow, JoinedBooking } from '../services/billing';
import { revokeBookingPoints } from '../services/leaderboard';
import { notify } from './notices';
import { itsAgent, touches } from './refreshes';
import { added, buyerName, comparing, type FieldChanges, log, type LogEntry } from './staffLog';

const bookingChanges = comparing<BookingRow>({
  'Unit value': (booking) => rupees(booking.unit_value),
  Commission: (booking) => rupees(booking.commission),
});

const bookings = touches<BookingEvent>(['bookings'], ({ booking }) => itsAgent(booking));

function tell<Event extends BookingEvent, Name extends NoticeName>(
  template: Name,
  more: (event: Event) => Omit<NoticeDetails<Name>, 'project'>,
): Listener<Event> {
  return notify(template, (event) => ({
    ...event.booking,
    details: { ...more(event), project: event.booking.project.name } as NoticeDetails<Name>,
  }));
}

function ofBooking(
  verb: string,
  { buyer, project, agent_id }: JoinedBooking,
  changes?: FieldChanges,
): LogEntry {
  return { text: `${verb} the booking of ${buyerName(buyer)} at ${project.name}, by`, changes, agent_id };
}

function ofInvoice(verb: string, { number, total, agent_id }: InvoiceRow, changes?: FieldChanges): LogEntry {
  return { text: `${verb} invoice ${number} for ${rupees(total)}, from`, changes, agent_id };
}

export const billingSubscribers: Subscribers<BillingEvents> = {
  'booking.opened': [tell('booking_opened', ({ booking: { commission } }) => ({ commission })), bookings],
  'booking.revalued': [
    tell('booking_revalued', ({ booking, before }) => ({
      value: booking.unit_value,
      before: before.unit_value,
      commission: booking.commission,
    })),
    log(({ booking, before }) => ofBooking('Corrected', booking, bookingChanges(booking, before))),
    bookings,
  ],
  'booking.signed': [
    tell('booking_signed', ({ booking: { commission } }) => ({ commission })),
    log(({ booking }) => ofBooking('Recorded the agreement on', booking)),
    bookings,
  ],
  'booking.document_attached': [
    log(({ booking }) => ofBooking('Attached the agreement to', booking)),
    bookings,
  ],
  'booking.cancelled': [
    (trx, { booking }) => revokeBookingPoints(trx, booking.lead_id),
    tell('booking_cancelled', ({ booking }) => ({ reason: booking.cancel_reason })),
    log(({ booking }) => ofBooking('Cancelled', booking, added('Reason', booking.cancel_reason))),
    bookings,
  ],
  'invoice.raised': [
    tell('invoice_raised', ({ invoice: { number, total } }) => ({ number, total })),
    bookings,
  ],
  'invoice.approved': [
    tell('invoice_approved', ({ invoice: { number } }) => ({ number })),
    log(({ invoice }) => ofInvoice('Approved', invoice)),
    bookings,
  ],
  'invoice.rejected': [
    tell('invoice_rejected', ({ invoice }) => ({ number: invoice.number, reason: invoice.reject_reason })),
    log(({ invoice }) => ofInvoice('Rejected', invoice, added('Reason', invoice.reject_reason))),
    bookings,
  ],
  'invoice.paid': [
    tell('invoice_paid', ({ invoice: { number, total, tax_withheld, paid_ref } }) => ({
      number,
      net: total - (tax_withheld ?? 0),
      reference: paid_ref,
    })),
    log(({ invoice }) =>
      ofInvoice('Recorded the payout of', invoice, [
        ...added('Reference', invoice.paid_ref),
        ...added('Tax withheld', rupees(invoice.tax_withheld ?? 0)),
      ]),
    ),
    bookings,
  ],
  'invoice.payee_viewed': [log(({ invoice }) => ofInvoice('Opened the PAN and bank details on', invoice))],
};
