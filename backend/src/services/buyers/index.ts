export { type BuyerRow, findBuyerRow, insertBuyer, updateBuyer } from '../../models/buyers/buyers';
export {
  eraseBuyerRows,
  isPhoneActive,
  listBuyerIdsOfPhone,
  listEnquiredNames,
  listIdlePhones,
  listRegistrationsOfPhone,
  markConsentWithdrawn,
} from '../../models/buyers/erasure';
export {
  type Claim,
  eraseRegistrations,
  pageRegistrations,
  type RegistrationRow,
  type SealedRegistration,
  updateRegistration,
} from '../../models/buyers/registrations';
export { decideOnBuyer, editBuyer } from './buyers';
export { changeRegistration, lockClaim, sweepLapsedRegistrations } from './claims';
export { allowCalls, recordCall, takeNextBuyer } from './deskCalls';
export { addBuyer, receiveEnquiry } from './enquiries';
export { importEnquiries, listImportSources } from './enquiryImport';
export type { BuyerEvents } from './events';
export { listBuyers, showBuyer } from './readiness';
export {
  acceptedOn,
  decideRegistration,
  extendRegistration,
  hasLeadInWindow,
  listOwnRegistrations,
  listRegistrations,
  markDuplicate,
  registerClient,
  rejectRegistration,
} from './registrations';
export { suggestProjects } from './suggestions';
