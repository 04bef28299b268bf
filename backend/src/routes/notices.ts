import type { noticeRoutes } from '@rel/domain/api/notices';
import { listNotices, markNoticesRead } from '../services/notices';
import type { Handlers } from './handlers';

export const noticeHandlers: Handlers<typeof noticeRoutes> = {
  'GET /me/notices': ({ ctx, caller, query }) => listNotices(ctx, caller.agent_id, query),
  'POST /me/notices/{id}/read': ({ ctx, caller, params }) => markNoticesRead(ctx, caller.agent_id, params.id),
};
