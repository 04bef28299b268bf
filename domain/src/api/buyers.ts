import { z } from 'zod';
import { BUYER_STATES, MAX_AGENTS_COUNTED } from '../rules/buyers';
import { REGISTRATION_STATES } from '../rules/registrations';
import { LEAD_STAGES } from '../rules/stages';
import {
  buyerChange,
  enquirySchema,
  newBuyer,
  platformBuyerSchema,
  ratedBuyerSchema,
} from '../schemas/buyer';
import {
  deskCallEntry,
  deskCallSchema,
  enquiryImportQuery,
  enquiryImportSchema,
  storedEnquirySchema,
} from '../schemas/enquiry';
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

const buyerDetailSchema = ratedBuyerSchema.extend({
  phone: z.string(),
  leads: z.array(leadSchema),
  enquiries: z.array(storedEnquirySchema).describe('The latest 50, newest first'),
  calls: z.array(deskCallSchema).describe('The latest 50, newest first'),
});
export type BuyerDetail = z.output<typeof buyerDetailSchema>;

const visitEntry = z.object({
  buyer_id: id,
  project_id: id,
  visit_slot_start: instant,
  visit_slot_end: instant,
  agent_id: id.optional().describe('An agent who holds this buyer: the visit goes to them, not to the queue'),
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

const staffRegistrationSchema = registrationSchema.extend({
  agent_name: z.string(),
  rejected_before_at: instant
    .nullable()
    .describe('While pending: when staff last rejected this client for this project'),
});
export type StaffRegistration = z.output<typeof staffRegistrationSchema>;

const ownRegistrationQuery = pageQuery.extend({
  q: optionalText(100).optional().describe("Part of the client's or the project's name"),
});
export type OwnRegistrationQuery = z.output<typeof ownRegistrationQuery>;

const registrationQuery = pageQuery.extend({
  state: z.enum(REGISTRATION_STATES).optional(),
  q: optionalText(100).optional().describe("Words from the client's, the agent's or the project's name"),
});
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
  'POST /ops/buyers/import': {
    summary: 'Import enquiries from a file',
    access: 'staff',
    roles: ['pre-sales'],
    query: enquiryImportQuery,
    uploadMb: 20,
    reply: enquiryImportSchema,
  },
  'GET /ops/enquiry-sources': {
    summary: 'The sources that files were imported for',
    access: 'staff',
    roles: ['pre-sales'],
    shows: ['buyers'],
    reply: z.object({ sources: z.array(z.string()) }),
  },
  'POST /ops/buyers/next': {
    summary: 'Take the best buyer who is due for a call, or the one whom the caller has already',
    access: 'staff',
    roles: ['pre-sales'],
    reply: z.object({ buyer: buyerDetailSchema.nullable() }),
  },
  'POST /ops/buyers/{id}/calls': {
    summary: 'Record a call to a buyer',
    access: 'staff',
    roles: ['pre-sales'],
    body: deskCallEntry,
    reply: platformBuyerSchema,
  },
  'POST /ops/buyers/{id}/allow-calls': {
    summary: 'Put a buyer back among the new, who has asked to be called again',
    access: 'staff',
    roles: ['pre-sales'],
    reply: platformBuyerSchema,
  },
  'GET /ops/buyers/{id}': {
    summary: 'A buyer with their phone, enquiries, calls and visits',
    access: 'staff',
    roles: ['pre-sales', 'dispatch'],
    shows: ['buyers', 'projects', 'leads'],
    reply: buyerDetailSchema,
  },
  'PUT /ops/buyers/{id}': {
    summary: "Replace a buyer's needs. Their name, phone, city and handover note change only if sent",
    access: 'staff',
    roles: ['pre-sales'],
    body: buyerChange.extend(ifVersion),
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
    summary:
      "The city's verified projects with the buyer's configuration in budget, their areas first, then by score",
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
