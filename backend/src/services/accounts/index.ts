export { listAgencyAdmins, pageAgencies, pageAgencyRequests } from '../../models/accounts/agencies';
export {
  type AgentRow,
  eraseAgentRow,
  findAgent,
  findAgentByPhone,
  lockAgent,
  writeStatus,
} from '../../models/accounts/agents';
export {
  eraseBuyerFromNotices,
  eraseRepliesNaming,
  hasWithdrawnConsent,
} from '../../models/accounts/buyerErasure';
export {
  eraseRequestsOf,
  type KeyedRequest,
  pruneIdempotencyKeys,
} from '../../models/accounts/idempotencyKeys';
export { type City, isActiveStaff, listOpenCities } from '../../models/accounts/installation';
export { eraseNotices, insertNotices, type NewNotice, readMutedKinds } from '../../models/accounts/notices';
export { hasSession, type SignedIn } from '../../models/accounts/sessions';
export { rememberSuspendedSessions } from '../../models/accounts/suspendedSessions';
export {
  deleteUnsentTexts,
  deleteUnsentTextsTo,
  eraseTexts,
  pageFailedTexts,
} from '../../models/accounts/texts';
export {
  approveMember,
  createAgency,
  declineRequest,
  describeAgency,
  editAgency,
  removeMember,
  tidyAgency,
} from './agencies';
export { describeAgent, onboardAgent } from './agents';
export { pruneCodes, sendCode } from './codes';
export { queuePushes, queueText, startDueDeliveries } from './deliveries';
export type { AccountEvents } from './events';
export { actOnce } from './idempotency';
export { checkDataKey, describeInstallation } from './installation';
export { listNotices, markNoticesRead } from './notices';
export { changeProfile } from './profile';
export { enforceRateLimit, limitPerUser, type Throttle, tooManyRequests } from './rateLimits';
export { nationalNumber, redactor, REMOVED } from './redaction';
export { endIdleSessions, endSessions, refreshSession, registerDevice, signIn, signOut } from './sessions';
export { checkLink, signLink } from './signedLinks';
export { missingTextIds, type OutgoingText, prepareText, pruneTexts, recordReport, sendText } from './texts';
export { identify, readAccessToken } from './tokens';
