import type { Reply } from '@rel/domain/api/contract';
import type { Score } from '@rel/domain/api/leaderboard';
import { addMonths, istInstant } from '@rel/domain/ist';
import { id, type PageQuery } from '@rel/domain/schemas/fields';
import { z } from 'zod';
import type { Context } from '../context';
import { decodeCursor, encodeCursor } from '../models/paging';
import { countAbove, findStanding, listStandings, type Standing } from '../models/scores';

const placeSchema = z.object({ points: z.int32(), agent_id: id });
const TOP = { points: 2 ** 31 - 1, agent_id: '00000000-0000-0000-0000-000000000000' };

export async function showLeaderboard(
  { db }: Context,
  agentId: string,
  month: string,
  { cursor, limit }: PageQuery,
): Promise<Reply<'GET /leaderboard'>> {
  const monthEnd = istInstant(`${addMonths(month, 1)}-01`);
  const standings = await listStandings(
    db,
    month,
    monthEnd,
    cursor ? decodeCursor(cursor, placeSchema) : TOP,
    limit + 1,
  );
  const next = standings.splice(limit).length ? standings.at(-1) : undefined;
  const mine = await findStanding(db, month, monthEnd, agentId);
  const counts = await countAbove(
    db,
    month,
    Math.min((mine ?? TOP).points, (standings.at(-1) ?? TOP).points),
  );

  // Equal points share a rank.
  const ranked = (standing: Standing): Score => ({
    ...standing,
    month,
    rank: counts.reduce((rank, { points, agents }) => (points > standing.points ? rank + agents : rank), 1),
  });
  return {
    items: standings.map(ranked),
    next_cursor: next ? encodeCursor(placeSchema.parse(next)) : null,
    me: mine ? ranked(mine) : null,
  };
}
