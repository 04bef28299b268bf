import type { Validity } from '@rel/domain/rules/regulator';
import type { FullProject } from '@rel/domain/schemas/project';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { type Db, NOW, type Tables, type Trx } from '../../database';
import type { ProjectRow } from './projects';

export type RegisterEntry = Tables['register_entries'];
type Counts = { rows: number; registered: number };

/** Gives what the register says of any of these numbers. */
export async function lookUpInRegister(
  db: Db,
  numbers: string[],
): Promise<(number: string) => FullProject['register']> {
  const listed = db
    .selectFrom('register_entries')
    .selectAll()
    .where(sql<boolean>`regulator_id = any(${numbers}::text[])`);
  const found = await db
    .selectFrom('register_import')
    .select(['imported_at', jsonArrayFrom(listed).as('entries')])
    .executeTakeFirst();
  const entries = new Map(found?.entries.map(({ regulator_id, ...entry }) => [regulator_id, entry]));
  return (number) => (found ? { imported_at: found.imported_at, entry: entries.get(number) ?? null } : null);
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

export type NumberedProject = Pick<ProjectRow, 'id' | 'name' | 'regulator_id' | 'verified'> & Validity;

export function listNumberedProjects(db: Db): Promise<NumberedProject[]> {
  return db
    .selectFrom('projects')
    .select(['id', 'name', 'regulator_id', 'verified', 'rera_valid_until', 'completed'])
    .orderBy(sql`lower(name)`)
    .execute();
}
