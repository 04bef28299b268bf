export { eraseBuyerFromLog, listFormerNames } from '../../models/staff/buyerErasure';
export {
  insertLogEntry,
  isLoggedWithin,
  listLoggedNames,
  pageStaffLog,
  redactLog,
} from '../../models/staff/log';
export { pageStaff, upsertAdmin } from '../../models/staff/members';
export { findPlatformSettings } from '../../models/staff/settings';
export { countWaiting } from '../../models/staff/waiting';
export type { StaffEvents } from './events';
export { addStaffMember, appointFirstAdmin, editStaffMember, removeStaffMember } from './members';
export { showPrivacySettings } from './privacy';
export { readPeriod, reportAgentWork, reportFunnel, reportUntakenVisits } from './reports';
export { savePlatformSettings, showPlatformSettings, showPlatformToAgent } from './settings';
