import type { Payout, PayoutRun } from '@rel/domain/api/payouts';
import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { type NoticeDetails, type NoticeName, NOTICES } from '@rel/domain/rules/notices';
import { countOf } from '@rel/domain/rules/text';
import { formatFinancialYear } from '@rel/domain/rules/withholding';
import type { Listener, Subscribers } from '../events';
import type {
  BillingEvents,
  BookingEvent,
  BookingRow,
  InvoiceEvent,
  InvoiceRow,
  JoinedBooking,
} from '../services/billing';
import { revokePoints } from '../services/leaderboard';
import { notify, sendNotice } from './notices';
import { itsAgent, touches } from './refreshes';
import { added, buyerName, comparing, type FieldChanges, log, type LogEntry } from './staffLog';

const bookingChanges = comparing<BookingRow>({
  'Unit value': (booking) => rupees(booking.unit_value),
  Commission: (booking) => rupees(booking.commission),
});

const payoutChanges = comparing<InvoiceRow>({
  Reference: (invoice) => invoice.paid_ref,
  'Value date': ({ paid_on }) => paid_on && formatIstDate(paid_on),
  'Tax withheld': (invoice) => rupees(invoice.tax_withheld ?? 0),
});

function remarks({ reason, shared_transfer }: Pick<Payout, 'reason' | 'shared_transfer'>): FieldChanges {
  return [
    ...(reason ? added('Reason', reason) : []),
    ...(shared_transfer ? added('Shared transfer', 'Confirmed') : []),
  ];
}

function paidDetails({
  booking,
  invoice: { number, total, tax_withheld, paid_ref },
}: InvoiceEvent): NoticeDetails<'invoice_paid'> {
  return { project: booking.project.name, number, net: total - (tax_withheld ?? 0), reference: paid_ref };
}

const runName = ({ invoices, total }: PayoutRun): string =>
  `the payout run of ${countOf(invoices, 'invoice')} for ${rupees(total)}`;

const runs = touches(['bookings']);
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
  'booking.rescheduled': [
    tell('payment_rescheduled', ({ day, reason }) => ({ day, reason })),
    log(({ booking, was, day, reason }) =>
      ofBooking('Set the expected payment on', booking, [
        { field: 'Expected', from: was && formatIstDate(was), to: formatIstDate(day) },
        ...added('Reason', reason),
      ]),
    ),
    bookings,
  ],
  'booking.document_attached': [
    log(({ booking }) => ofBooking('Attached the agreement to', booking)),
    bookings,
  ],
  'booking.cancelled': [
    (trx, { booking: { lead_id, agent_id } }) => revokePoints(trx, { lead_id, agent_id, event: 'booked' }),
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
  'invoice.withdrawn': [bookings],
  'invoice.paid': [
    tell('invoice_paid', paidDetails),
    log(({ invoice, ...event }) =>
      ofInvoice('Recorded the payout of', invoice, [...payoutChanges(invoice), ...remarks(event)]),
    ),
    bookings,
  ],
  'invoice.corrected': [
    tell('payout_corrected', (event) => ({ ...paidDetails(event), reason: event.reason })),
    log(({ invoice, before, ...event }) =>
      ofInvoice('Corrected the payout of', invoice, [...payoutChanges(invoice, before), ...remarks(event)]),
    ),
    bookings,
  ],
  'invoice.payee_viewed': [log(({ invoice }) => ofInvoice('Opened the PAN and bank details on', invoice))],
  'payout_run.started': [log(({ run }) => `Started ${runName(run)}`), runs],
  'payout_run.downloaded': [log(({ run }) => `Downloaded the bank details in ${runName(run)}`), runs],
  'payout_run.abandoned': [log(({ run }) => `Abandoned ${runName(run)}`), runs],
  'payout_run.settled': [
    (trx, { paid }) =>
      sendNotice(
        trx,
        ...paid.map((event) => ({
          agent_id: event.booking.agent_id,
          lead_id: event.booking.lead_id,
          template: 'invoice_paid',
          kind: NOTICES.invoice_paid.kind,
          details: JSON.stringify(paidDetails(event)),
        })),
      ),
    log(({ run, paid, failed, ...event }) => ({
      text: `Recorded the bank's reply to ${runName(run)}: ${paid.length} paid, ${failed} failed`,
      changes: remarks(event),
    })),
    touches(['bookings'], ({ paid }) => paid.map(({ booking }) => booking.agent_id)),
  ],
  'tax_report.downloaded': [
    log(
      ({ year, quarter }) =>
        `Downloaded the tax withheld by PAN for quarter ${quarter} of ${formatFinancialYear(year)}`,
    ),
  ],
};
