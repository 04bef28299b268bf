import { z } from 'zod';
import { MAX_RUPEES } from '../rules/money';
import { PROJECT_SORTS } from '../rules/projects';
import {
  configurationType,
  day,
  id,
  ifVersion,
  instant,
  nothing,
  optionalText,
  pageOf,
  pageQuery,
  point,
  reasonEntry,
  text,
} from '../schemas/fields';
import {
  agentProjectSchema,
  listedProjectSchema,
  newProjectSchema,
  projectChangeSchema,
  projectReasons,
  registerOutcomeSchema,
  sheetOutcomeSchema,
  staffProjectSchema,
  staffRowSchema,
} from '../schemas/project';
import type { RouteTable } from './spec';

const numeric = z.coerce.number<number>('Use a number');
const latitude = numeric.pipe(point.shape.lat).optional();
const longitude = numeric.pipe(point.shape.lng).optional();
const priceLimit = numeric.int('Use whole rupees').min(0).max(MAX_RUPEES).optional();
const flag = z.stringbool('Use true or false').optional();

function repeatable(item: z.ZodType<string, string>): z.ZodOptional<z.ZodType<string[], string | string[]>> {
  return z
    .union([z.string(), z.array(z.string())])
    .transform((given) => [given].flat())
    .pipe(z.array(item).max(100))
    .optional();
}

const browseQuery = z.object({
  q: optionalText(100).optional().describe('Words of the name, developer or locality'),
  locality: repeatable(text(80)),
  config: repeatable(configurationType),
  price_min: priceLimit,
  price_max: priceLimit,
  score_min: numeric.int().min(0).max(100).optional(),
  possession_by: day.optional().describe('Possession on or before this day'),
  saved: flag.describe("Only the agent's saved projects"),
  sort: z
    .enum(PROJECT_SORTS)
    .default('score')
    .describe(
      "`distance` is from `lat` and `lng`, or else the agent's last location, or else the city's centre",
    ),
  lat: latitude,
  lng: longitude,
  south: latitude,
  north: latitude,
  west: longitude,
  east: longitude,
});
export type BrowseQuery = z.output<typeof browseQuery>;

const staffQuery = pageQuery.extend({
  q: optionalText(100).optional().describe('Words of the name, developer, locality or RERA number'),
  state: z
    .enum(['all', 'verified', 'unverified', 'flagged', 'ending', 'undated', 'old_prices'])
    .default('all')
    .describe(
      'Of verified projects, `flagged` are absent from the register, `ending` are valid for at most 30 more days, and `undated` have no end date. `old_prices` are over 60 days old',
    ),
});
export type StaffProjectQuery = z.output<typeof staffQuery>;

// Strict, because a misspelt preview must not become an import.
const importQuery = z.strictObject({ dry_run: flag.describe('Only report what would happen') });

const facet = z.array(z.object({ name: z.string(), count: z.int() }));

export const projectRoutes = {
  'GET /projects': {
    summary: "The verified projects of the agent's city",
    access: 'agent',
    shows: ['projects'],
    query: browseQuery.extend(pageQuery.shape),
    reply: pageOf(listedProjectSchema).extend({ total: z.int() }),
  },
  'GET /projects/map': {
    summary: 'The first 200 of the same results, for pins',
    access: 'agent',
    shows: ['projects'],
    query: browseQuery,
    reply: z.object({ items: z.array(listedProjectSchema), total: z.int() }),
  },
  'GET /projects/facets': {
    summary: 'The localities and configurations on offer, each with its number of projects',
    access: 'agent',
    shows: ['projects'],
    reply: z.object({ localities: facet, configurations: facet, total: z.int() }),
  },
  'GET /projects/{id}': {
    summary: "A verified project, or the project of one of the agent's leads",
    access: 'agent',
    shows: ['projects', 'leads'],
    reply: agentProjectSchema,
  },
  'PUT /projects/{id}/saved': { summary: 'Save a project', access: 'agent', reply: nothing },
  'DELETE /projects/{id}/saved': { summary: 'Forget a saved project', access: 'agent', reply: nothing },
  'GET /project-files/{name}': {
    summary: 'A photo, floor plan or brochure. Its address never shows anything else',
    access: 'public',
    reply: 'raw',
  },
  'GET /ops/projects': {
    summary: 'All projects, by name',
    access: 'staff',
    roles: 'any',
    shows: ['projects'],
    query: staffQuery,
    reply: pageOf(staffRowSchema),
  },
  'POST /ops/projects': {
    summary: 'Create a project',
    access: 'staff',
    roles: ['projects'],
    body: newProjectSchema,
    reply: staffProjectSchema,
    status: 201,
  },
  'GET /ops/projects/{id}': {
    summary: 'A project, with its verifications',
    access: 'staff',
    roles: ['projects'],
    shows: ['projects'],
    reply: staffProjectSchema,
  },
  'PATCH /ops/projects/{id}': {
    summary: 'Edit or rate a project',
    access: 'staff',
    roles: ['projects'],
    body: projectChangeSchema.extend(ifVersion),
    reply: staffProjectSchema,
  },
  'POST /ops/projects/{id}/verify': {
    summary: 'Verify a project',
    access: 'staff',
    roles: ['projects'],
    body: z.object({ checked_with_regulator: z.boolean().optional() }),
    reply: staffProjectSchema,
  },
  'POST /ops/projects/verify': {
    summary: 'Verify many projects. Those that cannot be are left as they are',
    access: 'staff',
    roles: ['projects'],
    body: z.object({
      project_ids: z.array(id).min(1, 'Choose a project').max(1000, 'Choose at most 1,000 projects'),
      checked_with_regulator: z.boolean().optional(),
    }),
    reply: z.object({ verified: z.int(), refused: projectReasons }),
  },
  'POST /ops/projects/{id}/confirm-prices': {
    summary: "Confirm that a project's prices hold today",
    access: 'staff',
    roles: ['projects'],
    body: z.object(ifVersion),
    reply: staffProjectSchema,
  },
  'POST /ops/projects/{id}/unverify': {
    summary: "Take back a project's verification",
    access: 'staff',
    roles: ['projects'],
    body: reasonEntry,
    reply: staffProjectSchema,
  },
  'POST /ops/projects/{id}/pictures': {
    summary: 'Add a photo or a floor plan',
    access: 'staff',
    roles: ['projects'],
    query: z.object({
      floor_plan: configurationType.optional().describe('The configuration that it is a plan of'),
    }),
    uploadMb: 20,
    reply: staffProjectSchema,
  },
  'PUT /ops/projects/{id}/photo-order': {
    summary: "Order a project's photos",
    access: 'staff',
    roles: ['projects'],
    body: z.object({ photos: z.array(text(200)).describe('All of them, the cover first') }),
    reply: staffProjectSchema,
  },
  'PUT /ops/projects/{id}/brochure': {
    summary: 'Set the brochure',
    access: 'staff',
    roles: ['projects'],
    uploadMb: 20,
    reply: staffProjectSchema,
  },
  'DELETE /ops/projects/{id}/files/{name}': {
    summary: 'Remove a photo, floor plan or brochure',
    access: 'staff',
    roles: ['projects'],
    reply: staffProjectSchema,
  },
  'POST /ops/projects/import': {
    summary: 'Import a project sheet',
    access: 'staff',
    roles: ['projects'],
    query: importQuery,
    uploadMb: 20,
    reply: sheetOutcomeSchema,
  },
  'GET /ops/register': {
    summary: "The last import of the regulator's register, if any",
    access: 'staff',
    roles: ['projects'],
    shows: ['projects'],
    reply: z.object({
      latest: z.object({ imported_at: instant, rows: z.int(), registered: z.int() }).nullable(),
    }),
  },
  'POST /ops/register/import': {
    summary: "Import the regulator's register",
    access: 'staff',
    roles: ['projects'],
    query: importQuery,
    uploadMb: 20,
    reply: registerOutcomeSchema,
  },
} satisfies RouteTable;
