import type { Closer, Score } from '@rel/domain/api/leaderboard';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { sql } from 'kysely';
import { type Db, fetchPage } from '../../database';

export type LeaderboardRow = Omit<Score, 'month' | 'rank'>;
export type LeaderboardCursor = Pick<LeaderboardRow, 'points' | 'agent_id'>;

/** Active agents after `after`, best first: those who scored that month, then those who had joined but did not. */
export async function listLeaderboardRows(
  db: Db,
  month: string,
  monthEnd: string,
  after: LeaderboardCursor,
  limit: number,
): Promise<LeaderboardRow[]> {
  const { rows } = await sql<LeaderboardRow>`
    (select agent_id, name, points, closings from scores join agents on agents.id = agent_id and status = 'active'
      where month = ${month} and points > 0 and (points, agent_id) < (${after.points}, ${after.agent_id})
      order by points desc, agent_id desc limit ${limit})
    union all
    (select id, name, 0, 0 from agents
      where status = 'active' and created_at < ${monthEnd} and (${after.points > 0} or id < ${after.agent_id})
        and not exists (select from scores where agent_id = agents.id and month = ${month} and points > 0 offset 0)
      order by id desc limit ${limit})
    limit ${limit}`.execute(db);
  return rows;
}

/** An agent who joined after `monthEnd` has none. */
export async function findLeaderboardRow(
  db: Db,
  month: string,
  monthEnd: string,
  agentId: string,
): Promise<LeaderboardRow | undefined> {
  return db
    .selectFrom('agents')
    .leftJoin('scores', (join) => join.onRef('agent_id', '=', 'agents.id').on('month', '=', month))
    .select([
      'id as agent_id',
      'name',
      sql<number>`coalesce(points, 0)`.as('points'),
      sql<number>`coalesce(closings, 0)`.as('closings'),
    ])
    .where('id', '=', agentId)
    .where('created_at', '<', monthEnd)
    .executeTakeFirst();
}

/** How many active agents hold each number of points above `floor`. */
export async function countAbove(
  db: Db,
  month: string,
  floor: number,
): Promise<{ points: number; agents: number }[]> {
  const { rows } = await sql<{ points: number; agents: number }>`
    select points, count(*) as agents from scores where month = ${month} and points > ${floor} group by points
    union all
    select points, -count(*) from agents join scores on agent_id = id
    where status <> 'active' and month = ${month} and points > ${floor} group by points`.execute(db);
  return rows;
}

export async function countClosings(db: Db, agentId: string): Promise<number> {
  const career = await db
    .selectFrom('careers')
    .select('closings')
    .where('agent_id', '=', agentId)
    .executeTakeFirst();
  return career?.closings ?? 0;
}

/** Those with the most closings come first. */
export function pageClosers(db: Db, fewestClosings: number, page: PageQuery): Promise<Page<Closer>> {
  const closers = db
    .selectFrom('careers')
    .innerJoin('agents', 'agents.id', 'agent_id')
    .select(['agent_id', 'name', 'closings'])
    .where('closings', '>=', fewestClosings)
    .where('status', '<>', 'deleted');
  return fetchPage(closers, { keys: ['closings', 'agent_id'], direction: 'desc' }, page);
}
