import type { Reply } from '@rel/domain/api/contract';
import type { Milestone, MilestoneEntry } from '@rel/domain/api/leaderboard';
import { orNotFound } from '@rel/domain/failure';
import type { IfVersion, Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { requireVersion } from '../../database';
import {
  deleteMilestone,
  findMilestone,
  insertMilestone,
  pageMilestones,
  updateMilestone,
} from '../../models/leaderboard/milestones';
import { countClosings, pageClosers } from '../../models/leaderboard/scores';

export function listMilestones(ctx: Context, page: PageQuery): Promise<Page<Milestone>> {
  return pageMilestones(ctx.db, page);
}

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

export function addMilestone(ctx: Context, entry: MilestoneEntry): Promise<Milestone> {
  return insertMilestone(ctx.db, entry);
}

export async function changeMilestone(
  ctx: Context,
  id: string,
  { version, ...entry }: IfVersion<MilestoneEntry>,
): Promise<Milestone> {
  requireVersion(await findMilestone(ctx.db, id), version);
  return orNotFound(await updateMilestone(ctx.db, id, entry), 'Milestone');
}

export async function removeMilestone(ctx: Context, id: string): Promise<void> {
  orNotFound(await deleteMilestone(ctx.db, id), 'Milestone');
}
