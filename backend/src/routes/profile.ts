import type { profileRoutes } from '@rel/domain/api/profile';
import type { Handlers } from './handlers';

export const profileHandlers: Handlers<typeof profileRoutes> = {};
