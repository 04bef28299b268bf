import { type RawBuilder, sql } from 'kysely';
import { type Db, hasId, type Trx } from '../../database';
import type { ProjectRow } from './projects';

const SHEET_COLUMNS = [
  'regulator_id',
  'city',
  'name',
  'developer',
  'locality',
  'lat',
  'lng',
  'possession',
  'commission_bp',
  'score',
  'configurations',
  'rera_valid_until',
  'completed',
  'priced_at',
] as const;

/** What a sheet can set. */
export type SheetProject = Pick<ProjectRow, (typeof SHEET_COLUMNS)[number]>;
export type KeptProject = SheetProject & Pick<ProjectRow, 'id' | 'verified'> & { has_factors: boolean };

const columnsOf = (prefix = ''): RawBuilder<unknown> =>
  sql.raw(SHEET_COLUMNS.map((column) => prefix + column).join(', '));
const asGiven = (projects: SheetProject[]): RawBuilder<unknown> =>
  sql`json_populate_recordset(null::projects, ${JSON.stringify(projects)}::json) as given`;

export function findByRegulatorIds(db: Db, numbers: string[]): Promise<KeptProject[]> {
  return db
    .selectFrom('projects')
    .select([...SHEET_COLUMNS, 'id', 'verified', sql<boolean>`score_factors is not null`.as('has_factors')])
    .where(sql<boolean>`regulator_id = any(${numbers}::text[])`)
    .execute();
}

export async function insertSheetProjects(trx: Trx, projects: SheetProject[], now: string): Promise<void> {
  await sql`insert into projects (${columnsOf()}, created_at, rated_at)
    select ${columnsOf()}, ${now}::timestamptz, ${now}::timestamptz from ${asGiven(projects)}`.execute(trx);
}

export async function updateSheetProjects(trx: Trx, projects: SheetProject[], now: string): Promise<void> {
  await sql`update projects set (${columnsOf()}) = (${columnsOf('given.')}),
      rated_at = case when projects.score = given.score then projects.rated_at else ${now} end
    from ${asGiven(projects)} where projects.regulator_id = given.regulator_id`.execute(trx);
}

export async function writePricedAt(trx: Trx, ids: string[], priced_at: string): Promise<void> {
  await trx.updateTable('projects').set({ priced_at }).where(hasId('id', ids)).execute();
}

/** Grows with every write to a project, since each raises a version and no project is deleted. */
export async function sumOfVersions(db: Db): Promise<number> {
  const { rows } = await sql<{ sum: number }>`select coalesce(sum(version), 0) as sum from projects`.execute(
    db,
  );
  return rows[0]?.sum ?? 0;
}
