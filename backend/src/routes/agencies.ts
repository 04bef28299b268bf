import type { agencyRoutes } from '@rel/domain/api/agencies';
import type { Handlers } from './handlers';

export const agencyHandlers: Handlers<typeof agencyRoutes> = {};
