import type { StaffProjectQuery } from '@rel/domain/api/projects';
import { addDays, istInstant } from '@rel/domain/rules/ist';
import { OLD_PRICES_DAYS } from '@rel/domain/rules/projects';
import { ENDING_SOON_DAYS } from '@rel/domain/rules/regulator';
import type { Page } from '@rel/domain/schemas/fields';
import type { ProjectBrief } from '@rel/domain/schemas/lead';
import { type Selectable, sql, type Updateable } from 'kysely';
import { contains, type Db, exists, fetchPage, hasId, rowsOf, type Tables, type Trx } from '../../database';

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
  'rera_valid_until',
  'completed',
  'priced_at',
  'payout_days',
] as const;

export type ProjectRow = Selectable<Tables['projects']>;
export type ProjectCore = Pick<ProjectRow, (typeof PROJECT_COLUMNS)[number]>;
export type ProjectUpdate = Updateable<Tables['projects']>;

const FLAGGED = sql<boolean>`(verified and exists (select from register_import)
  and not exists (select from register_entries where regulator_id = projects.regulator_id))`;

export const { find: findProjectRow, insert: insertProject, update: updateProject } = rowsOf('projects');

export function pageProjects(
  db: Db,
  { q = '', state, ...page }: StaffProjectQuery,
  today: string,
): Promise<Page<ProjectCore>> {
  const states = {
    all: sql`true`,
    verified: sql`verified`,
    unverified: sql`not verified`,
    flagged: FLAGGED,
    ending: sql`verified and not completed and rera_valid_until <= ${addDays(today, ENDING_SOON_DAYS)}`,
    undated: sql`verified and not completed and rera_valid_until is null`,
    old_prices: sql`priced_at < ${istInstant(addDays(today, -OLD_PRICES_DAYS))}`,
  };
  let projects = db
    .selectFrom('projects')
    .select(PROJECT_COLUMNS)
    .where(sql<boolean>`${states[state]}`);
  for (const word of q.split(/\s+/).filter(Boolean))
    projects = projects.where(contains(sql`concat_ws(' ', name, developer, locality, regulator_id)`, word));
  return fetchPage(projects, { keys: [sql`lower(name)`, 'id'], direction: 'asc' }, page);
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
