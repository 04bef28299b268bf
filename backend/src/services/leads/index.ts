export { pageAgentLeads, pageMemberLeads } from '../../models/leads/agentLeads';
export {
  eraseBuyerFromLeads,
  listAgentsOfLeads,
  listLeadIdsOfPhone,
  setLeadsPhone,
} from '../../models/leads/buyerErasure';
export { findBuyerContact } from '../../models/leads/buyerLinks';
export { failWaitingCall, findWaitingCalls } from '../../models/leads/calls';
export { listHeldLeads, listLeadsEverHeld, redactLeads } from '../../models/leads/erasure';
export {
  findLead,
  findLeadRow,
  type LeadRow,
  listAgentsOfBuyer,
  listLeadsOfBuyer,
  updateOfferedBudget,
} from '../../models/leads/leads';
export { wasClosedByStaff } from '../../models/leads/timeline';
export { countLeadsSince, isBuyerGone, isClaimGone, listHoldersOfBuyer } from '../../models/leads/visits';
export {
  identifyBuyer,
  issueBuyerLink,
  openBuyerPhone,
  reasonForAgent,
  revokeBuyerLinks,
} from './buyerLinks';
export { askAboutVisit, describeVisit, showChatToBuyer } from './buyerPage';
export { connectCall, endCall, giveUpOnCalls, grantCall } from './calls';
export { readChatThrough, sendProjectCard, writeToAgent, writeToBuyer } from './chat';
export type { LeadChange, LeadEvents } from './events';
export { changeFollowUp, scheduleFollowUp } from './followUps';
export { lockOpenLead, lockOwnLead, type OwnLead, requireOwnClient } from './guards';
export { addNote } from './notes';
export { changeOwnLead, fillInNeeds, moveVisit, renameClient } from './progress';
export { alertBuyers, endFurtherVisits, promptVisits, trackUnreadByBuyer } from './prompts';
export { confirmVisit, markVisitDone } from './proof';
export {
  describeLead,
  describeOwnLead,
  listCalls,
  listFollowUps,
  listMessages,
  listNotes,
  listOfflineLeads,
  listTimeline,
  searchAllLeads,
} from './reading';
export { sendReminders } from './reminders';
export {
  checkAgentSlot,
  checkSlot,
  limitTextsToBuyer,
  requireFreeSlot,
  requireRoomForLead,
  sentSlot,
} from './slots';
export {
  cheapestType,
  estimateFor,
  openLead,
  refusalAt,
  requireTransition,
  transitionLead,
  wrongStage,
} from './transitions';
export { linkToSlip, renderCalendar, renderSlip } from './visitPapers';
