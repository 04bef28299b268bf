import type { trainingRoutes } from '@rel/domain/api/training';
import type { Handlers } from './handlers';

export const trainingHandlers: Handlers<typeof trainingRoutes> = {};
