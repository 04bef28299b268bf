import type { Reply } from '@rel/domain/api/contract';
import type { Score } from '@rel/domain/api/leaderboard';
import { addMonths, istInstant } from '@rel/domain/rules/ist';
import { id, type PageQuery } from '@rel/domain/schemas/fields';
import { z } from 'zod';
import type { Context } from '../../context';
import { decodeCursor, encodeCursor } from '../../database';
import {
  countAbove,
  findLeaderboardRow,
  type LeaderboardRow,
  listLeaderboardRows,
} from '../../models/leaderboard/scores';

const cursorSchema = z.object({ points: z.int32(), agent_id: id });
const TOP = { points: 2 ** 31 - 1, agent_id: '00000000-0000-0000-0000-000000000000' };

export async function showLeaderboard(
  { db }: Context,
  agentId: string,
  month: string,
  { cursor, limit }: PageQuery,
): Promise<Reply<'GET /leaderboard'>> {
  const monthEnd = istInstant(`${addMonths(month, 1)}-01`);
  const rows = await listLeaderboardRows(
    db,
    month,
    monthEnd,
    cursor ? decodeCursor(cursor, cursorSchema) : TOP,
    limit + 1,
  );
  const next = rows.splice(limit).length ? rows.at(-1) : undefined;
  const mine = await findLeaderboardRow(db, month, monthEnd, agentId);
  const counts = await countAbove(
    db,
    month,
    monthEnd,
    Math.min((mine ?? TOP).points, (rows.at(-1) ?? TOP).points),
  );

  // Equal points share a rank.
  const ranked = (row: LeaderboardRow): Score => ({
    ...row,
    month,
    rank: row.points
      ? counts.reduce((rank, { points, agents }) => (points > row.points ? rank + agents : rank), 1)
      : null,
  });
  return {
    items: rows.map(ranked),
    next_cursor: next ? encodeCursor(cursorSchema.parse(next)) : null,
    me: mine ? ranked(mine) : null,
  };
}
