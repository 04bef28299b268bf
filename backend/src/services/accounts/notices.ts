import { notFound } from '@rel/domain/failure';
import type { StoredNotice } from '@rel/domain/rules/notices';
import type { Page, PageQuery } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { transact } from '../../database';
import { emit } from '../../events';
import { countUnread, markReadThrough, pageNotices } from '../../models/accounts/notices';

export async function listNotices(
  { db }: Context,
  agentId: string,
  page: PageQuery,
): Promise<Page<StoredNotice> & { unread: number }> {
  return { ...(await pageNotices(db, agentId, page)), unread: await countUnread(db, agentId) };
}

export function markNoticesRead(ctx: Context, agent_id: string, noticeId: string): Promise<void> {
  return transact(ctx, async (trx) => {
    if (!(await markReadThrough(trx, agent_id, noticeId))) throw notFound('Notice');
    await emit(trx, 'notices.read', { agent_id });
  });
}
