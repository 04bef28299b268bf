import type { NewStaffMember, PlatformSettings, StaffLogEntry, StaffMember } from '@rel/domain/api/staff';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { sql, type Updateable } from 'kysely';
import { type Db, fetchPage, type Tables } from '../../database';

const MEMBER = ['id', 'version', 'name', 'phone', 'admin', 'created_at'] as const;

export function pageStaff(db: Db, page: PageQuery): Promise<Page<StaffMember>> {
  const query = db.selectFrom('staff').select(MEMBER).where('active', '=', true);
  return fetchPage(query, { keys: [sql`lower(name)`, 'id'], direction: 'asc' }, page);
}

/** A removed member keeps their row, which the log points to, and gets it back on returning. */
export function upsertStaff(db: Db, member: NewStaffMember): Promise<StaffMember> {
  return db
    .insertInto('staff')
    .values(member)
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ ...member, active: true }))
    .returning(MEMBER)
    .executeTakeFirstOrThrow();
}

export function updateStaff(
  db: Db,
  id: string,
  change: Updateable<Tables['staff']>,
): Promise<StaffMember | undefined> {
  return db
    .updateTable('staff')
    .set(change)
    .where('id', '=', id)
    .where('active', '=', true)
    .returning(MEMBER)
    .executeTakeFirst();
}

export function pageStaffLog(db: Db, page: PageQuery): Promise<Page<StaffLogEntry>> {
  const query = db
    .selectFrom('staff_log')
    .innerJoin('staff', 'staff.id', 'staff_id')
    .select([
      'staff_log.id',
      'name as staff_name',
      'action',
      'path',
      'staff_log.created_at',
      sql<string | null>`null`.as('description'),
      sql<StaffLogEntry['changes']>`'[]'::json`.as('changes'),
    ]);
  return fetchPage(query, { keys: ['staff_log.id'], direction: 'desc' }, page);
}

export function writePlatformSettings(db: Db, settings: PlatformSettings): Promise<{ version: number }> {
  return db
    .insertInto('platform_settings')
    .values(settings)
    .onConflict((conflict) => conflict.column('only_row').doUpdateSet(settings))
    .returning('version')
    .executeTakeFirstOrThrow();
}
