import type { presalesRoutes } from '@rel/domain/api/presales';
import type { Handlers } from './handlers';

export const presalesHandlers: Handlers<typeof presalesRoutes> = {};
