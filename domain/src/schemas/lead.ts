import { z } from 'zod';
import { LAKH } from '../rules/money';
import { LEAD_STAGES } from '../rules/stages';
import { BUYER_REQUESTS } from '../rules/visits';
import { id, instant, point, typedAmount } from './fields';

/** What a lead, offer or booking shows of its project. */
export const projectBriefSchema = point.extend({
  id,
  name: z.string(),
  developer: z.string(),
  locality: z.string(),
  score: z.int(),
  verified: z.boolean(),
  photo: z.string().nullable().describe('A path on this server'),
});
export type ProjectBrief = z.output<typeof projectBriefSchema>;

/** A buyer as an agent may see them: never with a phone number. */
export const buyerSchema = z.object({
  id,
  first_name: z.string(),
  masked_ref: z.string(),
  budget_max: z.int().nullable(),
  config_wanted: z.string().nullable(),
  source: z.enum(['platform', 'agent_own']),
});
export type Buyer = z.output<typeof buyerSchema>;

export const leadSchema = z.object({
  id,
  buyer_id: id,
  project_id: id,
  agent_id: id.nullable(),
  visit_slot_start: instant,
  visit_slot_end: instant,
  all_day: z.boolean().describe('No time is chosen yet, so the slot is the whole day'),
  est_earning: z.int(),
  stage: z.enum(LEAD_STAGES),
  lost_reason: z.string().nullable(),
  visit_pending: z
    .boolean()
    .describe("An agent holds the slot's visit, first or further, and it is not marked done"),
  visited_at: instant.nullable().describe('When the visit was marked done'),
  visit_confirmed: z.boolean().describe("Done with the buyer's code, or on staff's word"),
  visit_distance_m: z.int().nullable().describe('From the site, when the agent marked it done'),
  code_required: z.boolean().describe('The agent added this visit, so it counts only when confirmed'),
  buyer_request: z
    .enum(BUYER_REQUESTS)
    .nullable()
    .describe('Stands until the visit is moved, done or closed'),
  created_at: instant,
  buyer: buyerSchema,
  project: projectBriefSchema,
});
export type Lead = z.output<typeof leadSchema>;

/** A budget or a unit's value in a form. People type "85" and mean lakhs. */
export const typedHomePrice = typedAmount.refine(
  (value) => value >= LAKH,
  'Add L or Cr, such as 85 L or 1.2 Cr',
);
