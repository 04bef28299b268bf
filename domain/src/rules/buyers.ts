import type { Status } from '../palette';
import { CRORE } from './money';

export const BUYER_STATES = ['new', 'qualified', 'set_aside'] as const;
export type BuyerState = (typeof BUYER_STATES)[number];

export const BUYER_STATUS: Record<BuyerState, Status> = {
  new: { label: 'New', tone: 'warning' },
  qualified: { label: 'Qualified', tone: 'success' },
  set_aside: { label: 'Set aside', tone: 'neutral' },
};

export const TIMINGS = ['1_month', '3_months', '6_months', 'later'] as const;
export type Timing = (typeof TIMINGS)[number];

export const TIMING_LABELS: Record<Timing, string> = {
  '1_month': 'Within a month',
  '3_months': 'Within 3 months',
  '6_months': 'Within 6 months',
  later: 'After 6 months',
};

/** A buyer's readiness is the sum of these, out of 100. */
export const READINESS_POINTS = {
  // No less than the rest together, which the work list's order relies on.
  budgetFits: 50,
  timing: { '1_month': 30, '3_months': 20, '6_months': 10, later: 0 } satisfies Record<Timing, number>,
  eachOptionalAnswer: 10,
};

// Agents read the budget, and no mobile number typed there by mistake is this small.
export const MAX_BUDGET = 500 * CRORE;
export const MAX_AREAS = 25;

/** Stands in for a name that an enquiry did not give. */
export const NO_NAME = 'Buyer';

/** For a buyer whose enquiry names no city, and no area of another. */
export const DEFAULT_CITY = 'Bengaluru';

export const DEFAULT_RETENTION_MONTHS = 36;

/** "2 BHK up to ₹90 L", or as much of that as is known. */
export function describeNeeds(
  { config_wanted, budget_max }: { config_wanted?: string | null; budget_max?: number | null },
  format: (amount: number) => string,
): string | null {
  if (!budget_max) return config_wanted ?? null;
  return `${config_wanted ?? 'A home'} up to ${format(budget_max)}`;
}

/** Counting the agents within reach of a project stops here. */
export const MAX_AGENTS_COUNTED = 100;
