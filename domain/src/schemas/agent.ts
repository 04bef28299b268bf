import { z } from 'zod';
import { panProblem } from '../rules/pan';
import { code, id, instant, optionalText, phone, point, text } from './fields';

export const oneTimeCode = code(/^\d{6}$/, 'Enter the six digits from the SMS');
export const phoneEntry = z.object({ phone });
export const codeEntry = z.object({ code: oneTimeCode });

export const onboardingSchema = z.object({
  name: text(100),
  city: text(60),
  agency_name: optionalText(120).nullish(),
  pan: code(
    /^[A-Z]{5}\d{4}[A-Z]$/,
    'A PAN has 5 letters, 4 digits and a letter, such as ABCPE1234F',
  ).superRefine((pan, context) => {
    const message = panProblem(pan);
    if (message) context.addIssue({ code: 'custom', message });
  }),
  bank_ifsc: code(
    /^[A-Z]{4}0[A-Z\d]{6}$/,
    'An IFSC has 4 letters, a zero and 6 more characters, such as HDFC0001234',
  ),
  bank_account: code(/^\d{9,18}$/, 'An account number has 9 to 18 digits'),
  areas: z.array(text(80)).max(50, 'Choose at most 50 areas'),
});
export type Onboarding = z.output<typeof onboardingSchema>;

/** The kinds of notice that an agent can mute. Offers and queue notices always ring. */
export const MUTABLE_KINDS = ['chat', 'follow_up', 'registration', 'booking'] as const;
export type MutableKind = (typeof MUTABLE_KINDS)[number];

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time as HH:MM, such as 09:30');

export const offerHoursSchema = z
  .object({
    days: z.array(z.int().min(0).max(6)).min(1, 'Choose at least one day').max(7).describe('0 is Sunday'),
    from: clockTime,
    to: clockTime.describe('Before `from`, it is on the next day. 00:00 to 00:00 is the whole day'),
  })
  .refine(({ from, to }) => from !== to || from === '00:00', {
    path: ['to'],
    message: 'Choose an end that differs from the start',
  })
  .nullable()
  .describe('When offers may come, in IST. Null is at any time');

export const agentSchema = z.object({
  id,
  phone: z.string(),
  name: z.string(),
  city: z.string(),
  agency_id: id.nullable(),
  agency_name: z.string().nullable().describe('As typed at onboarding; a request until agency_id is set'),
  agency_admin: z.boolean(),
  pan: z.string().describe('Masked'),
  bank_ifsc: z.string(),
  bank_account: z.string().describe('Masked'),
  areas: z.array(z.string()),
  muted_kinds: z.array(z.enum(MUTABLE_KINDS)),
  offer_hours: offerHoursSchema,
  taking_leads: z.boolean(),
  queue_joined_at: instant.nullable(),
  last_location: point.extend({ at: instant }).nullable(),
  status: z.enum(['active', 'suspended', 'deleted']),
  created_at: instant,
});
export type Agent = z.output<typeof agentSchema>;
