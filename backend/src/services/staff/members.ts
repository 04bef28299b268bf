import type { NewStaffMember, StaffChange, StaffMember } from '@rel/domain/api/staff';
import { conflict, type Failure, notFound } from '@rel/domain/failure';
import type { IfVersion } from '@rel/domain/schemas/fields';
import { StartupError } from '../../config/settings';
import type { Context } from '../../context';
import { advisoryLock, lockRow, requireVersion, transact, type Trx } from '../../database';
import { emit } from '../../events';
import { hasAdmin, updateStaff, upsertAdmin, upsertStaff } from '../../models/staff/members';
import { endSessions, findAgentByPhone, isActiveStaff } from '../accounts';
import type { StaffEvents } from './events';

const phoneTaken = (message: string): Failure =>
  conflict('PHONE_TAKEN', message, [{ field: 'phone', message }]);

export function addStaffMember(ctx: Context, member: NewStaffMember): Promise<StaffMember> {
  return transact(ctx, async (trx) => {
    await advisoryLock(trx, 'phone', member.phone);
    if (await findAgentByPhone(trx, member.phone)) throw phoneTaken("An agent's phone cannot also be staff");
    if (await isActiveStaff(trx, member.phone)) throw phoneTaken('This phone is on the staff list already');
    const added = await upsertStaff(trx, member);
    await emit(trx, 'staff.added', { member: added });
    return added;
  });
}

async function changeKeepingAnAdmin(
  trx: Trx,
  id: string,
  { version, ...change }: IfVersion<StaffChange | { active: false }>,
): Promise<StaffEvents['staff.edited']> {
  // Two admins who remove each other must not each count the other.
  await advisoryLock(trx, 'staff list');
  const before = await lockRow(trx, 'staff', id);
  if (!before?.active) throw notFound('Staff member');
  requireVersion(before, version);
  const member = await updateStaff(trx, id, change);
  if (!(await hasAdmin(trx)))
    throw conflict('LAST_ADMIN', 'This is the last admin. Make someone else an admin first');
  return { member, before };
}

export function editStaffMember(
  ctx: Context,
  id: string,
  change: IfVersion<StaffChange>,
): Promise<StaffMember> {
  return transact(ctx, async (trx) => {
    const edit = await changeKeepingAnAdmin(trx, id, change);
    await emit(trx, 'staff.edited', edit);
    return edit.member;
  });
}

export function removeStaffMember(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (trx) => {
    const { member } = await changeKeepingAnAdmin(trx, id, { active: false });
    await endSessions(trx, 'phone', member.phone);
    await emit(trx, 'staff.removed', { member });
  });
}

/** Only while there is no admin, so that one who was removed does not come back with a restart. */
export async function appointFirstAdmin({ db, settings, log }: Context): Promise<void> {
  if (await hasAdmin(db)) return;
  if (!settings.ADMIN_PHONE) return void log.warn('nobody can sign in to the console: set ADMIN_PHONE');
  if (await findAgentByPhone(db, settings.ADMIN_PHONE)) {
    throw new StartupError("ADMIN_PHONE is an agent's phone. A phone is staff or an agent, never both.");
  }
  await upsertAdmin(db, settings.ADMIN_PHONE);
}
