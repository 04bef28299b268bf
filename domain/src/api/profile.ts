import { z } from 'zod';
import { agentSchema, MUTABLE_KINDS, onboardingSchema, oneTimeCode } from '../schemas/agent';
import { nothing } from '../schemas/fields';
import type { RouteTable } from './spec';

export const profileChange = onboardingSchema
  .omit({ city: true })
  .extend({
    muted_kinds: z.array(z.enum(MUTABLE_KINDS)).max(20),
    code: oneTimeCode.describe('From POST /auth/otp; needed to change the PAN or the bank details'),
  })
  .partial();
export type ProfileChange = z.output<typeof profileChange>;

export const profileRoutes = {
  'PATCH /me': {
    summary: 'Change the fields that are sent',
    access: 'agent',
    body: profileChange,
    reply: agentSchema,
  },
  'DELETE /me': {
    summary: 'Delete the account. A 409, DELETION_BLOCKED or FORFEIT_NEEDED, lists what stands in the way',
    access: 'agent',
    query: z.object({
      forfeit: z
        .enum(['true', 'false'])
        .optional()
        .describe('Gives up the commission on bookings that are neither paid nor cancelled'),
    }),
    reply: nothing,
  },
} satisfies RouteTable;
