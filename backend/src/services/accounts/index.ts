export { deleteAgency, updateAgency } from '../../models/accounts/agencies';
export { type AgentRow, findAgent, findAgentByPhone, lockAgent } from '../../models/accounts/agents';
export { deleteUnsentTexts } from '../../models/accounts/deliveries';
export {
  detachDocuments,
  eraseAgent,
  eraseAsOwnClient,
  listHeldLeads,
  listLeadsEverHeld,
  rewriteFreeText,
} from '../../models/accounts/erasure';
export {
  eraseRequestsOf,
  type KeyedRequest,
  pruneIdempotencyKeys,
} from '../../models/accounts/idempotencyKeys';
export {
  type City,
  findPlatformSettings,
  hasAdmin,
  isActiveStaff,
  listOpenCities,
  upsertAdmin,
} from '../../models/accounts/installation';
export { hasSession, type SignedIn } from '../../models/accounts/sessions';
export {
  approveMember,
  createAgency,
  declineRequest,
  describeAgency,
  editAgency,
  holdAgencies,
  listAgencies,
  listAgencyRequests,
  listMemberLeads,
  listMemberPayouts,
  removeMember,
} from './agencies';
export { describeAgent, onboardAgent } from './agents';
export { pruneCodes, sendCode } from './codes';
export { queuePushes, queueSms, sendDueDeliveries } from './deliveries';
export { actOnce } from './idempotency';
export { appointFirstAdmin, checkDataKey, describeInstallation, logStaffAction } from './installation';
export { listNotices, markNoticesRead, notify } from './notices';
export { changeProfile } from './profile';
export { enforceRateLimit, limitPerUser, type Throttle, tooManyRequests } from './rateLimits';
export { nameParts, nationalNumber, redactor, type Traces } from './redaction';
export { endIdleSessions, endSessions, refreshSession, registerDevice, signIn, signOut } from './sessions';
export { checkLink, signLink } from './signedLinks';
export { identify, readAccessToken } from './tokens';
