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
  type LeadRow,
  listAgentsOfBuyer,
  listLeadsOfBuyer,
  updateOfferedBudget,
} from '../../models/leads/leads';
export {
  identifyBuyer,
  issueBuyerLink,
  linkSentAt,
  openBuyerPhone,
  reasonForAgent,
  revokeBuyerLinks,
} from './buyerLinks';
export { connectCall, endCall, giveUpOnCalls, grantCall } from './calls';
export { readChatThrough, sendProjectCard, writeToAgent, writeToBuyer } from './chat';
export type { LeadChange, LeadEvents } from './events';
export { changeFollowUp, scheduleFollowUp } from './followUps';
export { checkSlot, type OwnLead } from './guards';
export { addNote } from './notes';
export { changeOwnLead, fillInNeeds, moveVisit } from './progress';
export {
  describeLead,
  describeOwnLead,
  describeVisit,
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
  estimateFor,
  openLead,
  refusalAt,
  requireTransition,
  transitionLead,
  wrongStage,
} from './transitions';
