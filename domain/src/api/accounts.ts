import { z } from 'zod';
import { STAFF_ROLES } from '../rules/roles';
import {
  agentSchema,
  MUTABLE_KINDS,
  offerHoursSchema,
  onboardingSchema,
  oneTimeCode,
  phoneEntry,
} from '../schemas/agent';
import {
  id,
  ifVersion,
  instant,
  nothing,
  pageOf,
  pageQuery,
  point,
  text,
  versioned,
} from '../schemas/fields';
import { leadSchema } from '../schemas/lead';
import { bookingSchema, invoiceSchema, totalsSchema } from './billing';
import type { EventTable, RouteTable } from './spec';

const tokensSchema = z.object({ access_token: z.string(), refresh_token: z.string() });
export type Tokens = z.output<typeof tokensSchema>;

const identitySchema = z.object({
  agent_id: id.nullable(),
  staff: z
    .object({ id, name: z.string(), admin: z.boolean(), roles: z.array(z.enum(STAFF_ROLES)) })
    .nullable(),
});
export type Identity = z.output<typeof identitySchema>;

export const profileChange = onboardingSchema
  .omit({ city: true })
  .extend({
    muted_kinds: z.array(z.enum(MUTABLE_KINDS)).max(20),
    offer_hours: offerHoursSchema,
    code: oneTimeCode.describe('From POST /auth/otp; needed to change the PAN or the bank details'),
  })
  .partial();
export type ProfileChange = z.output<typeof profileChange>;

const noticeSchema = z.object({
  id,
  kind: z.enum(['queue', 'lead', 'account', ...MUTABLE_KINDS]),
  title: z.string(),
  body: z.string(),
  lead_id: id.nullable(),
  read: z.boolean(),
  created_at: instant,
});
export type Notice = z.output<typeof noticeSchema>;

export const accountEvents = {
  'notice.new': noticeSchema.extend({ muted: z.boolean() }),
  'data.stale': z.object({ routes: z.array(z.string()) }).describe('Routes whose replies have changed'),
} satisfies EventTable;

const memberSchema = z.object({ id, name: z.string() });

const agencySchema = z.object({
  id,
  ...versioned,
  name: z.string(),
  admin_agent_id: id.nullable().describe('Null once the admin has left, until operations names another'),
  members: z.array(memberSchema),
});
export type Agency = z.output<typeof agencySchema>;

const requestSchema = memberSchema.extend({ phone: z.string(), agency_name: z.string() });
export type AgencyRequest = z.output<typeof requestSchema>;

const memberLeadSchema = leadSchema.extend({ agent_name: z.string() });
export type MemberLead = z.output<typeof memberLeadSchema>;

/** Lists what an admin may see: a GST number holds the PAN, and the PDF shows both it and the bank. */
export const memberBookingSchema = bookingSchema.omit({ cancel_reason: true, expected_reason: true }).extend({
  invoices: z.array(
    invoiceSchema.pick({
      id: true,
      number: true,
      amount: true,
      state: true,
      withdrawn: true,
      net: true,
      paid_at: true,
    }),
  ),
});
export type MemberBooking = z.output<typeof memberBookingSchema>;

export const agencyDraft = z.object({ name: text(120), admin_agent_id: id });
export type AgencyDraft = z.output<typeof agencyDraft>;

const byHour = z.array(z.number()).length(24);
const trafficSchema = z.object({
  min_km: z.number(),
  max_km: z.number(),
  exponent: z.number(),
  minutes: z.object({ weekday: byHour, saturday: byHour, sunday: byHour }),
  credit: z.string(),
});

const deletionQuery = z.object({
  forfeit: z
    .enum(['true', 'false'])
    .optional()
    .describe('Gives up the commission on bookings that are neither paid nor cancelled'),
});

const memberQuery = pageQuery.extend({ agent_id: id.optional().describe("Only this member's") });
export type MemberQuery = z.output<typeof memberQuery>;

export const accountRoutes = {
  'GET /config': {
    summary: 'What a client needs to know about this installation',
    access: 'public',
    reply: z.object({
      demo: z.boolean(),
      mapbox_token: z.string().nullable(),
      mapbox_logo: z.string().nullable().describe('A data: URL'),
      push_relay: z.boolean(),
      offer_seconds: z.int(),
      cities: z.array(
        point.extend({
          name: z.string(),
          localities: z.array(point.extend({ name: z.string() })),
          traffic: trafficSchema.nullable().describe('Drive times by distance, hour and kind of day'),
        }),
      ),
    }),
  },
  'POST /auth/otp': {
    summary: 'Send a one-time code by SMS',
    access: 'public',
    body: phoneEntry,
    reply: z.object({ expires_in: z.int() }),
  },
  'POST /auth/verify': {
    summary: 'Sign in with a one-time code; 403 SUSPENDED for a suspended agent',
    access: 'public',
    body: phoneEntry.extend({ code: oneTimeCode }),
    reply: tokensSchema.extend({ agent_exists: z.boolean(), ...identitySchema.shape }),
  },
  'POST /auth/refresh': {
    summary: 'Trade a refresh token for a new pair; 401 SUSPENDED if a suspension ended this sign-in',
    access: 'public',
    body: z.object({ refresh_token: text(200) }),
    reply: tokensSchema,
  },
  'GET /auth/session': {
    summary: 'Who is signed in',
    access: 'signed_in',
    shows: ['staff'],
    reply: identitySchema.extend({ server_time: instant }),
  },
  'POST /auth/sign-out': { summary: 'End this sign-in', access: 'signed_in', reply: nothing },
  'POST /me': {
    summary: 'Create the agent record',
    access: 'signed_in',
    body: onboardingSchema,
    reply: agentSchema,
    status: 201,
  },
  'GET /me': {
    summary: 'The agent record',
    access: 'agent',
    shows: ['agents', 'agencies', 'queue'],
    reply: agentSchema,
  },
  'PUT /me/push-token': {
    summary: "Give this sign-in the device's push token, taking it from any other",
    access: 'agent',
    body: z.object({ token: text(1000), platform: z.enum(['android', 'ios', 'web']) }),
    reply: nothing,
  },

  'PATCH /me': {
    summary: 'Change the fields that are sent',
    access: 'agent',
    body: profileChange,
    reply: agentSchema,
  },
  'DELETE /me': {
    summary: 'Delete the account. A 409, DELETION_BLOCKED or FORFEIT_NEEDED, lists what stands in the way',
    access: 'agent',
    query: deletionQuery,
    reply: nothing,
  },
  'DELETE /ops/agents/{id}': {
    summary: "Delete a suspended agent's account at their request, by the rules of DELETE /me",
    access: 'staff',
    roles: ['dispatch'],
    query: deletionQuery,
    reply: nothing,
  },

  'GET /me/notices': {
    summary: 'The inbox, newest first',
    access: 'agent',
    shows: ['notices'],
    query: pageQuery,
    reply: pageOf(noticeSchema).extend({ unread: z.int() }),
  },
  'POST /me/notices/{id}/read': {
    summary: 'Mark a notice and all older ones as read',
    access: 'agent',
    reply: nothing,
  },

  'GET /agency': {
    summary: "The admin's agency and its members",
    access: 'agency_admin',
    shows: ['agents', 'agencies'],
    reply: agencySchema,
  },
  'GET /agency/leads': {
    summary: "The members' leads, newest first",
    access: 'agency_admin',
    shows: ['agents', 'agencies', 'leads'],
    query: memberQuery,
    reply: pageOf(memberLeadSchema),
  },
  'GET /agency/payouts': {
    summary: "The members' bookings and what is paid on them, newest first",
    access: 'agency_admin',
    shows: ['agents', 'agencies', 'bookings'],
    query: memberQuery,
    reply: pageOf(memberBookingSchema).extend({ totals: totalsSchema }),
  },
  'GET /ops/agency-requests': {
    summary: 'Agents who named an agency and are not yet in one, oldest first',
    access: 'staff',
    roles: ['dispatch'],
    shows: ['agents', 'agencies'],
    query: pageQuery,
    reply: pageOf(requestSchema),
  },
  'DELETE /ops/agency-requests/{agent_id}': {
    summary: 'Decline a request to join an agency',
    access: 'staff',
    roles: ['dispatch'],
    reply: nothing,
  },
  'GET /ops/agencies': {
    summary: 'Agencies by name',
    access: 'staff',
    roles: ['dispatch'],
    shows: ['agents', 'agencies'],
    query: pageQuery,
    reply: pageOf(agencySchema),
  },
  'POST /ops/agencies': {
    summary: 'Create an agency, with an agent who asked for one as its admin',
    access: 'staff',
    roles: ['dispatch'],
    body: agencyDraft,
    reply: agencySchema,
    status: 201,
  },
  'PATCH /ops/agencies/{id}': {
    summary: 'Rename an agency or make a member its admin',
    access: 'staff',
    roles: ['dispatch'],
    body: agencyDraft.partial().extend(ifVersion),
    reply: agencySchema,
  },
  'PUT /ops/agencies/{id}/members/{agent_id}': {
    summary: "Approve an agent's request to join an agency",
    access: 'staff',
    roles: ['dispatch'],
    reply: agencySchema,
  },
  'DELETE /ops/agencies/{id}/members/{agent_id}': {
    summary: 'Remove a member from an agency',
    access: 'staff',
    roles: ['dispatch'],
    reply: agencySchema,
  },
} satisfies RouteTable;
