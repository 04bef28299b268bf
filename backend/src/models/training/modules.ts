import type { ModuleEntry } from '@rel/domain/api/training';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { sql } from 'kysely';
import { type Db, exists, fetchPage, type Trx } from '../../database';

const MODULE = ['id', 'version', 'title', 'topic', 'video_id', 'quiz'] as const;

export type ModuleRow = ModuleEntry & { id: string; version: number };

export function pageModules(db: Db, page: PageQuery): Promise<Page<ModuleRow>> {
  return fetchPage(
    db.selectFrom('training_modules').select(MODULE),
    { keys: ['seq'], direction: 'asc' },
    page,
  );
}

export function findModule(db: Db, id: string): Promise<ModuleRow | undefined> {
  return db.selectFrom('training_modules').select(MODULE).where('id', '=', id).executeTakeFirst();
}

export function insertModule(db: Db, entry: ModuleEntry): Promise<ModuleRow> {
  return db
    .insertInto('training_modules')
    .values({ ...entry, quiz: JSON.stringify(entry.quiz) })
    .returning(MODULE)
    .executeTakeFirstOrThrow();
}

export function updateModule(db: Db, id: string, entry: ModuleEntry): Promise<ModuleRow | undefined> {
  return db
    .updateTable('training_modules')
    .set({ ...entry, quiz: JSON.stringify(entry.quiz) })
    .where('id', '=', id)
    .returning(MODULE)
    .executeTakeFirst();
}

export function deleteModule(db: Db, id: string): Promise<ModuleRow | undefined> {
  return db.deleteFrom('training_modules').where('id', '=', id).returning(MODULE).executeTakeFirst();
}

export function isVideoInUse(db: Db, videoId: string): Promise<boolean> {
  return exists(db, sql`training_modules where video_id = ${videoId}`);
}

/** By module. `percent` is the best score, once there is one. */
export type ProgressByModule = Map<string, { percent: number | null; watched: boolean }>;

export async function readProgress(db: Db, agentId: string): Promise<ProgressByModule> {
  const rows = await db
    .selectFrom('training_progress')
    .select(['module_id', 'percent', 'watched'])
    .where('agent_id', '=', agentId)
    .execute();
  return new Map(rows.map((row) => [row.module_id, row]));
}

/** Returns the best score so far. */
export async function keepBestScore(
  trx: Trx,
  agent_id: string,
  module_id: string,
  percent: number,
): Promise<number> {
  const best = await trx
    .insertInto('training_progress')
    .values({ agent_id, module_id, percent })
    .onConflict((held) =>
      held
        .columns(['agent_id', 'module_id'])
        .doUpdateSet({ percent: sql`greatest(training_progress.percent, excluded.percent)` }),
    )
    .returning('percent')
    .executeTakeFirstOrThrow();
  return best.percent ?? percent;
}

export async function writeWatched(trx: Trx, agent_id: string, module_id: string): Promise<void> {
  await trx
    .insertInto('training_progress')
    .values({ agent_id, module_id, watched: true })
    .onConflict((held) => held.columns(['agent_id', 'module_id']).doUpdateSet({ watched: true }))
    .execute();
}

export async function deleteProgress(trx: Trx, agentId: string): Promise<void> {
  await trx.deleteFrom('training_progress').where('agent_id', '=', agentId).execute();
}
