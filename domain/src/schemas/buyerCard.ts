import { z } from 'zod';
import { costSheetSchema } from './costSheet';
import { day, id, instant } from './fields';

/** A project as a buyer is shown it. It must never gain an earning or the commission. */
export const buyerCardSchema = z.object({
  id,
  name: z.string(),
  developer: z.string(),
  locality: z.string(),
  regulator_id: z.string(),
  possession: day,
  priced_at: instant,
  configurations: z.array(
    z.object({
      label: z.string(),
      carpet_sqft: z.int(),
      price_min: z.int(),
      price_max: z.int(),
      sold_out: z.boolean(),
    }),
  ),
  map_link: z.string(),
  cost_sheet: costSheetSchema.nullable(),
  verified: z
    .boolean()
    .describe('As it is now, like the photos and the brochure. The rest is as it was sent'),
  photos: z.array(z.string()),
  brochure: z.string().nullable(),
});
export type BuyerCard = z.output<typeof buyerCardSchema>;
