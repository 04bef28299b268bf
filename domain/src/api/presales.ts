import { z } from 'zod';
import { amount, configurationType, id, instant, phone, text } from '../schemas/fields';
import { buyerSchema, leadSchema } from '../schemas/lead';
import type { RouteTable } from './spec';

export const buyerEntry = z.object({
  first_name: text(60),
  phone,
  budget_max: amount,
  config_wanted: configurationType,
});
export type BuyerEntry = z.output<typeof buyerEntry>;

const deskBuyerSchema = buyerSchema.extend({
  phone: z.string(),
  qualified_at: instant.nullable(),
  created_at: instant,
});
export type DeskBuyer = z.output<typeof deskBuyerSchema>;

const visitEntry = z.object({
  buyer_id: id,
  project_id: id,
  visit_slot_start: instant,
  visit_slot_end: instant,
});
export type VisitEntry = z.output<typeof visitEntry>;

export const presalesRoutes = {
  'POST /ops/buyers': {
    summary: 'Add a buyer',
    access: 'staff',
    body: buyerEntry,
    reply: deskBuyerSchema,
    status: 201,
  },
  'POST /ops/buyers/{id}/qualify': { summary: 'Qualify a buyer', access: 'staff', reply: deskBuyerSchema },
  'POST /ops/leads': {
    summary: 'Book a site visit',
    access: 'staff',
    body: visitEntry,
    reply: leadSchema,
    status: 201,
  },
} satisfies RouteTable;
