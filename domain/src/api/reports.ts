import { z } from 'zod';
import { DEFAULT_PERIOD_DAYS } from '../rules/reports';
import { day, id, instant } from '../schemas/fields';
import type { RouteTable } from './spec';

const periodQuery = z.object({
  from: day
    .optional()
    .describe(`The first day, in IST. By default the period has ${DEFAULT_PERIOD_DAYS} days`),
  to: day.optional().describe('The last day; today by default'),
});
export type PeriodQuery = z.output<typeof periodQuery>;

const periodSchema = z.object({ from: day, to: day });
export type Period = z.output<typeof periodSchema>;

const visitCounts = z.object({
  visits_booked: z.int(),
  accepted: z.int().describe('An agent took the visit, and it did not go back to the queue'),
  done: z.int(),
  confirmed: z.int(),
  bookings: z.int().describe('Not cancelled'),
});
const funnelCounts = z.object({ enquiries: z.int(), qualified: z.int(), ...visitCounts.shape });

const funnelSchema = periodSchema.extend({
  total: funnelCounts,
  by_source: z.array(funnelCounts.extend({ source: z.string() })).describe('Most enquiries first'),
  by_project: z
    .array(visitCounts.extend({ id, name: z.string() }))
    .describe('Most visits first. An enquiry names no project'),
});
export type Funnel = z.output<typeof funnelSchema>;

const untakenSchema = periodSchema.extend({
  localities: z
    .array(
      z.object({
        city: z.string(),
        locality: z.string(),
        total: z.int(),
        by_weekday: z.array(z.int()).describe('Monday first'),
      }),
    )
    .describe('Most visits first'),
});
export type UntakenVisits = z.output<typeof untakenSchema>;

const agentReportSchema = periodSchema.extend({
  agent: z.object({ id, name: z.string(), phone: z.string(), city: z.string(), created_at: instant }),
  offers: z.int(),
  accepts: z.int(),
  misses: z.int(),
  hand_backs: z.int(),
  confirmed_visits: z.int(),
  unconfirmed_visits: z.int(),
  bookings: z.int().describe('Not cancelled'),
  paid: z.int().describe('Before tax, by the day of the payout'),
  due: z.int().describe('Before tax, and whatever the period'),
});
export type AgentReport = z.output<typeof agentReportSchema>;

// A city's report changes with every lead, so no event refreshes it.
export const reportRoutes = {
  'GET /ops/reports/funnel': {
    summary: "A period's enquiries and what has come of them, by source and by project",
    access: 'staff',
    roles: 'any',
    shows: [],
    query: periodQuery,
    reply: funnelSchema,
  },
  'GET /ops/reports/untaken-visits': {
    summary: 'The visits of a period whose time came with no agent, by locality and weekday',
    access: 'staff',
    roles: 'any',
    shows: [],
    query: periodQuery,
    reply: untakenSchema,
  },
  'GET /ops/agents/{id}': {
    summary: "An agent's offers, visits, bookings and pay in a period",
    access: 'staff',
    roles: ['dispatch', 'finance'],
    shows: ['agents', 'offers', 'leads', 'bookings'],
    query: periodQuery,
    reply: agentReportSchema,
  },
} satisfies RouteTable;
