import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import { type Insertable, type Selectable, sql } from 'kysely';
import { type Db, fetchPage, hasId, type Rewrite, rewriteText, type Tables, type Trx } from '../../database';

const NOTICE = [
  'id',
  'kind',
  'template',
  'details',
  'title',
  'body',
  'lead_id',
  'read',
  'created_at',
] as const;

export type NewNotice = Insertable<Tables['notices']>;
export type StoredNotice = Pick<Selectable<Tables['notices']>, (typeof NOTICE)[number]>;

export function insertNotice(db: Db, notice: NewNotice): Promise<StoredNotice> {
  return db.insertInto('notices').values(notice).returning(NOTICE).executeTakeFirstOrThrow();
}

export function pageNotices(db: Db, agentId: string, page: PageQuery): Promise<Page<StoredNotice>> {
  return fetchPage(
    db.selectFrom('notices').select(NOTICE).where('agent_id', '=', agentId),
    { keys: ['seq'], direction: 'desc' },
    page,
  );
}

export async function countUnread(db: Db, agentId: string): Promise<number> {
  const { unread } = await db
    .selectFrom('notices')
    .select(db.fn.countAll<number>().as('unread'))
    .where('agent_id', '=', agentId)
    .where('read', '=', false)
    .executeTakeFirstOrThrow();
  return unread;
}

/** False when the notice is not this agent's. */
export async function markReadThrough(db: Db, agentId: string, noticeId: string): Promise<boolean> {
  const notice = await db
    .selectFrom('notices')
    .select('seq')
    .where('id', '=', noticeId)
    .where('agent_id', '=', agentId)
    .executeTakeFirst();
  if (!notice) return false;
  await db
    .updateTable('notices')
    .set({ read: true })
    .where('agent_id', '=', agentId)
    .where('read', '=', false)
    .where('seq', '<=', notice.seq)
    .execute();
  return true;
}

/** Deletes the agent's notices, and rewrites those that later agents got about the same leads. */
export async function eraseNotices(
  trx: Trx,
  agentId: string,
  leadIds: string[],
  rewrite: Rewrite,
): Promise<void> {
  await trx.deleteFrom('notices').where('agent_id', '=', agentId).execute();
  const ofLeads = hasId('lead_id', leadIds);
  const ofLaterOwners = sql`${ofLeads} and agent_id in (select agent_id from stage_changes where ${ofLeads})`;
  for (const column of ['body', 'details'])
    await rewriteText(trx, ['notices', column], ofLaterOwners, rewrite);
}
