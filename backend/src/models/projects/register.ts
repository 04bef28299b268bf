import type { FullProject } from '@rel/domain/schemas/project';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { type Db, NOW, type Tables, type Trx } from '../../database';

export type RegisterEntry = Tables['register_entries'];
type Counts = { rows: number; registered: number };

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

export async function findRegisterImport(db: Db): Promise<(Counts & { imported_at: string }) | null> {
  const latest = db.selectFrom('register_import').select(['imported_at', 'rows', 'registered']);
  return (await latest.executeTakeFirst()) ?? null;
}

export async function replaceRegister(trx: Trx, batches: RegisterEntry[][], counts: Counts): Promise<void> {
  await trx.deleteFrom('register_entries').execute();
  for (const batch of batches)
    await sql`insert into register_entries
      select * from json_populate_recordset(null::register_entries, ${JSON.stringify(batch)}::json)`.execute(
      trx,
    );
  await trx.deleteFrom('register_import').execute();
  await trx
    .insertInto('register_import')
    .values({ ...counts, imported_at: NOW })
    .execute();
}

export function listVerifiedNumbers(db: Db): Promise<{ id: string; name: string; regulator_id: string }[]> {
  return db
    .selectFrom('projects')
    .select(['id', 'name', 'regulator_id'])
    .where('verified', '=', true)
    .execute();
}
