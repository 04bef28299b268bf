import { z } from 'zod';
import { BANK_FIELDS } from '../rules/bankFile';
import { gstin } from '../rules/gst';
import { MAX_RUPEES } from '../rules/money';
import { toOfficeNumber } from '../rules/phone';
import { regulatorIdKind } from '../rules/regulator';
import { DEFAULT_ROLES, STAFF_ROLES } from '../rules/roles';
import {
  code,
  id,
  ifVersion,
  instant,
  nothing,
  pageOf,
  pageQuery,
  phone,
  text,
  versioned,
} from '../schemas/fields';
import type { RouteTable } from './spec';

const AGENT_NUMBER = "Enter the platform's RERA agent number, such as PRM/KA/RERA/1251/309/AG/010125/000001";

const bankColumn = z.object({
  field: z.enum(BANK_FIELDS, 'Choose what this column holds'),
  heading: text(60).regex(/^[\p{L}\d].*$/u, 'Start with a letter or a digit, and keep to one line'),
});

const bankColumns = z
  .array(bankColumn)
  .length(BANK_FIELDS.length, `Give all of ${BANK_FIELDS.join(', ')}`)
  .superRefine((columns, context) => {
    for (const [index, { field }] of columns.entries())
      if (columns.findIndex((column) => column.field === field) < index)
        context.addIssue({ code: 'custom', path: [index, 'field'], message: 'An earlier column holds this' });
  });

export const platformSettingsSchema = z.object({
  legal_name: text(150),
  address: text(300),
  gstin,
  regulator_agent_id: code(/^[A-Z\d/-]{5,60}$/, AGENT_NUMBER).refine(
    (number) => (regulatorIdKind(number) ?? 'agent') === 'agent',
    "This is a project's or an application's number, not an agent's",
  ),
  operations_phone: z
    .string()
    .max(100)
    .refine(
      (typed) => !typed.trim() || toOfficeNumber(typed),
      'Enter a number with its area code, such as 080 4567 0000',
    )
    .overwrite((typed) => toOfficeNumber(typed) ?? '')
    .describe('Buyers and agents are told to call it. Empty for none'),
  tax_pct: z
    .number()
    .min(0, 'Use zero or more')
    .max(30, 'Use at most 30')
    .multipleOf(0.01, 'Use at most two decimals')
    .describe('The rate of tax withheld'),
  tax_threshold: z
    .int('Use whole rupees')
    .min(0, 'Use zero or more')
    .max(MAX_RUPEES, 'This amount is too large')
    .describe("No tax is withheld while a PAN's total for the financial year is at most this"),
  bank_columns: bankColumns.describe("The columns of a payout run's file, in order"),
  privacy_email: z
    .email('Enter an email address')
    .max(200)
    .nullable()
    .describe('Shown in the privacy notice'),
  retention_months: z
    .int('Use whole months')
    .min(6, 'Use at least 6 months')
    .max(120, 'Use at most 120 months')
    .describe('A buyer is erased once nothing has happened for this long'),
});

export type PlatformSettings = z.output<typeof platformSettingsSchema>;

/** The phone, payout and privacy settings stay as they are when they are left out. */
const settingsChange = platformSettingsSchema.partial({
  operations_phone: true,
  tax_pct: true,
  tax_threshold: true,
  bank_columns: true,
  privacy_email: true,
  retention_months: true,
});
export type SettingsChange = z.output<typeof settingsChange>;

const roleList = z.array(z.enum(STAFF_ROLES));
/** Each once, and always in the same order. */
const chosenRoles = roleList.max(20).overwrite((roles) => STAFF_ROLES.filter((role) => roles.includes(role)));

export const newStaffMember = z.object({
  name: text(100),
  phone,
  admin: z.boolean().default(false),
  roles: chosenRoles.default(DEFAULT_ROLES),
});
export type NewStaffMember = z.output<typeof newStaffMember>;

export const staffChange = z.object({
  name: text(100),
  admin: z.boolean(),
  roles: chosenRoles.optional().describe('Left as they are if not given'),
});
export type StaffChange = z.output<typeof staffChange>;

const staffMemberSchema = z.object({
  id,
  ...versioned,
  name: z.string(),
  phone: z.string(),
  admin: z.boolean(),
  roles: roleList,
  created_at: instant,
});
export type StaffMember = z.output<typeof staffMemberSchema>;

const logEntrySchema = z.object({
  id: z.int(),
  staff_name: z.string().describe('As it was at the time'),
  action: z.string(),
  path: z.string(),
  description: z.string().nullable().describe('What was done to whom. Null in entries from 0.1.0'),
  changes: z.array(z.object({ field: z.string(), from: z.string().nullable(), to: z.string().nullable() })),
  created_at: instant,
});
export type StaffLogEntry = z.output<typeof logEntrySchema>;

const waitingSchema = z.object({
  new_buyers: z.int(),
  unassigned_leads: z.int(),
  buyer_requests: z.int(),
  overdue_visits: z.int(),
  pending_registrations: z.int(),
  unverified_projects: z.int(),
  unsigned_agreements: z.int(),
  submitted_invoices: z.int(),
  approved_invoices: z.int(),
  agency_requests: z.int(),
});
export type Waiting = z.output<typeof waitingSchema>;

export const staffRoutes = {
  'GET /ops/waiting': {
    summary: 'How much work waits in each area',
    access: 'staff',
    roles: 'any',
    shows: ['agents', 'agencies', 'projects', 'buyers', 'registrations', 'leads', 'offers', 'bookings'],
    reply: waitingSchema,
  },
  'GET /platform': {
    summary: "The platform's name, its phone, and the regulator agent number that agents work under",
    access: 'agent',
    shows: ['settings'],
    reply: z.object({
      legal_name: z.string().nullable(),
      regulator_agent_id: z.string().nullable(),
      operations_phone: z.string().nullable(),
    }),
  },
  'GET /ops/settings': {
    summary: "The platform's settings, or null until they are filled in",
    access: 'staff',
    roles: 'any',
    shows: ['settings'],
    reply: z.object({ settings: platformSettingsSchema.extend(versioned).nullable() }),
  },
  'PUT /ops/settings': {
    summary: "Change the platform's settings",
    access: 'admin',
    body: settingsChange.extend(ifVersion),
    reply: platformSettingsSchema.extend(versioned),
  },
  'GET /ops/staff': {
    summary: 'The staff list',
    access: 'admin',
    shows: ['staff'],
    query: pageQuery,
    reply: pageOf(staffMemberSchema),
  },
  'POST /ops/staff': {
    summary: 'Add a staff member',
    access: 'admin',
    body: newStaffMember,
    reply: staffMemberSchema,
    status: 201,
  },
  'PUT /ops/staff/{id}': {
    summary: "Change a staff member's name or roles",
    access: 'admin',
    body: staffChange.extend(ifVersion),
    reply: staffMemberSchema,
  },
  'DELETE /ops/staff/{id}': { summary: 'Remove a staff member', access: 'admin', reply: nothing },
  'GET /ops/log': {
    summary: 'Which staff member did what, newest first',
    access: 'admin',
    shows: ['staff log'],
    query: pageQuery,
    reply: pageOf(logEntrySchema),
  },
} satisfies RouteTable;
