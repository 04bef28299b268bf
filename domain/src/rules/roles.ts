export const STAFF_ROLES = ['pre-sales', 'dispatch', 'projects', 'finance'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

/** Finance reads bank details and pays, so it is only ever given by name. */
export const DEFAULT_ROLES: StaffRole[] = ['pre-sales', 'dispatch', 'projects'];

export const ROLE_LABELS: Record<StaffRole, string> = {
  'pre-sales': 'Pre-sales',
  dispatch: 'Dispatch',
  projects: 'Projects',
  finance: 'Finance',
};

/** A member needs one of these, or with `any` only to be staff. */
export type AllowedRoles = readonly [StaffRole, ...StaffRole[]] | 'any';

interface StaffRule {
  access: string;
  roles?: AllowedRoles;
}

/** Admin is a right of its own, and includes no role. */
export function mayCall(
  member: { admin: boolean; roles: StaffRole[] },
  { access, roles }: StaffRule,
): boolean {
  if (access === 'admin') return member.admin;
  return roles === 'any' || Boolean(roles?.some((role) => member.roles.includes(role)));
}

export function listRoles(roles: readonly StaffRole[]): string {
  return roles.map((role) => ROLE_LABELS[role]).join(', ');
}

/** Such as "admins" or "staff with the role Pre-sales or Dispatch". */
export function whoMayCall({ access, roles = 'any' }: StaffRule): string {
  if (access === 'admin') return 'admins';
  if (roles === 'any') return 'operations staff';
  return `staff with the role ${roles.map((role) => ROLE_LABELS[role]).join(' or ')}`;
}
