import type { projectRoutes } from '@rel/domain/api/projects';
import type { Handlers } from './handlers';

export const projectHandlers: Handlers<typeof projectRoutes> = {};
