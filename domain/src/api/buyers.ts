import { z } from 'zod';
import { BUYER_STATES, MAX_AGENTS_COUNTED } from '../rules/buyers';
import { REGISTRATION_STATES } from '../rules/registrations';
import { LEAD_STAGES } from '../rules/stages';
import { buyerNeeds, enquirySchema, newBuyer, platformBuyerSchema, ratedBuyerSchema } from '../schemas/buyer';
import {
  day,
  id,
  ifVersion,
  instant,
  nothing,
  optionalText,
  pageOf,
  pageQuery,
  phone,
  reasonEntry,
  text,
} from '../schemas/fields';
import { leadSchema, projectBriefSchema } from '../schemas/lead';
import type { RouteTable } from './spec';

const buyerQuery = pageQuery.extend({
  state: z.enum(BUYER_STATES).optional(),
  q: optionalText(100).optional().describe('A phone number, a reference, or the start of a name'),
});
export type BuyerQuery = z.output<typeof buyerQuery>;

const visitEntry = z.object({
  buyer_id: id,
  project_id: id,
  visit_slot_start: instant,
  visit_slot_end: instant,
});
export type VisitEntry = z.output<typeof visitEntry>;

const suggestionSchema = z.object({
  project: projectBriefSchema,
  price_min: z.int(),
  price_max: z.int(),
  in_wanted_area: z.boolean(),
  agents_in_reach: z
    .int()
    .describe(
      `Taking leads, and within reach by the straight-line drive time. It stops at ${MAX_AGENTS_COUNTED}`,
    ),
});
export type Suggestion = z.output<typeof suggestionSchema>;

export const newRegistration = z.object({
  buyer_name: text(100),
  buyer_phone: phone,
  project_id: id,
  expected_visit: day,
});
export type NewRegistration = z.output<typeof newRegistration>;

const registrationSchema = z.object({
  id,
  agent_id: id,
  buyer_name: z.string(),
  buyer_phone: z.string().describe('Masked for agents'),
  project_id: id,
  expected_visit: day,
  state: z.enum(REGISTRATION_STATES),
  valid_until: day.nullable().describe('The last day on which it holds'),
  lead_id: id.nullable(),
  lead_stage: z.enum(LEAD_STAGES).nullable(),
  regulator_agent_id: z.string().nullable().describe("The platform's number, while accepted"),
  created_at: instant,
  project: projectBriefSchema,
});
export type ClientRegistration = z.output<typeof registrationSchema>;

const staffRegistrationSchema = registrationSchema.extend({ agent_name: z.string() });
export type StaffRegistration = z.output<typeof staffRegistrationSchema>;

const ownRegistrationQuery = pageQuery.extend({
  q: optionalText(100).optional().describe("Part of the client's or the project's name"),
});
export type OwnRegistrationQuery = z.output<typeof ownRegistrationQuery>;

const registrationQuery = pageQuery.extend({ state: z.enum(REGISTRATION_STATES).optional() });
export type RegistrationQuery = z.output<typeof registrationQuery>;

export const buyerRoutes = {
  'POST /enquiries': {
    summary: 'Enquire about a home. The reply is the same for a known phone',
    access: 'public',
    body: enquirySchema,
    reply: nothing,
    hourlyLimit: 30,
  },
  'GET /ops/buyers': {
    summary: 'Platform buyers: new ones by readiness, any other list newest first',
    access: 'staff',
    roles: ['pre-sales'],
    shows: ['buyers', 'projects'],
    query: buyerQuery,
    reply: pageOf(ratedBuyerSchema),
  },
  'POST /ops/buyers': {
    summary: 'Add a buyer',
    access: 'staff',
    roles: ['pre-sales'],
    body: newBuyer,
    reply: platformBuyerSchema,
    status: 201,
  },
  'GET /ops/buyers/{id}': {
    summary: 'A buyer with their phone and visits',
    access: 'staff',
    roles: ['pre-sales', 'dispatch'],
    shows: ['buyers', 'projects', 'leads'],
    reply: ratedBuyerSchema.extend({ phone: z.string(), leads: z.array(leadSchema) }),
  },
  'PUT /ops/buyers/{id}': {
    summary: "Change a buyer's name and needs",
    access: 'staff',
    roles: ['pre-sales'],
    body: buyerNeeds.extend(ifVersion),
    reply: platformBuyerSchema,
  },
  'POST /ops/buyers/{id}/qualify': {
    summary: 'Qualify a buyer',
    access: 'staff',
    roles: ['pre-sales'],
    reply: platformBuyerSchema,
  },
  'POST /ops/buyers/{id}/set-aside': {
    summary: 'Set a buyer aside',
    access: 'staff',
    roles: ['pre-sales'],
    body: reasonEntry,
    reply: platformBuyerSchema,
  },
  'GET /ops/buyers/{id}/suggestions': {
    summary: "Verified projects with the buyer's configuration in budget, their areas first, then by score",
    access: 'staff',
    roles: ['pre-sales'],
    shows: ['buyers', 'projects', 'queue'],
    query: pageQuery,
    reply: pageOf(suggestionSchema),
  },
  'POST /ops/leads': {
    summary: 'Book a site visit',
    access: 'staff',
    roles: ['pre-sales'],
    body: visitEntry,
    reply: leadSchema,
    status: 201,
  },

  'GET /registrations': {
    summary: "The agent's own clients, newest first",
    access: 'agent',
    shows: ['registrations', 'leads', 'settings'],
    query: ownRegistrationQuery,
    reply: pageOf(registrationSchema),
  },
  'POST /registrations': {
    summary: 'Register an own client. A duplicate is stored too, with its state',
    access: 'agent',
    body: newRegistration,
    reply: registrationSchema,
    status: 201,
  },
  'GET /ops/registrations': {
    summary: 'Registrations: pending ones oldest first, any other list newest first',
    access: 'staff',
    roles: ['pre-sales'],
    shows: ['agents', 'registrations', 'leads', 'settings'],
    query: registrationQuery,
    reply: pageOf(staffRegistrationSchema),
  },
  'POST /ops/registrations/{id}/accept': {
    summary: 'Accept a registration',
    access: 'staff',
    roles: ['pre-sales'],
    reply: staffRegistrationSchema,
  },
  'POST /ops/registrations/{id}/reject': {
    summary: 'Reject a registration as a duplicate',
    access: 'staff',
    roles: ['pre-sales'],
    reply: staffRegistrationSchema,
  },
} satisfies RouteTable;
