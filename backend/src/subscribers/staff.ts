import type { PlatformSettings, StaffMember } from '@rel/domain/api/staff';
import { rupees } from '@rel/domain/rules/money';
import { listRoles } from '@rel/domain/rules/roles';
import type { Subscribers } from '../events';
import type { StaffEvents } from '../services/staff';
import { everyAgent, touches } from './refreshes';
import { comparing, log, saved } from './staffLog';

const staffChanges = comparing<StaffMember>({
  Name: (member) => member.name,
  Admin: (member) => member.admin,
  Roles: (member) => listRoles(member.roles),
});

const settingsChanges = comparing<PlatformSettings>({
  'Legal name': (settings) => settings.legal_name,
  Address: (settings) => settings.address,
  GSTIN: (settings) => settings.gstin,
  'RERA agent number': (settings) => settings.regulator_agent_id,
  'Privacy email': (settings) => settings.privacy_email,
  'Months that buyers are kept': (settings) => settings.retention_months,
  "Operations' phone": (settings) => settings.operations_phone,
  'Tax rate': (settings) => `${settings.tax_pct}%`,
  'Tax threshold': (settings) => rupees(settings.tax_threshold),
  "Bank's columns": (settings) =>
    settings.bank_columns.map(({ field, heading }) => `${heading} (${field})`).join(', '),
});

export const staffSubscribers: Subscribers<StaffEvents> = {
  'staff.added': [
    log(({ member }) => ({ text: `Added ${member.name} to the staff`, changes: staffChanges(member) })),
    touches(['staff']),
  ],
  'staff.edited': [
    log(({ member, before }) => saved(`staff member ${before.name}`, staffChanges, member, before)),
    touches(['staff']),
  ],
  'staff.removed': [log(({ member }) => `Removed ${member.name} from the staff`), touches(['staff'])],
  'list.downloaded': [log(({ list }) => `Downloaded the list of ${list}`)],
  'settings.saved': [
    log(({ settings, before }) => saved("platform's settings", settingsChanges, settings, before)),
    touches(['settings'], everyAgent),
  ],
};
