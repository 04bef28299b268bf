import { z } from 'zod';
import { TEXT_KINDS } from '../rules/texts';
import { id, instant, nothing, pageOf, pageQuery } from '../schemas/fields';
import type { RouteTable } from './spec';

const kind = z.enum(TEXT_KINDS);

const failedTextSchema = z.object({
  id,
  kind,
  created_at: instant,
  problem: z
    .enum(['unsent', 'unconfirmed', 'rejected', 'undelivered', 'unreported'])
    .describe('An unconfirmed or unreported text may have arrived'),
  reason: z.string().nullable().describe("Kannel's or the operator's error code"),
  phone_ending: z.string(),
  name: z.string().nullable().describe("The buyer's or the agent's"),
  lead_id: id.nullable(),
});
export type FailedText = z.output<typeof failedTextSchema>;

const missingIdsSchema = z.object({ entity: z.boolean(), kinds: z.array(kind) });
export type MissingIds = z.output<typeof missingIdsSchema>;

export const textRoutes = {
  'GET /ops/texts/failed': {
    summary: "The past week's SMS that failed or may have, latest first",
    access: 'staff',
    roles: ['pre-sales', 'dispatch'],
    shows: ['agents', 'buyers', 'leads'],
    query: pageQuery,
    reply: pageOf(failedTextSchema),
  },
  'GET /ops/texts/missing-ids': {
    summary: 'Which of the ids that Indian operators require are not in the settings',
    access: 'staff',
    roles: ['pre-sales', 'dispatch'],
    shows: [],
    reply: missingIdsSchema,
  },
  'GET /texts/{id}/report': {
    summary: "Kannel's delivery report",
    access: 'signed_link',
    query: z.object({
      status: z.coerce.number().int().min(0).max(255).describe("Kannel's %d"),
      reply: z.string().default('').describe("Kannel's %A"),
    }),
    reply: nothing,
  },
} satisfies RouteTable;
