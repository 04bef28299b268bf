import type { Validity } from '@rel/domain/rules/regulator';
import type { ProjectReason, StaffProject } from '@rel/domain/schemas/project';
import { sql } from 'kysely';
import { type Db, hasId, NOW, type Tables, type Trx } from '../../database';

type VerificationNote = Pick<Tables['verifications'], 'verified' | 'staff_id'>;

/** Without a staff member, the history says that the change was automatic. */
export async function writeVerifications(
  trx: Trx,
  projects: ProjectReason[],
  { verified, staff_id }: VerificationNote,
): Promise<void> {
  await trx
    .updateTable('projects')
    .set({ verified, verified_at: verified ? NOW : null })
    .where(
      hasId(
        'id',
        projects.map(({ id }) => id),
      ),
    )
    .execute();
  const reasons = JSON.stringify(projects.map(({ id, reason }) => ({ project_id: id, reason })));
  await sql`insert into verifications (project_id, reason, verified, staff_id, staff_name)
    select project_id, reason, ${verified}::boolean, ${staff_id}::uuid,
      coalesce((select name from staff where id = ${staff_id}), 'Automatic')
    from json_populate_recordset(null::verifications, ${reasons}::json)`.execute(trx);
}

export function listVerifications(db: Db, projectId: string): Promise<StaffProject['verifications']> {
  return db
    .selectFrom('verifications')
    .select(['verified', 'staff_name', 'reason', 'created_at'])
    .where('project_id', '=', projectId)
    .orderBy('id', 'desc')
    .execute();
}

export async function listLapsedProjectIds(db: Db, today: string): Promise<string[]> {
  const rows = await db
    .selectFrom('projects')
    .select('id')
    .where(sql<boolean>`verified and not completed and rera_valid_until < ${today}`)
    .execute();
  return rows.map(({ id }) => id);
}

export async function writeValidities(trx: Trx, projects: (Validity & { id: string })[]): Promise<void> {
  if (!projects.length) return;
  const given = projects.map(({ id, rera_valid_until, completed }) => ({ id, rera_valid_until, completed }));
  await sql`update projects set rera_valid_until = given.rera_valid_until, completed = given.completed
    from json_populate_recordset(null::projects, ${JSON.stringify(given)}::json) as given
    where projects.id = given.id`.execute(trx);
}
