import type { RouteKey } from './contract';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

/**
 * Writes that are safe to repeat as they are, so the client sends no key and the server stores nothing.
 * They are listed apart from the routes, whose schemas the app does not load.
 */
const REPEATABLE = new Set<string>([
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'PUT /me/push-token',
  'POST /me/notices/{id}/read',
  'PUT /me/location',
  'PUT /me/taking-leads',
  'POST /offers/{id}/accept',
  'POST /offers/{id}/decline',
  'POST /offers/{id}/shown',
  'POST /leads/{id}/notes',
  'POST /leads/{id}/messages',
  'POST /leads/{id}/messages/{message_id}/read',
  'POST /leads/{id}/project-cards',
  'POST /buyer/messages',
  'POST /ops/buyers/next',
  'POST /buyer/requests',
  'POST /switch/calls/{id}/end',
  'PUT /training/{id}/watched',
  'PUT /projects/{id}/saved',
  'DELETE /projects/{id}/saved',
] satisfies RouteKey[]);

export function takesIdempotencyKey(route: string): boolean {
  return !route.startsWith('GET ') && !REPEATABLE.has(route);
}
