import { z } from 'zod';
import { TIMINGS } from '../rules/buyers';
import { DESK_OUTCOMES } from '../rules/deskCalls';
import { COLUMN_FIELDS } from '../rules/enquiryColumns';
import { instant, optionalText, text } from './fields';
import { sheetProblem } from './project';

export const ORIGIN_LENGTHS = { source: 60, campaign: 150 };

/** Where an enquiry came from. */
export const enquiryOrigin = z.object({
  source: optionalText(ORIGIN_LENGTHS.source).toLowerCase().optional().describe('Such as meta or walk-in'),
  campaign: optionalText(ORIGIN_LENGTHS.campaign).optional(),
});

const askedSchema = z
  .object({
    first_name: z.string(),
    full_name: z.string(),
    budget_max: z.int(),
    config_wanted: z.string(),
    areas: z.array(z.string()),
    timing: z.enum(TIMINGS),
    city: z.string(),
    notes: z.array(z.string()).describe('Remarks, and answers that could not be read'),
  })
  .partial();
export type Asked = z.output<typeof askedSchema>;

export const storedEnquirySchema = z.object({
  id: z.int(),
  enquired_at: instant,
  source: z.string(),
  campaign: z.string().nullable(),
  consent: z.boolean().nullable().describe('Null where nobody recorded an answer'),
  asked: askedSchema,
  earlier_status: z.string().nullable().describe('What the desk had decided when the buyer came back'),
});
export type StoredEnquiry = z.output<typeof storedEnquirySchema>;

export const deskNote = optionalText(1000);

export const deskCallEntry = z
  .object({
    outcome: z.enum(DESK_OUTCOMES, 'Choose an outcome'),
    call_back_at: instant.optional().describe('With call_back only'),
    note: deskNote.optional().describe('With qualified, this becomes the handover note that the agent reads'),
  })
  .refine(({ outcome, call_back_at }) => (outcome === 'call_back') === Boolean(call_back_at), {
    path: ['call_back_at'],
    error: 'A call back needs a time, and no other outcome takes one',
  });
export type DeskCallEntry = z.output<typeof deskCallEntry>;

export const deskCallSchema = z.object({
  id: z.int(),
  staff_name: z.string(),
  outcome: z.enum(DESK_OUTCOMES),
  call_back_at: instant.nullable(),
  note: z.string().nullable(),
  created_at: instant,
});
export type DeskCall = z.output<typeof deskCallSchema>;

function parseJson(input: string): unknown {
  try {
    return JSON.parse(input);
  } catch {
    return null;
  }
}

const COLUMNS_FORM = 'Use JSON such as {"Cell": "phone"}';

export const enquiryImportQuery = z.strictObject({
  dry_run: z.stringbool('Use true or false').optional().describe('Only report what would happen'),
  source: enquiryOrigin.shape.source.describe(
    "Left out, it is meta for Meta's columns and import for others",
  ),
  city: optionalText(80).optional().describe('The city that these buyers want a home in'),
  columns: z
    .string()
    .transform(parseJson)
    .pipe(z.record(text(1000), z.enum(COLUMN_FIELDS), COLUMNS_FORM))
    .optional()
    .describe(`${COLUMNS_FORM}. An import remembers it for the source. Fields: ${COLUMN_FIELDS.join(', ')}`),
});
export type EnquiryImportQuery = z.output<typeof enquiryImportQuery>;

export const enquiryImportSchema = z.object({
  created: z.int().describe('New buyers'),
  repeats: z.int().describe('Rows whose phone was known, or is in an earlier row'),
  already_imported: z.int().describe('Of the repeats, the rows that were imported before and change nothing'),
  errors: z.array(sheetProblem).describe('The first 1,000 rows that are left out'),
  error_count: z.int(),
  unread: z.array(sheetProblem).describe('The first 100 answers that are kept as text for the caller'),
  source: z.string(),
  columns: z.array(z.object({ heading: z.string(), field: z.enum(COLUMN_FIELDS) })),
});
export type EnquiryImport = z.output<typeof enquiryImportSchema>;
