import type { Reply } from '@rel/domain/api/contract';
import { notFound } from '@rel/domain/failure';
import { DAY, later } from '@rel/domain/rules/ist';
import type { PageQuery } from '@rel/domain/schemas/fields';
import type { Context } from '../../context';
import { event, publish, stale, type Trx } from '../../database';
import { findAgent } from '../../models/accounts/agents';
import {
  countUnread,
  insertNotice,
  markReadThrough,
  type NewNotice,
  pageNotices,
} from '../../models/accounts/notices';
import { queuePushes } from './deliveries';

/**
 * Puts a notice in the agent's inbox and, unless they muted its kind, rings their phone. Only the
 * title is pushed, so keep buyers out of the title.
 */
export async function notify(ctx: Context, trx: Trx, draft: NewNotice): Promise<void> {
  const agent = await findAgent(trx, draft.agent_id);
  if (!agent || agent.status === 'deleted') return;
  const notice = await insertNotice(trx, draft);
  const muted = agent.muted_kinds.some((kind) => kind === notice.kind);
  await publish(trx, [event(agent.id, 'notice.new', { ...notice, muted })]);
  if (muted) return;
  const content = {
    type: 'notice.new',
    title: notice.title,
    body: 'Open the app to read more',
    data: { id: notice.id },
  };
  await queuePushes(ctx, trx, [{ agent_id: agent.id, content, expires_at: later(notice.created_at, DAY) }]);
}

export async function listNotices(
  ctx: Context,
  agentId: string,
  page: PageQuery,
): Promise<Reply<'GET /me/notices'>> {
  return { ...(await pageNotices(ctx.db, agentId, page)), unread: await countUnread(ctx.db, agentId) };
}

export async function markNoticesRead(ctx: Context, agentId: string, noticeId: string): Promise<void> {
  if (!(await markReadThrough(ctx.db, agentId, noticeId))) throw notFound('Notice');
  await publish(ctx.db, [stale(agentId, 'GET /me/notices')]);
}
