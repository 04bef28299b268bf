import type { PlatformSettings, StaffMember } from '@rel/domain/api/staff';

export interface StaffEvents {
  'staff.added': { member: StaffMember };
  'staff.edited': { member: StaffMember; before: StaffMember };
  'staff.removed': { member: StaffMember };
  'list.downloaded': { list: string };
  'settings.saved': { settings: PlatformSettings; before?: PlatformSettings };
}
