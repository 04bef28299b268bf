import type { FullProject } from '@rel/domain/schemas/project';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db } from './tables';

export async function lookUpInRegister(db: Db, regulatorId: string): Promise<FullProject['register']> {
  const entry = db
    .selectFrom('register_entries')
    .select(['name', 'promoter', 'status', 'approved'])
    .where('regulator_id', '=', regulatorId);
  const found = await db
    .selectFrom('register_import')
    .select(['imported_at', jsonObjectFrom(entry).as('entry')])
    .executeTakeFirst();
  return found ?? null;
}
