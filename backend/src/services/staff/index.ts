export {
  addStaffMember,
  editStaffMember,
  listStaff,
  listStaffLog,
  removeStaffMember,
  savePlatformSettings,
  showPlatformSettings,
  showPlatformToAgent,
  showWaiting,
} from './members';
