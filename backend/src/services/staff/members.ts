import type { Reply } from '@rel/domain/api/contract';
import type {
  NewStaffMember,
  PlatformSettings,
  StaffChange,
  StaffLogEntry,
  StaffMember,
  Waiting,
} from '@rel/domain/api/staff';
import { conflict, type Failure, notFound } from '@rel/domain/failure';
import type { IfVersion, Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { advisoryLock, requireVersion, transact, type Trx } from '../../database';
import {
  pageStaff,
  pageStaffLog,
  updateStaff,
  upsertStaff,
  writePlatformSettings,
} from '../../models/staff/members';
import { countWaiting } from '../../models/staff/waiting';
import { endSessions, findAgentByPhone, findPlatformSettings, hasAdmin, isActiveStaff } from '../accounts';

export function showWaiting(ctx: Context): Promise<Waiting> {
  return countWaiting(ctx.db);
}

export function listStaff(ctx: Context, page: PageQuery): Promise<Page<StaffMember>> {
  return pageStaff(ctx.db, page);
}

export function listStaffLog(ctx: Context, page: PageQuery): Promise<Page<StaffLogEntry>> {
  return pageStaffLog(ctx.db, page);
}

const phoneTaken = (message: string): Failure =>
  conflict('PHONE_TAKEN', message, [{ field: 'phone', message }]);

export function addStaffMember(ctx: Context, member: NewStaffMember): Promise<StaffMember> {
  return transact(ctx, async (trx) => {
    await advisoryLock(trx, 'phone', member.phone);
    if (await findAgentByPhone(trx, member.phone)) throw phoneTaken("An agent's phone cannot also be staff");
    if (await isActiveStaff(trx, member.phone)) throw phoneTaken('This phone is on the staff list already');
    return upsertStaff(trx, member);
  });
}

async function changeKeepingAnAdmin(
  trx: Trx,
  id: string,
  { version, ...change }: IfVersion<StaffChange | { active: false }>,
): Promise<StaffMember> {
  // Two admins who remove each other must not each count the other.
  await advisoryLock(trx, 'staff list');
  const member = await updateStaff(trx, id, change);
  if (!member) throw notFound('Staff member');
  requireVersion({ version: member.version - 1 }, version);
  if (!(await hasAdmin(trx)))
    throw conflict('LAST_ADMIN', 'This is the last admin. Make someone else an admin first');
  return member;
}

export function editStaffMember(ctx: Context, id: string, change: StaffChange): Promise<StaffMember> {
  return transact(ctx, (trx) => changeKeepingAnAdmin(trx, id, change));
}

export function removeStaffMember(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (trx) => {
    const { phone } = await changeKeepingAnAdmin(trx, id, { active: false });
    await endSessions(trx, 'phone', phone);
  });
}

export async function showPlatformSettings(ctx: Context): Promise<Reply<'GET /ops/settings'>> {
  return { settings: (await findPlatformSettings(ctx.db)) ?? null };
}

export async function showPlatformToAgent(ctx: Context): Promise<Reply<'GET /platform'>> {
  const { legal_name = null, regulator_agent_id = null } = (await findPlatformSettings(ctx.db)) ?? {};
  return { legal_name, regulator_agent_id };
}

export function savePlatformSettings(
  ctx: Context,
  { version, ...settings }: IfVersion<PlatformSettings>,
): Promise<Reply<'PUT /ops/settings'>> {
  return transact(ctx, async (trx) => {
    await advisoryLock(trx, 'staff list');
    requireVersion(await findPlatformSettings(trx), version);
    return { ...settings, ...(await writePlatformSettings(trx, settings)) };
  });
}
