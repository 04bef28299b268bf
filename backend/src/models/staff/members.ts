import type { NewStaffMember, StaffMember } from '@rel/domain/api/staff';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { sql, type Updateable } from 'kysely';
import { type Db, exists, fetchPage, type Tables, type Trx } from '../../database';

const MEMBER = ['id', 'version', 'name', 'phone', 'admin', 'roles', 'created_at'] as const;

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

export function updateStaff(trx: Trx, id: string, change: Updateable<Tables['staff']>): Promise<StaffMember> {
  return trx
    .updateTable('staff')
    .set(change)
    .where('id', '=', id)
    .returning(MEMBER)
    .executeTakeFirstOrThrow();
}

export function hasAdmin(db: Db): Promise<boolean> {
  return exists(db, sql`staff where admin and active`);
}

export async function upsertAdmin(db: Db, phone: string): Promise<void> {
  await db
    .insertInto('staff')
    .values({ phone, name: 'Admin', admin: true })
    .onConflict((conflict) =>
      conflict.column('phone').doUpdateSet({
        admin: true,
        active: true,
        // A removed member does not get finance back by returning.
        roles: sql`case when staff.active then staff.roles else excluded.roles end`,
      }),
    )
    .execute();
}
