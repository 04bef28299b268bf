import type { z } from 'zod';
import type { AllowedRoles } from '../rules/roles';

/**
 * Who may call a route. `signed_in` is any sign-in, even before onboarding; `buyer` is a buyer's
 * link token as the bearer; `switch` is CALL_SECRET as the bearer; `signed_link` is a short-lived URL.
 */
export type Access =
  'public' | 'signed_in' | 'agent' | 'agency_admin' | 'staff' | 'admin' | 'buyer' | 'switch' | 'signed_link';

/** What a change can touch, and a read can show. */
export type RefreshTopic =
  | 'agents'
  | 'agencies'
  | 'notices'
  | 'staff'
  | 'staff log'
  | 'settings'
  | 'projects'
  | 'sites'
  | 'buyers'
  | 'registrations'
  | 'leads'
  | 'timeline'
  | 'chat'
  | 'queue'
  | 'offers'
  | 'turns'
  | 'bookings'
  | 'training'
  | 'points'
  | 'milestones';

/** A route's one declaration. Validation, the access check, OpenAPI and the clients' types follow from it. */
export interface RouteSpec {
  summary: string;
  access: Access;
  roles?: AllowedRoles;
  /** A read is fetched again when an event touches one of these. */
  shows?: RefreshTopic[];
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

/** Add `roles: ['finance']`, naming each role that may call it, or `roles: 'any'` for every member. */
interface StaffRouteMustDeclareItsRoles {
  access: 'staff';
  roles: AllowedRoles;
}

interface OnlyStaffRoutesHaveRoles {
  access: Exclude<Access, 'staff'>;
  roles?: never;
}

type DeclaredRoute = RouteSpec & (StaffRouteMustDeclareItsRoles | OnlyStaffRoutesHaveRoles);

/** Keyed by method and path. A parameter named `id` or `…_id` must be a UUID. */
export type RouteTable = Record<`${'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, DeclaredRoute> &
  Record<
    `GET /${string}`,
    DeclaredRoute & ({ shows: RefreshTopic[] } | { access: 'public' | 'buyer' | 'signed_link' })
  >;

/** Socket events, keyed by type. */
export type EventTable = Record<`${string}.${string}`, z.ZodType>;
