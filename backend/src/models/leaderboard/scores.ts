import type { Closer, Score } from '@rel/domain/api/leaderboard';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { type Insertable, type RawBuilder, sql } from 'kysely';
import { type Db, fetchPage, NOW, type Tables, type Trx } from '../../database';

export type LeaderboardRow = Omit<Score, 'month' | 'rank'>;
export type LeaderboardCursor = Pick<LeaderboardRow, 'points' | 'agent_id'>;

/** Those who are suspended or deleted now or, for a month that is over, who were at its end. */
function unranked(monthEnd: string): RawBuilder<string> {
  return sql`(select id as agent_id from agents where status <> 'active' and ${monthEnd} > ${NOW}
    union all select agent_id from inactive_periods
    where ${monthEnd} <= ${NOW} and since < ${monthEnd} and coalesce(until, 'infinity') >= ${monthEnd})`;
}

/** Ranked agents after `after`, best first: those who scored that month, then those who had joined but did not. */
export async function listLeaderboardRows(
  db: Db,
  month: string,
  monthEnd: string,
  after: LeaderboardCursor,
  limit: number,
): Promise<LeaderboardRow[]> {
  const { rows } = await sql<LeaderboardRow>`
    (select agent_id, name, points, closings from scores join agents on agents.id = agent_id and agent_id not in ${unranked(monthEnd)}
      where month = ${month} and points > 0 and (points, agent_id) < (${after.points}, ${after.agent_id})
      order by points desc, agent_id desc limit ${limit})
    union all
    (select id, name, 0, 0 from agents
      where id not in ${unranked(monthEnd)} and created_at < ${monthEnd} and (${after.points > 0} or id < ${after.agent_id})
        and not exists (select from scores where agent_id = agents.id and month = ${month} and points > 0)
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

/** How many ranked agents hold each number of points above `floor`. */
export async function countAbove(
  db: Db,
  month: string,
  monthEnd: string,
  floor: number,
): Promise<{ points: number; agents: number }[]> {
  const { rows } = await sql<{ points: number; agents: number }>`
    select points, count(*) as agents from scores where month = ${month} and points > ${floor} group by points
    union all
    select points, -count(*) from ${unranked(monthEnd)} unranked join scores using (agent_id)
    where month = ${month} and points > ${floor} group by points`.execute(db);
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

export type LedgerRow = Insertable<Tables['points']>;

export async function insertPoints(trx: Trx, row: LedgerRow): Promise<void> {
  await trx
    .insertInto('points')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deletePoints(
  trx: Trx,
  { lead_id, event, agent_id }: Omit<LedgerRow, 'points'>,
): Promise<void> {
  await trx
    .deleteFrom('points')
    .where((row) => row.and({ lead_id, event, agent_id }))
    .execute();
}
