import type { RouteKey } from '@rel/domain/api/contract';

export const BOOKING_ROUTES: RouteKey[] = ['GET /ops/bookings', 'GET /ops/bookings/{id}'];
