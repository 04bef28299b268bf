import type { Point } from '@rel/domain/rules/geo';
import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { committedSince, type Db, exists } from '../../database';
import { PROJECT_COLUMNS, type ProjectCore } from './projects';

interface ChangedProjects {
  /** To pass as `since` next time. */
  snapshot: string;
  rows: (ProjectCore & { city: string })[];
}

/**
 * The projects written since an earlier snapshot or, without one, all that are verified. It is one
 * statement, so the rows are exactly those that the new snapshot sees.
 */
export function readChangedProjects(db: Db, since: string | null): Promise<ChangedProjects> {
  const changed = db
    .selectFrom('projects')
    .select([...PROJECT_COLUMNS, 'city'])
    .where(since ? committedSince(since) : sql<boolean>`verified`);
  return db
    .selectNoFrom([
      sql<string>`pg_current_snapshot()::text`.as('snapshot'),
      jsonArrayFrom(changed).as('rows'),
    ])
    .executeTakeFirstOrThrow();
}

export function findBrowsingAgent(db: Db, agentId: string): Promise<{ city: string; saved: string[] }> {
  return db
    .selectFrom('agents')
    .select([
      'city',
      sql<string[]>`array(select project_id::text from saved_projects where agent_id = agents.id)`.as(
        'saved',
      ),
    ])
    .where('id', '=', agentId)
    .executeTakeFirstOrThrow();
}

/** The agent's last location or, while they share none, the centre of their city. */
export function findWhereabouts(db: Db, agentId: string): Promise<Point> {
  return db
    .selectFrom('agents')
    .innerJoin('cities', 'cities.name', 'agents.city')
    .select(({ fn }) => [fn.coalesce('last_lat', 'lat').as('lat'), fn.coalesce('last_lng', 'lng').as('lng')])
    .where('id', '=', agentId)
    .executeTakeFirstOrThrow();
}

/** For a query on `projects`. Agents see verified ones, and others only through a lead of their own. */
export function openToAgent(agentId: string): RawBuilder<boolean> {
  return sql`(projects.verified or exists (
    select from leads own where own.project_id = projects.id and own.agent_id = ${agentId}))`;
}

export function isOpenToAgent(db: Db, projectId: string, agentId: string): Promise<boolean> {
  return exists(db, sql`projects where id = ${projectId} and ${openToAgent(agentId)}`);
}

export async function insertSavedProject(db: Db, agent_id: string, project_id: string): Promise<void> {
  await db
    .insertInto('saved_projects')
    .values({ agent_id, project_id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteSavedProject(db: Db, agentId: string, projectId: string): Promise<void> {
  await db
    .deleteFrom('saved_projects')
    .where('agent_id', '=', agentId)
    .where('project_id', '=', projectId)
    .execute();
}
