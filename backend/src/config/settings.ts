import path from 'node:path';
import { TEXT_KINDS, type TextKind } from '@rel/domain/rules/texts';
import { phone } from '@rel/domain/schemas/fields';
import { isSupportedCountry, parsePhoneNumberWithError } from 'libphonenumber-js/mobile';
import { z } from 'zod';

export const LOOPBACK = /^(127(\.\d+){3}|localhost|\[?::1\]?)$/;

const secret = z.string().min(32, 'Use 32 characters or more');
const httpUrl = z
  .url({ protocol: /^https?$/, error: 'Use an http or https URL', abort: true })
  // fetch refuses such a URL with an error that quotes all of it.
  .refine((url) => !new URL(url).username && !new URL(url).password, 'Leave out "user:password@"');
const baseUrl = httpUrl.transform((url) => url.replace(/\/+$/, ''));
const origin = httpUrl
  .transform((url) => new URL(url))
  .refine((url) => url.href === `${url.origin}/`, 'Use a URL with no path, such as https://leads.example.com')
  .transform((url) => url.origin);
const proxy = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'Use addresses, subnets such as 10.0.0.0/8, or loopback',
);
const list = z.string().transform((value) => value.split(',').map((part) => part.trim()));

const dltId = z.string().regex(/^\d{1,30}$/, 'Use an id of digits only');
const templateIds = list
  .transform((pairs) => pairs.map((pair) => pair.split('=').map((part) => part.trim())))
  .refine((pairs) => pairs.every((pair) => pair.length === 2), {
    error: 'Use kind=id, with commas between',
    abort: true,
  })
  .pipe(z.array(z.tuple([z.enum(TEXT_KINDS, `Use the kinds ${TEXT_KINDS.join(', ')}`), dltId])))
  .refine((pairs) => new Map(pairs).size === pairs.length, 'Name each kind once')
  .transform((pairs): Partial<Record<TextKind, string>> => Object.fromEntries(pairs));

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`Use a whole number from ${min} to ${max}`).int().min(min).max(max);
}

const settingsSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => path.resolve(folder)),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Use a postgres:// URL' }).optional(),
  TOKEN_SECRET: secret,
  DATA_KEY: secret,
  SMS_URL: httpUrl.optional(),
  SMS_ENTITY_ID: dltId.optional(),
  SMS_TEMPLATE_IDS: templateIds.default({}),
  SMS_COUNTRIES: list
    .pipe(z.array(z.string().toUpperCase().refine(isSupportedCountry, 'Use country codes such as AE,SG')))
    .default([]),
  ADMIN_PHONE: phone.optional(),
  PUBLIC_URL: origin.optional(),
  OFFER_SECONDS: wholeNumber(1, 600).default(60),
  ROUTING_URL: baseUrl.optional(),
  PUSH_URL: httpUrl.optional(),
  PUSH_SECRET: secret.optional(),
  CALL_NUMBERS: list
    .pipe(z.array(z.string().regex(/^\+?\d{3,15}$/, 'Use numbers such as +918045670001')))
    .optional(),
  CALL_SECRET: secret.optional(),
  MAPBOX_TOKEN: z.string().startsWith('pk.', 'Use a public token, which starts with pk.').optional(),
  MAPBOX_LOGO: z.string().startsWith('data:image/png;base64,', 'Use a PNG as a data: URL').optional(),
  CORS_ORIGINS: list.pipe(z.array(origin)).optional(),
  TRUST_PROXY: list.pipe(z.array(proxy)).optional(),
  METRICS_TOKEN: secret.optional(),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(30_000),
  USER_REQUESTS_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(1200),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'http']).default('info'),
});

export type Settings = z.output<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** Whether one-time codes are sent to this phone's country. */
export function getsCodes({ SMS_COUNTRIES }: Settings, e164: string): boolean {
  return ['IN', ...SMS_COUNTRIES].includes(parsePhoneNumberWithError(e164).country ?? '');
}

/** A reason not to start that the operator can mend, so it is printed without a stack. */
export class StartupError extends Error {}

/** For a command that needs nothing else, and may be run before the secrets are made. */
export function readPublicUrl({ PUBLIC_URL }: Environment): string {
  const { data, error } = origin.safeParse(PUBLIC_URL);
  if (error)
    throw new StartupError(`Check PUBLIC_URL, in the environment or in .env: ${error.issues[0]?.message}`);
  return data;
}

export function readSettings<Name extends keyof Settings = never>(
  environment: Environment,
  alsoRequired: Name[] = [],
): Settings & Required<Pick<Settings, Name>> {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = settingsSchema.safeParse(given);
  const problems = [
    ...(parsed.error?.issues ?? []).map((issue) => `${String(issue.path[0])}: ${issue.message}`),
    ...alsoRequired.filter((name) => !given[name]).map((name) => `${name}: This is required`),
  ];
  if (parsed.data?.ADMIN_PHONE && !getsCodes(parsed.data, parsed.data.ADMIN_PHONE))
    problems.push('ADMIN_PHONE: Use an Indian number, or add its country to SMS_COUNTRIES');
  if (parsed.data && !problems.length) return parsed.data as Settings & Required<Pick<Settings, Name>>;
  throw new StartupError(`Check these settings, in the environment or in .env:\n  ${problems.join('\n  ')}`);
}
