import type { Notice } from '@rel/domain/api/accounts';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Insertable } from 'kysely';
import { type Db, fetchPage, type Tables } from '../../database';

const NOTICE = ['id', 'kind', 'title', 'body', 'lead_id', 'read', 'created_at'] as const;

export type NewNotice = Pick<
  Insertable<Tables['notices']>,
  'agent_id' | 'kind' | 'title' | 'body' | 'lead_id'
>;

export function insertNotice(db: Db, notice: NewNotice): Promise<Notice> {
  return db.insertInto('notices').values(notice).returning(NOTICE).executeTakeFirstOrThrow();
}

export function pageNotices(db: Db, agentId: string, page: PageQuery): Promise<Page<Notice>> {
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
