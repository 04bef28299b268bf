export { sharePlatformBuyer } from '../../models/buyers/buyers';
export { addBuyer, editBuyer, qualifyBuyer, receiveEnquiry, setBuyerAside } from './buyers';
export { fixEstimate, holdVerifiedProject, settleClaim, sweepLapsedRegistrations } from './claims';
export { type AssessedBuyer, listBuyers, showBuyer } from './readiness';
export {
  acceptRegistration,
  expireRegistrationsOf,
  listOwnRegistrations,
  listRegistrations,
  registerClient,
  rejectRegistration,
} from './registrations';
export { suggestProjects } from './suggestions';
