export {
  anonymiseBilling,
  type BookingRow,
  type JoinedBooking,
  listUnsettledBookings,
  sumBookings,
} from '../../models/billing/bookings';
export { eraseBuyerFromBookings, listBookingIdsOfLeads } from '../../models/billing/buyerErasure';
export {
  closeInvoiceSeries,
  type InvoiceRow,
  listInvoices,
  listInvoicesOfAgent,
} from '../../models/billing/invoices';
export { pageRuns } from '../../models/billing/runs';
export { attachDocument, findDocumentKey } from './agreements';
export {
  describeBooking,
  describeEarnings,
  describeInvoice,
  describeOpsBooking,
  listBookings,
  listMemberPayouts,
  listOpsBookings,
  renderInvoice,
} from './bookingViews';
export {
  cancelBooking,
  cancelLockedBooking,
  correctUnitValue,
  lockBooking,
  openBooking,
  recordAgreement,
  setExpectedDay,
} from './bookings';
export type { BillingEvents, BookingEvent, InvoiceEvent } from './events';
export { raiseInvoice } from './invoices';
export { describePayable, listToPay, revealPayee } from './payables';
export { currentPayee, fillPayeeDigests, notePayee, openPayee } from './payees';
export { approveInvoice, correctPayout, payInvoice, rejectInvoice, withdrawInvoice } from './payouts';
export { recordResults } from './runResults';
export { abandonRun, describeRun, downloadRun, startRun } from './runs';
export { describeStatement, renderStatement } from './statements';
export { downloadTaxReport } from './taxReport';
