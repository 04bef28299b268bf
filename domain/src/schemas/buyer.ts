import { z } from 'zod';
import { CRORE } from '../rules/money';
import { BUYER_STATES, TIMINGS } from '../rules/buyers';
import { amount, configurationType, instant, phone, text, versioned } from './fields';
import { buyerSchema } from './lead';

export const buyerNeeds = z.object({
  first_name: text(60),
  // Agents read it, and no mobile number typed here by mistake is this small.
  budget_max: amount.max(500 * CRORE, 'This is too large for a budget'),
  config_wanted: configurationType,
  areas: z.array(text(80)).max(25, 'Choose at most 25 areas').optional(),
  timing: z.enum(TIMINGS).nullish(),
});
export type BuyerNeeds = z.output<typeof buyerNeeds>;

export const newBuyer = buyerNeeds.extend({ phone });
export type NewBuyer = z.output<typeof newBuyer>;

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
  consented_at: instant.nullable().describe('When they agreed on the enquiry page to be contacted'),
  created_at: instant,
});
export type PlatformBuyer = z.output<typeof platformBuyerSchema>;

export const ratedBuyerSchema = platformBuyerSchema.extend({
  readiness: z.int(),
  reasons: z.array(z.object({ points: z.int(), text: z.string() })),
});
export type RatedBuyer = z.output<typeof ratedBuyerSchema>;
