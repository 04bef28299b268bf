export { insertBuyer, updateBuyer } from '../../models/buyers/buyers';
export { eraseRegistrations, type SealedRegistration } from '../../models/buyers/registrations';
export { addBuyer, decideOnBuyer, editBuyer, receiveEnquiry } from './buyers';
export { changeRegistration, lockClaim, sweepLapsedRegistrations } from './claims';
export type { BuyerEvents } from './events';
export { listBuyers, showBuyer } from './readiness';
export {
  decideRegistration,
  hasLeadInWindow,
  listOwnRegistrations,
  listRegistrations,
  markDuplicate,
  registerClient,
  rejectRegistration,
} from './registrations';
export { suggestProjects } from './suggestions';
