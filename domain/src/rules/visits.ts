import type { Status } from '../palette';
import type { Lead } from '../schemas/lead';
import { addDays, HOUR, type Instant, istClock, istDay, istInstant, later, millis, MINUTE } from './ist';
import type { Slot } from './queue';

export const CODE_TRIES = 5;
export const MAX_OPEN_LEADS = 5;
/** Without the buyer's code, Visit done waits until this long before the slot. */
export const DUE_BEFORE_MINUTES = 30;

const [MORNING, NIGHT] = ['08:00', '21:00'];
const REMIND_BEFORE = 2 * HOUR;
const LAST_REMINDERS = '20:00';

export const BUYER_REQUESTS = ['running_late', 'another_day', 'cancel'] as const;
export type BuyerRequest = (typeof BUYER_REQUESTS)[number];

export const BUYER_REQUEST_STATUS: Record<BuyerRequest, Status> = {
  running_late: { label: 'Running late', tone: 'warning' },
  another_day: { label: 'Wants another day', tone: 'warning' },
  cancel: { label: 'Wants to cancel', tone: 'error' },
};

/** Where a visit stands, as its buyer sees it. */
export const VISIT_STATES = ['finding_agent', 'needs_time', 'planned', 'done', 'cancelled'] as const;
export type VisitState = (typeof VISIT_STATES)[number];

type Visit = Slot & Pick<Lead, 'stage' | 'visit_pending'>;

export function visitState({ stage, visit_pending, visit_slot_start }: Visit, now: Instant): VisitState {
  if (stage === 'lost') return 'cancelled';
  if (stage === 'offered') return millis(visit_slot_start) > millis(now) ? 'finding_agent' : 'needs_time';
  return visit_pending ? 'planned' : 'done';
}

/** An agent holds a visit that is neither done nor over. */
export function hasVisitAhead({ visit_pending, visit_slot_end }: Visit, now: Instant): boolean {
  return visit_pending && millis(visit_slot_end) > millis(now);
}

/** The buyer is waiting for a visit, or for word of one. */
export function expectsVisit(visit: Visit, now: Instant): boolean {
  return visit.stage === 'offered' || hasVisitAhead(visit, now);
}

/** The slot is over, and nobody has said what happened. */
export function isOverdue(visit: Visit, now: Instant): boolean {
  return visit.stage === 'locked' && !hasVisitAhead(visit, now);
}

export function isVisitDue({ visit_slot_start }: Slot, now: Instant): boolean {
  return millis(now) >= millis(visit_slot_start) - DUE_BEFORE_MINUTES * MINUTE;
}

/** A visit that takes up someone's time: it is pending, and has an hour. */
export interface BusyTime {
  project_id: string;
  starts_ms: number;
  ends_ms: number;
}

export function toBusyTime(visit: Slot & { project_id: string }): BusyTime {
  const { project_id, visit_slot_start: start, visit_slot_end: end } = visit;
  return { project_id, starts_ms: millis(start), ends_ms: millis(end) };
}

/** The one rule for being busy. Two buyers can be shown round one project together. */
export function clashes(a: BusyTime, b: BusyTime): boolean {
  return a.project_id !== b.project_id && a.starts_ms < b.ends_ms && b.starts_ms < a.ends_ms;
}

/** For a time of day such as "21:30". */
export function isNightClock(clock: string): boolean {
  return clock < MORNING || clock >= NIGHT;
}

/**
 * Visits that start by this time are due their reminder; at night, none is. The evening's last hour
 * takes the visits whose reminder would fall in the night.
 */
export function remindUpTo(now: Instant): string | null {
  if (isNightClock(istClock(now))) return null;
  const lastChance = istClock(now) >= LAST_REMINDERS;
  return later(lastChance ? istInstant(addDays(istDay(now), 1), MORNING) : now, REMIND_BEFORE);
}

/** "40 m from the site", "3.2 km from the site" */
export function distanceLabel(metres: number): string {
  return `${metres < 1000 ? `${metres} m` : `${(metres / 1000).toFixed(1)} km`} from the site`;
}

/** Under half the project's lowest price, or over twice its highest. */
export function isUnusualValue(value: number, units: { price_min: number; price_max: number }[]): boolean {
  const [low, high] = [
    units.every((unit) => value < unit.price_min / 2),
    units.every((unit) => value > unit.price_max * 2),
  ];
  return units.length > 0 && (low || high);
}

/** How staff see a visit: what the buyer asked for, a missing outcome, or the proof. */
export function visitStatus(lead: Lead, now: Instant): Status | null {
  if (lead.buyer_request) return BUYER_REQUEST_STATUS[lead.buyer_request];
  if (isOverdue(lead, now)) return { label: 'No outcome', tone: 'error' };
  if (!lead.visited_at) return null;
  return lead.visit_confirmed
    ? { label: 'Confirmed', tone: 'success' }
    : { label: 'Unconfirmed', tone: 'warning' };
}
