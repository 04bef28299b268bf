import type { Point } from '@rel/domain/rules/geo';
import type { ProjectBrief } from '@rel/domain/schemas/lead';
import { sql } from 'kysely';
import type { Db } from '../../database';
import { PROJECT_BRIEF } from '../projects';

export function listBriefs(db: Db, ids: string[]): Promise<{ project: ProjectBrief }[]> {
  return db
    .selectFrom('projects')
    .select(PROJECT_BRIEF.as('project'))
    .where(sql<boolean>`id = any(${ids}::uuid[]) and verified`)
    .execute();
}

/** Read as one JSON value, which parses faster than many rows. */
export async function listQueuedPositions(db: Db, city: string, limit: number): Promise<Point[]> {
  const { rows } = await sql<{ positions: Point[] }>`
    select coalesce(json_agg(queued), '[]') as positions from (
      select last_lat as lat, last_lng as lng from agents
      where taking_leads and city = ${city} and last_lat is not null limit ${limit}) queued`.execute(db);
  return rows[0]?.positions ?? [];
}
