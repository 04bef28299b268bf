import { DAY, HOUR } from './ist';

export const DESK_OUTCOMES = [
  'no_answer',
  'call_back',
  'not_interested',
  'do_not_call',
  'qualified',
] as const;
export type DeskOutcome = (typeof DESK_OUTCOMES)[number];

export const DESK_OUTCOME_LABELS: Record<DeskOutcome, string> = {
  no_answer: 'No answer',
  call_back: 'Call back',
  not_interested: 'Not interested',
  do_not_call: 'Do not call',
  qualified: 'Qualified',
};

/** How long a caller keeps a buyer for whom they record nothing. */
export const HOLD_MINUTES = 30;

/** The wait after each unanswered call in a row. One more sets the buyer aside. */
export const RETRY_DELAYS = [2 * HOUR, DAY, 2 * DAY];
