import { z } from 'zod';
import { GST_BASES, LONGEST_LOAN_YEARS } from '../rules/costSheet';
import { MAX_RUPEES, toBasisPoints } from '../rules/money';
import { amount, day } from './fields';

const MAX_SLABS = 5;
const DOWN_PAYMENT = 'Use a whole percentage from 0 to 100';
const YEARS = `Use whole years, from 1 to ${LONGEST_LOAN_YEARS}`;
const AREA = 'Use whole square metres, up to 1,000';

function percent(most: number): z.ZodNumber {
  const range = `Use a percentage from 0 to ${most}`;
  return z
    .number(range)
    .min(0, range)
    .max(most, range)
    .refine((value) => Math.abs(toBasisPoints(value) - value * 100) < 1e-6, 'Use at most two decimals');
}

export const stampDutySlabSchema = z.object({ up_to: amount, pct: percent(20) });

export const costRatesSchema = z.object({
  as_of: day.describe('The day on which these rates were known to hold'),
  stamp_duty_pct: percent(20),
  flat_slabs: z
    .array(stampDutySlabSchema)
    .max(MAX_SLABS, `Use at most ${MAX_SLABS} slabs`)
    .superRefine((slabs, context) =>
      slabs.forEach(({ up_to }, index) => {
        if (up_to <= (slabs[index - 1]?.up_to ?? 0))
          context.addIssue({
            code: 'custom',
            path: [index, 'up_to'],
            message: 'Use a price above the slab before',
          });
      }),
    )
    .describe('Lower stamp duty on the whole price of a cheaper flat, cheapest first'),
  cess_pct: percent(50).describe('Of the stamp duty'),
  surcharge_pct: percent(50).describe('Of the stamp duty'),
  registration_pct: percent(10),
  gst_pct: percent(30).describe('On a home under construction'),
  affordable_gst_pct: percent(30),
  affordable_price_max: amount,
  affordable_carpet_sqm: z.int(AREA).min(1, AREA).max(1000, AREA),
  loan_rate_pct: percent(30).describe('The yearly interest that a cost sheet starts with'),
});
export type CostRates = z.output<typeof costRatesSchema>;

/** What an agent chooses for one buyer. */
export const costTermsSchema = z.object({
  price: amount,
  other_charges: z.int('Use whole rupees').min(0).max(MAX_RUPEES, 'This amount is too large'),
  down_payment_pct: z.int(DOWN_PAYMENT).min(0, DOWN_PAYMENT).max(100, DOWN_PAYMENT).describe('Of the price'),
  loan_rate_pct: percent(30),
  loan_years: z.int(YEARS).min(1, YEARS).max(LONGEST_LOAN_YEARS, YEARS),
});
export type CostTerms = z.output<typeof costTermsSchema>;

export const costSheetSchema = costTermsSchema.extend({
  label: z.string().describe("The configuration's"),
  carpet_sqft: z.int(),
  rates_as_of: day,
  stamp_duty_pct: z.number(),
  stamp_duty: z.int(),
  cess_and_surcharge: z.int(),
  registration_pct: z.number(),
  registration: z.int(),
  gst_basis: z.enum(GST_BASES),
  gst_pct: z.number(),
  gst: z.int(),
  total: z.int(),
  loan: z.int(),
  own_funds: z.int().describe('The total less the loan'),
  emi: z.int(),
});
export type CostSheet = z.output<typeof costSheetSchema>;
