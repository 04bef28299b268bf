import type { StaffProjectQuery } from '@rel/domain/api/projects';
import type { Page } from '@rel/domain/schemas/fields';
import type { ProjectBrief } from '@rel/domain/schemas/lead';
import type { StaffProject } from '@rel/domain/schemas/project';
import { type Selectable, sql, type Updateable } from 'kysely';
import {
  contains,
  type Db,
  exists,
  fetchPage,
  hasId,
  NOW,
  rowsOf,
  type Tables,
  type Trx,
} from '../../database';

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

export const { find: findProjectRow, insert: insertProject, update: updateProject } = rowsOf('projects');

type StaffRow = ProjectCore & { flagged: boolean };

export function pageProjects(db: Db, { q = '', state, ...page }: StaffProjectQuery): Promise<Page<StaffRow>> {
  const states = { all: sql`true`, verified: sql`verified`, unverified: sql`not verified`, flagged: FLAGGED };
  let projects = db
    .selectFrom('projects')
    .select([...PROJECT_COLUMNS, FLAGGED.as('flagged')])
    .where(sql<boolean>`${states[state]}`);
  for (const word of q.split(/\s+/).filter(Boolean))
    projects = projects.where(contains(sql`concat_ws(' ', name, developer, locality, regulator_id)`, word));
  return fetchPage(projects, { keys: [sql`lower(name)`, 'id'], direction: 'asc' }, page);
}

export async function writeVerification(trx: Trx, project_id: string, note: VerificationNote): Promise<void> {
  await updateProject(trx, project_id, { verified: note.verified, verified_at: note.verified ? NOW : null });
  await trx
    .insertInto('verifications')
    .values({ project_id, ...note, staff_name: sql`(select name from staff where id = ${note.staff_id})` })
    .execute();
}

export function listVerifications(db: Db, projectId: string): Promise<StaffProject['verifications']> {
  return db
    .selectFrom('verifications')

    .select(['verified', 'staff_name', 'reason', 'created_at'])
    .where('project_id', '=', projectId)
    .orderBy('id', 'desc')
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
export async function upsertProjects(trx: Trx, projects: SheetProject[]): Promise<string[]> {
  const columns = sql`regulator_id, city, name, developer, locality, lat, lng, possession, commission_bp, score, configurations`;
  const { rows } = await sql<{
    id: string;
  }>`insert into projects as kept (${columns}, created_at, rated_at, priced_at)
    select ${columns}, now, now, now
    from json_populate_recordset(null::projects, ${JSON.stringify(projects)}::json), app_now() as now
    on conflict (regulator_id) do update set
      city = excluded.city, name = excluded.name, developer = excluded.developer, locality = excluded.locality,
      lat = excluded.lat, lng = excluded.lng, possession = excluded.possession, commission_bp = excluded.commission_bp,
      score = excluded.score, configurations = excluded.configurations,
      score_factors = case when kept.score = excluded.score then kept.score_factors end,
      rated_at = case when kept.score = excluded.score then kept.rated_at else excluded.rated_at end,
      priced_at = case when kept.configurations = excluded.configurations then kept.priced_at else excluded.priced_at end
    returning id`.execute(trx);
  return rows.map(({ id }) => id);
}

export function isFileInUse(db: Db, path: string): Promise<boolean> {
  const asPlan = sql`floor_plans @> ${JSON.stringify([{ path }])}::jsonb`;
  return exists(db, sql`projects where ${path} = any(photos) or brochure = ${path} or ${asPlan}`);
}

/** The agents who hold a lead or a registration at these projects. */
export async function listAgentsAtProjects(db: Db, projectIds: string[]): Promise<string[]> {
  const there = hasId('project_id', projectIds);
  const { rows } = await sql<{ agent_id: string }>`
    select agent_id from leads where ${there} and agent_id is not null union select agent_id from registrations where ${there}`.execute(
    db,
  );
  return rows.map(({ agent_id }) => agent_id);
}

export async function deleteSavedProjects(trx: Trx, agentId: string): Promise<void> {
  await trx.deleteFrom('saved_projects').where('agent_id', '=', agentId).execute();
}

/** For a query that joins `projects`. */
export const PROJECT_BRIEF = sql<ProjectBrief>`json_build_object(
  'id', projects.id, 'name', projects.name, 'developer', projects.developer, 'locality', projects.locality,
  'lat', projects.lat, 'lng', projects.lng, 'score', projects.score, 'verified', projects.verified, 'photo', projects.photos[1])`;
