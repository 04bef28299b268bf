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

export async function bestScores(db: Db, agentId: string): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('training_progress')
    .select(['module_id', 'percent'])
    .where('agent_id', '=', agentId)
    .execute();
  return new Map(rows.map(({ module_id, percent }) => [module_id, percent]));
}

/** The best score so far, or undefined when there is no such module. */
export async function keepBestScore(
  db: Db,
  agentId: string,
  moduleId: string,
  percent: number,
): Promise<number | undefined> {
  const { rows } = await sql<{ percent: number }>`
    insert into training_progress select ${agentId}, id, ${percent} from training_modules where id = ${moduleId} for key share
    on conflict (agent_id, module_id) do update set percent = greatest(training_progress.percent, excluded.percent)
    returning percent`.execute(db);
  return rows[0]?.percent;
}

export async function deleteProgress(trx: Trx, agentId: string): Promise<void> {
  await trx.deleteFrom('training_progress').where('agent_id', '=', agentId).execute();
}
