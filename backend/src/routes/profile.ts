import type { profileRoutes } from '@rel/domain/api/profile';
import { deleteAccount } from '../services/deletion';
import { changeProfile } from '../services/profile';
import type { Handlers } from './handlers';

export const profileHandlers: Handlers<typeof profileRoutes> = {
  'PATCH /me': ({ ctx, caller, body }) => changeProfile(ctx, caller.agent_id, body),
  'DELETE /me': ({ ctx, caller, query }) => deleteAccount(ctx, caller.agent_id, query.forfeit === 'true'),
};
