import { z } from 'zod';
import { labelKey, readUnitType } from '../rules/configurations';
import { LAKH, toBasisPoints } from '../rules/money';
import { SCORE_FACTORS, type ScoreFactors } from '../rules/projects';
import { EXAMPLE_REGULATOR_ID, toRegulatorId } from '../rules/regulator';
import { amount, day, id, instant, point, text, typed, versioned } from './fields';

export const MAX_CONFIGURATIONS = 50;
export const TOO_MANY_CONFIGURATIONS = `A project has at most ${MAX_CONFIGURATIONS} configurations`;
export const HIGHEST_COMMISSION_PCT = 20;
const MARK = 'Use a whole number from 0 to 100';
const AREA = 'Use whole square feet, from 100 to 1,00,000';
const PAYOUT_DAYS = 'Use whole days, from 0 to 365';
const LATITUDE = 'Use a latitude in degrees, such as 12.9698';
const LONGITUDE = 'Use a longitude in degrees, such as 77.75';
export const MINIMUM_ABOVE_MAXIMUM = 'The minimum price is above the maximum';

const mark = z.int(MARK).min(0, MARK).max(100, MARK);
const price = amount.min(LAKH, 'This is under ₹1 lakh. Give the unit, as in 85 L, or the whole amount');
const filePath = z.string().describe('A path on this server');

const scoreFactors = z.object(
  Object.fromEntries(SCORE_FACTORS.map(({ key }) => [key, mark])) as Record<keyof ScoreFactors, typeof mark>,
);

/** A configuration's name as typed, with the type that it names. */
const named = text(80).transform((label, context) => {
  const reading = readUnitType(label);
  if ('type' in reading) return { label, type: reading.type };
  context.addIssue({ code: 'custom', message: reading.problem });
  return z.NEVER;
});

export const configurationFields = {
  label: named,
  carpet_sqft: z.int(AREA).min(100, AREA).max(100_000, AREA),
  price_min: price,
  price_max: price,
  sold_out: z.boolean().default(false),
};

export const listedTwice = (label: string): string =>
  `${label} is listed twice. Name what sets each apart, as in “${label} Large”`;

const configurations = z
  .array(
    z
      .object({
        ...configurationFields,
        label: named.optional().describe('As the developer lists it, such as "3 BHK + 2 Toilet"'),
        type: named.optional().describe('Read from the label. Sent alone, it is the label too'),
      })
      .refine((one) => one.price_min <= one.price_max, { error: MINIMUM_ABOVE_MAXIMUM, path: ['price_min'] }),
  )
  .min(1, 'Add at least one configuration')
  .max(MAX_CONFIGURATIONS, TOO_MANY_CONFIGURATIONS)
  .transform((all, context) => {
    const keys = new Set<string>();
    return all.map(({ label, type, ...unit }, index) => {
      function refuse(message: string): never {
        context.addIssue({ code: 'custom', path: [index, type && !label ? 'type' : 'label'], message });
        return z.NEVER;
      }
      const name = label ?? type;
      if (!name) return refuse('This is required');
      if (type && type.type !== name.type)
        return refuse(`This names ${name.type}, but the type is ${type.type}`);
      // A sheet finds a configuration by its label.
      if (keys.has(labelKey(name.label))) return refuse(listedTwice(name.label));
      keys.add(labelKey(name.label));
      return { ...name, ...unit };
    });
  });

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
  rera_valid_until: day.nullable(),
  completed: z.boolean(),
  payout_days: z.int(PAYOUT_DAYS).min(0, PAYOUT_DAYS).max(365, PAYOUT_DAYS).nullable(),
};

export const newProjectSchema = z
  .object(projectFields)
  .partial({ score: true, score_factors: true, rera_valid_until: true, completed: true, payout_days: true });
export type NewProject = z.output<typeof newProjectSchema>;

export const projectChangeSchema = z.object(projectFields).partial();
export type ProjectChange = z.output<typeof projectChangeSchema>;

const configurationSchema = z.object({
  type: z.string().describe('What filters and leads go by. Several configurations may share one'),
  label: z.string().describe('As typed, and unique in its project'),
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
  rera_valid_until: day.nullable().describe("The registration's last day. Null when none is recorded"),
  completed: z.boolean().describe('A completed project stays verified past that day'),
  priced_at: instant.describe('When a price was last set or confirmed'),
  payout_days: z.int().nullable().describe('The usual days from invoice to payout'),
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

const registerListing = z
  .object({
    imported_at: instant,
    entry: z
      .object({
        name: z.string(),
        promoter: z.string(),
        status: z.string(),
        approved: z.boolean(),
        rera_valid_until: day.nullable(),
        completed: z.boolean().nullable(),
      })
      .nullable()
      .describe('Null when the register lacks this number'),
  })
  .nullable()
  .describe("Null until the regulator's register is imported");

const fullProjectSchema = projectSchema.extend({
  floor_plans: z.array(z.object({ path: filePath, type: z.string() })),
  brochure: filePath.nullable(),
  score_factors: scoreFactors.nullable(),
  rated_at: instant,
  verified_at: instant.nullable(),
  register: registerListing,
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

const verify_obstacle = z.string().nullable().describe('Why it cannot be verified now');

export const staffRowSchema = projectSchema.extend({ flagged, verify_obstacle, register: registerListing });
export type StaffProjectRow = z.output<typeof staffRowSchema>;

export const staffProjectSchema = fullProjectSchema.extend({
  ...versioned,
  flagged,
  verify_obstacle,
  verifications: z
    .array(
      z.object({ verified: z.boolean(), staff_name: z.string(), reason: z.string(), created_at: instant }),
    )
    .describe('Newest first'),
});
export type StaffProject = z.output<typeof staffProjectSchema>;

export const sheetProblem = z.object({
  row: z.int().describe('As the spreadsheet numbers it'),
  column: z.string(),
  message: z.string(),
});
export type SheetProblem = z.output<typeof sheetProblem>;

const sheetDetail = z.object({
  field: z.string().describe('A heading or a label, or both: "2 BHK, Min price"'),
  from: z.string().nullable(),
  to: z.string().nullable(),
  reading: z.string().nullable().describe('How a label or an area was read'),
  warning: z.string().nullable(),
});
export type SheetDetail = z.output<typeof sheetDetail>;

export const sheetOutcomeSchema = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  confirmed: z.int().describe('Unchanged projects whose prices are now as of today'),
  warned: z.int().describe('Projects with a warning'),
  changes: z
    .array(
      z.object({
        row: z.int(),
        name: z.string(),
        created: z.boolean(),
        columns: z.array(z.string()).describe('Those that differ'),
        details: z.array(sheetDetail),
      }),
    )
    .describe('The first 1,000 projects with a warning, then the first 200 others that are new or differ'),
  ignored: z.array(z.string()).describe('The columns and tabs that were not read'),
  errors: z.array(sheetProblem).describe('The first 1,000. With any, nothing is saved'),
  error_count: z.int(),
});
export type SheetOutcome = z.output<typeof sheetOutcomeSchema>;

export const projectReasons = z.array(z.object({ id, name: z.string(), reason: z.string() }));
export type ProjectReason = z.output<typeof projectReasons>[number];

export const registerOutcomeSchema = z.object({
  rows: z.int(),
  registered: z.int().describe('Approved, and a registration rather than an application'),
  skipped_rows: z.array(z.int()).describe('The first 100 rows that hold no RERA number'),
  unverified: z.int().describe('Projects that lose their verification'),
  losing: projectReasons.describe('Those projects, by name'),
  redated: z.int().describe("Projects that take the register's end date or completion"),
  flagged: z.int().describe('Verified projects that this register lacks'),
});
export type RegisterOutcome = z.output<typeof registerOutcomeSchema>;
