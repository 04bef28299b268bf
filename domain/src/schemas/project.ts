import { z } from 'zod';
import { LAKH, toBasisPoints } from '../rules/money';
import { SCORE_FACTORS, type ScoreFactors } from '../rules/projects';
import { EXAMPLE_REGULATOR_ID, toRegulatorId } from '../rules/regulator';
import { amount, configurationType, day, id, instant, point, text, typed, versioned } from './fields';

const MAX_CONFIGURATIONS = 20;
export const HIGHEST_COMMISSION_PCT = 20;
const MARK = 'Use a whole number from 0 to 100';
const AREA = 'Use whole square feet, from 100 to 1,00,000';
const LATITUDE = 'Use a latitude in degrees, such as 12.9698';
const LONGITUDE = 'Use a longitude in degrees, such as 77.75';
export const MINIMUM_ABOVE_MAXIMUM = 'The minimum price is above the maximum';

const mark = z.int(MARK).min(0, MARK).max(100, MARK);
const price = amount.min(LAKH, 'This is under ₹1 lakh. Give the unit, as in 85 L, or the whole amount');
const filePath = z.string().describe('A path on this server');

const scoreFactors = z.object(
  Object.fromEntries(SCORE_FACTORS.map(({ key }) => [key, mark])) as Record<keyof ScoreFactors, typeof mark>,
);

export const configurationFields = {
  type: configurationType,
  carpet_sqft: z.int(AREA).min(100, AREA).max(100_000, AREA),
  price_min: price,
  price_max: price,
  sold_out: z.boolean().default(false),
};

const configurations = z
  .array(
    z
      .object(configurationFields)
      .refine((one) => one.price_min <= one.price_max, { error: MINIMUM_ABOVE_MAXIMUM, path: ['price_min'] }),
  )
  .min(1, 'Add at least one configuration')
  .max(MAX_CONFIGURATIONS, `Use at most ${MAX_CONFIGURATIONS} configurations`)
  .superRefine((all, context) =>
    all.forEach(({ type }, index) => {
      // A lead names only the type, so two of one type would leave its earning open.
      if (all.findIndex((other) => other.type === type) < index)
        context.addIssue({
          code: 'custom',
          path: [index, 'type'],
          message: `${type} is listed twice. List it once, with its whole price range`,
        });
    }),
  );

/** The rules of a project's fields, for the API, the console's form and the project sheet. */
export const projectFields = {
  name: text(200),
  developer: text(200),
  regulator_id: typed(toRegulatorId, `Use a Karnataka RERA number, such as ${EXAMPLE_REGULATOR_ID}`),
  locality: text(80),
  lat: z.number().min(-90, LATITUDE).max(90, LATITUDE),
  lng: z.number().min(-180, LONGITUDE).max(180, LONGITUDE),
  configurations,
  possession: day,
  commission_pct: z
    .number()
    .min(0.01, 'Use a commission above zero')
    .max(HIGHEST_COMMISSION_PCT, `Use a commission of at most ${HIGHEST_COMMISSION_PCT} %`)
    .refine((percent) => Math.abs(toBasisPoints(percent) - percent * 100) < 1e-6, 'Use at most two decimals'),
  score: mark,
  score_factors: scoreFactors,
};

export const newProjectSchema = z.object(projectFields).partial({ score: true, score_factors: true });
export type NewProject = z.output<typeof newProjectSchema>;

export const projectChangeSchema = z.object(projectFields).partial();
export type ProjectChange = z.output<typeof projectChangeSchema>;

const configurationSchema = z.object({
  type: z.string(),
  carpet_sqft: z.int(),
  price_min: z.int(),
  price_max: z.int(),
  sold_out: z.boolean(),
  est_earning: z.int(),
  price_per_sqft: z.int(),
});

const projectSchema = point.extend({
  id,
  name: z.string(),
  developer: z.string(),
  regulator_id: z.string(),
  verified: z.boolean(),
  score: z.int(),
  locality: z.string(),
  configurations: z.array(configurationSchema),
  possession: day,
  commission_pct: z.number(),
  photos: z.array(filePath),
});
export type Project = z.output<typeof projectSchema>;

export const listedProjectSchema = projectSchema.extend({
  cover: filePath.nullable().describe('The first photo, small'),
  saved: z.boolean(),
  matching: z
    .object({
      types: z.array(z.string()),
      price_min: z.int(),
      price_max: z.int(),
      earning_min: z.int(),
      earning_max: z.int(),
    })
    .describe('The configurations on sale that meet the filters; all of them if everything is sold out'),
  distance_km: z.number().nullable().describe('In a straight line, with `lat` and `lng` or `sort=distance`'),
});
export type ListedProject = z.output<typeof listedProjectSchema>;

const fullProjectSchema = projectSchema.extend({
  floor_plans: z.array(z.object({ path: filePath, type: z.string() })),
  brochure: filePath.nullable(),
  score_factors: scoreFactors.nullable(),
  rated_at: instant,
  priced_at: instant,
  verified_at: instant.nullable(),
  register: z
    .object({
      imported_at: instant,
      entry: z
        .object({ name: z.string(), promoter: z.string(), status: z.string(), approved: z.boolean() })
        .nullable()
        .describe('Null when the register lacks this number'),
    })
    .nullable()
    .describe("Null until the regulator's register is imported"),
});
export type FullProject = z.output<typeof fullProjectSchema>;

export const agentProjectSchema = fullProjectSchema.extend({
  configurations: z.array(
    configurationSchema.extend({
      locality_median_per_sqft: z
        .int()
        .nullable()
        .describe("Over the locality's verified flats, villas or plots. Null when no other project has one"),
    }),
  ),
  saved: z.boolean(),
});
export type AgentProject = z.output<typeof agentProjectSchema>;

const flagged = z.boolean().describe('Verified, but absent from the latest register');

export const staffRowSchema = projectSchema.extend({ flagged });

export const staffProjectSchema = fullProjectSchema.extend({
  ...versioned,
  flagged,
  verify_obstacle: z.string().nullable().describe('Why it cannot be verified now'),
  verifications: z
    .array(
      z.object({ verified: z.boolean(), staff_name: z.string(), reason: z.string(), created_at: instant }),
    )
    .describe('Newest first'),
});
export type StaffProject = z.output<typeof staffProjectSchema>;

const sheetProblem = z.object({
  row: z.int().describe('As the spreadsheet numbers it'),
  column: z.string(),
  message: z.string(),
});
export type SheetProblem = z.output<typeof sheetProblem>;

export const sheetOutcomeSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  changes: z
    .array(z.object({ row: z.int(), name: z.string(), created: z.boolean(), columns: z.array(z.string()) }))
    .describe('The first 200 projects that are new or differ, with the columns that differ'),
  errors: z.array(sheetProblem).describe('The first 1,000. With any, nothing is saved'),
  error_count: z.int(),
});
export type SheetOutcome = z.output<typeof sheetOutcomeSchema>;

export const registerOutcomeSchema = z.object({
  rows: z.int(),
  registered: z.int().describe('Approved, and a registration rather than an application'),
  skipped_rows: z.array(z.int()).describe('The first 100 rows that hold no RERA number'),
  unverified: z.int().describe('Projects that lose their verification'),
  flagged: z.int().describe('Verified projects that this register lacks'),
});
export type RegisterOutcome = z.output<typeof registerOutcomeSchema>;
