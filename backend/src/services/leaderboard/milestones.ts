import type { Reply } from '@rel/domain/api/contract';
import type { Milestone, MilestoneEntry } from '@rel/domain/api/leaderboard';
import { orNotFound } from '@rel/domain/failure';
import type { IfVersion, PageQuery } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { lockRow, requireVersion, transact } from '../../database';
import { emit } from '../../events';
import {
  deleteMilestone,
  findMilestone,
  insertMilestone,
  pageMilestones,
  updateMilestone,
} from '../../models/leaderboard/milestones';
import { countClosings, pageClosers } from '../../models/leaderboard/scores';

export async function listMilestonesOf(
  ctx: Context,
  agentId: string,
  page: PageQuery,
): Promise<Reply<'GET /milestones'>> {
  const { items, next_cursor } = await pageMilestones(ctx.db, page);
  const closings = await countClosings(ctx.db, agentId);
  return {
    items: items.map((milestone) => ({ ...milestone, unlocked: closings >= milestone.closings_needed })),
    next_cursor,
    closings,
  };
}

export async function describeMilestone(
  ctx: Context,
  id: string,
  page: PageQuery,
): Promise<Reply<'GET /ops/milestones/{id}'>> {
  const milestone = orNotFound(await findMilestone(ctx.db, id), 'Milestone');
  const closers = await pageClosers(ctx.db, milestone.closings_needed, page);
  return { ...milestone, ...closers, unlocked_by: closers.items.map(({ agent_id }) => agent_id) };
}

/** Changes the milestone with this id or, without one, creates it. */
export function saveMilestone(
  ctx: Context,
  { version, ...entry }: IfVersion<MilestoneEntry>,
  id?: string,
): Promise<Milestone> {
  return transact(ctx, async (trx) => {
    const before = id ? orNotFound(await lockRow(trx, 'milestones', id), 'Milestone') : undefined;
    requireVersion(before, version);
    const milestone = await (id ? updateMilestone(trx, id, entry) : insertMilestone(trx, entry));
    await emit(trx, 'milestone.saved', { milestone, before });
    return milestone;
  });
}

export function removeMilestone(ctx: Context, id: string): Promise<void> {
  return transact(ctx, async (trx) =>
    emit(trx, 'milestone.removed', {
      milestone: orNotFound(await deleteMilestone(trx, id), 'Milestone'),
    }),
  );
}
