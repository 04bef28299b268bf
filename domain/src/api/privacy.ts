import { z } from 'zod';
import { nothing } from '../schemas/fields';
import type { RouteTable } from './spec';

export const privacyRoutes = {
  'GET /privacy': {
    summary: 'What the privacy notice takes from the settings. Null where they are not filled in',
    access: 'public',
    reply: z.object({
      legal_name: z.string().nullable(),
      address: z.string().nullable(),
      privacy_email: z.string().nullable(),
      retention_months: z.int(),
    }),
  },
  'POST /buyer/withdraw-consent': {
    summary: "Withdraw consent to be contacted. The buyer's open leads close, and their links stop working",
    access: 'buyer',
    reply: nothing,
  },
  'DELETE /ops/buyers/{id}': {
    summary: 'Erase a buyer who has no open lead or unpaid booking',
    access: 'staff',
    roles: ['pre-sales'],
    reply: nothing,
  },
} satisfies RouteTable;
