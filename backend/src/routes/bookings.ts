import type { bookingRoutes } from '@rel/domain/api/bookings';
import type { Handlers } from './handlers';

export const bookingHandlers: Handlers<typeof bookingRoutes> = {};
