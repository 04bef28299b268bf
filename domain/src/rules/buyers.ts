import type { Status } from '../palette';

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

export const CALL_OUTCOMES = [
  'no_answer',
  'call_back',
  'not_interested',
  'do_not_call',
  'qualified',
] as const;
export type CallOutcome = (typeof CALL_OUTCOMES)[number];

/** Counting the agents within reach of a project stops here. */
export const MAX_AGENTS_COUNTED = 100;
