import type { RouteKey } from '@rel/domain/api/contract';

export const LEAD_ROUTES: RouteKey[] = ['GET /ops/board', 'GET /ops/leads/{id}'];
