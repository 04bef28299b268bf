import type { registrationRoutes } from '@rel/domain/api/registrations';
import type { Handlers } from './handlers';

export const registrationHandlers: Handlers<typeof registrationRoutes> = {};
