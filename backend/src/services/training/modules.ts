import type { Course, ModuleEntry, TrainingModule, TrainingProgress } from '@rel/domain/api/training';
import { conflict, orNotFound } from '@rel/domain/failure';
import { PASS_MARK } from '@rel/domain/rules/training';
import type { IfVersion, Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { lockRow, requireVersion, transact } from '../../database';
import { emit } from '../../events';
import {
  deleteModule,
  findModule,
  insertModule,
  keepBestScore,
  type ModuleRow,
  pageModules,
  type ProgressByModule,
  readProgress,
  updateModule,
  writeWatched,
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

function asCourse(module: TrainingModule, agentId: string, progress: ProgressByModule): Course {
  const { percent = null, watched = false } = progress.get(module.id) ?? {};
  return { ...module, watched, progress: percent === null ? null : progressOf(agentId, module.id, percent) };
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
  const progress = await readProgress(ctx.db, agent_id);
  return { items: items.map((module) => asCourse(module, agent_id, progress)), next_cursor };
}

export async function describeCourse(ctx: Context, { agent_id, now }: Learner, id: string): Promise<Course> {
  const module = orNotFound(await findModule(ctx.db, id), 'Module');
  return asCourse(withVideo(ctx, module, now), agent_id, await readProgress(ctx.db, agent_id));
}

export function postProgress(
  ctx: Context,
  agent_id: string,
  id: string,
  { percent, version }: IfVersion<{ percent: number }>,
): Promise<TrainingProgress> {
  return transact(ctx, async (trx) => {
    const module = orNotFound(await lockRow(trx, 'training_modules', id, 'share'), 'Module');
    if (version !== undefined && version !== module.version)
      throw conflict('STALE', 'This module has just changed. Check your answers and submit them again');
    const best = await keepBestScore(trx, agent_id, id, percent);
    await emit(trx, 'quiz.scored', { agent_id });
    return progressOf(agent_id, id, best);
  });
}

export function markWatched(ctx: Context, agent_id: string, id: string): Promise<void> {
  return transact(ctx, async (trx) => {
    orNotFound(await lockRow(trx, 'training_modules', id, 'share'), 'Module');
    await writeWatched(trx, agent_id, id);
    await emit(trx, 'video.watched', { agent_id });
  });
}

/** Changes the module with this id or, without one, creates it. */
export async function saveModule(
  ctx: Context,
  now: string,
  { version, ...entry }: IfVersion<ModuleEntry>,
  id?: string,
): Promise<TrainingModule> {
  const { module, before } = await transact(ctx, async (trx) => {
    const before = id ? orNotFound(await lockRow(trx, 'training_modules', id), 'Module') : undefined;
    requireVersion(before, version);
    requireVideo(ctx, entry.video_id);
    const module = orNotFound(await (id ? updateModule(trx, id, entry) : insertModule(trx, entry)), 'Module');
    await emit(trx, 'module.saved', { module, before });
    return { module, before };
  });
  if (before) await dropVideoIfUnused(ctx, before.video_id);
  return withVideo(ctx, module, now);
}

export async function removeModule(ctx: Context, id: string): Promise<void> {
  const { video_id } = await transact(ctx, async (trx) => {
    const module = orNotFound(await deleteModule(trx, id), 'Module');
    await emit(trx, 'module.removed', { module });
    return module;
  });
  await dropVideoIfUnused(ctx, video_id);
}
