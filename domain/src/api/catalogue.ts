import { z } from 'zod';
import { BUCKET_COUNT, DIGEST_LENGTH } from '../rules/catalogue';
import { costRatesSchema, costTermsSchema } from '../schemas/costSheet';
import { id, ifVersion, text, versioned } from '../schemas/fields';
import { messageSchema } from '../schemas/leadWork';
import { listedProjectSchema } from '../schemas/project';
import type { RouteTable } from './spec';

const MAX_KEPT = 10;

const catalogueQuery = z.object({
  digests: z
    .string()
    .length(BUCKET_COUNT * DIGEST_LENGTH)
    .optional()
    .describe(
      `The digests of all ${BUCKET_COUNT} buckets in order, joined. Dashes stand for one that is not held`,
    ),
  keep: z
    .union([z.string(), z.array(z.string())])
    .transform((given) => [given].flat())
    .pipe(z.array(id).max(MAX_KEPT))
    .optional()
    .describe('Projects to include besides the best and the saved ones'),
});
export type CatalogueQuery = z.output<typeof catalogueQuery>;

const bucketSchema = z.object({
  index: z.int(),
  digest: z.string(),
  cards: z
    .array(listedProjectSchema.omit({ cover: true, saved: true, matching: true, distance_km: true }))
    .describe('Each with its first photo only'),
});
export type Bucket = z.output<typeof bucketSchema>;

const projectCardDraft = z.object({
  id: id.describe("The message's. Made by the phone, so that sending it twice stores it once"),
  project_id: id,
  cost_sheet: costTermsSchema.extend({ label: text(200).describe("The configuration's") }).optional(),
});
export type ProjectCardDraft = z.output<typeof projectCardDraft>;

const cityRatesSchema = z.object({ city: z.string(), rates: costRatesSchema.nullable(), ...versioned });
export type CityRates = z.output<typeof cityRatesSchema>;

export const catalogueRoutes = {
  'GET /catalogue': {
    summary: "What has changed in the phone's copy of its city's verified projects",
    access: 'agent',
    shows: ['projects', 'settings'],
    query: catalogueQuery,
    reply: z.object({
      buckets: z.array(bucketSchema).describe('Those that differ. Each replaces the one held'),
      more: z.boolean().describe('Others differ too, so ask again'),
      total: z.int().describe("The city's verified projects. A large city has more than the buckets hold"),
      saved: z.array(id),
      cost_rates: costRatesSchema.nullable(),
    }),
  },
  'POST /leads/{id}/project-cards': {
    summary: "Send a verified project, with a cost sheet if wanted, into a lead's chat",
    access: 'agent',
    body: projectCardDraft,
    reply: messageSchema,
    status: 201,
  },
  'GET /ops/cost-rates': {
    summary: "Each city's rates for cost sheets",
    access: 'staff',
    roles: ['projects'],
    shows: ['settings'],
    reply: z.object({ cities: z.array(cityRatesSchema) }),
  },
  'PUT /ops/cost-rates': {
    summary: "Set a city's rates for cost sheets",
    access: 'staff',
    roles: ['projects'],
    body: costRatesSchema.extend({ city: text(80), ...ifVersion }),
    reply: cityRatesSchema,
  },
} satisfies RouteTable;
