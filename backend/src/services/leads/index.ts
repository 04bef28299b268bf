export { amendLead } from '../../models/leads/agentLeads';
export { findWaitingCalls } from '../../models/leads/calls';
export { type LeadRow, lockLead, type NewLead } from '../../models/leads/leads';
export { identifyBuyer, openBuyerPhone } from './buyerLinks';
export { connectCall, endCall, giveUpOnCalls, grantCall } from './calls';
export { readChatThrough, writeToAgent, writeToBuyer } from './chat';
export { changeFollowUp, scheduleFollowUp } from './followUps';
export type { OwnLead } from './guards';
export { addNote } from './notes';
export { advanceLead, fillInNeeds, moveVisit } from './progress';
export {
  describeOwnLead,
  describeVisit,
  listCalls,
  listFollowUps,
  listMessages,
  listNotes,
  listOfflineLeads,
  listOwnLeads,
  listTimeline,
  searchAllLeads,
} from './reading';
export { sendReminders } from './reminders';
export { checkSlot } from './slots';
export { reasonForAgent } from './staffReasons';
export { describeLead, moveLead, openLead } from './transitions';
