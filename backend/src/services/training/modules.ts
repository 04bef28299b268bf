import type { Course, ModuleEntry, TrainingModule, TrainingProgress } from '@rel/domain/api/training';
import { orNotFound } from '@rel/domain/failure';
import { PASS_MARK } from '@rel/domain/rules/training';
import type { IfVersion, Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { requireVersion } from '../../database';
import {
  bestScores,
  deleteModule,
  findModule,
  insertModule,
  keepBestScore,
  type ModuleRow,
  pageModules,
  updateModule,
} from '../../models/training/modules';
import type { SignedIn } from '../accounts';
import { dropVideoIfUnused, playerLink, requireVideo } from './videos';

type Learner = SignedIn & { agent_id: string };

function withVideo(ctx: Context, module: ModuleRow, now: string): TrainingModule {
  return { ...module, video_url: playerLink(ctx, module.video_id, now) };
}

function progressOf(agent_id: string, module_id: string, percent: number): TrainingProgress {
  return { agent_id, module_id, percent, passed: percent >= PASS_MARK };
}

function asCourse(module: TrainingModule, agentId: string, scores: Map<string, number>): Course {
  const percent = scores.get(module.id);
  return { ...module, progress: percent === undefined ? null : progressOf(agentId, module.id, percent) };
}

export async function listModules(ctx: Context, now: string, page: PageQuery): Promise<Page<TrainingModule>> {
  const { items, next_cursor } = await pageModules(ctx.db, page);
  return { items: items.map((module) => withVideo(ctx, module, now)), next_cursor };
}

export async function listCourses(
  ctx: Context,
  { agent_id, now }: Learner,
  page: PageQuery,
): Promise<Page<Course>> {
  const { items, next_cursor } = await listModules(ctx, now, page);
  const scores = await bestScores(ctx.db, agent_id);
  return { items: items.map((module) => asCourse(module, agent_id, scores)), next_cursor };
}

export async function describeCourse(ctx: Context, { agent_id, now }: Learner, id: string): Promise<Course> {
  const module = orNotFound(await findModule(ctx.db, id), 'Module');
  return asCourse(withVideo(ctx, module, now), agent_id, await bestScores(ctx.db, agent_id));
}

export async function postProgress(
  ctx: Context,
  agentId: string,
  id: string,
  percent: number,
): Promise<TrainingProgress> {
  return progressOf(agentId, id, orNotFound(await keepBestScore(ctx.db, agentId, id, percent), 'Module'));
}

/** Changes the module with this id or, without one, creates it. */
export async function saveModule(
  ctx: Context,
  now: string,
  { version, ...entry }: IfVersion<ModuleEntry>,
  id?: string,
): Promise<TrainingModule> {
  requireVideo(ctx, entry.video_id);
  const before = id ? await findModule(ctx.db, id) : undefined;
  requireVersion(before, version);
  const saved = await (id ? updateModule(ctx.db, id, entry) : insertModule(ctx.db, entry));
  if (before) await dropVideoIfUnused(ctx, before.video_id);
  return withVideo(ctx, orNotFound(saved, 'Module'), now);
}

export async function removeModule(ctx: Context, id: string): Promise<void> {
  await dropVideoIfUnused(ctx, orNotFound(await deleteModule(ctx.db, id), 'Module').video_id);
}
