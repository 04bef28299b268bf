export {
  anonymiseBilling,
  type BookingRow,
  type JoinedBooking,
  listUnsettledBookings,
} from '../../models/billing/bookings';
export { type InvoiceRow, listInvoices, listInvoicesOfAgent } from '../../models/billing/invoices';
export { attachDocument, findDocumentKey } from './agreements';
export {
  describeBooking,
  describeEarnings,
  describeInvoice,
  describeOpsBooking,
  listBookings,
  listMemberPayouts,
  listOpsBookings,
  openPayee,
  renderInvoice,
} from './bookingViews';
export {
  cancelBooking,
  cancelLockedBooking,
  correctUnitValue,
  lockBooking,
  openBooking,
  recordAgreement,
} from './bookings';
export type { BillingEvents, BookingEvent } from './events';
export { currentPayee, raiseInvoice } from './invoices';
export { approveInvoice, payInvoice, rejectInvoice, revealPayee } from './payouts';
