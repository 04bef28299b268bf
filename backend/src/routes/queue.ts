import type { queueRoutes } from '@rel/domain/api/queue';
import type { Handlers } from './handlers';

export const queueHandlers: Handlers<typeof queueRoutes> = {};
