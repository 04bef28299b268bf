export { type JoinedBooking, listUnsettledBookings } from '../../models/billing/bookings';
export { listInvoices, listInvoicesOfAgent } from '../../models/billing/invoices';
export { attachDocument, findDocumentKey } from './agreements';
export {
  describeBooking,
  describeEarnings,
  describeInvoice,
  describeOpsBooking,
  listBookings,
  listOpsBookings,
  openPayee,
} from './bookingViews';
export {
  cancelBooking,
  cancelHeldBooking,
  correctUnitValue,
  holdBooking,
  openBooking,
  recordAgreement,
} from './bookings';
export { renderInvoice } from './invoiceDocument';
export { currentPayee, raiseInvoice } from './invoices';
export { approveInvoice, payInvoice, rejectInvoice, revealPayee } from './payouts';
