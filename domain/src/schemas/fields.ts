import { z } from 'zod';
import { toConfigurationType } from '../rules/configurations';
import { groupDigits, MAX_RUPEES, parseRupees } from '../rules/money';
import { toE164 } from '../rules/phone';

const REQUIRED = 'This is required';
// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

z.config({
  // The pages' content security policy forbids the eval that zod would otherwise try.
  jitless: 'document' in globalThis,
  customError: (issue) => (issue.input === undefined ? REQUIRED : undefined),
});

export function optionalText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, `Use at most ${groupDigits(max)} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'This holds a character that cannot be stored');
}

export function text(max: number): z.ZodString {
  return optionalText(max).min(1, REQUIRED);
}

/** A field that people type in many ways: `read` gives its one stored form, or null. */
export function typed<T>(read: (input: string) => T | null, message: string): z.ZodType<T, string> {
  return z
    .string()
    .max(100, message)
    .transform((input, context) => {
      const value = read(input);
      if (value !== null) return value;
      context.addIssue({ code: 'custom', message: input.trim() ? message : REQUIRED });
      return z.NEVER;
    });
}

/** A code such as a PAN, in any case and with stray spaces. */
export function code(pattern: RegExp, message: string): z.ZodType<string, string> {
  return typed((input) => pattern.exec(input.replace(/\s/g, '').toUpperCase())?.[0] ?? null, message);
}

const inCalendarRange = (value: string): boolean => value >= '1990' && value < '2200';
const CALENDAR_RANGE = 'Use a year from 1990 to 2199';

export const id = z.guid('This is not a valid id').toLowerCase();
export const instant = z.iso
  .datetime({ offset: true, abort: true, error: 'Use a time such as 2027-01-31T05:30:00Z' })
  .refine(inCalendarRange, { error: CALENDAR_RANGE, abort: true })
  .overwrite((value) => new Date(value).toISOString());
export const day = z.iso.date('Use a date such as 2027-01-31').refine(inCalendarRange, CALENDAR_RANGE);
export const phone = typed(toE164, 'Enter a mobile number, such as 98765 43210');
export const configurationType = typed(
  toConfigurationType,
  'Use a configuration such as 2 BHK, 1 RK, Villa or Plot',
);
export const amount = z
  .int('Use whole rupees')
  .positive('Use an amount above zero')
  .max(MAX_RUPEES, 'This amount is too large');
/** An amount in a form, as people type it: "70,000", "85 L". */
export const typedAmount = typed(parseRupees, 'Enter whole rupees, such as 70,000 or 85 L').pipe(amount);
export const point = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export const slotEntry = z.object({ visit_slot_start: instant, visit_slot_end: instant });
export const reasonEntry = z.object({ reason: text(500) });
/** For the reply of a record that staff edit. */
export const versioned = { version: z.int().describe('Raised by every change') };
/** For the body of a write to such a record. */
export const ifVersion = {
  version: z
    .int()
    .min(0)
    .optional()
    .describe('The version that was edited: 409 STALE if the record has moved on'),
};
export type IfVersion<Change> = Change & { version?: number };
export const nothing = z.null();

export const pageQuery = z.object({
  cursor: optionalText(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(20),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}
