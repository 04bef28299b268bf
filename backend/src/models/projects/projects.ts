import type { StaffProjectQuery } from '@rel/domain/api/projects';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { StaffProject } from '@rel/domain/schemas/project';
import { type Insertable, type Selectable, type SelectQueryBuilder, sql, type Updateable } from 'kysely';
import { type Db, fetchPage, NOW, type Tables, type Trx } from '../../database';

export const PROJECT_COLUMNS = [
  'id',
  'name',
  'developer',
  'regulator_id',
  'verified',
  'score',
  'locality',
  'lat',
  'lng',
  'configurations',
  'possession',
  'commission_bp',
  'photos',
] as const;

export type ProjectRow = Selectable<Tables['projects']>;
export type ProjectCore = Pick<ProjectRow, (typeof PROJECT_COLUMNS)[number]>;
export type ProjectUpdate = Updateable<Tables['projects']>;
export type VerificationNote = Pick<Tables['verifications'], 'verified' | 'staff_id' | 'reason'>;

const FLAGGED = sql<boolean>`(verified and exists (select from register_import)
  and not exists (select from register_entries where regulator_id = projects.regulator_id))`;

export function findProjectRow(db: Db, id: string): Promise<ProjectRow | undefined> {
  return db.selectFrom('projects').selectAll().where('id', '=', id).executeTakeFirst();
}

type StaffRow = ProjectCore & { flagged: boolean };
type ProjectState = StaffProjectQuery['state'];

function selectInState(db: Db, state: ProjectState): SelectQueryBuilder<Tables, 'projects', StaffRow> {
  const states = { all: sql`true`, verified: sql`verified`, unverified: sql`not verified`, flagged: FLAGGED };
  return db
    .selectFrom('projects')
    .select([...PROJECT_COLUMNS, FLAGGED.as('flagged')])
    .where(sql<boolean>`${states[state]}`);
}

export function pageProjects(db: Db, state: ProjectState, page: PageQuery): Promise<Page<StaffRow>> {
  return fetchPage(selectInState(db, state), { keys: [sql`lower(name)`, 'id'], direction: 'asc' }, page);
}

export function listProjectsAmong(db: Db, state: ProjectState, ids: string[]): Promise<StaffRow[]> {
  return selectInState(db, state)
    .where(sql<boolean>`id = any(${ids}::uuid[])`)
    .execute();
}

export async function insertProject(db: Db, project: Insertable<Tables['projects']>): Promise<string> {
  return (await db.insertInto('projects').values(project).returning('id').executeTakeFirstOrThrow()).id;
}

export async function updateProject(trx: Trx, id: string, change: ProjectUpdate): Promise<void> {
  await trx.updateTable('projects').set(change).where('id', '=', id).execute();
}

export async function writeVerification(trx: Trx, project_id: string, note: VerificationNote): Promise<void> {
  await trx
    .updateTable('projects')
    .set({ verified: note.verified, verified_at: note.verified ? NOW : null })
    .where('id', '=', project_id)
    .execute();
  await trx
    .insertInto('verifications')
    .values({ project_id, ...note })
    .execute();
}

export function listVerifications(db: Db, projectId: string): Promise<StaffProject['verifications']> {
  return db
    .selectFrom('verifications')
    .innerJoin('staff', 'staff.id', 'staff_id')
    .select(['verified', 'staff.name as staff_name', 'reason', 'verifications.created_at'])
    .where('project_id', '=', projectId)
    .orderBy('verifications.id', 'desc')
    .execute();
}

export type SheetProject = Omit<ProjectCore, 'id' | 'verified' | 'photos'> & { city: string };

export function findByRegulatorIds(db: Db, numbers: string[]): Promise<ProjectCore[]> {
  return db
    .selectFrom('projects')
    .select(PROJECT_COLUMNS)
    .where(sql<boolean>`regulator_id = any(${numbers}::text[])`)
    .execute();
}

/** A project keeps its factors while its score stays the same, and the date of its prices while they do. */
export async function upsertProjects(trx: Trx, projects: SheetProject[]): Promise<void> {
  const columns = sql`regulator_id, city, name, developer, locality, lat, lng, possession, commission_bp, score, configurations`;
  await sql`insert into projects as kept (${columns}, created_at, rated_at, priced_at)
    select ${columns}, now, now, now
    from json_populate_recordset(null::projects, ${JSON.stringify(projects)}::json), app_now() as now
    on conflict (regulator_id) do update set
      city = excluded.city, name = excluded.name, developer = excluded.developer, locality = excluded.locality,
      lat = excluded.lat, lng = excluded.lng, possession = excluded.possession, commission_bp = excluded.commission_bp,
      score = excluded.score, configurations = excluded.configurations,
      score_factors = case when kept.score = excluded.score then kept.score_factors end,
      rated_at = case when kept.score = excluded.score then kept.rated_at else excluded.rated_at end,
      priced_at = case when kept.configurations = excluded.configurations then kept.priced_at else excluded.priced_at end`.execute(
    trx,
  );
}

export async function isFileInUse(db: Db, path: string): Promise<boolean> {
  const found = await db
    .selectFrom('projects')
    .select('id')
    .where(
      sql<boolean>`${path} = any(photos) or brochure = ${path} or floor_plans @> ${JSON.stringify([{ path }])}::jsonb`,
    )
    .limit(1)
    .executeTakeFirst();
  return Boolean(found);
}
