import { z } from 'zod';
import { BUYER_STATES, MOST_AGENTS_COUNTED } from '../presales';
import { buyerNeeds, deskBuyerSchema, enquirySchema, newBuyer, ratedBuyerSchema } from '../schemas/buyer';
import { id, instant, nothing, optionalText, pageOf, pageQuery, reasonEntry } from '../schemas/fields';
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
      `Taking leads, and within reach by the straight-line drive time. It stops at ${MOST_AGENTS_COUNTED}`,
    ),
});
export type Suggestion = z.output<typeof suggestionSchema>;

export const presalesRoutes = {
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
    query: buyerQuery,
    reply: pageOf(ratedBuyerSchema),
  },
  'POST /ops/buyers': {
    summary: 'Add a buyer',
    access: 'staff',
    body: newBuyer,
    reply: deskBuyerSchema,
    status: 201,
  },
  'GET /ops/buyers/{id}': {
    summary: 'A buyer with their phone and visits',
    access: 'staff',
    reply: ratedBuyerSchema.extend({ phone: z.string(), leads: z.array(leadSchema) }),
  },
  'PUT /ops/buyers/{id}': {
    summary: "Change a buyer's name and needs",
    access: 'staff',
    body: buyerNeeds,
    reply: deskBuyerSchema,
  },
  'POST /ops/buyers/{id}/qualify': { summary: 'Qualify a buyer', access: 'staff', reply: deskBuyerSchema },
  'POST /ops/buyers/{id}/set-aside': {
    summary: 'Set a buyer aside',
    access: 'staff',
    body: reasonEntry,
    reply: deskBuyerSchema,
  },
  'GET /ops/buyers/{id}/suggestions': {
    summary: "Verified projects with the buyer's configuration in budget, their areas first, then by score",
    access: 'staff',
    query: pageQuery,
    reply: pageOf(suggestionSchema),
  },
  'POST /ops/leads': {
    summary: 'Book a site visit',
    access: 'staff',
    body: visitEntry,
    reply: leadSchema,
    status: 201,
  },
} satisfies RouteTable;
