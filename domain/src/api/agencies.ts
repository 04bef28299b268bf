import { z } from 'zod';
import { id, nothing, pageOf, pageQuery, text } from '../schemas/fields';
import { leadSchema } from '../schemas/lead';
import { bookingSchema, invoiceSchema, totalsSchema } from './bookings';
import type { RouteTable } from './spec';

const memberSchema = z.object({ id, name: z.string() });

const agencySchema = z.object({
  id,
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
export const memberBookingSchema = bookingSchema.omit({ cancel_reason: true }).extend({
  invoices: z.array(
    invoiceSchema.pick({ id: true, number: true, amount: true, state: true, net: true, paid_at: true }),
  ),
});
export type MemberBooking = z.output<typeof memberBookingSchema>;

export const agencyDraft = z.object({ name: text(120), admin_agent_id: id });
export type AgencyDraft = z.output<typeof agencyDraft>;

export const agencyRoutes = {
  'GET /agency': {
    summary: "The admin's agency and its members",
    access: 'agency_admin',
    reply: agencySchema,
  },
  'GET /agency/leads': {
    summary: "The members' leads, newest first",
    access: 'agency_admin',
    query: pageQuery,
    reply: pageOf(memberLeadSchema),
  },
  'GET /agency/payouts': {
    summary: "The members' bookings and what is paid on them, newest first",
    access: 'agency_admin',
    query: pageQuery,
    reply: pageOf(memberBookingSchema).extend({ totals: totalsSchema }),
  },
  'GET /ops/agency-requests': {
    summary: 'Agents who named an agency and are not yet in one, oldest first',
    access: 'staff',
    query: pageQuery,
    reply: pageOf(requestSchema),
  },
  'DELETE /ops/agency-requests/{agent_id}': {
    summary: 'Decline a request to join an agency',
    access: 'staff',
    reply: nothing,
  },
  'GET /ops/agencies': {
    summary: 'Agencies by name',
    access: 'staff',
    query: pageQuery,
    reply: pageOf(agencySchema),
  },
  'POST /ops/agencies': {
    summary: 'Create an agency, with an agent who asked for one as its admin',
    access: 'staff',
    body: agencyDraft,
    reply: agencySchema,
    status: 201,
  },
  'PATCH /ops/agencies/{id}': {
    summary: 'Rename an agency or make a member its admin',
    access: 'staff',
    body: agencyDraft.partial(),
    reply: agencySchema,
  },
  'PUT /ops/agencies/{id}/members/{agent_id}': {
    summary: "Approve an agent's request to join an agency",
    access: 'staff',
    reply: agencySchema,
  },
  'DELETE /ops/agencies/{id}/members/{agent_id}': {
    summary: 'Remove a member from an agency',
    access: 'staff',
    reply: agencySchema,
  },
} satisfies RouteTable;
