import type { z } from 'zod';

/**
 * Who may call a route. `signed_in` is any sign-in, even before onboarding; `buyer` is a buyer's
 * link token as the bearer; `switch` is CALL_SECRET as the bearer; `signed_link` is a short-lived URL.
 */
export type Access =
  'public' | 'signed_in' | 'agent' | 'agency_admin' | 'staff' | 'admin' | 'buyer' | 'switch' | 'signed_link';

/** A route's one declaration. Validation, the access check, OpenAPI and the clients' types follow from it. */
export interface RouteSpec {
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Takes a multipart `file` of at most this many megabytes. */
  uploadMb?: number;
  /** `raw` replies, such as files, have no envelope. */
  reply: z.ZodType | 'raw';
  status?: 201;
  /** Requests an hour from one address. */
  hourlyLimit?: number;
}

/** Keyed by method and path. A parameter named `id` or `…_id` must be a UUID. */
export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, RouteSpec>;

/** Socket events, keyed by type. */
export type EventTable = Record<`${string}.${string}`, z.ZodType>;
