import { z } from 'zod';
import { BUYER_STATES, MAX_AREAS, MAX_BUDGET, TIMINGS } from '../rules/buyers';
import { deskNote, enquiryOrigin } from './enquiry';
import { amount, configurationType, id, instant, optionalText, phone, text, versioned } from './fields';
import { buyerSchema } from './lead';

export const buyerNeeds = z.object({
  first_name: optionalText(60).optional(),
  budget_max: amount
    .max(MAX_BUDGET, 'This is too large for a budget')
    .nullish()
    .describe('Needed to qualify'),
  config_wanted: configurationType.nullish().describe('Needed to qualify'),
  areas: z.array(text(80)).max(MAX_AREAS, `Choose at most ${MAX_AREAS} areas`).optional(),
  timing: z.enum(TIMINGS).nullish(),
  city: optionalText(80).optional(),
});
export type BuyerNeeds = z.output<typeof buyerNeeds>;

export const newBuyer = buyerNeeds.extend({ phone, ...enquiryOrigin.shape });
export type NewBuyer = z.output<typeof newBuyer>;

export const buyerChange = buyerNeeds.extend({ phone: phone.optional(), handover_note: deskNote.optional() });
export type BuyerEdit = z.output<typeof buyerChange>;

export const enquirySchema = newBuyer.extend({
  consent: z.boolean().refine(Boolean, 'Tick the box, so that we may contact you'),
});

/** A platform buyer as the pre-sales desk sees them. */
export const platformBuyerSchema = buyerSchema.extend({
  ...versioned,
  areas: z.array(z.string()),
  timing: z.enum(TIMINGS).nullable(),
  state: z.enum(BUYER_STATES),
  set_aside_reason: z.string().nullable(),
  city: z.string(),
  consented_at: instant.nullable().describe('When they first agreed to be contacted'),
  consent_withdrawn_at: instant.nullable(),
  do_not_call: z.boolean(),
  call_due_at: instant.nullable().describe('Next buyer passes over them until then'),
  unanswered_calls: z.int().describe('In a row'),
  handover_note: z.string().nullable().describe('For the agent who takes the visit'),
  created_at: instant,
});
export type PlatformBuyer = z.output<typeof platformBuyerSchema>;

export const ratedBuyerSchema = platformBuyerSchema.extend({
  last_enquiry: z.object({ source: z.string(), enquired_at: instant, count: z.int() }).nullable(),
  caller: z
    .object({ id, name: z.string(), held_until: instant })
    .nullable()
    .describe('Who is calling them now'),
  readiness: z.int(),
  reasons: z.array(z.object({ points: z.int(), text: z.string() })),
});
export type RatedBuyer = z.output<typeof ratedBuyerSchema>;
