import type { staffRoutes } from '@rel/domain/api/staff';
import type { Handlers } from './handlers';

export const staffHandlers: Handlers<typeof staffRoutes> = {};
