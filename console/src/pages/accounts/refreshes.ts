import type { RouteKey } from '@rel/domain/api/contract';

export const AGENCY_ROUTES: RouteKey[] = ['GET /ops/agencies', 'GET /ops/agency-requests'];
